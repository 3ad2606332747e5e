const FONT_SIZES = [19, 17, 15, 13];
const LINE_HEIGHT_EM = 1.3;
/** Literata's average, with an allowance for the space that word wrapping leaves unused. */
const CHARACTER_WIDTH_EM = 0.53;
/** Literata's first line is taller than `lineHeight` by this much. */
const FIRST_LINE_EXTRA_EM = 0.2;

/**
 * Returns the largest font size at which `text` fits in `width` by `height` dp, or the smallest
 * size if none does, with the number of lines that fit. A widget cannot measure text, so this is
 * an estimate.
 */
export function fitVerseText(text, { width, height, fontScale }) {
  const layouts = FONT_SIZES.map((fontSize) => {
    const emSize = fontSize * fontScale;
    const lineCount = Math.floor((height / emSize - FIRST_LINE_EXTRA_EM) / LINE_HEIGHT_EM);
    const characterCapacity = (lineCount * width) / (emSize * CHARACTER_WIDTH_EM);
    return { fontSize, lineCount, isFitting: text.length <= characterCapacity };
  });
  const { fontSize, lineCount } = layouts.find(({ isFitting }) => isFitting) ?? layouts.at(-1);
  return { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM, maxLines: Math.max(1, lineCount) };
}
