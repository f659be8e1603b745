import { networkInterfaces } from 'node:os';

import { getLoopbackUrl, type DevPorts } from './devConfig';
import { SAMPLE_RECOVERY_KEY, TEST_LOGINS } from './seed/samplePeople';

function listApiSettings(port: number): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => `EXPO_PUBLIC_API_URL=http://${address}:${port}`);
}

export function formatStartupMessage(ports: DevPorts): string {
  const logins = TEST_LOGINS.map(({ email, description }) => `${email.padEnd(20)}${description}`);
  const apiSettings = listApiSettings(ports.PORT);

  return `
Nearhand is running. Ctrl-C stops it.
  Preview   ${getLoopbackUrl(ports.PREVIEW_PORT)}
  Inbox     ${getLoopbackUrl(ports.INBOX_PORT)}
  API       ${getLoopbackUrl(ports.PORT)}

Test logins. Each code appears beside the preview and in the inbox.
  ${logins.join('\n  ')}

On a phone: put the line for its network in apps/mobile/.env, then "npm run android" or "npm run ios".
  ${apiSettings.join('\n  ') || 'This computer is not on a network.'}
Unlock the sample items there with the recovery key ${SAMPLE_RECOVERY_KEY}.
`;
}
