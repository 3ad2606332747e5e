import { ActivityIndicator, StyleSheet } from 'react-native';

import { BUTTON_HEIGHT, radius, spacing, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onBrand', background: 'transparent' },
  secondary: { foreground: 'accent', background: 'secondaryButton' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  text: { foreground: 'accent', background: 'transparent', isPlain: true },
  mutedText: { foreground: 'muted', background: 'transparent', isPlain: true },
};

/** While `isBusy`, the button shows a spinner and ignores presses. */
export function Button({ label, icon, variant = 'primary', isBusy, onPress, style, ...props }) {
  const { colors } = useTheme();
  const { foreground, background, isPlain } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : () => onPress()}
      style={[
        styles.button,
        isPlain && styles.textButton,
        { backgroundColor: colors[background] },
        style,
      ]}
      {...props}
    >
      {variant === 'primary' && <GradientFill borderRadius={radius.medium} />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: 140,
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.medium,
  },
  textButton: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
});
