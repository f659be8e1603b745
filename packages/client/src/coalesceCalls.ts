/**
 * Wraps `task` so that runs never overlap. Calls made during a run share one further run, so each
 * caller's promise settles with a run that started after its call.
 */
export function coalesceCalls(task: () => Promise<void>): () => Promise<void> {
  let activeRun: Promise<void> | null = null;
  let queuedRun: Promise<void> | null = null;

  function startRun(): Promise<void> {
    queuedRun = null;
    activeRun = task().finally(() => {
      activeRun = null;
    });
    return activeRun;
  }

  return () => {
    if (queuedRun !== null) {
      return queuedRun;
    }
    if (activeRun === null) {
      return startRun();
    }

    queuedRun = activeRun.then(startRun, startRun);
    return queuedRun;
  };
}
