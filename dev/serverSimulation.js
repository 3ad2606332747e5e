import { createStore } from 'zustand/vanilla';

import { createFixtureCatalog } from './catalogFixture';
import { createJsonResponse, waitForAbort } from './fakes/responses';

export const SERVER_MODES = {
  server: 'Real server',
  fixture: 'Fixture catalog',
  timeout: 'Timeout',
  error: 'Error 500',
  offline: 'Offline',
};

/** Wraps the device's `fetch` and `network`, so that the dev panel can choose one of `SERVER_MODES`. */
export function addServerSimulation(device, initialMode = 'server') {
  const modeStore = createStore(() => ({ mode: initialMode }));
  const isOffline = () => modeStore.getState().mode === 'offline';

  async function simulateFetch(request) {
    const { mode } = modeStore.getState();
    if (mode === 'offline') throw new TypeError('Network request failed');
    if (mode === 'timeout') return waitForAbort(request);
    if (mode === 'error') {
      return createJsonResponse({ code: 'internal_server_error', message: 'Simulated.' }, 500);
    }
    if (mode === 'fixture' && new URL(request.url).pathname === '/catalog') {
      return createJsonResponse(createFixtureCatalog());
    }
    return device.fetch(request);
  }

  const network = {
    isOnline: async () => !isOffline() && device.network.isOnline(),
    subscribe(listener) {
      const stopSimulated = modeStore.subscribe(async () => listener(await network.isOnline()));
      const stopReal = device.network.subscribe((isOnline) => listener(isOnline && !isOffline()));
      return () => {
        stopSimulated();
        stopReal();
      };
    },
  };

  return { ...device, fetch: simulateFetch, network, serverModeStore: modeStore };
}
