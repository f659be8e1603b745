import { Platform } from 'react-native';

import type { MessageViewProps } from '../../components/ui/MessageView';
import { showErrorToast } from '../../components/ui/toasts';
import { useBluetoothStatus } from '../../hooks/bluetooth/useBluetooth';
import { usePermissions, useResolvePermission } from '../../hooks/platform/usePermissions';
import type { PermissionName } from '../../platform/permissions';
import { PERMISSION_TEXT } from './permissionText';

function getSettingsInstruction(name: PermissionName): string {
  return name === 'bluetooth' && Platform.OS === 'android'
    ? 'Allow Nearby devices and precise location for Nearhand in Settings.'
    : 'Allow it for Nearhand in Settings.';
}

/** Returns the message to show in place of a feature that lacks permission `name`, or null. */
export function usePermissionPrerequisite(
  name: PermissionName,
  reason: string,
): MessageViewProps | null {
  const status = usePermissions()[name];
  const resolvePermission = useResolvePermission();
  if (status === 'granted') {
    return null;
  }

  const { icon, label, actionLabel } = PERMISSION_TEXT[name];
  const isDenied = status === 'denied';
  return {
    icon,
    tone: isDenied ? 'warning' : 'accent',
    title: isDenied ? `${label} denied` : `${label} needed`,
    description: isDenied ? `${reason} ${getSettingsInstruction(name)}` : reason,
    action: {
      label: isDenied ? 'Open Settings' : actionLabel,
      onPress: () => resolvePermission.mutate(name, { onError: showErrorToast }),
    },
  };
}

/** As `usePermissionPrerequisite`, and also while Bluetooth is turned off. */
export function useBluetoothPrerequisite(reason: string): MessageViewProps | null {
  const permissionMessage = usePermissionPrerequisite('bluetooth', reason);

  if (useBluetoothStatus() === 'off') {
    return {
      icon: 'bluetooth',
      tone: 'warning',
      title: 'Bluetooth is off',
      description: `${reason} Turn it on to continue.`,
    };
  }
  return permissionMessage;
}
