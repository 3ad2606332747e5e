import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radius, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  info: { foreground: 'heading', background: 'secondaryButton' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
};

/** An inline notice with an optional action. */
export function Banner({
  tone = 'warning',
  icon = 'alert-circle-outline',
  message,
  actionLabel,
  onAction,
}) {
  const { colors, isCompact } = useTheme();
  const { foreground, background } = TONES[tone];
  useAnnouncement(tone === 'info' ? null : message);
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!isCompact && <Icon name={icon} color={foreground} />}
      <View style={styles.texts}>
        <Text role="alert" maxScale={1.6} variant="caption" color={foreground}>
          {message}
        </Text>
        {actionLabel && (
          <Touchable label={actionLabel} onPress={() => onAction()} style={styles.action}>
            <Text variant="control" maxScale={1.6} color={foreground} style={styles.actionLabel}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.medium,
  },
  texts: { flex: 1, paddingTop: 2 },
  action: { alignSelf: 'flex-start', justifyContent: 'center', marginBottom: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
});
