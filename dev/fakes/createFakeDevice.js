import { createFakeAppState } from './appState';
import { createFakeAuthentication } from './authentication';
import { createFakeDisplay } from './display';
import { createFakeHaptics } from './haptics';
import { createFakeNetwork } from './network';
import { createFakeNotifications } from './notifications';
import { createFakePush } from './push';
import { createFakeSecureStorage } from './secureStorage';
import { createFakeTimePicker } from './timePicker';
import { createFakeWatch } from './watch';
import { createFakeWidgets } from './widgets';

/** The fakes that the browser preview and the tests share. `adapters` completes or replaces them. */
export function createFakeDevice(adapters) {
  const notifications = createFakeNotifications();
  return {
    appState: createFakeAppState(),
    authentication: createFakeAuthentication(),
    display: createFakeDisplay(),
    haptics: createFakeHaptics(),
    network: createFakeNetwork(),
    notifications,
    push: createFakePush(notifications),
    secureStorage: createFakeSecureStorage(),
    timePicker: createFakeTimePicker(),
    watch: createFakeWatch(),
    widgets: createFakeWidgets(),
    ...adapters,
  };
}
