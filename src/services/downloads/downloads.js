import { createStore } from 'zustand/vanilla';

import { deleteDownload, getDownload, listDownloads, putDownload } from '../../db/downloads';
import { getMeditation } from '../../db/meditations';
import { AppError } from '../../domain/AppError';
import { getLocalPath, transferAudio } from './transferAudio';

/** Downloads meditations one at a time. `progressStore` maps a meditation id to a fraction. */
export function createDownloads({ api, database, device, events, runInBackground }) {
  const { audioFiles } = device;
  const progressStore = createStore(() => ({}));
  const controllersById = new Map();
  let queueTail = Promise.resolve();

  function enqueueTask(description, task) {
    queueTail = queueTail.then(() => runInBackground(description, task));
  }

  async function saveState(meditation, state, errorCode = null) {
    await putDownload(database, {
      meditationId: meditation.id,
      localPath: getLocalPath(meditation),
      bytes: state === 'done' ? meditation.audioBytes : 0,
      state,
      errorCode,
      meditation,
    });
    events.publish('downloads');
  }

  /** Runs `task` when the queue reaches it, unless `removeDownload` is called first. */
  function enqueueTransfer(id, task) {
    const controller = new AbortController();
    controllersById.set(id, controller);
    enqueueTask(`download ${id}`, async () => {
      try {
        if (!controller.signal.aborted) await task(controller.signal);
      } catch (error) {
        if (!controller.signal.aborted) throw error;
      } finally {
        if (controllersById.get(id) === controller) controllersById.delete(id);
        progressStore.setState({ [id]: 0 });
      }
    });
  }

  async function downloadFile(meditation, signal) {
    await transferAudio(audioFiles, api.getAudioUrl(meditation), meditation, {
      signal,
      onProgress: (fraction) => progressStore.setState({ [meditation.id]: fraction }),
    });
    if (signal.aborted) audioFiles.remove(getLocalPath(meditation));
    else await saveState(meditation, 'done');
  }

  async function requestDownload(meditationId) {
    const meditation = await getMeditation(database, meditationId);
    if (!meditation) {
      throw new AppError('meditation_removed', `Meditation "${meditationId}" is not cached.`);
    }
    const download = await getDownload(database, meditationId);
    if (download?.state === 'done' || controllersById.has(meditationId)) return;
    const queuedWrite = saveState(meditation, 'queued');
    enqueueTransfer(meditationId, async (signal) => {
      try {
        await saveState(meditation, 'downloading');
        await downloadFile(meditation, signal);
      } catch (error) {
        if (!signal.aborted) await saveState(meditation, 'failed', error.code);
        throw error;
      }
    });
    await queuedWrite;
  }

  /** Cancels the download if it is running, and deletes its file. */
  async function removeDownload(meditationId) {
    controllersById.get(meditationId)?.abort();
    controllersById.delete(meditationId);
    const download = await getDownload(database, meditationId);
    await deleteDownload(database, meditationId);
    if (download) audioFiles.remove(download.localPath);
    events.publish('downloads');
  }

  /** Marks interrupted downloads as failed, and deletes files that belong to no finished one. */
  async function recoverDownloads() {
    const completePaths = new Set();
    for (const { meditation, localPath, state, bytes } of await listDownloads(database)) {
      if (state === 'done' && audioFiles.getSize(localPath) === bytes) completePaths.add(localPath);
      else if (state !== 'failed' && !controllersById.has(meditation.id)) {
        await saveState(meditation, 'failed', 'download_failed');
      }
    }
    for (const path of audioFiles.listPaths()) {
      if (!completePaths.has(path)) audioFiles.remove(path);
    }
  }

  /**
   * Brings a finished download up to date with the catalog. A replaced file may be playing, so it
   * stays until `recoverDownloads` runs at the next launch.
   */
  async function refreshDownload(meditationId, signal) {
    const download = await getDownload(database, meditationId);
    const meditation = await getMeditation(database, meditationId);
    if (signal.aborted || download?.state !== 'done' || !meditation) return;
    if (meditation.audioUrl !== download.meditation.audioUrl) {
      await downloadFile(meditation, signal);
    } else if (JSON.stringify(meditation) !== JSON.stringify(download.meditation)) {
      await saveState(meditation, 'done');
    }
  }

  async function refreshDownloads() {
    for (const { meditationId, state } of await listDownloads(database)) {
      if (state === 'done' && !controllersById.has(meditationId)) {
        enqueueTransfer(meditationId, (signal) => refreshDownload(meditationId, signal));
      }
    }
  }

  return {
    progressStore,
    requestDownload,
    removeDownload,
    listDownloads: () => listDownloads(database),

    /** Returns the URI of the whole local file, or null. */
    async getLocalUri(meditationId) {
      const download = await getDownload(database, meditationId);
      return download?.state === 'done' ? audioFiles.getUri(download.localPath) : null;
    },

    clear() {
      controllersById.forEach((controller) => controller.abort());
      controllersById.clear();
      audioFiles.listPaths().forEach((path) => audioFiles.remove(path));
    },

    start() {
      const requestRefresh = () => enqueueTask('refresh downloads', refreshDownloads);
      enqueueTask('recover downloads', recoverDownloads);
      requestRefresh();
      return events.subscribe(['catalog', 'online'], requestRefresh);
    },
  };
}
