import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { AppError } from '../domain/AppError';
import { describeError } from '../i18n/describeError';
import { showToast } from './useToast';

// The default, a timer, delays each result by a frame in React Native.
notifyManager.setScheduler((callback) => queueMicrotask(callback));

function createQueryClient({ reportError }) {
  return new QueryClient({
    // Queries read the local database, and are refreshed by events only.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      onError: (error, query) => reportError(`read ${query.queryKey[0]}`, error),
    }),
    mutationCache: new MutationCache({
      onError(error, _variables, _result, mutation) {
        if (!(error instanceof AppError)) reportError('finish an action', error);
        if (!mutation.meta?.showsOwnError) showToast(describeError(error), { isError: true });
      },
    }),
  });
}

/** Returns a query client that invalidates the queries whose key starts with a published topic. */
export function useAppQueryClient({ device, events }) {
  const [queryClient] = useState(() => createQueryClient(device));

  useEffect(
    () =>
      events.subscribeToAll((topic) => {
        if (topic === 'dataDeleted') {
          queryClient.removeQueries({ type: 'inactive' });
          queryClient.invalidateQueries();
        } else {
          // A first read that is still running may have missed the change, and is not restarted
          // by an invalidation alone.
          queryClient.cancelQueries({ queryKey: [topic] });
          queryClient.invalidateQueries({ queryKey: [topic] });
        }
      }),
    [events, queryClient],
  );

  return queryClient;
}
