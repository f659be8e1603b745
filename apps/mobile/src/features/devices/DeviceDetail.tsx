import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { useViewer } from '../../context/serviceContexts';
import { useCurrentFix } from '../../hooks/location/useCurrentFix';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { formatAddress, joinDetails } from '../../lib/format';
import { CommandProgress } from '../commands/CommandProgress';
import { CompassTile } from '../finder/CompassTile';
import { DirectionsTile } from '../targets/DirectionsTile';
import { getLocationStatistics, UNKNOWN_VALUE } from '../targets/locationSummary';
import { TargetDetail } from '../targets/TargetDetail';
import { DeviceActionCard } from './DeviceActionCard';
import { DeviceSoundTile } from './DeviceSoundTile';
import { getDeviceStatus } from './deviceStatus';
import { PlatformServiceLink } from './PlatformServiceLink';

interface DeviceDetailProps {
  device: Device;
  onClose: () => void;
}

export function DeviceDetail({ device, onClose }: DeviceDetailProps): ReactElement {
  const { battery, location } = device;
  const { deviceId } = useViewer();
  const nowMs = useNowMs();
  const currentFix = useCurrentFix();
  const status = getDeviceStatus(device, nowMs, useConnectionStatus() === 'online');

  return (
    <TargetDetail
      title={device.name}
      subtitle={joinDetails(location ? formatAddress(location) : 'No location', status?.label)}
      statistics={[
        ...getLocationStatistics(location, currentFix, nowMs),
        { label: 'Battery', value: battery === null ? UNKNOWN_VALUE : `${battery}%` },
      ]}
      tiles={
        <>
          <DirectionsTile location={location} />
          <DeviceSoundTile device={device} />
          {deviceId !== null && deviceId !== device.id && (
            <CompassTile type="device" id={device.id} location={location} />
          )}
        </>
      }
      onClose={onClose}
    >
      {device.pairing === null && (
        <CommandProgress targetId={device.id} capabilities={device.capabilities} />
      )}
      {device.eraseState === 'done' && <PlatformServiceLink device={device} action="erase" />}
      <DeviceActionCard device={device} />
    </TargetDetail>
  );
}
