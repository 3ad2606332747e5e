import { useTranslation } from 'react-i18next';

import { version } from '../package.json';
import { InfoCard } from '../src/components/InfoCard';
import { MessageState } from '../src/components/MessageState';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { Screen } from '../src/components/Screen';

const TOPIC_ICONS = {
  scripture: 'book-outline',
  privacy: 'shield-checkmark-outline',
  content: 'create-outline',
  credits: 'text-outline',
};

export default function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<NavigationHeader title={t('settings.about.title')} />}>
      <MessageState
        theme="morning"
        title={t('appName')}
        message={t('settings.about.version', { version })}
      />
      {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
        <InfoCard
          key={topic}
          icon={icon}
          title={t(`settings.about.${topic}.title`)}
          message={t(`settings.about.${topic}.message`)}
        />
      ))}
    </Screen>
  );
}
