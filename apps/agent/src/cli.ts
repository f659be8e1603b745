import { createTransport } from '@nearhand/client';
import { emailSchema, nameSchema } from '@nearhand/core';
import { Command, InvalidArgumentError } from 'commander';
import type * as z from 'zod';

import { runAgent } from './agent';
import type { AgentContext } from './agentContext';
import type { StopReason } from './agentLifecycle';
import { openAgentStore, type AgentSession } from './agentStore';
import { describeError } from './errorMessage';
import { locationOptionSchema, serverUrlSchema } from './inputSchemas';
import { createPrompter } from './prompter';
import { signIn, signOut, type SignInOptions } from './signIn';
import type { ComputerSystem } from './system/computerSystem';

interface CliOptions extends SignInOptions {
  location?: z.output<typeof locationOptionSchema>;
  dataDirectory?: string;
}

const STOP_MESSAGES: Record<StopReason, string> = {
  interrupted: 'Stopped.',
  erased: "Nearhand's data was erased from this computer.",
  signedOut: 'This computer was signed out. Start the agent again to sign in.',
};

function createOptionParser<T>(schema: z.ZodType<T>): (text: string) => T {
  return (text) => {
    const result = schema.safeParse(text);
    if (!result.success) {
      throw new InvalidArgumentError(describeError(result.error));
    }
    return result.data;
  };
}

async function ensureSession(context: AgentContext, options: SignInOptions): Promise<AgentSession> {
  const session = context.store.get('session');
  if (session === undefined) {
    const prompter = createPrompter(process.stdin, process.stdout);
    return signIn(context, options, prompter).finally(prompter.close);
  }

  const { server = session.serverUrl, email = session.email } = options;
  if (server !== session.serverUrl || email !== session.email) {
    throw new Error(
      `This computer is signed in as ${session.email} at ${session.serverUrl}. Run sign-out first.`,
    );
  }
  return session;
}

async function startAgent(context: AgentContext, options: CliOptions): Promise<void> {
  const { serverUrl, email, token } = await ensureSession(context, options);
  if (options.location === 'system') {
    context.store.delete('fixedLocation');
  } else if (options.location !== undefined) {
    context.store.set('fixedLocation', options.location);
  }

  const interruptController = new AbortController();
  process.on('SIGINT', () => interruptController.abort());
  process.on('SIGTERM', () => interruptController.abort());

  context.printLine(`Signed in as ${email}. This computer can be found while the agent runs.`);
  const stopReason = await runAgent(context, {
    transport: createTransport(serverUrl),
    token,
    interruptSignal: interruptController.signal,
  });
  context.printLine(STOP_MESSAGES[stopReason]);
}

export async function runCli(system: ComputerSystem): Promise<void> {
  const program = new Command('npm run agent --');

  function createContext(): AgentContext {
    const store = openAgentStore(program.opts<CliOptions>().dataDirectory);
    return { store, system, printLine: console.log };
  }

  program
    .description('Makes this computer findable in Nearhand. Signs in on the first run.')
    .option('--server <url>', "the server's address", createOptionParser(serverUrlSchema))
    .option('--email <address>', 'your e-mail address', createOptionParser(emailSchema))
    .option('--name <name>', "this computer's name at sign-in", createOptionParser(nameSchema))
    .option(
      '--location <location>',
      'a fixed "latitude, longitude", or "system" for the location service; remembered',
      createOptionParser(locationOptionSchema),
    )
    .option('--data-directory <path>', 'where the agent keeps its session')
    .action((options: CliOptions) => startAgent(createContext(), options));

  program
    .command('sign-out')
    .description("sign out and delete the agent's data")
    .action(() => signOut(createContext()));

  try {
    await program.parseAsync();
  } catch (error) {
    program.error(describeError(error));
  }
}
