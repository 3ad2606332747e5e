import brook from '../../../assets/sounds/brook.m4a';
import pad from '../../../assets/sounds/pad.m4a';
import rain from '../../../assets/sounds/rain.m4a';
import waves from '../../../assets/sounds/waves.m4a';

const SOURCES = { brook, rain, waves, pad };

export const BACKGROUND_SOUNDS = Object.keys(SOURCES);

/** The loop behind the narration. */
export function createBackgroundSound(audio) {
  let player = null;
  let soundName = null;
  let volume = 0;
  let isPlaying = false;
  let fade = null;

  function stop() {
    const finishedFade = fade;
    player?.release();
    player = null;
    soundName = null;
    isPlaying = false;
    fade = null;
    finishedFade?.onEnd();
  }

  // The player's status events drive the fade, because timers stop while the screen is locked.
  function updateFade() {
    if (!fade) return;
    const remainingSec = (fade.endTimeMs - performance.now()) / 1000;
    if (remainingSec <= 0) {
      stop();
      return;
    }
    player.setVolume(volume * Math.min(1, remainingSec / fade.fadeSec));
    fade.onProgress(remainingSec);
  }

  return {
    stop,

    /** @param {string | null} name One of `BACKGROUND_SOUNDS`, or null for silence. */
    select(name, nextVolume) {
      volume = nextVolume;
      if (name !== soundName) {
        player?.release();
        soundName = name;
        player =
          name && audio.createPlayer(SOURCES[name], { isLooping: true, onStatus: updateFade });
        if (isPlaying) player?.play();
      }
      player?.setVolume(volume);
    },

    setPlaying(shouldPlay) {
      if (shouldPlay === isPlaying) return;
      isPlaying = shouldPlay;
      if (shouldPlay) player?.play();
      else player?.pause();
    },

    /** Plays for `durationSec` more, fading over the last `fadeSec`, then calls `onEnd`. */
    playOut({ durationSec, fadeSec, lockScreenInfo, onProgress, onEnd }) {
      fade = { endTimeMs: performance.now() + durationSec * 1000, fadeSec, onProgress, onEnd };
      if (!player) {
        stop();
        return;
      }
      player.play();
      // Android ends background playback that has no lock-screen controls.
      if (lockScreenInfo) player.showOnLockScreen(lockScreenInfo);
    },
  };
}
