import { getLatestVerse, listVersesFrom } from '../db/verses';
import { addLocalDays, toLocalDate } from '../domain/localDate';
import { formatReference } from '../i18n/format';

/**
 * Returns up to `limit` verses in ascending date order, starting with the most recent one before
 * today. That one is the fallback if today's is missing, or if travel moves the date back.
 */
export async function listUpcomingVerses(database, limit) {
  const yesterday = addLocalDays(toLocalDate(new Date()), -1);
  const firstVerse = await getLatestVerse(database, yesterday);
  const verses = await listVersesFrom(database, firstVerse?.date ?? yesterday, limit);
  return verses.map(({ date, reference, text }) => ({
    date,
    reference: formatReference(reference),
    text,
  }));
}
