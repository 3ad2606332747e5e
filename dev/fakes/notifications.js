import { createEmitter } from './emitter';

/** Tests and the dev panel set `permission`, `promptAnswer` and `launchRoute`, and read `scheduled`. */
export function createFakeNotifications() {
  const { subscribe, emit } = createEmitter();
  const fake = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    launchRoute: null,
    scheduled: [],
    settingsOpenCount: 0,

    subscribe,
    emitEvent: emit,
    setBackgroundHandler(handler) {
      fake.backgroundHandler = handler;
    },
    getPermission: async () => fake.permission,
    getLaunchRoute: async () => fake.launchRoute,
    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = fake.promptAnswer;
    },
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
    async replaceScheduled(planned) {
      const past = planned.find(({ date }) => date <= new Date());
      if (past) throw new Error(`The date of notification "${past.id}" is not in the future.`);
      fake.scheduled = planned;
    },
    async cancelAll() {
      fake.scheduled = [];
    },
  };
  return fake;
}
