import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves the screen. A second call, as from a double tap, does nothing. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return useCallback(() => {
    if (!navigation.isFocused()) return;
    if (router.canGoBack()) router.back();
    else router.replace('/');
  }, [navigation]);
}

/** Closes every pushed screen, then opens `route`. */
export function openFromRoot(route) {
  if (router.canDismiss()) router.dismissAll();
  router.navigate(route);
}
