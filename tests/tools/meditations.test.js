const fs = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');

const { getMeditationPath, listMeditationIds } = require('../../scripts/audio/meditationFiles');
const { getPassageText } = require('../../scripts/catalog/bible');

const CATALOG_DIRECTORY = path.join(__dirname, '../../catalog');
const THEMES = ['anxiety', 'morning', 'sleep', 'gratitude', 'general'];
const DURATIONS_SEC = [60, 180, 300, 600];

const meditations = listMeditationIds(CATALOG_DIRECTORY).map((id) =>
  YAML.parse(fs.readFileSync(getMeditationPath(CATALOG_DIRECTORY, id), 'utf8')),
);

/** Returns the lowercase words of `text`, each surrounded by spaces. */
function normalizeWords(text) {
  const words = text.toLowerCase().match(/[a-z]+(?:’[a-z]+)?/g);
  return ` ${words.join(' ')} `;
}

function listQuotations({ script }) {
  return script.flatMap((line) => line.text.match(/“[^”]*”/g) ?? []);
}

test.each(THEMES)('%s has a published meditation of every duration', (theme) => {
  const durationsSec = meditations
    .filter((meditation) => meditation.published && meditation.theme === theme)
    .map((meditation) => meditation.durationSec);
  expect(durationsSec).toEqual(expect.arrayContaining(DURATIONS_SEC));
});

test.each(['title', 'summary', 'scriptureRef'])('no %s is repeated', (field) => {
  const values = meditations.map((meditation) => meditation[field]);
  expect(values).toEqual([...new Set(values)]);
});

test('the audio totals at most 25 MB', () => {
  const totalBytes = meditations
    .filter(({ published }) => published)
    .map(({ audio }) => fs.statSync(path.join(CATALOG_DIRECTORY, 'audio', audio)).size)
    .reduce((total, size) => total + size);
  expect(totalBytes).toBeLessThanOrEqual(25_000_000);
});

describe.each(meditations)('$id', (meditation) => {
  const { script, summary, durationSec } = meditation;

  test('has a summary of under 45 characters', () => {
    expect(summary.length).toBeLessThan(45);
  });

  test('has captions of at most 115 characters', () => {
    expect(script.filter((line) => line.text.length > 115)).toEqual([]);
  });

  test('shows no caption for longer than 45 s', () => {
    const endTimesSec = [...script.slice(1).map((line) => line.startSec), durationSec];
    expect(script.filter((line, index) => endTimesSec[index] - line.startSec > 45)).toEqual([]);
  });

  test('quotes Scripture', () => {
    expect(listQuotations(meditation)).not.toEqual([]);
  });

  test('quotes only words of its passage', () => {
    const { translation = 'WEB', scriptureRef, scriptureText } = meditation;
    const passage = translation === 'WEB' ? getPassageText(scriptureRef) : scriptureText;
    const misquotations = listQuotations(meditation).filter(
      (quotation) => !normalizeWords(passage).includes(normalizeWords(quotation)),
    );
    expect(misquotations).toEqual([]);
  });
});
