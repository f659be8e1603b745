import { setImmediate, setTimeout } from 'node:timers/promises';

import DataLoader from 'dataloader';

// Small, so that PostgreSQL runs one batch while Node reads the requests of the next.
export const MAX_CALLS_PER_BATCH = 16;
// A slow batch, such as one that waits for a row lock, holds up the next one only this long.
const MAX_WAIT_MS = 5;

/**
 * Returns a function whose concurrent calls share one call of `runBatch`, which returns one result
 * for each input, in order. Nothing is cached. Calls collect while the previous batch runs, so
 * batches grow with the load and an idle server adds no delay.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
): (input: Input) => Promise<Result> {
  let previousBatch: Promise<unknown> = Promise.resolve();
  let dispatchOpenBatch: (() => void) | undefined;

  function startBatch(inputs: readonly Input[]): Promise<Result[]> {
    dispatchOpenBatch = undefined;
    const results = runBatch(inputs);
    previousBatch = Promise.allSettled([results]);
    return results;
  }

  async function scheduleBatch(dispatchBatch: () => void): Promise<void> {
    // DataLoader opens a second batch only when the first is full, so the first need not wait.
    dispatchOpenBatch?.();
    dispatchOpenBatch = dispatchBatch;

    await Promise.race([previousBatch, setTimeout(MAX_WAIT_MS)]);
    // After every socket that is readable now, so that their calls join this batch.
    await setImmediate();
    if (dispatchOpenBatch === dispatchBatch) {
      dispatchBatch();
    }
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize: MAX_CALLS_PER_BATCH,
    batchScheduleFn: (dispatchBatch) => void scheduleBatch(dispatchBatch),
  });
  return (input) => loader.load(input);
}
