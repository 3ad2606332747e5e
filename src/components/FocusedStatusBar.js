import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';

import { useTheme } from '../theme/ThemeProvider';

/** Screens stay mounted under the one on top, so only the focused screen sets the status bar. */
export function FocusedStatusBar({ isOnArtwork = false }) {
  const { scheme } = useTheme();
  const isFocused = useIsFocused();
  if (!isFocused) return null;
  return <StatusBar style={isOnArtwork || scheme === 'dark' ? 'light' : 'dark'} />;
}
