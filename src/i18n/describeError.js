import { i18n } from '.';

/** Returns the user's text for an `AppError` code, or a general sentence for any other error. */
export function describeError({ code, details }) {
  const count = Math.max(1, Math.ceil((details?.retryAfterSec ?? 0) / 60));
  return i18n.t([`errors.${code}`, 'errors.unknown'], { count });
}
