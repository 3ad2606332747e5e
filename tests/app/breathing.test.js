import { screen } from 'expo-router/testing-library';

import { launchApp, listLogs, pressControl, waitForTime } from '../support/renderApp';

test('acceptance check 2: one minute of Calm runs 3 cycles in 57 s, with a tick per phase and a completed log', async () => {
  const { phone, services } = await launchApp({
    url: '/breathe',
    settings: { onboarded: true, sessionLengthMin: 1 },
  });
  await pressControl('Calm 4-7-8', 'radio');
  await pressControl('Begin');

  await waitForTime(56_000);
  expect(screen.getByText('Breath 3 of 3 · 0:01 left')).toBeOnTheScreen();
  await waitForTime(1000);

  expect(screen.getByText('Go in peace')).toBeOnTheScreen();
  expect(phone.haptics.tickCount).toBe(9);
  expect(await listLogs(services)).toMatchObject([
    { kind: 'breathing', durationSec: 57, completed: true },
  ]);
  expect(phone.reportedErrors).toEqual([]);
});
