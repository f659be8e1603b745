import { SECOND_MS, type Coordinates } from '@nearhand/core';
import { parseISO } from 'date-fns';

import { getErrorMessage } from '../errorMessage';

export interface TrackPoint extends Coordinates {
  accuracyM: number;
  timeMs: number;
}

/** The values of one point as the file spells them. */
export type TrackPointFields = Partial<Record<'lat' | 'lng' | 'time' | 'accuracy', string>>;

const DEFAULT_ACCURACY_M = 10;

// A coordinate or an accuracy needs no thousands separator, so a comma is a decimal comma.
const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
const ISO_TIME_PATTERN = /^\d{4}-\d\d-\d\d[T ]\d\d:\d\d/;

function parseNumber(name: string, text: string, min: number, max: number): number {
  const normalizedText = text.replace('\u2212', '-');
  const value = NUMBER_PATTERN.test(normalizedText)
    ? Number(normalizedText.replace(',', '.'))
    : NaN;
  if (Number.isNaN(value) || value < min || value > max) {
    throw new Error(`The ${name} "${text}" is not a number from ${min} to ${max}.`);
  }
  return value;
}

function parseTimeMs(text: string): number {
  if (/^\d{13}$/.test(text)) {
    return Number(text);
  }
  if (/^\d{10}(\.\d+)?$/.test(text)) {
    return Number(text) * SECOND_MS;
  }

  const isoText = text
    .toUpperCase()
    .replace(/ ?UTC$/, 'Z')
    .replace(/ (?=[+-])/, '');
  const timeMs = ISO_TIME_PATTERN.test(isoText) ? parseISO(isoText).getTime() : NaN;
  if (Number.isNaN(timeMs)) {
    throw new Error(
      `The time "${text}" is not valid. Write it as 2025-07-29T09:16:05Z, or as Unix time.`,
    );
  }
  return timeMs;
}

/** `source`, such as "Row 3", starts the message of any error. */
export function parseTrackPoint(fields: TrackPointFields, source: string): TrackPoint {
  const { lat = '', lng = '', time = '', accuracy = '' } = fields;

  try {
    return {
      lat: parseNumber('latitude', lat, -90, 90),
      lng: parseNumber('longitude', lng, -180, 180),
      accuracyM:
        accuracy === '' ? DEFAULT_ACCURACY_M : parseNumber('accuracy', accuracy, 0, 100_000),
      timeMs: parseTimeMs(time),
    };
  } catch (error) {
    throw new Error(`${source}: ${getErrorMessage(error)}`, { cause: error });
  }
}
