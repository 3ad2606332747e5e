import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MOOD_RATINGS } from '../../domain/sessionLog';
import { getNextMilestone } from '../../domain/streak';
import { useSettings } from '../../hooks/useSettings';
import { radius, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { GradientFill } from '../GradientFill';
import { ProgressRing } from '../ProgressRing';
import { Text } from '../Text';

function Statistic({ value, spokenValue = value, label, progress, color }) {
  const { isCompact } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={`${spokenValue} ${label}`}
      style={isCompact ? styles.statisticRow : styles.statisticColumn}
    >
      <ProgressRing size={80} strokeWidth={7} progress={progress} color={color}>
        <Text variant="figure" color="onBrand">
          {value}
        </Text>
      </ProgressRing>
      <Text
        variant="captionStrong"
        color="onBrand"
        align={isCompact ? 'left' : 'center'}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

export function SummaryCard({ summary }) {
  const { t } = useTranslation();
  const { colors, shadows, isCompact } = useTheme();
  const { sessionLengthMin } = useSettings();
  const { streak, longestStreak, weekMinutes, averageMood } = summary;
  const longestText = t('progress.longestStreak', { count: longestStreak });

  return (
    <View style={[styles.card, shadows.raised]}>
      <GradientFill gradient="heroGradient" borderRadius={radius.large} />
      <View style={[styles.statistics, !isCompact && styles.row]}>
        <Statistic
          value={streak}
          label={t('progress.streak')}
          progress={streak / getNextMilestone(streak)}
          color="ringStreak"
        />
        <Statistic
          value={weekMinutes}
          label={t('progress.weekMinutes')}
          progress={weekMinutes / (sessionLengthMin * 7)}
        />
        <Statistic
          value={averageMood?.toFixed(1) ?? '–'}
          spokenValue={averageMood?.toFixed(1) ?? t('progress.noMood')}
          label={t('progress.mood')}
          progress={(averageMood ?? 0) / MOOD_RATINGS.length}
          color="ringMood"
        />
      </View>
      <View style={[styles.note, { borderColor: colors.onBrandControl }]}>
        <Text variant="caption" color="onBrand" align="center">
          {[longestStreak > 0 && longestText, streak === 0 && t('progress.invitation')]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: spacing.md,
    borderRadius: radius.large,
  },
  statistics: { gap: spacing.xs },
  row: { flexDirection: 'row' },
  statisticColumn: { flex: 1, alignItems: 'center', gap: spacing.sm },
  statisticRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginVertical: 2 },
  label: { flexShrink: 1 },
  note: { paddingTop: 10, borderTopWidth: 1 },
});
