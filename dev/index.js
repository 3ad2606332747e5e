import '@expo/metro-runtime';

import { router } from 'expo-router';
import { Platform } from 'react-native';

import { registerApp } from '../src/registerApp';
import { createServices } from '../src/services/createServices';
import { addDemoData } from './demoData';
import { DevPanel } from './panel/DevPanel';
import { devRoutes } from './routes';
import { addServerSimulation } from './serverSimulation';
import { getServerUrls } from './serverUrls';

// The phone's adapters fail at import in a browser, so only the needed set is loaded.
const createDevice =
  Platform.OS === 'web'
    ? require('./browserDevice').createBrowserDevice
    : require('./phoneDevice').createPhoneDevice;

// Browser tests define `stillbrookOptions` before the page loads, and use `stillbrookDev` after.
const options = globalThis.stillbrookOptions ?? {};
const device = addServerSimulation(
  createDevice(options.serverUrls ?? getServerUrls()),
  options.serverMode,
);
const services = createServices(device);
globalThis.stillbrookDev = {
  services,
  router,
  addDemoData: (counts) => addDemoData(services, counts),
};

registerApp(services, { routes: devRoutes, overlay: options.hidesPanel ? null : <DevPanel /> });
