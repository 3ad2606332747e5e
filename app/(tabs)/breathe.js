import { BreathingSetup } from '../../src/components/breathing/BreathingSetup';
import { QueryContent } from '../../src/components/QueryContent';
import { Screen } from '../../src/components/Screen';
import { useBreathingPatterns } from '../../src/hooks/useCatalog';

export default function BreatheScreen() {
  const query = useBreathingPatterns();
  if (query.data) return <BreathingSetup patterns={query.data} />;
  return (
    <Screen isTab>
      <QueryContent query={query} />
    </Screen>
  );
}
