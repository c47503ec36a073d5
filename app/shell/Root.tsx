import { NavigationContainer } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { ClientContext, useClient, useSessionKeeper, useSessionState } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/text/phrases';
import { hideSplash } from '@/device/splash';
import { signedInLinking, signedOutLinking } from './linking';
import { authScreens, formScreens } from './screens';
import { containerProps, stackOf } from './stacks';
import { Tabs } from './Tabs';
import { TroubleScreen } from './TroubleScreen';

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

/** Tells the coach, on whatever screen, when the server refuses a change. */
function useSyncToasts(): void {
  const client = useClient();
  const toast = useToast();
  useEffect(
    () =>
      client.notices.subscribe(({ type }) => {
        if (type !== 'refused') return;
        // Each toast replaces the last, so it counts all of them, as the banner does.
        const refused = client.notSaved();
        const reasons = new Set(refused.map(({ problem }) => problem.message));
        const [reason] = reasons.size === 1 ? reasons : ['Review them to see why.'];
        toast(`${countOf(refused.length, 'change')} not saved. ${reason}`, 'error');
      }),
    [client, toast],
  );
}
