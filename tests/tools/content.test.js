const fs = require('node:fs');
const path = require('node:path');
const { addDays, eachDayOfInterval, format, parseISO } = require('date-fns');
const YAML = require('yaml');

const { getPassageText, listVerseKeys } = require('../../scripts/catalog/bible');
const { ROOT_DIRECTORY } = require('../../scripts/rootDirectory');

const MAX_OPENING_PHRASE_COUNT = 3;
const EASTER_DATES = ['2027-03-28', '2028-04-16'];
const DAYS_FROM_EASTER = { 'Palm Sunday': -7, 'Good Friday': -2, Easter: 0, Pentecost: 49 };
const LEAP_YEAR_DATES = eachDayOfInterval({
  start: parseISO('2028-01-01'),
  end: parseISO('2028-12-31'),
}).map((day) => format(day, 'MM-dd'));

/** Parses a YAML or JSON file. Every scalar is a string, as it is for the server. */
function readContentFile(relativePath) {
  const source = fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
  return YAML.parse(source, { schema: 'failsafe' });
}

function readContentDirectory(relativePath) {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, relativePath))
    .filter((name) => name.endsWith('.yaml'))
    .flatMap((name) => readContentFile(path.join(relativePath, name)));
}

const verses = readContentFile('catalog/verses.yaml');
const devotionals = readContentDirectory('catalog/devotionals');
const meditations = readContentDirectory('catalog/meditations');
const prompts = readContentFile('catalog/prompts.yaml');
const breathPrayers = readContentFile('src/content/breathPrayers.json');
const anxiousPrayers = readContentFile('src/content/anxiousPrayers.json');

