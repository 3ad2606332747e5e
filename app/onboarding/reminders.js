import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/Button';
import { NavigationHeader } from '../../src/components/NavigationHeader';
import { ReminderCard } from '../../src/components/reminders/ReminderCard';
import { Screen } from '../../src/components/Screen';
import { ScreenIntro } from '../../src/components/ScreenIntro';
import { REMINDER_SLOTS } from '../../src/domain/reminders';
import { useFinishOnboarding } from '../../src/hooks/useReminders';

const SUGGESTED_REMINDERS = Object.fromEntries(
  Object.entries(REMINDER_SLOTS).map(([slot, { defaultTime }]) => [
    slot,
    { time: defaultTime, enabled: slot === 'morning' },
  ]),
);

export default function OnboardingRemindersScreen() {
  const { t } = useTranslation();
  const [remindersBySlot, setRemindersBySlot] = useState(SUGGESTED_REMINDERS);
  const finish = useFinishOnboarding();

  function updateReminder(slot, changes) {
    setRemindersBySlot((current) => ({ ...current, [slot]: { ...current[slot], ...changes } }));
  }

  return (
    <Screen
      header={<NavigationHeader />}
      footer={
        <>
          <Button
            label={t('onboarding.reminders.turnOn')}
            disabled={!Object.values(remindersBySlot).some(({ enabled }) => enabled)}
            isBusy={finish.isPending}
            onPress={() => finish.run(remindersBySlot)}
          />
          <Button label={t('common.notNow')} variant="text" onPress={() => finish.run({})} />
        </>
      }
    >
      <ScreenIntro
        title={t('onboarding.reminders.title')}
        message={t('onboarding.reminders.message')}
      />
      {Object.entries(remindersBySlot).map(([slot, reminder]) => (
        <ReminderCard key={slot} reminder={{ slot, ...reminder }} onChange={updateReminder} />
      ))}
    </Screen>
  );
}
