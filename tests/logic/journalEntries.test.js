import fc from 'fast-check';

import { normalizeTag } from '../../src/domain/journal';
import { advanceTime, setLocalTime } from '../support/clock';
import {
  addEntry,
  editEntry,
  fillDisk,
  listBodies,
  listDeletedEntries,
  listEntries,
} from '../support/journal';
import { startServices } from '../support/phone';

let services;

beforeEach(async () => {
  services = await startServices();
});

describe('validation', () => {
  const createTags = (count) => Array.from({ length: count }, (_, index) => `Tag ${index}`);

  test.each([
    ['an empty body', '', [], 'body_empty'],
    ['a whitespace body', ' \r\n\t\u00a0\u3000', [], 'body_empty'],
    ['a body of invisible characters', '\u200b\0\x1c\x85', [], 'body_empty'],
    ['a body of 5,001 characters', 'a'.repeat(5001), [], 'body_too_long'],
    ['an empty tag', 'Text', [''], 'tag_empty'],
    ['a tag of 31 characters', 'Text', ['a'.repeat(31)], 'tag_too_long'],
    ['a list of 11 tags', 'Text', createTags(11), 'too_many_tags'],
  ])('%s is refused', async (_name, body, tags, code) => {
    await expect(addEntry(services, body, { tags })).rejects.toMatchObject({ code });
    expect(await listEntries(services)).toEqual([]);
  });

  test('the length limit counts an emoji as one character', async () => {
    await addEntry(services, '🙏'.repeat(5000));
    expect(await listBodies(services)).toEqual(['🙏'.repeat(5000)]);
  });

  test('the length limit counts CRLF as one character', async () => {
    await addEntry(services, 'a\r\n'.repeat(2500));
    expect(await listBodies(services)).toEqual(['a\n'.repeat(2500)]);
  });
});

describe('stored text', () => {
  test.each([
    ['emoji sequences', '👨‍👩‍👧 🙏🏽 ❤️'],
    ['NFD accents', 'Jose\u0301'],
    ['CJK and Hebrew', '主の祈り 평안 שָׁלוֹם'],
    ['surrounding whitespace', '  indented\n\n'],
    ['a number with leading zeros', '007'],
    ['JSON', '{"body": ["\\u0000", null]}'],
    ['SQL', "'); DROP TABLE journal_entries; --"],
  ])('a body of %s is stored unchanged', async (_name, body) => {
    await addEntry(services, body);
    expect(await listBodies(services)).toEqual([body]);
  });

  test.each([
    ['a NUL', 'before\0after', 'beforeafter'],
    ['a byte order mark', '\ufeffPasted', 'Pasted'],
    ['a lone high surrogate', 'a\ud83db', 'a\ufffdb'],
    ['a lone low surrogate', 'a\ude4fb', 'a\ufffdb'],
    ['CR and CRLF', 'a\rb\r\nc', 'a\nb\nc'],
  ])('the text around %s is kept', async (_name, body, expectedBody) => {
    await addEntry(services, body);
    expect(await listBodies(services)).toEqual([expectedBody]);
  });

  test('any UTF-16 input is stored as well-formed text, up to its last word', async () => {
    const codeUnit = fc.oneof(
      fc.nat(0x7f),
      fc.nat(0xffff),
      fc.integer({ min: 0xd800, max: 0xdfff }),
    );
    await fc.assert(
      fc.asyncProperty(fc.array(codeUnit), async (codeUnits) => {
        const id = await addEntry(services, `${String.fromCharCode(...codeUnits)} Amen`);
        const { entry } = await services.journalDrafts.openEntry(id);
        expect(entry.body.isWellFormed()).toBe(true);
        expect(entry.body).toMatch(/ Amen$/);
      }),
    );
  });
});

