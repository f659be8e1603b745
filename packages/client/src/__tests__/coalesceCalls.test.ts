import { expect, it, vi } from 'vitest';

import { coalesceCalls } from '../coalesceCalls';

it('shares one further run among the calls made during a run', async () => {
  const task = vi.fn().mockResolvedValue(undefined);
  const runTask = coalesceCalls(task);

  await Promise.all([runTask(), runTask(), runTask(), runTask()]);

  expect(task).toHaveBeenCalledTimes(2);
});

it('never overlaps runs', async () => {
  const events: string[] = [];
  const runTask = coalesceCalls(async () => {
    events.push('start');
    await Promise.resolve();
    events.push('end');
  });

  await Promise.all([runTask().then(runTask), runTask()]);

  expect(events).toEqual(['start', 'end', 'start', 'end']);
});

it('starts the queued run after a failed one', async () => {
  const task = vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(undefined);
  const runTask = coalesceCalls(task);

  const results = await Promise.allSettled([runTask(), runTask()]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});
