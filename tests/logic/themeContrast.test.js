import { colorsByScheme } from '../../src/theme/colors';
import { scenes } from '../../src/theme/scenes';

/** WCAG 2.2, success criteria 1.4.3 and 1.4.11. */
const MIN_TEXT_CONTRAST = 4.5;
const MIN_GRAPHIC_CONTRAST = 3;

const PAGE_BACKGROUNDS = ['backgroundGradient', 'surface', 'tintedSurface'];

const BACKGROUNDS_BY_TEXT_TOKEN = {
  heading: [...PAGE_BACKGROUNDS, 'secondaryButton'],
  body: PAGE_BACKGROUNDS,
  muted: PAGE_BACKGROUNDS,
  accent: [...PAGE_BACKGROUNDS, 'secondaryButton'],
  danger: [...PAGE_BACKGROUNDS, 'dangerSurface'],
  warning: ['warningSurface'],
  onAccent: ['accent'],
  onBrand: ['brandGradient', 'heroGradient', 'inverseSurface'],
  onLight: ['onBrand'],
};

const BACKGROUNDS_BY_GRAPHIC_TOKEN = {
  outline: ['surface'],
  favorite: ['surface'],
  streak: ['surface'],
  switchOn: ['surface'],
  ringStreak: ['heroGradient'],
  ringMood: ['heroGradient'],
};

const TEXT_SAFE_SCENE_TOKENS = ['skyTop', 'skyBehindText', 'waterDeep', 'shade'];

function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const value = parseInt(hexByte, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** `background` is a color or a gradient's stops, of which the lowest contrast counts. */
function getContrast(foreground, background) {
  const ratios = [background].flat().map((stop) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(stop) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

function listPairs(backgroundsByToken) {
  return Object.entries(backgroundsByToken).flatMap(([token, backgrounds]) =>
    backgrounds.map((background) => [token, background]),
  );
}

test('the contrast formula gives 21 for black on white', () => {
  expect(getContrast('#000000', '#FFFFFF')).toBeCloseTo(21);
});

test('both schemes define the same tokens', () => {
  expect(Object.keys(colorsByScheme.dark).sort()).toEqual(Object.keys(colorsByScheme.light).sort());
});

describe.each(Object.entries(colorsByScheme))('%s scheme', (_scheme, colors) => {
  test.each(listPairs(BACKGROUNDS_BY_TEXT_TOKEN))('%s text on %s', (token, background) => {
    const contrast = getContrast(colors[token], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(listPairs(BACKGROUNDS_BY_GRAPHIC_TOKEN))('%s graphics on %s', (token, background) => {
    const contrast = getContrast(colors[token], colors[background]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_GRAPHIC_CONTRAST);
  });
});

describe.each(Object.entries(scenes))('%s scene', (_name, scene) => {
  test.each(TEXT_SAFE_SCENE_TOKENS)('white text on %s', (token) => {
    const contrast = getContrast(colorsByScheme.light.onBrand, scene[token]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });
});
