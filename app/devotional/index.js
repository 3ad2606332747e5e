import { useTranslation } from 'react-i18next';

import { CardList } from '../../src/components/CardList';
import { CatalogPending } from '../../src/components/CatalogPending';
import { DevotionalCard } from '../../src/components/devotional/DevotionalCard';
import { GroupedItem } from '../../src/components/GroupedItem';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { Screen } from '../../src/components/Screen';
import { usePastDevotionals } from '../../src/hooks/useDevotionals';
import { formatLocalDate } from '../../src/i18n/format';

const formatMonth = (devotional) => devotional && formatLocalDate(devotional.date, 'monthYear');

export default function PastDevotionalsScreen() {
  const { t } = useTranslation();
  const query = usePastDevotionals();
  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('progress.pastDevotionals.title')} />}
    >
      <CardList
        query={query}
        emptyState={
          <CatalogPending
            theme="morning"
            title={t('progress.pastDevotionals.empty')}
            message={t('progress.pastDevotionals.message')}
          />
        }
        renderItem={(devotional, index) => (
          <GroupedItem
            title={formatMonth(devotional)}
            previousTitle={formatMonth(query.data[index - 1])}
          >
            <DevotionalCard devotional={devotional} />
          </GroupedItem>
        )}
      />
    </Screen>
  );
}
