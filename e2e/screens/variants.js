const { createAppDriver } = require('../support/app');

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  textScale: 1,
};

const VARIANTS = {
  light: { ...PHONE, colorScheme: 'light' },
  dark: { ...PHONE, colorScheme: 'dark' },
  // A browser has no system font scale, so this is the app's largest size (1.3) times 2.
  large: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20 },
    textScale: 2.6,
    colorScheme: 'light',
  },
};

/** Runs `scenario` in `variant`. It calls `capture(name)` at each screen or state that it reaches. */
async function runScenario(page, scenario, variant, capture) {
  const { viewport, insets, colorScheme, textScale } = variant;
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });

  const app = createAppDriver(page);
  const launch = (options) =>
    app.launch({
      time: '09:41',
      ...options,
      settings: { onboarded: true, textScale, ...options?.settings },
    });
  await scenario({ ...app, launch, capture });
}

module.exports = { runScenario, VARIANTS };
