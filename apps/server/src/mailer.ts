import { REQUEST_TIMEOUT_MS, SECOND_MS } from '@nearhand/core';
import { createTransport } from 'nodemailer';
import pTimeout from 'p-timeout';

// Leaves time for the error response to reach the app before its own timeout.
const SEND_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 3 * SECOND_MS;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: { cid: string; filename: string; content: Buffer }[];
}

export interface Mailer {
  /** Resolves when the mail server has accepted `message`. */
  send: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SEND_TIMEOUT_MS,
    socketTimeout: SEND_TIMEOUT_MS,
  });

  return {
    send: async (message) => {
      // The transport's timeouts close the socket, but apply to each SMTP step separately.
      await pTimeout(transport.sendMail({ ...message, from }), { milliseconds: SEND_TIMEOUT_MS });
    },
  };
}
