import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Appearance } from 'react-native';

export const display = {
  /** The screen stays on while any `tag` is set. */
  setKeepAwake: (tag, isOn) => (isOn ? activateKeepAwakeAsync(tag) : deactivateKeepAwake(tag)),

  /** Makes system dialogs and pickers follow the app's theme. */
  setColorScheme: (scheme) =>
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme),
};
