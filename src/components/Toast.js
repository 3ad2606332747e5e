import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { hideToast, useToast } from '../hooks/useToast';
import { radius, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Text } from './Text';

const VISIBLE_DURATION_MS = 5000;

/** Shows the latest `showToast` message above every screen. Touches pass through it. */
export function Toast() {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const { colors, shadows } = useTheme();
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(hideToast, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.toast,
        shadows.raised,
        { top: insets.top + spacing.sm, backgroundColor: colors.inverseSurface },
      ]}
    >
      <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color="onBrand" />
      <Text role="alert" variant="control" maxScale={1.6} color="onBrand" style={styles.message}>
        {toast.message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.medium,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
});
