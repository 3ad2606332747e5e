import { useState } from 'react';

import { filterMeditations, pickQuickStart, pickWindDown } from '../domain/meditations';
import { useMeditations } from './useCatalog';
import { useDownloadedIds } from './useDownloads';
import { useFavoriteIds } from './useFavorites';
import { useDayPart, useIsOnline, useToday } from './useLifecycle';
import { useSettings } from './useSettings';

const NO_FILTER = {
  query: '',
  theme: null,
  minutes: null,
  favoritesOnly: false,
  downloadedOnly: false,
};

export function useLibrary() {
  const query = useMeditations();
  const favoriteIds = useFavoriteIds('meditation');
  const downloadedIds = useDownloadedIds();
  const [filter, setFilter] = useState(NO_FILTER);
  return {
    query,
    filter,
    matches: filterMeditations(query.data ?? [], filter, { favoriteIds, downloadedIds }),
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => setFilter(NO_FILTER),
  };
}

/** The meditations that Today offers. Each is undefined when there is none. */
export function useSuggestedMeditations() {
  const { data: meditations = [] } = useMeditations();
  const situation = {
    today: useToday(),
    dayPart: useDayPart(),
    isOnline: useIsOnline(),
    downloadedIds: useDownloadedIds(),
    minutes: useSettings().sessionLengthMin,
  };
  return {
    quickStart: pickQuickStart(meditations, situation),
    windDown: situation.dayPart === 'evening' ? pickWindDown(meditations, situation) : undefined,
  };
}
