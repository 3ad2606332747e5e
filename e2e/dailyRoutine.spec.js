const { expect, test } = require('@playwright/test');

const { createAppDriver } = require('./support/app');
const { serverUrls } = require('./support/environment');

test('a first launch leads through the verse, the devotional and a breath to a streak of 1', async ({
  page,
  request,
}) => {
  const catalog = await (await request.get(`${serverUrls.apiUrl}/catalog`)).json();
  const today = new Date().toLocaleDateString('en-CA');
  const verse = catalog.verses.find(({ date }) => date === today);
  const devotional = catalog.devotionals.find(({ date }) => date === today);
  const app = createAppDriver(page);
  await app.launch({ time: '09:00' });

  await app.press('Skip');
  await app.press('1 minute', 'radio');
  await app.press('Continue');
  await app.press('Not now');
  await app.expectText(verse.text);
  await expect(app.getControl(/^0 day streak/)).toBeVisible();

  await app.getText(devotional.title).click();
  await app.expectText(devotional.actionStep);
  await app.press('Back');

  await app.press('1-min breath');
  await app.expectText('Breathe in');
  await page.clock.fastForward(57_000);
  await app.press('Skip rating');
  await expect(app.getControl('1 day streak')).toBeVisible();

  await page.reload();
  await expect(app.getControl('1 day streak')).toBeVisible();
});
