import fc from 'fast-check';

import { mergeWithBuiltInPatterns } from '../../src/domain/breathing';
import { buildMeditationLines, buildWatchContext } from '../../src/domain/watchContext';
import strings from '../../src/i18n/en/widgets.json';
import defaultContext from '../../targets/watch/Resources/default-context.json';

const guidance = strings.watchMeditation;
const PSALM_TEXT = 'He makes me lie down in green pastures. He leads me beside still waters.';

const verseTexts = fc
  .array(fc.stringMatching(/^[a-z]{1,14}[,.]?$/), { minLength: 1, maxLength: 150, size: 'max' })
  .map((words) => words.join(' '));

function assertForAnyVerse(assertion) {
  fc.assert(
    fc.property(verseTexts, (text) => {
      assertion(buildMeditationLines(text, guidance), text);
    }),
  );
}

const getVerseLines = (lines) => lines.slice(1, -2).map(({ text }) => text);

test('a meditation lasts 60 seconds', () => {
  assertForAnyVerse((lines) => {
    expect(lines.reduce((sum, { durationSec }) => sum + durationSec, 0)).toBe(60);
  });
});

test('a meditation shows every word of the verse in order', () => {
  assertForAnyVerse((lines, text) => expect(getVerseLines(lines).join(' ')).toBe(text));
});

test('each line stays on screen for at least 3 seconds', () => {
  assertForAnyVerse((lines) => {
    expect(Math.min(...lines.map(({ durationSec }) => durationSec))).toBeGreaterThanOrEqual(3);
  });
});

test('lines break at punctuation', () => {
  expect(getVerseLines(buildMeditationLines(PSALM_TEXT, guidance))).toEqual([
    'He makes me lie down in green pastures.',
    'He leads me beside still waters.',
  ]);
});

test("the watches' default context is what the phone would build", () => {
  const context = buildWatchContext({
    hapticsOn: true,
    patterns: mergeWithBuiltInPatterns([]),
    verses: [{ date: '1970-01-01', reference: 'Psalm 23:2', text: PSALM_TEXT }],
    guidance,
  });

  expect(defaultContext).toEqual(context);
});
