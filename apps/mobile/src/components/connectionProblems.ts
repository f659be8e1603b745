import type { MessageViewProps } from './ui/MessageView';

export const CONNECTION_PROBLEMS = {
  offline: {
    title: "You're offline",
    description: 'Connect to Wi-Fi or mobile data, then try again.',
    icon: 'cloud-offline-outline',
    tone: 'warning',
  },
  unreachable: {
    title: "Can't reach Nearhand",
    description: "This phone has a connection, but Nearhand isn't answering.",
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
} satisfies Record<string, MessageViewProps>;
