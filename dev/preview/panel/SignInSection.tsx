import type { ReactElement } from 'react';

import type { PanelStatus } from '../../panelApi';
import { TEST_LOGINS } from '../../seed/samplePeople';
import { CopyRow } from './CopyRow';
import { PanelSection } from './PanelSection';

export function SignInSection({ codes }: Pick<PanelStatus, 'codes'>): ReactElement {
  const latestCode = codes.at(-1);

  return (
    <PanelSection title="Test logins" isInitiallyOpen>
      {TEST_LOGINS.map(({ email, description }) => (
        <CopyRow key={email} text={email} caption={description} />
      ))}
      <div className="panel-code" aria-live="polite">
        {latestCode === undefined ? (
          <small>The latest sign-in code appears here.</small>
        ) : (
          <CopyRow text={latestCode.code} caption={latestCode.email} />
        )}
      </div>
    </PanelSection>
  );
}
