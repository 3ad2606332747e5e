import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountActions, useBackup } from '../../hooks/useAccount';
import { useEntryCount } from '../../hooks/useJournal';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListRow, RowCard } from '../ListRow';
import { MessageState } from '../MessageState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { BackupStatusCard } from './BackupStatusCard';
import { PrivacyNote } from './PrivacyNote';

export function AccountDetails({ account }) {
  const { t } = useTranslation();
  const { status, error, retryNow, giveConsent } = useBackup(account);
  const { signOut, deleteAccount } = useAccountActions();
  const entryCount = useEntryCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const header = <NavigationHeader title={t('account.title')} />;

  if (status === 'needsConsent') {
    const choices = (
      <>
        <Button label={t('account.consent.accept')} onPress={giveConsent} />
        <Button label={t('account.consent.decline')} variant="secondary" onPress={signOut.run} />
      </>
    );
    return (
      <Screen header={header} footer={choices}>
        <MessageState
          isLarge
          title={t('account.consent.title')}
          message={t('account.consent.message', { count: entryCount, email: account.email })}
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <BackupStatusCard account={account} />
      {status === 'failed' && (
        <Banner message={`${describeError(error)} ${t('account.willRetry')}`} />
      )}
      {status === 'rejected' && <Banner message={t('account.rejectedMessage')} />}
      <RowCard>
        <ListRow
          icon="sync-outline"
          label={t('account.backUpNow')}
          accessory={null}
          onPress={retryNow}
        />
        <ListRow
          icon="log-out-outline"
          label={t('account.signOut')}
          description={t('account.signOutDescription')}
          accessory={null}
          onPress={signOut.run}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('account.delete.button')}
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowCard>
      <PrivacyNote />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.action')}
          isBusy={deleteAccount.isPending}
          error={deleteAccount.error}
          onConfirm={deleteAccount.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
