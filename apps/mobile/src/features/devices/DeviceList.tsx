import type { ReactElement, ReactNode } from 'react';

import { useViewer } from '../../context/serviceContexts';
import { useResource } from '../../hooks/useResource';
import { EMPTY_TAB_TITLES } from '../home/tabs';
import { TargetList } from '../targets/TargetList';
import { DeviceRow } from './DeviceRow';
import { groupDevices } from './deviceSections';

interface DeviceListProps {
  header?: ReactNode;
  onAddEarbuds?: () => void;
  onSelect: (deviceId: string) => void;
}

export function DeviceList({ header, onAddEarbuds, onSelect }: DeviceListProps): ReactElement {
  const { userId, deviceId } = useViewer();
  const query = useResource('devices');

  return (
    <TargetList
      title="Devices"
      headerAction={onAddEarbuds && { label: 'Add earbuds', icon: 'add', onPress: onAddEarbuds }}
      header={header}
      query={query}
      sections={groupDevices(query.data ?? [], userId, deviceId)}
      getKey={({ id }) => id}
      renderRow={(device) => <DeviceRow device={device} onSelect={onSelect} />}
      emptyMessage={{
        icon: 'phone-portrait',
        emojis: ['💻', '⌚', '🎧'],
        title: EMPTY_TAB_TITLES.device,
        description: 'Use the same e-mail address there, and it appears here on the map.',
      }}
    />
  );
}
