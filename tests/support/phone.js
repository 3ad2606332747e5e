import { randomUUID } from 'node:crypto';

import { createFakeAudioFiles } from '../../dev/fakes/audioFiles';
import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import { createFakeSharing } from '../../dev/fakes/sharing';
import { createServices } from '../../src/services/createServices';
import { advanceTime } from './clock';
import { createFakeAudio } from './fakeAudio';
import { API_URL, createFakeServer } from './fakeServer';
import { createSqliteConnection } from './sqlite';

const runningCleanups = [];

afterEach(() => runningCleanups.splice(0).forEach((cleanup) => cleanup()));

/**
 * Returns a device with fake adapters and a real SQLite database, which keeps its data from one
 * launch to the next. It also has `server`, `connection` and the `reportedErrors`.
 */
export function createPhone({ server = createFakeServer(), ...adapters } = {}) {
  const connection = createSqliteConnection();
  const reportedErrors = [];

  async function requireNetwork() {
    if (!(await phone.network.isOnline())) throw new TypeError('Network request failed');
  }

  const phone = createFakeDevice({
    server,
    connection,
    reportedErrors,
    apiUrl: API_URL,
    createId: randomUUID,
    openDatabase: async () => connection,
    openLiveUpdatesSocket: server.openSocket,
    reportError: (description, error) => reportedErrors.push({ description, error }),
    async fetch(request) {
      await requireNetwork();
      return server.fetch(request);
    },
    audio: createFakeAudio((uri) => server.findMeditation(uri)?.durationSec ?? Infinity),
    audioFiles: createFakeAudioFiles(async (url) => {
      await requireNetwork();
      const { audioBytes, audioUrl } = server.findMeditation(url);
      return { size: audioBytes, uri: `file://${audioUrl}` };
    }),
    sharing: createFakeSharing(async (viewRef) => viewRef.current),
    ...adapters,
  });
  return phone;
}

/** Starts the services on `phone` without a screen. `services.stopAll` ends them, as a kill would. */
export async function startServices(phone = createPhone()) {
  const services = createServices(phone);
  const stopAll = services.startAll();
  runningCleanups.push(stopAll);
  await advanceTime();
  return { ...services, stopAll };
}
