import type { ReactElement } from 'react';

import { StackScreen } from '../components/StackScreen';
import { RowGroup } from '../components/ui/RowGroup';
import { PermissionRow } from '../features/permissions/PermissionRow';
import { PERMISSION_NAMES } from '../platform/permissions';

export function PermissionsScreen(): ReactElement {
  return (
    <StackScreen
      title="Permissions"
      description="Nearhand works without any of these. Each one adds a way to find things."
    >
      <RowGroup>
        {PERMISSION_NAMES.map((name) => (
          <PermissionRow key={name} name={name} />
        ))}
      </RowGroup>
    </StackScreen>
  );
}
