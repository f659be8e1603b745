import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { SatelliteLink } from '../../platform/satellite';
import type { SatelliteSender, SatelliteSendState } from '../../services/location/satelliteSender';

export interface SatelliteState extends SatelliteSendState {
  link: SatelliteLink;
  lastSentAtMs: number;
}

export function useSatelliteState(sender: SatelliteSender): SatelliteState {
  const sendState = useStore(sender.store);
  const [link, setLink] = useState<SatelliteLink>({ status: 'searching' });

  useEffect(() => sender.watchLink(setLink), [sender]);

  return { ...sendState, link, lastSentAtMs: sender.getLastSentAtMs() };
}
