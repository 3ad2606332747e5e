import { openDatabaseAsync } from 'expo-sqlite';
import { randomUUID } from 'expo-crypto';
import { captureRef } from 'react-native-view-shot';

import { appState } from '../src/device/appState';
import { audio } from '../src/device/audio';
import { reportError } from '../src/device/reportError';
import { createServerConnection } from '../src/device/server';
import { createFakeAudioFiles } from './fakes/audioFiles';
import { createFakeDevice } from './fakes/createFakeDevice';
import { createFakeSecureStorage } from './fakes/secureStorage';
import { createFakeSharing } from './fakes/sharing';

const network = {
  isOnline: async () => navigator.onLine,
  subscribe(listener) {
    const notify = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notify, { signal: controller.signal });
    window.addEventListener('offline', notify, { signal: controller.signal });
    return () => controller.abort();
  },
};

const localStorageItems = {
  get: (key) => localStorage.getItem(key),
  set: (key, value) => localStorage.setItem(key, value),
  delete: (key) => localStorage.removeItem(key),
};

/** A download stays in memory, so it shows as failed after the page is reloaded. */
async function fetchFile(url, { signal, onProgress }) {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
  const blob = await response.blob();
  onProgress(blob.size);
  return { size: blob.size, uri: URL.createObjectURL(blob) };
}

function saveAsDownload(fileName, url) {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** The browser saves a shared file to its downloads. */
const sharing = {
  ...createFakeSharing(),
  shareView: async (viewRef) =>
    saveAsDownload('stillbrook.png', await captureRef(viewRef, { result: 'data-uri' })),
  shareText: async ({ fileName, text }) =>
    saveAsDownload(fileName, URL.createObjectURL(new Blob([text], { type: 'text/plain' }))),
};

/** SQLite, audio and the server are real in the browser. The other adapters are fakes. */
export function createBrowserDevice(serverUrls) {
  return createFakeDevice({
    ...createServerConnection(serverUrls),
    createId: randomUUID,
    openDatabase: () => openDatabaseAsync('stillbrook.db'),
    reportError,
    appState,
    audio,
    audioFiles: createFakeAudioFiles(fetchFile),
    network,
    secureStorage: createFakeSecureStorage(localStorageItems),
    sharing,
  });
}
