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
import { formatReference } from '../i18n/format';
import { createCoalescedTask } from './coalescedTask';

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
    title: formatReference(verse.reference),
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
  let isLaunchRouteRead = false;

  const hasPermission = async () => (await notifications.getPermission()) === 'granted';

  async function requestPermission() {
    if (!(await hasPermission())) await notifications.requestPermission();
  }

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

  /** Recomputes every trigger from the local time. Fixed ids make a repeated call replace, not add. */
  const reschedule = createCoalescedTask(async () => {
    const reminders = await listReminders(database);
    const isGranted = await hasPermission();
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

  /**
   * Android repeats after a fixed 24 hours, so a delivered reminder is recomputed, and further
   * verses are added. Nothing else changes: another inexact alarm may be due but not yet delivered.
   */
  async function scheduleAfterDelivery(deliveredId) {
    const planned = await planNotifications(await listReminders(database));
    await notifications.schedule(
      planned.filter(({ id, repeatsDaily }) => id === deliveredId || !repeatsDaily),
    );
  }

  async function saveReminder(slot, changes) {
    if ('time' in changes) validateInput(createTimeSchema(slot), changes.time);
    await database.runTransaction((transaction) => updateReminder(transaction, slot, changes));
    events.publish('reminders');
  }

  async function handleEvent({ type, id, route }) {
    if (type === 'press') store.setState({ pendingRoute: route });
    if (type === 'delivered') await scheduleAfterDelivery(id);
  }

  /** Android keeps reporting an old tap when it recreates the activity, so it is read only once. */
  async function readLaunchRoute() {
    if (isLaunchRouteRead) return;
    isLaunchRouteRead = true;
    const route = await notifications.getLaunchRoute();
    if (route) store.setState({ pendingRoute: route });
  }

  return {
    store,
    listReminders: () => listReminders(database),
    getPermission: notifications.getPermission,
    openSystemSettings: notifications.openSystemSettings,
    clearPendingRoute: () => store.setState({ pendingRoute: null }),

    /** Handles notification events in the foreground, in the background and in a headless task. */
    registerEventHandler: () =>
      notifications.setEventHandler((event) =>
        runInBackground('handle notification event', () => handleEvent(event)),
      ),

    /** Stores `changesBySlot`, asks for permission if one turns a reminder on, and reschedules. */
    async updateReminders(changesBySlot) {
      const entries = Object.entries(changesBySlot);
      for (const [slot, changes] of entries) await saveReminder(slot, changes);
      if (entries.some(([, changes]) => changes.enabled)) await requestPermission();
      await reschedule();
    },

    async setVerseNotify(verseNotify) {
      await settings.updateSettings({ verseNotify });
      if (verseNotify) await requestPermission();
      await reschedule();
    },

    /** Call it after the tables were emptied. `reschedule` waits for any run on the old records. */
    async clear() {
      await reschedule();
      await notifications.cancelAll();
    },

    start() {
      const requestReschedule = () => runInBackground('schedule notifications', reschedule);
      requestReschedule();
      runInBackground('read launch notification', readLaunchRoute);
      return events.subscribe(['active', 'catalog', 'dayChanged'], requestReschedule);
    },
  };
}
