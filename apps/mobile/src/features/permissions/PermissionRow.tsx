import type { ReactElement } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { SheetRow } from '../../components/SheetRow';
import { StatusBadge, type StatusBadgeProps } from '../../components/ui/StatusBadge';
import { usePermissions, useResolvePermission } from '../../hooks/platform/usePermissions';
import type { PermissionName } from '../../platform/permissions';
import type { PermissionState } from '../../services/permissionService';
import { PERMISSION_TEXT } from './permissionText';

function getPermissionBadge(name: PermissionName, permissions: PermissionState): StatusBadgeProps {
  if (permissions[name] !== 'granted') {
    return { label: 'Off', tone: 'neutral' };
  }
  return name === 'location' && !permissions.isLocationPrecise
    ? { label: 'Approximate', tone: 'warning' }
    : { label: 'On', tone: 'success' };
}

export function PermissionRow({ name }: { name: PermissionName }): ReactElement {
  const permissions = usePermissions();
  const resolvePermission = useResolvePermission();
  const { icon, label, summary, title, explanation, actionLabel } = PERMISSION_TEXT[name];
  const needsLocationFirst = name === 'backgroundLocation' && permissions.location !== 'granted';

  return (
    <SheetRow
      icon={icon}
      title={label}
      subtitle={needsLocationFirst ? 'Allow location first' : summary}
      isDisabled={needsLocationFirst}
      trailing={<StatusBadge {...getPermissionBadge(name, permissions)} />}
      renderSheet={(closeSheet) => (
        <ConfirmationSheet
          title={title}
          description={explanation}
          confirmLabel={permissions[name] === 'undetermined' ? actionLabel : 'Open Settings'}
          isDestructive={false}
          mutation={resolvePermission}
          variables={name}
          onClose={closeSheet}
        />
      )}
    />
  );
}
