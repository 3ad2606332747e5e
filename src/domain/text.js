// Combining accents, and the variation selectors that choose an emoji's style.
const IGNORED_MARKS = /[\u0300-\u036f\ufe0e\ufe0f]/g;

// A pair, or else a lone surrogate. Babel's rewrite of the `u` flag mismatches lone ones.
const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

// Whitespace, control characters and zero-width characters.
const BLANK_TEXT = /^[\s\0-\x1f\x7f-\x9f\u200b-\u200d\u2060]*$/;

// Each term adds a level to the query's expression tree, whose depth SQLite limits.
const MAX_SEARCH_TERM_COUNT = 100;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

export function isBlank(text) {
  return BLANK_TEXT.test(text);
}

/**
 * Returns `text` with LF line endings, and in a form that storage returns unchanged: expo-sqlite
 * truncates a value at a NUL, and UTF-8 cannot encode an unpaired surrogate.
 */
export function sanitizeText(text) {
  return text
    .replace(SURROGATES, (match) => (match.length === 2 ? match : '\ufffd'))
    .replace(/[\0\ufeff]/g, '')
    .replace(/\r\n?/g, '\n');
}

/** Removes the differences of case, accents, apostrophe style and spacing that search ignores. */
export function foldForSearch(text) {
  // Lower case first, because only the lower-case ß has SS as its upper case.
  return sanitizeText(text)
    .normalize('NFKD')
    .replace(IGNORED_MARKS, '')
    .toLowerCase()
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the folded words of `query`. A text matches when it contains all of them. */
export function getSearchTerms(query) {
  return foldForSearch(query).split(' ').filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);
}
