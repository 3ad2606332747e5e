const { expect, test: baseTest } = require('@playwright/test');

const { createAppDriver, createEmail } = require('./support/app');

const BACKUP_URL = /\/backup\/journal/;

/** `openPhone(email)` launches the app with storage of its own, and signs in if `email` is given. */
const test = baseTest.extend({
  async openPhone({ browser }, provideFixture) {
    const contexts = [];
    await provideFixture(async (email) => {
      const context = await browser.newContext();
      contexts.push(context);
      const phone = createAppDriver(await context.newPage());
      await phone.launch({ settings: { onboarded: true } });
      await phone.page.goto('/journal');
      await expect(phone.getControl('New entry')).toBeVisible();
      if (email) await signInAndOpenJournal(phone, email);
      return phone;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

async function signInAndOpenJournal(phone, email) {
  await phone.openTab('Today');
  await phone.signIn(email);
  await phone.expectText('Journal backed up');
  await phone.press('Back');
  await phone.press('Back');
  await phone.openTab('Journal');
}

async function saveBody(phone, editorControlName, body) {
  await phone.press(editorControlName);
  await phone.type('Your reflection', body);
  await phone.press('Save');
  await expect(phone.getControl('Your reflection', 'textbox')).toBeHidden();
}

const listEntries = (phone) =>
  phone.callServices(async ({ journal }) =>
    (await journal.listEntries({}, { limit: 1000 })).map(({ id, body }) => ({ id, body })),
  );

const listBodies = async (phone) => (await listEntries(phone)).map(({ body }) => body).sort();

const countPendingEntries = (phone) =>
  phone.callServices(async ({ backup }) => (await backup.getSummary()).pendingCount);

test('an entry written on one phone is restored on a second after sign-in by emailed code', async ({
  openPhone,
}) => {
  const email = createEmail();
  const firstPhone = await openPhone();
  await saveBody(firstPhone, 'New entry', 'Oración por José 🙏🏽\n主の祈り');
  await signInAndOpenJournal(firstPhone, email);

  const secondPhone = await openPhone(email);

  await secondPhone.expectText('Oración por José 🙏🏽 主の祈り');
  expect(await listEntries(secondPhone)).toEqual(await listEntries(firstPhone));
});

test('a live update shows a new entry on another open phone', async ({ openPhone }) => {
  const email = createEmail();
  const firstPhone = await openPhone(email);
  const secondPhone = await openPhone(email);

  await saveBody(firstPhone, 'New entry', 'Rain on the roof.');

  await secondPhone.expectText('Rain on the roof.');
});

test('two offline edits of one entry keep both texts on both phones', async ({ openPhone }) => {
  const email = createEmail();
  const phones = [await openPhone(email), await openPhone(email)];
  await saveBody(phones[0], 'New entry', 'Original text');
  await phones[1].expectText('Original text');

  for (const phone of phones) await phone.setServerMode('offline');
  await saveBody(phones[0], /Original text/, 'First edit');
  await saveBody(phones[1], /Original text/, 'Second edit');
  await Promise.all(phones.map((phone) => phone.setServerMode('server')));

  for (const phone of phones) {
    await expect.poll(() => listBodies(phone)).toEqual(['First edit', 'Second edit']);
  }
});

test('a backup of 450 entries survives a server outage, with none lost or duplicated', async ({
  openPhone,
}) => {
  const email = createEmail();
  const phone = await openPhone();
  await phone.addDemoData({ entryCount: 450, logCount: 0 });

  // The server stores the second batch, but its reply and every later request are lost.
  let uploadCount = 0;
  await phone.page.route(BACKUP_URL, async (route) => {
    if (uploadCount === 2) return route.abort();
    if (route.request().method() === 'PUT') uploadCount += 1;
    if (uploadCount < 2) return route.continue();
    await route.fetch();
    return route.abort();
  });
  await phone.openTab('Today');
  await phone.signIn(email);
  await phone.expectText('Your entries are safe on this phone');
  expect(await countPendingEntries(phone)).toBe(250);

  await phone.page.unroute(BACKUP_URL);
  await phone.press('Back up now');
  await phone.expectText('Journal backed up');

  const restoredEntries = await listEntries(await openPhone(email));
  expect(restoredEntries).toHaveLength(450);
  expect(restoredEntries).toEqual(await listEntries(phone));
});
