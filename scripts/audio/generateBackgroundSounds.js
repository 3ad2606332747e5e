/** `npm run sounds:generate`: writes the background loops to assets/sounds and measures them. */
const fs = require('node:fs');
const path = require('node:path');

const {
  AAC_FRAME_SAMPLES,
  SAMPLE_RATE,
  decodeAudio,
  encodeAacLoop,
  measureLoudness,
  normalizeLoudness,
} = require('./audioTools');
const { BACKGROUND_SOUNDS } = require('./backgroundSounds');
const { createRandom, measureSeamRatio } = require('./loopSignals');

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const TARGET_LUFS = -28;
const BITRATE_KBPS = 48;
const LOOP_FRAME_COUNT = 1200;
const LOOP_SAMPLE_COUNT = LOOP_FRAME_COUNT * AAC_FRAME_SAMPLES;

function generateSound({ name, seed, synthesize }) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.m4a`);
  const loop = normalizeLoudness(synthesize(LOOP_SAMPLE_COUNT, createRandom(seed)), TARGET_LUFS);
  encodeAacLoop(loop, outputPath, BITRATE_KBPS);

  const decoded = decodeAudio(outputPath);
  const { loudnessLufs, truePeakDb } = measureLoudness(decoded);
  console.log(
    `${name}: ${decoded.length / SAMPLE_RATE} s, ${fs.statSync(outputPath).size} bytes, ` +
      `${loudnessLufs} LUFS, true peak ${truePeakDb} dB, ` +
      `seam ratio ${measureSeamRatio(decoded).toFixed(1)}`,
  );
}

try {
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  BACKGROUND_SOUNDS.forEach(generateSound);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
