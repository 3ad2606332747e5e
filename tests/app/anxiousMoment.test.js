import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import anxiousPrayers from '../../src/content/anxiousPrayers.json';
import { createPhone } from '../support/phone';
import { launchApp, listLogs, pressControl, runInApp, waitForTime } from '../support/renderApp';

const HELP_TEXT = /Contact your local emergency services/;

async function skipSteps(stepCount) {
  for (let index = 0; index < stepCount; index += 1) await pressControl('Skip');
}

async function launchVisit({ skippedStepCount = 0, ...options } = {}) {
  const launch = await launchApp({ url: '/anxious', ...options });
  await skipSteps(skippedStepCount);
  return launch;
}

const findShownPrayer = () => anxiousPrayers.find(({ prayer }) => screen.queryByText(prayer));

test('acceptance check 9: Not yet after all four steps offers a second round and help, and the visit is logged', async () => {
  const { phone, services } = await launchApp();

  await pressControl('I feel anxious');
  await waitForTime(10_000);
  await waitForTime(57_000);
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Not yet');

  expect(screen.getByRole('button', { name: 'Go through it again' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Get help now' })).toBeOnTheScreen();
  expect(await listLogs(services)).toMatchObject([
    { kind: 'anxious', durationSec: 67, completed: true },
  ]);
  expect(phone.reportedErrors).toEqual([]);
});

describe('steps', () => {
  test('Pause lasts 10 s', async () => {
    await launchVisit();

    await waitForTime(9000);
    expect(screen.getByText('Step 1 · Pause')).toBeOnTheScreen();
    await waitForTime(1000);

    expect(screen.getByText('Step 2 · Breathe')).toBeOnTheScreen();
  });

  test('Breathe ticks on each phase of three Calm cycles', async () => {
    const { phone } = await launchVisit({ skippedStepCount: 1 });

    await waitForTime(57_000);

    expect(phone.haptics.tickCount).toBe(9);
    expect(screen.getByText('Step 3 · Pray')).toBeOnTheScreen();
  });

  test('a timed step pauses in the background and resumes on return', async () => {
    const { phone } = await launchVisit();
    await waitForTime(4000);

    await runInApp(() => phone.appState.setState('background'));
    await waitForTime(60_000, 60_000);
    await runInApp(() => phone.appState.setState('active'));
    expect(screen.getByText('Step 1 · Pause')).toBeOnTheScreen();
    await waitForTime(6000);

    expect(screen.getByText('Step 2 · Breathe')).toBeOnTheScreen();
  });

  test('each of the five grounding items can be checked', async () => {
    await launchVisit({ skippedStepCount: 3 });

    for (const count of [5, 4, 3, 2, 1]) {
      await pressControl(new RegExp(`^${count} things? you can`), 'checkbox');
    }

    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(5);
  });

  test('a second round has a different prayer', async () => {
    await launchVisit({ skippedStepCount: 2 });
    const firstPrayer = findShownPrayer();
    await skipSteps(2);
    await pressControl('Not yet');

    await pressControl('Go through it again');
    await skipSteps(2);

    expect(anxiousPrayers.filter((prayer) => prayer !== firstPrayer)).toContain(findShownPrayer());
  });

  test('Yes offers the journal', async () => {
    await launchVisit({ skippedStepCount: 4 });

    await pressControl('Yes');
    await pressControl('Write about it');

    expect(screen).toHavePathname('/journal/new');
  });

  test('the screen stays on during the steps and may turn off after them', async () => {
    const { phone } = await launchVisit({ skippedStepCount: 3 });
    expect(phone.display.keepAwakeTags.size).toBe(1);

    await skipSteps(1);

    expect(phone.display.keepAwakeTags.size).toBe(0);
  });
});

describe('help', () => {
  test.each([1, 2, 3, 4])('opens from step %i', async (stepNumber) => {
    await launchVisit({ skippedStepCount: stepNumber - 1 });

    await pressControl('Get help now');

    expect(screen.getByText(HELP_TEXT)).toBeOnTheScreen();
  });

  test('the Breathe step is paused while help is open', async () => {
    const { phone } = await launchVisit({ skippedStepCount: 1 });

    await pressControl('Get help now');
    await waitForTime(60_000, 4000);
    await pressControl('Back');
    await waitForTime(4000);

    expect(screen.getByText('Hold')).toBeOnTheScreen();
    expect(phone.haptics.tickCount).toBe(2);
  });
});

describe('log', () => {
  test.each([
    ['Close', () => pressControl('Close')],
    ['system Back', () => runInApp(router.back)],
  ])('%s during a step leaves one incomplete log', async (_name, leaveScreen) => {
    const { services } = await launchVisit();
    await waitForTime(6000);

    await leaveScreen();

    expect(screen).toHavePathname('/');
    expect(await listLogs(services)).toMatchObject([
      { kind: 'anxious', durationSec: 6, completed: false },
    ]);
  });

  test('an incomplete log is stored on entry, so a killed app keeps it', async () => {
    const { services } = await launchVisit();

    expect(await listLogs(services)).toMatchObject([{ kind: 'anxious', completed: false }]);
  });

  test('the time of a step is stored on entering the background, where the app may be killed', async () => {
    const { phone, services } = await launchVisit({ skippedStepCount: 2 });
    await waitForTime(40_000, 40_000);

    await runInApp(() => phone.appState.setState('background'));

    expect(await listLogs(services)).toMatchObject([{ durationSec: 40, completed: false }]);
  });

  test('time in the background is not counted', async () => {
    const { phone, services } = await launchVisit({ skippedStepCount: 2 });
    await waitForTime(20_000, 20_000);
    await runInApp(() => phone.appState.setState('background'));
    await waitForTime(240_000, 240_000);
    await runInApp(() => phone.appState.setState('active'));
    await waitForTime(5000, 5000);

    await pressControl('Close');

    expect(await listLogs(services)).toMatchObject([{ durationSec: 25 }]);
  });

  test('leaving a second round early keeps one completed log', async () => {
    const { services } = await launchVisit({ skippedStepCount: 4 });
    await pressControl('Not yet');
    await pressControl('Go through it again');

    await pressControl('Close');

    expect(await listLogs(services)).toMatchObject([{ completed: true }]);
  });
});

describe('before onboarding', () => {
  test('the link opens the first step offline', async () => {
    const phone = createPhone();
    phone.network.setOnline(false);

    await launchVisit({ phone, settings: null });

    expect(screen.getByText('Step 1 · Pause')).toBeOnTheScreen();
  });

  test('Close leads to onboarding', async () => {
    await launchVisit({ settings: null });

    await pressControl('Close');

    expect(screen).toHavePathname('/onboarding');
  });

  test('Back to Today leads to onboarding', async () => {
    await launchVisit({ settings: null, skippedStepCount: 4 });
    await pressControl('Yes');

    await pressControl('Back to Today');

    expect(screen).toHavePathname('/onboarding');
  });
});
