import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPhaseAt } from '../../domain/breathing';
import { usePhaseCues } from '../../hooks/usePhaseCues';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Text } from '../Text';
import { BreathingCircle } from './BreathingCircle';

const MAX_CIRCLE_SIZE = 340;

/** The circle, the phase and its cues, driven by `clock`. `prayer` is `{inhale, exhale}`. */
export function BreathingGuide({ pattern, clock, prayer }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_CIRCLE_SIZE, width - 2 * SCREEN_MARGIN, height * 0.44);
  // At the final instant the last phase still shows, because no further cycle starts.
  const phase = getPhaseAt(pattern, Math.min(clock.elapsedSec, clock.totalSec - 1));
  const phaseLabel = t(`breathing.phases.${phase.name}`);
  const isBreathHeldIn = phase.name === 'inhale' || phase.name === 'hold1';
  usePhaseCues(phase, phaseLabel);

  return (
    <View style={styles.guide}>
      <View style={[styles.circle, { width: size, height: size }]}>
        <BreathingCircle pattern={pattern} run={clock.run} totalSec={clock.totalSec} size={size} />
        {/* These labels must fit the circle, so they scale with it and not with the text size. */}
        <ThemeProvider textScale={size / MAX_CIRCLE_SIZE}>
          <Text variant="title" color="onBrand" allowFontScaling={false}>
            {clock.isPaused ? t('breathing.paused') : phaseLabel}
          </Text>
          {!clock.isPaused && (
            <Text aria-hidden variant="figure" color="onBrand" allowFontScaling={false}>
              {phase.endSec - clock.elapsedSec}
            </Text>
          )}
        </ThemeProvider>
      </View>
      {prayer && (
        <Text variant="prayer" align="center" style={styles.prayer}>
          {isBreathHeldIn ? prayer.inhale : prayer.exhale}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxl },
  circle: { alignItems: 'center', justifyContent: 'center' },
  prayer: { minHeight: 60 },
});
