import { fireEvent, screen } from 'expo-router/testing-library';
import { FlatList } from 'react-native';

import { DEFAULT_TODAY } from '../support/clock';
import { createPhone } from '../support/phone';
import { storeLogs } from '../support/practiceLogs';
import { launchApp, pressControl, runInApp } from '../support/renderApp';

let phone;

beforeEach(() => {
  phone = createPhone();
});

test('the summary shows the streaks, the minutes of this week and the mood', async () => {
  await storeLogs(phone, ['2027-01-01T08:00', '2027-01-02T08:00', '2027-01-03T08:00']);
  await storeLogs(phone, ['2027-01-09T08:00', '2027-01-10T08:00'], {
    durationSec: 300,
    moodAfter: 4,
  });

  await launchApp({ phone, url: '/progress' });

  for (const name of ['2 day streak', '5 min this week', '4.0 mood after']) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('Longest streak: 3 days')).toBeOnTheScreen();
});

describe('calendar', () => {
  test('only days with a completed log are marked', async () => {
    await storeLogs(phone, ['2027-01-04T08:00']);
    await storeLogs(phone, ['2027-01-05T08:00'], { completed: false });

    await launchApp({ phone, url: '/progress' });

    expect(screen.getByRole('img', { name: /practiced/ })).toHaveAccessibleName(
      'January 4, practiced',
    );
  });

  test('Previous month shows the practice days of that month', async () => {
    await storeLogs(phone, ['2026-12-25T08:00']);
    await launchApp({ phone, url: '/progress' });

    await pressControl('Previous month');

    expect(screen.getByRole('heading', { name: 'December 2026' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'December 25, practiced' })).toBeOnTheScreen();
  });

  test('Next month is disabled in the current month', async () => {
    await launchApp({ phone, url: '/progress' });

    expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
  });
});

describe('history', () => {
  test('each session shows its source, newest first', async () => {
    await storeLogs(phone, ['2027-01-09T08:00'], { source: 'watch' });
    await storeLogs(phone, ['2027-01-10T08:00'], { source: 'phone' });

    await launchApp({ phone, url: '/history' });

    const sources = screen.getAllByText(/^(Phone|Watch)$/).map((text) => text.props.children);
    expect(sources).toEqual(['Phone', 'Watch']);
  });

  test('an incomplete session is marked', async () => {
    await storeLogs(phone, ['2027-01-10T08:00'], { durationSec: 20, completed: false });

    await launchApp({ phone, url: '/history' });

    expect(screen.getByText('8:00 AM · 20 sec · Ended early')).toBeOnTheScreen();
  });

  test('logs load 30 at a time', async () => {
    await storeLogs(phone, Array(70).fill('2027-01-09T08:00'));
    await launchApp({ phone, url: '/history' });
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(30);

    await runInApp(() => fireEvent(getList(), 'endReached'));

    expect(getList().props.data).toHaveLength(60);
  });
});

describe('favorites', () => {
  const findVerse = () => phone.server.catalog.verses.find(({ date }) => date === DEFAULT_TODAY);

  async function keepVerseAndOpenFavorites() {
    const launch = await launchApp({ phone });
    await pressControl(/^Favorite/, 'checkbox');
    await pressControl('Progress', 'tab');
    await pressControl('Favorites');
    return launch;
  }

  test('the heart on Today adds the verse', async () => {
    await keepVerseAndOpenFavorites();

    expect(screen.getByText(findVerse().text)).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: /^Favorite/ })).toBeChecked();
  });

  test('removing the last verse shows the empty state', async () => {
    await keepVerseAndOpenFavorites();

    await pressControl(/^Favorite/, 'checkbox');

    expect(screen.getByText('Tap the heart to keep a verse.')).toBeOnTheScreen();
  });

  test('a verse stays listed after it leaves the catalog', async () => {
    const { services } = await keepVerseAndOpenFavorites();
    const { text } = findVerse();

    phone.server.publishCatalog({ verses: phone.server.catalog.verses.slice(0, 1) });
    await runInApp(services.catalogSync.syncCatalog);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
