import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

/**
 * Wraps the async `task` for a control. `run` ignores calls while one is pending, so a double tap
 * acts once. A failure shows as a toast, unless the caller `showsOwnError`.
 */
export function useAction(task, { onSuccess, showsOwnError = false } = {}) {
  const isRunningRef = useRef(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: (input) => task(input),
    meta: { showsOwnError },
    onSuccess,
    onSettled() {
      isRunningRef.current = false;
    },
  });

  function run(input) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    mutate(input);
  }

  return { run, isPending, error, clearError: () => error && reset() };
}
