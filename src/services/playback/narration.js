import { getPlayedSecBetween } from '../../domain/playedTime';

/** iOS reports no stall, so a position that stands still for this long counts as one. */
const STALL_TIMEOUT_MS = 15_000;

/**
 * Plays one audio source from `startSec`, and reduces the player's status events to callbacks.
 * `onProgress` receives the position and the seconds played since the last call.
 */
export function openNarration(audio, { uri, startSec, lockScreenInfo, ...callbacks }) {
  const { onProgress, onPlaying, onPaused, onStalled, onFailed, onFinished } = callbacks;
  let previous = { positionSec: startSec, isPlaying: true, timeMs: performance.now() };
  let isSeekPending = startSec > 0;
  let stallTimer;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(onStalled, STALL_TIMEOUT_MS);
  }

  function handleStatus({ positionSec, isPlaying, isLoaded, isBuffering, didFinish, error }) {
    if (error) {
      onFailed(new Error(`Playback of ${uri} failed: ${error}`));
      return;
    }
    if (isSeekPending) {
      if (isLoaded) {
        isSeekPending = false;
        player.seekTo(startSec).catch(onFailed);
      }
      return;
    }

    const current = { positionSec, isPlaying, timeMs: performance.now() };
    const playedSec = getPlayedSecBetween(previous, current);
    const didStop = previous.isPlaying && !isPlaying && !isBuffering && isLoaded;
    previous = current;
    onProgress(positionSec, playedSec);

    if (didFinish) {
      onFinished();
    } else if (isPlaying && playedSec > 0) {
      restartStallTimer();
      onPlaying();
    } else if (didStop) {
      onPaused();
    }
  }

  const player = audio.createPlayer({ uri }, { onStatus: handleStatus });
  player.showOnLockScreen(lockScreenInfo);

  return {
    seekTo: player.seekTo,
    setVolume: player.setVolume,
    play() {
      restartStallTimer();
      player.play();
    },
    pause() {
      clearTimeout(stallTimer);
      player.pause();
    },
    release() {
      clearTimeout(stallTimer);
      player.release();
    },
  };
}
