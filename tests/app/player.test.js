import { fireEvent, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';

import { findMeditation } from '../support/meditations';
import { createPhone } from '../support/phone';
import {
  launchApp,
  listLogs,
  pressControl,
  runInApp,
  settleApp,
  waitForTime,
} from '../support/renderApp';

/** Launches the app at the Library, and starts the meditation that lasts `durationSec`. */
async function launchPlayer(durationSec = 300, phone = createPhone()) {
  const launch = await launchApp({ phone, url: '/library' });
  const meditation = findMeditation(phone, durationSec);
  await pressControl(new RegExp(`^${meditation.title}, `));
  return { ...launch, meditation, audio: phone.audio };
}

const waitForSeconds = (durationSec) => waitForTime(durationSec * 1000, 60_000);

const getPositionText = () => screen.getByLabelText('Playback position').props['aria-valuetext'];

const moveSlider = (label, value) =>
  runInApp(() => fireEvent(screen.getByLabelText(label), 'slidingComplete', value));

async function pressTwice(name) {
  const control = screen.getByRole('button', { name });
  fireEvent.press(control);
  fireEvent.press(control);
  await settleApp();
}

describe('ending', () => {
  test.each([
    [250, true, 'Go in peace'],
    [200, false, 'Every moment counts'],
  ])(
    'acceptance check 7: stopping a 300 s meditation at %i s logs completed=%s',
    async (playedSec, completed, heading) => {
      const { services } = await launchPlayer();
      await waitForSeconds(playedSec);

      await pressControl('End session');

      expect(screen.getByText(heading)).toBeOnTheScreen();
      expect(await listLogs(services)).toMatchObject([
        { kind: 'meditation', durationSec: playedSec, completed },
      ]);
    },
  );

  test('a rating is added to the log of a finished meditation', async () => {
    const { services } = await launchPlayer(60);
    await waitForSeconds(60);

    await pressControl('Calm, 4 of 5', 'radio');
    await pressControl('Done');

    expect(screen).toHavePathname('/library');
    expect(await listLogs(services)).toMatchObject([{ completed: true, moodAfter: 4 }]);
  });

  test('a skipped rating keeps the log and leaves no mini player', async () => {
    const { services } = await launchPlayer(60);
    await waitForSeconds(60);

    await pressControl('Skip rating');

    expect(screen.queryByRole('button', { name: /^Open player/ })).toBeNull();
    expect(await listLogs(services)).toMatchObject([{ completed: true, moodAfter: null }]);
  });

  test('ending before anything has played closes the player without a rating', async () => {
    const { services } = await launchPlayer();

    await pressControl('End session');

    expect(screen).toHavePathname('/library');
    expect(services.playback.store.getState().phase).toBe('idle');
  });
});

describe('controls', () => {
  test('the skip buttons move by 15 s', async () => {
    const { audio } = await launchPlayer();
    await waitForSeconds(1);

    await pressTwice('Forward 15 seconds');
    await pressControl('Back 15 seconds');

    expect(audio.getNarration().positionSec).toBe(16);
    expect(getPositionText()).toBe('0:16');
  });

  test('the caption follows the scrubber', async () => {
    const { meditation } = await launchPlayer();
    const caption = meditation.captions[5];
    await waitForSeconds(1);

    await moveSlider('Playback position', Math.ceil(caption.startSec));

    expect(screen.getByText(caption.text)).toBeOnTheScreen();
  });

  test('the text sheet has every caption', async () => {
    const { meditation } = await launchPlayer(60);

    await pressControl('Text');

    for (const { text } of meditation.captions) expect(screen.queryAllByText(text)).not.toEqual([]);
  });

  test('sound choices are remembered after a relaunch', async () => {
    const { app, phone, services } = await launchPlayer();
    await pressControl('Sound');
    await pressControl('Rain', 'radio');
    await moveSlider('Background volume', 60);
    await moveSlider('Voice volume', 0);
    await runInApp(services.playback.closeSession);
    app.unmount();

    const { audio } = await launchPlayer(60, phone);
    await waitForSeconds(1);

    expect(audio.getNarration()).toMatchObject({ isPlaying: true, volume: 0 });
    expect(audio.getBackground()).toMatchObject({ isPlaying: true, volume: 0.6 });
  });

  test('the sleep timer selects a sound, which continues after the rating', async () => {
    const { audio } = await launchPlayer(60);
    await pressControl('Sleep timer');
    await pressControl('10 minutes', 'radio');
    await waitForSeconds(60);

    await pressControl('Skip rating');

    expect(screen.getByText('Sound fades in 10 min')).toBeOnTheScreen();
    expect(audio.getBackground().isPlaying).toBe(true);
  });

  test('a finished rating is not asked for again when the sleep timer ends', async () => {
    await launchPlayer(60);
    await pressControl('Sleep timer');
    await pressControl('10 minutes', 'radio');
    await waitForSeconds(60);
    await pressControl('Skip rating');

    await waitForSeconds(600);

    expect(screen.queryByRole('button', { name: /^Open player/ })).toBeNull();
  });

  test('a stalled stream says so, and Try again continues at the same position', async () => {
    const { audio } = await launchPlayer();
    await waitForSeconds(42);
    audio.getNarration().isStalled = true;
    await waitForSeconds(15);
    expect(screen.getByText('The audio has stalled. Check your connection.')).toBeOnTheScreen();

    await pressTwice('Try again');
    await waitForSeconds(1);

    expect(getPositionText()).toBe('0:43');
    expect(audio.players).toHaveLength(2);
  });

  test('a start during a call says why nothing plays', async () => {
    const phone = createPhone();
    phone.audio.isCallActive = true;

    await launchPlayer(300, phone);

    expect(screen.getByText(/If you’re on a call/)).toBeOnTheScreen();
  });
});

describe('outside the player screen', () => {
  async function launchMiniPlayer() {
    const launch = await launchPlayer();
    await waitForSeconds(10);
    await pressControl('Minimize player');
    return launch;
  }

  test('playback continues in the mini player', async () => {
    await launchMiniPlayer();

    await waitForSeconds(20);

    expect(screen.getByText('4:30 left')).toBeOnTheScreen();
  });

  test('ending from the mini player opens the rating', async () => {
    await launchMiniPlayer();

    await pressTwice('End session');

    expect(screen.getByText('How do you feel now?')).toBeOnTheScreen();
  });

  test.each(['/breathe/session?pattern=calm&minutes=1', '/anxious'])(
    'opening %s pauses the meditation',
    async (url) => {
      const { audio } = await launchMiniPlayer();

      await runInApp(() => router.navigate(url));

      expect(audio.getNarration()).toMatchObject({ isPlaying: false, positionSec: 10 });
    },
  );

  test('a double tap on a Library row opens one player', async () => {
    const { phone } = await launchApp({ url: '/library' });

    await pressTwice(new RegExp(`^${findMeditation(phone, 300).title}, `));
    await pressControl('Minimize player');

    expect(screen).toHavePathname('/library');
    expect(phone.audio.players).toHaveLength(1);
  });
});

describe('a link', () => {
  test('to a meditation starts it', async () => {
    const phone = createPhone();

    await launchApp({ phone, url: `/meditation/${findMeditation(phone, 60).id}` });

    expect(phone.audio.players).toMatchObject([{ isPlaying: true }]);
  });

  test('to another meditation leaves no player of the first behind', async () => {
    const { audio, phone } = await launchPlayer();
    const other = findMeditation(phone, 60);
    await waitForSeconds(5);

    await runInApp(() => router.navigate(`/meditation/${other.id}`));
    expect(audio.getNarration().lockScreenInfo.title).toBe(other.title);
    await pressControl('Minimize player');

    expect(screen).toHavePathname('/library');
  });

  test('to an unknown meditation says that it is not available', async () => {
    await launchApp({ url: '/meditation/unknown' });

    expect(screen.getByText('This meditation isn’t available')).toBeOnTheScreen();
  });
});
