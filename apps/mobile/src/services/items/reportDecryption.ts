import { MINUTE_MS, type ItemReport, type TargetLocation } from '@nearhand/core';
import type { KeyPair } from '@nearhand/core/crypto';

import { loadCrypto } from '../keys/loadCrypto';

/** A network report's outer `observedAt` is rounded down to the minute. */
export function getLatestPossibleTimeMs({ source, observedAt }: ItemReport): number {
  return Date.parse(observedAt) + (source === 'network' ? MINUTE_MS - 1 : 0);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Resolves with null for an invalid report. Touches are handled between any two decryptions. */
export async function decryptReport(
  report: ItemReport,
  itemKey: KeyPair,
): Promise<TargetLocation | null> {
  const { decryptLocation } = await loadCrypto();
  await yieldToEventLoop();

  // The outer time is the reference, so a blob dated far past it never becomes valid later.
  const latestTimeMs = getLatestPossibleTimeMs(report);
  const fix = await decryptLocation(report.encryptedBlob, itemKey, latestTimeMs);
  if (fix === null) {
    return null;
  }

  // A smaller lead is clamped, or the report would outrank the ones that follow it.
  const observedAt = new Date(Math.min(Date.parse(fix.observedAt), latestTimeMs)).toISOString();
  return { ...fix, observedAt, source: report.source, label: null };
}
