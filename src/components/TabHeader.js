import { StyleSheet, View } from 'react-native';

import { spacing, TOUCH_TARGET } from '../theme/metrics';
import { Text } from './Text';

/** The large title at the top of a tab's content. `children` are its actions. */
export function TabHeader({ title, titleMaxScale, overline, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        {overline && <Text variant="label">{overline}</Text>}
        <Text variant="title" maxScale={titleMaxScale}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  titles: { flexShrink: 1, gap: 2 },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
