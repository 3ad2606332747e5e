import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function PageDots({ count, currentIndex }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('onboarding.page', { number: currentIndex + 1, total: count })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.dot,
            index === currentIndex && styles.currentDot,
            { backgroundColor: index === currentIndex ? colors.accent : colors.outline },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 7, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  currentDot: { width: 24 },
});
