import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

/** On a phone without haptics, `playTick` does nothing. */
export const haptics = {
  playTick: () => impactAsync(ImpactFeedbackStyle.Medium),
};
