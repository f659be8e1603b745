import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { systemClock } from '../src/clock';
import type { SmtpInbox } from './smtpInbox';

const MAIN_URL = new URL('../src/main.ts', import.meta.url);
const LISTENING_PATTERN = /listening at (http:\/\/127\.0\.0\.1:\d+)/;

/** Runs a TypeScript entry point until it logs its address. Rejects with its output if it exits. */
export async function spawnServer(entryUrl: URL, environment: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', fileURLToPath(entryUrl)], {
    env: { ...process.env, ...environment },
  });
  const exit = once(child, 'close');
  let output = '';

  const url = await new Promise<string>((resolve, reject) => {
    function appendOutput(chunk: Buffer) {
      output += chunk.toString();
      const listeningUrl = LISTENING_PATTERN.exec(output)?.[1];
      if (listeningUrl !== undefined) {
        resolve(listeningUrl);
      }
    }
    child.stdout.on('data', appendOutput);
    child.stderr.on('data', appendOutput);
    void exit.then(([exitCode]) => reject(new Error(`Exit code ${exitCode}: ${output}`)));
  });

  return {
    url,
    pid: Number(child.pid),
    getOutput: () => output,
    /** Resolves with the exit code. */
    stop: async (signal: NodeJS.Signals = 'SIGKILL'): Promise<number | null> => {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

/** Runs the production entry point with its default limits and logging, on a free port. */
export async function startServerProcess(
  databaseUrl: string,
  inbox: SmtpInbox,
  environment: NodeJS.ProcessEnv = {},
) {
  const server = await spawnServer(MAIN_URL, {
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Nearhand <nearhand@example.com>',
    PUBLIC_URL: 'https://nearhand.example.com',
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    ...environment,
  });
  return { ...server, clock: systemClock, getLatestCode: inbox.getLatestCode };
}

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
