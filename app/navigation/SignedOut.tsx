import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { lazyScreen } from './lazyScreen';
import { signedOutLinking } from './linking';
import type { AuthRoutes } from './routes';
import { containerProps, navigatorProps } from './shared';

const SignInScreen = lazyScreen(async () => (await import('../auth/SignInScreen')).SignInScreen);
const CreateAccountScreen = lazyScreen(
  async () => (await import('../auth/CreateAccountScreen')).CreateAccountScreen,
);
const ResetPasswordScreen = lazyScreen(
  async () => (await import('../auth/ResetPasswordScreen')).ResetPasswordScreen,
);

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
