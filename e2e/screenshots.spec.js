const { test } = require('@playwright/test');

const scenarios = require('./screens');
const { runScenario, VARIANTS } = require('./screens/variants');

/** Long enough for a sheet to open and for the data behind a screen to load. */
const SETTLE_MS = 700;

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  for (const [scenarioName, scenario] of Object.entries(scenarios)) {
    test(`${variantName} ${scenarioName}`, async ({ page }) => {
      await runScenario(page, scenario, variant, async (stateName) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: `screenshots/${variantName}/${scenarioName}-${stateName}.png`,
        });
      });
    });
  }
}
