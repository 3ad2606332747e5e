const { expect, test } = require('@playwright/test');

const { createAppDriver } = require('./support/app');
const { serverUrls } = require('./support/environment');

/** Opens the Library, and returns the driver and the published meditation of `durationSec`. */
async function openLibrary(page, durationSec) {
  const catalog = await (await page.request.get(`${serverUrls.apiUrl}/catalog`)).json();
  const meditation = catalog.meditations.find((item) => item.durationSec === durationSec);
  const app = createAppDriver(page);
  await app.launch({ settings: { onboarded: true } });
  await app.openTab('Library');
  await app.press('Search', 'checkbox');
  await app.getControl('Search meditations', 'searchbox').fill(meditation.title);
  const startMeditation = () => app.press(new RegExp(`^${meditation.title}, `));
  return { app, meditation, startMeditation };
}

async function waitForPosition(app, minSec) {
  const getPositionSec = () =>
    app.callServices(({ playback }) => playback.store.getState().positionSec);
  await expect.poll(getPositionSec, { intervals: [100] }).toBeGreaterThan(minSec);
}

test('a stream from the server plays, seeks and finishes, and its log leaves out the seeks', async ({
  page,
}) => {
  const { app, meditation, startMeditation } = await openLibrary(page, 60);
  const audioResponse = page.waitForResponse(`${serverUrls.apiUrl}${meditation.audioUrl}`);

  await startMeditation();
  expect((await audioResponse).status()).toBe(206);
  await waitForPosition(app, 1);
  await app.press('Forward 15 seconds');
  await app.press('Forward 15 seconds');
  await waitForPosition(app, 32);

  await app.press('Pause');
  const scrubber = app.getControl('Playback position', 'slider');
  const { width, height } = await scrubber.boundingBox();
  await scrubber.click({ position: { x: width * 0.93, y: height / 2 } });
  await waitForPosition(app, 52);
  await app.expectText(meditation.captions.at(-1).text);
  await app.press('Play');

  await app.expectText('Every moment counts');
  await app.press('Calm, 4 of 5', 'radio');
  await app.press('Done');
  const logs = await app.callServices(({ sessionLogs }) => sessionLogs.listLogs({ limit: 10 }));
  expect(logs).toMatchObject([{ refId: meditation.id, completed: false, moodAfter: 4 }]);
  expect(logs[0].durationSec).toBeGreaterThanOrEqual(3);
  expect(logs[0].durationSec).toBeLessThanOrEqual(30);
});

test('a download from the server plays with the network off', async ({ page, context }) => {
  const { app, meditation, startMeditation } = await openLibrary(page, 300);
  await startMeditation();
  await app.press(`Download ${meditation.title}`);
  await expect(app.getControl(`Remove download of ${meditation.title}`)).toBeVisible();
  await waitForPosition(app, 1);
  await app.press('End session');
  await app.press('Skip rating');

  await context.setOffline(true);
  await app.expectText(/^You’re offline/);
  await startMeditation();

  await waitForPosition(app, 2);
});
