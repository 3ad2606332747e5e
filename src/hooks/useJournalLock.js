import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';
import { useSettings } from './useSettings';

export function useJournalLock() {
  const { journalLock } = useServices();
  const { journalLockOn } = useSettings();
  const isUnlocked = useStore(journalLock.store, (state) => state.isUnlocked);
  return {
    isLocked: journalLockOn && !isUnlocked,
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
