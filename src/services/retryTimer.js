/** Calls `onRetry` after a delay that doubles with each `schedule` until `reset`. */
export function createRetryTimer({ initialDelayMs, maxDelayMs, onRetry }) {
  let delayMs = initialDelayMs;
  let timer;

  return {
    schedule() {
      clearTimeout(timer);
      timer = setTimeout(onRetry, delayMs);
      delayMs = Math.min(delayMs * 2, maxDelayMs);
    },
    reset() {
      clearTimeout(timer);
      delayMs = initialDelayMs;
    },
  };
}
