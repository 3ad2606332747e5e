import { AppState } from 'react-native';

/** The state is `active`, `inactive` (iOS only, as under a system dialog) or `background`. */
export const appState = {
  getState: () => AppState.currentState,
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', listener);
    return () => subscription.remove();
  },
};
