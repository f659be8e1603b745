import type { ReactElement } from 'react';

import { RevocableRow } from '../components/RevocableRow';
import { ScreenLinkRow } from '../components/ScreenLinkRow';
import { StackScreen } from '../components/StackScreen';
import { RowGroup } from '../components/ui/RowGroup';
import { PermissionRow } from '../features/permissions/PermissionRow';
import { PreferenceRow } from '../features/settings/PreferenceRow';
import { useKnownBeaconIds, useResetKnownBeacons } from '../hooks/bluetooth/useUnknownBeacons';
import { usePermissions } from '../hooks/platform/usePermissions';
import { formatCount } from '../lib/format';

const ALERT_PERMISSIONS = ['bluetooth', 'backgroundLocation', 'notifications'] as const;

export function ItemAlertsScreen(): ReactElement {
  const permissions = usePermissions();
  const knownBeaconCount = useKnownBeaconIds().length;
  const resetKnownBeacons = useResetKnownBeacons();
  const missingPermissions = ALERT_PERMISSIONS.filter((name) => permissions[name] !== 'granted');

  return (
    <StackScreen title="Tags and safety">
      {missingPermissions.length > 0 && (
        <RowGroup title="Alerts need these">
          {missingPermissions.map((name) => (
            <PermissionRow key={name} name={name} />
          ))}
        </RowGroup>
      )}
      <RowGroup title="Alerts" footnote="Both alerts are worked out on this phone.">
        <PreferenceRow
          name="areSeparationAlertsEnabled"
          icon="walk-outline"
          title="Left-behind alerts"
          subtitle="When you leave an item or earbuds outside your saved places"
        />
        <PreferenceRow
          name="areUnknownBeaconAlertsEnabled"
          icon="warning-outline"
          title="Unknown-tag alerts"
          subtitle="When someone else's tag travels with you"
        />
        <ScreenLinkRow
          icon="radio-outline"
          title="Scan for unknown tags"
          screen="ScanForUnknownBeacons"
        />
        {knownBeaconCount > 0 && (
          <RevocableRow
            icon="checkmark-circle-outline"
            title={formatCount(knownBeaconCount, 'known tag')}
            actionLabel="Reset"
            confirmation={{
              title: 'Reset known tags?',
              description: 'Tags that you marked as known can raise an alert again.',
              confirmLabel: 'Reset',
              isDestructive: false,
              mutation: resetKnownBeacons,
              variables: undefined,
            }}
          />
        )}
      </RowGroup>
      <RowGroup
        title="Nearhand network"
        footnote="When you pass someone's tag, this phone sends where it was heard. The report is encrypted for the tag's owner and doesn't name you."
      >
        <PreferenceRow
          name="isCrowdReportingEnabled"
          icon="globe-outline"
          title="Help find others' items"
        />
      </RowGroup>
    </StackScreen>
  );
}
