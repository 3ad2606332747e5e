import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDownloadedBytes } from '../../hooks/useDownloads';
import { useExportJournal } from '../../hooks/useJournal';
import { useJournalLock } from '../../hooks/useJournalLock';
import { useSettings } from '../../hooks/useSettings';
import { formatMegabytes } from '../../i18n/format';
import { ListRow, RowCard, SwitchRow } from '../ListRow';
import { Section } from '../Section';
import { DeleteAllDataSheet } from './DeleteAllDataSheet';

export function DataSection() {
  const { t } = useTranslation();
  const { journalLockOn } = useSettings();
  const { setLockEnabled } = useJournalLock();
  const downloadedBytes = useDownloadedBytes();
  const exportJournal = useExportJournal();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Section title={t('settings.data')}>
      <RowCard>
        <SwitchRow
          icon="lock-closed-outline"
          label={t('settings.lockJournal')}
          isOn={journalLockOn}
          onChange={setLockEnabled}
        />
        <ListRow
          icon="arrow-down-circle-outline"
          label={t('library.downloads.title')}
          value={downloadedBytes > 0 ? formatMegabytes(downloadedBytes) : t('settings.noDownloads')}
          onPress={() => router.navigate('/downloads')}
        />
        <ListRow
          icon="document-text-outline"
          label={t('settings.exportJournal')}
          onPress={exportJournal.run}
        />
        <ListRow
          isDestructive
          icon="trash-outline"
          label={t('settings.deleteAll.button')}
          accessory={null}
          onPress={() => setIsDeleting(true)}
        />
      </RowCard>
      {isDeleting && <DeleteAllDataSheet onClose={() => setIsDeleting(false)} />}
    </Section>
  );
}
