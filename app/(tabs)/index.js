import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { DevotionalCard } from '../../src/components/devotional/DevotionalCard';
import { IconButton } from '../../src/components/IconButton';
import { Screen } from '../../src/components/Screen';
import { Section } from '../../src/components/Section';
import { TabHeader } from '../../src/components/TabHeader';
import { AnxiousButton } from '../../src/components/today/AnxiousButton';
import { QuickStart } from '../../src/components/today/QuickStart';
import { StreakButton } from '../../src/components/today/StreakButton';
import { VerseOfTheDay } from '../../src/components/today/VerseOfTheDay';
import { WindDown } from '../../src/components/today/WindDown';
import { useDevotional } from '../../src/hooks/useDevotionals';
import { useSuggestedMeditations } from '../../src/hooks/useLibrary';
import { useDayPart, useToday } from '../../src/hooks/useLifecycle';
import { formatLocalDate } from '../../src/i18n/format';

export default function TodayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const dayPart = useDayPart();
  const { data: devotional } = useDevotional(today);
  const { quickStart, windDown } = useSuggestedMeditations();

  return (
    <Screen isTab>
      <TabHeader
        overline={formatLocalDate(today, 'weekday')}
        title={t(`today.greeting.${dayPart}`)}
      >
        <StreakButton />
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => router.navigate('/settings')}
        />
      </TabHeader>
      <VerseOfTheDay />
      <AnxiousButton />
      <QuickStart meditation={quickStart} />
      {windDown && <WindDown meditation={windDown} />}
      {devotional && (
        <Section title={t('today.devotional')}>
          <DevotionalCard isFeatured devotional={devotional} />
        </Section>
      )}
    </Screen>
  );
}
