import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { FailureScreen } from '../src/components/FailureScreen';
import { useNotificationHandling } from '../src/hooks/useNotificationHandling';
import { useSessionLogFailureToast } from '../src/hooks/useProgress';
import { useSettings } from '../src/hooks/useSettings';
import { useTheme } from '../src/theme/ThemeProvider';

/** Puts the tabs under a screen that a link opens from a cold start. */
export const unstable_settings = { anchor: '(tabs)' };

// iOS swipes back from anywhere by default, so a drifting thumb would end an exercise.
const EXERCISE_OPTIONS = {
  animation: 'fade',
  animationDuration: 150,
  fullScreenGestureEnabled: false,
};

export function ErrorBoundary({ error, retry }) {
  return <FailureScreen error={error} onRetry={retry} />;
}

export default function RootLayout() {
  const { colors } = useTheme();
  const { onboarded } = useSettings();
  const isMotionReduced = useReducedMotion();
  useNotificationHandling();
  useSessionLogFailureToast();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'fade' : 'default',
        contentStyle: { backgroundColor: colors.backgroundGradient[0] },
      }}
    >
      <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
      <Stack.Protected guard={!onboarded}>
        <Stack.Screen name="onboarding/index" options={{ animation: 'fade' }} />
        <Stack.Screen name="onboarding/length" />
        <Stack.Screen name="onboarding/reminders" />
      </Stack.Protected>
      <Stack.Screen name="anxious" options={EXERCISE_OPTIONS} />
      <Stack.Screen name="breathe/session" options={EXERCISE_OPTIONS} />
      <Stack.Screen
        name="meditation/[id]"
        // There is one session, so a link to another meditation reuses this screen.
        dangerouslySingular={() => 'player'}
        // A swipe back would compete with the scrubber.
        options={{
          animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          gestureEnabled: false,
        }}
      />
    </Stack>
  );
}
