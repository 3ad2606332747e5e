import { createStore } from 'zustand/vanilla';

import { i18n } from '../../i18n';
import { createSessionRecorder } from '../sessionRecorder';
import { createBackgroundSound } from './backgroundSound';
import { openNarration } from './narration';

const CLOSING_FADE_SEC = 4;
const SLEEP_FADE_SEC = 60;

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
  sleepTimerMin: null,
  sleepRemainingMin: null,
};

/** The app's one meditation session. It outlives the player screen. */
export function createPlayback(context) {
  const { api, device, events, catalog, downloads, lifecycle, settings } = context;
  const store = createStore(() => IDLE_STATE);
  const backgroundSound = createBackgroundSound(device.audio);
  let narration = null;
  let recorder = null;
  let loadCount = 0;

  const hasPlayed = () => recorder?.getPlayedSec() > 0;
  const hasPhase = (...phases) => phases.includes(store.getState().phase);

  function setPhase(phase, changes) {
    store.setState({ phase, errorCode: null, ...changes });
    backgroundSound.setPlaying(phase === 'playing');
    if (phase !== 'playing') recorder?.save();
  }

  function releaseNarration() {
    loadCount += 1;
    narration?.release();
    narration = null;
  }

  function applySoundSettings({ voiceVolume, backgroundSound: soundName, backgroundVolume }) {
    narration?.setVolume(voiceVolume);
    backgroundSound.select(soundName, backgroundVolume);
  }

  function finishSession() {
    const { phase, meditation, sleepTimerMin } = store.getState();
    if (phase === 'ended') return;
    recorder.save();
    narration.pause();
    store.setState({ phase: 'ended', result: recorder.getResult() });
    backgroundSound.playOut({
      durationSec: sleepTimerMin ? sleepTimerMin * 60 : CLOSING_FADE_SEC,
      fadeSec: sleepTimerMin ? SLEEP_FADE_SEC : CLOSING_FADE_SEC,
      lockScreenInfo: sleepTimerMin && { title: meditation.title, artist: i18n.t('appName') },
      onProgress: (remainingSec) =>
        sleepTimerMin && store.setState({ sleepRemainingMin: Math.ceil(remainingSec / 60) }),
      onEnd() {
        releaseNarration();
        store.setState({ sleepRemainingMin: null });
      },
    });
  }

  function failPlayback(isLocal, error) {
    if (error) device.reportError('play meditation', error);
    const isMidStream = hasPlayed() && lifecycle.store.getState().isOnline;
    const streamErrorCode = isMidStream ? 'stream_stalled' : 'connect_to_play';
    setPhase('failed', { errorCode: isLocal ? 'file_unplayable' : streamErrorCode });
  }

  /** Ignores a player's late events once the session has ended. */
  function whileActive(callback) {
    return (...args) => !hasPhase('ended') && callback(...args);
  }

  /** Opens the audio at the current position. It also serves as the retry after a failure. */
  async function loadNarration() {
    releaseNarration();
    const loadIndex = loadCount;
    const { meditation, positionSec } = store.getState();
    setPhase('loading');
    const [localUri, soundSettings] = await Promise.all([
      downloads.getLocalUri(meditation.id),
      settings.getSettings(),
      device.audio.configureSession(),
    ]);
    if (loadIndex !== loadCount) return;
    const isLocal = localUri !== null;
    if (!isLocal && !lifecycle.store.getState().isOnline) {
      failPlayback(isLocal);
      return;
    }

    narration = openNarration(device.audio, {
      uri: localUri ?? api.getAudioUrl(meditation),
      startSec: positionSec,
      lockScreenInfo: { title: meditation.title, artist: meditation.scriptureRef },
      onProgress: whileActive((nextPositionSec, playedSec) => {
        recorder.setPlayedSec(recorder.getPlayedSec() + playedSec);
        store.setState({ positionSec: nextPositionSec });
      }),
      onPlaying: whileActive(() => setPhase('playing')),
      onPaused: () => hasPhase('playing') && setPhase('paused'),
      onStalled: () => hasPhase('loading', 'playing') && failPlayback(isLocal),
      onFailed: whileActive((error) => failPlayback(isLocal, error)),
      onFinished: finishSession,
    });
    applySoundSettings(soundSettings);
    if (hasPhase('loading')) narration.play();
  }

  async function play() {
    const { phase } = store.getState();
    if (phase === 'failed') await loadNarration();
    if (phase !== 'paused') return;
    setPhase(hasPlayed() ? 'playing' : 'loading');
    narration?.play();
  }

  /** Silences everything, and keeps the position. */
  function pause() {
    const { phase } = store.getState();
    if (phase === 'ended') backgroundSound.stop();
    if (phase === 'idle' || phase === 'ended') return;
    narration?.pause();
    if (phase !== 'failed') setPhase('paused');
  }

  function closeSession() {
    releaseNarration();
    backgroundSound.stop();
    recorder?.save();
    recorder = null;
    store.setState(IDLE_STATE);
  }

  return {
    store,
    play,
    pause,
    closeSession,
    applySoundSettings,
    setSleepTimer: (sleepTimerMin) => store.setState({ sleepTimerMin }),

    /** Continues the meditation's unfinished session, or ends any other and starts a new one. */
    async startMeditation(meditationId) {
      const meditation = await catalog.getMeditation(meditationId);
      if (!meditation) return;
      const current = store.getState();
      if (current.meditation?.id === meditationId && current.phase !== 'ended') {
        await play();
        return;
      }
      closeSession();
      recorder = createSessionRecorder(context, {
        kind: 'meditation',
        refId: meditation.id,
        title: meditation.title,
        plannedSec: meditation.durationSec,
      });
      store.setState({ meditation, phase: 'loading' });
      await loadNarration();
    },

    async seekTo(targetSec) {
      const { meditation } = store.getState();
      if (!meditation) return;
      const positionSec = Math.min(Math.max(0, targetSec), meditation.durationSec - 1);
      store.setState({ positionSec });
      await narration?.seekTo(positionSec);
    },

    /** Ends the session early. Returns whether it has a log to rate; if not, it is closed. */
    stopSession() {
      if (!hasPlayed()) {
        closeSession();
        return false;
      }
      releaseNarration();
      backgroundSound.stop();
      setPhase('ended', { result: recorder.getResult() });
      return true;
    },

    start: () => events.subscribe(['background'], () => recorder?.save()),
  };
}
