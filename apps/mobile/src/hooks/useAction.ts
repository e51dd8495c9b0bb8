import { useRef, useState } from 'react';
import { reportCrash } from 'src/device/crashReports';
import { asFailure, CallFailure } from 'src/networking';

/** Runs what a button does: once at a time, holding its failure for a banner. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  // A second tap can land before the render that disables the button.
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<CallFailure | null>(null);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await action(...args);
    } catch (error) {
      if (!(error instanceof CallFailure)) reportCrash(error);
      setFailure(asFailure(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, failure, clearFailure: () => setFailure(null) };
}
