import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { Root } from './Root';

/** Registers the root component and the handlers that the system may call with no screen open. */
export function registerApp(services, rootProps) {
  services.runInBackground('keep splash screen', preventAutoHideAsync);
  services.reminders.registerEventHandler();
  services.widgetSync.registerHeadlessTask();

  registerRootComponent(function App() {
    return <Root services={services} {...rootProps} />;
  });
}
