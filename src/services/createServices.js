import { createApiClient } from '../api/client';
import { createDatabase } from '../db/database';
import { createAccount } from './account';
import { createBackup } from './backup/backup';
import { createCatalog } from './catalog';
import { createCatalogSync } from './catalogSync';
import { createDataDeletion } from './dataDeletion';
import { createDownloads } from './downloads/downloads';
import { combineCleanups, createEventBus } from './eventBus';
import { createFavorites } from './favorites';
import { createJournal } from './journal/journal';
import { createJournalDrafts } from './journal/journalDrafts';
import { createJournalExport } from './journal/journalExport';
import { createJournalLock } from './journal/journalLock';
import { createLifecycle } from './lifecycle';
import { createLiveUpdates } from './liveUpdates';
import { createPlayback } from './playback/playback';
import { createProgress } from './progress';
import { createPushRegistration } from './pushRegistration';
import { createReminders } from './reminders';
import { createSessionLogs } from './sessionLogs';
import { createSettings } from './settings';
import { createWatchSync } from './watchSync';
import { createWidgetSync } from './widgetSync';

/** In dependency order: each factory receives the services above it. */
const SERVICE_FACTORIES = {
  lifecycle: createLifecycle,
  settings: createSettings,
  catalog: createCatalog,
  catalogSync: createCatalogSync,
  sessionLogs: createSessionLogs,
  progress: createProgress,
  favorites: createFavorites,
  downloads: createDownloads,
  playback: createPlayback,
  journal: createJournal,
  journalDrafts: createJournalDrafts,
  journalLock: createJournalLock,
  journalExport: createJournalExport,
  reminders: createReminders,
  pushRegistration: createPushRegistration,
  account: createAccount,
  backup: createBackup,
  liveUpdates: createLiveUpdates,
  widgetSync: createWidgetSync,
  watchSync: createWatchSync,
  dataDeletion: createDataDeletion,
};

/**
 * Builds the app's services on the adapters in `device`. It does no I/O, so a headless task can
 * use a single service.
 */
export function createServices(device) {
  const services = {
    device,
    api: createApiClient(device),
    database: createDatabase(device.openDatabase),
    events: createEventBus(),

    /** Runs work that no screen waits for, and reports its failure. It never rejects. */
    async runInBackground(description, task) {
      try {
        await task();
      } catch (error) {
        device.reportError(description, error);
      }
    },

    /** Starts every service that has background work. Returns the function that stops them. */
    startAll() {
      services.runInBackground('remove shared files', device.sharing.removeTemporaryFiles);
      const startable = Object.values(services).filter((service) => service.start);
      return combineCleanups(startable.map((service) => service.start()));
    },
  };

  for (const [name, createService] of Object.entries(SERVICE_FACTORIES)) {
    services[name] = createService(services);
  }
  return services;
}
