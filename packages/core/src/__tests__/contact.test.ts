import { expect, it } from 'vitest';

import { createContactSchema, createPhoneSchema, getContactUrl } from '../schemas/contact';

it.each([
  ['+1 415 555 0142', null, 'tel:+14155550142'],
  ['+1 (415) 555-0142', null, 'tel:+14155550142'],
  ['(+44) 20 7946 0958', null, 'tel:+442079460958'],
  ['+44 (0)20 7946 0958', null, 'tel:+442079460958'],
  ['\u202a+1\u00a0415\u2011555\u20110142\u202c', null, 'tel:+14155550142'],
  ['(415) 555-0142', 'US', 'tel:+14155550142'],
  ['415.555.0142', 'US', 'tel:+14155550142'],
  ['020 7946 0958', 'GB', 'tel:+442079460958'],
  ['0044 20 7946 0958', 'DE', 'tel:+442079460958'],
  ['a?cc=b@example.com', null, 'mailto:a%3Fcc%3Db@example.com'],
  [' Ada@Example.com ', 'US', 'mailto:ada@example.com'],
])('reads the contact %j in region %s', (input, regionCode, expectedUrl) => {
  const contactOnPhone = createContactSchema(regionCode).parse(input);
  const contactOnServer = createContactSchema(null).parse(contactOnPhone);

  expect(getContactUrl(contactOnServer)).toBe(expectedUrl);
});

it.each([
  '',
  '12',
  'call +1 415 555 0142',
  'ada@',
  'javascript:alert(1)',
  '+1 415 555 0142\0',
  '+14155550142;isub=<b>\0',
])('rejects the contact %j', (input) => {
  expect(createContactSchema('US').safeParse(input).success).toBe(false);
});

it.each([null, '001'])('rejects a national number in region %s', (regionCode) => {
  expect(createPhoneSchema(regionCode).safeParse('(415) 555-0142').success).toBe(false);
});
