import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * The native slider ignores `aria-*` props, and TalkBack never completes a slide. The wrapper
 * therefore carries the name and the value, and completes a slide of `adjustmentStep`.
 */
export function Slider({ label, valueText, adjustmentStep, color, trackColor, ...sliderProps }) {
  const { colors } = useTheme();
  const { value, maximumValue, onSlidingComplete } = sliderProps;

  function adjustValue({ nativeEvent }) {
    const change = nativeEvent.actionName === 'increment' ? adjustmentStep : -adjustmentStep;
    onSlidingComplete(Math.min(maximumValue, Math.max(0, value + change)));
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={maximumValue}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={adjustValue}
    >
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          minimumTrackTintColor={colors[color]}
          maximumTrackTintColor={colors[trackColor]}
          thumbTintColor={colors[color]}
          style={styles.slider}
          {...sliderProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
});
