import {
  filterMeditations,
  getCaptionIndex,
  pickQuickStart,
  pickWindDown,
} from '../../src/domain/meditations';

const MEDITATIONS = [
  { id: 'still', theme: 'general', durationSec: 60, title: 'Be Still', scriptureRef: 'Psalm 46' },
  { id: 'come', theme: 'general', durationSec: 180, title: 'Come to Me' },
  { id: 'cares', theme: 'anxiety', durationSec: 180, summary: 'Hand over each worry.' },
  { id: 'dawn', theme: 'morning', durationSec: 180 },
  { id: 'keeper', theme: 'sleep', durationSec: 180, scriptureRef: 'Psalm 121' },
  { id: 'peace', theme: 'sleep', durationSec: 570 },
].map((meditation) => ({ title: '', summary: '', scriptureRef: '', ...meditation }));

describe('filterMeditations', () => {
  const NO_FILTER = { query: '', theme: null, minutes: null };
  const marks = { favoriteIds: new Set(['still', 'dawn']), downloadedIds: new Set(['dawn']) };

  test.each([
    [{ theme: 'sleep' }, ['keeper', 'peace']],
    [{ minutes: 1 }, ['still']],
    [{ minutes: 10 }, ['peace']],
    [{ theme: 'general', minutes: 3 }, ['come']],
    [{ favoritesOnly: true }, ['still', 'dawn']],
    [{ downloadedOnly: true }, ['dawn']],
    [{ query: '  STILL bé ' }, ['still']],
    [{ query: 'worry' }, ['cares']],
    [{ query: 'psalm', theme: 'sleep' }, ['keeper']],
    [{ query: '.*' }, []],
  ])('%j matches %j', (filter, expectedIds) => {
    const matches = filterMeditations(MEDITATIONS, { ...NO_FILTER, ...filter }, marks);

    expect(matches.map(({ id }) => id)).toEqual(expectedIds);
  });
});

describe('suggestions', () => {
  const WEEK = [10, 11, 12, 13, 14, 15, 16].map((day) => `2027-01-${day}`);
  const ONLINE = { isOnline: true, downloadedIds: new Set(), dayPart: 'afternoon', minutes: 3 };
  const createOfflineState = (...ids) => ({ isOnline: false, downloadedIds: new Set(ids) });

  /** Returns the distinct ids that `pick` suggests over a week. */
  function listSuggestedIds(pick, changes) {
    const ids = WEEK.map((today) => pick(MEDITATIONS, { ...ONLINE, today, ...changes }).id);
    return [...new Set(ids)].sort();
  }

  test.each([
    ['rotates through the 3-minute daytime meditations', {}, ['cares', 'come']],
    [
      'includes the morning theme in the morning',
      { dayPart: 'morning' },
      ['cares', 'come', 'dawn'],
    ],
    ['prefers a download of any length offline', createOfflineState('still'), ['still']],
    ['prefers the closest download offline', createOfflineState('still', 'come'), ['come']],
    ['uses a sleep download offline if it is the only one', createOfflineState('peace'), ['peace']],
    ['still has a suggestion offline with no downloads', createOfflineState(), ['cares', 'come']],
  ])('quick start %s', (_name, changes, expectedIds) => {
    expect(listSuggestedIds(pickQuickStart, changes)).toEqual(expectedIds);
  });

  test.each([
    ['has the preferred length', { minutes: 10 }, ['peace']],
    ['has the closest length when none matches', { minutes: 1 }, ['keeper']],
    ['prefers a sleep download offline', createOfflineState('peace', 'come'), ['peace']],
  ])('wind-down %s', (_name, changes, expectedIds) => {
    expect(listSuggestedIds(pickWindDown, changes)).toEqual(expectedIds);
  });

  test('an empty catalog has none', () => {
    const situation = { ...ONLINE, today: WEEK[0] };

    expect(pickQuickStart([], situation)).toBeUndefined();
    expect(pickWindDown([], situation)).toBeUndefined();
  });
});

test.each([
  [0, -1],
  [2, 0],
  [9.9, 0],
  [10, 1],
  [600, 1],
])('the caption index at %d s is %i', (positionSec, expectedIndex) => {
  expect(getCaptionIndex([{ startSec: 2 }, { startSec: 10 }], positionSec)).toBe(expectedIndex);
});
