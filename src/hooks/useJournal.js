import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { showToast } from './useToast';

/** @param {{query: string, tag: string | null}} filter */
export function useJournalEntries(filter) {
  const { journal } = useServices();
  return usePagedQuery(['journal', 'entries', filter], (page) => journal.listEntries(filter, page));
}

export function useDeletedEntries() {
  const { journal } = useServices();
  return usePagedQuery(['journal', 'deleted'], journal.listDeletedEntries);
}

export function useUsedTags() {
  const { journal } = useServices();
  return useQuery({ queryKey: ['journal', 'tags'], queryFn: journal.listUsedTags }).data ?? [];
}

export function useEntryCount() {
  const { journal } = useServices();
  return useQuery({ queryKey: ['journal', 'count'], queryFn: journal.countEntries }).data ?? 0;
}

/** Not updated behind the editor, where a draft changes with each keystroke. */
export function useDrafts() {
  const { journalDrafts } = useServices();
  const query = useQuery({
    queryKey: ['journalDrafts'],
    queryFn: journalDrafts.listDrafts,
    subscribed: useIsFocused(),
  });
  return query.data ?? [];
}

export function useRestoreEntry() {
  const { t } = useTranslation();
  const { journal } = useServices();
  return useAction(journal.restoreEntry, {
    onSuccess: () => showToast(t('journal.deleted.restored')),
  });
}

export function useExportJournal() {
  return useAction(useServices().journalExport.exportJournal);
}
