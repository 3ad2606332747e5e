import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { Banner } from '../Banner';
import { SessionClosing } from '../SessionClosing';

/** It is dark in both themes, because it can appear beside someone who has fallen asleep. */
export function MeditationClosing({ meditation, result }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { closeSession } = usePlaybackControls();
  const sleepRemainingMin = usePlaybackState((state) => state.sleepRemainingMin);

  function finishRating() {
    closeScreen();
    // A running sleep timer continues in the mini player.
    if (!sleepRemainingMin) closeSession();
  }

  return (
    <ThemeProvider scheme="dark">
      <SessionClosing theme={meditation.theme} result={result} onDone={finishRating}>
        {sleepRemainingMin && (
          <Banner
            tone="info"
            icon="moon-outline"
            message={t('player.sleepTimer.remaining', { count: sleepRemainingMin })}
          />
        )}
      </SessionClosing>
    </ThemeProvider>
  );
}
