/**
 * Wraps `task` so that its runs never overlap. All calls made during a run share one further run,
 * and each call's promise settles with a run that started after the call.
 */
export function createCoalescedTask(task) {
  let previousRun = Promise.resolve();
  let pendingRun = null;

  return function requestRun() {
    pendingRun ??= Promise.allSettled([previousRun]).then(() => {
      previousRun = pendingRun;
      pendingRun = null;
      return task();
    });
    return pendingRun;
  };
}
