import type { WatchItem } from '@nearhand/core';
import type { ReactElement } from 'react';

import { useNowMs } from '../../context/ClockProvider';
import { useItemDecryption, useItemLocation } from '../../hooks/items/useItemLocations';
import { useAccountKeyStatus } from '../../hooks/keys/useAccountKey';
import { useOwnKeyRequest, useRequestAccountKey } from '../../hooks/keys/useKeyRequests';
import { getErrorMessage } from '../../lib/errors';
import { formatLocationAge, joinDetails } from '../../lib/format';
import { SOURCE_LABELS } from '../targets/target';
import { WatchApprovalPage } from './WatchApprovalPage';
import { WatchButton } from './WatchButton';
import { WatchDirectionsButton } from './WatchDirectionsButton';
import { WatchItemSoundButton } from './WatchItemSoundButton';
import { WatchPage } from './WatchPage';
import { WatchText } from './WatchText';

interface WatchItemPageProps {
  item: WatchItem;
  onBack: () => void;
}

/** Directions need the account key, which a watch gets by an approval on an unlocked phone. */
export function WatchItemPage({ item, onBack }: WatchItemPageProps): ReactElement {
  useItemDecryption();
  const nowMs = useNowMs();
  const storedLocation = useItemLocation(item.id);
  const isLocked = useAccountKeyStatus() === 'locked';
  const keyRequest = useOwnKeyRequest();
  const requestKey = useRequestAccountKey();

  if (isLocked && keyRequest) {
    return <WatchApprovalPage keyRequest={keyRequest} onBack={onBack} />;
  }

  // A locked watch stores only its own observations, which can be older than `lastReport`.
  const location = isLocked ? null : storedLocation;
  const observation = location ?? item.lastReport;
  const summary = observation
    ? joinDetails(
        formatLocationAge(observation.observedAt, nowMs),
        SOURCE_LABELS[observation.source],
      )
    : 'No location';

  return (
    <WatchPage title={item.name} description={location?.label ?? undefined} onBack={onBack}>
      <WatchText text={summary} />
      <WatchItemSoundButton item={item} />
      {location && <WatchDirectionsButton location={location} />}
      {isLocked && (
        <WatchButton
          icon="lock-closed"
          label="Directions"
          hint="Tap to unlock"
          isPending={requestKey.isPending}
          onPress={() => requestKey.mutate()}
        />
      )}
      {requestKey.error && <WatchText isWarning text={getErrorMessage(requestKey.error)} />}
    </WatchPage>
  );
}
