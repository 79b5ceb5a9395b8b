/** Keeps runs of a task from overlapping. All calls made during a run share one more run after it. */
export function oneAtATime(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;

  function run(): Promise<void> {
    isRunQueued = false;
    return task();
  }

  return () => {
    if (!isRunQueued) lastRun = lastRun.then(run, run);
    isRunQueued = true;
    return lastRun;
  };
}
