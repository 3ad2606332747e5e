import { useTranslation } from 'react-i18next';

import { usePlaybackState, useSoundSettings } from '../../hooks/usePlayback';
import { OptionSheet } from '../OptionSheet';

const TIMER_MINUTES = [10, 20, 30, 60];

export function SleepTimerSheet({ onClose }) {
  const { t } = useTranslation();
  const sleepTimerMin = usePlaybackState((state) => state.sleepTimerMin);
  const { setSleepTimer } = useSoundSettings();
  return (
    <OptionSheet
      title={t('player.sleepTimer.title')}
      message={t('player.sleepTimer.message')}
      options={[
        { value: null, label: t('common.off') },
        ...TIMER_MINUTES.map((count) => ({ value: count, label: t('common.minutes', { count }) })),
      ]}
      value={sleepTimerMin}
      onSelect={setSleepTimer}
      onClose={onClose}
    />
  );
}
