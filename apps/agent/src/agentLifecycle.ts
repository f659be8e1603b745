import { hasStatus } from '@nearhand/client';

import { describeError } from './errorMessage';

export type StopReason = 'interrupted' | 'erased' | 'signedOut';

export interface AgentLifecycle {
  /** Handles the failure of work that nothing awaits. */
  trackTask: (task: Promise<unknown>) => void;
  /** The first call decides the reason. */
  requestStop: (reason: StopReason) => void;
  pendingStop: Promise<StopReason>;
}

export function createAgentLifecycle(
  printLine: (text: string) => void,
  interruptSignal: AbortSignal,
): AgentLifecycle {
  let lastErrorMessage: string | null = null;
  let requestStop: AgentLifecycle['requestStop'] = () => {};
  const pendingStop = new Promise<StopReason>((resolve) => {
    requestStop = resolve;
  });
  interruptSignal.addEventListener('abort', () => requestStop('interrupted'));

  function handleError(error: unknown): void {
    const errorMessage = describeError(error);
    if (hasStatus(error, 401)) {
      requestStop('signedOut');
    } else if (errorMessage !== lastErrorMessage) {
      // Every poll fails in the same way during an outage.
      lastErrorMessage = errorMessage;
      printLine(errorMessage);
    }
  }

  return { trackTask: (task) => void task.catch(handleError), requestStop, pendingStop };
}
