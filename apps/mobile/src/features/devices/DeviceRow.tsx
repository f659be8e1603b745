import { isLocationStale, type Device } from '@nearhand/core';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../../components/ui/Row';
import { StatusBadge } from '../../components/ui/StatusBadge';
import { Typography } from '../../components/ui/Typography';
import { useNowMs } from '../../context/ClockProvider';
import { useViewer } from '../../context/serviceContexts';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { formatLocationAge, joinDetails } from '../../lib/format';
import { LocationLine } from '../targets/LocationLine';
import { DEVICE_ICONS } from '../targets/target';
import { BatteryLevel } from './BatteryLevel';
import { getDeviceStatus } from './deviceStatus';

interface DeviceRowProps {
  device: Device;
  onSelect: (deviceId: string) => void;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  onSelect,
}: DeviceRowProps): ReactElement {
  const { battery, location } = device;
  const nowMs = useNowMs();
  const isThisDevice = useViewer().deviceId === device.id;
  const status = getDeviceStatus(device, nowMs, useConnectionStatus() === 'online');

  // A level from more than a day ago says nothing about the battery now.
  const isBatteryKnown =
    battery !== null && device.lastSeenAt !== null && !isLocationStale(device.lastSeenAt, nowMs);
  const batteryLevel = isBatteryKnown && <BatteryLevel percent={battery} />;

  const subtitle =
    location && !isThisDevice ? (
      <LocationLine location={location}>{batteryLevel}</LocationLine>
    ) : (
      <View className="flex-row flex-wrap items-center gap-x-1">
        <Typography variant="detail" color="muted">
          {isThisDevice
            ? `This ${device.kind}`
            : joinDetails(
                'No location',
                device.lastSeenAt && formatLocationAge(device.lastSeenAt, nowMs),
              )}
        </Typography>
        {batteryLevel}
      </View>
    );

  return (
    <Row
      isTitleTruncated
      icon={DEVICE_ICONS[device.kind]}
      title={device.name}
      subtitle={subtitle}
      titleAccessory={status && <StatusBadge {...status} />}
      onPress={() => onSelect(device.id)}
    />
  );
});
