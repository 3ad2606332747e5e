import { screen } from 'expo-router/testing-library';

import { setLocalTime } from '../support/clock';
import { deferTransfers, downloadMeditation, findMeditation } from '../support/meditations';
import { createPhone, startServices } from '../support/phone';
import {
  launchApp,
  listLogs,
  pressControl,
  runInApp,
  typeText,
  waitForTime,
} from '../support/renderApp';

const getRowName = ({ title }) => new RegExp(`^${title}, `);

/** Returns the catalog's meditations that have a row on the screen. */
function listShownMeditations(phone) {
  return phone.server.catalog.meditations.filter(({ title }) => screen.queryByText(title));
}

/** Downloads the meditation that lasts `durationSec`, then launches at `url` with no network. */
async function launchOfflineWithDownload(url, durationSec = 300) {
  const phone = createPhone();
  const meditation = findMeditation(phone, durationSec);
  const firstLaunch = await startServices(phone);
  await downloadMeditation(firstLaunch, meditation);
  firstLaunch.stopAll();
  phone.network.setOnline(false);
  return { ...(await launchApp({ phone, url })), meditation };
}

describe('filters', () => {
  test('theme and length narrow the list together', async () => {
    const { phone } = await launchApp({ url: '/library' });

    await pressControl('Sleep', 'radio');
    await pressControl('10 min', 'radio');

    expect(listShownMeditations(phone)).toMatchObject([{ theme: 'sleep', durationSec: 600 }]);
  });

  test('search finds a meditation by its title', async () => {
    const { phone } = await launchApp({ url: '/library' });
    const meditation = findMeditation(phone, 300);

    await pressControl('Search', 'checkbox');
    await typeText('Search meditations', meditation.title.toUpperCase());

    expect(listShownMeditations(phone)).toEqual([meditation]);
  });

  test('Favorites only shows the favorites', async () => {
    const { phone } = await launchApp({ url: '/library' });
    const meditation = findMeditation(phone, 300);

    await pressControl(`Favorite ${meditation.title}`, 'checkbox');
    await pressControl('Favorites only', 'checkbox');

    expect(listShownMeditations(phone)).toEqual([meditation]);
  });

  test('Downloaded only shows the downloads, with their mark', async () => {
    const { phone, meditation } = await launchOfflineWithDownload('/library');

    await pressControl('Downloaded only', 'checkbox');

    expect(listShownMeditations(phone)).toEqual([meditation]);
    expect(screen.getByRole('button', { name: /, Downloaded$/ })).toBeOnTheScreen();
  });

  test('with no match, Clear filters restores the list', async () => {
    const { phone } = await launchApp({ url: '/library' });
    await pressControl('Favorites only', 'checkbox');
    expect(screen.getByText('No meditations match')).toBeOnTheScreen();

    await pressControl('Clear filters');

    expect(listShownMeditations(phone)).toEqual(phone.server.catalog.meditations);
  });
});

