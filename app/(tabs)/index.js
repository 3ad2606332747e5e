import { useTranslation } from 'react-i18next';

import { DevotionalCard } from '../../src/components/devotional/DevotionalCard';
import { Screen } from '../../src/components/Screen';
import { Section } from '../../src/components/Section';
import { AnxiousButton } from '../../src/components/today/AnxiousButton';
import { QuickStart } from '../../src/components/today/QuickStart';
import { TodayHeader } from '../../src/components/today/TodayHeader';
import { VerseOfTheDay } from '../../src/components/today/VerseOfTheDay';
import { WindDown } from '../../src/components/today/WindDown';
import { useDevotional } from '../../src/hooks/useDevotionals';
import { useSuggestedMeditations } from '../../src/hooks/useLibrary';
import { useToday } from '../../src/hooks/useLifecycle';

export default function TodayScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { data: devotional } = useDevotional(today);
  const { quickStart, windDown } = useSuggestedMeditations();

  return (
    <Screen isTab>
      <TodayHeader />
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
