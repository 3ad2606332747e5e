import { screen } from 'expo-router/testing-library';

import { launchApp, runInApp } from '../support/renderApp';

test('an open history shows a watch session as soon as it arrives', async () => {
  const { phone } = await launchApp({ url: '/history' });

  await runInApp(() => phone.watch.finishSession());

  expect(screen.getByText(/Calm/)).toBeOnTheScreen();
  expect(screen.getByText('Watch')).toBeOnTheScreen();
});
