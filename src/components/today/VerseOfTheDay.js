import { useTranslation } from 'react-i18next';

import { useVerseOfTheDay } from '../../hooks/useCatalog';
import { useDayPart, useToday } from '../../hooks/useLifecycle';
import { formatLocalDate } from '../../i18n/format';
import { radius } from '../../theme/metrics';
import { CatalogPending } from '../CatalogPending';
import { QueryContent } from '../QueryContent';
import { SkeletonBlock, SkeletonGroup } from '../Skeleton';
import { VerseCard } from './VerseCard';

const skeleton = (
  <SkeletonGroup>
    <SkeletonBlock height={260} borderRadius={radius.large} />
  </SkeletonGroup>
);

export function VerseOfTheDay() {
  const { t } = useTranslation();
  const query = useVerseOfTheDay();
  const today = useToday();
  const dayPart = useDayPart();

  function renderVerse(verse) {
    if (!verse) {
      return (
        <CatalogPending
          skeleton={skeleton}
          theme="morning"
          title={t('today.noCatalog.title')}
          message={t('today.noCatalog.message')}
        />
      );
    }
    const label =
      verse.date === today
        ? t('today.verseOfTheDay')
        : t('today.verseForDate', { date: formatLocalDate(verse.date, 'monthDay') });
    return (
      <VerseCard verse={verse} label={label} theme={dayPart === 'evening' ? 'sleep' : 'general'} />
    );
  }

  return (
    <QueryContent query={query} skeleton={skeleton}>
      {renderVerse}
    </QueryContent>
  );
}
