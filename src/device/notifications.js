import notifee, {
  AlarmType,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

const PERMISSIONS = {
  [AuthorizationStatus.NOT_DETERMINED]: 'undetermined',
  [AuthorizationStatus.DENIED]: 'denied',
  [AuthorizationStatus.AUTHORIZED]: 'granted',
  [AuthorizationStatus.PROVISIONAL]: 'granted',
};

const EVENT_TYPES = { [EventType.PRESS]: 'press', [EventType.DELIVERED]: 'delivered' };

function toEvent({ type, detail }) {
  return { type: EVENT_TYPES[type], route: detail.notification?.data?.route };
}

/** Android renders a title and a body as HTML. */
function toPlatformText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleNotification({ id, channel, title, body, route, date, repeatsDaily }) {
  await notifee.createChannel(channel);
  await notifee.createTriggerNotification(
    {
      id,
      title: toPlatformText(title),
      body: toPlatformText(body),
      data: { route },
      android: {
        channelId: channel.id,
        smallIcon: 'ic_notification',
        pressAction: { id: 'default' },
        style: { type: AndroidStyle.BIGTEXT, text: toPlatformText(body) },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: date.getTime(),
      repeatFrequency: repeatsDaily ? RepeatFrequency.DAILY : RepeatFrequency.NONE,
      // An exact alarm would need a permission that Android 14 denies by default.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

/** The only module that uses Notifee. */
export const notifications = {
  /** Android reports `denied` before the first request, too. */
  getPermission: async () =>
    PERMISSIONS[(await notifee.getNotificationSettings()).authorizationStatus],

  requestPermission: () => notifee.requestPermission(),

  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  /** Makes `planned` the whole set of pending notifications. */
  async replaceScheduled(planned) {
    const plannedIds = new Set(planned.map(({ id }) => id));
    for (const id of await notifee.getTriggerNotificationIds()) {
      if (!plannedIds.has(id)) await notifee.cancelTriggerNotification(id);
    }
    for (const notification of planned) await scheduleNotification(notification);
  },

  /** Removes pending and displayed notifications. */
  cancelAll: () => notifee.cancelAllNotifications(),

  /** On iOS, the tap that launches the app arrives as a `press` event instead. */
  async getLaunchRoute() {
    if (Platform.OS !== 'android') return null;
    return (await notifee.getInitialNotification())?.notification.data?.route ?? null;
  },

  subscribe: (listener) => notifee.onForegroundEvent((event) => listener(toEvent(event))),

  /** Must be called while the entry file loads. */
  setBackgroundHandler: (handler) => notifee.onBackgroundEvent((event) => handler(toEvent(event))),
};
