/** Wrappers for the ffmpeg and flite executables. Samples are mono Float32Arrays at SAMPLE_RATE. */
const { spawnSync } = require('node:child_process');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const SAMPLE_RATE = 32000;
const AAC_FRAME_SAMPLES = 1024;
const MAX_OUTPUT_BYTES = 1024 ** 3;
const RAW_FORMAT = ['-f', 'f32le', '-ar', String(SAMPLE_RATE), '-ac', '1'];
const RAW_INPUT = [...RAW_FORMAT, '-i', 'pipe:0'];
const RAW_OUTPUT = [...RAW_FORMAT, 'pipe:1'];
const CONTAINER_ARGS = ['-movflags', '+faststart', '-fflags', '+bitexact'];

class MissingToolError extends Error {
  constructor(command) {
    super(`${command} was not found on PATH. Install it; see docs/audio.md.`);
    this.name = 'MissingToolError';
  }
}

/** Runs `command` with `inputSamples` on stdin and returns its stdout and stderr as Buffers. */
function runTool(command, args, inputSamples) {
  const result = spawnSync(command, args, { input: inputSamples, maxBuffer: MAX_OUTPUT_BYTES });
  if (result.error?.code === 'ENOENT') throw new MissingToolError(command);
  if (result.status !== 0) {
    const reason = result.signal ?? result.status ?? result.error.message;
    throw new Error(`${command} failed (${reason}): ${result.stderr}`);
  }
  return result;
}

function runFfmpeg(args, inputSamples) {
  return runTool('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args], inputSamples);
}

/** Returns the result of `callback(temporaryPath)` and then deletes the file. */
function withTemporaryFile(fileName, callback) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'stillbrook-audio-'));
  try {
    return callback(path.join(directory, fileName));
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

function convertToSamples(buffer) {
  return new Float32Array(new Uint8Array(buffer).buffer);
}

function decodeAudio(inputPath, filters = ['anull']) {
  const { stdout } = runFfmpeg(['-i', inputPath, '-af', filters.join(','), ...RAW_OUTPUT]);
  return convertToSamples(stdout);
}

function applyFilters(samples, filters) {
  const { stdout } = runFfmpeg([...RAW_INPUT, '-af', filters.join(','), ...RAW_OUTPUT], samples);
  return convertToSamples(stdout);
}

/** Returns the EBU R 128 integrated loudness and the true peak of `samples`. */
function measureLoudness(samples) {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const summary = String(
    runFfmpeg([...RAW_INPUT, '-af', filter, '-f', 'null', '-'], samples).stderr,
  );
  return {
    loudnessLufs: Number(summary.match(/I:\s+(\S+) LUFS/)[1]),
    truePeakDb: Number(summary.match(/Peak:\s+(\S+) dBFS/)[1]),
  };
}

function normalizeLoudness(samples, targetLufs) {
  const gain = 10 ** ((targetLufs - measureLoudness(samples).loudnessLufs) / 20);
  return samples.map((sample) => sample * gain);
}

/** Writes a streamable AAC file whose bytes depend only on the input and the ffmpeg version. */
function encodeAac(samples, outputPath, bitrateKbps) {
  const codecArgs = ['-c:a', 'aac', '-b:a', `${bitrateKbps}k`, '-flags:a', '+bitexact'];
  runFfmpeg([...RAW_INPUT, ...codecArgs, ...CONTAINER_ARGS, outputPath], samples);
}

/**
 * Like `encodeAac`, for a loop whose length is a multiple of AAC_FRAME_SAMPLES. The encoder pads
 * its input with silence, which leaves a click at the seam, so this encodes three repetitions and
 * copies out the frames of the middle one.
 */
function encodeAacLoop(samples, outputPath, bitrateKbps) {
  const repeated = new Float32Array(3 * samples.length);
  [0, 1, 2].forEach((index) => repeated.set(samples, index * samples.length));
  withTemporaryFile('repeated.m4a', (repeatedPath) => {
    encodeAac(repeated, repeatedPath, bitrateKbps);
    // A decoder needs the preceding frame too; its negative timestamp keeps it from being played.
    const frameSec = AAC_FRAME_SAMPLES / SAMPLE_RATE;
    const startSec = (samples.length - AAC_FRAME_SAMPLES) / SAMPLE_RATE;
    const frameCount = samples.length / AAC_FRAME_SAMPLES + 1;
    runFfmpeg([
      ...['-ss', String(startSec), '-i', repeatedPath, '-c', 'copy'],
      ...['-frames:a', String(frameCount), '-output_ts_offset', String(-frameSec)],
      ...CONTAINER_ARGS,
      outputPath,
    ]);
  });
}

/** Returns `text` spoken by flite, without leading or trailing silence. */
function synthesizeSpeech(text) {
  const trimStart = 'silenceremove=start_periods=1:start_threshold=-50dB:start_silence=0.04';
  return withTemporaryFile('speech.wav', (wavePath) => {
    const voiceArgs = ['-voice', 'rms', '--setf', 'duration_stretch=1.05'];
    runTool('flite', [...voiceArgs, '-t', text, '-o', wavePath]);
    const fadeIn = 'afade=duration=0.02';
    return decodeAudio(wavePath, [trimStart, fadeIn, 'areverse', trimStart, fadeIn, 'areverse']);
  });
}

module.exports = {
  AAC_FRAME_SAMPLES,
  MissingToolError,
  SAMPLE_RATE,
  applyFilters,
  decodeAudio,
  encodeAac,
  encodeAacLoop,
  measureLoudness,
  normalizeLoudness,
  runTool,
  synthesizeSpeech,
  withTemporaryFile,
};
