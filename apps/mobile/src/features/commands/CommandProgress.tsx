import type { DeviceCapabilities } from '@nearhand/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ChipButton } from '../../components/ui/ChipButton';
import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { showErrorToast } from '../../components/ui/toasts';
import { useNowMs } from '../../context/ClockProvider';
import { useTrackedCommands } from '../../hooks/commands/useCommands';
import { useEnqueueRequest } from '../../hooks/useOutbox';
import { joinDetails } from '../../lib/format';
import { getCommandStatus, selectVisibleCommands } from './commandStatus';

const NO_CAPABILITIES = { lock: 'none', erase: 'none' } as const;

interface CommandProgressProps {
  targetId: string;
  /** Absent for an item, whose commands are complete as soon as they are sent. */
  capabilities?: DeviceCapabilities;
}

export function CommandProgress({
  targetId,
  capabilities,
}: CommandProgressProps): ReactElement | null {
  const enqueueRequest = useEnqueueRequest();
  const commands = selectVisibleCommands(useTrackedCommands(targetId), useNowMs()).filter(
    ({ type, state }) => capabilities !== undefined || (type === 'lost' && state === 'unsent'),
  );
  if (commands.length === 0) {
    return null;
  }

  function cancelCommand(commandId: string): void {
    enqueueRequest.mutate({ type: 'cancelCommand', commandId }, { onError: showErrorToast });
  }

  return (
    <View aria-live="polite">
      <RowGroup>
        {commands.map((command) => {
          const { title, label, icon, tone, description, canCancel } = getCommandStatus(
            command,
            capabilities ?? NO_CAPABILITIES,
          );
          const cancelButton = (
            <ChipButton
              label="Cancel"
              accessibilityLabel={`Cancel: ${title}`}
              onPress={() => cancelCommand(command.id)}
            />
          );

          return (
            <Row
              key={command.type}
              icon={icon}
              tone={tone}
              title={joinDetails(title, label)}
              subtitle={description}
              trailing={canCancel && cancelButton}
            />
          );
        })}
      </RowGroup>
    </View>
  );
}
