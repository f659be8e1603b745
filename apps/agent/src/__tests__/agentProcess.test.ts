import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { createApiClient, createTransport } from '@nearhand/client';
import { routes } from '@nearhand/core';
import { execa } from 'execa';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { createTemporaryDatabase, type TemporaryDatabase } from '../../../../dev/database';
import { startInbox, type Inbox } from '../../../../dev/inbox';
import { startDevServer, type DevServer } from '../../../../dev/server';
import { createTemporaryDirectory } from './temporaryDirectory';

// The real command line with a fake system, so no test locks the machine that runs it.
const ENTRY_PATH = fileURLToPath(new URL('fakeSystemMain.ts', import.meta.url));
const POLL_OPTIONS = { timeout: 30_000 };

let database: TemporaryDatabase;
let inbox: Inbox;
let server: DevServer;

beforeAll(async () => {
  database = await createTemporaryDatabase();
  inbox = await startInbox(0);
  const { smtpUrl } = inbox;
  server = await startDevServer({ databaseUrl: database.url, smtpUrl, host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await server?.close();
  await inbox?.close();
  await database?.drop();
});

function spawnAgent(dataDirectory: string, ...args: string[]) {
  const nodeArguments = ['--import', 'tsx', ENTRY_PATH, '--data-directory', dataDirectory, ...args];
  const subprocess = execa(process.execPath, nodeArguments, { all: true, reject: false });
  let output = '';
  subprocess.all.on('data', (chunk) => (output += chunk));
  onTestFinished(async () => {
    subprocess.kill();
    await subprocess;
  });

  const waitForOutput = (text: string) =>
    vi.waitFor(() => expect(output).toContain(text), POLL_OPTIONS);
  return { subprocess, waitForOutput, getOutput: () => output };
}

async function signInPhone(email: string) {
  const transport = createTransport(server.url);
  const anonymousApi = createApiClient(transport);
  await anonymousApi.request(routes.requestCode, { body: { email } });
  const device = { installationId: 'phone', kind: 'phone', name: 'Phone' } as const;
  const { token } = await anonymousApi.request(routes.verifyCode, {
    body: { email, code: inbox.takeCode(email), device },
  });
  const api = createApiClient(transport, () => token);

  async function getComputer() {
    const { devices } = await api.request(routes.listDevices, {});
    return devices.find(({ kind }) => kind === 'computer');
  }

  /** Resolves with the command once it is done or has failed. */
  async function runCommand(fields: object) {
    const id = randomUUID();
    const { id: targetId } = await getComputer();
    await api.request(routes.createCommand, { body: { id, targetId, ...fields } });
    return vi.waitUntil(async () => {
      const command = await api.request(routes.getCommand, { params: { id } });
      return ['done', 'failed'].includes(command.state) && command;
    }, POLL_OPTIONS);
  }

  return { getComputer, runCommand };
}

async function signInAgent({ formatCode = (code: string) => code } = {}) {
  const email = `${randomUUID()}@example.com`;
  const phone = await signInPhone(email);
  const dataDirectory = createTemporaryDirectory();

  const agent = spawnAgent(dataDirectory, '--name', 'Work laptop');
  agent.subprocess.stdin.write(`${server.url}\n${email}\n`);
  await agent.waitForOutput('Code: ');
  agent.subprocess.stdin.write(`${formatCode(inbox.takeCode(email))}\n`);
  await agent.waitForOutput('Connected.');
  return { phone, agent, dataDirectory };
}

it("appears on the phone's map", async () => {
  const { phone } = await signInAgent();

  await expect.poll(phone.getComputer, POLL_OPTIONS).toMatchObject({
    name: 'Work laptop',
    online: true,
    battery: 54,
    location: { lat: 10, lng: 20 },
    capabilities: { lock: 'screen', erase: 'appData' },
  });
});

it('asks again after a wrong code', async () => {
  const formatCode = (code: string) => `${code === '000000' ? '111111' : '000000'}\n${code}`;

  const { agent } = await signInAgent({ formatCode });

  expect(agent.getOutput().match(/Code: /g)).toHaveLength(2);
});

it('acknowledges lost mode after showing the message', async () => {
  const { phone, agent } = await signInAgent();
  const lostMode = { enabled: true, message: 'Please call' };

  const command = await phone.runCommand({ type: 'lost', lostMode });

  expect(command.state).toBe('done');
  expect(agent.getOutput()).toContain('message: Please call');
});

it('exits after acknowledging an erase', async () => {
  const { phone, agent } = await signInAgent();

  const command = await phone.runCommand({ type: 'erase' });

  expect(command.state).toBe('done');
  expect((await agent.subprocess).exitCode).toBe(0);
});

it('exits when sign-out revokes its session', async () => {
  const { agent, dataDirectory } = await signInAgent();

  await spawnAgent(dataDirectory, 'sign-out').subprocess;

  expect((await agent.subprocess).all).toContain('This computer was signed out.');
});
