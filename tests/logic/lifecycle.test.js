import { advanceTime, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

async function startLifecycle(localDateTime, topic = 'dayChanged') {
  setLocalTime(localDateTime);
  const phone = createPhone();
  const { events, lifecycle, stopAll } = await startServices(phone);
  const listener = jest.fn();
  events.subscribe([topic], listener);
  return { phone, listener, stopAll, getState: lifecycle.store.getState };
}

test('the date changes at midnight and not before', async () => {
  const { getState } = await startLifecycle('2027-01-10T23:58:30');

  await advanceTime(89_999);
  expect(getState().today).toBe('2027-01-10');
  await advanceTime(1);

  expect(getState().today).toBe('2027-01-11');
});

test('dayChanged is published once per midnight', async () => {
  const { listener } = await startLifecycle('2027-01-10T23:58');

  await advanceTime(10 * 60_000);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('returning to the foreground reads the date without waiting for the timer', async () => {
  const { phone, getState } = await startLifecycle('2027-01-10T22:00');
  phone.appState.setState('background');
  setLocalTime('2027-01-11T07:00');

  phone.appState.setState('active');

  expect(getState()).toMatchObject({ today: '2027-01-11', dayPart: 'morning' });
});

test('the date follows a clock that moves backwards within a minute', async () => {
  const { getState } = await startLifecycle('2027-01-10T09:00');

  setLocalTime('2027-01-03T09:00');
  await advanceTime(60_000);

  expect(getState().today).toBe('2027-01-03');
});

test('the date follows a change of time zone within a minute', async () => {
  const { getState } = await startLifecycle('2027-01-10T00:30');

  setTimeZone('America/Los_Angeles');
  await advanceTime(60_000);

  expect(getState().today).toBe('2027-01-09');
});

test.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['16:59', 'afternoon'],
  ['17:00', 'evening'],
])('at %s the day part is %s', async (time, expectedDayPart) => {
  const { getState } = await startLifecycle(`2027-01-10T${time}`);

  expect(getState().dayPart).toBe(expectedDayPart);
});

test('online is published only on a change from offline', async () => {
  const { phone, listener } = await startLifecycle('2027-01-10T09:00', 'online');

  [true, false, true, true].forEach(phone.network.setOnline);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a stopped lifecycle publishes nothing', async () => {
  const { phone, listener, stopAll } = await startLifecycle('2027-01-10T23:59');

  stopAll();
  await advanceTime(120_000);
  phone.appState.setState('active');

  expect(listener).not.toHaveBeenCalled();
});
