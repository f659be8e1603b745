import { coordinatesSchema, type Coordinates } from '@nearhand/core';
import * as z from 'zod';

// One angle in decimal degrees. A decimal comma is accepted, since a pair has two numbers.
const ANGLE = String.raw`([+-]?\d+(?:[.,]\d+)?)\s*°?\s*`;
const COORDINATES_PATTERN = new RegExp(String.raw`^\(?${ANGLE}([NS])?[,;\s]+${ANGLE}([EW])?\)?$`);
// "37,7664" and "10,5,20" can each be read in two ways.
const AMBIGUOUS_COMMA_PATTERN = /^[^.\s;]*$/;

function parseAngleDeg(numberText = '', hemisphere?: string): number {
  const angleDeg = Number(numberText.replace(',', '.'));
  return hemisphere === 'S' || hemisphere === 'W' ? -Math.abs(angleDeg) : angleDeg;
}

function parseCoordinates(text: string): Coordinates | null {
  const match = COORDINATES_PATTERN.exec(text.replace(/[\u2010-\u2015\u2212]/g, '-'));
  if (match === null || AMBIGUOUS_COMMA_PATTERN.test(text)) {
    return null;
  }

  const lat = parseAngleDeg(match[1], match[2]);
  const lng = parseAngleDeg(match[3], match[4]);
  // The server rejects (0, 0), which receivers report when they have no fix.
  const isValid = coordinatesSchema.safeParse({ lat, lng }).success && (lat !== 0 || lng !== 0);
  return isValid ? { lat, lng } : null;
}

/** Accepts "system", or decimal degrees as maps apps copy them. */
export const locationOptionSchema = z
  .string()
  .trim()
  .toUpperCase()
  .transform((text, context) => {
    const location = text === 'SYSTEM' ? 'system' : parseCoordinates(text);
    if (location === null) {
      context.addIssue(
        'Enter a latitude (-90 to 90) and a longitude (-180 to 180) in decimal degrees, such as "37.7664, -122.4481".',
      );
      return z.NEVER;
    }
    return location;
  });

export const serverUrlSchema = z
  .url({
    protocol: /^https?$/,
    error: "Enter the server's address, starting with https:// or http://.",
  })
  .overwrite((url) => url.replace(/\/+$/, ''));
