/**
 * Tests and the dev panel set `permission`, `promptAnswer` and `launchRoute`, read `scheduled`, and
 * call `emitEvent` once the app has set its handler.
 */
export function createFakeNotifications() {
  const fake = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    launchRoute: null,
    scheduled: [],
    promptCount: 0,
    settingsOpenCount: 0,
    emitEvent: null,

    setEventHandler(handler) {
      fake.emitEvent = handler;
    },
    getPermission: async () => fake.permission,
    getLaunchRoute: async () => fake.launchRoute,
    async requestPermission() {
      if (fake.permission !== 'undetermined') return;
      fake.promptCount += 1;
      fake.permission = fake.promptAnswer;
    },
    async openSystemSettings() {
      fake.settingsOpenCount += 1;
    },
    async schedule(planned) {
      const past = planned.find(({ date }) => date <= new Date());
      if (past) throw new Error(`The date of notification "${past.id}" is not in the future.`);
      const plannedIds = new Set(planned.map(({ id }) => id));
      fake.scheduled = [...fake.scheduled.filter(({ id }) => !plannedIds.has(id)), ...planned];
    },
    async replaceScheduled(planned) {
      fake.scheduled = [];
      await fake.schedule(planned);
    },
    async cancelAll() {
      fake.scheduled = [];
    },
  };
  return fake;
}
