import type { HttpRequest } from '@nearhand/client';
import { routes } from '@nearhand/core';
import { expect, it, onTestFinished } from 'vitest';

import { startTemporaryBackend } from '../../backend';
import { startInbox } from '../../inbox';
import { SAMPLE_DEVICES } from '../sampleDevices';
import { signInSampleDevice } from '../sampleSession';
import { seedSampleData } from '../seedSampleData';

async function startEmptyBackend() {
  const inbox = await startInbox(0);
  onTestFinished(inbox.close);
  const backend = await startTemporaryBackend(inbox);
  onTestFinished(backend.close);
  return backend;
}

async function startSeededBackend() {
  const backend = await startEmptyBackend();
  await seedSampleData(backend);
  return backend;
}

it('leaves the sample items unchanged on a second run', async () => {
  const backend = await startSeededBackend();
  const ada = await signInSampleDevice(backend, SAMPLE_DEVICES.adaTablet);
  const expectedResponse = await ada.api.request(routes.listItems, {});

  await seedSampleData(backend);

  expect(await ada.api.request(routes.listItems, {})).toEqual(expectedResponse);
});

it('restores a sample account that was deleted', async () => {
  const backend = await startSeededBackend();
  const noor = await signInSampleDevice(backend, SAMPLE_DEVICES.noorPhone);
  await noor.api.request(routes.deleteUser, {});

  await seedSampleData(backend);

  const ada = await signInSampleDevice(backend, SAMPLE_DEVICES.adaTablet);
  const { people } = await ada.api.request(routes.listPeople, {});
  expect(people.map(({ displayName }) => displayName).sort()).toEqual(['Jonas', 'Mika', 'Noor']);
});

it('completes the sample data after an interrupted run', async () => {
  const backend = await startEmptyBackend();
  const sendRequest = (request: HttpRequest) =>
    request.path === routes.createItem.path
      ? Promise.reject(new Error('Interrupted.'))
      : backend.transport.sendRequest(request);
  const transport = { ...backend.transport, sendRequest };
  await expect(seedSampleData({ ...backend, transport })).rejects.toThrow('Interrupted.');

  const { adaTablet } = await seedSampleData(backend);

  const { items } = await adaTablet.api.request(routes.listItems, {});
  expect(items.map(({ name }) => name).sort()).toEqual(['Backpack', 'Bike', 'Keys']);
});
