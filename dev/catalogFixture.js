import { addLocalDays, toLocalDate } from '../src/domain/localDate';
import fixture from './catalog.json';

/** The position of `today` among the fixture's days. */
const TODAY_INDEX = 2;

/** Returns `catalog.json` with its dates moved, so that it has two days before `today` and four after. */
export function createFixtureCatalog(today = toLocalDate(new Date())) {
  const moveDates = (records, idPrefix) =>
    records.map((record, index) => {
      const date = addLocalDays(today, index - TODAY_INDEX);
      return { ...record, date, id: `${idPrefix}-${date}` };
    });
  return {
    ...fixture,
    verses: moveDates(fixture.verses, 'verse'),
    devotionals: moveDates(fixture.devotionals, 'devotional'),
  };
}
