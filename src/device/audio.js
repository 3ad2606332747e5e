import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';

function toStatus(status) {
  return {
    positionSec: status.currentTime,
    isPlaying: status.playing,
    isLoaded: status.isLoaded,
    isBuffering: status.isBuffering,
    didFinish: status.didJustFinish,
    error: status.error,
  };
}

export const audio = {
  /** Call it before playing. On iOS it rejects during a phone call. */
  async activateSession() {
    // expo-audio resets every field that a call omits, so all three are passed together.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    await setIsAudioActiveAsync(true);
  },

  deactivateSession: () => setIsAudioActiveAsync(false),

  /** `onStatus` is called about twice a second while playing, and on each change of state. */
  createPlayer(source, { isLooping = false, onStatus }) {
    // By default iOS deactivates the session 100 ms after any pause unless a player is audible by
    // then, which stops a following stream that is still buffering.
    const player = createAudioPlayer(source, { keepAudioSessionActive: true });
    player.loop = isLooping;
    const subscription = player.addListener('playbackStatusUpdate', (status) =>
      onStatus(toStatus(status)),
    );
    return {
      play: () => player.play(),
      pause: () => player.pause(),
      // Without the two tolerances of 0, iOS may land anywhere.
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      // Loudness is not linear in gain. The square makes equal steps of `volume` sound alike.
      setVolume(volume) {
        player.volume = volume ** 2;
      },
      showOnLockScreen: (metadata) =>
        player.setActiveForLockScreen(true, metadata, {
          showSeekBackward: !isLooping,
          showSeekForward: !isLooping,
          // A live stream has no scrubber on the lock screen, which suits an endless loop.
          isLiveStream: isLooping,
        }),
      release() {
        subscription.remove();
        player.pause();
        player.clearLockScreenControls();
        player.remove();
        player.release();
      },
    };
  },
};
