import { createContext, useContext, useMemo } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';

import { colorsByScheme } from './colors';

/** Below this width, measured in units of scaled text, side-by-side layouts stack vertically. */
const COMPACT_WIDTH = 290;

const ThemeContext = createContext(null);

/**
 * A nested provider inherits the props that it omits.
 *
 * @param {{scheme?: 'system' | 'light' | 'dark', textScale?: number}} props
 */
export function ThemeProvider({ scheme, textScale, children }) {
  const parentTheme = useContext(ThemeContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { width, fontScale } = useWindowDimensions();

  const requestedScheme = scheme ?? parentTheme?.scheme ?? 'system';
  const activeScheme = requestedScheme === 'system' ? systemScheme : requestedScheme;
  const activeTextScale = textScale ?? parentTheme?.textScale ?? 1;
  const isCompact = width / (activeTextScale * fontScale) < COMPACT_WIDTH;

  const theme = useMemo(() => {
    const colors = colorsByScheme[activeScheme];
    return {
      scheme: activeScheme,
      textScale: activeTextScale,
      fontScale,
      isCompact,
      colors,
      shadows: {
        card: { boxShadow: `0 4px 14px ${colors.shadow}` },
        raised: { boxShadow: `0 8px 20px ${colors.raisedShadow}` },
      },
    };
  }, [activeScheme, activeTextScale, fontScale, isCompact]);

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
