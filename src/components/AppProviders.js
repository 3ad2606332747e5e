import { QueryClientProvider } from '@tanstack/react-query';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useAppQueryClient } from '../hooks/useAppQueryClient';
import { ServicesContext } from '../hooks/useServices';
import { useStartup } from '../hooks/useStartup';
import { i18n } from '../i18n';
import { ThemeProvider } from '../theme/ThemeProvider';
import { FailureScreen } from './FailureScreen';
import { Toast } from './Toast';

/** The splash screen stays up while this renders nothing. */
function StartupGate({ children }) {
  const { isSettled, settings, error, retry } = useStartup();
  if (!isSettled) return null;
  return (
    <ThemeProvider scheme={settings?.colorScheme} textScale={settings?.textScale}>
      {settings ? children : <FailureScreen error={error} onRetry={retry} />}
      <Toast />
    </ThemeProvider>
  );
}

export function AppProviders({ services, children }) {
  const queryClient = useAppQueryClient(services);
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <StartupGate>{children}</StartupGate>
            </KeyboardProvider>
          </SafeAreaProvider>
        </I18nextProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
