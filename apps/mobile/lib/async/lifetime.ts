export type Lifetime = ReturnType<typeof createLifetime>;

/** Gathers timers, listeners and requests so that one call ends them all. */
export function createLifetime() {
  const controller = new AbortController();
  const cleanUps = new Set<() => void>();

  /** Runs `cleanUp` at the end, or earlier through the function that it returns. */
  function hold(cleanUp: () => void): () => void {
    const release = () => {
      if (cleanUps.delete(release)) cleanUp();
    };
    cleanUps.add(release);
    if (controller.signal.aborted) release();
    return release;
  }

  return {
    signal: controller.signal,
    hold,
    after(ms: number, action: () => void): () => void {
      const timer = setTimeout(() => {
        cancel();
        action();
      }, ms);
      const cancel = hold(() => clearTimeout(timer));
      return cancel;
    },
    end() {
      controller.abort();
      cleanUps.forEach((release) => release());
    },
  };
}
