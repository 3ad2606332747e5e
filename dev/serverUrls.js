import Constants from 'expo-constants';

const API_PORT = 8000;
const LIVE_UPDATES_PORT = 8001;

/** Without `EXPO_PUBLIC_API_URL`, the server is on the computer that served the bundle. */
export function getServerUrls() {
  if (process.env.EXPO_PUBLIC_API_URL) {
    return {
      apiUrl: process.env.EXPO_PUBLIC_API_URL,
      liveUpdatesUrl: process.env.EXPO_PUBLIC_LIVE_UPDATES_URL,
    };
  }
  const bundleHost = globalThis.document ? location.host : Constants.expoConfig.hostUri;
  const { hostname } = new URL(`http://${bundleHost}`);
  return {
    apiUrl: `http://${hostname}:${API_PORT}`,
    liveUpdatesUrl: `ws://${hostname}:${LIVE_UPDATES_PORT}/live`,
  };
}
