import { screen } from 'expo-router/testing-library';

import { createFakeTimePicker } from '../../dev/fakes/timePicker';
import { pressControlTwice } from '../support/doubleTap';
import { createPhone } from '../support/phone';
import { launchApp, pressControl, runInApp, typeText } from '../support/renderApp';

const DENIED_MESSAGE = 'Notifications are off in system settings';
const MORNING_FIELD = 'Time (04:00 to 11:59)';

const listIds = (phone) => phone.notifications.scheduled.map(({ id }) => id);

function launchWithPermission(permission, adapters) {
  const phone = createPhone(adapters);
  phone.notifications.permission = permission;
  return launchApp({ phone, url: '/reminders' });
}

describe('permission', () => {
  test('acceptance check 5: with notifications denied, Reminders shows the warning and the settings link, and schedules nothing', async () => {
    const { phone } = await launchWithPermission('denied');

    await pressControl('Morning reminder', 'switch');
    await pressControl('Verse of the Day', 'switch');
    await pressControl('Open settings');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(phone.notifications).toMatchObject({ scheduled: [], settingsOpenCount: 1 });
  });

  test('granting it in system settings and returning schedules the reminder', async () => {
    const { phone } = await launchWithPermission('denied');
    await pressControl('Morning reminder', 'switch');

    await runInApp(() => phone.appState.setState('background'));
    phone.notifications.permission = 'granted';
    await runInApp(() => phone.appState.setState('active'));

    expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen();
    expect(listIds(phone)).toEqual(['reminder-morning']);
  });

  test('refusing the system prompt shows the warning', async () => {
    const { phone } = await launchWithPermission('undetermined');
    phone.notifications.promptAnswer = 'denied';

    await pressControl('Evening reminder', 'switch');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('a double tap on a switch prompts once and schedules one reminder', async () => {
    const { phone } = await launchWithPermission('undetermined');

    await pressControlTwice('Morning reminder', 'switch');

    expect(phone.notifications.promptCount).toBe(1);
    expect(listIds(phone)).toEqual(['reminder-morning']);
  });
});

describe.each([
  ['inline', false],
  ['dialog', true],
])('the %s picker', (_name, isDialog) => {
  async function setMorningTime(time) {
    const timePicker = createFakeTimePicker({ isDialog });
    const { phone } = await launchWithPermission('granted', { timePicker });
    await pressControl('Morning reminder', 'switch');
    await pressControl('Morning time, 7:00 AM');
    await typeText(MORNING_FIELD, time);
    if (!isDialog) await pressControl('Set time');
    return phone;
  }

  test('acceptance check 6: 13:00 is refused for the morning reminder, which is limited to 04:00–11:59', async () => {
    const phone = await setMorningTime('13:00');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Morning reminders can be set from 4:00 AM to 11:59 AM.',
    );
    expect(screen.getByRole('button', { name: 'Morning time, 7:00 AM' })).toBeOnTheScreen();
    expect(phone.notifications.scheduled).toMatchObject([{ date: new Date('2027-01-11T07:00') }]);
  });

  test('a time inside the window moves the reminder', async () => {
    const phone = await setMorningTime('11:59');

    expect(screen.getByRole('button', { name: 'Morning time, 11:59 AM' })).toBeOnTheScreen();
    expect(phone.notifications.scheduled).toMatchObject([{ date: new Date('2027-01-10T11:59') }]);
  });
});

describe('a tapped notification', () => {
  async function launchAt(url) {
    const launched = await launchApp({ url });
    launched.services.reminders.registerEventHandler();
    return launched;
  }

  const pressNotification = (phone, route) =>
    runInApp(() => phone.notifications.emitEvent({ type: 'press', route }));

  const listStackRoutes = (app) =>
    app.getRouterState().routes[0].state.routes.map(({ name }) => name);

  test('in the foreground, closes the pushed screens and opens its own', async () => {
    const { app, phone } = await launchAt('/');
    await pressControl('Settings');
    await pressControl('Reminders');

    await pressNotification(phone, '/breathe');

    expect(app.getPathname()).toBe('/breathe');
    expect(listStackRoutes(app)).toEqual(['(tabs)']);
  });

  test('closes a screen that a link opened on a cold start', async () => {
    const { app, phone } = await launchAt('/anxious');

    await pressNotification(phone, '/breathe');

    expect(app.getPathname()).toBe('/breathe');
    expect(listStackRoutes(app)).toEqual(['(tabs)']);
  });

  test('in the background, opens Today from another tab', async () => {
    const { app, phone } = await launchAt('/journal');
    await runInApp(() => phone.appState.setState('background'));

    await pressNotification(phone, '/');
    await runInApp(() => phone.appState.setState('active'));

    expect(app.getPathname()).toBe('/');
  });

  test('on a cold start, opens its screen', async () => {
    const phone = createPhone();
    phone.notifications.launchRoute = '/breathe';

    const { app } = await launchApp({ phone });

    expect(app.getPathname()).toBe('/breathe');
  });

  test('opens its screen again on the next tap', async () => {
    const { app, phone } = await launchAt('/');
    await pressNotification(phone, '/breathe');
    await pressControl('Journal', 'tab');

    await pressNotification(phone, '/breathe');

    expect(app.getPathname()).toBe('/breathe');
  });
});

test('a push message shows while the app is open', async () => {
  const { phone } = await launchApp();

  await runInApp(() => phone.push.emitMessage('A test message'));

  expect(screen.getByText('A test message')).toBeOnTheScreen();
});

describe("onboarding's reminder step", () => {
  async function openReminderStep() {
    const launched = await launchApp({ settings: null });
    await pressControl('Skip');
    await pressControl('Continue');
    return launched;
  }

  test('leads to Today even when scheduling fails', async () => {
    const { app, phone } = await openReminderStep();
    phone.notifications.replaceScheduled = () => Promise.reject(new Error('Scheduling failed.'));

    await pressControl('Turn on reminders');

    expect(app.getPathname()).toBe('/');
  });

  test('schedules the chosen reminders after one prompt, and leads to Today', async () => {
    const { app, phone } = await openReminderStep();
    await pressControl('Evening reminder', 'switch');
    await pressControl('Morning time, 7:00 AM');
    await typeText(MORNING_FIELD, '06:30');
    await pressControl('Set time');

    await pressControl('Turn on reminders');

    expect(phone.notifications.promptCount).toBe(1);
    expect(phone.notifications.scheduled).toMatchObject([
      { date: new Date('2027-01-11T06:30') },
      { date: new Date('2027-01-10T21:00') },
    ]);
    expect(app.getPathname()).toBe('/');
  });

  test('leads to Today when the permission is refused', async () => {
    const { app, phone } = await openReminderStep();
    phone.notifications.promptAnswer = 'denied';

    await pressControl('Turn on reminders');

    expect(phone.notifications.scheduled).toEqual([]);
    expect(app.getPathname()).toBe('/');
  });

  test('Not now asks for nothing, and leads to Today', async () => {
    const { app, phone } = await openReminderStep();

    await pressControl('Not now');

    expect(phone.notifications).toMatchObject({ scheduled: [], promptCount: 0 });
    expect(app.getPathname()).toBe('/');
  });
});
