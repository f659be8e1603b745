import type { ReactElement } from 'react';

import { SheetRow } from '../../components/SheetRow';
import { ChoiceRow } from '../../components/ui/ChoiceRow';
import { ModalSheet } from '../../components/ui/ModalSheet';
import { RowGroup } from '../../components/ui/RowGroup';
import { useAccount } from '../../context/serviceContexts';
import { useUpdateUser } from '../../hooks/account/useAccountMutations';
import { useResource } from '../../hooks/useResource';
import { listSignedInDevices } from '../devices/deviceSections';
import { DEVICE_ICONS } from '../targets/target';

/** Chooses the one device whose location stands for the user's. */
export function LocationDeviceRow(): ReactElement {
  const { userId } = useAccount();
  const locationDeviceId = useResource('user').data?.locationDeviceId;
  const devices = listSignedInDevices(useResource('devices').data ?? [], userId);
  const updateUser = useUpdateUser();

  return (
    <SheetRow
      icon="navigate-outline"
      title="Share location from"
      subtitle={devices.find(({ id }) => id === locationDeviceId)?.name ?? 'No device chosen'}
      renderSheet={(closeSheet) => (
        <ModalSheet
          title="Share location from"
          description="People see you wherever this device is."
          error={updateUser.error}
          onClose={closeSheet}
        >
          <RowGroup>
            {devices.map(({ id, kind, name }) => (
              <ChoiceRow
                key={id}
                icon={DEVICE_ICONS[kind]}
                title={name}
                isSelected={id === locationDeviceId}
                isPending={
                  updateUser.isPending && updateUser.variables.body.locationDeviceId === id
                }
                onPress={() =>
                  updateUser.mutate({ body: { locationDeviceId: id } }, { onSuccess: closeSheet })
                }
              />
            ))}
          </RowGroup>
        </ModalSheet>
      )}
    />
  );
}
