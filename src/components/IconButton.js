import { StyleSheet } from 'react-native';

import { radius, TOUCH_TARGET } from '../theme/metrics';
import { useTheme } from '../theme/ThemeProvider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { foreground: 'heading', background: 'surface' },
  tinted: { foreground: 'accent', background: 'tintedSurface' },
  selected: { foreground: 'onAccent', background: 'accent' },
  plain: { foreground: 'muted', background: 'transparent' },
  onArtwork: { foreground: 'onBrand', background: 'onBrandSurface', border: 'onBrandControl' },
  plainOnArtwork: { foreground: 'onBrand', background: 'transparent' },
};

export function IconButton({
  icon,
  variant = 'surface',
  color,
  size = TOUCH_TARGET,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { foreground, background, border } = VARIANTS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[background] },
        border && { borderWidth: 1, borderColor: colors[border] },
        style,
      ]}
      {...props}
    >
      <Icon name={icon} size={size / 2} color={color ?? foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
