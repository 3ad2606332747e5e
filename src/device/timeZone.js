import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

import { appState } from './appState';
import { reportError } from './reportError';

const getTimeZone = () => getCalendars()[0].timeZone;

/**
 * Hermes caches the UTC offset and React Native never resets that cache, so `Date` stays in the
 * old time zone after travel. This starts a new JavaScript runtime at the first return to the
 * foreground on which `canReload()` is true.
 */
export function reloadOnTimeZoneChange({ canReload }) {
  const initialTimeZone = getTimeZone();
  appState.subscribe((state) => {
    if (state !== 'active' || getTimeZone() === initialTimeZone || !canReload()) return;
    reloadAppAsync('The time zone changed.').catch((error) => reportError('reload the app', error));
  });
}
