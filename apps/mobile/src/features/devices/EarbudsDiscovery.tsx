import type { EarbudsInput } from '@nearhand/core';
import { useState, type ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { useConnectedPeripherals, useDiscovery } from '../../hooks/bluetooth/useBluetooth';
import { useResource } from '../../hooks/useResource';
import { DiscoveryResults } from '../bluetooth/DiscoveryResults';
import { AddEarbudsSheet } from './AddEarbudsSheet';
import { listEarbudsCandidates } from './earbudsCandidates';

export function EarbudsDiscovery(): ReactElement {
  const { observations, hasTimedOut } = useDiscovery();
  const candidates = listEarbudsCandidates(
    useConnectedPeripherals(),
    observations,
    useResource('devices').data ?? [],
  );
  const [selectedEarbuds, setSelectedEarbuds] = useState<EarbudsInput | null>(null);

  const rows = candidates.map(({ earbuds, isConnected }) => (
    <Row
      key={earbuds.peripheralId}
      isTitleTruncated
      icon="headset-outline"
      title={earbuds.name}
      subtitle={isConnected ? 'Connected' : 'Nearby'}
      onPress={() => setSelectedEarbuds(earbuds)}
    />
  ));

  return (
    <>
      <DiscoveryResults
        rows={rows}
        hasTimedOut={hasTimedOut}
        emptyTitle="No earbuds found yet"
        emptyDescription="Take them out of their case and connect them to this phone in its Bluetooth settings."
      />
      {selectedEarbuds && (
        <AddEarbudsSheet earbuds={selectedEarbuds} onClose={() => setSelectedEarbuds(null)} />
      )}
    </>
  );
}
