import type { ReactElement } from 'react';

import { HeroScreen } from '../components/HeroScreen';
import { Button } from '../components/ui/Button';
import { Notice } from '../components/ui/Notice';
import { TitleBlock } from '../components/ui/TitleBlock';
import { BrandHero } from '../features/signIn/BrandHero';
import { EmailForm } from '../features/signIn/EmailForm';
import { useSessionState } from '../hooks/session/useSession';
import type { ScreenProps } from '../navigation/routeParams';
import type { SignOutReason } from '../services/session/sessionLifecycle';

const SIGN_OUT_NOTICES: Partial<Record<SignOutReason, string>> = {
  revoked: 'This device was signed out. Sign in again to use Nearhand.',
  erased: "Nearhand's data was erased from this device by its owner.",
  accountDeleted: 'Your account and its data were deleted.',
};

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const session = useSessionState();
  const notice =
    session.status === 'signedOut' && session.reason ? SIGN_OUT_NOTICES[session.reason] : undefined;

  return (
    <HeroScreen
      hero={<BrandHero />}
      footer={
        <Button
          variant="link"
          label="Find my device from this phone"
          onPress={() => navigation.navigate('GuestSignIn')}
        />
      }
    >
      {notice !== undefined && <Notice text={notice} />}
      <TitleBlock title="Sign in" description="We'll e-mail you a six-digit code." />
      <EmailForm isGuest={false} />
    </HeroScreen>
  );
}
