import { useMutation, useQuery } from '@tanstack/react-query';

import { useAction } from './useAction';
import { useServices } from './useServices';

export function useReminders() {
  const { reminders } = useServices();
  return useQuery({ queryKey: ['reminders', 'slots'], queryFn: reminders.listReminders });
}

export function useNotificationPermission() {
  const { reminders } = useServices();
  const query = useQuery({
    queryKey: ['reminders', 'permission'],
    queryFn: reminders.getPermission,
  });
  return {
    isDenied: query.data === 'denied',
    openSystemSettings: useAction(reminders.openSystemSettings).run,
  };
}

export function useReminderActions() {
  const { reminders } = useServices();
  const update = useMutation({ mutationFn: (changes) => reminders.updateReminders(changes) });
  const notify = useMutation({ mutationFn: (isOn) => reminders.setVerseNotify(isOn) });
  return {
    updateReminder: (slot, changes) => update.mutate({ [slot]: changes }),
    setVerseNotify: notify.mutate,
  };
}

/** `run` takes the reminder changes by slot, which may be empty. */
export function useFinishOnboarding() {
  const { reminders, settings } = useServices();
  return useAction(async (changesBySlot) => {
    try {
      await reminders.updateReminders(changesBySlot);
    } finally {
      // A scheduling failure is shown, but must not keep the user out of the app.
      await settings.updateSettings({ onboarded: true });
    }
  });
}

export function useTimePicker() {
  return useServices().device.timePicker;
}
