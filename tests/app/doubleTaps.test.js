import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { DEFAULT_TODAY } from '../support/clock';
import { pressControlTwice } from '../support/doubleTap';
import { launchApp, listLogs, pressControl, runInApp, waitForTime } from '../support/renderApp';

test.each([
  { url: '/', name: 'I feel anxious' },
  { url: '/', name: '1-min breath' },
  { url: '/', name: /min read$/ },
  { url: '/breathe', name: 'Begin' },
  { url: '/progress', name: 'Session history' },
  { url: '/anxious', name: 'Get help now' },
])('$name opens one screen', async ({ url, name }) => {
  await launchApp({ url });

  await pressControlTwice(name);
  await runInApp(router.back);

  expect(screen).toHavePathname(url);
});

test('Back closes one screen', async () => {
  await launchApp({ url: '/anxious' });
  await pressControl('Get help now');

  await pressControlTwice('Back');

  expect(screen).toHavePathname('/anxious');
});

test('End session returns to the Breathe tab', async () => {
  await launchApp({ url: '/breathe' });
  await pressControl('Begin');

  await pressControlTwice('End session');

  expect(screen).toHavePathname('/breathe');
});

test('the action of an empty state opens its tab', async () => {
  await launchApp({ url: '/favorites' });

  await pressControlTwice('See today’s verse');

  expect(screen).toHavePathname('/');
});

test('Mark complete writes one log', async () => {
  const { services } = await launchApp({ url: `/devotional/${DEFAULT_TODAY}` });

  await pressControlTwice('Mark complete');

  expect(await listLogs(services)).toHaveLength(1);
});

test('the heart adds the favorite', async () => {
  await launchApp();

  await pressControlTwice(/^Favorite/, 'checkbox');

  expect(screen.getByRole('checkbox', { name: /^Favorite/ })).toBeChecked();
});

test('Share image opens one share sheet', async () => {
  const { phone } = await launchApp();
  await pressControl('Share verse');

  await pressControlTwice('Share image');

  expect(phone.sharing.shares).toHaveLength(1);
});

test('Skip advances one step', async () => {
  await launchApp({ url: '/anxious' });

  await pressControlTwice('Skip');

  expect(screen.getByText('Step 2 · Breathe')).toBeOnTheScreen();
});

test('Pause counts the played time once', async () => {
  await launchApp({ url: '/breathe/session?pattern=calm&minutes=1' });
  await waitForTime(5000);

  await pressControlTwice('Pause');

  expect(screen.getByText('Breath 1 of 3 · 0:52 left')).toBeOnTheScreen();
});
