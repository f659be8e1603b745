import { setTimeout } from 'node:timers/promises';

import DataLoader from 'dataloader';

const DEFAULT_MAX_BATCH_SIZE = 100;
// A slow batch, such as one that waits for a row lock, holds up the next one only this long.
const MAX_WAIT_MS = 5;

/**
 * Returns a function whose concurrent calls share one call of `runBatch`, which returns one result
 * for each input, in order. Nothing is cached. Calls collect while the previous batch runs, so
 * batches grow with the load and an idle server adds no delay.
 */
export function batchCalls<Input, Result>(
  runBatch: (inputs: readonly Input[]) => Promise<Result[]>,
  maxBatchSize = DEFAULT_MAX_BATCH_SIZE,
): (input: Input) => Promise<Result> {
  let previousBatch: Promise<unknown> = Promise.resolve();

  function startBatch(inputs: readonly Input[]): Promise<Result[]> {
    const results = runBatch(inputs);
    previousBatch = Promise.allSettled([results]);
    return results;
  }

  async function scheduleBatch(dispatchBatch: () => void): Promise<void> {
    await Promise.race([previousBatch, setTimeout(MAX_WAIT_MS)]);
    // After every socket that is readable now, so that their calls join this batch.
    setImmediate(dispatchBatch);
  }

  const loader = new DataLoader(startBatch, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: (dispatchBatch) => void scheduleBatch(dispatchBatch),
  });
  return (input) => loader.load(input);
}
