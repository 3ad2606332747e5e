import { useStore } from 'zustand';

import { useServices } from './useServices';

/** The device's local date. It changes at midnight. */
export function useToday() {
  return useStore(useServices().lifecycle.store, (state) => state.today);
}

export function useDayPart() {
  return useStore(useServices().lifecycle.store, (state) => state.dayPart);
}

export function useIsOnline() {
  return useStore(useServices().lifecycle.store, (state) => state.isOnline);
}

export function useIsInBackground() {
  return useStore(useServices().lifecycle.store, (state) => state.isInBackground);
}
