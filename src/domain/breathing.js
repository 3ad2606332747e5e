export const MIN_MINUTES = 1;
export const MAX_MINUTES = 10;
export const PHASE_NAMES = ['inhale', 'hold1', 'exhale', 'hold2'];

export const CALM_PATTERN = { id: 'calm', name: 'Calm', inhale: 4, hold1: 7, exhale: 8, hold2: 0 };

/** Available before the first catalog load. A catalog pattern with the same id replaces one. */
const BUILT_IN_PATTERNS = [
  { id: 'box', name: 'Box', inhale: 4, hold1: 4, exhale: 4, hold2: 4 },
  CALM_PATTERN,
  { id: 'simple', name: 'Simple', inhale: 4, hold1: 0, exhale: 6, hold2: 0 },
];

export function mergeWithBuiltInPatterns(catalogPatterns) {
  const patterns = [...BUILT_IN_PATTERNS, ...catalogPatterns];
  return [...new Map(patterns.map((pattern) => [pattern.id, pattern])).values()];
}

export function getCycleSec(pattern) {
  'worklet';
  return pattern.inhale + pattern.hold1 + pattern.exhale + pattern.hold2;
}

/** A session ends after the last full cycle that fits in `minutes`. */
export function planSession(pattern, minutes) {
  const cycleSec = getCycleSec(pattern);
  const cycleCount = Math.floor((minutes * 60) / cycleSec);
  return { cycleCount, totalSec: cycleCount * cycleSec };
}

/**
 * Returns the phase that is running at `elapsedSec`. A phase of 0 seconds never runs.
 * `startSec` and `endSec` count from the start of the session.
 */
export function getPhaseAt(pattern, elapsedSec) {
  'worklet';
  const cycleSec = getCycleSec(pattern);
  const cycleIndex = Math.floor(elapsedSec / cycleSec);
  let startSec = cycleIndex * cycleSec;
  for (const name of PHASE_NAMES) {
    const endSec = startSec + pattern[name];
    if (elapsedSec < endSec) return { name, cycleIndex, startSec, endSec };
    startSec = endSec;
  }
  throw new RangeError(`Pattern "${pattern.id}" has no phase at elapsedSec=${elapsedSec}.`);
}

/** Returns how full the lungs are at `elapsedSec`, from 0 to 1, with a sine ease. */
export function getFullnessAt(pattern, elapsedSec) {
  'worklet';
  const phase = getPhaseAt(pattern, elapsedSec);
  if (phase.name === 'hold1') return 1;
  if (phase.name === 'hold2') return 0;
  const progress = (elapsedSec - phase.startSec) / (phase.endSec - phase.startSec);
  const eased = (1 - Math.cos(Math.PI * progress)) / 2;
  return phase.name === 'inhale' ? eased : 1 - eased;
}

/** Reads the parameters of a deep link. A missing or invalid one falls back to Calm, 1 minute. */
export function parseSessionParams(params, patterns) {
  const minutes = Number(params.minutes);
  const isInRange = Number.isInteger(minutes) && minutes >= MIN_MINUTES && minutes <= MAX_MINUTES;
  return {
    pattern: patterns.find(({ id }) => id === params.pattern) ?? CALM_PATTERN,
    minutes: isInRange ? minutes : MIN_MINUTES,
  };
}
