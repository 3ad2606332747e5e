import { addLocalDays } from '../../src/domain/localDate';
import { selectWidgetVerse } from '../../src/domain/widgetVerses';
import { createServices } from '../../src/services/createServices';
import { advanceTime, setLocalTime } from '../support/clock';
import { createPhone, startServices } from '../support/phone';

/** The verse of day N after `firstDate` has the reference "Psalm 119:N+1". */
function createPhoneWithVerses(firstDate, dayCount) {
  const phone = createPhone();
  const verses = Array.from({ length: dayCount }, (_, index) => {
    const date = addLocalDays(firstDate, index);
    const reference = `Psalm 119:${index + 1}`;
    return { id: `verse-${date}`, date, reference, text: `Text ${index + 1}`, translation: 'WEB' };
  });
  phone.server.publishCatalog({ verses });
  return phone;
}

describe('with verses cached to January 11 and the app last opened on January 9', () => {
  let phone;

  beforeEach(async () => {
    setLocalTime('2027-01-09T12:00');
    phone = createPhoneWithVerses('2027-01-09', 3);
    (await startServices(phone)).stopAll();
  });

  test('January 10 shows its own verse', () => {
    expect(selectWidgetVerse(phone.widgets.verses, '2027-01-10')).toMatchObject({
      reference: 'Psalm 119:2',
      isFallback: false,
    });
  });

  test("January 12 shows January 11's verse with its date", () => {
    expect(selectWidgetVerse(phone.widgets.verses, '2027-01-12')).toMatchObject({
      reference: 'Psalm 119:3',
      dateLabel: 'Jan 11',
      isFallback: true,
    });
  });

  test('the headless task still finds the last verse a month later', async () => {
    setLocalTime('2027-02-12T00:10');
    createServices(phone).widgetSync.registerHeadlessTask();

    expect(await phone.widgets.listVersesHeadless()).toMatchObject([{ date: '2027-01-11' }]);
  });
});

test('the widgets get the verses of at least the next 30 days', async () => {
  const phone = createPhoneWithVerses('2026-12-11', 211);

  await startServices(phone);

  const upcomingDates = Array.from({ length: 31 }, (_, days) => addLocalDays('2027-01-10', days));
  expect(phone.widgets.verses.map(({ date }) => date)).toEqual(
    expect.arrayContaining(upcomingDates),
  );
});

test('the widgets have a verse when travel moves the date back a day', async () => {
  const phone = createPhoneWithVerses('2027-01-01', 20);

  await startServices(phone);

  expect(selectWidgetVerse(phone.widgets.verses, '2027-01-09').date).toBe('2027-01-09');
});

test('the widgets have no verse before the first catalog load', async () => {
  const phone = createPhone();
  phone.network.setOnline(false);

  await startServices(phone);

  expect(phone.widgets.verses).toEqual([]);
});

test('a corrected verse reaches the widgets', async () => {
  const phone = createPhoneWithVerses('2027-01-10', 1);
  const services = await startServices(phone);
  const [verse] = phone.server.catalog.verses;
  phone.server.publishCatalog({ verses: [{ ...verse, reference: 'Psalm 23:1-2' }] });

  await services.catalogSync.syncCatalog();
  await advanceTime();

  expect(phone.widgets.verses).toMatchObject([{ reference: 'Psalm 23:1–2' }]);
});

test('Delete all data clears the widgets', async () => {
  const phone = createPhone();
  const services = await startServices(phone);
  expect(phone.widgets.verses).not.toEqual([]);
  phone.network.setOnline(false);

  await services.dataDeletion.deleteAllData({ includesBackup: false });

  expect(phone.widgets.verses).toEqual([]);
});
