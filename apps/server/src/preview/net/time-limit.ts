import { CheckFailure } from '@forelook/contract';

/** Gives `work` a signal that follows `signal`, and aborts with a `timeout` failure after `ms`. */
export async function withTimeLimit<T>(
  ms: number,
  signal: AbortSignal,
  work: (signal: AbortSignal) => Promise<T>,
): Promise<T> {
  // Inside `AbortSignal.any`, Node 20 can collect an `AbortSignal.timeout` before it fires.
  const limit = new AbortController();
  const timer = setTimeout(() => limit.abort(new CheckFailure('timeout')), ms);
  try {
    return await work(AbortSignal.any([signal, limit.signal]));
  } finally {
    clearTimeout(timer);
  }
}
