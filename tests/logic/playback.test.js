import { advanceTime } from '../support/clock';
import {
  advanceSeconds,
  downloadMeditation,
  findMeditation,
  startPlayback,
} from '../support/meditations';
import { createPhone, startServices } from '../support/phone';

const WITH_RAIN = { settings: { backgroundSound: 'rain' } };

function createSlowPhone() {
  const phone = createPhone();
  phone.audio.loadsImmediately = false;
  return phone;
}

describe('starting', () => {
  test('streams from the server, with lock-screen controls', async () => {
    const { audio, phone, meditation, getState } = await startPlayback();
    await advanceSeconds(2);

    expect(getState()).toMatchObject({ phase: 'playing', positionSec: 2 });
    expect(audio.getNarration()).toMatchObject({
      source: { uri: `${phone.apiUrl}${meditation.audioUrl}` },
      lockScreenInfo: { title: meditation.title, artist: meditation.scriptureRef },
    });
  });

  test('two concurrent starts create one player', async () => {
    const phone = createPhone();
    const { playback } = await startServices(phone);
    const { id } = findMeditation(phone, 300);

    await Promise.all([playback.startMeditation(id), playback.startMeditation(id)]);

    expect(phone.audio.players).toHaveLength(1);
  });

  test('of two concurrent starts of different meditations, only the second plays', async () => {
    const phone = createPhone();
    const { playback } = await startServices(phone);
    const meditations = [findMeditation(phone, 300), findMeditation(phone, 60)];

    await Promise.all(meditations.map(({ id }) => playback.startMeditation(id)));

    expect(phone.audio.players.filter(({ isPlaying }) => isPlaying)).toMatchObject([
      { lockScreenInfo: { title: meditations[1].title } },
    ]);
  });

  test('starting the paused meditation resumes it at its position', async () => {
    const { playback, meditation, getState } = await startPlayback();
    await advanceSeconds(30);
    playback.pause();

    await playback.startMeditation(meditation.id);
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ phase: 'playing', positionSec: 31 });
  });

  test('a pause during the load holds after the load, and is not a stall', async () => {
    const { audio, playback, getState } = await startPlayback({ phone: createSlowPhone() });

    playback.pause();
    audio.getNarration().finishLoading();
    await advanceSeconds(30);

    expect(getState()).toMatchObject({ phase: 'paused', positionSec: 0 });
  });
});

describe('seeking', () => {
  test.each([
    [-15, 0],
    [315, 299],
  ])('a target of %i s in a 300 s meditation is clamped to %i s', async (targetSec, expected) => {
    const { audio, playback } = await startPlayback();

    await playback.seekTo(targetSec);

    expect(audio.getNarration().positionSec).toBe(expected);
  });

  test('a seek during the load runs after the load', async () => {
    const { audio, playback, getState } = await startPlayback({ phone: createSlowPhone() });

    await playback.seekTo(100);
    audio.getNarration().finishLoading();
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ phase: 'playing', positionSec: 101 });
  });

  test('the position stays at the target while a slow seek is pending', async () => {
    const { audio, playback, getState } = await startPlayback();
    audio.getNarration().seekLatencyMs = 3000;

    playback.seekTo(100);
    await advanceSeconds(2);

    expect(getState().positionSec).toBe(100);
  });
});

