const { AxeBuilder } = require('@axe-core/playwright');
const { expect, test } = require('@playwright/test');

const scenarios = require('./screens');
const { runScenario, VARIANTS } = require('./screens/variants');
const {
  findClippedText,
  findSmallTargets,
  findUnreachableControls,
} = require('./support/layoutChecks');

/** Colors are measured after a sheet has faded in. */
const SETTLE_MS = 400;

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // This rule is about the Tab key in a browser. A phone's screen reader scrolls any region.
    .disableRules(['scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`));
}

function testEveryScreen(description, variant, findProblems) {
  for (const [scenarioName, scenario] of Object.entries(scenarios)) {
    test(`${scenarioName}: ${description}`, async ({ page }) => {
      await runScenario(page, scenario, variant, async (stateName) => {
        await page.waitForTimeout(SETTLE_MS);
        expect.soft(await findProblems(page), stateName).toEqual([]);
      });
    });
  }
}

testEveryScreen(
  'axe finds nothing serious, and every target is 44 pt',
  VARIANTS.light,
  async (page) => [
    ...(await findSeriousViolations(page)),
    ...(await page.evaluate(findSmallTargets)),
  ],
);

testEveryScreen(
  'the largest text wraps at 320 × 568, and every control can be reached',
  VARIANTS.large,
  async (page) => [
    ...(await page.evaluate(findClippedText)),
    ...(await page.evaluate(findUnreachableControls)),
  ],
);
