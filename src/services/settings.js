import { getSettings, updateSettings } from '../db/settings';

export function createSettings({ database, events }) {
  return {
    getSettings: () => getSettings(database),
    async updateSettings(changes) {
      await updateSettings(database, changes);
      events.publish('settings');
    },
  };
}
