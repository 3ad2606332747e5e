import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Touchable } from './Touchable';

/** A rounded surface. With `onPress` it is a control, and needs a `label`. */
export function Card({ style, ...props }) {
  const { colors, shadows } = useTheme();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[styles.card, { backgroundColor: colors.surface }, shadows.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.medium, padding: spacing.lg },
});
