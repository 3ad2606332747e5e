import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { CardList } from '../../src/components/CardList';
import { CatalogPending } from '../../src/components/CatalogPending';
import { LibraryHeader } from '../../src/components/library/LibraryHeader';
import { MeditationCard } from '../../src/components/library/MeditationCard';
import { MessageState } from '../../src/components/MessageState';
import { Screen } from '../../src/components/Screen';
import { useLibrary } from '../../src/hooks/useLibrary';

export default function LibraryScreen() {
  const { t } = useTranslation();
  const { query, filter, matches, updateFilter, clearFilter } = useLibrary();

  const emptyState =
    query.data?.length > 0 ? (
      <MessageState title={t('library.noMatch.title')} message={t('library.noMatch.message')}>
        <Button label={t('library.noMatch.action')} variant="secondary" onPress={clearFilter} />
      </MessageState>
    ) : (
      <CatalogPending
        title={t('library.noCatalog.title')}
        message={t('library.noCatalog.message')}
      />
    );

  return (
    <Screen isTab isScrollable={false}>
      <CardList
        query={query}
        items={matches}
        header={
          <LibraryHeader filter={filter} matchCount={matches.length} onChange={updateFilter} />
        }
        emptyState={emptyState}
        renderItem={(meditation) => <MeditationCard meditation={meditation} />}
      />
    </Screen>
  );
}
