import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { CreateAccountScreen } from '../auth/CreateAccountScreen';
import { ResetPasswordScreen } from '../auth/ResetPasswordScreen';
import { SignInScreen } from '../auth/SignInScreen';
import type { AuthRoutes, Screens } from '../navigation/routes';
import { addresses, containerProps, pathsOf, stackOf } from './stacks';

const screens: Screens<AuthRoutes> = {
  SignIn: ['sign-in', SignInScreen],
  CreateAccount: ['create-account', CreateAccountScreen],
  ResetPassword: ['reset-password', ResetPasswordScreen],
};

const linking: LinkingOptions<AuthRoutes> = {
  ...addresses,
  config: { path: 'app', initialRouteName: 'SignIn', screens: pathsOf(screens) },
};

const Stack = stackOf(screens);

export function SignedOut(): ReactElement {
  return (
    <NavigationContainer {...containerProps} linking={linking}>
      <Stack />
    </NavigationContainer>
  );
}
