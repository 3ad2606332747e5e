import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Thumbnail } from '../../src/components/artwork/Thumbnail';
import { Button } from '../../src/components/Button';
import { ChoiceCard } from '../../src/components/ChoiceCard';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { Screen } from '../../src/components/Screen';
import { ScreenIntro } from '../../src/components/ScreenIntro';
import { Text } from '../../src/components/Text';
import { SESSION_LENGTHS_MIN } from '../../src/domain/meditations';
import { useSettings, useUpdateSettings } from '../../src/hooks/useSettings';

const THEMES_BY_LENGTH = { 1: 'anxiety', 3: 'morning', 5: 'general', 10: 'gratitude' };

export default function SessionLengthScreen() {
  const { t } = useTranslation();
  const { sessionLengthMin } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <Button
          label={t('common.continue')}
          onPress={() => router.navigate('/onboarding/reminders')}
        />
      }
    >
      <ScreenIntro title={t('onboarding.length.title')} message={t('onboarding.length.message')} />
      {SESSION_LENGTHS_MIN.map((minutes) => (
        <ChoiceCard
          key={minutes}
          label={t('common.minutes', { count: minutes })}
          isSelected={minutes === sessionLengthMin}
          leading={<Thumbnail theme={THEMES_BY_LENGTH[minutes]} seed={`${minutes}`} size={60} />}
          onPress={() => updateSettings({ sessionLengthMin: minutes })}
        >
          <Text variant="bodyStrong">{t('common.minutes', { count: minutes })}</Text>
          <Text variant="caption">{t(`onboarding.length.options.${minutes}`)}</Text>
        </ChoiceCard>
      ))}
    </Screen>
  );
}
