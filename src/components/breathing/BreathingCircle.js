import { memo, useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { getFullnessAt } from '../../domain/breathing';
import { getElapsedMs } from '../../hooks/useSessionClock';
import { radius } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';

const EMPTY_SCALE = 0.72;
const EMPTY_OPACITY = 0.1;

/** The session's elapsed seconds as a shared value, advanced on the UI thread by one animation. */
function useAnimatedElapsedSec(run, totalSec) {
  const elapsedSec = useSharedValue(0);
  useEffect(() => {
    const startSec = Math.min(totalSec, getElapsedMs(run) / 1000);
    if (run.resumedAtMs === null) {
      elapsedSec.set(startSec);
      return undefined;
    }
    // This value is a clock, so Reduce Motion must not make it jump to its end.
    const timing = { easing: Easing.linear, reduceMotion: ReduceMotion.Never };
    elapsedSec.set(
      withSequence(
        ReduceMotion.Never,
        withTiming(startSec, { ...timing, duration: 0 }),
        withTiming(totalSec, { ...timing, duration: (totalSec - startSec) * 1000 }),
      ),
    );
    return () => cancelAnimation(elapsedSec);
  }, [elapsedSec, run, totalSec]);
  return elapsedSec;
}

/** Grows on inhale and shrinks on exhale. With Reduce Motion, its halo fades in and out instead. */
export const BreathingCircle = memo(function BreathingCircle({ pattern, run, totalSec, size }) {
  const { colors } = useTheme();
  const gradientId = useId().replace(/\W/g, '');
  const isMotionReduced = useReducedMotion();
  const elapsedSec = useAnimatedElapsedSec(run, totalSec);
  const fullness = useDerivedValue(() => getFullnessAt(pattern, elapsedSec.get()));

  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: isMotionReduced ? 1 : EMPTY_SCALE + (1 - EMPTY_SCALE) * fullness.get() }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: isMotionReduced ? EMPTY_OPACITY + (1 - EMPTY_OPACITY) * fullness.get() : 1,
  }));

  const center = { cx: size / 2, cy: size / 2 };
  return (
    <View aria-hidden style={[styles.boundary, { borderColor: colors.orbBoundary }]}>
      <Animated.View style={[styles.layer, scaleStyle]}>
        <Animated.View style={[styles.layer, haloStyle]}>
          <Svg width={size} height={size}>
            <Circle {...center} r={size * 0.5} fill={colors.orbHalo} opacity={0.12} />
            <Circle {...center} r={size * 0.435} fill={colors.orbHalo} opacity={0.2} />
          </Svg>
        </Animated.View>
        <View>
          <Svg width={size} height={size}>
            <Defs>
              <RadialGradient id={gradientId} cx="30%" cy="16%" fx="30%" fy="16%" r="90%">
                <Stop offset={0} stopColor={colors.orbGradient[0]} />
                <Stop offset={0.36} stopColor={colors.orbGradient[1]} />
                <Stop offset={1} stopColor={colors.orbGradient[2]} />
              </RadialGradient>
            </Defs>
            <Circle {...center} r={size * 0.37} fill={`url(#${gradientId})`} />
          </Svg>
        </View>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  boundary: { position: 'absolute', inset: -1, borderWidth: 1, borderRadius: radius.full },
  layer: { position: 'absolute', inset: 0 },
});
