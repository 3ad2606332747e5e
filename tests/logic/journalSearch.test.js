import { addEntry, editEntry, listBodies } from '../support/journal';
import { startServices } from '../support/phone';

let services;

beforeEach(async () => {
  services = await startServices();
});

test.each([
  ['ORACION', 3],
  ['jose', 2],
  ['%', 0],
  ['_', 0],
])('among NFC, NFD and unaccented entries, %j has %i results', async (query, expectedCount) => {
  await addEntry(services, 'Oración por José'.normalize('NFC'));
  await addEntry(services, 'Oración por José'.normalize('NFD'));
  await addEntry(services, 'oracion');
  expect(await listBodies(services, { query })).toHaveLength(expectedCount);
});

test.each([
  ['STRASSE', 'Die Straße'],
  ['straße', 'DIE STRASSE'],
  ['straße', 'DIE STRAẞE'],
  ['isa', 'İsa Mesih'],
  ['IŞIK', 'ışık'],
  ['λόγος', 'ΛΟΓΟΣ'],
  ['祈り', '今日は主の祈りを唱えた'],
  ['평안', '마음의 평안을'],
  ['ﾊﾚﾙﾔ', 'ハレルヤ'],
  ['🙏', 'Thanks 🙏🏽'],
  ['❤️', 'Love \u2764'],
  ["God's", 'God’s peace'],
  ['100%', 'I am 100% sure'],
  ['  waters   still ', 'still\nwaters'],
  ['pea\0ce', 'peace'],
])('the query %j finds %j', async (query, body) => {
  await addEntry(services, body);
  await addEntry(services, 'Unrelated');
  expect(await listBodies(services, { query })).toEqual([body]);
});

test('an entry must contain every word of the query', async () => {
  await addEntry(services, 'still waters');
  expect(await listBodies(services, { query: 'still pastures' })).toEqual([]);
});

test('a pasted query of 2,000 words finds its entry', async () => {
  const body = 'a b '.repeat(1000);
  await addEntry(services, body);
  expect(await listBodies(services, { query: body })).toEqual([body]);
});

test.each(['hurried', 'family'])('search covers the prompt and the tags: %j', async (query) => {
  await addEntry(services, 'Text', { promptText: 'Where are you hurried?', tags: ['Family'] });
  expect(await listBodies(services, { query })).toEqual(['Text']);
});

test('search no longer finds the words that an edit removed', async () => {
  await editEntry(services, await addEntry(services, 'storm'), { body: 'calm' });
  expect(await listBodies(services, { query: 'storm' })).toEqual([]);
});

test('a tag filter matches whole tags, together with the query', async () => {
  await addEntry(services, 'rain one', { tags: ['Pray'] });
  await addEntry(services, 'rain two', { tags: ['Prayer'] });
  await addEntry(services, 'sun', { tags: ['Pray'] });
  expect(await listBodies(services, { query: 'rain', tag: 'Pray' })).toEqual(['rain one']);
});

test('the used tags are distinct and sorted without regard to case', async () => {
  await addEntry(services, 'One', { tags: ['Work', 'family'] });
  await addEntry(services, 'Two', { tags: ['Work'] });
  expect(await services.journal.listUsedTags()).toEqual(['family', 'Work']);
});
