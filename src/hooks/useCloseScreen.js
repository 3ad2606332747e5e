import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen. A second call, as from a double tap, does nothing. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    // Unlike `router.back`, which is queued, this removes the focus before it returns.
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  }, [navigation]);
}

/** Closes every pushed screen, then opens `route`. */
export function openFromRoot(route) {
  router.dismissTo('/');
  router.navigate(route);
}
