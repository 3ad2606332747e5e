const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const YAML = require('yaml');

const { runTool } = require('../../scripts/audio/audioTools');
const { readSyntheticMeditation, writeStartTimes } = require('../../scripts/audio/meditationFiles');
const { narrateMeditations } = require('../../scripts/audio/narrateMeditations');

const MEDITATION = {
  theme: 'general',
  durationSec: 60,
  audio: 'rest.m4a',
  script: [{ text: 'Be still.' }, { text: 'Amen.', pauseSec: 4 }],
};

let catalogDirectory;
let meditationPath;
let logger;

function writeMeditation(overrides) {
  fs.writeFileSync(meditationPath, YAML.stringify({ ...MEDITATION, ...overrides }));
}

beforeEach(() => {
  catalogDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'audio-test-'));
  meditationPath = path.join(catalogDirectory, 'meditations/rest.yaml');
  logger = { log: jest.fn(), error: jest.fn() };
  fs.mkdirSync(path.dirname(meditationPath));
  fs.writeFileSync(path.join(catalogDirectory, 'pronunciations.yaml'), 'sow: sew\n');
});

afterEach(() => fs.rmSync(catalogDirectory, { recursive: true }));

test('skips a human recording', () => {
  writeMeditation({ voice: 'recorded' });
  narrateMeditations(catalogDirectory, [], logger);
  expect(logger.log).toHaveBeenCalledWith('rest: skipped (voice: recorded)');
});

test('lists the known ids when an id is unknown', () => {
  writeMeditation({});
  expect(() => narrateMeditations(catalogDirectory, ['rset'], logger)).toThrow(
    'Unknown id: rset. Expected: rest',
  );
});

test.each([
  [{ voice: 'recoded' }, 'voice must be one of'],
  [{ durationSec: '1 min' }, 'durationSec must be a `number`'],
  [{ audio: 'be-still.m4a' }, 'audio must be rest.m4a'],
  [{ script: [] }, 'script field must have at least 1'],
  [{ script: [{ text: ' ' }] }, 'script[0].text is a required field'],
  [{ script: [{ text: 'Amen.', pauseSec: -1 }] }, 'script[0].pauseSec must be greater'],
])('names the file and field for %j', (overrides, expectedMessage) => {
  writeMeditation(overrides);
  expect(narrateMeditations(catalogDirectory, [], logger)).toBe(1);
  expect(logger.error).toHaveBeenCalledWith(
    expect.stringContaining(`rest.yaml: ${expectedMessage}`),
  );
});

test('names a pronunciation that has no value', () => {
  writeMeditation({});
  fs.writeFileSync(path.join(catalogDirectory, 'pronunciations.yaml'), 'sow:\n');
  expect(() => narrateMeditations(catalogDirectory, [], logger)).toThrow(
    'pronunciations.yaml: sow is a required field',
  );
});

test('names a missing executable', () => {
  expect(() => runTool('stillbrook-missing-tool', [])).toThrow(
    'stillbrook-missing-tool was not found on PATH',
  );
});

test('reads a file with a byte order mark and CRLF line endings', () => {
  fs.writeFileSync(meditationPath, `\uFEFF${YAML.stringify(MEDITATION).replaceAll('\n', '\r\n')}`);
  expect(readSyntheticMeditation(meditationPath)).toEqual(MEDITATION);
});

test('rejects a file that is not UTF-8', () => {
  fs.writeFileSync(meditationPath, 'title: Café\n', 'latin1');
  expect(() => readSyntheticMeditation(meditationPath)).toThrow('save the file as UTF-8');
});

test('writeStartTimes changes only startSec', () => {
  const createSource = (startSec) =>
    `# Draft\nscript:\n  - text: “Be still.” # Psalm 46\n    startSec: ${startSec}\n`;
  fs.writeFileSync(meditationPath, createSource(9));
  writeStartTimes(meditationPath, [1.23456]);
  expect(fs.readFileSync(meditationPath, 'utf8')).toBe(createSource(1.23));
});
