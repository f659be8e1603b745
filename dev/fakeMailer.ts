import type { Mailer, MailMessage } from '../apps/server/src/mailer';

export interface FakeMailer extends Mailer {
  getLatestMessage: (email: string) => MailMessage;
  getLatestCode: (email: string) => string;
}

/** Keeps the latest message to each address in memory. */
export function createFakeMailer(): FakeMailer {
  const latestMessages = new Map<string, MailMessage>();

  function getLatestMessage(email: string): MailMessage {
    const message = latestMessages.get(email);
    if (message === undefined) {
      throw new Error(`No message was sent to ${email}.`);
    }
    return message;
  }

  return {
    send: (message) => {
      latestMessages.set(message.to, message);
      return Promise.resolve();
    },
    getLatestMessage,
    getLatestCode: (email) => getLatestMessage(email).subject.replace(/\D/g, ''),
  };
}
