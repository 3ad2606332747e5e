import { colorsByScheme } from '../theme/colors';

const { light, dark } = colorsByScheme;

/** File names of the fonts that app.config.js copies into the Android build. */
export const widgetFonts = {
  label: 'Inter_600SemiBold',
  reference: 'Literata_600SemiBold',
  verse: 'Literata_400Regular',
};

/** Both schemes have a dark background, so text and controls keep one color. */
export const widgetColors = { text: light.onBrand, button: light.onBrandControl };

export const widgetGradients = {
  light: { from: light.accent, to: light.heroGradient.at(-1), orientation: 'TL_BR' },
  dark: { from: dark.tintedSurface, to: dark.backgroundGradient.at(-1), orientation: 'TL_BR' },
};

export const widgetLandscapes = {
  light: require('../../assets/images/widget-landscape-light.png'),
  dark: require('../../assets/images/widget-landscape-dark.png'),
};
