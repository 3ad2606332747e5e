import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccount, useDeleteAllData } from '../../hooks/useAccount';
import { ConfirmSheet } from '../ConfirmSheet';
import { SwitchRow } from '../ListRow';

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
        <SwitchRow
          label={t('settings.deleteAll.backup')}
          description={t(`settings.deleteAll.${includesBackup ? 'backupDeleted' : 'backupKept'}`, {
            email: account.email,
          })}
          isOn={includesBackup}
          onChange={setIncludesBackup}
        />
      )}
    </ConfirmSheet>
  );
}
