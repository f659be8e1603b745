import type { Person } from '@nearhand/core';

import { formatCount, formatTime } from '../../lib/format';

interface SharingInputs {
  isSharingLocation: boolean;
  /** A change that is still in the outbox. */
  pendingValue: boolean | null;
  viewerCount: number;
}

/** Describes what others can see right now, which a pending change has not altered yet. */
export function describeVisibility({
  isSharingLocation,
  pendingValue,
  viewerCount,
}: SharingInputs): string {
  if (pendingValue !== null && pendingValue !== isSharingLocation) {
    return pendingValue ? 'Turning on. Not sent yet.' : 'Turning off. Not sent yet.';
  }
  return isSharingLocation && viewerCount > 0
    ? `${formatCount(viewerCount, 'person', 'people')} can see you`
    : 'Nobody can see you';
}

export function describeOutgoingShare(
  { outgoingShare }: Person,
  isSharingLocation: boolean,
): string {
  if (outgoingShare === null || !isSharingLocation) {
    return "Can't see you";
  }
  return outgoingShare.until === null
    ? 'Can see you'
    : `Can see you until ${formatTime(outgoingShare.until)}`;
}

export function describeHiddenLocation({ incomingShare }: Person): string {
  return incomingShare === null ? 'Not sharing with you' : 'No location';
}

export const STOP_PENDING_TEXT = 'Stopping. Not sent yet.';

export const FAMILY_ACCESS_TEXT =
  'Until you leave the family, its members can ring your devices and mark them as lost.';
