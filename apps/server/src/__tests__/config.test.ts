import { expect, it } from 'vitest';

import { parseConfig } from '../config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://nearhand@127.0.0.1/nearhand',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Nearhand <nearhand@example.com>',
  PUBLIC_URL: 'https://nearhand.example.com/',
};

it('needs only four variables', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    host: '127.0.0.1',
    port: 3000,
    trustedProxies: [],
  });
});

it.each(Object.keys(ENVIRONMENT))('names %s among the missing variables', (name) => {
  expect(() => parseConfig({})).toThrow(name);
});

it.each([
  ['PORT', 'eighty'],
  ['SMTP_URL', 'mail.example.com'],
  ['DATABASE_URL', 'mysql://127.0.0.1/nearhand'],
  ['TRUSTED_PROXIES', 'true'],
])('rejects %s=%s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(name);
});

it('treats an empty variable as unset', () => {
  expect(parseConfig({ ...ENVIRONMENT, PORT: '' }).port).toBe(3000);
});

it('reads a list of trusted proxies', () => {
  const config = parseConfig({ ...ENVIRONMENT, TRUSTED_PROXIES: '127.0.0.0/8, ::1' });

  expect(config.trustedProxies).toEqual(['127.0.0.0/8', '::1']);
});
