import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import type { UnknownBeacon } from '../../services/alerts/unknownBeaconMonitor';
import type { BeaconObservation } from '../../services/bluetooth/beaconObservation';
import { isForeignTag } from '../../services/bluetooth/foreignTag';
import type { Mutation } from '../useRouteMutation';

export function useAlertedBeacons(): UnknownBeacon[] {
  const beacons = useStore(useAccount().unknownBeacons.store, (state) => state.beacons);
  return beacons.filter(({ hasAlerted }) => hasAlerted);
}

export function useKnownBeaconIds(): string[] {
  return useStore(useAccount().unknownBeacons.store, (state) => state.knownBeaconIds);
}

export function useForeignTags(observations: BeaconObservation[]): BeaconObservation[] {
  const { cache } = useAccount();
  return observations.filter((observation) => isForeignTag(observation, cache));
}

/** Takes the `beaconId`. */
export function useMarkBeaconAsKnown(): Mutation<string> {
  return useMutation({ mutationFn: useAccount().unknownBeacons.markAsKnown });
}

export function useResetKnownBeacons(): Mutation {
  return useMutation({ mutationFn: useAccount().unknownBeacons.resetKnownBeacons });
}
