import type { ReactElement } from 'react';

import type { RowProps } from '../../components/ui/Row';
import { showErrorToast } from '../../components/ui/toasts';
import { ToggleRow } from '../../components/ui/ToggleRow';
import { usePreferences, useSavePreferences } from '../../hooks/account/usePreferences';
import type { Preferences } from '../../services/preferences';

interface PreferenceRowProps extends Pick<RowProps, 'icon' | 'title' | 'subtitle'> {
  name: keyof Preferences;
}

export function PreferenceRow({ name, ...rowProps }: PreferenceRowProps): ReactElement {
  const isOn = usePreferences()[name];
  const savePreferences = useSavePreferences();

  return (
    <ToggleRow
      {...rowProps}
      isOn={isOn}
      onChange={(value) => savePreferences.mutate({ [name]: value }, { onError: showErrorToast })}
    />
  );
}
