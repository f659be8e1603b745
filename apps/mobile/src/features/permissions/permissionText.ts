import type { IconName } from '../../components/ui/Icon';
import type { PermissionName } from '../../platform/permissions';

interface PermissionText {
  icon: IconName;
  label: string;
  /** One line for Settings. */
  summary: string;
  /** Shown before the system prompt. */
  title: string;
  explanation: string;
  actionLabel: string;
}

export const PERMISSION_TEXT: Record<PermissionName, PermissionText> = {
  location: {
    icon: 'location-outline',
    label: 'Location',
    summary: 'Puts this device on your map',
    title: 'See yourself on the map',
    explanation:
      'Nearhand uses your location to show this device on your map and how far away things are. Nobody else sees it until you choose to share it.',
    actionLabel: 'Allow location',
  },
  backgroundLocation: {
    icon: 'navigate-outline',
    label: 'Background location',
    summary: 'Finds it when the app is closed',
    title: 'Find it when the app is closed',
    explanation:
      'To locate, ring or lock this device when it is missing, Nearhand collects its location even when the app is closed or not in use. Choose “Always” or “Allow all the time” next.',
    actionLabel: 'Allow in the background',
  },
  notifications: {
    icon: 'notifications-outline',
    label: 'Notifications',
    summary: 'Arrivals, found items and safety',
    title: 'Know when it matters',
    explanation:
      'Hear when someone arrives home, a lost item turns up or you leave something behind. Lost mode also shows your message as a notification.',
    actionLabel: 'Allow notifications',
  },
  bluetooth: {
    icon: 'bluetooth',
    label: 'Bluetooth',
    summary: 'Hears tags and earbuds',
    title: 'Find your tags and earbuds',
    explanation:
      "Nearhand listens for your tags and warns you of unknown ones. It also helps other people find theirs, with encrypted reports that don't name you. You can turn that off in Settings.",
    actionLabel: 'Allow Bluetooth',
  },
  camera: {
    icon: 'camera-outline',
    label: 'Camera',
    summary: 'Scans the code on a tag',
    title: 'Scan the code on a tag',
    explanation: 'Nearhand uses the camera only to read the code on a tag. It takes no pictures.',
    actionLabel: 'Allow camera',
  },
};
