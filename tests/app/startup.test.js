import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { migrations } from '../../src/db/migrations';
import { createServices } from '../../src/services/createServices';
import { createPhone } from '../support/phone';
import { launchApp, pressControl, runInApp } from '../support/renderApp';

const FAILURE_TITLE = 'Let’s try that again';

async function finishOnboarding() {
  await pressControl('Skip');
  await pressControl('5 minutes', 'radio');
  await pressControl('Continue');
  await pressControl('Not now');
}

afterEach(() => jest.restoreAllMocks());

describe('onboarding', () => {
  test('a first launch shows three cards, then asks for the session length', async () => {
    await launchApp({ settings: null });

    for (const name of ['Be still with God', 'Rest in Scripture', 'Keep a gentle rhythm']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
      await pressControl('Continue');
    }

    expect(screen.getByRole('heading', { name: 'How long feels right?' })).toBeOnTheScreen();
  });

  test('the chosen session length is stored', async () => {
    const { services } = await launchApp({ settings: null });

    await finishOnboarding();

    expect(await services.settings.getSettings()).toMatchObject({ sessionLengthMin: 5 });
  });

  test('it ends on Today, with no screen to go back to', async () => {
    await launchApp({ settings: null });

    await finishOnboarding();

    expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test.each(['/', '/onboarding'])('a later launch at %s opens Today', async (url) => {
    const { app, phone } = await launchApp({ settings: null });
    await finishOnboarding();
    app.unmount();

    await launchApp({ phone, url, settings: null });

    expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a failed migration shows the failure screen, and Try again starts the app', async () => {
    const phone = createPhone();
    await phone.connection.execAsync('CREATE TABLE favorites (id)');
    await launchApp({ phone, settings: null });
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();

    await phone.connection.execAsync('DROP TABLE favorites');
    await pressControl('Try again');

    expect(screen).toHavePathname('/onboarding');
  });

  test('a database from a newer app asks for an update', async () => {
    const phone = createPhone();
    await phone.connection.execAsync(`PRAGMA user_version = ${migrations.length + 1}`);

    await launchApp({ phone, settings: null });

    expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
  });

  test('a failed read shows an error state, and Try again loads the screen', async () => {
    const { services } = await launchApp();
    await services.database.exec('ALTER TABLE session_logs RENAME TO unavailable');
    await runInApp(() => router.navigate('/history'));
    expect(screen.getByText('This didn’t load')).toBeOnTheScreen();

    await services.database.exec('ALTER TABLE unavailable RENAME TO session_logs');
    await pressControl('Try again');

    expect(screen.getByText('Your sessions will appear here.')).toBeOnTheScreen();
  });

  test('a render error shows the failure screen, and Try again returns to Today', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const phone = createPhone();
    await createServices(phone).favorites.setFavorite('verse', { id: 'without-fields' }, true);
    await launchApp({ phone });

    await runInApp(() => router.navigate('/favorites'));
    expect(screen.getByText(FAILURE_TITLE)).toBeOnTheScreen();
    await pressControl('Try again');

    expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
  });

  test('an unknown link shows the not-found screen, which leads to Today', async () => {
    await launchApp({ url: '/unknown/route' });
    expect(screen.getByText('This path ends here')).toBeOnTheScreen();

    await pressControl('Back to Today');

    expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
  });
});
