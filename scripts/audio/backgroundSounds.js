/** Synthesizers for the background loops. Each takes `(sampleCount, random)` and returns samples. */
const { SAMPLE_RATE } = require('./audioTools');
const {
  addEvent,
  applyBandPass,
  applyLowPass,
  createBandNoise,
  mixLayers,
  modulateLevel,
} = require('./loopSignals');

const TWO_PI = 2 * Math.PI;

/**
 * Scatters air bubbles over the loop. A bubble in water rings as a damped sine whose pitch rises
 * as it nears the surface. `ringCycles` is the decay time constant in cycles, and `pitchRise` the
 * relative rise in frequency over that time.
 */
function createBubbles(sampleCount, random, { perSec, lowHz, highHz, ringCycles, pitchRise }) {
  const signal = new Float32Array(sampleCount);
  const loopSec = sampleCount / SAMPLE_RATE;
  for (let index = 0; index < perSec * loopSec; index += 1) {
    const frequencyHz = lowHz * (highHz / lowHz) ** random(0, 1);
    const decaySec = (ringCycles * random(0.6, 1.4)) / frequencyHz;
    const amplitude = random(0, 1) ** 3 * Math.sqrt(lowHz / frequencyHz);
    const rise = pitchRise * random(0.3, 1.7);
    addEvent(signal, random(0, loopSec), 6 * decaySec, (elapsedSec) => {
      const age = elapsedSec / decaySec;
      const envelope = Math.exp(-age) * (1 - Math.exp(-8 * age));
      const cycles = frequencyHz * elapsedSec * (1 + (rise * age) / 2);
      return amplitude * envelope * Math.sin(TWO_PI * cycles);
    });
  }
  return signal;
}

function synthesizeBrook(sampleCount, random) {
  const gurgles = { perSec: 22, lowHz: 260, highHz: 750, ringCycles: 9, pitchRise: 0.1 };
  const ripples = { perSec: 170, lowHz: 600, highHz: 2200, ringCycles: 11, pitchRise: 0.08 };
  const spray = { perSec: 420, lowHz: 1800, highHz: 5500, ringCycles: 10, pitchRise: 0.05 };
  const flow = createBandNoise(sampleCount, random, 200, 1500);
  return mixLayers([
    { signal: modulateLevel(flow, random, 4, 1.5), rms: 0.55 },
    { signal: createBubbles(sampleCount, random, gurgles), rms: 0.5 },
    { signal: modulateLevel(createBubbles(sampleCount, random, ripples), random, 5, 3), rms: 0.75 },
    { signal: modulateLevel(createBubbles(sampleCount, random, spray), random, 7, 3), rms: 0.3 },
  ]);
}

function synthesizeRain(sampleCount, random) {
  // Rings this short are heard as taps rather than as pitches.
  const patter = { perSec: 600, lowHz: 1200, highHz: 6500, ringCycles: 1.5, pitchRise: 0 };
  const nearDrops = { perSec: 28, lowHz: 500, highHz: 2200, ringCycles: 2, pitchRise: 0 };
  const puddleDrips = { perSec: 3, lowHz: 900, highHz: 2400, ringCycles: 14, pitchRise: 0.1 };
  const distantRain = createBandNoise(sampleCount, random, 500, 3200);
  const rain = mixLayers([
    { signal: createBandNoise(sampleCount, random, 110, 450), rms: 0.5 },
    { signal: modulateLevel(distantRain, random, 0.3, 0.8), rms: 0.8 },
    { signal: createBubbles(sampleCount, random, patter), rms: 0.45 },
    { signal: createBubbles(sampleCount, random, nearDrops), rms: 0.24 },
    { signal: createBubbles(sampleCount, random, puddleDrips), rms: 0.08 },
  ]);
  return applyLowPass(rain, 4500);
}

// Uneven spacing and height make the repetition harder to hear.
const WAVES = [
  { startPhase: 0.03, height: 1 },
  { startPhase: 0.29, height: 0.7 },
  { startPhase: 0.51, height: 0.9 },
  { startPhase: 0.77, height: 0.78 },
];
const WAVE_DURATION_SEC = 30;

