const SANS = 'Inter_400Regular';
const SANS_SEMIBOLD = 'Inter_600SemiBold';
const SERIF = 'Literata_400Regular';
const SERIF_ITALIC = 'Literata_400Regular_Italic';
const SERIF_SEMIBOLD = 'Literata_600SemiBold';

export const fontFamilies = {
  sansSemibold: SANS_SEMIBOLD,
  serif: SERIF,
  serifSemibold: SERIF_SEMIBOLD,
};

/**
 * `color` is the variant's default color token. `maxScale` limits the product of the system font
 * scale and the app's text size, so that a long word still fits a 320 pt screen.
 */
const variants = {
  title: { font: SERIF_SEMIBOLD, size: 28, lineHeight: 36, color: 'heading', maxScale: 1.3 },
  heading: { font: SERIF_SEMIBOLD, size: 19, lineHeight: 26, color: 'heading', maxScale: 1.6 },
  verse: { font: SERIF, size: 21, lineHeight: 29, color: 'heading', maxScale: 1.6 },
  prayer: { font: SERIF_ITALIC, size: 21, lineHeight: 30, color: 'heading', maxScale: 1.6 },
  reading: { font: SERIF, size: 17, lineHeight: 27, color: 'body', maxScale: 2.2 },
  excerpt: { font: SERIF, size: 15.5, lineHeight: 23, color: 'body', maxScale: 2.2 },
  figure: { font: SANS_SEMIBOLD, size: 23, lineHeight: 30, color: 'heading', maxScale: 1.3 },
  body: { font: SANS, size: 16, lineHeight: 24, color: 'body', maxScale: 2 },
  bodyStrong: { font: SANS_SEMIBOLD, size: 16, lineHeight: 22, color: 'heading', maxScale: 2 },
  control: { font: SANS_SEMIBOLD, size: 14, lineHeight: 20, color: 'heading', maxScale: 2 },
  caption: { font: SANS, size: 13.5, lineHeight: 19, color: 'muted', maxScale: 2 },
  captionStrong: { font: SANS_SEMIBOLD, size: 13, lineHeight: 18, color: 'muted', maxScale: 2 },
  label: { font: SANS_SEMIBOLD, size: 12, lineHeight: 16, color: 'muted', maxScale: 1.8 },
  tab: { font: SANS_SEMIBOLD, size: 11, lineHeight: 14, color: 'muted', maxScale: 1.1 },
  cell: { font: SANS, size: 14, lineHeight: 20, color: 'body', maxScale: 1.3 },
};

const LABEL_STYLE = { textTransform: 'uppercase', letterSpacing: 0.9 };

/**
 * Returns the props of a native `Text` or `TextInput`. The system font scale is applied here,
 * because Android's `maxFontSizeMultiplier` limits the font size but not the line height.
 */
export function getTextProps(variantName, theme, { color, maxScale = Infinity }) {
  const variant = variants[variantName];
  const scale = Math.min(theme.textScale * theme.fontScale, variant.maxScale, maxScale);
  return {
    allowFontScaling: false,
    style: {
      fontFamily: variant.font,
      fontSize: variant.size * scale,
      lineHeight: variant.lineHeight * scale,
      color: theme.colors[color ?? variant.color],
      ...(variantName === 'label' && LABEL_STYLE),
    },
  };
}
