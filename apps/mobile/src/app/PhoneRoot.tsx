import type { ReactElement } from 'react';

import { usePreferences } from '../hooks/account/usePreferences';
import { useResource } from '../hooks/useResource';
import { AccountNavigator } from '../navigation/AccountNavigator';
import { OnboardingScreen } from '../screens/OnboardingScreen';
import { ProfileSetupScreen } from '../screens/ProfileSetupScreen';

export function PhoneRoot(): ReactElement {
  const user = useResource('user').data;
  const { isOnboardingComplete } = usePreferences();

  if (user?.isProfileComplete === false) {
    return <ProfileSetupScreen />;
  }
  return isOnboardingComplete ? <AccountNavigator /> : <OnboardingScreen />;
}
