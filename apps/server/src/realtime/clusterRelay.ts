import { setImmediate } from 'node:timers/promises';

import { SECOND_MS } from '@nearhand/core';
import { createAdapter } from '@socket.io/postgres-adapter';
import type pg from 'pg';
import type { Logger } from 'pino';

import { createPool } from '../db/database';
import type { BusMessage } from './eventBus';
import type { SocketServer } from './socketTypes';

// One connection listens, one publishes and one reads attachments.
const POOL_SIZE = 3;
const FLUSH_DELAY_MS = 20;
// The adapter's default is 8000, a length that PostgreSQL rejects.
const MAX_NOTIFY_BYTES = 7999;
const ATTACHMENT_TTL_MS = 5 * SECOND_MS;
const HEARTBEAT_INTERVAL_MS = SECOND_MS;
// After this long with a listening connection, a process has heard from every other one.
export const PEER_DISCOVERY_MS = 5 * HEARTBEAT_INTERVAL_MS;
// The adapter tries to restore its listening connection at least every 3 s.
const LISTENER_RECOVERY_MS = 3.5 * SECOND_MS;

interface ClusterRelayOptions {
  databaseUrl: string;
  logger: Logger;
  onMessage: (message: BusMessage) => void;
  /** Called after a database outage, during which messages from other processes were lost. */
  onRecovered: () => void;
}

export interface ClusterRelay {
  send: (message: BusMessage) => void;
  close: () => Promise<void>;
}

// Not validated, because only another process of this server can send these.
const parseMessages: (json: string) => BusMessage[] = JSON.parse;

function serializeMessages(messages: BusMessage[]): string | Buffer {
  const json = JSON.stringify(messages);
  // The adapter writes a buffer to its table as it is, but encodes a long string twice.
  return json.length > MAX_NOTIFY_BYTES ? Buffer.from(json) : json;
}

/** The adapter never releases a listening connection that failed, which would exhaust the pool. */
function watchListenerConnection(pool: pg.Pool, onLost: () => void, onRecovered: () => void): void {
  const acquiredClients = new Set<pg.PoolClient>();
  let isRecovering = false;
  let recoveryTimer: NodeJS.Timeout | undefined;

  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) => {
    client.once('end', () => {
      if (acquiredClients.has(client)) {
        client.release(true);
        isRecovering = true;
        clearTimeout(recoveryTimer);
        onLost();
      }
    });
  });
  pool.on('acquire', () => {
    if (isRecovering) {
      isRecovering = false;
      recoveryTimer = setTimeout(onRecovered, LISTENER_RECOVERY_MS).unref();
    }
  });
}

/** Exchanges bus messages with the other server processes, in one NOTIFY for each flush. */
export function createClusterRelay(io: SocketServer, options: ClusterRelayOptions): ClusterRelay {
  const { logger } = options;
  const pool = createPool(options.databaseUrl, { max: POOL_SIZE }, logger);
  let pendingMessages: BusMessage[] = [];
  let discoveryEndMs = performance.now() + PEER_DISCOVERY_MS;

  watchListenerConnection(
    pool,
    () => {
      discoveryEndMs = Infinity;
    },
    () => {
      discoveryEndMs = performance.now() + PEER_DISCOVERY_MS;
      options.onRecovered();
    },
  );
  io.adapter(
    createAdapter(pool, {
      heartbeatInterval: HEARTBEAT_INTERVAL_MS,
      payloadThreshold: MAX_NOTIFY_BYTES,
      cleanupInterval: ATTACHMENT_TTL_MS,
      errorHandler: (err) => logger.warn({ err }, 'Cannot relay events between processes'),
    }),
  );
  io.on('messages', (json) =>
    parseMessages(Buffer.from(json).toString()).forEach(options.onMessage),
  );

  async function flushMessages(): Promise<void> {
    const messages = pendingMessages;
    pendingMessages = [];

    const serverCount = await io.sockets.adapter.serverCount();
    const isOnlyProcess = serverCount === 1 && performance.now() > discoveryEndMs;
    if (messages.length > 0 && !isOnlyProcess) {
      io.serverSideEmit('messages', serializeMessages(messages));
    }
  }

  return {
    send: (message) => {
      if (pendingMessages.length === 0) {
        setTimeout(() => void flushMessages(), FLUSH_DELAY_MS);
      }
      pendingMessages.push(message);
    },
    close: async () => {
      await flushMessages();
      await io.sockets.adapter.close();
      // The pool drops queries that are still waiting for a connection when it ends.
      await setImmediate();
      await pool.end();
    },
  };
}
