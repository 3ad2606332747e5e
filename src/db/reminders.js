import { REMINDER_SLOTS } from '../domain/reminders';
import { insertRecords } from './insertRecords';

/** Returns a reminder for every slot. One that was never set is off, at its default time. */
export async function listReminders(executor) {
  const rows = await executor.getAll('SELECT * FROM reminders');
  return Object.entries(REMINDER_SLOTS).map(([slot, { defaultTime }]) => {
    const row = rows.find((candidate) => candidate.slot === slot);
    return { slot, time: defaultTime, notificationId: null, ...row, enabled: row?.enabled === 1 };
  });
}

/** Call it in a transaction: it reads the reminder, then writes it. */
export async function updateReminder(transaction, slot, changes) {
  const reminders = await listReminders(transaction);
  const reminder = { ...reminders.find((candidate) => candidate.slot === slot), ...changes };
  const columns = ['slot', 'enabled', 'time', 'notificationId'];
  await insertRecords(transaction, 'reminders', columns, [reminder]);
}
