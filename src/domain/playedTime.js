/** Covers the jitter between the player's position and the arrival of its status events. */
const TOLERANCE_SEC = 1;

/**
 * Returns the seconds of audio played between two `{positionSec, isPlaying, timeMs}` samples.
 *
 * A position that advanced further than the clock is a seek, and counts as 0. This also detects
 * seeks from the lock screen, of which the app gets no other notice.
 */
export function getPlayedSecBetween(previous, current) {
  if (!previous.isPlaying && !current.isPlaying) return 0;
  const advanceSec = current.positionSec - previous.positionSec;
  const playableSec = previous.isPlaying ? (current.timeMs - previous.timeMs) / 1000 : 0;
  return advanceSec > 0 && advanceSec <= playableSec + TOLERANCE_SEC ? advanceSec : 0;
}
