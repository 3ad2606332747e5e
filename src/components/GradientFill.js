import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '../theme/ThemeProvider';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

/** Fills its parent with the gradient token `gradient`. */
export function GradientFill({ gradient = 'brandGradient', borderRadius, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={colors[gradient]}
      start={START}
      end={END}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
      {...props}
    />
  );
}
