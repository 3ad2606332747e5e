import { reloadAppAsync } from 'expo';
import { AppState } from 'react-native';

import { reloadOnTimeZoneChange } from '../../src/device/timeZone';

const mockCalendar = { timeZone: null };

jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => undefined) }));
jest.mock('expo-localization', () => ({ getCalendars: () => [mockCalendar] }));

/** Returns the function that reports a new app state. */
function launchInLondon(canReload = () => true) {
  jest.clearAllMocks();
  mockCalendar.timeZone = 'Europe/London';
  reloadOnTimeZoneChange({ canReload });
  const [, setAppState] = AppState.addEventListener.mock.lastCall;
  return setAppState;
}

test('returning in another time zone reloads the app', () => {
  const setAppState = launchInLondon();

  mockCalendar.timeZone = 'America/New_York';
  setAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('returning in the same time zone does not reload the app', () => {
  const setAppState = launchInLondon();

  setAppState('active');

  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('the reload waits for a return on which it is allowed', () => {
  const setAppState = launchInLondon(jest.fn().mockReturnValueOnce(false).mockReturnValue(true));
  mockCalendar.timeZone = 'America/New_York';

  setAppState('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  setAppState('active');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
