import type { ReactElement } from 'react';

import { useAccount } from '../../context/serviceContexts';
import { useConnectionStatus } from '../../hooks/useConnectionStatus';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListBanner } from '../targets/ListBanner';

/** Appears when a phone with satellite hardware has no network. */
export function SatelliteOffer(): ReactElement | null {
  const navigation = useAppNavigation();
  const { satelliteSender } = useAccount();
  if (useConnectionStatus() !== 'offline' || satelliteSender === null) {
    return null;
  }

  return (
    <ListBanner
      icon="planet-outline"
      title="Send location by satellite"
      subtitle="Works without Wi-Fi or mobile data"
      onPress={() => navigation.navigate('Satellite')}
    />
  );
}
