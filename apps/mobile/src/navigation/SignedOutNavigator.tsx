import type { ReactElement } from 'react';

import { GuestSignInScreen } from '../screens/GuestSignInScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { VerifyCodeScreen } from '../screens/VerifyCodeScreen';
import { Stack, StackNavigator } from './StackNavigator';

export function SignedOutNavigator(): ReactElement {
  return (
    <StackNavigator>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="GuestSignIn" component={GuestSignInScreen} />
      <Stack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </StackNavigator>
  );
}
