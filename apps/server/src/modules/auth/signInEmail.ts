import { MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@nearhand/core';

import type { MailMessage } from '../../mailer';
import { MARK_PNG, renderTemplate } from '../../views/templates';

const MARK_CONTENT_ID = 'mark@nearhand';

export function buildSignInEmail(to: string, code: string, publicUrl: string): MailMessage {
  const instructions = `Enter it in the app within ${SIGN_IN_CODE_TTL_MS / MINUTE_MS} minutes.`;
  const warning = 'Never share this code. Anyone who has it can find and erase your devices.';
  const footer = `Didn't ask for a code? You can ignore this e-mail.`;
  const serverName = new URL(publicUrl).hostname;

  return {
    to,
    subject: `${code} is your Nearhand code`,
    text: [`Your Nearhand sign-in code is ${code}`, instructions, warning, footer].join('\n\n'),
    html: renderTemplate('signInEmail', {
      code,
      instructions,
      warning,
      footer,
      serverName,
      markUrl: `cid:${MARK_CONTENT_ID}`,
    }),
    // Mail clients remove SVG and block remote images.
    attachments: [{ cid: MARK_CONTENT_ID, filename: 'nearhand.png', content: MARK_PNG }],
  };
}
