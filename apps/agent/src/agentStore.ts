import { randomUUID } from 'node:crypto';

import type { Command, CommandResult, Coordinates } from '@nearhand/core';
import Conf from 'conf';

const OWNER_ONLY_FILE_MODE = 0o600;

export interface AgentSession {
  serverUrl: string;
  email: string;
  token: string;
}

interface AgentState {
  /** Outlives a sign-out, so that signing in again adds no second device. */
  installationId: string;
  session?: AgentSession;
  fixedLocation?: Coordinates;
  latestLostCommand?: Pick<Command, 'createdAt' | 'lostMode'>;
  commandResults?: { commandId: string; result: CommandResult }[];
}

export type AgentStore = Conf<AgentState>;

/** Without a `dataDirectory`, the file is in the user's configuration directory. */
export function openAgentStore(dataDirectory?: string): AgentStore {
  return new Conf<AgentState>({
    projectName: 'nearhand-agent',
    projectSuffix: '',
    cwd: dataDirectory,
    configFileMode: OWNER_ONLY_FILE_MODE,
    defaults: { installationId: randomUUID() },
  });
}

export function clearAccountData(store: AgentStore): void {
  store.store = { installationId: store.get('installationId') };
}
