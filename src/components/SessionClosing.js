import { useTranslation } from 'react-i18next';

import { useMoodRating, useStreak } from '../hooks/useProgress';
import { formatDuration } from '../i18n/format';
import { Button } from './Button';
import { MessageState } from './MessageState';
import { MoodRating } from './MoodRating';
import { Screen } from './Screen';

/** Follows a timed session, and adds the mood to its log. It makes no sound and no vibration. */
export function SessionClosing({ theme, result, onDone, children }) {
  const { t } = useTranslation();
  const { mood, saveMood } = useMoodRating(result.logId);
  const { data: streak } = useStreak();
  const message = [
    t('closing.duration', { duration: formatDuration(result.playedSec) }),
    result.completed && streak > 0 && t('closing.streak', { count: streak }),
  ];
  return (
    <Screen
      footer={
        <Button
          label={t(mood ? 'common.done' : 'closing.skip')}
          variant={mood ? 'primary' : 'secondary'}
          onPress={onDone}
        />
      }
    >
      <MessageState
        isLarge
        theme={theme}
        title={t(result.completed ? 'closing.completed' : 'closing.stoppedEarly')}
        message={message.filter(Boolean).join(' ')}
      >
        <MoodRating mood={mood} onChange={saveMood} />
      </MessageState>
      {children}
    </Screen>
  );
}
