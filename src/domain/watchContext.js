const MEDITATION_DURATION_SEC = 60;
const GUIDANCE_LINE_DURATION_SEC = 8;
const PREFERRED_LINE_LENGTH = 60;
// Lines of a very long verse grow instead of multiplying, so each stays on screen for seconds.
const TARGET_LINE_COUNT = 5;

function joinUpToLength(parts, maxLength) {
  const lines = [];
  for (const part of parts) {
    const joined = `${lines.at(-1)} ${part}`;
    if (lines.length > 0 && joined.length <= maxLength) {
      lines[lines.length - 1] = joined;
    } else {
      lines.push(part);
    }
  }
  return lines;
}

/** Splits `words` into the fewest lines of about `maxLength` characters, of similar length. */
function wrapEvenly(words, maxLength) {
  const lineCount = Math.ceil(words.join(' ').length / maxLength);
  const wordsPerLine = Math.ceil(words.length / lineCount);
  return Array.from({ length: Math.ceil(words.length / wordsPerLine) }, (_, index) =>
    words.slice(index * wordsPerLine, (index + 1) * wordsPerLine).join(' '),
  );
}

/** Splits `text` into lines for a watch screen, at punctuation where it can. */
function splitIntoLines(text) {
  const maxLength = Math.max(PREFERRED_LINE_LENGTH, text.length / TARGET_LINE_COUNT);
  const clauses = [[]];
  for (const word of text.trim().split(/\s+/)) {
    clauses.at(-1).push(word);
    if (/[,.;:?!][’”]*$/.test(word)) {
      clauses.push([]);
    }
  }
  const parts = clauses
    .filter((words) => words.length > 0)
    .flatMap((words) => wrapEvenly(words, maxLength));
  return joinUpToLength(parts, maxLength);
}

/**
 * Returns the `{text, durationSec}` lines of the 1-minute meditation on `verseText`.
 * `guidance` holds the `opening`, `reflection` and `closing` sentences.
 */
export function buildMeditationLines(verseText, guidance) {
  const verseLines = splitIntoLines(verseText);
  const verseDurationSec = MEDITATION_DURATION_SEC - 3 * GUIDANCE_LINE_DURATION_SEC;
  const getStartSec = (index) => Math.round((index * verseDurationSec) / verseLines.length);
  return [
    { text: guidance.opening, durationSec: GUIDANCE_LINE_DURATION_SEC },
    ...verseLines.map((text, index) => ({
      text,
      durationSec: getStartSec(index + 1) - getStartSec(index),
    })),
    { text: guidance.reflection, durationSec: GUIDANCE_LINE_DURATION_SEC },
    { text: guidance.closing, durationSec: GUIDANCE_LINE_DURATION_SEC },
  ];
}

/** Returns everything a watch needs to run without the phone. `verses` is in ascending date order. */
export function buildWatchContext({ hapticsOn, patterns, verses, guidance }) {
  return {
    hapticsOn,
    patterns: patterns.map(({ id, name, inhale, hold1, exhale, hold2 }) => ({
      id,
      name,
      inhale,
      hold1,
      exhale,
      hold2,
    })),
    verses: verses.map(({ date, reference, text }) => ({
      date,
      reference,
      lines: buildMeditationLines(text, guidance),
    })),
  };
}
