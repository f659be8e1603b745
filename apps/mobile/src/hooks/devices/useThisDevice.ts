import type { Device } from '@nearhand/core';
import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAccount } from '../../context/serviceContexts';
import type { DeviceState } from '../../services/device/deviceState';
import { useResource } from '../useResource';
import type { Mutation } from '../useRouteMutation';

export function useThisDevice(): Device | undefined {
  const { deviceId } = useAccount();
  return useResource('devices').data?.find(({ id }) => id === deviceId);
}

export function useDeviceState(): DeviceState {
  return useStore(useAccount().deviceState);
}

export function useIsSoundPlaying(): boolean {
  return useStore(useAccount().soundPlayer.store, ({ isPlaying }) => isPlaying);
}

export function useStopSound(): Mutation {
  return useMutation({ mutationFn: useAccount().soundPlayer.stopSound });
}

/** Takes whether Android's device admin is to be enabled. */
export function useSetDeviceAdmin(): Mutation<boolean> {
  const { adapters, syncCapabilities } = useAccount();
  const { requestDeviceAdmin, removeDeviceAdmin } = adapters.deviceControl;

  return useMutation({
    mutationFn: async (isEnabled) => {
      await (isEnabled ? requestDeviceAdmin?.() : removeDeviceAdmin());
      await syncCapabilities();
    },
  });
}
