import type { ResourceName } from '@nearhand/core';

export const queryKeys = {
  getResourceKey: (name: ResourceName): string[] => [name],
  getCommandsKey: (targetId: string): string[] => ['commands', targetId],
  getHistoryKey: (targetId: string): string[] => ['history', targetId],
  getWatchListKey: (name: ResourceName): string[] => ['watch', name],
  getApprovalCodeKey: (publicKey: string): string[] => ['approvalCode', publicKey],
  allCommands: ['commands'],
  connectedPeripherals: ['connectedPeripherals'],
};
