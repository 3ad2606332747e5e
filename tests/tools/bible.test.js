const fc = require('fast-check');

const {
  InvalidReferenceError,
  getPassageText,
  listVerseKeys,
} = require('../../scripts/catalog/bible');
const { balanceQuotationMarks } = require('../../scripts/catalog/quotationMarks');

const PROPERTY_OPTIONS = { seed: 23, numRuns: 500 };
const CLOSING_MARKS = { '“': '”', '‘': '’' };

/** Whether each mark of `text` is paired and properly nested. `text` must have no apostrophe. */
function hasPairedMarks(text) {
  const expectedClosingMarks = [];
  for (const mark of text.match(/[“”‘’]/g) ?? []) {
    if (mark in CLOSING_MARKS) expectedClosingMarks.push(CLOSING_MARKS[mark]);
    else if (expectedClosingMarks.pop() !== mark) return false;
  }
  return expectedClosingMarks.length === 0;
}

describe('getPassageText', () => {
  test.each([
    ['one verse', 'John 11:35', 'Jesus wept.'],
    ['a numbered book', '1 Thessalonians 5:16-17', 'Always rejoice. Pray without ceasing.'],
    ['a psalm without its heading', 'Psalm 23:1', 'Yahweh is my shepherd: I shall lack nothing.'],
    [
      'a verse of several lines',
      'Psalm 119:105',
      'Your word is a lamp to my feet, and a light for my path.',
    ],
  ])('returns %s', (_name, reference, expectedText) => {
    expect(getPassageText(reference)).toBe(expectedText);
  });

  test.each([
    ['psalm 23:1-3', 'Psalm 23:1-3'],
    ['Psalms 23:1-3', 'Psalm 23:1-3'],
    ['Psalm 23:1–3', 'Psalm 23:1-3'],
    [' Psalm\u00A023:1 - 3 ', 'Psalm 23:1-3'],
    ['1Peter 5:7', '1 Peter 5:7'],
    ['Song of Songs 2:12', 'Song of Solomon 2:12'],
  ])('reads "%s" as "%s"', (reference, canonicalReference) => {
    expect(getPassageText(reference)).toBe(getPassageText(canonicalReference));
  });

  test.each([
    ['', 'expected one verse or range'],
    ['Psalm 23', 'expected one verse or range'],
    ['Psalm 23:1,4', 'expected one verse or range'],
    ['Psalm 23:1a', 'expected one verse or range'],
    ['Ps 23:1', 'unknown book "Ps"'],
    ['Psalm 151:1', 'Psalm has chapters 1 to 150'],
    ['Psalm 23:0', 'Psalm 23 has verses 1 to 6'],
    ['Psalm 23:5-7', 'Psalm 23 has verses 1 to 6'],
    ['Psalm 23:3-1', 'the range ends before it starts'],
    ['Acts 8:37', 'the World English Bible omits this verse'],
  ])('rejects "%s": %s', (reference, expectedReason) => {
    expect(() => getPassageText(reference)).toThrow(
      expect.objectContaining({
        name: InvalidReferenceError.name,
        message: expect.stringContaining(expectedReason),
      }),
    );
  });

  test('pairs the double quotation marks of any passage', () => {
    // Books with long, deeply nested speeches.
    const passageArbitrary = fc
      .constantFrom(
        'Exodus 1:1-40:38',
        'Jeremiah 1:1-52:34',
        'Ezekiel 1:1-48:35',
        'Matthew 1:1-28:20',
        'John 1:1-21:25',
      )
      .chain((bookReference) => {
        const verseKeys = listVerseKeys(bookReference);
        return fc
          .tuple(fc.nat(verseKeys.length - 6), fc.nat(5))
          .map(([startIndex, offset]) => [verseKeys[startIndex], verseKeys[startIndex + offset]]);
      });
    fc.assert(
      fc.property(passageArbitrary, ([startKey, endKey]) => {
        const [bookId, ...start] = startKey.split('.');
        const [, ...end] = endKey.split('.');
        const text = getPassageText(`${bookId} ${start.join(':')}-${end.join(':')}`);
        expect(hasPairedMarks(text.replace(/[‘’]/g, ''))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('listVerseKeys lists a range across a chapter boundary', () => {
  expect(listVerseKeys('Psalm 23:6-24:1')).toEqual(['psalms.23.6', 'psalms.24.1']);
});

describe('balanceQuotationMarks', () => {
  test.each([
    ['closes an open quotation', 'He said, “Come.', 'He said, “Come.”'],
    ['opens a closed quotation', 'Come.” Then he left.', '“Come.” Then he left.'],
    ['closes nested quotations', 'He said, “Say, ‘Come.', 'He said, “Say, ‘Come.’”'],
    ['removes a pair around the whole text', '“Come to me.”', 'Come to me.'],
    ['removes the mark that starts a paragraph', '“Come. “Rest.', 'Come. Rest.'],
    ['preserves apostrophes', 'Don’t fear the eagles’ wings.', 'Don’t fear the eagles’ wings.'],
  ])('%s', (_name, text, expectedText) => {
    expect(balanceQuotationMarks(text)).toBe(expectedText);
  });

  // Each token is one word with its marks, so a slice of the tokens is an excerpt of a speech.
  function createTokensArbitrary(openingMarks) {
    const wordArbitrary = fc.constantFrom(['come,'], ['rest.'], ['why?']);
    const [openingMark, ...innerMarks] = openingMarks;
    const partArbitrary = openingMark
      ? fc.oneof(
          wordArbitrary,
          createTokensArbitrary(innerMarks).map((tokens) =>
            `said, ${openingMark}${tokens.join(' ')}${CLOSING_MARKS[openingMark]}`.split(' '),
          ),
        )
      : wordArbitrary;
    return fc.array(partArbitrary, { minLength: 1, maxLength: 3 }).map((parts) => parts.flat());
  }

  const excerptArbitrary = createTokensArbitrary(['“', '‘', '“']).chain((tokens) =>
    fc
      .tuple(fc.nat(tokens.length - 1), fc.integer({ min: 1, max: tokens.length }))
      .map(([startIndex, tokenCount]) => tokens.slice(startIndex, startIndex + tokenCount))
      .map((excerptTokens) => excerptTokens.join(' ')),
  );

  test('pairs every mark of any excerpt', () => {
    fc.assert(
      fc.property(excerptArbitrary, (excerpt) => {
        expect(hasPairedMarks(balanceQuotationMarks(excerpt))).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('changes only the marks of any excerpt', () => {
    const removeMarks = (text) => text.replace(/[“”‘’]/g, '');
    fc.assert(
      fc.property(excerptArbitrary, (excerpt) => {
        expect(removeMarks(balanceQuotationMarks(excerpt))).toBe(removeMarks(excerpt));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
