import { advanceTime } from './clock';
import { createPhone, startServices } from './phone';

/** Returns the first meditation in the server's catalog that lasts `durationSec`. */
export function findMeditation(phone, durationSec) {
  return phone.server.catalog.meditations.find((item) => item.durationSec === durationSec);
}

export function advanceSeconds(durationSec) {
  return advanceTime(durationSec * 1000);
}

/** Starts the services, stores `settings`, and starts the meditation that lasts `durationSec`. */
export async function startPlayback({ phone = createPhone(), durationSec = 300, settings } = {}) {
  const services = await startServices(phone);
  const meditation = findMeditation(phone, durationSec);
  if (settings) await services.settings.updateSettings(settings);
  await services.playback.startMeditation(meditation.id);
  await advanceTime();
  return {
    phone,
    services,
    meditation,
    audio: phone.audio,
    playback: services.playback,
    getState: services.playback.store.getState,
    listLogs: () => services.sessionLogs.listLogs({ limit: 100 }),
  };
}

export async function downloadMeditation(services, meditation) {
  await services.downloads.requestDownload(meditation.id);
  await advanceTime();
}

/**
 * Makes each following download wait for the test. Returns the list that receives a
 * `{onProgress, resolve, reject}` for each, and `restore`, which makes downloads finish again.
 */
export function deferTransfers({ audioFiles }) {
  const { fetchFile } = audioFiles;
  const transfers = [];
  audioFiles.fetchFile = (url, options) =>
    new Promise((resolve, reject) => {
      const { onProgress, signal } = options;
      signal.addEventListener('abort', () => reject(new Error('The download was aborted.')));
      transfers.push({ onProgress, reject, resolve: () => resolve(fetchFile(url, options)) });
    });
  return { transfers, restore: () => Object.assign(audioFiles, { fetchFile }) };
}
