import { StyleSheet } from 'react-native';

import { radius, SCREEN_MARGIN, spacing } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 58;

/** The bottom padding that keeps a list's last item clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + 2 * spacing.lg;

export function FloatingButton({ icon, label, onPress }) {
  const { shadows } = useTheme();
  return (
    <Touchable label={label} onPress={() => onPress()} style={[styles.button, shadows.raised]}>
      <GradientFill borderRadius={radius.full} />
      <Icon name={icon} size={30} color="onBrand" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: spacing.lg,
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
