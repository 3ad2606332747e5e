export const DEFAULT_TIME_ZONE = 'America/New_York';

/** Sunday, January 10, 2027, at 09:00 in the default time zone. */
export const DEFAULT_NOW = Date.parse('2027-01-10T09:00:00-05:00');
export const DEFAULT_TODAY = '2027-01-10';

/** Sets the wall clock to `localDateTime`, such as `2027-01-10T23:59`, in the current time zone. */
export function setLocalTime(localDateTime) {
  jest.setSystemTime(new Date(localDateTime));
}

/** Lets every pending promise settle, and runs the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}
