import { useTranslation } from 'react-i18next';

import { useBackup } from '../../hooks/useAccount';
import { useToday } from '../../hooks/useLifecycle';
import { formatRelativeDateTime } from '../../i18n/format';
import { InfoCard } from '../InfoCard';

const STATUS_ICONS = {
  done: 'cloud-done-outline',
  running: 'cloud-upload-outline',
  failed: 'cloud-offline-outline',
  rejected: 'alert-circle-outline',
  expired: 'alert-circle-outline',
  needsConsent: 'help-circle-outline',
};

export function BackupStatusCard({ account, ...cardProps }) {
  const { t } = useTranslation();
  const today = useToday();
  const { status, summary } = useBackup(account);
  const finishedAt =
    summary?.finishedAt && formatRelativeDateTime(new Date(summary.finishedAt), today);
  return (
    <InfoCard
      isBrief
      icon={STATUS_ICONS[status]}
      title={t(`account.status.${status}`, { count: summary?.rejectedCount })}
      message={status === 'done' ? `${account.email}\n${finishedAt}` : account.email}
      {...cardProps}
    />
  );
}
