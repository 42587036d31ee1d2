import { useState } from 'react';
import { asFailure, type Failure } from '../utils/failure';

/** Runs a save, with its spinner and its failure. A second press while it runs does nothing. */
export function useSubmit<Input extends unknown[]>(save: (...input: Input) => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function submit(...input: Input) {
    if (busy) return;
    setBusy(true);
    setFailure(undefined);
    await save(...input)
      .catch((error: unknown) => setFailure(asFailure(error)))
      .finally(() => setBusy(false));
  }

  return { submit, busy, error: failure?.message };
}

/** A button's props, for a task that shows its own failures. */
export function useBusy(task: () => Promise<unknown>) {
  const { submit, busy } = useSubmit(task);
  return { busy, onPress: () => void submit() };
}
