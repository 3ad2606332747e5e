import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCloseScreen } from '../hooks/useCloseScreen';
import { SCREEN_MARGIN, spacing, TOUCH_TARGET } from '../theme/metrics';
import { IconButton } from './IconButton';
import { Text } from './Text';

/**
 * The bar of a pushed screen: a button that closes it, a `title` or `center` element, and
 * `children` as its actions.
 */
export function NavigationHeader({
  title,
  center,
  closeIcon = 'chevron-back',
  closeLabel,
  onClose,
  buttonVariant,
  children,
}) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <View style={styles.header}>
      <IconButton
        icon={closeIcon}
        label={closeLabel ?? t('common.back')}
        variant={buttonVariant}
        onPress={onClose ?? closeScreen}
      />
      <View style={styles.center}>
        {center}
        {title && (
          <Text variant="bodyStrong" role="heading" align="center" maxScale={1.25}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: spacing.sm,
  },
  center: { flex: 1 },
  actions: {
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
});
