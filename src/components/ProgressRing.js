import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { durationMs } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** A decorative ring around `children`, filled clockwise as `progress` goes from 0 to 1. */
export function ProgressRing({
  progress,
  size,
  strokeWidth = 6,
  color = 'onBrand',
  trackColor = 'onBrandTrack',
  children,
}) {
  const { colors } = useTheme();
  const ringRadius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const circle = { cx: size / 2, cy: size / 2, r: ringRadius, strokeWidth, fill: 'none' };
  const dashOffset = circumference * (1 - Math.min(1, Math.max(0, progress)));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(dashOffset, { duration: durationMs.slow }),
  }));

  return (
    <View style={[styles.container, { width: size, height: size }]}>
      <View aria-hidden style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors[trackColor]} />
          <AnimatedCircle
            {...circle}
            stroke={colors[progress > 0 ? color : 'transparent']}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
