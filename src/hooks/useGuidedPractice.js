import { useEffect, useId } from 'react';

import { useServices } from './useServices';

/** While the calling component is mounted, the screen stays on. A playing meditation is paused. */
export function useGuidedPractice() {
  const { device, playback, runInBackground } = useServices();
  const tag = useId();

  useEffect(() => {
    const setKeepAwake = (isOn) =>
      runInBackground('set keep-awake', () => device.display.setKeepAwake(tag, isOn));
    playback.pause();
    setKeepAwake(true);
    return () => void setKeepAwake(false);
  }, [device, playback, runInBackground, tag]);
}
