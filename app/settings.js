import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BackupStatusCard } from '../src/components/account/BackupStatusCard';
import { Icon } from '../src/components/Icon';
import { InfoCard } from '../src/components/InfoCard';
import { ListRow, RowCard } from '../src/components/ListRow';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';
import { Section } from '../src/components/Section';
import { DataSection } from '../src/components/settings/DataSection';
import { AppearanceSection, PracticeSection } from '../src/components/settings/PreferenceSections';
import { useAccount } from '../src/hooks/useAccount';

const accountLinkProps = {
  accessory: <Icon name="chevron-forward" size={18} color="muted" />,
  onPress: () => router.navigate('/account'),
};

export default function SettingsScreen() {
  const { t } = useTranslation();
  const { data: account } = useAccount();
  return (
    <Screen header={<NavigationHeader title={t('settings.title')} />}>
      {account ? (
        <BackupStatusCard account={account} {...accountLinkProps} />
      ) : (
        <InfoCard
          isBrief
          icon="cloud-upload-outline"
          title={t('account.signIn.title')}
          message={t('account.signIn.summary')}
          {...accountLinkProps}
        />
      )}
      <PracticeSection />
      <AppearanceSection />
      <DataSection />
      <Section title={t('settings.more')}>
        <RowCard>
          <ListRow
            icon="help-buoy-outline"
            label={t('settings.crisisHelp')}
            onPress={() => router.navigate('/help')}
          />
          <ListRow
            icon="information-circle-outline"
            label={t('settings.about.title')}
            onPress={() => router.navigate('/about')}
          />
        </RowCard>
      </Section>
    </Screen>
  );
}
