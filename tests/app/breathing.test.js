import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setLocalTime } from '../support/clock';
import { createPhone } from '../support/phone';
import { launchApp, listLogs, pressControl, runInApp, waitForTime } from '../support/renderApp';

function launchSession({ pattern = 'calm', minutes = 1, ...options } = {}) {
  return launchApp({ url: `/breathe/session?pattern=${pattern}&minutes=${minutes}`, ...options });
}

const listAnnouncements = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

beforeEach(() => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  useReducedMotion.mockReturnValue(false);
});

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

test.each([
  { pattern: 'box', minutes: 1, durationSec: 48, tickCount: 12 },
  { pattern: 'simple', minutes: 10, durationSec: 600, tickCount: 120 },
])(
  '$pattern for $minutes min lasts $durationSec s with $tickCount ticks',
  async ({ pattern, minutes, durationSec, tickCount }) => {
    const { phone, services } = await launchSession({ pattern, minutes });

    await waitForTime(durationSec * 1000, 2000);

    expect(phone.haptics.tickCount).toBe(tickCount);
    expect(await listLogs(services)).toMatchObject([{ durationSec, completed: true }]);
  },
);

test('the length starts at the preferred length and stops at 10 minutes', async () => {
  await launchApp({ url: '/breathe', settings: { onboarded: true, sessionLengthMin: 10 } });

  expect(screen.getByText('10 minutes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'One minute longer' })).toBeDisabled();
});

describe('cues', () => {
  test.each([
    ['box', 15, ['Breathe in', 'Hold', 'Breathe out', 'Rest']],
    ['simple', 10, ['Breathe in', 'Breathe out', 'Breathe in']],
  ])('%s announces each phase above 0 s once', async (pattern, durationSec, expectedLabels) => {
    await launchSession({ pattern });

    await waitForTime(durationSec * 1000);

    expect(listAnnouncements()).toEqual(expectedLabels);
  });

  test('switching haptics off stops the ticks', async () => {
    const { phone } = await launchSession();

    await pressControl('Haptics', 'switch');
    await waitForTime(20_000);

    expect(phone.haptics.tickCount).toBe(1);
  });

  test('a haptics failure does not stop the session', async () => {
    const haptics = { playTick: () => Promise.reject(new Error('Haptics are unavailable.')) };
    await launchSession({ phone: createPhone({ haptics }) });

    await waitForTime(11_000);

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  test.each([
    [false, 0.72],
    [true, 1],
  ])('with Reduce Motion %s, the empty circle has scale %f', async (isReduced, expectedScale) => {
    useReducedMotion.mockReturnValue(isReduced);
    await launchSession();

    const scales = screen.root
      .findAll((node) => node.type === 'View')
      .flatMap((node) => StyleSheet.flatten(node.props.style)?.transform ?? [])
      .filter((transform) => 'scale' in transform);

    expect(scales).toEqual([{ scale: expectedScale }]);
  });
});

describe('clock', () => {
  test('Pause stops the clock, and Resume continues it', async () => {
    await launchSession();
    await waitForTime(5500, 500);

    await pressControl('Pause');
    await waitForTime(30_000, 10_000);
    await pressControl('Resume');
    await waitForTime(500);

    expect(screen.getByText('Breath 1 of 3 · 0:51 left')).toBeOnTheScreen();
  });

  test('the session pauses in the background and stays paused on return', async () => {
    const { phone } = await launchSession();
    await waitForTime(5000);

    await runInApp(() => phone.appState.setState('background'));
    await waitForTime(120_000, 60_000);
    await runInApp(() => phone.appState.setState('active'));

    expect(screen.getByText('Breath 1 of 3 · 0:52 left')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('a wall clock that moves backwards does not change the duration', async () => {
    const { services } = await launchSession();
    await waitForTime(20_000, 10_000);

    setLocalTime('2027-01-09T09:00');
    await waitForTime(37_000, 10_000);

    expect(await listLogs(services)).toMatchObject([
      { localDate: '2027-01-10', durationSec: 57, completed: true },
    ]);
  });
});

describe('keep-awake', () => {
  test('the screen stays on until the session ends', async () => {
    const { phone } = await launchSession();
    expect(phone.display.keepAwakeTags.size).toBe(1);

    await waitForTime(57_000, 19_000);

    expect(phone.display.keepAwakeTags.size).toBe(0);
  });

  test('the screen may turn off while the session is paused', async () => {
    const { phone } = await launchSession();

    await pressControl('Pause');

    expect(phone.display.keepAwakeTags.size).toBe(0);
  });
});

describe('ending', () => {
  test.each([
    [45, false],
    [46, true],
  ])('End session at %i of 57 s logs completed=%s', async (durationSec, completed) => {
    const { services } = await launchSession();
    await waitForTime(durationSec * 1000, 15_000);

    await pressControl('End session');

    expect(await listLogs(services)).toMatchObject([{ durationSec, completed }]);
  });

  test('system Back logs the played time', async () => {
    const { services } = await launchSession();
    await waitForTime(7000);

    await runInApp(router.back);

    expect(await listLogs(services)).toMatchObject([{ durationSec: 7, completed: false }]);
  });

  test('a mood rating is checked and stored on the same log', async () => {
    const { services } = await launchSession();
    await waitForTime(57_000, 19_000);

    await pressControl('Calm, 4 of 5', 'radio');

    expect(screen.getByRole('radio', { name: 'Calm, 4 of 5' })).toBeChecked();
    expect(await listLogs(services)).toMatchObject([{ moodAfter: 4 }]);
  });

  test('a finished quick breath returns to Today with a streak of 1', async () => {
    await launchApp();
    await pressControl('1-min breath');
    await waitForTime(57_000, 19_000);

    await pressControl('Skip rating');

    expect(screen.getByRole('button', { name: '1 day streak' })).toBeOnTheScreen();
  });
});

test('a log that cannot be written is reported to the user', async () => {
  const { services } = await launchApp({ url: '/breathe/session' });
  await services.database.exec('PRAGMA query_only = ON');

  await waitForTime(2000);

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t be saved/);
});
