import type { ReactElement } from 'react';

import { clearBrowserStorage } from '../phone/browserStorage';
import { getStorageNamespace } from './panelSettings';

interface PanelHeaderProps {
  phoneIndex: number;
  inboxUrl: string;
  onRestart: () => void;
}

export function PanelHeader({ phoneIndex, inboxUrl, onRestart }: PanelHeaderProps): ReactElement {
  function resetPhone(): void {
    clearBrowserStorage(getStorageNamespace(phoneIndex));
    location.reload();
  }

  return (
    <header>
      <h1>Preview phone {phoneIndex}</h1>
      <div className="panel-buttons">
        <button onClick={onRestart}>Restart</button>
        <button title="Removes this phone's data and settings" onClick={resetPhone}>
          Reset
        </button>
        <a href={`?phone=${phoneIndex + 1}`} target="_blank">
          Another phone
        </a>
        <a href={inboxUrl} target="_blank">
          Inbox
        </a>
      </div>
    </header>
  );
}
