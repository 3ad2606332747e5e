import { createDevice } from './src/device/createDevice';
import { reloadOnTimeZoneChange } from './src/device/timeZone';
import { registerApp } from './src/registerApp';
import { createServices } from './src/services/createServices';

const device = createDevice({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  liveUpdatesUrl: process.env.EXPO_PUBLIC_LIVE_UPDATES_URL,
});
const services = createServices(device);

registerApp(services);
reloadOnTimeZoneChange({ canReload: () => services.playback.store.getState().phase !== 'playing' });
