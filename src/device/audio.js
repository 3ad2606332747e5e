import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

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
  // expo-audio resets every field that a call omits, so all three are passed together.
  configureSession: () =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    }),

  /** `onStatus` is called about twice a second while playing, and on each change of state. */
  createPlayer(source, { isLooping = false, onStatus }) {
    const player = createAudioPlayer(source);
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
