const EXERCISE_LINK = /\/(anxious|breathe\/session)(\?|$)/;

/**
 * The router reuses the screen on top for a link to the same route. `openedAt` makes a widget's
 * link start the exercise again, and not show the end of the previous one.
 */
export function redirectSystemPath({ path, initial }) {
  if (initial || !EXERCISE_LINK.test(path)) return path;
  return `${path}${path.includes('?') ? '&' : '?'}openedAt=${Date.now()}`;
}
