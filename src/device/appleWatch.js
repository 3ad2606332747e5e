import {
  getIsWatchAppInstalled,
  transferUserInfo,
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { reportError } from './reportError';

const ERROR_EVENTS = ['activation-error', 'application-context-error', 'user-info-error'];

/** Received, unacknowledged logs by id. If the app is killed, the watch sends them again. */
const pendingLogs = new Map();

/** Apple Watch. A log arrives as `{id, json}`; targets/watch/PhoneConnection.swift is the peer. */
export const watch = {
  async sendContext(json) {
    if (await getIsWatchAppInstalled()) updateApplicationContext({ json });
  },

  listPendingLogs: async () => [...pendingLogs.values()],

  async acknowledgeLogs(ids) {
    transferUserInfo({ acknowledgedIds: ids });
    ids.forEach((id) => pendingLogs.delete(id));
  },

  /** Calls `listener` when logs arrive or the watch app is installed. */
  subscribe(listener) {
    const unsubscribers = [
      // This must be first: the library replays early events only to its first listener.
      watchEvents.on('user-info', (messages) => {
        messages.forEach((message) => pendingLogs.set(message.id, message));
        listener();
      }),
      watchEvents.on('installed', () => listener()),
      ...ERROR_EVENTS.map((name) =>
        watchEvents.on(name, (error) => reportError(`reach the watch (${name})`, error)),
      ),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  },
};
