import { useTranslation } from 'react-i18next';

import { useJournalLock, useUnlockOnFocus } from '../../hooks/useJournalLock';
import { Button } from '../Button';
import { GradientFill } from '../GradientFill';
import { MessageState } from '../MessageState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';

/** Wraps every screen that shows journal text. While locked, `children` are not mounted. */
export function JournalLockGate({ isTab = false, children }) {
  const { t } = useTranslation();
  const { isLocked, isCovered, unlock } = useJournalLock();
  useUnlockOnFocus();
  if (!isLocked) {
    return (
      <>
        {children}
        {isCovered && <GradientFill gradient="backgroundGradient" testID="journal-cover" />}
      </>
    );
  }
  return (
    <Screen isTab={isTab} header={!isTab && <NavigationHeader />}>
      <MessageState
        isLarge
        theme="sleep"
        title={t('journal.lock.title')}
        message={t('journal.lock.message')}
      >
        <Button label={t('journal.lock.unlock')} icon="lock-open-outline" onPress={unlock} />
      </MessageState>
    </Screen>
  );
}
