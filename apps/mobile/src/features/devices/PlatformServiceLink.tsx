import type { Device } from '@nearhand/core';
import type { ReactElement } from 'react';

import { Row } from '../../components/ui/Row';
import { RowGroup } from '../../components/ui/RowGroup';
import { useOpenUrl } from '../../hooks/platform/useLinks';
import { getErrorMessage } from '../../lib/errors';
import { getPlatformService } from './deviceStatus';

interface PlatformServiceLinkProps {
  device: Device;
  action: 'lock' | 'erase';
}

/** Points to the platform's own service where Nearhand can lock or erase only itself. */
export function PlatformServiceLink({
  device: { capabilities, kind },
  action,
}: PlatformServiceLinkProps): ReactElement | null {
  const openUrl = useOpenUrl();
  const service = getPlatformService(capabilities);
  const coversWholeDevice =
    action === 'lock' ? capabilities.lock === 'screen' : capabilities.erase === 'factoryReset';
  if (!service || coversWholeDevice) {
    return null;
  }

  return (
    <RowGroup footnote={openUrl.error ? getErrorMessage(openUrl.error) : undefined}>
      <Row
        role="link"
        icon="open-outline"
        title={`Open ${service.name}`}
        subtitle={`To ${action} the whole ${kind}`}
        onPress={() => openUrl.mutate(service.url)}
      />
    </RowGroup>
  );
}
