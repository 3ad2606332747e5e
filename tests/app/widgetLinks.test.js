// The test library must load first, because it mocks a module that the router imports.
import { screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import { Linking } from 'react-native';

import { redirectSystemPath } from '../../app/+native-intent';
import { WIDGET_LINKS } from '../../src/domain/widgetVerses';
import { launchApp, pressControl, runInApp, waitForTime } from '../support/renderApp';

/** Launches as a phone does. The router's `url` option is its web route, which drops a link's host. */
function launchFromLink(link) {
  // iOS reads the launch link from expo-linking, and Android from React Native.
  jest.spyOn(require('expo-linking'), 'getLinkingURL').mockReturnValue(link);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  return launchApp({ url: null });
}

describe('from a cold start', () => {
  test('the widget itself opens Today', async () => {
    const { app } = await launchFromLink(WIDGET_LINKS.today);

    expect(app.getPathname()).toBe('/');
    expect(screen.getByRole('button', { name: /I feel anxious/ })).toBeOnTheScreen();
  });

  test('Breathe starts one minute of Calm', async () => {
    await launchFromLink(WIDGET_LINKS.breathe);

    expect(screen.getByText('Breath 1 of 3 · 0:57 left')).toBeOnTheScreen();
  });

  test('Anxious opens the first step', async () => {
    await launchFromLink(WIDGET_LINKS.anxious);

    expect(screen.getByText('Stop for a moment')).toBeOnTheScreen();
  });

  test.each([
    ['breathe', 'End session'],
    ['anxious', 'Close'],
  ])('closing the %s screen lands on Today', async (name, closeLabel) => {
    const { app } = await launchFromLink(WIDGET_LINKS[name]);

    await pressControl(closeLabel);

    expect(app.getPathname()).toBe('/');
  });

  test.each(['pattern=unknown&minutes=1', 'pattern=calm&minutes=99', 'minutes=soon', ''])(
    'the parameters "%s" fall back to one minute of Calm',
    async (parameters) => {
      await launchFromLink(`stillbrook://breathe/session?${parameters}`);

      expect(screen.getByText('Breath 1 of 3 · 0:57 left')).toBeOnTheScreen();
    },
  );
});

describe('while the linked screen is still open', () => {
  /** The router's test library mocks the link listener, so this takes the listener's two steps. */
  function openLink(link) {
    const path = redirectSystemPath({ path: link, initial: false });
    return runInApp(() => router.navigate(path.replace('stillbrook:/', '')));
  }

  test('Breathe starts a new session after a finished one', async () => {
    await launchFromLink(WIDGET_LINKS.breathe);
    await waitForTime(57_000);

    await openLink(WIDGET_LINKS.breathe);

    expect(screen.getByText('Breath 1 of 3 · 0:57 left')).toBeOnTheScreen();
  });

  test('Anxious returns to the first step', async () => {
    await launchFromLink(WIDGET_LINKS.anxious);
    await pressControl('Skip');

    await openLink(WIDGET_LINKS.anxious);

    expect(screen.getByText('Stop for a moment')).toBeOnTheScreen();
  });
});
