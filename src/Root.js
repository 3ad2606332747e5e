import { ExpoRoot } from 'expo-router';

import { AppProviders } from './components/AppProviders';

const routes = require.context('../app', true, /\.js$/);

export function Root({ services, overlay }) {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
      {overlay}
    </AppProviders>
  );
}
