import { addDemoData } from '../../dev/demoData';
import { setLocalTime } from '../support/clock';
import { addEntry } from '../support/journal';
import { startServices } from '../support/phone';

let services;

beforeEach(async () => {
  services = await startServices();
});

async function exportFile() {
  await services.journalExport.exportJournal();
  return services.device.sharing.shares[0];
}

test('the file lists entries oldest first, with local time, prompt and tags', async () => {
  setLocalTime('2027-01-08T23:30');
  await addEntry(services, 'Older', { promptText: 'Why?', tags: ['Growth', 'Prayer'] });
  setLocalTime('2027-01-09T23:30');
  await addEntry(services, 'Newer');

  const { fileName, text } = await exportFile();

  expect(fileName).toBe('stillbrook-journal-2027-01-09.txt');
  expect(text).toMatch(/January 8, 2027.*11:30\sPM\nPrompt: Why\?\nTags: Growth, Prayer\n\nOlder/);
  expect(text).toMatch(/Older[^]*January 9, 2027.*\n\nNewer\n$/);
});

test('markup, placeholders and any script are exported as typed', async () => {
  const body = '<b>&amp;</b> {{count}} $t(tabs.journal) $& =1+1\n\t👨‍👩‍👧 主の祈り Jose\u0301';
  await addEntry(services, body, { tags: ['<i>{{x}}'] });
  expect((await exportFile()).text).toContain(`Tags: <i>{{x}}\n\n${body}`);
});

test('a deleted entry is not exported', async () => {
  await addEntry(services, 'Kept');
  await services.journal.deleteEntry(await addEntry(services, 'Removed'));
  expect((await exportFile()).text).not.toContain('Removed');
});

test('a journal of several pages is exported whole', async () => {
  await addDemoData(services, { entryCount: 501, logCount: 0 });
  expect((await exportFile()).text.match(/^Tags: /gm)).toHaveLength(501);
});

test('an empty journal is refused', async () => {
  await expect(exportFile()).rejects.toMatchObject({ code: 'journal_empty' });
});
