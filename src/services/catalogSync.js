import { createStore } from 'zustand/vanilla';

import { replaceBreathingPatterns } from '../db/breathingPatterns';
import { replaceDevotionals } from '../db/devotionals';
import { replaceMeditations } from '../db/meditations';
import { getMetadata, setMetadata } from '../db/metadata';
import { replacePrompts } from '../db/prompts';
import { replaceVerses } from '../db/verses';
import { createCoalescedTask } from './coalescedTask';

const UPDATED_AT_KEY = 'catalogUpdatedAt';

async function storeCatalog(transaction, catalog) {
  const publishedMeditations = catalog.meditations.filter(({ published }) => published);
  await replaceVerses(transaction, catalog.verses);
  await replaceDevotionals(transaction, catalog.devotionals);
  await replaceMeditations(transaction, publishedMeditations);
  await replacePrompts(transaction, catalog.prompts);
  await replaceBreathingPatterns(transaction, catalog.breathingPatterns);
  await setMetadata(transaction, UPDATED_AT_KEY, catalog.updatedAt);
}

/** Keeps the cached catalog current. A failed or invalid response leaves the cache as it was. */
export function createCatalogSync({ api, database, events, runInBackground }) {
  // A sync follows `start` at once, so an empty screen first shows as loading.
  const store = createStore(() => ({ isSyncing: true }));

  const syncCatalog = createCoalescedTask(async () => {
    store.setState({ isSyncing: true });
    try {
      const since = await getMetadata(database, UPDATED_AT_KEY);
      const catalog = await api.getCatalog(since ?? undefined);
      if (!catalog) return;
      await database.runTransaction((transaction) => storeCatalog(transaction, catalog));
      events.publish('catalog');
    } finally {
      store.setState({ isSyncing: false });
    }
  });

  const requestSync = () => runInBackground('sync catalog', syncCatalog);

  return {
    store,
    syncCatalog,
    requestSync,
    start() {
      requestSync();
      const topics = ['active', 'online', 'dayChanged', 'remoteCatalogUpdated', 'dataDeleted'];
      return events.subscribe(topics, requestSync);
    },
  };
}
