import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useSyncToasts } from '../shell/useSyncToasts';
import { signedInLinking } from './linking';
import { formScreens } from './screens';
import { containerProps, stackOf } from './shared';
import { Tabs } from './Tabs';

const Stack = stackOf({ Tabs: ['', Tabs], ...formScreens });

export function SignedIn(): ReactElement {
  useSyncToasts();
  return (
    <NavigationContainer {...containerProps} linking={signedInLinking}>
      <Stack />
    </NavigationContainer>
  );
}
