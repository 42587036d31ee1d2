import type { Cancel } from '@boiler/shared/clock';

/** How a lower layer tells the ones above it that something happened, without importing them. */
export function createSignal<Value = void>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    on: (listener: (value: Value) => void): Cancel => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

export const cancelAll =
  (...cancels: Cancel[]): Cancel =>
  () =>
    cancels.forEach((cancel) => cancel());

export const pause = (delayMs: number) =>
  new Promise<void>((resolve) => setTimeout(resolve, delayMs));
