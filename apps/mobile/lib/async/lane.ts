type Lane = <T>(task: () => Promise<T>) => Promise<T>;

/** For work whose failure changes nothing, or that is tried again in due course. */
export function ignore(): undefined {
  return undefined;
}

/** Runs tasks one after another, whether or not they fail. */
export function createLane(): Lane {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** Calls that come while the task is still waiting for its turn share that one run. */
export function shareRuns<T>(lane: Lane, task: () => Promise<T>): () => Promise<T> {
  let waiting: Promise<T> | null = null;
  return () =>
    (waiting ??= lane(() => {
      waiting = null;
      return task();
    }));
}