/** Returns the lowercase words of `text`, without punctuation. */
function listWords(text) {
  return text.toLowerCase().match(/[\p{L}\d]+(?:[’'-]\p{L}+)*/gu) ?? [];
}

function listSentences(text) {
  return text.trim().split(/(?<=[.?!]”?)\s+/);
}

/** Returns the quotations of `text` that `passageText` lacks, ignoring case and end punctuation. */
function findMisquotations(text, passageText) {
  const normalizeText = (value) => value.toLowerCase().replace(/\s+/g, ' ');
  return (text.match(/(?<=“)[^”]*/g) ?? []).filter(
    (quotation) =>
      !normalizeText(passageText).includes(normalizeText(quotation).replace(/[,.;:?!]$/, '')),
  );
}

/** Returns `{value, dates}` for each value that `listValues` yields more than `maxCount` times. */
function findRepeatedValues(entries, listValues, maxCount = 1) {
  const datesByValue = new Map();
  for (const entry of entries) {
    for (const value of listValues(entry)) {
      datesByValue.set(value, [...(datesByValue.get(value) ?? []), entry.date]);
    }
  }
  return [...datesByValue]
    .map(([value, dates]) => ({ value, dates }))
    .filter(({ dates }) => dates.length > maxCount);
}

describe.each([
  { name: 'verses', entries: verses, referenceKey: 'reference' },
  { name: 'devotionals', entries: devotionals, referenceKey: 'passageRef' },
])('$name', ({ entries, referenceKey }) => {
  test('cover every day of a leap year', () => {
    const dates = new Set(entries.map((entry) => entry.date));
    expect(LEAP_YEAR_DATES.filter((date) => !dates.has(date))).toEqual([]);
  });

  test('repeat no date', () => {
    expect(findRepeatedValues(entries, (entry) => [entry.date])).toEqual([]);
  });

  test('repeat no Bible verse', () => {
    expect(findRepeatedValues(entries, (entry) => listVerseKeys(entry[referenceKey]))).toEqual([]);
  });
});

describe('devotionals', () => {
  test('repeat no title', () => {
    expect(findRepeatedValues(devotionals, ({ title }) => [title.toLowerCase()])).toEqual([]);
  });

  test('repeat no sentence', () => {
    const listOwnSentences = ({ reflection, actionStep }) =>
      [...listSentences(reflection), ...listSentences(actionStep)].map((sentence) =>
        listWords(sentence).join(' '),
      );
    const listDistinctSentences = (devotional) => new Set(listOwnSentences(devotional));
    expect(findRepeatedValues(devotionals, listDistinctSentences)).toEqual([]);
  });

  test(`use no two-word opening more than ${MAX_OPENING_PHRASE_COUNT} times`, () => {
    const listOpenings = ({ reflection }) => [listWords(reflection).slice(0, 2).join(' ')];
    expect(findRepeatedValues(devotionals, listOpenings, MAX_OPENING_PHRASE_COUNT)).toEqual([]);
  });

  test('have a reflection of 150 to 220 words', () => {
    const violations = devotionals
      .map(({ date, reflection }) => ({ date, wordCount: listWords(reflection).length }))
      .filter(({ wordCount }) => wordCount < 150 || wordCount > 220);
    expect(violations).toEqual([]);
  });

  test('have a passage of 1 to 6 verses', () => {
    const violations = devotionals
      .map(({ date, passageRef }) => ({ date, verseCount: listVerseKeys(passageRef).length }))
      .filter(({ verseCount }) => verseCount < 1 || verseCount > 6);
    expect(violations).toEqual([]);
  });

  test('quote only words of their passage in the reflection', () => {
    const misquotations = devotionals.flatMap(({ date, reflection, passageText }) =>
      findMisquotations(reflection, passageText).map((quotation) => ({ date, quotation })),
    );
    expect(misquotations).toEqual([]);
  });

  test('link a prompt that exists', () => {
    const promptIds = new Set(prompts.map((prompt) => prompt.id));
    const violations = devotionals
      .map(({ date, promptId }) => ({ date, promptId }))
      .filter(({ promptId }) => !promptIds.has(promptId));
    expect(violations).toEqual([]);
  });

  describe.each(EASTER_DATES)('in the year of Easter %s', (easterDate) => {
    test.each(Object.entries(DAYS_FROM_EASTER))('override %s', (_feast, dayOffset) => {
      const feastDate = format(addDays(parseISO(easterDate), dayOffset), 'yyyy-MM-dd');
      expect(devotionals.map((devotional) => devotional.date)).toContain(feastDate);
    });
  });
});

describe('prompts', () => {
  test.each(['scripture', 'gratitude', 'growth', 'journey'])(
    'number at least 30 in the category %s',
    (category) => {
      const promptCount = prompts.filter((prompt) => prompt.category === category).length;
      expect(promptCount).toBeGreaterThanOrEqual(30);
    },
  );

  test.each(['id', 'text'])('repeat no %s', (key) => {
    const values = prompts.map((prompt) => prompt[key]);
    expect(values).toEqual([...new Set(values)]);
  });
});

test('there are 20 distinct breath prayers', () => {
  const lines = breathPrayers.map(({ inhale, exhale }) => `${inhale} / ${exhale}`);
  expect(new Set(lines).size).toBe(20);
});

test('there are at least 7 anxious prayers', () => {
  expect(anxiousPrayers.length).toBeGreaterThanOrEqual(7);
});

test.each([
  ['verses', verses, 'reference', 'text'],
  ['devotionals', devotionals, 'passageRef', 'passageText'],
  ['meditations', meditations, 'scriptureRef', 'scriptureText'],
  ['anxious prayers', anxiousPrayers, 'reference', 'text'],
])('the WEB text of the %s equals the Bible package', (_name, entries, referenceKey, textKey) => {
  const mismatchedReferences = entries
    .filter(({ translation }) => (translation || 'WEB').toUpperCase() === 'WEB')
    .filter((entry) => entry[textKey]?.trim() !== getPassageText(entry[referenceKey]))
    .map((entry) => entry[referenceKey]);
  expect(mismatchedReferences).toEqual([]);
});
