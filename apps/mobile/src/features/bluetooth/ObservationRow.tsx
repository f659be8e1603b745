import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { getProximityLevel } from '../../lib/signalFilter';
import type { BeaconObservation } from '../../services/bluetooth/beaconObservation';
import { describeProximity } from '../finder/finderState';

interface ObservationRowProps {
  observation: BeaconObservation;
  onPress: () => void;
}

export function formatTagName(beaconId: string): string {
  return `Tag ${beaconId.slice(-6).toUpperCase()}`;
}

export function ObservationRow({
  observation: { kind, name, beaconId, rssiDbm },
  onPress,
}: ObservationRowProps): ReactElement {
  return (
    <Row
      isTitleTruncated
      icon={kind === 'tag' ? 'pricetag-outline' : 'key-outline'}
      title={kind === 'tag' ? formatTagName(beaconId) : name || 'Key finder'}
      subtitle={describeProximity(getProximityLevel(rssiDbm))}
      onPress={onPress}
    />
  );
}
