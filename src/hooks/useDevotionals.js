import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useAction } from './useAction';
import { useToday } from './useLifecycle';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';

export function useDevotional(localDate) {
  const { catalog } = useServices();
  return useQuery({
    queryKey: ['catalog', 'devotional', localDate],
    queryFn: () => catalog.getDevotional(localDate),
  });
}

export function usePastDevotionals() {
  const { catalog } = useServices();
  const today = useToday();
  return usePagedQuery(['catalog', 'pastDevotionals', today], ({ after, limit }) =>
    catalog.listDevotionalsBefore(after?.date ?? today, limit),
  );
}

export function useIsDevotionalCompleted(devotional) {
  const { sessionLogs } = useServices();
  const query = useQuery({
    queryKey: ['sessionLogs', 'devotional', devotional.id],
    queryFn: () => sessionLogs.hasDevotionalLog(devotional.id),
  });
  return query.data === true;
}

/** The log's duration is the time since the calling screen opened. */
export function useCompleteDevotional(devotional) {
  const { sessionLogs } = useServices();
  const [openedAtMs] = useState(() => performance.now());
  return useAction(() =>
    sessionLogs.completeDevotional(devotional, (performance.now() - openedAtMs) / 1000),
  );
}
