import fc from 'fast-check';

import { getPlayedSecBetween } from '../../src/domain/playedTime';
import { advanceTime } from '../support/clock';
import { advanceSeconds, findMeditation, startPlayback } from '../support/meditations';
import { startServices } from '../support/phone';

describe('the log', () => {
  test.each([
    [240, true],
    [239, false],
  ])('%i s of a 300 s meditation gives completed=%s', async (playedSec, completed) => {
    const { playback, meditation, listLogs } = await startPlayback();
    await advanceSeconds(playedSec);

    playback.stopSession();

    expect(await listLogs()).toMatchObject([
      { kind: 'meditation', refId: meditation.id, durationSec: playedSec, completed },
    ]);
  });

  test('a seek from 5 s to 295 s and the finish give a 10 s log that is not completed', async () => {
    const { playback, getState, listLogs } = await startPlayback();
    await advanceSeconds(5);

    await playback.seekTo(295);
    await advanceSeconds(5);

    expect(getState().phase).toBe('ended');
    expect(await listLogs()).toMatchObject([{ durationSec: 10, completed: false }]);
  });

  test('two finished events and a mood of 4 give one log with moodAfter 4', async () => {
    const { audio, services, getState, listLogs } = await startPlayback({
      durationSec: 60,
      settings: { backgroundSound: 'rain' },
    });
    await advanceSeconds(60);

    audio.getNarration().emitStatus({ didFinish: true });
    await services.sessionLogs.saveMood(getState().result.logId, 4);
    services.playback.closeSession();

    expect(await listLogs()).toMatchObject([{ durationSec: 60, completed: true, moodAfter: 4 }]);
  });

  test('paused time is not played time', async () => {
    const { playback, listLogs } = await startPlayback();
    await advanceSeconds(20);
    playback.pause();
    await advanceSeconds(600);
    await playback.play();
    await advanceSeconds(10);

    playback.stopSession();

    expect(await listLogs()).toMatchObject([{ durationSec: 30, completed: false }]);
  });

  test('a session that played nothing closes without a log', async () => {
    const { playback, getState, listLogs } = await startPlayback();

    expect(playback.stopSession()).toBe(false);

    expect(getState().phase).toBe('idle');
    expect(await listLogs()).toEqual([]);
  });

  test('stopping twice writes one log', async () => {
    const { playback, listLogs } = await startPlayback();
    await advanceSeconds(12);

    expect([playback.stopSession(), playback.stopSession()]).toEqual([true, true]);

    expect(await listLogs()).toMatchObject([{ durationSec: 12 }]);
  });

  test('starting another meditation saves the log of the first', async () => {
    const { phone, playback, meditation, listLogs } = await startPlayback();
    await advanceSeconds(14);

    await playback.startMeditation(findMeditation(phone, 60).id);

    expect(await listLogs()).toMatchObject([{ refId: meditation.id, durationSec: 14 }]);
  });

  test('playing a finished meditation again writes a second log', async () => {
    const { playback, meditation, listLogs } = await startPlayback({ durationSec: 60 });
    await advanceSeconds(60);

    await playback.startMeditation(meditation.id);
    await advanceSeconds(60);

    expect(await listLogs()).toMatchObject([{ durationSec: 60 }, { durationSec: 60 }]);
  });
});

describe('a killed app', () => {
  async function relaunchAndListLogs({ audio, phone, services }) {
    audio.getNarration().release();
    services.stopAll();
    return (await startServices(phone)).sessionLogs.listLogs({ limit: 100 });
  }

  test('leaves a completed log as soon as 80% has played', async () => {
    const session = await startPlayback();
    await advanceSeconds(240);

    expect(await relaunchAndListLogs(session)).toMatchObject([{ completed: true }]);
  });

  test('leaves the exact played time when it was sent to the background first', async () => {
    const session = await startPlayback();
    await advanceSeconds(17);
    session.phone.appState.setState('background');

    expect(await relaunchAndListLogs(session)).toMatchObject([{ durationSec: 17 }]);
  });
});

describe('a screen locked 10 s into a 600 s meditation', () => {
  test('plays to the end, and the log exists before any rating', async () => {
    const { phone, getState, listLogs } = await startPlayback({ durationSec: 600 });
    await advanceSeconds(10);

    phone.appState.setState('background');
    await advanceSeconds(700);

    expect(getState().phase).toBe('ended');
    expect(await listLogs()).toMatchObject([
      { durationSec: 600, completed: true, moodAfter: null },
    ]);
  });

  test('counts the whole time when the next status arrives only at the unlock', async () => {
    const { audio, getState, listLogs } = await startPlayback({ durationSec: 600 });
    const narration = audio.getNarration();
    await advanceSeconds(10);

    narration.deliversStatus = false;
    await advanceSeconds(700);
    narration.deliversStatus = true;
    narration.emitStatus({ didFinish: true });

    expect(getState()).toMatchObject({ phase: 'ended', errorCode: null });
    expect(await listLogs()).toMatchObject([{ durationSec: 600, completed: true }]);
  });
});

describe('seeking', () => {
  const ACTIONS = {
    wait: (_session, value) => advanceTime(Math.abs(value) * 100),
    pause: ({ playback }) => playback.pause(),
    play: ({ playback }) => playback.play(),
    seekInApp: ({ playback, getState }, value) => playback.seekTo(getState().positionSec + value),
    nudgeInApp: ({ playback, getState }) => playback.seekTo(getState().positionSec + 1),
    skipOnLockScreen({ audio }, value) {
      const narration = audio.getNarration();
      return narration.seekTo(Math.max(0, narration.positionSec + Math.sign(value) * 10));
    },
  };
  const step = fc.tuple(
    fc.constantFrom(...Object.keys(ACTIONS)),
    fc.integer({ min: -30, max: 30 }),
  );

  test('never changes the played time, in any sequence of seeks, pauses and waits', async () => {
    const session = await startPlayback({ durationSec: 600 });
    const { audio, playback, meditation, getState } = session;

    await fc.assert(
      fc.asyncProperty(fc.array(step, { maxLength: 18, size: 'max' }), async (steps) => {
        await playback.startMeditation(meditation.id);
        await advanceSeconds(1);
        for (const [name, value] of steps) {
          await ACTIONS[name](session, value);
          await advanceTime();
        }
        playback.stopSession();

        expect(getState().result.playedSec).toBe(audio.getNarration().outputSec);
      }),
    );
  });

  test('a jump of more than 1 s beyond the elapsed time counts as 0', () => {
    const seconds = fc.integer({ min: 0, max: 600 });
    fc.assert(
      fc.property(seconds, seconds, seconds, (positionSec, elapsedSec, jumpSec) => {
        const previous = { positionSec, isPlaying: true, timeMs: 0 };
        const current = {
          positionSec: positionSec + elapsedSec + jumpSec + 2,
          isPlaying: true,
          timeMs: elapsedSec * 1000,
        };

        expect(getPlayedSecBetween(previous, current)).toBe(0);
      }),
    );
  });

  test('a lock-screen skip while the stream is buffering adds no played time', async () => {
    const { audio, playback, getState } = await startPlayback();
    const narration = audio.getNarration();
    await advanceSeconds(5);
    narration.isStalled = true;
    narration.emitStatus({ isBuffering: true });
    await advanceSeconds(12);

    await narration.seekTo(15);
    await advanceTime();
    playback.stopSession();

    expect(getState().result.playedSec).toBe(5);
  });
});
