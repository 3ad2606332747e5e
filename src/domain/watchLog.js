import { boolean, number, object, string } from 'yup';

import { MAX_MINUTES } from './breathing';
import { getDayNumber, isLocalDate } from './localDate';

const MAX_TEXT_LENGTH = 200;

// No time zone is more than one calendar day away from UTC.
function hasConsistentDates(log) {
  const utcDate = String(log.startedAt).slice(0, 10);
  return (
    isLocalDate(utcDate) &&
    isLocalDate(log.localDate) &&
    Math.abs(getDayNumber(log.localDate) - getDayNumber(utcDate)) <= 1
  );
}

const watchLogSchema = object({
  id: string().required().uuid(),
  kind: string().required().oneOf(['breathing', 'meditation']),
  refId: string().max(MAX_TEXT_LENGTH),
  title: string().required().max(MAX_TEXT_LENGTH),
  startedAt: string().required().datetime(),
  localDate: string().required(),
  durationSec: number()
    .required()
    .integer()
    .min(1)
    .max(MAX_MINUTES * 60),
  completed: boolean().required(),
})
  .test('dates', 'localDate must be a date within one day of startedAt', hasConsistentDates)
  .required()
  .strict();

/** Returns the SessionLog for a watch's JSON payload. Throws if the payload is malformed. */
export function parseWatchLog(json) {
  const payload = watchLogSchema.validateSync(JSON.parse(json));
  return {
    id: payload.id,
    kind: payload.kind,
    refId: payload.refId ?? null,
    title: payload.title,
    // Logs are sorted by this text, so it needs the phone's format, with milliseconds.
    startedAt: new Date(payload.startedAt).toISOString(),
    localDate: payload.localDate,
    durationSec: payload.durationSec,
    completed: payload.completed,
    moodAfter: null,
    source: 'watch',
  };
}
