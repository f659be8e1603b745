import type { ReactElement } from 'react';

import { showErrorToast } from '../../components/ui/toasts';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { useSetFoundAlert } from '../../hooks/account/useAccountMutations';

interface FoundAlertRowProps {
  target: { id: string; notifyWhenFound: boolean };
}

export function FoundAlertRow({ target }: FoundAlertRowProps): ReactElement {
  const setFoundAlert = useSetFoundAlert();

  return (
    <ToggleRow
      icon="notifications-outline"
      title="Notify when found"
      isOn={setFoundAlert.isPending ? setFoundAlert.variables.body.enabled : target.notifyWhenFound}
      onChange={(enabled) =>
        setFoundAlert.mutate(
          { params: { targetId: target.id }, body: { enabled } },
          { onError: showErrorToast },
        )
      }
    />
  );
}
