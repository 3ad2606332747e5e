import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientFill } from '../GradientFill';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export function AnxiousButton() {
  const { t } = useTranslation();
  const { shadows, isCompact } = useTheme();
  return (
    <Touchable
      label={t('today.anxious.title')}
      accessibilityHint={t('today.anxious.steps')}
      onPress={() => router.navigate('/anxious')}
      style={[styles.button, shadows.card]}
    >
      <GradientFill borderRadius={radius.medium} />
      {!isCompact && <Icon name="water" size={24} color="onBrand" />}
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="onBrand">
          {t('today.anxious.title')}
        </Text>
        <Text variant="caption" color="onBrand">
          {t('today.anxious.steps')}
        </Text>
      </View>
      <Icon name="arrow-forward" size={20} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.medium,
  },
  texts: { flex: 1 },
});
