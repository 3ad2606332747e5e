import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useAction } from './useAction';
import { useServices } from './useServices';

export function useDownloads() {
  const { downloads } = useServices();
  return useQuery({ queryKey: ['downloads'], queryFn: downloads.listDownloads });
}

export function useDownloadedIds() {
  const { data: downloads } = useDownloads();
  return useMemo(() => {
    const finished = downloads?.filter(({ state }) => state === 'done');
    return new Set(finished?.map(({ meditationId }) => meditationId));
  }, [downloads]);
}

export function useDownloadedBytes() {
  return useDownloads().data?.reduce((sum, { bytes }) => sum + bytes, 0) ?? 0;
}

/** `download` is undefined when the meditation has none. `progress` goes from 0 to 1. */
export function useDownload(meditationId) {
  const { downloads } = useServices();
  return {
    download: useDownloads().data?.find((download) => download.meditationId === meditationId),
    progress: useStore(downloads.progressStore, (fractions) => fractions[meditationId] ?? 0),
    requestDownload: useAction(() => downloads.requestDownload(meditationId)).run,
    removeDownload: useAction(() => downloads.removeDownload(meditationId)).run,
  };
}
