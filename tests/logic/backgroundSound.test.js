import { advanceSeconds, startPlayback } from '../support/meditations';

const SOUND_SETTINGS = { backgroundSound: 'rain', backgroundVolume: 0.6, voiceVolume: 0.8 };

const startWithRain = () => startPlayback({ durationSec: 60, settings: SOUND_SETTINGS });

/** Returns a session whose narration has just finished, with a 10-minute sleep timer. */
async function finishWithSleepTimer() {
  const session = await startWithRain();
  session.playback.setSleepTimer(10);
  await advanceSeconds(60);
  return session;
}

describe('during the narration', () => {
  test('each player has its stored volume', async () => {
    const { audio } = await startWithRain();
    await advanceSeconds(1);

    expect(audio.getNarration().volume).toBe(0.8);
    expect(audio.getBackground()).toMatchObject({ isPlaying: true, volume: 0.6 });
  });

  test('another sound replaces the playing one', async () => {
    const { audio, playback } = await startWithRain();
    await advanceSeconds(1);
    const rain = audio.getBackground();

    playback.applySoundSettings({ ...SOUND_SETTINGS, backgroundSound: 'waves' });

    expect(rain.isReleased).toBe(true);
    expect(audio.getBackground()).toMatchObject({ isPlaying: true, volume: 0.6 });
  });

  test('a sound that is selected during a pause stays silent', async () => {
    const { audio, playback } = await startWithRain();
    playback.pause();

    playback.applySoundSettings({ ...SOUND_SETTINGS, backgroundSound: 'waves' });

    expect(audio.getBackground().isPlaying).toBe(false);
  });

  test('a voice volume of 0 still advances the position and counts as played', async () => {
    const settings = { ...SOUND_SETTINGS, voiceVolume: 0 };
    const { listLogs } = await startPlayback({ durationSec: 60, settings });

    await advanceSeconds(60);

    expect(await listLogs()).toMatchObject([{ durationSec: 60, completed: true }]);
  });
});

describe('without a sleep timer', () => {
  test('the sound fades over 4 s after the narration', async () => {
    const { audio } = await startWithRain();

    await advanceSeconds(62);
    expect(audio.getBackground().volume).toBeCloseTo(0.3);
    await advanceSeconds(2);

    expect(audio.players).toMatchObject([{ isReleased: true }, { isReleased: true }]);
    expect(audio.isSessionActive).toBe(false);
  });

  test('a narration with no sound releases the audio at its end', async () => {
    const { audio } = await startPlayback({ durationSec: 60 });

    await advanceSeconds(60);

    expect(audio.players).toMatchObject([{ isReleased: true }]);
    expect(audio.isSessionActive).toBe(false);
  });
});

describe('with a sleep timer', () => {
  test('the log is written when the narration ends, and leaves out the timer', async () => {
    const { listLogs } = await finishWithSleepTimer();
    const expectedLogs = [{ durationSec: 60, completed: true }];

    expect(await listLogs()).toMatchObject(expectedLogs);
    await advanceSeconds(600);
    expect(await listLogs()).toMatchObject(expectedLogs);
  });

  test('the sound takes over the lock screen before the narration is released', async () => {
    const { audio, meditation } = await finishWithSleepTimer();

    expect(audio.getBackground().lockScreenInfo).toMatchObject({ title: meditation.title });
    expect(audio.getNarration().isReleased).toBe(false);
  });

  test('the remaining minutes count down from the end of the narration', async () => {
    const { getState } = await finishWithSleepTimer();

    expect(getState().sleepRemainingMin).toBe(10);
    await advanceSeconds(9 * 60);
    expect(getState().sleepRemainingMin).toBe(1);
  });

  test('the sound keeps its volume until the last minute, then fades', async () => {
    const { audio } = await finishWithSleepTimer();

    await advanceSeconds(9 * 60);
    expect(audio.getBackground()).toMatchObject({ isPlaying: true, volume: 0.6 });
    await advanceSeconds(30);
    expect(audio.getBackground().volume).toBeCloseTo(0.3);
  });

  test('the end is silent, and keeps the rating for later', async () => {
    const { audio, phone, getState } = await finishWithSleepTimer();

    await advanceSeconds(600);

    expect(audio.players).toMatchObject([{ isReleased: true }, { isReleased: true }]);
    expect(phone.haptics.tickCount).toBe(0);
    expect(getState()).toMatchObject({ phase: 'ended', sleepRemainingMin: null });
  });

  test('status events end the sound while JavaScript timers are stopped', async () => {
    const { audio } = await finishWithSleepTimer();
    jest.spyOn(performance, 'now').mockReturnValueOnce(performance.now() + 600_000);

    audio.getBackground().emitStatus();

    expect(audio.getBackground().isReleased).toBe(true);
  });

  test('the timer still ends after a pause from the lock screen', async () => {
    const { audio, getState } = await finishWithSleepTimer();

    audio.getBackground().pause();
    await advanceSeconds(600);

    expect(audio.getBackground().isReleased).toBe(true);
    expect(getState().sleepRemainingMin).toBeNull();
  });

  test('a pause in the app ends the timer', async () => {
    const { audio, playback, getState } = await finishWithSleepTimer();

    playback.pause();

    expect(audio.getBackground().isReleased).toBe(true);
    expect(getState().sleepRemainingMin).toBeNull();
  });

  test('a new session is not ended by the timer of the previous one', async () => {
    const { playback, meditation, getState } = await finishWithSleepTimer();
    await advanceSeconds(590);

    await playback.startMeditation(meditation.id);
    await advanceSeconds(30);

    expect(getState()).toMatchObject({ phase: 'playing', positionSec: 30, sleepTimerMin: null });
  });
});
