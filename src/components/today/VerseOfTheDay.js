import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useVerseOfTheDay } from '../../hooks/useCatalog';
import { useDayPart, useToday } from '../../hooks/useLifecycle';
import { formatLocalDate } from '../../i18n/format';
import { radius, spacing } from '../../theme/metrics';
import { Card } from '../Card';
import { CatalogPending } from '../CatalogPending';
import { QueryContent } from '../QueryContent';
import { SkeletonBlock, SkeletonGroup } from '../Skeleton';
import { VerseCard } from './VerseCard';

function VerseSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.skeleton}>
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={18} />
        <SkeletonBlock height={18} />
        <SkeletonBlock width="60%" height={18} />
      </Card>
    </SkeletonGroup>
  );
}

const skeleton = <VerseSkeleton />;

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

const styles = StyleSheet.create({
  skeleton: { height: 265, gap: spacing.lg, padding: spacing.xl, borderRadius: radius.large },
});