/** Shapes `signal` into waves that build over `riseSec` and then decay exponentially. */
function applyWaveEnvelope(signal, { delaySec, riseSec, decaySec, minimumGain }) {
  const loopSec = signal.length / SAMPLE_RATE;
  const envelope = new Float32Array(signal.length).fill(minimumGain);
  for (const { startPhase, height } of WAVES) {
    addEvent(envelope, startPhase * loopSec + delaySec, WAVE_DURATION_SEC, (elapsedSec) =>
      elapsedSec < riseSec
        ? height * Math.sin((Math.PI / 2) * (elapsedSec / riseSec)) ** 3
        : height / Math.cosh((elapsedSec - riseSec) / decaySec),
    );
  }
  return signal.map((sample, index) => sample * envelope[index]);
}

function synthesizeWaves(sampleCount, random) {
  const swell = createBandNoise(sampleCount, random, 80, 380);
  const surf = modulateLevel(createBandNoise(sampleCount, random, 300, 1500), random, 3, 1);
  const fizz = { perSec: 2500, lowHz: 1500, highHz: 6000, ringCycles: 3, pitchRise: 0.02 };
  const foam = createBubbles(sampleCount, random, fizz);
  const swellShape = { delaySec: 0, riseSec: 3.4, decaySec: 1.5, minimumGain: 0.35 };
  const surfShape = { delaySec: 1.2, riseSec: 2.6, decaySec: 1.4, minimumGain: 0.12 };
  const foamShape = { delaySec: 2.6, riseSec: 2.2, decaySec: 1.9, minimumGain: 0.04 };
  return mixLayers([
    { signal: applyWaveEnvelope(swell, swellShape), rms: 0.8 },
    { signal: applyWaveEnvelope(surf, surfShape), rms: 0.75 },
    { signal: applyWaveEnvelope(foam, foamShape), rms: 0.25 },
  ]);
}

// MIDI note numbers of Dadd9, Gmaj9, Bm7 and Asus4. Adjacent chords share notes.
const PAD_CHORDS = [
  [50, 57, 62, 64, 66],
  [43, 55, 62, 66, 69],
  [47, 57, 62, 66, 71],
  [45, 57, 62, 64, 69],
];
const PAD_HARMONIC_GAINS = [1, 0.32, 0.12, 0.04];
const PAD_OSCILLATORS = [
  { detuneCents: 0, gain: 1 },
  { detuneCents: -4, gain: 0.3 },
  { detuneCents: 3, gain: 0.3 },
];

function addPadNote(signal, random, { midiNote, startSec, durationSec }) {
  for (const { detuneCents, gain } of PAD_OSCILLATORS) {
    const frequencyHz = 440 * 2 ** ((midiNote - 69 + detuneCents / 100) / 12);
    const initialAngle = random(0, TWO_PI);
    addEvent(signal, startSec, durationSec, (elapsedSec) => {
      const angle = initialAngle + TWO_PI * frequencyHz * elapsedSec;
      const tone = PAD_HARMONIC_GAINS.reduce(
        (sum, harmonicGain, index) => sum + harmonicGain * Math.sin((index + 1) * angle),
        0,
      );
      return gain * tone * Math.sin((Math.PI * elapsedSec) / durationSec) ** 1.5;
    });
  }
}

function synthesizePad(sampleCount, random) {
  const chords = new Float32Array(sampleCount);
  const chordIntervalSec = sampleCount / SAMPLE_RATE / PAD_CHORDS.length;
  PAD_CHORDS.forEach((midiNotes, chordIndex) => {
    const timing = { startSec: chordIndex * chordIntervalSec, durationSec: 1.8 * chordIntervalSec };
    midiNotes.forEach((midiNote) => addPadNote(chords, random, { midiNote, ...timing }));
  });
  const air = applyLowPass(createBandNoise(sampleCount, random, 300, 1200), 2000);
  return mixLayers([
    { signal: applyBandPass(chords, 130, 1800), rms: 1 },
    { signal: air, rms: 0.03 },
  ]);
}

const BACKGROUND_SOUNDS = [
  { name: 'brook', seed: 104729, synthesize: synthesizeBrook },
  { name: 'rain', seed: 224737, synthesize: synthesizeRain },
  { name: 'waves', seed: 350377, synthesize: synthesizeWaves },
  { name: 'pad', seed: 479909, synthesize: synthesizePad },
];

module.exports = { BACKGROUND_SOUNDS };
