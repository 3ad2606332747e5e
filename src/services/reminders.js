import { createStore } from 'zustand/vanilla';

import { listReminders, updateReminder } from '../db/reminders';
import { listVersesFrom } from '../db/verses';
import { toLocalDate } from '../domain/localDate';
import {
  combineDateAndTime,
  createTimeSchema,
  getNextOccurrence,
  REMINDER_SLOTS,
  VERSE_NOTIFICATION_COUNT,
  VERSE_NOTIFICATION_TIME,
} from '../domain/reminders';
import { validateInput } from '../domain/validate';
import { i18n } from '../i18n';
import { createCoalescedTask } from './coalescedTask';
import { combineCleanups } from './eventBus';

/** The notification library rejects a time that has passed when the call reaches it. */
const MIN_LEAD_TIME_MS = 5000;

const getNotificationId = (slot) => `reminder-${slot}`;

function createReminderNotification({ slot, time }, earliest) {
  return {
    id: getNotificationId(slot),
    channel: { id: 'reminders', name: i18n.t('reminders.title') },
    title: i18n.t(`reminders.notification.${slot}.title`),
    body: i18n.t(`reminders.notification.${slot}.body`),
    route: REMINDER_SLOTS[slot].route,
    date: getNextOccurrence(time, earliest),
    repeatsDaily: true,
  };
}

function createVerseNotification(verse) {
  return {
    id: `verse-${verse.date}`,
    channel: { id: 'verse', name: i18n.t('today.verseOfTheDay') },
    title: verse.reference,
    body: verse.text,
    route: '/',
    date: combineDateAndTime(verse.date, VERSE_NOTIFICATION_TIME),
    repeatsDaily: false,
  };
}

/** `store.pendingRoute` is the route of a tapped notification until the app has opened it. */
export function createReminders({ database, device, events, settings, runInBackground }) {
  const { notifications } = device;
  const store = createStore(() => ({ pendingRoute: null }));

  async function planNotifications(reminders) {
    const earliest = new Date(Date.now() + MIN_LEAD_TIME_MS);
    const { verseNotify } = await settings.getSettings();
    const verses = verseNotify
      ? await listVersesFrom(database, toLocalDate(earliest), VERSE_NOTIFICATION_COUNT)
      : [];
    return [
      ...reminders
        .filter(({ enabled }) => enabled)
        .map((reminder) => createReminderNotification(reminder, earliest)),
      ...verses.map(createVerseNotification).filter(({ date }) => date > earliest),
    ];
  }

  /**
   * Recomputes every trigger from the local wall-clock time. Android repeats after a fixed 24
   * hours, so this also runs on each delivery. Fixed ids make a repeated call replace, not add.
   */
  const reschedule = createCoalescedTask(async () => {
    const reminders = await listReminders(database);
    const isGranted = (await notifications.getPermission()) === 'granted';
    await notifications.replaceScheduled(isGranted ? await planNotifications(reminders) : []);

    for (const { slot, enabled, notificationId: storedId } of reminders) {
      const notificationId = isGranted && enabled ? getNotificationId(slot) : null;
      if (notificationId === storedId) continue;
      await database.runTransaction((transaction) =>
        updateReminder(transaction, slot, { notificationId }),
      );
    }
    events.publish('reminders');
  });

  async function saveReminder(slot, changes) {
    if ('time' in changes) validateInput(createTimeSchema(slot), changes.time);
    await database.runTransaction((transaction) => updateReminder(transaction, slot, changes));
    events.publish('reminders');
  }

  /** Handles a notification event in the foreground, in the background or in a headless task. */
  async function handleEvent({ type, route }) {
    if (type === 'press') store.setState({ pendingRoute: route });
    if (type === 'delivered') await reschedule();
  }

  return {
    store,
    handleEvent,
    listReminders: () => listReminders(database),
    getPermission: notifications.getPermission,
    openSystemSettings: notifications.openSystemSettings,
    clearPendingRoute: () => store.setState({ pendingRoute: null }),

    /** Stores `changesBySlot`, asks for permission if one turns a reminder on, and reschedules. */
    async updateReminders(changesBySlot) {
      const entries = Object.entries(changesBySlot);
      for (const [slot, changes] of entries) await saveReminder(slot, changes);
      if (entries.some(([, changes]) => changes.enabled)) await notifications.requestPermission();
      await reschedule();
    },

    async setVerseNotify(verseNotify) {
      await settings.updateSettings({ verseNotify });
      if (verseNotify) await notifications.requestPermission();
      await reschedule();
    },

    async clear() {
      await reschedule();
      await notifications.cancelAll();
    },

    start() {
      const requestReschedule = () => runInBackground('schedule notifications', reschedule);
      requestReschedule();
      runInBackground('read launch notification', async () => {
        const route = await notifications.getLaunchRoute();
        if (route) await handleEvent({ type: 'press', route });
      });
      return combineCleanups([
        events.subscribe(['active', 'catalog', 'dayChanged'], requestReschedule),
        notifications.subscribe((event) =>
          runInBackground('handle notification event', () => handleEvent(event)),
        ),
      ]);
    },
  };
}
