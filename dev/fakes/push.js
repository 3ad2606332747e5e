import { createEmitter } from './emitter';

const FAKE_TOKEN = 'dev-push-token';

/** @returns {import('../../src/services/pushRegistration').PushService} */
export function createFakePush(notifications) {
  const { subscribe, emit } = createEmitter();
  return {
    register: async () => ((await notifications.getPermission()) === 'denied' ? null : FAKE_TOKEN),
    onMessage: subscribe,
    emitMessage: (body) => emit({ body }),
  };
}