describe('editing', () => {
  test('an edit keeps the id and the creation time', async () => {
    const id = await addEntry(services, 'Before');
    const [{ createdAt }] = await listEntries(services);
    setLocalTime('2027-01-12T09:00');
    await editEntry(services, id, { body: 'After' });
    expect(await listEntries(services)).toMatchObject([{ id, createdAt, body: 'After' }]);
  });

  test('an edit that fails on a full disk leaves the entry unchanged', async () => {
    const id = await addEntry(services, 'Before');
    await fillDisk(services.device);
    await expect(editEntry(services, id, { body: 'a'.repeat(5000) })).rejects.toMatchObject({
      code: 'storage_full',
    });
    expect(await listBodies(services)).toEqual(['Before']);
  });
});

describe('deletion', () => {
  let id;

  beforeEach(async () => {
    id = await addEntry(services, 'Private', { tags: ['Family'], promptText: 'Why?' });
    await services.journal.deleteEntry(id);
  });

  async function resumeAppAt(localDateTime) {
    setLocalTime(localDateTime);
    services.device.appState.setState('active');
    await advanceTime();
  }

  test('a deleted entry is absent from the count and the tag filters', async () => {
    expect(await services.journal.countEntries()).toBe(0);
    expect(await services.journal.listUsedTags()).toEqual([]);
  });

  test('an entry can be restored until 30 days have passed', async () => {
    await resumeAppAt('2027-02-09T08:59');
    await services.journal.restoreEntry(id);
    expect(await listEntries(services)).toMatchObject([{ id, body: 'Private', tags: ['Family'] }]);
  });

  test('after 30 days no column holds the content', async () => {
    await resumeAppAt('2027-02-09T09:00');
    const rows = await services.database.getAll('SELECT * FROM journal_entries');
    expect(rows).toMatchObject([{ id, deleted: 1 }]);
    expect(JSON.stringify(rows)).not.toMatch(/private|family|why/i);
  });

  test('a purged entry cannot be restored', async () => {
    await resumeAppAt('2027-02-10T09:00');
    await services.journal.restoreEntry(id);
    expect(await listEntries(services)).toEqual([]);
  });

  test('deleting again does not postpone the purge', async () => {
    await resumeAppAt('2027-02-01T09:00');
    await services.journal.deleteEntry(id);
    await resumeAppAt('2027-02-10T09:00');
    expect(await listDeletedEntries(services)).toEqual([]);
  });

  test('an entry deleted while the clock was set back survives its correction', async () => {
    await services.journal.restoreEntry(id);
    await resumeAppAt('2020-01-01T09:00');
    await services.journal.deleteEntry(id);
    await resumeAppAt('2027-01-11T09:00');
    expect(await listDeletedEntries(services)).toMatchObject([{ id, body: 'Private' }]);
  });

  test('a clock that moves backwards purges nothing', async () => {
    await resumeAppAt('2026-06-01T09:00');
    expect(await listDeletedEntries(services)).toMatchObject([{ id, body: 'Private' }]);
  });
});

describe('paging', () => {
  async function collectPages(loadPage) {
    const entries = [];
    let page;
    do {
      page = await loadPage({ after: entries.at(-1), limit: 3 });
      entries.push(...page);
    } while (page.length > 0);
    return entries;
  }

  beforeEach(async () => {
    for (const day of ['03', '01', '02', '02', '02', '02', '04']) {
      setLocalTime(`2027-01-${day}T09:00`);
      await addEntry(services, day);
    }
  });

  test('pages list every entry once, newest first, also with equal timestamps', async () => {
    const entries = await collectPages((page) => services.journal.listEntries({}, page));
    expect(entries.map(({ body }) => body)).toEqual(['04', '03', '02', '02', '02', '02', '01']);
    expect(new Set(entries.map(({ id }) => id)).size).toBe(7);
  });

  test('pages list every deleted entry once', async () => {
    const ids = (await listEntries(services)).map(({ id }) => id);
    for (const id of ids) await services.journal.deleteEntry(id);
    const entries = await collectPages(services.journal.listDeletedEntries);
    expect(entries.map(({ id }) => id).sort()).toEqual(ids.sort());
  });
});

test.each([
  ['  #Family   time ', 'Family time'],
  ['oracion', 'Oración'],
  ['Jo\0b', 'Job'],
])('the typed tag %j becomes %j', (input, expectedTag) => {
  expect(normalizeTag(input, ['Oración'])).toBe(expectedTag);
});
