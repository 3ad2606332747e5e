import { insertSessionLogOnce } from '../../src/db/sessionLogs';
import { createSessionLog } from '../../src/domain/sessionLog';
import { createServices } from '../../src/services/createServices';

/**
 * Stores a completed one-minute breathing log for each of `localDateTimes`, such as
 * `2027-01-09T20:00`, read in the current time zone. `fields` overrides the fields of each log.
 */
export async function storeLogs(phone, localDateTimes, fields = {}) {
  const { database } = createServices(phone);
  for (const localDateTime of localDateTimes) {
    const log = createSessionLog({
      id: phone.createId(),
      kind: 'breathing',
      startedAt: new Date(localDateTime),
    });
    await insertSessionLogOnce(database, { ...log, durationSec: 60, completed: true, ...fields });
  }
}
