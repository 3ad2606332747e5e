import { requireNativeModule } from 'expo';

const dataLayer = requireNativeModule('WearDataLayer');

/** Wear OS, through modules/wear-data-layer. A log is `{id, json}`. */
export const watch = {
  async sendContext(json) {
    if (await dataLayer.isAvailable()) await dataLayer.putContext(json);
  },

  listPendingLogs: async () => ((await dataLayer.isAvailable()) ? dataLayer.getLogs() : []),

  acknowledgeLogs: (ids) => dataLayer.deleteLogs(ids),

  /** Calls `listener` when logs arrive. */
  subscribe(listener) {
    const subscription = dataLayer.addListener('onLogsChanged', () => listener());
    return () => subscription.remove();
  },
};
