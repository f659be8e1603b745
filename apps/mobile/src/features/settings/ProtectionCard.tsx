import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { showErrorToast } from '../../components/ui/toasts';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { usePlatform } from '../../context/serviceContexts';
import { useSetDeviceAdmin } from '../../hooks/devices/useThisDevice';

/** Says what lost mode and erase do on this device, and offers Android's device admin. */
export function ProtectionCard({
  device: { capabilities, kind },
}: {
  device: Device;
}): ReactElement {
  const canEnableDeviceAdmin = usePlatform().deviceControl.requestDeviceAdmin !== null;
  const setDeviceAdmin = useSetDeviceAdmin();
  const canLockScreen = capabilities.lock === 'screen';

  return (
    <>
      <RowGroup title="If it goes missing">
        <Row
          icon="lock-closed-outline"
          title="Lost mode"
          subtitle={
            canLockScreen
              ? 'Locks the screen and shows your message'
              : 'Locks only Nearhand and shows your message'
          }
        />
        <Row
          icon="trash-outline"
          title="Erase"
          subtitle={
            capabilities.erase === 'factoryReset'
              ? `Resets the whole ${kind}`
              : "Deletes only Nearhand's data"
          }
        />
      </RowGroup>
      {canEnableDeviceAdmin && (
        <RowGroup footnote="Makes Nearhand a device admin app, so that lost mode can lock the screen. On Android 13 and earlier, Erase can then do a factory reset too.">
          <ToggleRow
            icon="shield-checkmark-outline"
            title="Allow remote lock"
            isOn={canLockScreen}
            isDisabled={setDeviceAdmin.isPending}
            onChange={(isEnabled) => setDeviceAdmin.mutate(isEnabled, { onError: showErrorToast })}
          />
        </RowGroup>
      )}
    </>
  );
}
