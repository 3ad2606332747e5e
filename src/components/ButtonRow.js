import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

/** Lays controls side by side, or stacks them when the text is large for the screen. */
export function ButtonRow({ children }) {
  const { isCompact } = useTheme();
  return <View style={[styles.container, !isCompact && styles.row]}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
