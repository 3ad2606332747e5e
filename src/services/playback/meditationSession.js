import { i18n } from '../../i18n';
import { createSessionRecorder } from '../sessionRecorder';
import { createBackgroundSound } from './backgroundSound';
import { openNarration } from './narration';

const CLOSING_FADE_SEC = 4;
const SLEEP_FADE_SEC = 60;

/**
 * One run of `meditation`: its players, its log and its phase, which it writes to `store`. It
 * calls `onSilent` when the narration has finished and the background sound has faded.
 */
export function createMeditationSession(context, { meditation, store, onSilent }) {
  const { api, device, downloads, lifecycle, settings } = context;
  const backgroundSound = createBackgroundSound(device.audio);
  const recorder = createSessionRecorder(context, {
    kind: 'meditation',
    refId: meditation.id,
    title: meditation.title,
    plannedSec: meditation.durationSec,
  });
  let narration = null;
  let hasEnded = false;

  const hasPlayed = () => recorder.getPlayedSec() > 0;
  const hasPhase = (...phases) => phases.includes(store.getState().phase);
  const isOnline = () => lifecycle.store.getState().isOnline;

  /** Wraps `callback` to ignore the events and errors that arrive after the session's end. */
  function ignoreAfterEnd(callback) {
    return (...args) => !hasEnded && callback(...args);
  }

  function setPhase(phase, errorCode = null) {
    store.setState({ phase, errorCode });
    backgroundSound.setPlaying(phase === 'playing');
    if (phase !== 'playing') recorder.save();
  }

  const failSession = ignoreAfterEnd((errorCode, error) => {
    if (error) device.reportError('play meditation', error);
    setPhase('failed', errorCode);
  });

  function getSourceErrorCode(isLocal) {
    if (isLocal) return 'file_unplayable';
    return hasPlayed() && isOnline() ? 'stream_stalled' : 'connect_to_play';
  }

  function endSession() {
    hasEnded = true;
    recorder.save();
    store.setState({ phase: 'ended', errorCode: null, result: recorder.getResult() });
  }

  /**
   * The narration's player is kept until `onSilent`: releasing it would stop Android's foreground
   * service, which cannot start again while the screen is locked.
   */
  function finishNarration() {
    endSession();
    narration.pause();
    const { sleepTimerMin } = store.getState();
    if (!sleepTimerMin) {
      const durationSec = CLOSING_FADE_SEC;
      backgroundSound.startCountdown({ durationSec, fadeSec: durationSec, onEnd: onSilent });
      return;
    }
    backgroundSound.showOnLockScreen({ title: meditation.title, artist: i18n.t('appName') });
    backgroundSound.startCountdown({
      durationSec: sleepTimerMin * 60,
      fadeSec: SLEEP_FADE_SEC,
      onProgress: (seconds) => store.setState({ sleepRemainingMin: Math.ceil(seconds / 60) }),
      onEnd: onSilent,
    });
  }

  function applySoundSettings({ voiceVolume, backgroundSound: soundName, backgroundVolume }) {
    if (hasEnded) return;
    narration?.setVolume(voiceVolume);
    backgroundSound.selectSound(soundName, backgroundVolume);
  }

  function openSource(localUri) {
    const failSource = (error) => failSession(getSourceErrorCode(localUri !== null), error);
    return openNarration(device.audio, {
      uri: localUri ?? api.getAudioUrl(meditation),
      startSec: store.getState().positionSec,
      lockScreenInfo: { title: meditation.title, artist: meditation.scriptureRef },
      onProgress: ignoreAfterEnd((positionSec, playedSec) => {
        recorder.setPlayedSec(recorder.getPlayedSec() + playedSec);
        store.setState({ positionSec: Math.min(positionSec, meditation.durationSec) });
      }),
      onPlaying: ignoreAfterEnd(() => setPhase('playing')),
      onPaused: () => hasPhase('playing') && setPhase('paused'),
      onStalled: () => hasPhase('loading', 'playing') && failSource(),
      onFailed: failSource,
      onFinished: ignoreAfterEnd(finishNarration),
    });
  }

  /** Opens the audio at the current position. It is also the retry after a failure. */
  async function loadNarration() {
    narration?.release();
    narration = null;
    setPhase('loading');
    const localUri = await downloads.getLocalUri(meditation.id);
    if (hasEnded) return;
    if (localUri === null && !isOnline()) {
      failSession('connect_to_play');
      return;
    }
    const [soundSettings] = await Promise.all([
      settings.getSettings(),
      device.audio.activateSession(),
    ]);
    if (hasEnded) return;
    narration = openSource(localUri);
    applySoundSettings(soundSettings);
    if (hasPhase('loading')) narration.play();
  }

  return {
    hasPlayed,
    endSession,
    applySoundSettings,
    saveLog: recorder.save,

    /** Starts, resumes or retries, according to the phase. */
    async play() {
      try {
        if (hasPhase('idle', 'failed')) {
          await loadNarration();
        } else if (hasPhase('paused')) {
          narration?.play();
          setPhase(narration && hasPlayed() ? 'playing' : 'loading');
        }
      } catch (error) {
        // During a call, iOS refuses to activate the audio session.
        failSession('audio_unavailable', error);
      }
    },

    pause() {
      narration?.pause();
      if (hasPhase('loading', 'playing')) setPhase('paused');
    },

    async seekTo(targetSec) {
      if (hasEnded) return;
      const positionSec = Math.min(Math.max(0, targetSec), meditation.durationSec - 1);
      store.setState({ positionSec });
      await narration?.seekTo(positionSec);
    },

    /** Saves the log and releases both players. The session cannot play again. */
    release() {
      hasEnded = true;
      recorder.save();
      narration?.release();
      narration = null;
      backgroundSound.release();
    },
  };
}
