import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowCard } from '../../src/components/ListRow';
import { PracticeCalendar } from '../../src/components/progress/PracticeCalendar';
import { SummaryCard } from '../../src/components/progress/SummaryCard';
import { QueryContent } from '../../src/components/QueryContent';
import { Screen } from '../../src/components/Screen';
import { SkeletonBlock, SkeletonGroup } from '../../src/components/Skeleton';
import { TabHeader } from '../../src/components/TabHeader';
import { useProgressSummary } from '../../src/hooks/useProgress';
import { radius } from '../../src/theme/metrics';

const skeleton = (
  <SkeletonGroup>
    <SkeletonBlock height={176} borderRadius={radius.large} />
  </SkeletonGroup>
);

export default function ProgressScreen() {
  const { t } = useTranslation();
  const query = useProgressSummary();
  return (
    <Screen isTab>
      <TabHeader title={t('tabs.progress')} />
      <QueryContent query={query} skeleton={skeleton}>
        {(summary) => <SummaryCard summary={summary} />}
      </QueryContent>
      <PracticeCalendar />
      <RowCard>
        <ListRow
          icon="heart-outline"
          label={t('progress.favorites.title')}
          onPress={() => router.navigate('/favorites')}
        />
        <ListRow
          icon="time-outline"
          label={t('progress.history.title')}
          onPress={() => router.navigate('/history')}
        />
        <ListRow
          icon="book-outline"
          label={t('progress.pastDevotionals.title')}
          onPress={() => router.navigate('/devotional')}
        />
      </RowCard>
    </Screen>
  );
}
