import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { fontAssets } from '../theme/fonts';
import { useServices } from './useServices';
import { useSettingsQuery } from './useSettings';

/**
 * Loads the fonts and the settings, which opens and migrates the database, and then starts the
 * background services. `settings` is undefined until the app can render.
 */
export function useStartup() {
  const services = useServices();
  const { device } = services;
  const { data: settings, error, refetch } = useSettingsQuery();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areFontsSettled = areFontsLoaded || fontError !== null;
  const hasSettings = settings !== undefined;
  const isSettled = areFontsSettled && (hasSettings || error !== null);
  const colorScheme = settings?.colorScheme;

  useEffect(() => (hasSettings ? services.startAll() : undefined), [hasSettings, services]);

  useEffect(() => {
    // The system font is a usable substitute.
    if (fontError) device.reportError('load fonts', fontError);
  }, [device, fontError]);

  useEffect(() => {
    if (colorScheme) device.display.setColorScheme(colorScheme);
  }, [colorScheme, device]);

  useEffect(() => {
    if (isSettled) hideSplashScreen();
  }, [isSettled]);

  return { isSettled, settings, error, retry: refetch };
}
