import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { WIDGET_LINKS } from '../../src/domain/widgetVerses';
import { launchApp, pressControl } from '../support/renderApp';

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
