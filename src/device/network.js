import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

// `isInternetReachable` is not used: it is false on a local network that does reach the server.
const isOnline = (networkState) => networkState.isConnected !== false;

export const network = {
  isOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe(listener) {
    const subscription = addNetworkStateListener((networkState) =>
      listener(isOnline(networkState)),
    );
    return () => subscription.remove();
  },
};
