import { useTranslation } from 'react-i18next';

import { useBackup } from '../../hooks/useAccount';
import { Banner } from '../Banner';
import { SwitchRow } from '../ListRow';

/** Asks whether Delete all data includes the backup, and warns if the backup lacks entries. */
export function BackupChoice({ account, includesBackup, onChange }) {
  const { t } = useTranslation();
  const { summary } = useBackup(account);
  const isBackupIncomplete =
    summary && (summary.needsConsent || summary.pendingCount + summary.rejectedCount > 0);
  return (
    <>
      <SwitchRow
        label={t('settings.deleteAll.backup')}
        description={t(`settings.deleteAll.${includesBackup ? 'backupDeleted' : 'backupKept'}`, {
          email: account.email,
        })}
        isOn={includesBackup}
        onChange={onChange}
      />
      {isBackupIncomplete && !includesBackup && (
        <Banner message={t('settings.deleteAll.backupIncomplete')} />
      )}
    </>
  );
}
