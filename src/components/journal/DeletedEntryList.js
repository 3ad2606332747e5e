import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getPurgeDate } from '../../domain/journal';
import { useDeletedEntries, useRestoreEntry } from '../../hooks/useJournal';
import { formatDate } from '../../i18n/format';
import { spacing, TOUCH_TARGET } from '../../theme/metrics';
import { Button } from '../Button';
import { CardList } from '../CardList';
import { MessageState } from '../MessageState';
import { NavigationHeader } from '../NavigationHeader';
import { Screen } from '../Screen';
import { SkeletonCards } from '../Skeleton';
import { Text } from '../Text';
import { EntryCard } from './EntryCard';

export function DeletedEntryList() {
  const { t } = useTranslation();
  const query = useDeletedEntries();
  const restore = useRestoreEntry();
  return (
    <Screen isScrollable={false} header={<NavigationHeader title={t('journal.deleted.title')} />}>
      <CardList
        query={query}
        header={query.data?.length > 0 ? <Text>{t('journal.deleted.message')}</Text> : null}
        skeleton={<SkeletonCards hasThumbnail={false} />}
        emptyState={
          <MessageState
            theme="anxiety"
            title={t('journal.deleted.empty')}
            message={t('journal.deleted.message')}
          />
        }
        renderItem={(entry) => (
          <EntryCard
            entry={entry}
            heading={t('journal.deleted.keptUntil', {
              date: formatDate(getPurgeDate(entry), 'monthDay'),
            })}
          >
            <Button
              label={t('journal.deleted.restore')}
              icon="arrow-undo-outline"
              variant="secondary"
              onPress={() => restore.run(entry.id)}
              style={styles.restore}
            />
          </EntryCard>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: TOUCH_TARGET, marginTop: spacing.sm },
});
