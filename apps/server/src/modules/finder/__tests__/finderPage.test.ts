import type { LostModeChange } from '@nearhand/core';
import { expect, it } from 'vitest';

import {
  buildCommand,
  createHttpClient,
  createItem,
  createUser,
  endLostMode,
  LOST_MODE,
  sendCommand,
  setUpTestServer,
} from '../../../../test';

const server = setUpTestServer();

async function createLostItem({
  name = 'Keys',
  ...lostMode
}: Partial<LostModeChange> & { name?: string } = {}) {
  const owner = await createUser(server);
  const item = await createItem(owner, { name });
  await sendCommand(owner, item.id, 'lost', { lostMode: { ...LOST_MODE, ...lostMode } });
  return { owner, item };
}

function getPage(serial: string) {
  return createHttpClient(server.url).get(`/finder/${encodeURIComponent(serial)}`);
}

it.each(['serial', 'beaconId'] as const)('shows a lost item by its %s', async (field) => {
  const { item } = await createLostItem();

  const { body } = await getPage(item[field].toLowerCase());

  expect(body).toMatch(/>Keys<.*>Please call<.*>\+1 415 555 0142</s);
});

it.each([
  ['+1 (415) 555-0142', 'tel:+14155550142'],
  ["o'neil@example.com", 'mailto:o&#39;neil@example.com'],
])('links the contact %s', async (contact, expectedUrl) => {
  const { item } = await createLostItem({ contact });

  expect((await getPage(item.serial)).body).toContain(`href="${expectedUrl}"`);
});

it('shows no link without a contact', async () => {
  const { item } = await createLostItem({ contact: undefined });

  expect((await getPage(item.serial)).body).not.toContain('<a ');
});

it('does not identify the owner', async () => {
  const { owner, item } = await createLostItem();

  expect((await getPage(item.serial)).body).not.toMatch(
    new RegExp(`${owner.id}|${item.ownerName}|${item.id}`),
  );
});

it('answers like an unknown serial after lost mode ends', async () => {
  const { owner, item } = await createLostItem();
  await endLostMode(owner, item.id);

  const { status, body } = await getPage(item.serial);

  expect(body).toContain('Not in lost mode.');
  expect(await getPage('UNKNOWN')).toMatchObject({ status, body });
});

it.each(['name', 'message'])('shows markup in the %s as text', async (field) => {
  const { item } = await createLostItem({ [field]: '"><script>alert(1)</script>' });

  const { body } = await getPage(item.serial);

  expect(body).toContain('&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;');
  expect(body).not.toContain('<script');
});

it('cannot be given markup as the contact', async () => {
  const { owner, item } = await createLostItem();
  const lostMode = { enabled: true, contact: '"><b>@example.com' };

  expect((await owner.post('/commands', buildCommand(item.id, 'lost', { lostMode }))).status).toBe(
    400,
  );
});

it.each([
  ['cache-control', 'no-store'],
  ['x-robots-tag', 'noindex'],
  ['content-security-policy', "default-src 'none'"],
])('sets %s to %s', async (name, expected) => {
  expect((await getPage('UNKNOWN')).headers.get(name)).toContain(expected);
});

it('serves its font from the same host', async () => {
  const { headers } = await createHttpClient(server.url).get('/fonts/inter-400.woff2');

  expect(headers.get('content-type')).toBe('font/woff2');
});
