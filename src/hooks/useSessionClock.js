import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useServices';

/** `run` is `{baseMs, resumedAtMs}`: the time before the last resume, and null while paused. */
export function getElapsedMs({ baseMs, resumedAtMs }) {
  return resumedAtMs === null ? baseMs : baseMs + performance.now() - resumedAtMs;
}

/**
 * Counts whole seconds up to `totalSec`. Each value comes from the monotonic clock, so a late
 * timer adds no drift. It pauses when the app or the screen leaves the foreground, and with
 * `resumesOnReturn` continues by itself.
 */
export function useSessionClock(totalSec, { resumesOnReturn = false } = {}) {
  const { events } = useServices();
  const [run, setRun] = useState(() => ({ baseMs: 0, resumedAtMs: performance.now() }));
  const [elapsedSec, setElapsedSec] = useState(0);

  const pause = useCallback(() => {
    const nowMs = performance.now();
    setRun((current) =>
      current.resumedAtMs === null
        ? current
        : { baseMs: current.baseMs + nowMs - current.resumedAtMs, resumedAtMs: null },
    );
  }, []);

  const resume = useCallback(() => {
    const nowMs = performance.now();
    setRun((current) =>
      current.resumedAtMs === null ? { ...current, resumedAtMs: nowMs } : current,
    );
  }, []);

  useEffect(() => {
    let timer;
    function updateElapsedSec() {
      const elapsedMs = getElapsedMs(run);
      setElapsedSec(Math.min(totalSec, Math.floor(elapsedMs / 1000)));
      if (run.resumedAtMs !== null && elapsedMs < totalSec * 1000) {
        timer = setTimeout(updateElapsedSec, Math.ceil(1000 - (elapsedMs % 1000)));
      }
    }
    updateElapsedSec();
    return () => clearTimeout(timer);
  }, [run, totalSec]);

  useFocusEffect(
    useCallback(() => {
      if (resumesOnReturn) resume();
      const unsubscribe = events.subscribe(['active', 'inactive', 'background'], (appState) => {
        if (appState !== 'active') pause();
        else if (resumesOnReturn) resume();
      });
      return () => {
        unsubscribe();
        pause();
      };
    }, [events, pause, resume, resumesOnReturn]),
  );

  const isFinished = elapsedSec === totalSec;
  return {
    run,
    totalSec,
    elapsedSec,
    isFinished,
    isPaused: run.resumedAtMs === null,
    pause,
    resume,
  };
}
