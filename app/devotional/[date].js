import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatalogPending } from '../../src/components/CatalogPending';
import { DevotionalReader } from '../../src/components/devotional/DevotionalReader';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { QueryContent } from '../../src/components/QueryContent';
import { Screen } from '../../src/components/Screen';
import { SkeletonCards } from '../../src/components/Skeleton';
import { isLocalDate } from '../../src/domain/localDate';
import { useDevotional } from '../../src/hooks/useDevotionals';
import { useToday } from '../../src/hooks/useLifecycle';

const skeleton = <SkeletonCards hasThumbnail={false} />;

export default function DevotionalScreen() {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams();
  const today = useToday();
  const query = useDevotional(isLocalDate(date) ? date : today);

  if (query.data) return <DevotionalReader key={query.data.id} devotional={query.data} />;
  return (
    <Screen header={<NavigationHeader />}>
      <QueryContent query={query} skeleton={skeleton}>
        {() => (
          <CatalogPending
            skeleton={skeleton}
            theme="morning"
            title={t('devotional.missing.title')}
            message={t('devotional.missing.message')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
