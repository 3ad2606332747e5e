import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

export function StepProgress({ stepNumber, stepCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={t('anxious.progress', { number: stepNumber, total: stepCount })}
      style={styles.bar}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < stepNumber ? colors.accent : colors.skeleton },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 6, paddingHorizontal: spacing.lg },
  segment: { flex: 1, height: 5, borderRadius: radius.full },
});
