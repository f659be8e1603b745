import { describe, expect, it } from 'vitest';

import { locationOptionSchema, serverUrlSchema } from '../inputSchemas';

describe('locationOptionSchema', () => {
  it.each([
    '37.7664, -122.4481',
    '37.7664,-122.4481',
    ' (37.7664, -122.4481) ',
    '37.7664 −122.4481',
    '37,7664; -122,4481',
    '37,7664, -122,4481',
    '37.76640° N, 122.44810° W',
    '37.7664n 122.4481w',
  ])('reads %j', (text) => {
    expect(locationOptionSchema.parse(text)).toEqual({ lat: 37.7664, lng: -122.4481 });
  });

  it.each(['', '37.7664', '37,7664', '10,5,20', '-122.4, 37.7', '0, 0', '221 Baker Street'])(
    'explains the format for %j',
    (text) => {
      expect(() => locationOptionSchema.parse(text)).toThrow('decimal degrees');
    },
  );

  it('reads "System" as the location service', () => {
    expect(locationOptionSchema.parse('System')).toBe('system');
  });
});

describe('serverUrlSchema', () => {
  it('normalises a pasted address', () => {
    expect(serverUrlSchema.parse(' https://find.example.com/ ')).toBe('https://find.example.com');
  });

  it.each(['find.example.com', 'localhost:3000'])('asks for the scheme of %s', (text) => {
    expect(() => serverUrlSchema.parse(text)).toThrow('starting with https://');
  });
});
