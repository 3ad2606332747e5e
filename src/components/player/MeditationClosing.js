import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import { usePlaybackControls, usePlaybackState } from '../../hooks/usePlayback';
import { Banner } from '../Banner';
import { SessionClosing } from '../SessionClosing';

export function MeditationClosing({ meditation, result }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { finishRating } = usePlaybackControls();
  const sleepRemainingMin = usePlaybackState((state) => state.sleepRemainingMin);

  function closeRating() {
    closeScreen();
    finishRating();
  }

  return (
    <SessionClosing theme={meditation.theme} result={result} onDone={closeRating}>
      {sleepRemainingMin && (
        <Banner
          tone="info"
          icon="moon-outline"
          message={t('player.sleepTimer.remaining', { count: sleepRemainingMin })}
        />
      )}
    </SessionClosing>
  );
}
