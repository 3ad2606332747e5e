const CLOSING_MARKS = { '“': '”', '‘': '’' };
const OPENING_MARKS = { '”': '“', '’': '‘' };

// A sequence of opening marks, or one closing mark. U+2019 is also the apostrophe, so it matches
// only after punctuation or at the end of a word that is not a possessive (eagles’ wings,
// conscience’ sake). In the WEB, s’ closes a quotation only in ‘Yes’ and before ? or !.
const MARK_PATTERN = /[“‘]+|”|(?<!s|conscience)’(?![a-z])|(?<=\bYes)’|’(?=[?!])/gi;

// A double opening mark that follows a complete sentence and has no closing mark after it. It
// starts a paragraph of a longer speech, so closing it would set that paragraph apart.
const UNCLOSED_PARAGRAPH_MARK_PATTERN = /(?<=[.?!](?:”?’)? )“(?!.*”)/g;

function getClosingMarks(openingMarks) {
  return [...openingMarks]
    .reverse()
    .map((mark) => CLOSING_MARKS[mark])
    .join('');
}

/** Opens at the start of `text`, and closes at its end, each quotation that extends past it. */
function completeQuotations(text) {
  let prefix = '';
  let openMarks = '';
  const body = text.replace(MARK_PATTERN, (marks) => {
    if (marks[0] in CLOSING_MARKS) {
      // A speech repeats its opening marks at each new paragraph; an excerpt is one paragraph.
      if (openMarks.endsWith(marks)) return '';
      openMarks += marks;
      return marks;
    }
    const openingIndex = openMarks.lastIndexOf(OPENING_MARKS[marks]);
    if (openingIndex === -1) prefix = OPENING_MARKS[marks] + prefix;
    const innerClosingMarks = getClosingMarks(openMarks.slice(openingIndex + 1));
    openMarks = openMarks.slice(0, Math.max(openingIndex, 0));
    return innerClosingMarks + marks;
  });
  return prefix + body + getClosingMarks(openMarks);
}

/** Whether one quotation spans all of `text`, whose marks must be balanced. */
function isSingleQuotation(text) {
  if (!(text[0] in CLOSING_MARKS)) return false;
  let depth = 0;
  for (const { 0: marks, index } of text.matchAll(MARK_PATTERN)) {
    depth += marks[0] in CLOSING_MARKS ? marks.length : -1;
    if (depth === 0) return index === text.length - 1;
  }
  return false;
}

/**
 * Returns the one-line excerpt `text` with every quotation mark paired and no pair around the
 * whole text. Apostrophes are unchanged.
 */
function balanceQuotationMarks(text) {
  let balancedText = completeQuotations(text.replace(UNCLOSED_PARAGRAPH_MARK_PATTERN, ''));
  while (isSingleQuotation(balancedText)) balancedText = balancedText.slice(1, -1);
  return balancedText;
}

module.exports = { balanceQuotationMarks };
