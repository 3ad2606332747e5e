const fc = require('fast-check');

const { applySleepFade } = require('../../scripts/audio/narration');
const { calculateStartTimes } = require('../../scripts/audio/timeline');

describe('calculateStartTimes', () => {
  test('divides spare time among long pauses in proportion and leaves short ones', () => {
    const lines = [3, 6, 12, 2].map((pauseSec) => ({ speechSec: 2, pauseSec }));
    expect(calculateStartTimes(lines, 50)).toEqual([1, 6, 20, 46]);
  });

  test('divides spare time equally when no pause is long', () => {
    expect(calculateStartTimes([{ speechSec: 2 }, { speechSec: 2 }], 19)).toEqual([1, 10]);
  });

  test('accepts a script that fits exactly', () => {
    expect(calculateStartTimes([{ speechSec: 57, pauseSec: 2 }], 60)).toEqual([1]);
  });

  test('reports the required duration of a script that is too long', () => {
    expect(() => calculateStartTimes([{ speechSec: 57.5, pauseSec: 2 }], 60)).toThrow(
      'script is too long: it needs 61 s, but durationSec is 60',
    );
  });

  test('gives every line its speech time and minimum pause within the duration', () => {
    const durationSec = 600;
    const lineArbitrary = fc.record({
      speechSec: fc.double({ min: 0.2, max: 12, noNaN: true }),
      pauseSec: fc.integer({ min: 0, max: 15 }),
    });
    const property = fc.property(
      fc.array(lineArbitrary, { minLength: 1, maxLength: 20 }),
      (lines) => {
        const boundariesSec = [...calculateStartTimes(lines, durationSec), durationSec];
        lines.forEach(({ speechSec, pauseSec }, index) => {
          const availableSec = boundariesSec[index + 1] - boundariesSec[index];
          expect(availableSec).toBeGreaterThan(speechSec + pauseSec - 1e-6);
        });
      },
    );
    fc.assert(property, { seed: 1 });
  });
});

describe('applySleepFade', () => {
  const faded = applySleepFade(new Float32Array(1000).fill(1));

  test('leaves the first 60% unchanged', () => {
    expect(faded.subarray(0, 600).every((sample) => sample === 1)).toBe(true);
  });

  test('ends 12 dB lower', () => {
    expect(20 * Math.log10(faded.at(-1))).toBeCloseTo(-12, 1);
  });
});
