import { combineCleanups } from './eventBus';
import { createRetryTimer } from './retryTimer';

const TOPICS_BY_MESSAGE_TYPE = {
  'catalog.updated': 'remoteCatalogUpdated',
  'journal.updated': 'remoteJournalUpdated',
};

/** While the app is open, listens for changes on the server. Everything works without it. */
export function createLiveUpdates({ account, device, events, runInBackground }) {
  let socket = null;
  const retryTimer = createRetryTimer({
    initialDelayMs: 2000,
    maxDelayMs: 5 * 60_000,
    onRetry: () => connect({ isRetry: true }),
  });

  function closeSocket() {
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
    socket.close();
    socket = null;
  }

  async function authenticate(openSocket, isRetry) {
    const session = await account.getSession();
    if (openSocket !== socket) return;
    if (session) socket.send(JSON.stringify({ type: 'authenticate', token: session.token }));
    // Events sent while the connection was down are lost.
    if (isRetry) Object.values(TOPICS_BY_MESSAGE_TYPE).forEach(events.publish);
  }

  function handleMessage({ data }) {
    runInBackground('handle live update', () => {
      const topic = TOPICS_BY_MESSAGE_TYPE[JSON.parse(data).type];
      if (topic) events.publish(topic);
      retryTimer.reset();
    });
  }

  function connect({ isRetry }) {
    closeSocket();
    const newSocket = device.openLiveUpdatesSocket();
    socket = newSocket;
    socket.onopen = () =>
      runInBackground('authenticate live updates', () => authenticate(newSocket, isRetry));
    socket.onmessage = handleMessage;
    socket.onclose = () => {
      socket = null;
      retryTimer.schedule();
    };
  }

  function disconnect() {
    retryTimer.reset();
    closeSocket();
  }

  function reconnect() {
    disconnect();
    if (device.appState.getState() !== 'background') connect({ isRetry: false });
  }

  return {
    start() {
      reconnect();
      return combineCleanups([
        events.subscribe(['active', 'online', 'account'], reconnect),
        events.subscribe(['background'], disconnect),
        disconnect,
      ]);
    },
  };
}
