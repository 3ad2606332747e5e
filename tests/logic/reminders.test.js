import { createFixtureCatalog } from '../../dev/catalogFixture';
import { addLocalDays } from '../../src/domain/localDate';
import { createServices } from '../../src/services/createServices';
import { advanceTime, DEFAULT_TODAY, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

const IOS_PENDING_LIMIT = 64;
const MORNING_ON = { morning: { enabled: true } };
const ALL_ON = { ...MORNING_ON, afternoon: { enabled: true }, evening: { enabled: true } };

async function startPhone(phone = createPhone()) {
  const services = await startServices(phone);
  services.reminders.registerEventHandler();
  return { phone, services, reminders: services.reminders, notifications: phone.notifications };
}

async function returnToApp(phone) {
  phone.appState.setState('active');
  await advanceTime();
}

const listIds = (notifications) => notifications.scheduled.map(({ id }) => id).sort();
const getDate = (notifications, id) => notifications.scheduled.find((item) => item.id === id).date;

function createVerses(dayCount) {
  const [verse] = createFixtureCatalog(DEFAULT_TODAY).verses;
  return Array.from({ length: dayCount }, (_, index) => {
    const date = addLocalDays(DEFAULT_TODAY, index);
    return { ...verse, id: date, date, reference: `Psalm ${index + 1}:1-2`, text: `Text ${date}` };
  });
}

async function startWithVerses(dayCount) {
  const phone = createPhone();
  phone.server.publishCatalog({ verses: createVerses(dayCount) });
  const started = await startPhone(phone);
  await started.reminders.setVerseNotify(true);
  return started;
}

describe('reminders', () => {
  test('a first launch schedules nothing and asks for no permission', async () => {
    const { notifications } = await startPhone();

    expect(notifications).toMatchObject({ scheduled: [], promptCount: 0 });
  });

  test('an enabled reminder repeats daily from its next occurrence', async () => {
    const { reminders, notifications } = await startPhone();

    await reminders.updateReminders(MORNING_ON);

    expect(notifications.scheduled).toMatchObject([
      { id: 'reminder-morning', date: new Date('2027-01-11T07:00'), repeatsDaily: true },
    ]);
    expect((await reminders.listReminders())[0].notificationId).toBe('reminder-morning');
  });

  test('a disabled reminder loses its notification', async () => {
    const { reminders, notifications } = await startPhone();
    await reminders.updateReminders(MORNING_ON);

    await reminders.updateReminders({ morning: { enabled: false } });

    expect(notifications.scheduled).toEqual([]);
    expect((await reminders.listReminders())[0].notificationId).toBeNull();
  });

  test('a time outside the window is refused and not stored', async () => {
    const { reminders } = await startPhone();

    await expect(reminders.updateReminders({ morning: { time: '13:00' } })).rejects.toMatchObject({
      code: 'time_outside_window',
    });

    expect((await reminders.listReminders())[0].time).toBe('07:00');
  });

  test('concurrent changes to one slot are both kept', async () => {
    const { reminders, notifications } = await startPhone();

    await Promise.all([
      reminders.updateReminders(MORNING_ON),
      reminders.updateReminders({ morning: { time: '10:15' } }),
    ]);

    expect(notifications.scheduled).toMatchObject([{ date: new Date('2027-01-10T10:15') }]);
  });

  test('a reminder that is due within a second moves to tomorrow', async () => {
    const { reminders, notifications } = await startPhone();
    setLocalTime('2027-01-11T06:59:59');

    await reminders.updateReminders(MORNING_ON);

    expect(getDate(notifications, 'reminder-morning')).toEqual(new Date('2027-01-12T07:00'));
  });

  test('revoking the permission in system settings cancels them on return', async () => {
    const { phone, reminders, notifications } = await startPhone();
    await reminders.updateReminders(ALL_ON);

    notifications.permission = 'denied';
    await returnToApp(phone);

    expect(notifications.scheduled).toEqual([]);
  });

  test('07:00 stays 07:00 through the end of daylight saving in London, and then in New York', async () => {
    setTimeZone('Europe/London');
    setLocalTime('2027-10-29T20:00');
    const { phone, reminders, notifications } = await startPhone();
    await reminders.updateReminders(MORNING_ON);

    const deliveryTimes = [];
    for (let day = 0; day < 3; day += 1) {
      const [{ id, date }] = notifications.scheduled;
      deliveryTimes.push(date.toISOString());
      jest.setSystemTime(date);
      await notifications.emitEvent({ type: 'delivered', id });
    }
    setTimeZone('America/New_York');
    setLocalTime('2027-11-01T15:00');
    await returnToApp(phone);

    expect(deliveryTimes).toEqual([
      '2027-10-30T06:00:00.000Z',
      '2027-10-31T07:00:00.000Z',
      '2027-11-01T07:00:00.000Z',
    ]);
    expect(notifications.scheduled).toMatchObject([{ date: new Date('2027-11-02T11:00:00Z') }]);
  });

  test('a delivery is handled in a headless task, where no service has started', async () => {
    const { phone, services, notifications } = await startPhone();
    await services.reminders.updateReminders(MORNING_ON);
    services.stopAll();
    createServices(phone).reminders.registerEventHandler();

    setLocalTime('2027-01-11T07:04');
    await notifications.emitEvent({ type: 'delivered', id: 'reminder-morning' });

    expect(getDate(notifications, 'reminder-morning')).toEqual(new Date('2027-01-12T07:00'));
  });

  test('a delivery leaves another reminder that is overdue in place', async () => {
    const { reminders, notifications } = await startPhone();
    await reminders.updateReminders({
      morning: { enabled: true, time: '11:55' },
      afternoon: { enabled: true, time: '12:00' },
    });

    setLocalTime('2027-01-10T12:03');
    await notifications.emitEvent({ type: 'delivered', id: 'reminder-morning' });

    expect(getDate(notifications, 'reminder-afternoon')).toEqual(new Date('2027-01-10T12:00'));
  });

  test('the launch notification is not opened again when Android recreates the activity', async () => {
    const phone = createPhone();
    phone.notifications.launchRoute = '/breathe';
    const { services, reminders } = await startPhone(phone);
    reminders.clearPendingRoute();
    services.stopAll();

    const stopReminders = reminders.start();
    await advanceTime();
    stopReminders();

    expect(reminders.store.getState().pendingRoute).toBeNull();
  });
});

describe('verse notifications', () => {
  test("each carries its own day's verse, and today's is left out once 08:00 has passed", async () => {
    const { notifications } = await startWithVerses(3);

    expect(notifications.scheduled).toMatchObject([
      { title: 'Psalm 2:1–2', body: 'Text 2027-01-11', date: new Date('2027-01-11T08:00') },
      { title: 'Psalm 3:1–2', body: 'Text 2027-01-12', date: new Date('2027-01-12T08:00') },
    ]);
  });

  test('with every reminder on and 180 cached days, fewer than the iOS limit are pending', async () => {
    const { reminders, notifications } = await startWithVerses(180);

    await reminders.updateReminders(ALL_ON);

    expect(listIds(notifications)).toContain('verse-2027-02-08');
    expect(notifications.scheduled.length).toBeLessThan(IOS_PENDING_LIMIT);
  });

  test('they come from the cache on an offline launch', async () => {
    const { phone, services, notifications } = await startWithVerses(3);
    services.stopAll();
    await notifications.cancelAll();
    phone.network.setOnline(false);

    await startPhone(phone);

    expect(listIds(notifications)).toEqual(['verse-2027-01-11', 'verse-2027-01-12']);
  });

  test('a corrected verse replaces the pending one', async () => {
    const { phone, notifications } = await startWithVerses(2);

    const verses = createVerses(2).map((verse) => ({ ...verse, text: 'Corrected' }));
    phone.server.publishCatalog({ verses });
    await returnToApp(phone);

    expect(notifications.scheduled).toMatchObject([{ body: 'Corrected' }]);
  });

  test('a delivery schedules further days while the app stays closed', async () => {
    const { notifications } = await startWithVerses(180);

    setLocalTime('2027-01-11T08:00');
    await notifications.emitEvent({ type: 'delivered', id: 'verse-2027-01-11' });

    expect(listIds(notifications)).toContain('verse-2027-02-09');
  });

  test("a reminder's delivery at 08:00 does not cancel that day's undelivered verse", async () => {
    const { reminders, notifications } = await startWithVerses(3);
    await reminders.updateReminders({ morning: { enabled: true, time: '08:00' } });

    setLocalTime('2027-01-11T08:01');
    await notifications.emitEvent({ type: 'delivered', id: 'reminder-morning' });

    expect(listIds(notifications)).toContain('verse-2027-01-11');
  });

  test('turning them off keeps the reminders', async () => {
    const { reminders, notifications } = await startWithVerses(3);
    await reminders.updateReminders(MORNING_ON);

    await reminders.setVerseNotify(false);

    expect(listIds(notifications)).toEqual(['reminder-morning']);
  });
});
