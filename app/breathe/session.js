import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { BreathingSession } from '../../src/components/breathing/BreathingSession';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { QueryContent } from '../../src/components/QueryContent';
import { Screen } from '../../src/components/Screen';
import { SessionClosing } from '../../src/components/SessionClosing';
import { parseSessionParams } from '../../src/domain/breathing';
import { useBreathingPatterns } from '../../src/hooks/useCatalog';
import { useCloseScreen } from '../../src/hooks/useCloseScreen';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

function SessionFlow({ params, patterns }) {
  const closeScreen = useCloseScreen();
  // A catalog update must not change the pattern of a running session.
  const [{ pattern, minutes }] = useState(() => parseSessionParams(params, patterns));
  const [result, setResult] = useState(null);
  if (result) return <SessionClosing theme="general" result={result} onDone={closeScreen} />;
  return <BreathingSession pattern={pattern} minutes={minutes} onFinish={setResult} />;
}

export default function BreathingSessionScreen() {
  const params = useLocalSearchParams();
  const query = useBreathingPatterns();
  return (
    <ThemeProvider scheme="dark">
      {query.data ? (
        <SessionFlow
          key={`${params.pattern}-${params.minutes}-${params.openedAt}`}
          params={params}
          patterns={query.data}
        />
      ) : (
        <Screen header={<NavigationHeader closeIcon="close" />}>
          <QueryContent query={query} skeleton={null} />
        </Screen>
      )}
    </ThemeProvider>
  );
}
