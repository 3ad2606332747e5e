import brook from '../../../assets/sounds/brook.m4a';
import pad from '../../../assets/sounds/pad.m4a';
import rain from '../../../assets/sounds/rain.m4a';
import waves from '../../../assets/sounds/waves.m4a';

const SOURCES = { brook, rain, waves, pad };
const COUNTDOWN_INTERVAL_MS = 1000;

export const BACKGROUND_SOUNDS = Object.keys(SOURCES);

/** The loop behind the narration. */
export function createBackgroundSound(audio) {
  let player = null;
  let soundName = null;
  let volume = 0;
  let isPlaying = false;
  let countdown = null;

  function updateCountdown() {
    if (!countdown) return;
    const remainingSec = (countdown.endTimeMs - performance.now()) / 1000;
    if (!player || remainingSec <= 0) {
      countdown.onEnd();
      return;
    }
    player.setVolume(volume * Math.min(1, remainingSec / countdown.fadeSec));
    countdown.onProgress?.(remainingSec);
  }

  function setPlaying(shouldPlay) {
    if (shouldPlay === isPlaying) return;
    isPlaying = shouldPlay;
    if (shouldPlay) player?.play();
    else player?.pause();
  }

  return {
    setPlaying,
    showOnLockScreen: (lockScreenInfo) => player?.showOnLockScreen(lockScreenInfo),

    /** @param {string | null} name One of `BACKGROUND_SOUNDS`, or null for silence. */
    selectSound(name, nextVolume) {
      volume = nextVolume;
      if (name === soundName) {
        player?.setVolume(volume);
        return;
      }
      soundName = name;
      player?.release();
      player =
        name && audio.createPlayer(SOURCES[name], { isLooping: true, onStatus: updateCountdown });
      player?.setVolume(volume);
      if (isPlaying) player?.play();
    },

    /**
     * Plays for `durationSec` more and fades over the last `fadeSec`. Then it calls `onEnd`, which
     * must call `release`.
     */
    startCountdown({ durationSec, fadeSec, onProgress, onEnd }) {
      setPlaying(true);
      // Timers stop while the screen is locked, and status events stop while the player is paused,
      // so both drive the countdown.
      const timer = setInterval(updateCountdown, COUNTDOWN_INTERVAL_MS);
      const endTimeMs = performance.now() + durationSec * 1000;
      countdown = { timer, endTimeMs, fadeSec, onProgress, onEnd };
      updateCountdown();
    },

    release() {
      clearInterval(countdown?.timer);
      countdown = null;
      player?.release();
      player = null;
    },
  };
}
