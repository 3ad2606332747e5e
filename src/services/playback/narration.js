import { getPlayedSecBetween } from '../../domain/playedTime';

/** iOS reports no stall, so a position that does not advance for this long counts as one. */
const STALL_TIMEOUT_MS = 15_000;

/**
 * Plays one audio source from `startSec`, and reduces the player's status events to callbacks.
 * `onProgress` receives the position and the seconds played since the last call.
 */
export function openNarration(audio, { uri, startSec, lockScreenInfo, ...callbacks }) {
  const { onProgress, onPlaying, onPaused, onStalled, onFailed, onFinished } = callbacks;
  let previous = { positionSec: startSec, isPlaying: false, timeMs: performance.now() };
  let pendingSeek = startSec > 0 ? { positionSec: startSec } : null;
  let hasLoaded = false;
  let hasStarted = false;
  let stallTimer;

  function restartStallTimer() {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(onStalled, STALL_TIMEOUT_MS);
  }

  async function runPendingSeek() {
    const seek = pendingSeek;
    await player.seekTo(seek.positionSec);
    if (pendingSeek !== seek) return;
    pendingSeek = null;
    previous = { ...previous, positionSec: seek.positionSec, timeMs: performance.now() };
  }

  /** Returns the seconds played since the previous status. */
  function reportProgress({ positionSec, isPlaying, isBuffering }) {
    // Android reports a buffering player as playing.
    const current = {
      positionSec,
      isPlaying: isPlaying && !isBuffering,
      timeMs: performance.now(),
    };
    // Until a seek completes, a status can still carry the old position.
    const playedSec = pendingSeek ? 0 : getPlayedSecBetween(previous, current);
    previous = current;
    onProgress((pendingSeek ?? current).positionSec, playedSec);
    return playedSec;
  }

  function handleStatus(status) {
    if (status.error) {
      onFailed(new Error(`Playback of ${uri} failed: ${status.error}`));
      return;
    }
    if (status.isLoaded && !hasLoaded) {
      hasLoaded = true;
      if (pendingSeek) runPendingSeek().catch(onFailed);
    }
    hasStarted ||= status.isPlaying;

    const playedSec = reportProgress(status);
    if (status.didFinish) {
      onFinished();
    } else if (status.isPlaying && playedSec > 0) {
      restartStallTimer();
      onPlaying();
    } else if (hasStarted && !status.isPlaying && !status.isBuffering) {
      hasStarted = false;
      onPaused();
    }
  }

  const player = audio.createPlayer({ uri }, { onStatus: handleStatus });
  player.showOnLockScreen(lockScreenInfo);

  return {
    setVolume: player.setVolume,
    /** iOS cannot seek in a source that is still loading, so such a seek runs after the load. */
    async seekTo(positionSec) {
      pendingSeek = { positionSec };
      if (hasLoaded) await runPendingSeek();
    },
    play() {
      player.play();
      restartStallTimer();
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
