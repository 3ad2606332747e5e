import { createDevice } from './src/device/createDevice';
import { registerApp } from './src/registerApp';
import { createServices } from './src/services/createServices';

const device = createDevice({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  liveUpdatesUrl: process.env.EXPO_PUBLIC_LIVE_UPDATES_URL,
});

registerApp(createServices(device));
