import { create } from 'zustand';
import { forgetting } from './storeSignals';

interface Toast {
  tone: 'success' | 'error' | 'info';
  /** What it is about, where the message alone does not say. */
  subject?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** News from the boiler and the result of a tap often come together, and neither may hide the other. */
export type ToastLane = 'news' | 'result';

export const useToastStore = create<Partial<Record<ToastLane, Toast>>>(() => ({}));

export const showToast = (toast: Toast) =>
  useToastStore.setState({ [toast.tone === 'info' ? 'news' : 'result']: toast });

export const dismissToast = (lane: ToastLane) => useToastStore.setState({ [lane]: undefined });

// A boiler's news is not for whoever signs in next.
forgetting.on((isGone) => isGone(undefined) && dismissToast('news'));
