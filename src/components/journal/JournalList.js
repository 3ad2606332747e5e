import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDrafts, useJournalEntries, useUsedTags } from '../../hooks/useJournal';
import { useToday } from '../../hooks/useLifecycle';
import { formatDate, formatRelativeDateTime } from '../../i18n/format';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../FloatingButton';
import { GroupedItem } from '../GroupedItem';
import { MessageState } from '../MessageState';
import { Screen } from '../Screen';
import { SkeletonCards } from '../Skeleton';
import { EntryCard } from './EntryCard';
import { JournalHeader } from './JournalHeader';

const NO_FILTER = { query: '', tag: null };

const formatMonth = (entry) => entry && formatDate(new Date(entry.createdAt), 'monthYear');
const openEntry = (id) => router.navigate(`/journal/${id}`);
const openNewEntry = () => router.navigate('/journal/new');

export function JournalList() {
  const { t } = useTranslation();
  const today = useToday();
  const [filter, setFilter] = useState(NO_FILTER);
  const query = useJournalEntries(filter);
  const tags = useUsedTags();
  const drafts = useDrafts();
  const isFiltered = filter.query !== '' || filter.tag !== null;
  // The previous filter's result shows until the new one has loaded.
  const isSearchable = isFiltered || query.isPlaceholderData || query.data?.length > 0;

  const header = (
    <>
      <JournalHeader filter={filter} tags={tags} isSearchable={isSearchable} onChange={setFilter} />
      {!isFiltered &&
        drafts.map((draft) => (
          <EntryCard
            key={draft.id}
            entry={draft}
            heading={t('journal.draft')}
            headingColor="accent"
            onPress={() => openEntry(draft.id)}
          />
        ))}
    </>
  );

  const emptyState = isSearchable ? (
    <MessageState title={t('journal.noMatch.title')} message={t('journal.noMatch.message')}>
      <Button
        label={t('journal.noMatch.action')}
        variant="secondary"
        onPress={() => setFilter(NO_FILTER)}
      />
    </MessageState>
  ) : (
    <MessageState
      theme="morning"
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
    >
      <Button label={t('journal.empty.action')} variant="secondary" onPress={openNewEntry} />
    </MessageState>
  );

  return (
    <Screen isTab isScrollable={false}>
      <CardList
        query={query}
        header={header}
        skeleton={<SkeletonCards hasThumbnail={false} />}
        emptyState={emptyState}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        renderItem={(entry, index) => (
          <GroupedItem
            title={formatMonth(entry)}
            previousTitle={formatMonth(query.data[index - 1])}
          >
            <EntryCard
              entry={entry}
              heading={formatRelativeDateTime(new Date(entry.createdAt), today)}
              onPress={() => openEntry(entry.id)}
            />
          </GroupedItem>
        )}
      />
      <FloatingButton icon="add" label={t('journal.newEntry')} onPress={openNewEntry} />
    </Screen>
  );
}
