import { CATALOG_FAULTS } from '../support/catalogFaults';
import { advanceTime, DEFAULT_TODAY, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

let phone;
let server;
let services;
let catalog;

beforeEach(async () => {
  phone = createPhone();
  services = await startServices(phone);
  ({ server } = phone);
  ({ catalog } = services);
});

const findVerse = (date) => server.catalog.verses.find((verse) => verse.date === date);

function publishVerseText(text) {
  server.publishCatalog({ verses: server.catalog.verses.map((verse) => ({ ...verse, text })) });
}

async function publishAndSync(changes) {
  server.publishCatalog(changes);
  await services.catalogSync.requestSync();
}

describe('requests', () => {
  test('launch caches the catalog', async () => {
    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toEqual(findVerse(DEFAULT_TODAY));
    expect(await catalog.getDevotional(DEFAULT_TODAY)).toEqual(server.catalog.devotionals[2]);
    expect(await catalog.listPrompts()).toHaveLength(server.catalog.prompts.length);
    expect(await catalog.listMeditations()).toHaveLength(server.catalog.meditations.length);
  });

  test('since is the last updatedAt from the server, whatever the device clock says', async () => {
    setLocalTime('2020-05-05T12:00');

    await services.catalogSync.syncCatalog();

    const { searchParams } = new URL(server.requests.at(-1).url);
    expect(searchParams.get('since')).toBe(server.catalog.updatedAt);
  });

  test('returning to the foreground loads a newer catalog', async () => {
    phone.appState.setState('background');
    publishVerseText('Revised');

    phone.appState.setState('active');
    await advanceTime();

    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toMatchObject({ text: 'Revised' });
  });

  test('reconnecting loads a newer catalog', async () => {
    phone.network.setOnline(false);
    publishVerseText('Revised');

    phone.network.setOnline(true);
    await advanceTime();

    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toMatchObject({ text: 'Revised' });
  });
});

describe('failures', () => {
  test.each(CATALOG_FAULTS)('$name leaves the cache unchanged', async ({ code, respond }) => {
    const cachedVerse = findVerse(DEFAULT_TODAY);
    publishVerseText('Revised');
    server.handlers['GET /catalog'] = (request) => respond(request, server.catalog);

    services.catalogSync.requestSync();
    await advanceTime(10_000);

    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toEqual(cachedVerse);
    expect(services.catalogSync.store.getState().isSyncing).toBe(false);
    expect(phone.reportedErrors).toMatchObject([{ error: { code } }]);
  });

  test.each([
    ['an impossible date', 'devotionals', { date: '2027-02-30' }],
    ['a missing text', 'prompts', { text: undefined }],
    ['a number as a string', 'meditations', { durationSec: '60' }],
    ['an absolute audioUrl', 'meditations', { audioUrl: 'https://example.com/a.m4a' }],
    ['a cycle of 0 seconds', 'breathingPatterns', { inhale: 0, hold1: 0, exhale: 0, hold2: 0 }],
    ['a phase above 10 seconds', 'breathingPatterns', { exhale: 11 }],
  ])('a record with %s rejects the whole catalog', async (_name, listName, changes) => {
    const cachedVerse = findVerse(DEFAULT_TODAY);
    publishVerseText('Revised');

    await publishAndSync({ [listName]: [{ ...server.catalog[listName][0], ...changes }] });

    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toEqual(cachedVerse);
    expect(phone.reportedErrors).toMatchObject([{ error: { code: 'unexpected_response' } }]);
  });

  test('a failed write is rolled back, and the next sync requests the same catalog', async () => {
    const cachedVerse = findVerse(DEFAULT_TODAY);
    await services.database.exec(
      "CREATE TRIGGER fail BEFORE INSERT ON prompts BEGIN SELECT RAISE(FAIL, 'I/O error'); END",
    );
    publishVerseText('Revised');

    await expect(services.catalogSync.syncCatalog()).rejects.toThrow('I/O error');
    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toEqual(cachedVerse);

    await services.database.exec('DROP TRIGGER fail');
    await services.catalogSync.syncCatalog();
    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toMatchObject({ text: 'Revised' });
  });
});

describe('cached content', () => {
  test('a date after the cached range gets the most recent verse', async () => {
    expect(await catalog.getVerseOfTheDay('2027-03-01')).toEqual(server.catalog.verses.at(-1));
  });

  test('a date before the cached range gets the earliest verse', async () => {
    expect(await catalog.getVerseOfTheDay('2026-06-01')).toEqual(server.catalog.verses[0]);
  });

  test('a withdrawn verse falls back to the previous day, not the next', async () => {
    await publishAndSync({
      verses: server.catalog.verses.filter(({ date }) => date !== DEFAULT_TODAY),
    });

    expect(await catalog.getVerseOfTheDay(DEFAULT_TODAY)).toEqual(findVerse('2027-01-09'));
  });

  test('devotionals before the published range stay cached', async () => {
    await publishAndSync({ devotionals: server.catalog.devotionals.slice(2) });

    expect(await catalog.listDevotionalsBefore(DEFAULT_TODAY, 10)).toMatchObject([
      { date: '2027-01-09' },
      { date: '2027-01-08' },
    ]);
  });

  test('an unpublished meditation is not cached', async () => {
    const [first, second] = server.catalog.meditations;

    await publishAndSync({ meditations: [first, { ...second, published: false }] });

    expect(await catalog.listMeditations()).toMatchObject([{ id: first.id }]);
  });

  test('catalog patterns replace or follow the built-in patterns', async () => {
    const timing = { inhale: 5, hold1: 0, exhale: 5, hold2: 0 };

    await publishAndSync({
      breathingPatterns: [
        { id: 'even', name: 'Even', ...timing },
        { id: 'box', name: 'Box', ...timing },
      ],
    });

    expect(await catalog.listBreathingPatterns()).toMatchObject([
      { id: 'box', inhale: 5 },
      { id: 'calm' },
      { id: 'simple' },
      { id: 'even' },
    ]);
  });
});
