import { advanceTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

let server;
let favorites;
let catalogSync;

beforeEach(async () => {
  const phone = createPhone();
  ({ server } = phone);
  ({ favorites, catalogSync } = await startServices(phone));
});

test('favorites are listed newest first', async () => {
  const [first, second] = server.catalog.verses;
  await favorites.setFavorite('verse', first, true);
  await advanceTime(1000);
  await favorites.setFavorite('verse', second, true);

  expect(await favorites.listItems('verse')).toEqual([second, first]);
});

test('adding a favorite twice stores it once', async () => {
  const [verse] = server.catalog.verses;

  await favorites.setFavorite('verse', verse, true);
  await favorites.setFavorite('verse', verse, true);

  expect(await favorites.listIds('verse')).toEqual([verse.id]);
});

test('removing a verse keeps a meditation with the same id', async () => {
  await favorites.setFavorite('verse', { id: 'same' }, true);
  await favorites.setFavorite('meditation', { id: 'same' }, true);

  await favorites.setFavorite('verse', { id: 'same' }, false);

  expect(await favorites.listIds('verse')).toEqual([]);
  expect(await favorites.listIds('meditation')).toEqual(['same']);
});

test.each([
  ['verse', 'verses'],
  ['meditation', 'meditations'],
])('a favorite %s stays readable after it leaves the catalog', async (kind, listName) => {
  const item = server.catalog[listName].at(-1);
  await favorites.setFavorite(kind, item, true);

  server.publishCatalog({ [listName]: server.catalog[listName].slice(0, -1) });
  await catalogSync.syncCatalog();

  expect(await favorites.listItems(kind)).toEqual([item]);
});
