import { expect, it, vi } from 'vitest';

import { batchCalls, MAX_CALLS_PER_BATCH } from '../batchCalls';

function negateNumbers(inputs: readonly number[]) {
  return Promise.resolve(inputs.map((input) => -input));
}

function createInputs(inputCount: number) {
  return Array.from({ length: inputCount }, (_, index) => index + 1);
}

it('gives each caller its own result', async () => {
  const negateNumber = batchCalls(negateNumbers);

  const results = await Promise.all([1, 2, 3].map(negateNumber));

  expect(results).toEqual([-1, -2, -3]);
});

it('runs concurrent calls in one batch', async () => {
  const runBatch = vi.fn(negateNumbers);

  await Promise.all([1, 2, 3].map(batchCalls(runBatch)));

  expect(runBatch).toHaveBeenCalledExactlyOnceWith([1, 2, 3]);
});

it('starts a full batch as soon as another call arrives', () => {
  const runBatch = vi.fn(negateNumbers);

  void Promise.all(createInputs(MAX_CALLS_PER_BATCH + 1).map(batchCalls(runBatch)));

  expect(runBatch).toHaveBeenCalledExactlyOnceWith(createInputs(MAX_CALLS_PER_BATCH));
});

it('runs each input once across several batches', async () => {
  const runBatch = vi.fn(negateNumbers);
  const inputs = createInputs(2 * MAX_CALLS_PER_BATCH + 1);

  await Promise.all(inputs.map(batchCalls(runBatch)));

  expect(runBatch.mock.calls.flat(2)).toEqual(inputs);
});

it('runs a batch while the previous one is blocked', async () => {
  const runBatch = vi.fn(negateNumbers).mockReturnValueOnce(new Promise(() => undefined));
  const negateNumber = batchCalls(runBatch);
  void Promise.all(createInputs(MAX_CALLS_PER_BATCH).map(negateNumber));

  const result = await negateNumber(100);

  expect(result).toBe(-100);
});

it('runs a batch after the previous one failed', async () => {
  const negateNumber = batchCalls(vi.fn(negateNumbers).mockRejectedValueOnce(new Error('Failed.')));
  await expect(negateNumber(1)).rejects.toThrow('Failed.');

  const result = await negateNumber(2);

  expect(result).toBe(-2);
});
