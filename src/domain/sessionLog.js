import { toLocalDate } from './localDate';

const COMPLETION_PERCENT = 80;

export const MOOD_RATINGS = [1, 2, 3, 4, 5];

export function isSessionCompleted(playedSec, plannedSec) {
  return Math.round(playedSec) * 100 >= plannedSec * COMPLETION_PERCENT;
}

/**
 * Returns the log of a session that starts at `startedAt`. `localDate` is stored, so that travel
 * and daylight saving time never move a session to another day. `title` keeps the history readable
 * after the item leaves the catalog.
 */
export function createSessionLog({ id, kind, refId = null, title = null, startedAt }) {
  return {
    id,
    kind,
    refId,
    title,
    startedAt: startedAt.toISOString(),
    localDate: toLocalDate(startedAt),
    durationSec: 0,
    completed: false,
    moodAfter: null,
    source: 'phone',
  };
}
