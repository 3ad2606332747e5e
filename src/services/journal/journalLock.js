import { createStore } from 'zustand/vanilla';

import { AppError } from '../../domain/AppError';
import { i18n } from '../../i18n';

/** With `journalLockOn`, journal text needs authentication again after each time in the background. */
export function createJournalLock({ device, events, settings }) {
  const store = createStore(() => ({ isUnlocked: false, isAppInactive: false }));
  let pendingPrompt = null;

  /**
   * A phone without a passcode cannot authenticate anyone. It unlocks, because removing the
   * passcode took the passcode, and the journal must not become unreadable.
   */
  async function promptUser() {
    const isUnlocked =
      !(await device.authentication.isAvailable()) ||
      (await device.authentication.authenticate(i18n.t('journal.lock.prompt')));
    if (isUnlocked) store.setState({ isUnlocked });
    return isUnlocked;
  }

  function authenticate() {
    pendingPrompt ??= promptUser().finally(() => {
      pendingPrompt = null;
    });
    return pendingPrompt;
  }

  /** Prompts if the journal is locked. Resolves to whether its text may be shown. */
  async function requestAccess() {
    const { journalLockOn } = await settings.getSettings();
    return !journalLockOn || store.getState().isUnlocked || authenticate();
  }

  return {
    store,
    requestAccess,

    async requireAccess() {
      if (!(await requestAccess())) throw new AppError('journal_locked', 'Authentication failed.');
    },

    /** Turning the lock on and turning it off both need authentication. */
    async setEnabled(journalLockOn) {
      if (journalLockOn && !(await device.authentication.isAvailable())) {
        throw new AppError('no_passcode', 'The device has no passcode or biometrics enrolled.');
      }
      if (await authenticate()) await settings.updateSettings({ journalLockOn });
    },

    start: () =>
      events.subscribe(['active', 'inactive', 'background'], (appState) => {
        store.setState({ isAppInactive: appState === 'inactive' });
        if (appState === 'background') store.setState({ isUnlocked: false });
      }),
  };
}
