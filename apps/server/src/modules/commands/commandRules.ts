import type { CommandType, TargetAction } from '@nearhand/core';

import { createConflictError } from '../../http/httpError';
import type { Target } from '../targets/targetRepository';

export const COMMAND_ACTIONS: Record<CommandType, TargetAction> = {
  sound: 'playSound',
  lost: 'setLostMode',
  erase: 'erase',
};

const UNSUPPORTED_PHRASES: Record<CommandType, string> = {
  sound: "can't play a sound",
  lost: "can't be put in lost mode",
  erase: "can't be erased",
};

function isCommandSupported(target: Target, type: CommandType): boolean {
  if (target.type === 'item') {
    return type !== 'erase';
  }

  switch (type) {
    case 'sound':
      return target.capabilities.canPlaySound;
    case 'lost':
      return target.capabilities.lock !== 'none';
    case 'erase':
      return target.capabilities.erase !== 'none';
  }
}

/** Throws a 409 unless `target` can take a new command of `type`. */
export function checkCommandAllowed(target: Target, type: CommandType): void {
  if (!isCommandSupported(target, type)) {
    throw createConflictError('unsupported', `${target.name} ${UNSUPPORTED_PHRASES[type]}.`);
  }
  if (target.type === 'item') {
    return;
  }
  if (target.eraseState === 'done') {
    throw createConflictError('device_erased', `${target.name} has been erased.`);
  }
  if (type === 'erase' && target.eraseState === 'pending') {
    throw createConflictError('erase_pending', `${target.name} is already waiting to be erased.`);
  }
}

/** Items and paired earbuds fetch nothing: the sender reaches them over Bluetooth. */
export function isRunBySender(target: Target): boolean {
  return target.type === 'item' || target.peripheralId !== null;
}
