import { useState } from 'react';

/** Ties a spinner to the work itself. */
export function useBusy(task: () => Promise<unknown>) {
  const [busy, setBusy] = useState(false);
  function onPress() {
    setBusy(true);
    void task().finally(() => setBusy(false));
  }
  return { busy, onPress };
}
