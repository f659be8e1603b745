import { HOUR_MS, isLocationStale, MINUTE_MS, type TargetLocation } from '@nearhand/core';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Returns "Now", "4 min ago", "3 hr ago" or "2 days ago". */
export function formatAge(timestamp: string, nowMs: number): string {
  const minuteCount = differenceInMinutes(nowMs, timestamp);
  const hourCount = differenceInHours(nowMs, timestamp);

  if (minuteCount < 1) {
    return 'Now';
  }
  if (hourCount < 1) {
    return `${minuteCount} min ago`;
  }
  if (hourCount < 24) {
    return `${hourCount} hr ago`;
  }
  return `${formatCount(Math.floor(hourCount / 24), 'day')} ago`;
}

export function formatLocationAge(observedAt: string, nowMs: number): string {
  const age = formatAge(observedAt, nowMs);
  return isLocationStale(observedAt, nowMs) ? `Last seen ${age}` : age;
}

/** Returns "12 min", rounded up, or "3 hr", rounded to the nearest hour. */
export function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
  return minuteCount < 60 ? `${minuteCount} min` : `${Math.round(durationMs / HOUR_MS)} hr`;
}

export function getDistanceParts(distanceM: number): { value: string; unit: 'm' | 'km' } {
  if (distanceM < 9.95) {
    return { value: distanceM.toFixed(1), unit: 'm' };
  }
  if (distanceM < 100) {
    return { value: distanceM.toFixed(0), unit: 'm' };
  }
  if (distanceM < 995) {
    return { value: String(Math.round(distanceM / 10) * 10), unit: 'm' };
  }
  return { value: (distanceM / 1000).toFixed(distanceM < 9950 ? 1 : 0), unit: 'km' };
}

export function formatDistance(distanceM: number): string {
  const { value, unit } = getDistanceParts(distanceM);
  return `${value} ${unit}`;
}

type LabelledCoordinates = Pick<TargetLocation, 'lat' | 'lng'> & { label?: string | null };

export function formatAddress({ label, lat, lng }: LabelledCoordinates): string {
  return label || `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
}

export function formatTime(timestamp: string): string {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}

export function formatDayAndTime(timestamp: string): string {
  const weekday = new Date(timestamp).toLocaleDateString(undefined, { weekday: 'long' });
  return `${weekday}, ${formatTime(timestamp)}`;
}

/** Joins the parts of a subtitle, leaving out the absent ones. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Splits a recovery key or an approval code into groups of four characters. */
export function splitIntoGroups(code: string): string[] {
  return code.match(/.{1,4}/g) ?? [];
}
