import { useState } from 'react';
import { asFailure, type Failure } from '../utils/failure';

/** Runs a save, with its spinner and its failure. A second press while it runs does nothing. */
export function useSubmit<Input extends unknown[]>(save: (...input: Input) => Promise<unknown>) {
  const [{ busy, failure }, setState] = useState<{ busy?: boolean; failure?: Failure }>({});

  async function submit(...input: Input) {
    if (busy) return;
    setState({ busy: true });
    try {
      await save(...input);
      setState({});
    } catch (error) {
      setState({ failure: asFailure(error) });
    }
  }

  return { submit, busy, error: failure?.message };
}
