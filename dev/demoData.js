import { subDays } from 'date-fns/subDays';
import { subMinutes } from 'date-fns/subMinutes';

import { putEntries } from '../src/db/journalEntries';
import { insertSessionLogOnce } from '../src/db/sessionLogs';
import { createSessionLog } from '../src/domain/sessionLog';

const ENTRIES = [
  {
    promptText: 'Where do you feel hurried?',
    body: 'Mostly at work. I want to walk into Monday at the pace of someone who is being led, and stop treating every message as an emergency.',
    tags: ['Scripture', 'Growth'],
  },
  {
    promptText: null,
    body: 'The long phone call, soup on the stove, and the first clear sky all week.',
    tags: ['Gratitude'],
  },
  {
    promptText: 'What are you waiting on God for?',
    body: 'Still no news. Asking for steadiness in the meantime.',
    tags: ['Prayer'],
  },
];

const SESSIONS = [
  { kind: 'breathing', refId: 'calm', title: 'Calm', durationSec: 171, moodAfter: 4 },
  {
    kind: 'meditation',
    refId: 'cast-your-cares',
    title: 'Cast Your Cares',
    durationSec: 300,
    moodAfter: 5,
  },
  { kind: 'breathing', refId: 'box', title: 'Box', durationSec: 48, source: 'watch' },
  { kind: 'anxious', durationSec: 140 },
];

/**
 * Adds sample entries, one every other day, and sample logs, `logsPerDay` a day, up to now.
 * `bodies` replaces the entries' texts.
 */
export async function addDemoData(
  services,
  { entryCount = 9, logCount = 24, logsPerDay = 2, bodies } = {},
) {
  const { database, device, events } = services;
  const now = new Date();

  const entries = Array.from({ length: entryCount }, (_, index) => {
    const createdAt = subMinutes(subDays(now, index * 2), 20 + (index % 5) * 17).toISOString();
    return {
      ...ENTRIES[index % ENTRIES.length],
      ...(bodies && { body: bodies[index % bodies.length] }),
      id: device.createId(),
      promptId: null,
      createdAt,
      updatedAt: createdAt,
      deleted: false,
      isDirty: true,
    };
  });

  await database.runTransaction(async (transaction) => {
    await putEntries(transaction, entries);
    for (let index = 0; index < logCount; index += 1) {
      const session = SESSIONS[index % SESSIONS.length];
      const day = subDays(now, Math.floor(index / logsPerDay));
      const startedAt = subMinutes(day, 10 + (index % logsPerDay) * 25);
      const log = createSessionLog({ ...session, id: device.createId(), startedAt });
      await insertSessionLogOnce(transaction, { ...log, ...session, completed: true });
    }
  });
  ['journal', 'journalEdited', 'sessionLogs'].forEach(events.publish);
}
