const { randomUUID } = require('node:crypto');
const fs = require('node:fs');
const path = require('node:path');
const { expect } = require('@playwright/test');

const { MAIL_DIRECTORY, serverUrls } = require('./environment');

const createEmail = () => `${randomUUID().slice(0, 8)}@example.com`;

/** Waits for the sign-in mail to `email`, removes it from the inbox and returns its code. */
async function readEmailedCode(email) {
  const messagePath = path.join(MAIL_DIRECTORY, encodeURIComponent(email));
  const findCode = () =>
    fs.existsSync(messagePath) &&
    fs.readFileSync(messagePath, 'utf8').match(/code is (\d{6})/)?.[1];
  await expect.poll(findCode).toBeTruthy();
  const code = findCode();
  fs.rmSync(messagePath);
  return code;
}

/** Drives the app in `page` by roles and names, as a user does. */
function createAppDriver(page) {
  const getControl = (name, role = 'button') =>
    page
      .getByRole(role, { name, exact: typeof name === 'string' })
      .filter({ visible: true })
      .last();
  const getText = (text) => page.getByText(text).filter({ visible: true }).last();

  /** Calls `task(services, argument)` in the page. */
  const callServices = (task, argument) =>
    page.evaluate(`(${task})(stillbrookDev.services, ${JSON.stringify(argument)})`);

  const driver = {
    page,
    getControl,
    getText,
    callServices,
    press: (name, role) => getControl(name, role).click(),
    openTab: (name) => getControl(name, 'tab').click(),
    type: (name, text) => getControl(name, 'textbox').fill(text),
    expectText: (text) => expect(getText(text)).toBeVisible(),
    addDemoData: (counts) => page.evaluate((value) => stillbrookDev.addDemoData(value), counts),
    setServerMode: (mode) =>
      callServices(({ device }, value) => device.serverModeStore.setState({ mode: value }), mode),

    /**
     * Loads the app for the first time, and stores `settings`. `serverMode` is a key of the dev
     * entry's `SERVER_MODES`. With `time` (`HH:mm` today), the test controls the page's clock.
     */
    async launch({ url = '/', settings, serverMode, time } = {}) {
      if (time)
        await page.clock.install({ time: new Date(`${new Date().toDateString()} ${time}`) });
      await page.addInitScript(
        (options) => {
          globalThis.stillbrookOptions = { ...options, ...globalThis.stillbrookOptions };
        },
        { serverUrls, serverMode, hidesPanel: true },
      );
      await page.goto(url);
      if (settings)
        await callServices((services, value) => services.settings.updateSettings(value), settings);
    },

    async signIn(email) {
      await driver.press('Settings');
      await driver.press(/^Back up your journal/);
      await driver.type('Email address', email);
      await driver.press('Send code');
      await driver.type('Six-digit code', await readEmailedCode(email));
    },
  };
  return driver;
}

module.exports = { createAppDriver, createEmail, readEmailedCode };
