const fs = require('node:fs');
const path = require('node:path');

const { SAMPLE_RATE } = require('../../scripts/audio/audioTools');
const { BACKGROUND_SOUNDS } = require('../../scripts/audio/backgroundSounds');
const {
  addEvent,
  applyLowPass,
  createRandom,
  createSignal,
  measureSeamRatio,
} = require('../../scripts/audio/loopSignals');

const SOUNDS_DIRECTORY = path.join(__dirname, '../../assets/sounds');
const MAX_SEAM_RATIO = 4;

function createSine(cycleCount) {
  return createSignal(SAMPLE_RATE, (phase) => Math.sin(2 * Math.PI * cycleCount * phase));
}

describe('measureSeamRatio', () => {
  test('is low for a whole number of cycles', () => {
    expect(measureSeamRatio(createSine(440))).toBeLessThan(MAX_SEAM_RATIO);
  });

  test('is high for a loop that ends in mid-cycle', () => {
    expect(measureSeamRatio(createSine(440.25))).toBeGreaterThan(10 * MAX_SEAM_RATIO);
  });
});

test('applyLowPass keeps a loop continuous', () => {
  expect(measureSeamRatio(applyLowPass(createSine(440), 200))).toBeLessThan(MAX_SEAM_RATIO);
});

test('addEvent wraps past the end of the loop', () => {
  const signal = new Float32Array(4);
  addEvent(signal, 3 / SAMPLE_RATE, 2 / SAMPLE_RATE, () => 1);
  expect([...signal]).toEqual([1, 0, 0, 1]);
});

describe.each(BACKGROUND_SOUNDS)('$name', ({ seed, synthesize }) => {
  const synthesizeShortLoop = () => synthesize(SAMPLE_RATE / 8, createRandom(seed));
  let samples;

  beforeAll(() => {
    samples = synthesizeShortLoop();
  });

  test('has no discontinuity at the seam', () => {
    expect(measureSeamRatio(samples)).toBeLessThan(MAX_SEAM_RATIO);
  });

  test('is reproducible from its seed', () => {
    expect(synthesizeShortLoop()).toEqual(samples);
  });
});

test('the bundled loops total at most 1 MB', () => {
  const totalBytes = BACKGROUND_SOUNDS.map(({ name }) => path.join(SOUNDS_DIRECTORY, `${name}.m4a`))
    .map((filePath) => fs.statSync(filePath).size)
    .reduce((total, size) => total + size);
  expect(totalBytes).toBeLessThanOrEqual(1_000_000);
});
