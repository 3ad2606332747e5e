import { useEffect, useEffectEvent, useState } from 'react';

import anxiousPrayers from '../content/anxiousPrayers.json';
import { useGuidedPractice } from './useGuidedPractice';
import { useIsInBackground } from './useLifecycle';
import { useServices } from './useServices';
import { useSessionClock } from './useSessionClock';

export const ANXIOUS_STEPS = ['pause', 'breathe', 'pray', 'ground'];

/** Time above this on one step is a screen that was left open. */
const MAX_STEP_SEC = 300;

/**
 * Writes the visit's one log at once, and again when `stage` changes, the screen closes or the app
 * enters the background. Time in the background is not counted.
 */
function useVisitLog(stage, hasReachedQuestion) {
  const { sessionLogs, runInBackground } = useServices();
  const isInBackground = useIsInBackground();
  const [saveVisit] = useState(() => {
    const log = sessionLogs.createLog({ kind: 'anxious' });
    let playedSec = 0;
    return (addedSec, completed) => {
      playedSec += Math.min(addedSec, MAX_STEP_SEC);
      const progress = { playedSec, completed };
      runInBackground('save anxious log', () => sessionLogs.saveProgress(log, progress));
    };
  });

  useEffect(() => {
    if (isInBackground) return undefined;
    const stageStartMs = performance.now();
    saveVisit(0, hasReachedQuestion);
    return () => saveVisit((performance.now() - stageStartMs) / 1000, hasReachedQuestion);
  }, [hasReachedQuestion, isInBackground, saveVisit, stage]);
}

/** `stage` is one of `ANXIOUS_STEPS`, then `question`, then `steadier` or `notYet`. */
export function useAnxiousVisit() {
  const [state, setState] = useState(() => ({
    stage: 'pause',
    hasReachedQuestion: false,
    prayerIndex: Math.floor(Math.random() * anxiousPrayers.length),
  }));
  const { stage, hasReachedQuestion, prayerIndex } = state;
  const update = (changes) => setState((current) => ({ ...current, ...changes }));
  useGuidedPractice({ isRunning: ANXIOUS_STEPS.includes(stage) });
  useVisitLog(stage, hasReachedQuestion);

  function advanceStep() {
    const nextStep = ANXIOUS_STEPS[ANXIOUS_STEPS.indexOf(stage) + 1];
    update(nextStep ? { stage: nextStep } : { stage: 'question', hasReachedQuestion: true });
  }

  return {
    stage,
    prayer: anxiousPrayers[prayerIndex],
    advanceStep,
    answerQuestion: (isSteadier) => update({ stage: isSteadier ? 'steadier' : 'notYet' }),
    restartSteps: () =>
      update({ stage: 'pause', prayerIndex: (prayerIndex + 1) % anxiousPrayers.length }),
  };
}

/** Returns the clock of a step that ends by itself after `totalSec`. */
export function useTimedStep(totalSec, onFinish) {
  const clock = useSessionClock(totalSec, { resumesOnReturn: true });
  const finishStep = useEffectEvent(onFinish);
  useEffect(() => {
    if (clock.isFinished) finishStep();
  }, [clock.isFinished]);
  return clock;
}
