/** Converts a caption into the phrases that the speech synthesizer reads. */
const CLAUSE_PAUSE_SEC = 0.7;
const SENTENCE_PAUSE_SEC = 1.3;
// A pause after a single word, as in "Lord, ..." or "Now, ...", sounds halting.
const MIN_CLAUSE_WORD_COUNT = 2;
const BOOK_ORDINALS = { 1: 'First', 2: 'Second', 3: 'Third' };

/** Spells out references: "1 Peter 5:6-7" becomes "First Peter 5, verses 6 to 7". */
function expandReferences(text) {
  return text
    .replace(/\b([1-3]) (?=[A-Z][a-z]+ \d)/g, (_, number) => `${BOOK_ORDINALS[number]} `)
    .replace(/(?<=[A-Z][a-z]+ \d+):(\d+)[-–](\d+)/g, ', verses $1 to $2')
    .replace(/(?<=[A-Z][a-z]+ \d+):(\d+)/g, ', verse $1');
}

/** flite reads ASCII only. Throws if `text` has a character without an ASCII equivalent. */
function convertToAscii(text) {
  const asciiText = text
    .normalize('NFKD')
    .replace(/\p{Mark}/gu, '')
    .replace(/(?<=\p{Letter})’(?=\p{Letter})/gu, "'")
    .replace(/["“”‘’]/g, '')
    .replace(/\s*[—–]\s*/g, ', ')
    .replace(/\s+/g, ' ')
    .trim();
  const unsupported = asciiText.match(/[^ -~]/u);
  if (unsupported) throw new Error(`unsupported character "${unsupported[0]}" in "${text}"`);
  return asciiText;
}

/** Replaces each whole word or phrase that is a key of `pronunciations`, ignoring case. */
function applyPronunciations(text, pronunciations) {
  return Object.entries(pronunciations).reduce((result, [written, spoken]) => {
    const escaped = convertToAscii(written).replace(/[^\w ]/g, '\\$&');
    return result.replace(new RegExp(`\\b${escaped}\\b`, 'gi'), () => spoken);
  }, text);
}

/** Splits `text` at punctuation into `{text, pauseSec}`. The last phrase has no pause. */
function splitIntoPhrases(text) {
  const phrases = [];
  let words = [];
  for (const word of text.split(' ')) {
    words.push(word);
    const endsSentence = /[.!?]$/.test(word);
    const endsClause = /[,;:]$/.test(word) && words.length >= MIN_CLAUSE_WORD_COUNT;
    if (endsSentence || endsClause) {
      const pauseSec = endsSentence ? SENTENCE_PAUSE_SEC : CLAUSE_PAUSE_SEC;
      phrases.push({ text: words.join(' '), pauseSec });
      words = [];
    }
  }
  if (words.length > 0) phrases.push({ text: words.join(' ') });
  phrases.at(-1).pauseSec = 0;
  return phrases;
}

function getSpokenPhrases(caption, pronunciations) {
  const asciiText = convertToAscii(expandReferences(caption));
  return splitIntoPhrases(applyPronunciations(asciiText, pronunciations));
}

module.exports = { getSpokenPhrases };
