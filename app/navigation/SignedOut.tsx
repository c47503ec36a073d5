import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { signedOutLinking } from './linking';
import { authScreens } from './screens';
import { containerProps, stackOf } from './shared';

const Stack = stackOf(authScreens);

export function SignedOut(): ReactElement {
  return (
    <NavigationContainer {...containerProps} linking={signedOutLinking}>
      <Stack />
    </NavigationContainer>
  );
}
