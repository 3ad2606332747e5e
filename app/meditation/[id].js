import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CatalogPending } from '../../src/components/CatalogPending';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { MeditationClosing } from '../../src/components/player/MeditationClosing';
import { Player } from '../../src/components/player/Player';
import { QueryContent } from '../../src/components/QueryContent';
import { Screen } from '../../src/components/Screen';
import { useMeditation } from '../../src/hooks/useCatalog';
import { useAutoplay, useMeditationSession } from '../../src/hooks/usePlayback';
import { ThemeProvider } from '../../src/theme/ThemeProvider';

export default function MeditationScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const query = useMeditation(id);
  const session = useMeditationSession(id);
  const meditation = session?.meditation ?? query.data;
  useAutoplay(id, Boolean(query.data));

  if (meditation) {
    // The player is dark in both themes, because it can be open beside someone falling asleep.
    return (
      <ThemeProvider scheme="dark">
        {session?.result ? <MeditationClosing {...session} /> : <Player meditation={meditation} />}
      </ThemeProvider>
    );
  }
  return (
    <Screen header={<NavigationHeader />}>
      <QueryContent query={query} skeleton={null}>
        {() => (
          <CatalogPending title={t('player.missing.title')} message={t('player.missing.message')} />
        )}
      </QueryContent>
    </Screen>
  );
}
