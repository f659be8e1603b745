import DataLoader from 'dataloader';

const MAX_CALLS_PER_BATCH = 100;

/**
 * Returns a function whose calls in one event-loop iteration share one call of `runBatch`, which
 * returns one result for each input, in order. Nothing is cached.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  const loader = new DataLoader(runBatch, {
    cache: false,
    maxBatchSize: MAX_CALLS_PER_BATCH,
    // The default scheduler runs before the next socket is read, which makes batches of one.
    batchScheduleFn: (dispatchBatch) => setImmediate(dispatchBatch),
  });

  return (input) => loader.load(input);
}
