import { emailSchema, signInCodeSchema } from '@nearhand/core';
import type { ReactElement } from 'react';

import { EMAIL_INPUT_PROPS, SIGN_IN_CODE_INPUT_PROPS } from '../../components/ui/inputPresets';
import { WatchPage } from '../../features/watch/WatchPage';
import { WatchPrompt } from '../../features/watch/WatchPrompt';
import { useRequestCode, useSignIn } from '../../hooks/session/useSession';

export function WatchSignInScreen(): ReactElement {
  const requestCode = useRequestCode();
  const signIn = useSignIn(requestCode.variables ?? '', false);

  return requestCode.isSuccess ? (
    <WatchPage key="code" title="Enter code" onBack={requestCode.reset}>
      <WatchPrompt
        label="Six-digit code"
        schema={signInCodeSchema}
        inputProps={SIGN_IN_CODE_INPUT_PROPS}
        submitLabel="Sign in"
        mutation={signIn}
      />
    </WatchPage>
  ) : (
    <WatchPage key="email" title="Nearhand" description="Sign in with your e-mail.">
      <WatchPrompt
        label="E-mail"
        schema={emailSchema}
        inputProps={EMAIL_INPUT_PROPS}
        submitLabel="Send code"
        mutation={requestCode}
      />
    </WatchPage>
  );
}
