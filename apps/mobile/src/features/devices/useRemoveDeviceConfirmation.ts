import type { Device, routes } from '@nearhand/core';

import type { RouteConfirmation } from '../../components/ConfirmationSheet';
import { useDeleteDevice } from '../../hooks/devices/useDeviceMutations';

export function useRemoveDeviceConfirmation(): (
  device: Device,
) => RouteConfirmation<typeof routes.deleteDevice> {
  const deleteDevice = useDeleteDevice();

  return ({ id, name, pairing, lostMode }) => {
    const effect = pairing
      ? 'They leave your map, with their history.'
      : "It's signed out of Nearhand and leaves your map, with its history.";

    return {
      title: `Remove ${name}?`,
      description: lostMode ? `${effect} Lost mode ends on it.` : effect,
      confirmLabel: 'Remove',
      mutation: deleteDevice,
      variables: { params: { id } },
    };
  };
}
