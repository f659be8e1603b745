import type { ReactElement } from 'react';

import { HeroScreen } from '../components/HeroScreen';
import { TitleBlock } from '../components/ui/TitleBlock';
import { EmailForm } from '../features/signIn/EmailForm';
import { IconHero } from '../features/signIn/IconHero';
import type { ScreenProps } from '../navigation/routeParams';

export function GuestSignInScreen({ navigation }: ScreenProps<'GuestSignIn'>): ReactElement {
  return (
    <HeroScreen hero={<IconHero icon="search" />} onBack={() => navigation.goBack()}>
      <TitleBlock
        title="Find my device"
        description="Sign in as a guest for 15 minutes to locate, ring, lock or erase your devices. Nothing of yours stays on this phone."
      />
      <EmailForm isGuest />
    </HeroScreen>
  );
}
