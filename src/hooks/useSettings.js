import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useSettingsQuery() {
  const { settings } = useServices();
  return useQuery({ queryKey: ['settings'], queryFn: settings.getSettings });
}

/** Screens render only after the settings have loaded. */
export function useSettings() {
  return useSettingsQuery().data;
}

/** Returns a function that stores the given changes. */
export function useUpdateSettings() {
  const { settings } = useServices();
  return useMutation({ mutationFn: (changes) => settings.updateSettings(changes) }).mutate;
}
