import { create } from 'zustand';

const useToastStore = create(() => ({ toast: null }));

export function showToast(message, { isError = false } = {}) {
  useToastStore.setState({ toast: { message, isError } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}

export function useToast() {
  return useToastStore((state) => state.toast);
}
