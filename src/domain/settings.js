export const TEXT_SCALES = { small: 0.9, default: 1, large: 1.15, largest: 1.3 };
export const COLOR_SCHEMES = ['system', 'light', 'dark'];

export const DEFAULT_SETTINGS = {
  onboarded: false,
  sessionLengthMin: 3,
  hapticsOn: true,
  textScale: TEXT_SCALES.default,
  colorScheme: 'system',
  verseNotify: false,
  pushToken: null,
  journalLockOn: false,
  breathingPatternId: 'calm',
  breathPrayerOn: true,
  backgroundSound: null,
  backgroundVolume: 0.35,
  voiceVolume: 1,
};
