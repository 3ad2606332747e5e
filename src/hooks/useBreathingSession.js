import { useEffect, useState } from 'react';

import { planSession } from '../domain/breathing';
import { createSessionRecorder } from '../services/sessionRecorder';
import { useGuidedPractice } from './useGuidedPractice';
import { useServices } from './useServices';
import { useSessionClock } from './useSessionClock';

/** Runs and logs a breathing session. `onFinish` receives the recorder's result. */
export function useBreathingSession({ pattern, minutes, onFinish }) {
  const services = useServices();
  const { cycleCount, totalSec } = planSession(pattern, minutes);
  const clock = useSessionClock(totalSec);
  const { elapsedSec, isFinished, isPaused } = clock;
  const [recorder] = useState(() =>
    createSessionRecorder(services, {
      kind: 'breathing',
      refId: pattern.id,
      title: pattern.name,
      plannedSec: totalSec,
    }),
  );
  useGuidedPractice({ isRunning: !isPaused });

  useEffect(() => {
    recorder.setPlayedSec(elapsedSec);
    if (isPaused || isFinished) recorder.save();
    if (isFinished) onFinish(recorder.getResult());
  }, [elapsedSec, isFinished, isPaused, onFinish, recorder]);

  useEffect(() => recorder.save, [recorder]);

  return { clock, cycleCount, getResult: recorder.getResult };
}
