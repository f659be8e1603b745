import { SIGN_IN_CODE_LENGTH } from '@nearhand/core';
import { MailDev, type Servers } from 'maildev';

import { getLoopbackUrl, LOOPBACK_HOST } from './devConfig';
import type { PanelStatus } from './panelApi';

type Email = Awaited<ReturnType<Servers['smtp']['getEmail']>>;

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export interface Inbox {
  smtpUrl: string;
  webUrl: string;
  /** Removes and returns the newest sign-in code that was mailed to `email`. */
  takeCode: (email: string) => string;
  /** Lists the newest remaining code of each address, oldest first. */
  listCodes: () => PanelStatus['codes'];
  /** Returns the address of a page that shows only the newest message. */
  getLatestMessageUrl: () => string;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free port, with its web interface on `webPort`; both on loopback. */
export async function startInbox(webPort: number): Promise<Inbox> {
  const mailDev = new MailDev({
    ip: LOOPBACK_HOST,
    smtp: 0,
    webIp: LOOPBACK_HOST,
    web: webPort,
    silent: true,
  });
  const { smtp, api } = await mailDev.start();
  const webUrl = getLoopbackUrl(api?.getAddress()?.port ?? webPort);
  const codes = new Map<string, string>();
  let latestMessageId = '';

  smtp.on('new', ({ id, to, text = '' }: Email) => {
    latestMessageId = id;
    const code = CODE_PATTERN.exec(text)?.[0];
    for (const { address } of to) {
      // Deleting first moves the address to the end of the map's order.
      codes.delete(address);
      if (code !== undefined) {
        codes.set(address, code);
      }
    }
  });

  return {
    smtpUrl: `smtp://${LOOPBACK_HOST}:${smtp.getPort()}`,
    webUrl,
    takeCode: (email) => {
      const code = codes.get(email);
      if (code === undefined) {
        throw new Error(`The inbox has no sign-in code for ${email}.`);
      }

      codes.delete(email);
      return code;
    },
    listCodes: () => Array.from(codes, ([email, code]) => ({ email, code })),
    getLatestMessageUrl: () => `${webUrl}/api/email/${latestMessageId}/html`,
    close: () => mailDev.stop(),
  };
}