describe('the system', () => {
  test('a pause from the lock screen or a call also pauses the background sound', async () => {
    const { audio, getState } = await startPlayback(WITH_RAIN);
    await advanceSeconds(10);

    audio.getNarration().pause();
    await advanceSeconds(120);

    expect(getState()).toMatchObject({ phase: 'paused', positionSec: 10 });
    expect(audio.getBackground().isPlaying).toBe(false);
  });

  test('a session resumes after a call, and its log leaves out the call', async () => {
    const { audio, listLogs } = await startPlayback({ ...WITH_RAIN, durationSec: 60 });
    await advanceSeconds(10);
    audio.getNarration().pause();
    await advanceSeconds(120);

    audio.getNarration().play();
    await advanceSeconds(1);
    expect(audio.getBackground().isPlaying).toBe(true);
    await advanceSeconds(49);

    expect(await listLogs()).toMatchObject([{ durationSec: 60, completed: true }]);
  });

  test('a start during a call fails with audio_unavailable', async () => {
    const phone = createPhone();
    phone.audio.isCallActive = true;

    const { getState } = await startPlayback({ phone });

    expect(getState()).toMatchObject({ phase: 'failed', errorCode: 'audio_unavailable' });
  });

  test('a resume that a call refused succeeds after the call, at the same position', async () => {
    const { audio, playback, getState } = await startPlayback(WITH_RAIN);
    await advanceSeconds(10);
    playback.pause();
    audio.isCallActive = true;
    await playback.play();
    expect(getState().errorCode).toBe('audio_unavailable');

    audio.isCallActive = false;
    await playback.play();
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ phase: 'playing', positionSec: 11 });
  });

  test('the audio session stays active from one meditation to the next', async () => {
    const { audio, phone, playback } = await startPlayback();
    const deactivateSession = jest.spyOn(audio, 'deactivateSession');

    await playback.startMeditation(findMeditation(phone, 60).id);

    expect(deactivateSession).not.toHaveBeenCalled();
  });

  test.each(['stopSession', 'closeSession'])(
    '%s releases both players and the audio session',
    async (method) => {
      const { audio, playback } = await startPlayback(WITH_RAIN);
      await advanceSeconds(5);

      playback[method]();

      expect(audio.players).toMatchObject([{ isReleased: true }, { isReleased: true }]);
      expect(audio.isSessionActive).toBe(false);
    },
  );
});

describe('failures', () => {
  async function startStalledPlayback() {
    const session = await startPlayback();
    await advanceSeconds(42);
    session.audio.getNarration().isStalled = true;
    await advanceSeconds(15);
    return session;
  }

  test('a stream that does not advance for 15 s fails with stream_stalled', async () => {
    const { getState } = await startStalledPlayback();

    expect(getState()).toMatchObject({ phase: 'failed', errorCode: 'stream_stalled' });
  });

  test('a retry continues at the same position, in the same log', async () => {
    const { playback, getState, listLogs } = await startStalledPlayback();

    await playback.play();
    await advanceSeconds(8);

    expect(getState()).toMatchObject({ phase: 'playing', errorCode: null, positionSec: 50 });
    playback.stopSession();
    expect(await listLogs()).toMatchObject([{ durationSec: 50 }]);
  });

  test('a retry that never loads keeps the position', async () => {
    const { audio, playback, getState } = await startStalledPlayback();
    audio.loadsImmediately = false;

    await playback.play();
    await advanceSeconds(15);

    expect(getState()).toMatchObject({ phase: 'failed', positionSec: 42 });
  });

  test('two concurrent retries leave one player', async () => {
    const { audio, playback } = await startStalledPlayback();

    await Promise.all([playback.play(), playback.play()]);

    expect(audio.players).toMatchObject([{ isReleased: true }, { isReleased: false }]);
  });

  test('a stream that recovers by itself clears the error', async () => {
    const { audio, getState } = await startStalledPlayback();

    audio.getNarration().isStalled = false;
    await advanceSeconds(1);

    expect(getState()).toMatchObject({ phase: 'playing', errorCode: null });
  });

  test('a stream that never loads fails with connect_to_play', async () => {
    const { getState } = await startPlayback({ phone: createSlowPhone() });

    await advanceSeconds(15);

    expect(getState()).toMatchObject({ phase: 'failed', errorCode: 'connect_to_play' });
  });

  test('an error in a downloaded file fails with file_unplayable, and is reported', async () => {
    const phone = createPhone();
    await downloadMeditation(await startServices(phone), findMeditation(phone, 300));
    const { audio, getState } = await startPlayback({ phone });

    audio.getNarration().emitStatus({ error: 'Source error' });
    await advanceTime();

    expect(getState().errorCode).toBe('file_unplayable');
    expect(phone.reportedErrors).toMatchObject([{ description: 'play meditation' }]);
  });
});

test('a meditation that was paused yesterday starts again, with a log of today', async () => {
  const { playback, meditation, listLogs } = await startPlayback();
  await advanceSeconds(20);
  playback.pause();
  await advanceSeconds(24 * 3600);

  await playback.startMeditation(meditation.id);
  await advanceSeconds(20);

  expect(await listLogs()).toMatchObject([
    { localDate: '2027-01-11' },
    { localDate: '2027-01-10' },
  ]);
});
