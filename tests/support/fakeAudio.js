const STATUS_INTERVAL_MS = 500;

/** A test calls `play`, `pause` or `seekTo` on the player to act as the lock screen or a call. */
function createFakePlayer(audio, source, durationSec, { isLooping = false, onStatus }) {
  let timer = null;

  const player = {
    source,
    isLooping,
    positionSec: 0,
    /** The seconds of audio that were output, whatever the app counted. */
    outputSec: 0,
    volume: 1,
    isPlaying: false,
    isReleased: false,
    lockScreenInfo: null,
    /** While false, the position does not advance and a seek throws, as on iOS. */
    isLoaded: audio.loadsImmediately,
    /** While true, the position does not advance and no status is sent, as in a stalled stream. */
    isStalled: false,
    /** While false, playback continues but no status reaches the app. */
    deliversStatus: true,
    seekLatencyMs: 0,

    emitStatus(changes) {
      if (player.isReleased || !player.deliversStatus) return;
      const { positionSec, isPlaying, isLoaded } = player;
      onStatus({
        positionSec,
        isPlaying: isPlaying && isLoaded,
        isLoaded,
        isBuffering: !isLoaded,
        didFinish: false,
        error: null,
        ...changes,
      });
    },
    finishLoading() {
      player.isLoaded = true;
      player.emitStatus();
    },
    play() {
      assertUsable();
      if (audio.isCallActive) throw new Error('Session activation failed.');
      player.isPlaying = true;
      timer ??= setInterval(advancePosition, STATUS_INTERVAL_MS);
      emitStatusLater();
    },
    pause() {
      assertUsable();
      stopTimer();
      emitStatusLater();
    },
    async seekTo(positionSec) {
      assertUsable();
      if (!player.isLoaded) throw new Error('seekTo was called before the source loaded.');
      if (player.seekLatencyMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, player.seekLatencyMs));
      }
      player.positionSec = positionSec;
      emitStatusLater();
    },
    setVolume(volume) {
      assertUsable();
      player.volume = volume;
    },
    showOnLockScreen(info) {
      assertUsable();
      player.lockScreenInfo = info;
    },
    release() {
      assertUsable();
      stopTimer();
      player.isReleased = true;
    },
  };

  function assertUsable() {
    if (player.isReleased) throw new Error('The player was used after its release.');
  }

  function emitStatusLater() {
    Promise.resolve().then(() => player.emitStatus());
  }

  function stopTimer() {
    clearInterval(timer);
    timer = null;
    player.isPlaying = false;
  }

  function advancePosition() {
    if (player.isStalled || !player.isLoaded) return;
    const nextSec = Math.min(durationSec, player.positionSec + STATUS_INTERVAL_MS / 1000);
    player.outputSec += nextSec - player.positionSec;
    player.positionSec = nextSec;
    const didFinish = nextSec === durationSec;
    if (didFinish) stopTimer();
    player.emitStatus({ didFinish });
  }

  emitStatusLater();
  return player;
}

/** Players that advance with the test's clock. `getDurationSec` takes a narration's URI. */
export function createFakeAudio(getDurationSec) {
  const audio = {
    players: [],
    isSessionActive: false,
    /** While true, activating the session and playing throw, as on iOS. */
    isCallActive: false,
    /** While false, a new player waits for `finishLoading`. */
    loadsImmediately: true,
    getNarration: () => audio.players.findLast((player) => !player.isLooping),
    getBackground: () => audio.players.findLast((player) => player.isLooping),
    async activateSession() {
      if (audio.isCallActive) throw new Error('Session activation failed.');
      audio.isSessionActive = true;
    },
    async deactivateSession() {
      audio.isSessionActive = false;
    },
    createPlayer(source, options) {
      const durationSec = options.isLooping ? Infinity : getDurationSec(source.uri);
      audio.players.push(createFakePlayer(audio, source, durationSec, options));
      return audio.players.at(-1);
    },
  };
  return audio;
}
