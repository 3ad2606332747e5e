import { listBreathingPatterns } from '../db/breathingPatterns';
import { getDevotional, listDevotionalsBefore } from '../db/devotionals';
import { getDownload } from '../db/downloads';
import { getMeditation, listMeditations } from '../db/meditations';
import { listPrompts } from '../db/prompts';
import { getLatestVerse, listVersesFrom } from '../db/verses';

/** Reads the cached catalog. No read waits for the network. */
export function createCatalog({ database }) {
  return {
    /** Falls back to the latest earlier verse, then to the next one, as when the clock is behind. */
    async getVerseOfTheDay(today) {
      const latestVerse = await getLatestVerse(database, today);
      if (latestVerse) return latestVerse;
      const [nextVerse = null] = await listVersesFrom(database, today, 1);
      return nextVerse;
    },

    getDevotional: (localDate) => getDevotional(database, localDate),
    listDevotionalsBefore: (localDate, limit) => listDevotionalsBefore(database, localDate, limit),
    listMeditations: () => listMeditations(database),
    listPrompts: () => listPrompts(database),
    listBreathingPatterns: () => listBreathingPatterns(database),

    /** Prefers the downloaded version, whose captions match the file and which outlives the catalog. */
    async getMeditation(id) {
      const download = await getDownload(database, id);
      return download?.state === 'done' ? download.meditation : getMeditation(database, id);
    },
  };
}
