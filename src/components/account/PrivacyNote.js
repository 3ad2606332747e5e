import { useTranslation } from 'react-i18next';

import { InfoCard } from '../InfoCard';

export function PrivacyNote() {
  const { t } = useTranslation();
  return (
    <InfoCard
      isBrief
      icon="shield-checkmark-outline"
      title={t('account.signIn.privacyTitle')}
      message={t('account.signIn.privacyMessage')}
    />
  );
}
