import { View } from 'react-native';

import { appRoutes } from '../src/Root';

const EMPTY_ROUTE_KEY = './empty.js';

/** The baseline of the navigation benchmark. */
function EmptyScreen() {
  return <View testID="empty-route" />;
}

function loadRoute(key) {
  return key === EMPTY_ROUTE_KEY ? { default: EmptyScreen } : appRoutes(key);
}

/** The app's routes and `/empty`, in the form that `require.context` returns. */
export const devRoutes = Object.assign(loadRoute, {
  keys: () => [...appRoutes.keys(), EMPTY_ROUTE_KEY],
});
