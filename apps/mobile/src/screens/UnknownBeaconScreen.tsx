import type { ReactElement } from 'react';

import { StackScreen } from '../components/StackScreen';
import { Notice } from '../components/ui/Notice';
import { Row } from '../components/ui/Row';
import { RowGroup } from '../components/ui/RowGroup';
import { showErrorToast } from '../components/ui/toasts';
import { BeaconTrailSummary } from '../features/alerts/BeaconTrailSummary';
import { SafetyAdvice } from '../features/alerts/SafetyAdvice';
import { formatTagName } from '../features/bluetooth/ObservationRow';
import { ActionTile } from '../features/targets/ActionTile';
import { PeripheralSoundTile } from '../features/targets/PeripheralSoundTile';
import { TileRow } from '../features/targets/TileRow';
import { useNearbyPeripheralId } from '../hooks/bluetooth/useBluetooth';
import { useAlertedBeacons, useMarkBeaconAsKnown } from '../hooks/bluetooth/useUnknownBeacons';
import type { ScreenProps } from '../navigation/routeParams';

export function UnknownBeaconScreen({
  navigation,
  route,
}: ScreenProps<'UnknownBeacon'>): ReactElement {
  const { beaconId } = route.params;
  const beacon = useAlertedBeacons().find((candidate) => candidate.beaconId === beaconId);
  const peripheralId = useNearbyPeripheralId(beaconId);
  const markAsKnown = useMarkBeaconAsKnown();

  return (
    <StackScreen title="Unknown tag">
      {beacon ? (
        <BeaconTrailSummary beacon={beacon} />
      ) : (
        <Notice
          text={`Nearhand hasn't seen ${formatTagName(beaconId)} travel with you. It may belong to someone nearby.`}
        />
      )}
      <TileRow>
        <ActionTile
          icon="radio"
          label="Find by signal"
          hint={peripheralId === null ? 'Get closer' : 'In range'}
          onPress={() =>
            navigation.navigate('Finder', {
              target: { type: 'item', beaconId },
              name: 'Unknown tag',
              isRangingEnabled: false,
            })
          }
        />
        <PeripheralSoundTile targetId={null} peripheralId={peripheralId} />
      </TileRow>
      <SafetyAdvice beaconId={beaconId} />
      <RowGroup>
        <Row
          icon="checkmark-circle-outline"
          title="Mark as known"
          subtitle="No more alerts for this tag"
          trailing={null}
          onPress={() =>
            markAsKnown.mutate(beaconId, {
              onSuccess: () => navigation.goBack(),
              onError: showErrorToast,
            })
          }
        />
      </RowGroup>
    </StackScreen>
  );
}
