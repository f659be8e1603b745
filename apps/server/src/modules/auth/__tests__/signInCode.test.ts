import { HOUR_MS, MINUTE_MS, SIGN_IN_CODE_TTL_MS } from '@nearhand/core';
import { describe, expect, it, vi } from 'vitest';

import {
  countStatus,
  createEmail,
  createHttpClient,
  createUser,
  getBody,
  listTablesContaining,
  requestCode,
  runConcurrently,
  setUpTestServer,
} from '../../../../test';
import { DEFAULT_RATE_LIMITS } from '../../../config';

const OWNER_IP = '127.0.0.1';
const STRANGER_IP = '127.0.0.2';

const server = setUpTestServer(DEFAULT_RATE_LIMITS);

function postCode(email: string, ipAddress = OWNER_IP) {
  return createHttpClient(server.url, { 'x-forwarded-for': ipAddress }).post('/auth/code', {
    email,
  });
}

function verifyCode(email: string, code: string, ipAddress = OWNER_IP) {
  const client = createHttpClient(server.url, { 'x-forwarded-for': ipAddress });
  return client.post('/auth/verify', { email, code });
}

async function createCode() {
  const email = createEmail();
  const code = await requestCode(server, email);
  return { email, code, wrongCode: code === '000000' ? '111111' : '000000' };
}

describe('POST /auth/code', () => {
  it.each(['subject', 'text', 'html'] as const)('puts a six-digit code in the %s', async (part) => {
    const { email, code } = await createCode();

    expect(code).toMatch(/^\d{6}$/);
    expect(server.mailer.getLatestMessage(email)[part]).toContain(code);
  });

  it('answers the same whether or not the account exists', async () => {
    const user = await createUser(server);

    expect(await getBody(postCode(user.email))).toEqual(await getBody(postCode(createEmail())));
  });

  it('stores only a hash of the code', async () => {
    const { code } = await createCode();

    expect(await listTablesContaining(server, `"${code}"`)).toEqual([]);
  });

  it('sends five of ten concurrent codes', async () => {
    const email = createEmail();

    const responses = await runConcurrently(10, () => postCode(email));

    expect([countStatus(responses, 200), countStatus(responses, 429)]).toEqual([5, 5]);
  });

  it('says when the next code is allowed', async () => {
    const email = createEmail();
    await runConcurrently(5, () => postCode(email));
    server.clock.advanceTime(5 * MINUTE_MS);

    const response = await postCode(email);

    expect(response.headers.get('retry-after')).toBe('600');
    expect(response.body.message).toContain('Try again in 10 minutes.');
  });

  it('refuses the eleventh code of a day from one IP address', async () => {
    const email = createEmail();
    for (let index = 0; index < 10; index++) {
      await getBody(postCode(email));
      server.clock.advanceTime(HOUR_MS);
    }

    expect((await postCode(email)).status).toBe(429);
  });

  it('sends at most 30 codes a day across IP addresses', async () => {
    const email = createEmail();

    const responses = await runConcurrently(35, (index) => postCode(email, `127.0.1.${index}`));

    expect(countStatus(responses, 200)).toBe(30);
  });

  it('still serves the owner after a stranger reaches the limit', async () => {
    const email = createEmail();
    await runConcurrently(6, () => postCode(email, STRANGER_IP));

    expect((await postCode(email)).status).toBe(200);
  });

  it('answers 503 when the mail server refuses the message', async () => {
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('421 Try later'));

    const response = await postCode(createEmail());

    expect(response).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  });

  it('keeps the earlier code valid when a later one is not sent', async () => {
    const { email, code } = await createCode();
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error('421 Try later'));
    await postCode(email);

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('keeps the address in an SMTP error out of the log', async () => {
    const email = createEmail();
    vi.spyOn(server.mailer, 'send').mockRejectedValueOnce(new Error(`550 Unknown user ${email}`));

    await postCode(email);

    expect(server.logLines.join()).not.toContain(email);
  });
});

describe('POST /auth/verify', () => {
  it('accepts input as people type it', async () => {
    const { email, code } = await createCode();

    const response = await verifyCode(
      ` ${email.toUpperCase()} `,
      `${code.slice(0, 3)} - ${code.slice(3)}`,
    );

    expect(response.body.user.email).toBe(email);
  });

  it('refuses a wrong code with a message', async () => {
    const { email, wrongCode } = await createCode();

    expect(await verifyCode(email, wrongCode)).toMatchObject({
      status: 401,
      body: { message: "That code isn't right. Check it and try again." },
    });
  });

  it('refuses an expired code with a message', async () => {
    const { email, code } = await createCode();
    server.clock.advanceTime(SIGN_IN_CODE_TTL_MS);

    expect(await verifyCode(email, code)).toMatchObject({
      status: 401,
      body: { message: 'That code has expired. Ask for a new one.' },
    });
  });

  it('accepts one of several concurrent uses of a code', async () => {
    const { email, code } = await createCode();

    const responses = await runConcurrently(4, () => verifyCode(email, code));

    expect([countStatus(responses, 200), countStatus(responses, 401)]).toEqual([1, 3]);
  });

  it.each([
    [4, 200],
    [5, 401],
  ])('answers the right code after %i wrong attempts with %i', async (attemptCount, status) => {
    const { email, code, wrongCode } = await createCode();
    await runConcurrently(attemptCount, () => verifyCode(email, wrongCode));

    expect((await verifyCode(email, code)).status).toBe(status);
  });

  it('accepts the code after the phone changes its IP address', async () => {
    const { email, code } = await createCode();

    expect((await verifyCode(email, code, '127.0.0.3')).status).toBe(200);
  });

  it("accepts the code after a stranger's wrong guesses", async () => {
    const { email, code, wrongCode } = await createCode();
    await runConcurrently(10, () => verifyCode(email, wrongCode, STRANGER_IP));

    expect((await verifyCode(email, code)).status).toBe(200);
  });

  it('accepts the code after a stranger requests another', async () => {
    const { email, code } = await createCode();
    await postCode(email, STRANGER_IP);

    expect((await verifyCode(email, code)).status).toBe(200);
  });
});
