const STATUS_INTERVAL_MS = 500;

function createFakePlayer(source, durationSec, { isLooping = false, onStatus }) {
  let timer = null;

  const player = {
    source,
    isLooping,
    positionSec: 0,
    volume: 1,
    isPlaying: false,
    isReleased: false,
    lockScreenInfo: null,
    /** While true, the position stands still and no status is sent, as in a stalled stream. */
    isStalled: false,
    /** While false, playback continues but no status reaches the app. */
    deliversStatus: true,

    emitStatus(changes) {
      if (player.isReleased || !player.deliversStatus) return;
      const { positionSec, isPlaying } = player;
      onStatus({
        positionSec,
        isPlaying,
        isLoaded: true,
        isBuffering: false,
        didFinish: false,
        error: null,
        ...changes,
      });
    },
    play() {
      player.isPlaying = true;
      timer ??= setInterval(advancePosition, STATUS_INTERVAL_MS);
      emitStatusLater();
    },
    pause() {
      stopTimer();
      emitStatusLater();
    },
    async seekTo(positionSec) {
      player.positionSec = positionSec;
      emitStatusLater();
    },
    setVolume(volume) {
      player.volume = volume;
    },
    showOnLockScreen(info) {
      player.lockScreenInfo = info;
    },
    release() {
      stopTimer();
      player.isReleased = true;
    },
  };

  function emitStatusLater() {
    Promise.resolve().then(() => player.emitStatus());
  }

  function stopTimer() {
    clearInterval(timer);
    timer = null;
    player.isPlaying = false;
  }

  function advancePosition() {
    if (player.isStalled) return;
    player.positionSec = Math.min(durationSec, player.positionSec + STATUS_INTERVAL_MS / 1000);
    const didFinish = player.positionSec === durationSec;
    if (didFinish) stopTimer();
    player.emitStatus({ didFinish });
  }

  return player;
}

/** Players that advance with the test's clock. `getDurationSec` takes a narration's URI. */
export function createFakeAudio(getDurationSec) {
  const players = [];
  return {
    players,
    getNarration: () => players.findLast((player) => !player.isLooping),
    getBackground: () => players.findLast((player) => player.isLooping),
    configureSession: jest.fn(async () => undefined),
    createPlayer(source, options) {
      const durationSec = options.isLooping ? Infinity : getDurationSec(source.uri);
      players.push(createFakePlayer(source, durationSec, options));
      return players.at(-1);
    },
  };
}
