import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { lazy, type ReactElement } from 'react';
import { signedOutLinking } from './linking';
import type { AuthRoutes } from './routes';
import { containerProps, navigatorProps } from './shared';

const SignInScreen = lazy(async () => ({
  default: (await import('../auth/SignInScreen')).SignInScreen,
}));
const CreateAccountScreen = lazy(async () => ({
  default: (await import('../auth/CreateAccountScreen')).CreateAccountScreen,
}));
const ResetPasswordScreen = lazy(async () => ({
  default: (await import('../auth/ResetPasswordScreen')).ResetPasswordScreen,
}));

const Stack = createNativeStackNavigator<AuthRoutes>();

export function SignedOut(): ReactElement {
  return (
    <NavigationContainer {...containerProps} linking={signedOutLinking}>
      <Stack.Navigator {...navigatorProps}>
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
        <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
