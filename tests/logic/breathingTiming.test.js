import { assert, integer, property, record } from 'fast-check';

import {
  CALM_PATTERN,
  getFullnessAt,
  getPhaseAt,
  mergeWithBuiltInPatterns,
  parseSessionParams,
  PHASE_NAMES,
  planSession,
} from '../../src/domain/breathing';

const builtInPatterns = mergeWithBuiltInPatterns([]);

/** The naive model: the name of the phase in each second of one cycle. */
const listCycleSeconds = (pattern) =>
  PHASE_NAMES.flatMap((name) => Array(pattern[name]).fill(name));

const phaseSeconds = integer({ min: 0, max: 10 });
const patterns = record({
  inhale: phaseSeconds,
  hold1: phaseSeconds,
  exhale: phaseSeconds,
  hold2: phaseSeconds,
}).filter((pattern) => listCycleSeconds(pattern).length > 0);
const elapsedSeconds = integer({ min: 0, max: 600_000 }).map((elapsedMs) => elapsedMs / 1000);

test.each([
  { id: 'calm', minutes: 1, cycleCount: 3, totalSec: 57, phaseCount: 9 },
  { id: 'box', minutes: 1, cycleCount: 3, totalSec: 48, phaseCount: 12 },
  { id: 'simple', minutes: 10, cycleCount: 60, totalSec: 600, phaseCount: 120 },
])(
  '$id for $minutes min has $cycleCount cycles, $totalSec s and $phaseCount phases',
  ({ id, minutes, cycleCount, totalSec, phaseCount }) => {
    const pattern = builtInPatterns.find((candidate) => candidate.id === id);
    const phases = Array.from({ length: totalSec }, (_, second) => getPhaseAt(pattern, second));

    expect(planSession(pattern, minutes)).toEqual({ cycleCount, totalSec });
    expect(new Set(phases.map(({ startSec }) => startSec)).size).toBe(phaseCount);
  },
);

test('a session is the largest number of full cycles that fits', () => {
  assert(
    property(patterns, integer({ min: 1, max: 10 }), (pattern, minutes) => {
      const cycleSec = listCycleSeconds(pattern).length;
      const { cycleCount, totalSec } = planSession(pattern, minutes);

      expect(totalSec).toBe(cycleCount * cycleSec);
      expect(totalSec).toBeLessThanOrEqual(minutes * 60);
      expect(totalSec + cycleSec).toBeGreaterThan(minutes * 60);
    }),
  );
});

test('the phase at any time matches a second-by-second model', () => {
  assert(
    property(patterns, elapsedSeconds, (pattern, elapsedSec) => {
      const cycle = listCycleSeconds(pattern);

      expect(getPhaseAt(pattern, elapsedSec).name).toBe(
        cycle[Math.floor(elapsedSec) % cycle.length],
      );
    }),
  );
});

test('a phase contains the elapsed time and lasts as long as the pattern states', () => {
  assert(
    property(patterns, elapsedSeconds, (pattern, elapsedSec) => {
      const { name, startSec, endSec } = getPhaseAt(pattern, elapsedSec);

      expect(startSec).toBeLessThanOrEqual(elapsedSec);
      expect(endSec).toBeGreaterThan(elapsedSec);
      expect(endSec - startSec).toBe(pattern[name]);
    }),
  );
});

test('fullness changes by less than 0.03 in a 16 ms frame', () => {
  const continuousPatterns = patterns.filter(({ inhale, exhale }) => inhale > 0 && exhale > 0);
  assert(
    property(continuousPatterns, integer({ min: 1, max: 600 }), (pattern, second) => {
      const change = getFullnessAt(pattern, second) - getFullnessAt(pattern, second - 0.016);

      expect(Math.abs(change)).toBeLessThan(0.03);
    }),
  );
});

test.each([
  [0, 0],
  [2, 0.5],
  [4, 1],
  [11, 1],
  [15, 0.5],
  [19, 0],
])('the fullness of Calm at %i s is %f', (elapsedSec, expectedFullness) => {
  expect(getFullnessAt(CALM_PATTERN, elapsedSec)).toBeCloseTo(expectedFullness);
});

test.each([
  [{ pattern: 'box', minutes: '10' }, 'box', 10],
  [{}, 'calm', 1],
  [{ pattern: 'unknown', minutes: '5' }, 'calm', 5],
  [{ pattern: 'box', minutes: '0' }, 'box', 1],
  [{ pattern: 'box', minutes: '11' }, 'box', 1],
  [{ pattern: 'box', minutes: '2.5' }, 'box', 1],
  [{ pattern: ['box', 'simple'], minutes: 'abc' }, 'calm', 1],
])('the link parameters %j select %s for %i min', (params, id, minutes) => {
  expect(parseSessionParams(params, builtInPatterns)).toMatchObject({ pattern: { id }, minutes });
});
