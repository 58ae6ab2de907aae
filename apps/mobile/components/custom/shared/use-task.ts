import { useRef, useState } from 'react';
import { formatError } from '@/lib/format/error';

/** Runs what a button starts, one at a time, and keeps its failure to show beside it. */
export function useTask(onError?: (message: string) => void) {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string | null>(null);

  async function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    setError(null);
    try {
      await work();
    } catch (failure) {
      (onError ?? setError)(formatError(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, error, run };
}
