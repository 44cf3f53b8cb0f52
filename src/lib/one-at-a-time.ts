/** Makes each call of a job wait for the one before it, however that one ends. */
export function oneAtATime(job: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(job, job));
}
