const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Counts Unicode code points, as the server does. */
export function countCharacters(text) {
  return [...text].length;
}

/** Removes the differences of case, accents, apostrophe style and spacing that search ignores. */
export function foldForSearch(text) {
  return text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .toUpperCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Returns the folded words of `query`. A text matches when it contains all of them. */
export function getSearchTerms(query) {
  return foldForSearch(query).split(' ').filter(Boolean);
}
