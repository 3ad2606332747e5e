import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';
import { useSettings } from './useSettings';

/** At the start of each breathing phase, plays one haptic tick and announces `label` once. */
export function usePhaseCues(phase, label) {
  const { device, runInBackground } = useServices();
  const { hapticsOn } = useSettings();

  const playCues = useEffectEvent(() => {
    AccessibilityInfo.announceForAccessibility(label);
    if (hapticsOn) runInBackground('play haptic tick', device.haptics.playTick);
  });

  useEffect(() => {
    playCues();
  }, [phase.startSec]);
}