describe('offline', () => {
  test('acceptance check 10: a downloaded meditation plays in full in airplane mode', async () => {
    const { phone, services, meditation } = await launchOfflineWithDownload('/library');

    await pressControl(getRowName(meditation));
    await waitForTime(300_000, 60_000);

    expect(phone.audio.getNarration().source.uri).toMatch(/^file:/);
    expect(screen.getByText('Go in peace')).toBeOnTheScreen();
    expect(await listLogs(services)).toMatchObject([{ durationSec: 300, completed: true }]);
  });

  test('a cold start lists every meditation', async () => {
    const { phone } = await launchOfflineWithDownload('/library');

    expect(listShownMeditations(phone)).toEqual(phone.server.catalog.meditations);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('a meditation that is not downloaded asks for a connection, then plays with one', async () => {
    const { phone } = await launchOfflineWithDownload('/library');
    await pressControl(getRowName(findMeditation(phone, 60)));
    expect(screen.getByText('Connect to play, or download for offline use.')).toBeOnTheScreen();

    await runInApp(() => phone.network.setOnline(true));
    await pressControl('Try again');

    expect(phone.audio.players).toMatchObject([{ isPlaying: true }]);
  });

  test('a first launch says that the Library needs one connection', async () => {
    const phone = createPhone();
    phone.network.setOnline(false);

    await launchApp({ phone, url: '/library' });

    expect(screen.getByText('Connect once to load the meditations.')).toBeOnTheScreen();
  });
});

describe('downloads', () => {
  async function launchPlayer() {
    const phone = createPhone();
    const meditation = findMeditation(phone, 300);
    const launch = await launchApp({ phone, url: `/meditation/${meditation.id}` });
    return { ...launch, title: meditation.title };
  }

  test('a running download can be cancelled from the player', async () => {
    const { phone, title } = await launchPlayer();
    deferTransfers(phone);
    await pressControl(`Download ${title}`);

    await pressControl(`Cancel download of ${title}`);

    expect(screen.getByRole('button', { name: `Download ${title}` })).toBeOnTheScreen();
  });

  test('a full disk is named, and the retry succeeds once there is space', async () => {
    const { phone, title } = await launchPlayer();
    phone.audioFiles.availableBytes = 0;
    await pressControl(`Download ${title}`);
    expect(screen.getByText(/^Your phone’s storage is full/)).toBeOnTheScreen();

    phone.audioFiles.availableBytes = 1e9;
    await pressControl(`Retry download of ${title}`);

    expect(screen.getByRole('button', { name: `Remove download of ${title}` })).toBeOnTheScreen();
  });

  test('the Downloads screen shows the running and the queued download', async () => {
    const { phone, services } = await launchApp({ url: '/downloads' });
    const { transfers } = deferTransfers(phone);
    const meditation = findMeditation(phone, 300);

    await runInApp(() => services.downloads.requestDownload(meditation.id));
    await runInApp(() => services.downloads.requestDownload(findMeditation(phone, 60).id));
    await runInApp(() => transfers[0].onProgress(meditation.audioBytes * 0.4));

    expect(screen.getByText('Downloading · 40%')).toBeOnTheScreen();
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  test('a download is removed after a confirmation', async () => {
    const { phone, meditation } = await launchOfflineWithDownload('/downloads');

    await pressControl(`Remove download of ${meditation.title}`);
    expect(phone.audioFiles.listPaths()).toHaveLength(1);
    await pressControl('Remove download');

    expect(screen.getByText('No downloads yet')).toBeOnTheScreen();
    expect(phone.audioFiles.listPaths()).toEqual([]);
  });
});

describe('Today', () => {
  const getPlayingMeditation = (phone) =>
    phone.server.findMeditation(phone.audio.getNarration().source.uri);

  test('the quick-start chip plays a 3-minute meditation at once', async () => {
    const { phone } = await launchApp();

    await pressControl('3-min meditation');

    expect(phone.audio.getNarration().isPlaying).toBe(true);
    expect(getPlayingMeditation(phone).durationSec).toBe(180);
  });

  test('offline, the chip offers the download under its real length', async () => {
    const { phone, meditation } = await launchOfflineWithDownload('/');

    await pressControl('5-min meditation');

    expect(getPlayingMeditation(phone)).toEqual(meditation);
  });

  test('wind-down appears at 17:00, and the devotional stays', async () => {
    setLocalTime('2027-01-10T16:59');
    await launchApp();
    expect(screen.queryByText('Wind down')).toBeNull();

    await waitForTime(60_000, 60_000);

    expect(screen.getByText('Wind down')).toBeOnTheScreen();
    expect(screen.getByText('Today’s devotional')).toBeOnTheScreen();
  });

  test('wind-down plays a sleep meditation of the preferred length', async () => {
    setLocalTime('2027-01-10T21:00');
    const { phone } = await launchApp({ settings: { onboarded: true, sessionLengthMin: 10 } });

    await pressControl(/ · 10 min$/);

    expect(getPlayingMeditation(phone)).toMatchObject({ theme: 'sleep', durationSec: 600 });
  });
});
