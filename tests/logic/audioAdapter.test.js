import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

import { audio } from '../../src/device/audio';

jest.mock('expo-audio', () => ({
  createAudioPlayer: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
}));

const SOURCE = { uri: 'file:///audio/be-still.m4a' };

/** Returns the adapter's player, the native player and the native method names in call order. */
function createPlayer(options) {
  const calls = [];
  const native = { addListener: jest.fn(() => ({ remove: () => calls.push('removeListener') })) };
  for (const name of [
    'pause',
    'seekTo',
    'setActiveForLockScreen',
    'clearLockScreenControls',
    'remove',
    'release',
  ]) {
    native[name] = jest.fn(() => calls.push(name));
  }
  createAudioPlayer.mockReturnValue(native);
  return { player: audio.createPlayer(SOURCE, { onStatus: jest.fn(), ...options }), native, calls };
}

test('the session plays in the background and with the silent switch on', async () => {
  await audio.activateSession();

  expect(setAudioModeAsync).toHaveBeenLastCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
});

test('activation enables the audio that deactivation disabled', async () => {
  await audio.deactivateSession();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);

  await audio.activateSession();
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
});

test('a player does not deactivate the session when it pauses', () => {
  createPlayer();

  expect(createAudioPlayer).toHaveBeenLastCalledWith(SOURCE, { keepAudioSessionActive: true });
});

test('a native status is translated for onStatus', () => {
  const onStatus = jest.fn();
  const { native } = createPlayer({ onStatus });
  const [eventName, listener] = native.addListener.mock.lastCall;
  const common = { isLoaded: true, isBuffering: false, error: null };

  listener({ ...common, currentTime: 60, playing: false, didJustFinish: true });

  expect(eventName).toBe('playbackStatusUpdate');
  expect(onStatus).toHaveBeenCalledWith({
    ...common,
    positionSec: 60,
    isPlaying: false,
    didFinish: true,
  });
});

test('a seek has no tolerance', () => {
  const { player, native } = createPlayer();

  player.seekTo(42);

  expect(native.seekTo).toHaveBeenCalledWith(42, 0, 0);
});

test.each([
  [false, { showSeekBackward: true, showSeekForward: true, isLiveStream: false }],
  [true, { showSeekBackward: false, showSeekForward: false, isLiveStream: true }],
])('with isLooping=%s the lock screen has the options %j', (isLooping, expectedOptions) => {
  const { player, native } = createPlayer({ isLooping });

  player.showOnLockScreen({ title: 'Be Still' });

  expect(native.setActiveForLockScreen).toHaveBeenCalledWith(
    true,
    { title: 'Be Still' },
    expectedOptions,
  );
});

test('a release unsubscribes first and frees the native object last', () => {
  const { player, calls } = createPlayer();

  player.release();

  expect(calls).toEqual([
    'removeListener',
    'pause',
    'clearLockScreenControls',
    'remove',
    'release',
  ]);
});
