/** Wraps `task` so that each call starts after the previous call has settled. */
export function serializeCalls<Args extends unknown[]>(
  task: (...args: Args) => Promise<void>,
): (...args: Args) => Promise<void> {
  let lastCall = Promise.resolve();
  return (...args) => {
    const runTask = (): Promise<void> => task(...args);
    lastCall = lastCall.then(runTask, runTask);
    return lastCall;
  };
}
