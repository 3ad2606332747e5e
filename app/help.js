import { useTranslation } from 'react-i18next';

import { InfoCard } from '../src/components/InfoCard';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';
import { ScreenIntro } from '../src/components/ScreenIntro';
import { Text } from '../src/components/Text';

const TOPIC_ICONS = {
  emergency: 'call-outline',
  crisisLine: 'chatbubbles-outline',
  someone: 'people-outline',
};

export default function CrisisHelpScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader />}>
      <ScreenIntro title={t('anxious.help.title')} message={t('anxious.help.message')} />
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <InfoCard
          key={topic}
          icon={icon}
          title={t(`anxious.help.${topic}.title`)}
          message={t(`anxious.help.${topic}.message`)}
        />
      ))}
      <Text variant="caption" align="center">
        {t('anxious.help.disclaimer')}
      </Text>
    </Screen>
  );
}
