import { useEffect } from 'react';
import { useStore } from 'zustand';

import { openFromRoot } from './useCloseScreen';
import { useServices } from './useServices';
import { showToast } from './useToast';

/** Opens the screen of a tapped notification, and shows push messages that arrive while open. */
export function useNotificationHandling() {
  const { device, reminders } = useServices();
  const pendingRoute = useStore(reminders.store, (state) => state.pendingRoute);

  useEffect(() => {
    if (!pendingRoute) return;
    reminders.clearPendingRoute();
    openFromRoot(pendingRoute);
  }, [pendingRoute, reminders]);

  useEffect(() => device.push.onMessage((message) => showToast(message.body)), [device]);
}
