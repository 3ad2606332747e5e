import { useTranslation } from 'react-i18next';

import { Banner } from '../src/components/Banner';
import { RowCard, SwitchRow } from '../src/components/ListRow';
import { NavigationHeader } from '../src/components/NavigationHeader';
import { QueryContent } from '../src/components/QueryContent';
import { ReminderCard } from '../src/components/reminders/ReminderCard';
import { toReferenceDate } from '../src/components/reminders/ReminderTimePicker';
import { Screen } from '../src/components/Screen';
import { SkeletonCards } from '../src/components/Skeleton';
import { Text } from '../src/components/Text';
import { VERSE_NOTIFICATION_TIME } from '../src/domain/reminders';
import {
  useNotificationPermission,
  useReminderActions,
  useReminders,
} from '../src/hooks/useReminders';
import { useSettings } from '../src/hooks/useSettings';
import { formatTime } from '../src/i18n/format';

export default function RemindersScreen() {
  const { t } = useTranslation();
  const query = useReminders();
  const { verseNotify } = useSettings();
  const { isDenied, openSystemSettings } = useNotificationPermission();
  const { updateReminder, setVerseNotify } = useReminderActions();
  const verseTime = formatTime(toReferenceDate(VERSE_NOTIFICATION_TIME));

  return (
    <Screen header={<NavigationHeader title={t('reminders.title')} />}>
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          message={t('reminders.denied')}
          actionLabel={t('reminders.openSettings')}
          onAction={openSystemSettings}
        />
      )}
      <Text>{t('reminders.message')}</Text>
      <QueryContent query={query} skeleton={<SkeletonCards count={3} />}>
        {(reminders) =>
          reminders.map((reminder) => (
            <ReminderCard key={reminder.slot} reminder={reminder} onChange={updateReminder} />
          ))
        }
      </QueryContent>
      <RowCard>
        <SwitchRow
          icon="sparkles-outline"
          label={t('today.verseOfTheDay')}
          description={t('reminders.verseDescription', { time: verseTime })}
          isOn={verseNotify}
          onChange={setVerseNotify}
        />
      </RowCard>
    </Screen>
  );
}
