/** Synthesizes and mixes the narration of one meditation. */
const { SAMPLE_RATE, applyFilters, normalizeLoudness, synthesizeSpeech } = require('./audioTools');
const { getSpokenPhrases } = require('./spokenText');
const { calculateStartTimes } = require('./timeline');

const TARGET_LUFS = -19;
const VOICE_FILTERS = [
  'highpass=frequency=70',
  'deesser=i=0.3',
  'acompressor=threshold=-22dB:ratio=2:attack=10:release=150',
  // Four quiet early reflections stand in for the reverb of a small room.
  'aecho=in_gain=1:out_gain=0.8:delays=23|41|67|97:decays=0.09|0.07|0.045|0.025',
];
// The 1.5 dB of headroom below the -1.5 dB true-peak ceiling absorbs AAC overshoot.
const PEAK_LIMITER = 'alimiter=limit=-3dB:level=false';
const SLEEP_FADE_START_RATIO = 0.6;
const SLEEP_FADE_DB = -12;

function synthesizeLine(text, pronunciations) {
  const clips = getSpokenPhrases(text, pronunciations).flatMap((phrase) => [
    synthesizeSpeech(phrase.text),
    new Float32Array(Math.round(phrase.pauseSec * SAMPLE_RATE)),
  ]);
  const samples = new Float32Array(clips.reduce((total, clip) => total + clip.length, 0));
  let offset = 0;
  for (const clip of clips) {
    samples.set(clip, offset);
    offset += clip.length;
  }
  return samples;
}

/** Lowers the level linearly in dB, from SLEEP_FADE_START_RATIO of the track to its end. */
function applySleepFade(samples) {
  const startIndex = SLEEP_FADE_START_RATIO * samples.length;
  return samples.map((sample, index) => {
    const progress = Math.max(0, index - startIndex) / (samples.length - startIndex);
    return sample * 10 ** ((SLEEP_FADE_DB * progress) / 20);
  });
}

/** Returns exactly `durationSec` of mixed samples and the start time of each line of `script`. */
function renderNarration({ script, durationSec, theme }, pronunciations) {
  const clips = script.map((line) => synthesizeLine(line.text, pronunciations));
  const startTimesSec = calculateStartTimes(
    script.map(({ pauseSec }, index) => ({
      speechSec: clips[index].length / SAMPLE_RATE,
      pauseSec,
    })),
    durationSec,
  );

  const dryTrack = new Float32Array(durationSec * SAMPLE_RATE);
  clips.forEach((clip, index) =>
    dryTrack.set(clip, Math.floor(startTimesSec[index] * SAMPLE_RATE)),
  );
  const voice = normalizeLoudness(applyFilters(dryTrack, VOICE_FILTERS), TARGET_LUFS);
  // The echo filter appends its tail to the track.
  const samples = applyFilters(voice, [PEAK_LIMITER]).subarray(0, dryTrack.length);
  return { samples: theme === 'sleep' ? applySleepFade(samples) : samples, startTimesSec };
}

module.exports = { applySleepFade, renderNarration };
