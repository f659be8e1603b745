import type { PropsWithChildren, ReactElement } from 'react';

import { StackScreen } from '../../components/StackScreen';
import { CenteredMessage } from '../../components/ui/CenteredMessage';
import { useBluetoothPrerequisite } from '../permissions/usePrerequisite';

interface BluetoothScreenProps extends PropsWithChildren {
  title: string;
  description: string;
  /** Says why the screen needs Bluetooth. */
  reason: string;
}

/** Mounts `children` only while Bluetooth is allowed and on, and otherwise explains why not. */
export function BluetoothScreen({
  title,
  description,
  reason,
  children,
}: BluetoothScreenProps): ReactElement {
  const prerequisite = useBluetoothPrerequisite(reason);

  return (
    <StackScreen title={title} description={prerequisite ? undefined : description}>
      {prerequisite ? <CenteredMessage {...prerequisite} /> : children}
    </StackScreen>
  );
}
