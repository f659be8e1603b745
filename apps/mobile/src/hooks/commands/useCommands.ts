import { routes, type Command, type CommandState } from '@nearhand/core';
import { useMutation, useQuery } from '@tanstack/react-query';

import { useViewer } from '../../context/serviceContexts';
import { queryKeys } from '../../services/cache/queryKeys';
import type { OutboxRequest } from '../../services/outbox/outboxRequest';
import { sendCommand, type CommandDraft } from '../../services/outbox/sendCommand';
import { useQueuedRequests } from '../useOutbox';
import type { Mutation } from '../useRouteMutation';

/** A command in the outbox or on the server. */
export interface TrackedCommand extends Pick<Command, 'id' | 'type' | 'reason' | 'updatedAt'> {
  state: CommandState | 'unsent' | 'cancelling';
  isEndingLostMode: boolean;
}

function listUnsentCommands(requests: OutboxRequest[], targetId: string): TrackedCommand[] {
  return requests
    .filter((request) => request.type === 'command')
    .filter(({ command }) => command.targetId === targetId)
    .map(({ command, queuedAtMs }): TrackedCommand => ({
      id: command.id,
      type: command.type,
      state: 'unsent',
      reason: null,
      isEndingLostMode: command.lostMode?.enabled === false,
      updatedAt: new Date(queuedAtMs).toISOString(),
    }))
    .reverse();
}

function trackSentCommand(command: Command, requests: OutboxRequest[]): TrackedCommand {
  const isCancelling = requests.some(
    (request) => request.type === 'cancelCommand' && request.commandId === command.id,
  );
  return {
    ...command,
    state: isCancelling ? 'cancelling' : command.state,
    isEndingLostMode: command.lostMode?.enabled === false,
  };
}

/** Returns the commands of `targetId`, newest first. */
export function useTrackedCommands(targetId: string): TrackedCommand[] {
  const { api } = useViewer();
  const requests = useQueuedRequests();
  const { data: sentCommands = [] } = useQuery({
    queryKey: queryKeys.getCommandsKey(targetId),
    queryFn: async () => (await api.request(routes.listCommands, { query: { targetId } })).commands,
  });

  return [
    ...listUnsentCommands(requests, targetId).filter(
      ({ id }) => !sentCommands.some((command) => command.id === id),
    ),
    ...sentCommands.map((command) => trackSentCommand(command, requests)),
  ];
}

export function useSendCommand(): Mutation<CommandDraft, string> {
  const { outbox } = useViewer();
  return useMutation({ mutationFn: (draft) => sendCommand(outbox, draft) });
}
