/** Reads and updates the catalog files that narration uses. */
const { isUtf8 } = require('node:buffer');
const fs = require('node:fs');
const path = require('node:path');
const YAML = require('yaml');
const yup = require('yup');

const MAX_DURATION_SEC = 3600;

const voiceSchema = yup.string().label('voice').oneOf(['synthetic', 'recorded']);
const narrationSchema = yup.object({
  theme: yup.string().required(),
  durationSec: yup.number().required().integer().positive().max(MAX_DURATION_SEC),
  script: yup
    .array(yup.object({ text: yup.string().trim().required(), pauseSec: yup.number().min(0) }))
    .required()
    .min(1),
});

function readYamlDocument(filePath) {
  const bytes = fs.readFileSync(filePath);
  if (!isUtf8(bytes)) throw new Error('invalid encoding; save the file as UTF-8');
  const document = YAML.parseDocument(bytes.toString('utf8'));
  if (document.errors.length > 0) throw document.errors[0];
  if (!YAML.isMap(document.contents)) throw new Error('expected a YAML mapping');
  return document;
}

function getMeditationPath(catalogDirectory, id) {
  return path.join(catalogDirectory, 'meditations', `${id}.yaml`);
}

function listMeditationIds(catalogDirectory) {
  return fs
    .readdirSync(path.join(catalogDirectory, 'meditations'))
    .filter((fileName) => fileName.endsWith('.yaml'))
    .map((fileName) => path.basename(fileName, '.yaml'));
}

function readPronunciations(catalogDirectory) {
  try {
    const entries = readYamlDocument(path.join(catalogDirectory, 'pronunciations.yaml')).toJS();
    const fields = Object.keys(entries).map((key) => [key, yup.string().required()]);
    return yup.object(Object.fromEntries(fields)).validateSync(entries);
  } catch (error) {
    throw new Error(`pronunciations.yaml: ${error.message}`, { cause: error });
  }
}

/** Returns the validated meditation, or null if it has a human recording. */
function readSyntheticMeditation(filePath) {
  const meditation = readYamlDocument(filePath).toJS();
  if (voiceSchema.validateSync(meditation.voice) === 'recorded') return null;

  // A file copied from another meditation would otherwise overwrite that meditation's audio.
  const expectedAudio = `${path.basename(filePath, '.yaml')}.m4a`;
  if (meditation.audio !== expectedAudio) throw new Error(`audio must be ${expectedAudio}`);
  return narrationSchema.validateSync(meditation);
}

/** Sets `startSec` of each script line to a hundredth of a second, and preserves comments. */
function writeStartTimes(filePath, startTimesSec) {
  const document = readYamlDocument(filePath);
  startTimesSec.forEach((startSec, index) => {
    document.setIn(['script', index, 'startSec'], Number(startSec.toFixed(2)));
  });
  fs.writeFileSync(filePath, document.toString({ lineWidth: 0 }));
}

module.exports = {
  getMeditationPath,
  listMeditationIds,
  readPronunciations,
  readSyntheticMeditation,
  writeStartTimes,
};
