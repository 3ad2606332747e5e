import { screen } from 'expo-router/testing-library';
import { Dimensions, StyleSheet } from 'react-native';

import { TEXT_SCALES } from '../../src/domain/settings';
import { colorsByScheme } from '../../src/theme/colors';
import { pressControlTwice } from '../support/doubleTap';
import { createFakeBackupServer } from '../support/fakeBackupServer';
import { listDeletedPaths } from '../support/fakeServer';
import { addEntry, signIn } from '../support/journal';
import { createPhone } from '../support/phone';
import { launchApp, pressControl, runInApp } from '../support/renderApp';

const launchSettings = () => launchApp({ url: '/settings' });
const getStyle = (element) => StyleSheet.flatten(element.props.style);

async function chooseOption(rowName, optionName) {
  await pressControl(new RegExp(`^${rowName},`));
  await pressControl(optionName, 'radio');
}

describe('preferences', () => {
  // The preset's system font scale is 2, at which most text is already at its size limit.
  beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

  /** The font size of each text and input on the screen, without the icon font's glyphs. */
  function listFontSizes() {
    return screen.root
      .findAll(({ type }) => type === 'Text' || type === 'TextInput')
      .map(getStyle)
      .filter((style) => /^(Inter|Literata)/.test(style?.fontFamily))
      .map(({ fontSize }) => fontSize);
  }

  test.each(['/', '/library', '/breathe', '/journal/new', '/progress', '/reminders', '/settings'])(
    'the text size applies to every text at %s',
    async (url) => {
      const { services } = await launchApp({ url });
      const defaultSizes = listFontSizes();

      await runInApp(() => services.settings.updateSettings({ textScale: TEXT_SCALES.small }));

      expect(defaultSizes).not.toEqual([]);
      expect(listFontSizes()).toEqual(
        defaultSizes.map((size) => expect.closeTo(size * TEXT_SCALES.small)),
      );
    },
  );

  test('the text size is kept after a relaunch', async () => {
    const { app, phone } = await launchSettings();
    await chooseOption('Text size', 'Largest');
    app.unmount();

    await launchApp({ phone, url: '/settings' });

    expect(screen.getByRole('button', { name: 'Text size, Largest' })).toBeOnTheScreen();
  });

  test('the theme applies to the app and to system dialogs', async () => {
    const { phone } = await launchSettings();

    await chooseOption('Theme', 'Dark');

    expect(getStyle(screen.getByText('Theme')).color).toBe(colorsByScheme.dark.heading);
    expect(phone.display.colorScheme).toBe('dark');
  });

  test('the session length is the initial length of a breathing session', async () => {
    await launchSettings();

    await chooseOption('Session length', '10 minutes');
    await pressControl('Back');
    await pressControl('Breathe', 'tab');

    expect(screen.getByText('10 minutes')).toBeOnTheScreen();
  });

  test('the haptics switch is the default of a breathing session', async () => {
    const { phone } = await launchSettings();

    await pressControl('Haptics', 'switch');
    await pressControl('Back');
    await pressControl('Breathe', 'tab');
    await pressControl('Begin');

    expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
    expect(phone.haptics.tickCount).toBe(0);
  });
});

test.each([
  [/^Reminders/, '/reminders'],
  [/^Downloads/, '/downloads'],
  [/^Crisis help/, '/help'],
  [/^About Stillbrook/, '/about'],
])('a double tap on the row %s opens %s once', async (name, pathname) => {
  const { app } = await launchSettings();

  await pressControlTwice(name);
  expect(app.getPathname()).toBe(pathname);
  await pressControl('Back');

  expect(app.getPathname()).toBe('/settings');
});

describe('Delete all data', () => {
  async function openConfirmation({ isSignedIn }) {
    const phone = createPhone({ server: createFakeBackupServer() });
    const launched = await launchApp({ phone, url: '/settings' });
    await runInApp(async () => {
      await addEntry(launched.services, 'A private thought');
      if (isSignedIn) await signIn(launched.services);
    });
    await pressControl('Delete all data');
    return launched;
  }

  test('returns to onboarding, and then to an empty journal', async () => {
    const { app } = await openConfirmation({ isSignedIn: false });

    await pressControl('Delete everything');
    expect(app.getPathname()).toBe('/onboarding');
    for (const name of ['Skip', 'Continue', 'Not now']) await pressControl(name);
    await pressControl('Journal', 'tab');

    expect(screen.getByText('Your reflections will appear here.')).toBeOnTheScreen();
  });

  test('Cancel deletes nothing', async () => {
    const { services } = await openConfirmation({ isSignedIn: false });

    await pressControl('Cancel');

    expect(await services.journal.countEntries()).toBe(1);
  });

  test('does not mention a backup when signed out', async () => {
    await openConfirmation({ isSignedIn: false });

    expect(screen.queryByText('Delete my backup too')).not.toBeOnTheScreen();
  });

  test('warns when the backup lacks an entry', async () => {
    const { phone, services } = await openConfirmation({ isSignedIn: true });
    expect(screen.queryByText(/isn’t backed up yet/)).not.toBeOnTheScreen();

    await runInApp(() => phone.network.setOnline(false));
    await runInApp(() => addEntry(services, 'Written offline'));

    expect(screen.getByText(/isn’t backed up yet/)).toBeOnTheScreen();
  });

  test('keeps the backup by default', async () => {
    const { phone } = await openConfirmation({ isSignedIn: true });

    await pressControl('Delete everything');

    expect(listDeletedPaths(phone.server)).toEqual(['/auth/session']);
  });

  test('deletes the backup once on a double tap', async () => {
    const { app, phone } = await openConfirmation({ isSignedIn: true });
    await pressControl('Delete my backup too', 'switch');

    await pressControlTwice('Delete everything');

    expect(listDeletedPaths(phone.server)).toEqual(['/account']);
    expect(app.getPathname()).toBe('/onboarding');
  });

  test('offline with the backup, says why it failed and keeps the journal', async () => {
    const { phone, services } = await openConfirmation({ isSignedIn: true });
    await runInApp(() => phone.network.setOnline(false));
    await pressControl('Delete my backup too', 'switch');

    await pressControl('Delete everything');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach its server/);
    expect(await services.journal.countEntries()).toBe(1);
  });
});
