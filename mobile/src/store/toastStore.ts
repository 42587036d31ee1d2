import { create } from 'zustand';

export interface Toast {
  tone: 'success' | 'error' | 'info';
  message: string;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: Toast | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export const showToast = (toast: Toast) => useToastStore.setState({ toast });

export const dismissToast = () => useToastStore.setState({ toast: null });
