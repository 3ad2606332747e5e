/** `npm run catalog:audio [id ...]`: narrates meditation scripts and writes their caption times. */
const fs = require('node:fs');
const path = require('node:path');

const {
  MissingToolError,
  decodeAudio,
  encodeAac,
  measureLoudness,
  withTemporaryFile,
} = require('./audioTools');
const {
  getMeditationPath,
  listMeditationIds,
  readPronunciations,
  readSyntheticMeditation,
  writeStartTimes,
} = require('./meditationFiles');
const { renderNarration } = require('./narration');

const CATALOG_DIRECTORY = path.join(__dirname, '../../catalog');
const BITRATE_KBPS = 40;

/** Narrates one meditation and returns a summary of the result. */
function narrateMeditation(catalogDirectory, id, pronunciations) {
  const meditationPath = getMeditationPath(catalogDirectory, id);
  const meditation = readSyntheticMeditation(meditationPath);
  if (meditation === null) return 'skipped (voice: recorded)';

  const { samples, startTimesSec } = renderNarration(meditation, pronunciations);
  const audioPath = path.join(catalogDirectory, 'audio', meditation.audio);
  fs.mkdirSync(path.dirname(audioPath), { recursive: true });
  // An interrupted encode must not truncate the existing file.
  withTemporaryFile(meditation.audio, (encodedPath) => {
    encodeAac(samples, encodedPath, BITRATE_KBPS);
    fs.copyFileSync(encodedPath, audioPath);
  });
  writeStartTimes(meditationPath, startTimesSec);

  const { loudnessLufs, truePeakDb } = measureLoudness(decodeAudio(audioPath));
  return `${fs.statSync(audioPath).size} bytes, ${loudnessLufs} LUFS, true peak ${truePeakDb} dB`;
}

/**
 * Narrates `requestedIds`, or every meditation if it is empty, and returns the number of failures.
 * A faulty script is reported to `logger` and does not stop the others.
 */
function narrateMeditations(catalogDirectory, requestedIds, logger = console) {
  const knownIds = listMeditationIds(catalogDirectory);
  const unknownIds = requestedIds.filter((id) => !knownIds.includes(id));
  if (unknownIds.length > 0) {
    throw new Error(`Unknown id: ${unknownIds.join(', ')}. Expected: ${knownIds.join(', ')}`);
  }

  const pronunciations = readPronunciations(catalogDirectory);
  let failureCount = 0;
  for (const id of requestedIds.length > 0 ? requestedIds : knownIds) {
    try {
      logger.log(`${id}: ${narrateMeditation(catalogDirectory, id, pronunciations)}`);
    } catch (error) {
      if (error instanceof MissingToolError) throw error;
      logger.error(`${id}.yaml: ${error.message}`);
      failureCount += 1;
    }
  }
  return failureCount;
}

if (require.main === module) {
  try {
    const failureCount = narrateMeditations(CATALOG_DIRECTORY, process.argv.slice(2));
    if (failureCount > 0) process.exitCode = 1;
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}

module.exports = { narrateMeditations };
