import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Import this file before Notifee, which reads its native module while it loads.

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT = 'app.notifee.notification-event-background';

/** The pending `{notification, trigger}` pairs by id, as Notifee's validators passed them on. */
export const pendingTriggers = new Map();

export const notifeeNativeModule = {
  ANDROID_API_LEVEL: 35,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  createChannel: jest.fn(async () => undefined),
  getInitialNotification: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  openNotificationSettings: jest.fn(async () => undefined),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  getTriggerNotificationIds: async () => [...pendingTriggers.keys()],
  cancelTriggerNotification: async (id) => pendingTriggers.delete(id),
  cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => pendingTriggers.delete(id)),
  cancelAllNotifications: async () => pendingTriggers.clear(),
  createTriggerNotification: async (notification, trigger) =>
    pendingTriggers.set(notification.id, { notification, trigger }),
};

NativeModules.NotifeeApiModule = notifeeNativeModule;

const headlessTaskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, getTask) => headlessTaskProviders.set(name, getTask));

export function emitForegroundEvent(event) {
  DeviceEventEmitter.emit(FOREGROUND_EVENT, event);
}

/** On Android, this returns the promise that keeps the headless task alive. */
export function emitBackgroundEvent(event) {
  if (Platform.OS === 'ios') return DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT, event);
  return headlessTaskProviders.get(FOREGROUND_EVENT)()(event);
}
