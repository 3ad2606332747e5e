import { configureGlobal } from 'fast-check';

import { DEFAULT_NOW, DEFAULT_TIME_ZONE } from './clock';

configureGlobal({ seed: 20270110 });

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-localization', () => ({ getCalendars: () => [{ uses24hourClock: false }] }));

beforeEach(() => {
  setTimeZone(DEFAULT_TIME_ZONE);
  jest.useFakeTimers({ now: DEFAULT_NOW });
});
