import { addLocalDays } from './localDate';

/**
 * Returns the range of local dates in which the last practice day of a running streak can lie.
 *
 * A streak lasts until a whole day has passed without practice, so the range starts yesterday.
 * It ends tomorrow because travel westward can move the device's date behind a logged date.
 */
export function getStreakEndRange(today) {
  return { firstDate: addLocalDays(today, -1), lastDate: addLocalDays(today, 1) };
}

/** Returns the streak length that fills the ring: a week, a month, then each hundred days. */
export function getNextMilestone(streak) {
  return [7, 30].find((milestone) => streak <= milestone) ?? Math.ceil(streak / 100) * 100;
}
