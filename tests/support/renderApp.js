import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { AppProviders } from '../../src/components/AppProviders';
import { createServices } from '../../src/services/createServices';
import { advanceTime } from './clock';
import { createPhone } from './phone';

// expo-router's testing library installs Reanimated's mock, which lacks this hook.
require('react-native-reanimated/mock').useReducedMotion = jest.fn(() => false);

/** Each round lets React render, which can start further queries and timers. */
const SETTLE_ROUND_COUNT = 4;

/** Runs pending queries, writes and renders, without moving the clock. */
export async function settleApp() {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await act(() => advanceTime());
}

/** Moves the clock in steps of `stepMs`, and renders after each step. */
export async function waitForTime(durationMs, stepMs = 1000) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= stepMs) {
    await act(() => advanceTime(Math.min(stepMs, remainingMs)));
  }
  await settleApp();
}

/** Runs `task`, such as a change to a fake adapter, and lets the app react. */
export async function runInApp(task) {
  await act(async () => task());
  await settleApp();
}

/** Presses the one control with the accessible `name` and `role`. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

/**
 * Launches the whole app on `phone` at `url`, with `settings` stored first. To relaunch, call
 * `app.unmount()` and pass the same phone again.
 */
export async function launchApp({
  phone = createPhone(),
  url = '/',
  settings = { onboarded: true },
} = {}) {
  const services = createServices(phone);
  if (settings) await services.settings.updateSettings(settings);
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const app = renderRouter('./app', { initialUrl: url, wrapper });
  await settleApp();
  await settleApp();
  return { app, phone, services };
}

export function listLogs(services) {
  return services.sessionLogs.listLogs({ limit: 100 });
}
