import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps the latest sign-in code of each address. */
export async function startSmtpInbox() {
  const latestCodes = new Map<string, string | undefined>();
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: async (stream, { envelope }, callback) => {
      const code = /^Subject: (\d{6})/m.exec(await text(stream))?.[1];
      envelope.rcptTo.forEach(({ address }) => latestCodes.set(address, code));
      callback();
    },
  });
  // A server process that is killed resets its connections.
  smtpServer.on('error', (error: NodeJS.ErrnoException) => {
    if (error.code !== 'ECONNRESET') {
      throw error;
    }
  });
  await new Promise<void>((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));

  return {
    url: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    getLatestCode: (email: string) => latestCodes.get(email) ?? '',
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

export type SmtpInbox = Awaited<ReturnType<typeof startSmtpInbox>>;
