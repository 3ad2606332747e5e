/**
 * Building blocks for loops. Every function treats its signal as circular (the first sample
 * follows the last), so whatever is built from them repeats without a crossfade.
 */
const { SAMPLE_RATE } = require('./audioTools');

/** Returns a seeded function that yields uniform numbers between `min` and `max` (Park-Miller). */
function createRandom(seed) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return (min, max) => {
    state = (state * 48271) % modulus;
    return min + ((max - min) * state) / modulus;
  };
}

/** Builds a signal from `getSample(phase)`, where `phase` runs from 0 to 1 over the loop. */
function createSignal(sampleCount, getSample) {
  return Float32Array.from({ length: sampleCount }, (_, index) => getSample(index / sampleCount));
}

/** One-pole low-pass filter. */
function applyLowPass(signal, cutoffHz) {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SAMPLE_RATE);
  let state = 0;
  const filterSample = (sample) => {
    state += coefficient * (sample - state);
    return state;
  };
  // A warm-up pass leaves the filter in the state that it has at the end of the loop.
  signal.forEach(filterSample);
  return signal.map(filterSample);
}

/** Band-pass filter with a slope of 6 dB per octave below `lowHz` and 12 dB above `highHz`. */
function applyBandPass(signal, lowHz, highHz) {
  const lowBand = applyLowPass(signal, lowHz);
  const highBand = signal.map((sample, index) => sample - lowBand[index]);
  return applyLowPass(applyLowPass(highBand, highHz), highHz);
}

function calculateRms(signal) {
  return Math.sqrt(signal.reduce((sum, sample) => sum + sample ** 2, 0) / signal.length);
}

function scaleToRms(signal, targetRms) {
  const gain = targetRms / calculateRms(signal);
  return signal.map((sample) => sample * gain);
}

function createBandNoise(sampleCount, random, lowHz, highHz) {
  const whiteNoise = createSignal(sampleCount, () => random(-1, 1));
  return applyBandPass(whiteNoise, lowHz, highHz);
}

/** Varies the level of `signal` at random, at about `rateHz`, with a deviation of `depthDb`. */
function modulateLevel(signal, random, rateHz, depthDb) {
  const levelsDb = scaleToRms(createBandNoise(signal.length, random, rateHz / 4, rateHz), depthDb);
  return signal.map((sample, index) => sample * 10 ** (levelsDb[index] / 20));
}

/** Adds `getSample(elapsedSec)` to `signal` in place, wrapping past the end of the loop. */
function addEvent(signal, startSec, durationSec, getSample) {
  const startIndex = Math.round(startSec * SAMPLE_RATE);
  for (let offset = 0; offset < durationSec * SAMPLE_RATE; offset += 1) {
    signal[(startIndex + offset) % signal.length] += getSample(offset / SAMPLE_RATE);
  }
}

/** Sums `layers`, each scaled to its `rms`. */
function mixLayers(layers) {
  return layers
    .map(({ signal, rms }) => scaleToRms(signal, rms))
    .reduce((mix, layer) => mix.map((sample, index) => sample + layer[index]));
}

function differentiateSignal(signal) {
  return signal.map((sample, index) => sample - signal.at(index - 1));
}

/**
 * Returns the largest third-order difference across the seam, divided by its RMS over the loop.
 * A continuous loop scores up to about 3; a click scores far more.
 */
function measureSeamRatio(signal) {
  const differences = differentiateSignal(differentiateSignal(differentiateSignal(signal)));
  return Math.max(...differences.subarray(0, 3).map(Math.abs)) / calculateRms(differences);
}

module.exports = {
  addEvent,
  applyBandPass,
  applyLowPass,
  createBandNoise,
  createRandom,
  createSignal,
  measureSeamRatio,
  mixLayers,
  modulateLevel,
};
