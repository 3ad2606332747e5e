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

let pendingPermissionRequest = null;

function toEvent({ type, detail }) {
  const { id, data } = detail.notification ?? {};
  return { type: EVENT_TYPES[type], id, route: data?.route };
}

/** Android renders a title and a body as HTML. */
function toPlatformText(text) {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

async function scheduleNotification({ id, channel, title, body, route, date, repeatsDaily }) {
  // An Android channel without a `sound` is silent, and cannot be changed once it exists.
  await notifee.createChannel({ ...channel, sound: 'default' });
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

/** Adds each of `planned`, or replaces the pending notification with the same id. */
async function schedule(planned) {
  for (const notification of planned) await scheduleNotification(notification);
}

/** The only module that uses Notifee. */
export const notifications = {
  schedule,

  /** Android reports `denied` before the first request, too. */
  getPermission: async () =>
    PERMISSIONS[(await notifee.getNotificationSettings()).authorizationStatus],

  /** On Android, a second native request would leave the first one's promise pending forever. */
  requestPermission() {
    pendingPermissionRequest ??= notifee.requestPermission().finally(() => {
      pendingPermissionRequest = null;
    });
    return pendingPermissionRequest;
  },

  openSystemSettings: () =>
    Platform.OS === 'android' ? notifee.openNotificationSettings() : Linking.openSettings(),

  /** Makes `planned` the whole set of pending notifications. */
  async replaceScheduled(planned) {
    const plannedIds = new Set(planned.map(({ id }) => id));
    for (const id of await notifee.getTriggerNotificationIds()) {
      if (!plannedIds.has(id)) await notifee.cancelTriggerNotification(id);
    }
    await schedule(planned);
  },

  /** Removes pending and displayed notifications. */
  cancelAll: () => notifee.cancelAllNotifications(),

  /** On iOS, the tap that launches the app arrives as a `press` event instead. */
  async getLaunchRoute() {
    if (Platform.OS !== 'android') return null;
    return (await notifee.getInitialNotification())?.notification.data?.route ?? null;
  },

  /**
   * Must be called while the entry file loads. Android runs it with no screen open, and iOS sends
   * the tap that launched the app one second after that, whether or not anything listens.
   */
  setEventHandler(handler) {
    const handleEvent = (event) => handler(toEvent(event));
    notifee.onForegroundEvent(handleEvent);
    notifee.onBackgroundEvent(handleEvent);
  },
};
