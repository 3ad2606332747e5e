import { createStore } from 'zustand/vanilla';

import { createMeditationSession } from './meditationSession';

/**
 * `phase` is `idle`, `loading`, `playing`, `paused`, `failed` (with `errorCode`) or `ended` (with
 * `result`). `sleepRemainingMin` is set while the sleep timer keeps the background sound on.
 */
const IDLE_STATE = {
  phase: 'idle',
  meditation: null,
  positionSec: 0,
  errorCode: null,
  result: null,
  isRatingFinished: false,
  sleepTimerMin: null,
  sleepRemainingMin: null,
};

/** Holds the app's one meditation session, which outlives the player screen. */
export function createPlayback(context) {
  const { catalog, device, events, lifecycle, runInBackground } = context;
  const store = createStore(() => IDLE_STATE);
  let session = null;
  let sessionDate = null;

  const hasEnded = () => store.getState().phase === 'ended';

  /** Releases the players and lets other apps resume their audio. */
  function releaseAudio() {
    session.release();
    store.setState({ sleepRemainingMin: null });
    runInBackground('deactivate audio session', device.audio.deactivateSession);
  }

  function closeSession() {
    if (!session) return;
    releaseAudio();
    session = null;
    store.setState(IDLE_STATE);
  }

  /** Silences an ended session. It stays open while its rating is still to be given. */
  function silenceSession() {
    if (store.getState().isRatingFinished) closeSession();
    else releaseAudio();
  }

  /** The audio session stays active, so that another app's music does not resume in between. */
  function replaceSession(meditation) {
    session?.release();
    sessionDate = lifecycle.store.getState().today;
    store.setState({ ...IDLE_STATE, meditation });
    session = createMeditationSession(context, { meditation, store, onSilent: silenceSession });
  }

  return {
    store,
    closeSession,
    play: async () => session?.play(),
    seekTo: async (positionSec) => session?.seekTo(positionSec),
    applySoundSettings: (soundSettings) => session?.applySoundSettings(soundSettings),
    setSleepTimer: (sleepTimerMin) => store.setState({ sleepTimerMin }),

    /** Silences everything. A narration keeps its position, and a running sleep timer ends. */
    pause() {
      if (hasEnded()) silenceSession();
      else session?.pause();
    },

    /** Continues the meditation's unfinished session of today, or ends any other and starts a new one. */
    async startMeditation(meditationId) {
      const meditation = await catalog.getMeditation(meditationId);
      if (!meditation) return;
      const { meditation: current, phase } = store.getState();
      const isFromEarlierDay =
        phase !== 'playing' && sessionDate !== lifecycle.store.getState().today;
      if (current?.id !== meditationId || hasEnded() || isFromEarlierDay)
        replaceSession(meditation);
      await session.play();
    },

    /** Ends the session early. Returns whether it has a log to rate; if not, it is closed. */
    stopSession() {
      if (!session?.hasPlayed()) {
        closeSession();
        return false;
      }
      session.endSession();
      releaseAudio();
      return true;
    },

    /** Closes the ended session now, or when its running sleep timer ends. */
    finishRating() {
      if (store.getState().sleepRemainingMin) store.setState({ isRatingFinished: true });
      else closeSession();
    },

    start: () => events.subscribe(['background'], () => session?.saveLog()),
  };
}
