/**
 * Wraps task so that runs never overlap. The calls made during a run share one
 * further run, so each caller's promise covers the state at the time of its call.
 */
export function coalesceRuns(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let isRunQueued = false;
  function startRun() {
    isRunQueued = false;
    return task();
  }
  return () => {
    if (!isRunQueued) {
      isRunQueued = true;
      lastRun = lastRun.then(startRun, startRun);
    }
    return lastRun;
  };
}
