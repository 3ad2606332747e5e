import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useDeleteAllData } from '../../hooks/useAccount';
import { ConfirmSheet } from '../ConfirmSheet';
import { BackupChoice } from './BackupChoice';

export function DeleteAllDataSheet({ onClose }) {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  const deletion = useDeleteAllData();
  const [includesBackup, setIncludesBackup] = useState(false);
  return (
    <ConfirmSheet
      title={t('settings.deleteAll.title')}
      message={t('settings.deleteAll.message')}
      confirmLabel={t('settings.deleteAll.action')}
      isBusy={deletion.isPending}
      error={deletion.error}
      onConfirm={() => deletion.run({ includesBackup })}
      onClose={onClose}
    >
      {account && (
        <BackupChoice
          account={account}
          includesBackup={includesBackup}
          onChange={setIncludesBackup}
        />
      )}
    </ConfirmSheet>
  );
}
