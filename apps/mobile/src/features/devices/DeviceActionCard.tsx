import { canChangeLostMode, type Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { DestructiveRow } from '../../components/DestructiveRow';
import { SheetRow } from '../../components/SheetRow';
import { RowGroup } from '../../components/ui/RowGroup';
import { useNowMs } from '../../context/ClockProvider';
import { useViewer } from '../../context/serviceContexts';
import { LostModeRow } from '../lostMode/LostModeRow';
import { FoundAlertRow } from '../targets/FoundAlertRow';
import { HistoryRow } from '../targets/HistoryRow';
import { getDeviceActions, getDeviceRole } from './deviceActions';
import { describeLockEffect, getUnavailableReason } from './deviceStatus';
import { EraseSheet } from './EraseSheet';
import { PlatformServiceLink } from './PlatformServiceLink';
import { RenameDeviceSheet } from './RenameDeviceSheet';
import { useRemoveDeviceConfirmation } from './useRemoveDeviceConfirmation';

export function DeviceActionCard({ device }: { device: Device }): ReactElement | null {
  const viewer = useViewer();
  const getRemoveConfirmation = useRemoveDeviceConfirmation();
  const actions = getDeviceActions(device, viewer, useNowMs());
  if (!Object.values(actions).includes(true)) {
    return null;
  }

  const unavailableReason = getUnavailableReason(device);
  const isLostModeEditable = canChangeLostMode(getDeviceRole(device, viewer), device.lostMode);

  return (
    <RowGroup>
      {actions.lostMode && (
        <LostModeRow
          target={device}
          effect={describeLockEffect(device.capabilities)}
          disabledReason={
            isLostModeEditable ? unavailableReason : `On. Only ${device.ownerName} can change it.`
          }
        >
          <PlatformServiceLink device={device} action="lock" />
        </LostModeRow>
      )}
      {actions.foundAlert && <FoundAlertRow target={device} />}
      {actions.history && <HistoryRow type="device" id={device.id} />}
      {actions.rename && (
        <SheetRow
          icon="pencil"
          title="Rename"
          renderSheet={(closeSheet) => <RenameDeviceSheet device={device} onClose={closeSheet} />}
        />
      )}
      {actions.erase && (
        <SheetRow
          icon="trash-outline"
          tone="danger"
          title="Erase"
          trailing={null}
          subtitle={unavailableReason ?? undefined}
          isDisabled={unavailableReason !== null}
          renderSheet={(closeSheet) => <EraseSheet device={device} onClose={closeSheet} />}
        />
      )}
      {actions.remove && (
        <DestructiveRow
          icon="remove-circle-outline"
          title="Remove"
          subtitle={device.eraseState === 'pending' ? 'An erase is pending' : undefined}
          confirmation={getRemoveConfirmation(device)}
        />
      )}
    </RowGroup>
  );
}
