import { getDayNumber } from './localDate';

const MEDITATIVE_WORDS_PER_MINUTE = 110;
const ARTWORK_THEMES = ['morning', 'anxiety', 'gratitude'];

export function splitParagraphs(reflection) {
  return reflection.split(/\n\s*\n/);
}

export function getReadingMinutes({ passageText, reflection, actionStep }) {
  const wordCount = [passageText, reflection, actionStep].join(' ').split(/\s+/).length;
  return Math.ceil(wordCount / MEDITATIVE_WORDS_PER_MINUTE);
}

/** Consecutive days get different artwork. */
export function getArtworkTheme(date) {
  return ARTWORK_THEMES[getDayNumber(date) % ARTWORK_THEMES.length];
}
