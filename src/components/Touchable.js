import { Pressable, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { TOUCH_TARGET } from '../theme/metrics';

/** The base of every control: an accessible name, a role, a 44 pt target and press feedback. */
export function Touchable({ label, role = 'button', disabled = false, style, ...props }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
        pressed && !isMotionReduced && styles.pressedScale,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.8 },
  pressedScale: { transform: [{ scale: 0.98 }] },
  disabled: { opacity: 0.45 },
});
