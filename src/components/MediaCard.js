import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Thumbnail } from './artwork/Thumbnail';
import { Card } from './Card';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A card with artwork that opens an item. `badge` follows the subtitle, and `indicator` ends the
 * pressable area; both are decorative, so pass their meaning as `statusLabel`. `action` is a
 * separate control.
 */
export function MediaCard({
  theme,
  seed,
  title,
  subtitle,
  description,
  statusLabel,
  badge,
  indicator,
  action,
  isFeatured = false,
  onPress,
}) {
  const { isCompact } = useTheme();
  const label = [title, subtitle, statusLabel].filter(Boolean).join(', ');
  return (
    <Card style={styles.card}>
      <Touchable label={label} onPress={() => onPress()} style={styles.content}>
        {!isCompact && <Thumbnail theme={theme} seed={seed} size={isFeatured ? 76 : 64} />}
        <View style={styles.texts}>
          <Text variant={isFeatured ? 'heading' : 'bodyStrong'}>{title}</Text>
          <View style={styles.subtitleRow}>
            <Text variant="caption" style={styles.subtitle}>
              {subtitle}
            </Text>
            {badge}
          </View>
          {description && (
            <Text variant="caption" numberOfLines={2}>
              {description}
            </Text>
          )}
        </View>
        {indicator}
      </Touchable>
      {action && <View style={styles.action}>{action}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
  action: { marginLeft: -spacing.md, marginRight: spacing.sm },
});
