import { create } from 'zustand';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 8000;

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  const durationMs = toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS;
  setTimeout(() => {
    if (useToastStore.getState().toast === toast) dismissToast();
  }, durationMs);
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
