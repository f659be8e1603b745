import {
  getAgeMs,
  MAX_SOUND_COMMAND_AGE_MS,
  MINUTE_MS,
  DAY_MS,
  type CommandFailureReason,
  type DeviceCapabilities,
} from '@nearhand/core';

import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../components/ui/tones';
import type { TrackedCommand } from '../../hooks/commands/useCommands';

const SUCCESS_VISIBILITY_MS = 10 * MINUTE_MS;

const FAILURE_DESCRIPTIONS = new Map(
  Object.entries({
    cancelled: 'Nothing was changed.',
    expired: "It didn't connect in time.",
    superseded: 'A newer request replaced this one.',
    unsupported: "It can't do this.",
    unreachable: "Couldn't connect to it.",
    muted: 'Its volume is off.',
    error: 'Something went wrong on it.',
  } satisfies Record<CommandFailureReason, string>),
);

const COMMAND_ICONS = {
  sound: 'volume-high-outline',
  lost: 'lock-closed-outline',
  erase: 'trash-outline',
} as const;

export interface CommandStatus {
  title: string;
  icon: IconName;
  description: string;
  /** One word for the state, so that colour never carries it alone. */
  label: string;
  tone: Tone;
  canCancel: boolean;
}

type Capabilities = Pick<DeviceCapabilities, 'lock' | 'erase'>;

/** The server issues an expired lost-mode or erase command again when the device next connects. */
function getEffectiveState({ type, state, reason }: TrackedCommand): TrackedCommand['state'] {
  return type !== 'sound' && state === 'failed' && reason === 'expired' ? 'queued' : state;
}

function getCommandTitle({ type, isEndingLostMode }: TrackedCommand): string {
  const titles = {
    sound: 'Sound',
    erase: 'Erase',
    lost: isEndingLostMode ? 'Unlock' : 'Mark as lost',
  };
  return titles[type];
}

function describeSuccess(
  { type, isEndingLostMode }: TrackedCommand,
  { lock, erase }: Capabilities,
): string {
  if (type === 'sound') {
    return 'It started ringing.';
  }
  if (type === 'erase') {
    return erase === 'factoryReset'
      ? 'Its factory reset has started.'
      : "Nearhand's data is gone from it.";
  }
  if (isEndingLostMode) {
    return 'It no longer shows the message.';
  }
  return lock === 'screen' ? 'Its screen is locked.' : 'Nearhand is locked on it.';
}

export function getCommandStatus(
  command: TrackedCommand,
  capabilities: Capabilities,
): CommandStatus {
  const status = {
    title: getCommandTitle(command),
    icon: COMMAND_ICONS[command.type],
    canCancel: false,
  };

  switch (getEffectiveState(command)) {
    case 'unsent':
      return {
        ...status,
        label: 'Not sent yet',
        tone: 'warning',
        description: 'Sends once connected.',
        canCancel: true,
      };
    case 'cancelling':
      return {
        ...status,
        label: 'Cancelling',
        tone: 'warning',
        description: 'It can still run until you are connected.',
      };
    case 'queued':
      return {
        ...status,
        label: 'Queued',
        tone: 'warning',
        description: 'Runs when it connects.',
        canCancel: command.type === 'erase',
      };
    case 'delivered':
      return {
        ...status,
        label: 'Delivered',
        tone: 'accent',
        description: 'Waiting for it to confirm.',
      };
    case 'done':
      return {
        ...status,
        label: 'Done',
        tone: 'success',
        description: describeSuccess(command, capabilities),
      };
    case 'failed': {
      const reason = command.reason ?? 'error';
      const description = FAILURE_DESCRIPTIONS.get(reason) ?? reason;
      return reason === 'cancelled'
        ? { ...status, description, label: 'Cancelled', tone: 'neutral' }
        : { ...status, description, label: 'Failed', tone: 'danger' };
    }
  }
}

function getVisibilityMs(command: TrackedCommand): number {
  const { type, reason } = command;
  const state = getEffectiveState(command);
  if (type === 'sound' && state !== 'unsent') {
    return MAX_SOUND_COMMAND_AGE_MS;
  }
  if (state === 'done' || reason === 'cancelled') {
    return SUCCESS_VISIBILITY_MS;
  }
  return state === 'failed' ? DAY_MS : Infinity;
}

/** Returns the newest command of each type, for as long as its state is news. */
export function selectVisibleCommands(commands: TrackedCommand[], nowMs: number): TrackedCommand[] {
  return commands
    .filter((command) => commands.find(({ type }) => type === command.type) === command)
    .filter((command) => getAgeMs(command.updatedAt, nowMs) <= getVisibilityMs(command));
}
