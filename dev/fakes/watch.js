import { createStore } from 'zustand/vanilla';

import { CALM_PATTERN, planSession } from '../../src/domain/breathing';
import { toLocalDate } from '../../src/domain/localDate';
import { createEmitter } from './emitter';

function createLogId() {
  const getRandomDigit = () => Math.floor(Math.random() * 16).toString(16);
  return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, getRandomDigit);
}

/** A watch with an outbox. The functions after `subscribe` are for the dev panel and tests. */
export function createFakeWatch() {
  const store = createStore(() => ({ isConnected: true, context: null, outbox: [], history: [] }));
  const { subscribe, emit } = createEmitter();

  function updateAndNotify(changes) {
    store.setState(changes);
    if (store.getState().isConnected) emit();
  }

  function enqueueMessage(message) {
    const { outbox, history } = store.getState();
    updateAndNotify({ outbox: [...outbox, message], history: [...history, message] });
  }

  return {
    async sendContext(json) {
      store.setState({ context: JSON.parse(json) });
    },
    async listPendingLogs() {
      const { isConnected, outbox } = store.getState();
      return isConnected ? outbox : [];
    },
    async acknowledgeLogs(ids) {
      store.setState(({ outbox }) => ({ outbox: outbox.filter(({ id }) => !ids.includes(id)) }));
    },
    subscribe,

    store,
    setConnected: (isConnected) => updateAndNotify({ isConnected }),

    /** Logs one completed minute of Calm breathing. `overrides` replaces fields of the payload. */
    finishSession(overrides = {}) {
      const now = new Date();
      const payload = {
        id: createLogId(),
        kind: 'breathing',
        refId: CALM_PATTERN.id,
        title: CALM_PATTERN.name,
        startedAt: now.toISOString(),
        localDate: toLocalDate(now),
        durationSec: planSession(CALM_PATTERN, 1).totalSec,
        completed: true,
        ...overrides,
      };
      enqueueMessage({ id: payload.id, json: JSON.stringify(payload) });
    },

    sendMalformedLog: () => enqueueMessage({ id: createLogId(), json: '{"kind":' }),

    /** Sends every log again, as a watch does when its acknowledgements were lost. */
    resendAllLogs: () => updateAndNotify({ outbox: store.getState().history }),
  };
}
