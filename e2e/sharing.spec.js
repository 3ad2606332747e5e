const fs = require('node:fs');
const path = require('node:path');
const { expect, test } = require('@playwright/test');
const { parse } = require('yaml');

const { createAppDriver } = require('./support/app');
const { serverUrls } = require('./support/environment');

const DEVOTIONALS_DIRECTORY = path.join(__dirname, '../catalog/devotionals');
const LARGEST_TEXT_SCALE = 1.3;

function findLongestPassage() {
  return fs
    .readdirSync(DEVOTIONALS_DIRECTORY)
    .flatMap((name) => parse(fs.readFileSync(path.join(DEVOTIONALS_DIRECTORY, name), 'utf8')))
    .sort((first, second) => second.passageText.length - first.passageText.length)[0];
}

/** Opens the share preview of today's devotional, whose passage is the longest of the year. */
async function openLongestPassagePreview(page) {
  const { title, passageRef, passageText } = findLongestPassage();
  await page.route(`${serverUrls.apiUrl}/catalog`, async (route) => {
    const response = await route.fetch();
    const catalog = await response.json();
    catalog.devotionals.forEach((devotional) =>
      Object.assign(devotional, { title, passageRef, passageText }),
    );
    await route.fulfill({ response, json: catalog });
  });
  const app = createAppDriver(page);
  await app.launch({ settings: { onboarded: true } });
  await app.press(/min read/);
  await app.press('Share devotional');
  return app;
}

/** Returns the PNG that "Share image" saves. */
async function captureImage(app) {
  const download = app.page.waitForEvent('download');
  await app.press('Share image');
  return fs.readFileSync(await (await download).path());
}

/** The dimensions are the first two fields of a PNG's IHDR chunk. */
const getImageSize = (png) => ({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) });

test.use({ viewport: { width: 320, height: 568 } });

test('the longest passage lies inside the shared card, above the landscape', async ({ page }) => {
  await openLongestPassagePreview(page);

  const signature = page.getByRole('dialog').getByText('Stillbrook', { exact: true }).first();
  const { card, landscape, texts } = await signature.evaluate(({ parentElement: footer }) => {
    const getBox = (element) => element.getBoundingClientRect().toJSON();
    return {
      card: getBox(footer.parentElement),
      landscape: getBox(footer),
      texts: [...footer.previousElementSibling.children].map(getBox),
    };
  });

  expect(texts).toHaveLength(3);
  for (const text of texts) {
    expect(text.left).toBeGreaterThan(card.left);
    expect(text.right).toBeLessThan(card.right);
    expect(text.top).toBeGreaterThan(card.top);
    expect(Math.floor(text.bottom)).toBeLessThanOrEqual(landscape.top);
  }
});

test('the image of the longest passage is 1080 px wide, and the same size at any text size', async ({
  page,
}) => {
  const app = await openLongestPassagePreview(page);
  const defaultSize = getImageSize(await captureImage(app));

  await app.callServices(
    ({ settings }, textScale) => settings.updateSettings({ textScale }),
    LARGEST_TEXT_SCALE,
  );
  const largestSize = getImageSize(await captureImage(app));

  expect(defaultSize.width).toBe(1080);
  expect(largestSize).toEqual(defaultSize);
});
