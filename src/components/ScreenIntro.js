import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';

/** The title and opening sentence of a step or a form. */
export function ScreenIntro({ overline, title, message }) {
  return (
    <View style={styles.intro}>
      {overline && <Text variant="label">{overline}</Text>}
      <Text variant="title">{title}</Text>
      {message && <Text maxScale={1.5}>{message}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: 6, paddingVertical: spacing.sm },
});
