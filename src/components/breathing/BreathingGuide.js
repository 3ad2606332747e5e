import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getPhaseAt } from '../../domain/breathing';
import { usePhaseCues } from '../../hooks/usePhaseCues';
import { SCREEN_MARGIN, spacing } from '../../theme/metrics';
import { Text } from '../Text';
import { BreathingCircle } from './BreathingCircle';

const MAX_CIRCLE_SIZE = 340;
/** The circle size at which the longest phase label fits unscaled. */
const LABEL_FIT_SIZE = 365;

/** The circle, the phase and its cues, driven by `clock`. `prayer` is `{inhale, exhale}`. */
export function BreathingGuide({ pattern, clock, prayer }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_CIRCLE_SIZE, width - 2 * SCREEN_MARGIN, height * 0.44);
  const labelScale = size / LABEL_FIT_SIZE;
  // At the final instant the last phase still shows, because no further cycle starts.
  const phase = getPhaseAt(pattern, Math.min(clock.elapsedSec, clock.totalSec - 1));
  const phaseLabel = t(`breathing.phases.${phase.name}`);
  const isBreathHeldIn = phase.name === 'inhale' || phase.name === 'hold1';
  usePhaseCues(phase, phaseLabel);

  return (
    <View style={styles.guide}>
      <View style={[styles.circle, { width: size, height: size }]}>
        <BreathingCircle pattern={pattern} run={clock.run} totalSec={clock.totalSec} size={size} />
        <Text variant="title" color="onBrand" maxScale={labelScale}>
          {clock.isPaused ? t('breathing.paused') : phaseLabel}
        </Text>
        {!clock.isPaused && (
          <Text aria-hidden variant="figure" color="onBrand" maxScale={labelScale}>
            {phase.endSec - clock.elapsedSec}
          </Text>
        )}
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
