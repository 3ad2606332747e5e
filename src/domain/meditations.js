import { getDayNumber } from './localDate';
import { foldForSearch, getSearchTerms } from './text';

export const MEDITATION_THEMES = ['anxiety', 'morning', 'sleep', 'gratitude', 'general'];
export const SESSION_LENGTHS_MIN = [1, 3, 5, 10];

const QUICK_START_SEC = 180;

export function getLengthMinutes(meditation) {
  return Math.max(1, Math.round(meditation.durationSec / 60));
}

/** Returns the element of `SESSION_LENGTHS_MIN` that a meditation is listed under. */
function getLengthCategory(meditation) {
  const getDistance = (minutes) => Math.abs(minutes * 60 - meditation.durationSec);
  return [...SESSION_LENGTHS_MIN].sort((a, b) => getDistance(a) - getDistance(b))[0];
}

/** `theme` and `minutes` are null for any. `favoriteIds` and `downloadedIds` are sets. */
export function filterMeditations(meditations, filter, { favoriteIds, downloadedIds }) {
  const terms = getSearchTerms(filter.query);
  return meditations.filter((meditation) => {
    const { id, title, summary, scriptureRef, theme } = meditation;
    const searchText = foldForSearch(`${title} ${summary} ${scriptureRef} ${theme}`);
    return (
      (filter.theme === null || theme === filter.theme) &&
      (filter.minutes === null || getLengthCategory(meditation) === filter.minutes) &&
      (!filter.favoritesOnly || favoriteIds.has(id)) &&
      (!filter.downloadedOnly || downloadedIds.has(id)) &&
      terms.every((term) => searchText.includes(term))
    );
  });
}

/** Of the meditations closest to `targetSec`, returns a different one each day. */
function pickClosest(meditations, targetSec, today) {
  const getDistance = (meditation) => Math.abs(meditation.durationSec - targetSec);
  const minDistance = Math.min(...meditations.map(getDistance));
  const closest = meditations.filter((meditation) => getDistance(meditation) === minDistance);
  return closest[getDayNumber(today) % closest.length];
}

/** Applies `predicate` only if some element passes it. */
function filterIfAny(items, predicate) {
  const matches = items.filter(predicate);
  return matches.length > 0 ? matches : items;
}

/** Returns the 3-minute meditation that suits the time of day and, offline, is downloaded. */
export function pickQuickStart(meditations, { today, dayPart, isOnline, downloadedIds }) {
  const playable = filterIfAny(meditations, ({ id }) => isOnline || downloadedIds.has(id));
  const suitable = filterIfAny(
    playable,
    ({ theme }) => theme !== 'sleep' && (theme !== 'morning' || dayPart === 'morning'),
  );
  return pickClosest(suitable, QUICK_START_SEC, today);
}

/** Returns the sleep meditation closest to `minutes` that, offline, is downloaded. */
export function pickWindDown(meditations, { today, minutes, isOnline, downloadedIds }) {
  const sleepMeditations = meditations.filter(({ theme }) => theme === 'sleep');
  const playable = filterIfAny(sleepMeditations, ({ id }) => isOnline || downloadedIds.has(id));
  return pickClosest(playable, minutes * 60, today);
}

/** Returns the index of the caption that is showing at `positionSec`, or -1 before the first. */
export function getCaptionIndex(captions, positionSec) {
  return captions.filter((caption) => caption.startSec <= positionSec).length - 1;
}
