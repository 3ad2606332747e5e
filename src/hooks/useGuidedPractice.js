import { useEffect, useId } from 'react';

import { useServices } from './useServices';

/** While `isRunning`, the screen stays on. A meditation that plays when it starts is paused. */
export function useGuidedPractice({ isRunning }) {
  const { device, playback, runInBackground } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isRunning) return undefined;
    const setKeepAwake = (isOn) =>
      runInBackground('set keep-awake', () => device.display.setKeepAwake(tag, isOn));
    playback.pause();
    setKeepAwake(true);
    return () => void setKeepAwake(false);
  }, [device, isRunning, playback, runInBackground, tag]);
}
