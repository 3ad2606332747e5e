import { emitForegroundEvent, pendingTriggers } from '../support/notifeeNativeModule';
import '../support/timePickerNativeModule';

import { EventType } from '@notifee/react-native';
import { registerRootComponent } from 'expo';
import { renderRouter, screen } from 'expo-router/testing-library';
import { NativeModules } from 'react-native';

import { AppProviders } from '../../src/components/AppProviders';
import { API_URL, createFakeServer } from '../support/fakeServer';
import { pressControl, settleApp } from '../support/renderApp';

// Root.js calls `require.context`, which only Metro provides.
jest.mock('../../src/Root', () => ({ Root: () => null }));

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const localModules = {
    BackupExclusion: { excludeDirectory: jest.fn() },
    WearDataLayer: { isAvailable: async () => false, addListener: () => ({ remove() {} }) },
  };
  return {
    ...expo,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => localModules[name] ?? expo.requireNativeModule(name),
  };
});

jest.mock('expo-audio/build/AudioModule', () => ({
  AudioPlayer: class {},
  AudioRecorder: class {},
}));

jest.mock('expo-network/build/ExpoNetwork', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addListener: () => ({ remove() {} }),
}));

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: async () => require('../support/sqlite').createSqliteConnection(),
}));

NativeModules.AndroidWidget = { getWidgetInfo: async () => [] };
NativeModules.WatchConnectivity = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getIsWatchAppInstalled: async () => false,
  getQueuedUserInfo: async () => ({}),
};

/** Evaluates index.js, and returns the services that it passes to the root component. */
function loadEntry(server) {
  process.env.EXPO_PUBLIC_API_URL = API_URL;
  globalThis.fetch = server.fetch;
  globalThis.WebSocket = jest.fn(server.openSocket);
  require('../../index');
  const [App] = registerRootComponent.mock.lastCall;
  return App().props.services;
}

test('the production entry starts on the real adapters, and opens a notification tapped before its first render', async () => {
  const warn = jest.spyOn(console, 'warn');
  const services = loadEntry(createFakeServer());
  await services.settings.updateSettings({ onboarded: true });
  await services.reminders.updateReminders({ afternoon: { enabled: true } });
  const { notification } = pendingTriggers.get('reminder-afternoon');

  emitForegroundEvent({ type: EventType.PRESS, detail: { notification } });
  const wrapper = ({ children }) => <AppProviders services={services}>{children}</AppProviders>;
  const app = renderRouter('./app', { wrapper });
  await settleApp();
  await settleApp();

  expect(app.getPathname()).toBe('/breathe');
  await pressControl('Today', 'tab');
  expect(screen.getByText('Verse of the Day')).toBeOnTheScreen();
  expect(warn).not.toHaveBeenCalled();
});
