const { getSpokenPhrases } = require('../../scripts/audio/spokenText');

function getSpokenText(caption, pronunciations = {}) {
  return getSpokenPhrases(caption, pronunciations)
    .map((phrase) => phrase.text)
    .join(' ');
}

describe('phrase splitting', () => {
  test('pauses 0.7 s after a clause, 1.3 s after a sentence and not at the end', () => {
    expect(getSpokenPhrases('Breathe in, and wait. Now rest.', {})).toEqual([
      { text: 'Breathe in,', pauseSec: 0.7 },
      { text: 'and wait.', pauseSec: 1.3 },
      { text: 'Now rest.', pauseSec: 0 },
    ]);
  });

  test('does not pause after a one-word clause', () => {
    expect(getSpokenPhrases('Lord, hear me.', {})).toHaveLength(1);
  });

  test('keeps trailing words that have no punctuation', () => {
    expect(getSpokenText('Nor height, nor depth')).toBe('Nor height, nor depth');
  });
});

describe('ASCII conversion', () => {
  test.each([
    ['“Don’t be afraid.”', "Don't be afraid."],
    ['at Jesus’ feet', 'at Jesus feet'],
    ['love remains—these three', 'love remains, these three'],
    ['naïve\u00a0trust\n', 'naive trust'],
  ])('converts %j', (caption, expected) => {
    expect(getSpokenText(caption)).toBe(expected);
  });

  test('names a character without an ASCII equivalent', () => {
    expect(() => getSpokenText('Amen 🙏')).toThrow('unsupported character "🙏"');
  });
});

test.each([
  ['Psalm 46:10', 'Psalm 46, verse 10'],
  ['1 Peter 5:6-7', 'First Peter 5, verses 6 to 7'],
  ['Wake at 6:30', 'Wake at 6:30'],
])('reads %j as %j', (caption, expected) => {
  expect(getSpokenText(caption)).toBe(expected);
});

describe('pronunciations', () => {
  test('match in any case', () => {
    expect(getSpokenText('Close your eyes', { 'close your': 'cloze your' })).toBe(
      'cloze your eyes',
    );
  });

  test('match whole words only', () => {
    expect(getSpokenText('The sower will sow', { sow: 'sew' })).toBe('The sower will sew');
  });

  test('treat punctuation in a key literally', () => {
    expect(getSpokenText('St. Paul, Sty Paul', { 'St. Paul': 'Saint Paul' })).toBe(
      'Saint Paul, Sty Paul',
    );
  });
});
