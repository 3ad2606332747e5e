import { screen } from 'expo-router/testing-library';

import { waitForAbort } from '../../dev/fakes/responses';
import { CATALOG_FAULTS } from '../support/catalogFaults';
import { DEFAULT_TODAY, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';
import { storeLogs } from '../support/practiceLogs';
import { launchApp, listLogs, pressControl, runInApp, waitForTime } from '../support/renderApp';

const NO_CATALOG_TITLE = 'Your first verse is on its way';

let phone;

beforeEach(() => {
  phone = createPhone();
});

function findRecord(listName, date = DEFAULT_TODAY) {
  return phone.server.catalog[listName].find((record) => record.date === date);
}

async function cacheCatalog() {
  const services = await startServices(phone);
  services.stopAll();
}

function expectContentOf(date) {
  expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
  expect(screen.getByText(findRecord('verses', date).text)).toBeOnTheScreen();
  expect(screen.getByText(findRecord('devotionals', date).title)).toBeOnTheScreen();
}

function expectStreak(dayCount) {
  const name = new RegExp(`^${dayCount} day streak`);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
}

test('acceptance check 1: offline after the first catalog load, Today shows the cached verse and devotional', async () => {
  const { app } = await launchApp({ phone });
  app.unmount();
  phone.network.setOnline(false);

  await launchApp({ phone });

  expectContentOf(DEFAULT_TODAY);
});

test('acceptance check 8: a streak of 3 with no session yesterday shows as 0', async () => {
  await storeLogs(phone, ['2027-01-06T08:00', '2027-01-07T08:00', '2027-01-08T08:00']);

  await launchApp({ phone });

  expectStreak(0);
});

describe('with a cached catalog', () => {
  beforeEach(cacheCatalog);

  test('the content shows while the request is still pending', async () => {
    phone.server.handlers['GET /catalog'] = waitForAbort;

    await launchApp({ phone });

    expectContentOf(DEFAULT_TODAY);
  });

  test.each(CATALOG_FAULTS)('$name shows the cache and no error', async ({ respond }) => {
    phone.server.handlers['GET /catalog'] = (request) => respond(request, phone.server.catalog);

    await launchApp({ phone });
    expect(screen.queryByRole('alert')).toBeNull();
    await waitForTime(10_000, 10_000);

    expectContentOf(DEFAULT_TODAY);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('without a verse for today, the most recent verse shows with its date', async () => {
    setLocalTime('2027-01-20T09:00');

    await launchApp({ phone });

    expect(screen.getByText('Verse for January 14')).toBeOnTheScreen();
    expect(screen.getByText(findRecord('verses', '2027-01-14').text)).toBeOnTheScreen();
  });
});

describe('on a first launch', () => {
  test('offline, Today explains the missing verse and loads it on reconnecting', async () => {
    phone.network.setOnline(false);
    await launchApp({ phone });
    expect(screen.getByText(NO_CATALOG_TITLE)).toBeOnTheScreen();

    await runInApp(() => phone.network.setOnline(true));

    expectContentOf(DEFAULT_TODAY);
  });

  test('offline, a breathing session completes', async () => {
    phone.network.setOnline(false);
    const { services } = await launchApp({ phone });

    await pressControl('1-min breath');
    await waitForTime(57_000, 19_000);

    expect(await listLogs(services)).toMatchObject([{ kind: 'breathing', completed: true }]);
  });

  test('the loading state ends at the 10 s timeout', async () => {
    phone.server.handlers['GET /catalog'] = waitForAbort;
    await launchApp({ phone });

    await waitForTime(9000, 9000);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    await waitForTime(1000);

    expect(screen.getByText(NO_CATALOG_TITLE)).toBeOnTheScreen();
  });

  test('Try again loads the catalog after a server error', async () => {
    const handleCatalog = jest.fn(phone.server.handlers['GET /catalog']);
    handleCatalog.mockReturnValueOnce(new Response('', { status: 500 }));
    phone.server.handlers['GET /catalog'] = handleCatalog;
    await launchApp({ phone });

    await pressControl('Try again');

    expectContentOf(DEFAULT_TODAY);
  });

  test('the loading state lasts until the synced verse is read from the database', async () => {
    phone.network.setOnline(false);
    const { services } = await launchApp({ phone });
    services.catalog.getVerseOfTheDay = () => new Promise(jest.fn());

    await runInApp(() => phone.network.setOnline(true));

    expect(screen.queryByText(NO_CATALOG_TITLE)).toBeNull();
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('when the date changes', () => {
  beforeEach(async () => {
    await storeLogs(phone, ['2027-01-08T08:00', '2027-01-09T08:00']);
    setLocalTime('2027-01-10T23:59');
    await launchApp({ phone });
  });

  test('an open app shows the new verse, devotional and streak at midnight', async () => {
    expectStreak(2);

    await waitForTime(60_000, 60_000);

    expectContentOf('2027-01-11');
    expectStreak(0);
  });

  test('an app in the background shows the new day on return', async () => {
    await runInApp(() => phone.appState.setState('background'));
    setLocalTime('2027-01-11T07:00');

    await runInApp(() => phone.appState.setState('active'));

    expectContentOf('2027-01-11');
    expectStreak(0);
  });

  test('a clock that moves backwards shows the earlier day', async () => {
    setLocalTime('2027-01-09T12:00');

    await waitForTime(60_000, 60_000);

    expectContentOf('2027-01-09');
    expectStreak(2);
  });
});
