import { createStore } from 'zustand/vanilla';

import { getDayPart, toLocalDate } from '../domain/localDate';
import { combineCleanups } from './eventBus';

const MINUTE_MS = 60_000;

function readClock() {
  const now = new Date();
  return { today: toLocalDate(now), dayPart: getDayPart(now) };
}

/**
 * Tracks the date, the network and the app's state. Publishes `dayChanged`, `online`, and
 * `active`, `inactive` or `background`.
 */
export function createLifecycle({ device, events, runInBackground }) {
  const store = createStore(() => ({ ...readClock(), isOnline: true, isInBackground: false }));
  let clockTimer;

  function updateClock() {
    const previousDate = store.getState().today;
    store.setState(readClock());
    if (store.getState().today !== previousDate) events.publish('dayChanged');
    clearTimeout(clockTimer);
    clockTimer = setTimeout(updateClock, MINUTE_MS - (Date.now() % MINUTE_MS));
  }

  function updateNetworkState(isOnline) {
    const wasOnline = store.getState().isOnline;
    store.setState({ isOnline });
    if (isOnline && !wasOnline) events.publish('online');
  }

  function readNetworkState() {
    runInBackground('read network state', async () =>
      updateNetworkState(await device.network.isOnline()),
    );
  }

  function handleAppState(appState) {
    store.setState({ isInBackground: appState === 'background' });
    if (appState === 'active') {
      updateClock();
      readNetworkState();
    }
    events.publish(appState);
  }

  return {
    store,
    start() {
      updateClock();
      readNetworkState();
      return combineCleanups([
        device.network.subscribe(updateNetworkState),
        device.appState.subscribe(handleAppState),
        () => clearTimeout(clockTimer),
      ]);
    },
  };
}
