import type { ReactElement } from 'react';

import type { FakePhoneRecords } from '../../fakes/fakePhoneRecords';
import { useControls, usePhoneRecords } from '../phone/controlsContext';
import { PanelSection } from './PanelSection';

/** Lists the effects that the browser does not perform, with the number of times each happened. */
function listEffectCounts(records: FakePhoneRecords): [string, number][] {
  const counts = {
    Rang: records.soundCount,
    'Rang a tag': records.alertedPeripheralIds.length,
    Vibrated: records.haptics.length,
    'Opened directions': records.openedDirections.length,
    'Opened a link': records.openedUrls.length,
    'Opened system settings': records.openSettingsCount,
    'Asked for the passcode': records.authenticationPrompts.length,
    'Shared a file': records.sharedFiles.length + records.sharedDocuments.length,
    Printed: records.printedDocuments.length,
    'Locked the screen': records.lockCount,
    'Reset to factory settings': records.factoryResetCount,
  };
  return Object.entries(counts).filter(([, count]) => count > 0);
}

export function ActivitySection(): ReactElement {
  const { tapNotification } = useControls();
  const records = usePhoneRecords();

  return (
    <PanelSection title="Notifications and activity" isInitiallyOpen>
      {records.notifications.length === 0 && <small>No notifications.</small>}
      <div className="panel-notifications">
        {records.notifications.toReversed().map(({ id, title, body }) => (
          <button key={id} onClick={() => tapNotification(id)}>
            {title}
            <small>{body}</small>
          </button>
        ))}
      </div>
      {listEffectCounts(records).map(([label, count]) => (
        <div key={label} className="panel-row">
          {label}
          <small>{count}×</small>
        </div>
      ))}
    </PanelSection>
  );
}
