import { StyleSheet, View } from 'react-native';

import { SectionLabel } from './Section';

/** A list item that is preceded by its group's `title` when it is the first of that group. */
export function GroupedItem({ title, previousTitle, children }) {
  return (
    <View style={styles.item}>
      {title !== previousTitle && <SectionLabel>{title}</SectionLabel>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 10 },
});
