import type { ReactElement } from 'react';

import { HeroScreen } from '../components/HeroScreen';
import { TitleBlock } from '../components/ui/TitleBlock';
import { CodeForm } from '../features/signIn/CodeForm';
import { IconHero } from '../features/signIn/IconHero';
import { useSignIn } from '../hooks/session/useSession';
import type { ScreenProps } from '../navigation/routeParams';

export function VerifyCodeScreen({ navigation, route }: ScreenProps<'VerifyCode'>): ReactElement {
  const { email, isGuest } = route.params;
  const signIn = useSignIn(email, isGuest);

  return (
    <HeroScreen hero={<IconHero icon="mail-open-outline" />} onBack={() => navigation.goBack()}>
      <TitleBlock
        title="Check your e-mail"
        description={`We sent a code to ${email}. It works for 10 minutes.`}
      />
      <CodeForm email={email} submitLabel="Sign in" verification={signIn} />
    </HeroScreen>
  );
}
