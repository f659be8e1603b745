import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';

/** Listens on loopback until the test ends. Without `onConnection`, it never answers. */
export async function startTcpServer(onConnection?: (socket: Socket) => void) {
  const sockets = new Set<Socket>();
  const server = createServer({ noDelay: true }, (socket) => {
    sockets.add(socket);
    socket.on('error', () => sockets.delete(socket));
    onConnection?.(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const closeConnections = () => sockets.forEach((socket) => socket.destroy());
  onTestFinished(() => {
    server.close();
    closeConnections();
  });
  return { host: `127.0.0.1:${(server.address() as AddressInfo).port}`, closeConnections };
}

/** Forwards connections to the PostgreSQL server of `databaseUrl`, and can cut them. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const upstream = { host: url.hostname, port: Number(url.port || 5432), noDelay: true };
  let isCut = false;

  const server = await startTcpServer((socket) => {
    if (isCut) {
      socket.destroy();
    } else {
      pipeline(socket, connect(upstream), socket, () => socket.destroy());
    }
  });
  url.host = server.host;

  return {
    url: url.href,
    cutConnections: () => {
      isCut = true;
      server.closeConnections();
    },
    restoreConnections: () => {
      isCut = false;
    },
  };
}
