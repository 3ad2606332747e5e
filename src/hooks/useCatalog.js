import { keepPreviousData, useIsFetching, useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useToday } from './useLifecycle';
import { useServices } from './useServices';

/** `isSyncing` stays true until the screens have read the synced catalog from the database. */
export function useCatalogSync() {
  const { catalogSync } = useServices();
  const isDownloading = useStore(catalogSync.store, (state) => state.isSyncing);
  const isReading = useIsFetching({ queryKey: ['catalog'] }) > 0;
  return { isSyncing: isDownloading || isReading, requestSync: catalogSync.requestSync };
}

export function useVerseOfTheDay() {
  const { catalog } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['catalog', 'verse', today],
    queryFn: () => catalog.getVerseOfTheDay(today),
    placeholderData: keepPreviousData,
  });
}

export function useMeditations() {
  const { catalog } = useServices();
  return useQuery({ queryKey: ['catalog', 'meditations'], queryFn: catalog.listMeditations });
}

export function useMeditation(id) {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['catalog', 'meditation', id],
    queryFn: () => catalog.getMeditation(id),
    gcTime: 0,
  });
}

export function usePrompts() {
  const { catalog } = useServices();
  return useQuery({ queryKey: ['catalog', 'prompts'], queryFn: catalog.listPrompts });
}

export function useBreathingPatterns() {
  const { catalog } = useServices();
  return useQuery({ queryKey: ['catalog', 'patterns'], queryFn: catalog.listBreathingPatterns });
}
