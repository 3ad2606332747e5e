import {
  emitBackgroundEvent,
  emitForegroundEvent,
  notifeeNativeModule,
  pendingTriggers,
} from '../support/notifeeNativeModule';

import {
  AlarmType,
  AuthorizationStatus,
  EventType,
  RepeatFrequency,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';

import { notifications } from '../../src/device/notifications';
import { advanceTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

const REMINDER = {
  id: 'reminder-afternoon',
  channel: { id: 'reminders', name: 'Reminders' },
  title: 'A pause in your day',
  body: 'Take a minute.',
  route: '/breathe',
  date: new Date('2027-01-11T17:30:00Z'),
  repeatsDaily: true,
};
const VERSE = { ...REMINDER, id: 'verse-2027-01-11', repeatsDaily: false };

const isAndroid = Platform.OS === 'android';

const createEvent = (type) => ({
  type,
  detail: { notification: { id: REMINDER.id, data: { route: REMINDER.route } } },
});

beforeEach(() => {
  jest.clearAllMocks();
  pendingTriggers.clear();
});

test('a reminder is a daily trigger on an inexact alarm', async () => {
  await notifications.schedule([REMINDER]);

  expect(pendingTriggers.get(REMINDER.id).trigger).toEqual({
    type: TriggerType.TIMESTAMP,
    timestamp: REMINDER.date.getTime(),
    repeatFrequency: RepeatFrequency.DAILY,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a verse does not repeat', async () => {
  await notifications.schedule([VERSE]);

  expect(pendingTriggers.get(VERSE.id).trigger.repeatFrequency).toBe(RepeatFrequency.NONE);
});

test('replacing the schedule cancels what is no longer planned', async () => {
  await notifications.schedule([REMINDER, VERSE]);

  await notifications.replaceScheduled([REMINDER]);

  expect([...pendingTriggers.keys()]).toEqual([REMINDER.id]);
});

test('relaunching and returning to the app add no duplicate', async () => {
  const phone = createPhone({ notifications });
  const services = await startServices(phone);
  await services.reminders.updateReminders({ evening: { enabled: true } });
  await services.reminders.setVerseNotify(true);
  services.stopAll();

  await startServices(phone);
  phone.appState.setState('active');
  await advanceTime();

  const verseIds = ['11', '12', '13', '14'].map((day) => `verse-2027-01-${day}`);
  expect([...pendingTriggers.keys()]).toEqual(['reminder-evening', ...verseIds]);
  expect(phone.reportedErrors).toEqual([]);
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, 'undetermined'],
  [AuthorizationStatus.DENIED, 'denied'],
  [AuthorizationStatus.AUTHORIZED, 'granted'],
  [AuthorizationStatus.PROVISIONAL, 'granted'],
])('authorization status %d is the permission %s', async (authorizationStatus, permission) => {
  notifeeNativeModule.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

  expect(await notifications.getPermission()).toBe(permission);
});

test('overlapping permission requests share one system prompt', async () => {
  await Promise.all([notifications.requestPermission(), notifications.requestPermission()]);

  expect(notifeeNativeModule.requestPermission).toHaveBeenCalledTimes(1);
});

test("the settings link opens the platform's settings", async () => {
  await notifications.openSystemSettings();

  const openSettings = isAndroid
    ? notifeeNativeModule.openNotificationSettings
    : Linking.openSettings;
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('the initial notification gives the launch route on Android only', async () => {
  notifeeNativeModule.getInitialNotification.mockResolvedValueOnce(createEvent().detail);

  expect(await notifications.getLaunchRoute()).toBe(isAndroid ? '/breathe' : null);
});

test('markup characters are escaped on Android only, which renders HTML', async () => {
  await notifications.schedule([{ ...VERSE, body: 'Salt & <light>' }]);

  const expectedBody = isAndroid ? 'Salt &amp; &lt;light>' : 'Salt & <light>';
  expect(pendingTriggers.get(VERSE.id).notification.body).toBe(expectedBody);
});

test('a notification plays the default sound', async () => {
  await notifications.schedule([REMINDER]);

  const soundOwner = isAndroid
    ? notifeeNativeModule.createChannel.mock.lastCall[0]
    : pendingTriggers.get(REMINDER.id).notification.ios;
  expect(soundOwner.sound).toBe('default');
});

describe('events', () => {
  const handleEvent = jest.fn();

  beforeAll(() => notifications.setEventHandler(handleEvent));

  test.each([
    ['foreground', 'press', emitForegroundEvent, EventType.PRESS],
    ['background', 'press', emitBackgroundEvent, EventType.PRESS],
    ['foreground', 'delivered', emitForegroundEvent, EventType.DELIVERED],
    ['background', 'delivered', emitBackgroundEvent, EventType.DELIVERED],
  ])('a %s "%s" event reaches the handler once', (_state, type, emitEvent, nativeType) => {
    emitEvent(createEvent(nativeType));

    expect(handleEvent.mock.calls).toEqual([[{ type, id: REMINDER.id, route: '/breathe' }]]);
  });

  test('an event without a notification has no type', () => {
    emitBackgroundEvent({ type: EventType.APP_BLOCKED, detail: { blocked: true } });

    expect(handleEvent).toHaveBeenCalledWith({ type: undefined });
  });
});
