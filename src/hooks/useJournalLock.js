import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export function useJournalLock() {
  const { journalLock } = useServices();
  const { journalLockOn } = useSettings();
  const { isUnlocked, isAppInactive } = useStore(journalLock.store);
  return {
    isLocked: journalLockOn && !isUnlocked,
    // The iOS app switcher shows an inactive app before it enters the background.
    isCovered: journalLockOn && isAppInactive,
    unlock: useAction(journalLock.requestAccess).run,
    setLockEnabled: useAction(journalLock.setEnabled).run,
  };
}

/** Prompts for authentication when the user opens the calling screen while the journal is locked. */
export function useUnlockOnFocus() {
  const { journalLock, runInBackground } = useServices();
  useFocusEffect(
    useCallback(() => {
      runInBackground('unlock journal', journalLock.requestAccess);
    }, [journalLock, runInBackground]),
  );
}
