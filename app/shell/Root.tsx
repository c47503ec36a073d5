import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ClientContext, useSessionKeeper, useSessionState } from '@/context/session';
import { hideSplash } from '@/device/splash';
import { signedInLinking, signedOutLinking } from './linking';
import { authScreens, formScreens } from './screens';
import { containerProps, stackOf } from './stacks';
import { Tabs } from './Tabs';
import { TroubleScreen } from './TroubleScreen';
import { useSyncToasts } from './useSyncToasts';

/** Picks the screens for whoever is signed in. */
export function Root(): ReactElement | null {
  const keeper = useSessionKeeper();
  const state = useSessionState();
  const isReady = state.phase !== 'loading';
  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);
  switch (state.phase) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignedOut />;
    case 'signedIn':
      return (
        <ClientContext value={state.client}>
          <SignedIn key={state.client.user.id} />
        </ClientContext>
      );
    case 'unreadable':
      return (
        <TroubleScreen
          title="Cannot read this device’s data"
          message="Nothing has been erased. Unlock the device or close other apps, then try again."
          action="Try again"
          onAction={() => void keeper.restore()}
        />
      );
  }
}

const SignedInStack = stackOf({ Tabs: ['', Tabs], ...formScreens });

function SignedIn(): ReactElement {
  useSyncToasts();
  return (
    <NavigationContainer {...containerProps} linking={signedInLinking}>
      <SignedInStack />
    </NavigationContainer>
  );
}

const SignedOutStack = stackOf(authScreens);

function SignedOut(): ReactElement {
  return (
    <NavigationContainer {...containerProps} linking={signedOutLinking}>
      <SignedOutStack />
    </NavigationContainer>
  );
}
