import { ExpoRoot } from 'expo-router';

import { AppProviders } from './components/AppProviders';

export const appRoutes = require.context('../app', true, /\.js$/);

/** `overlay` is rendered above every screen. */
export function Root({ services, routes = appRoutes, overlay }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  );
}
