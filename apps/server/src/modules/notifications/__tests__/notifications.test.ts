import { expect, it } from 'vitest';

import { createUser, setUpTestServer } from '../../../../test';
import { getTimestamp } from '../../../clock';

const server = setUpTestServer();

it('lists every push, newest first', async () => {
  const user = await createUser(server);

  await server.context.pushSender.send(user.id, 'First', 'Body');
  await server.context.pushSender.send(user.id, 'Second', 'Body', { type: 'people' });

  expect((await user.get('/notifications')).body.notifications).toMatchObject([
    { title: 'Second', link: { type: 'people' } },
    { title: 'First', link: null },
  ]);
});

it('gives a polling device the time of the latest push', async () => {
  const user = await createUser(server);

  await server.context.pushSender.send(user.id, 'Title', 'Body');

  expect((await user.post('/commands/fetch')).body.latestNotificationAt).toBe(
    getTimestamp(server.clock),
  );
});
