import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { describeError } from '../i18n/describeError';
import { useToday } from './useLifecycle';
import { usePagedQuery } from './usePagedQuery';
import { useServices } from './useServices';
import { showToast } from './useToast';

export function useStreak() {
  const { progress } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['sessionLogs', 'streak', today],
    queryFn: () => progress.getStreak(today),
  });
}

export function useProgressSummary() {
  const { progress } = useServices();
  const today = useToday();
  return useQuery({
    queryKey: ['sessionLogs', 'summary', today],
    queryFn: () => progress.getSummary(today),
  });
}

export function usePracticeDates(month) {
  const { progress } = useServices();
  return useQuery({
    queryKey: ['sessionLogs', 'practiceDates', month],
    queryFn: () => progress.listPracticeDates(month),
  });
}

export function useSessionHistory() {
  const { sessionLogs } = useServices();
  return usePagedQuery(['sessionLogs', 'history'], sessionLogs.listLogs);
}

/** `mood` is the rating last chosen for the log, or null. */
export function useMoodRating(logId) {
  const { sessionLogs } = useServices();
  const { mutate, variables, isError } = useMutation({
    mutationFn: (mood) => sessionLogs.saveMood(logId, mood),
  });
  return { mood: isError ? null : (variables ?? null), saveMood: mutate };
}

/** A running session writes its log in the background, so no screen would show a failure. */
export function useSessionLogFailureToast() {
  const { events } = useServices();
  useEffect(
    () =>
      events.subscribe(['sessionLogFailed'], () =>
        showToast(describeError({ code: 'session_not_saved' }), { isError: true }),
      ),
    [events],
  );
}
