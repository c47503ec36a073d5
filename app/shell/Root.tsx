import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { ClientContext, useSessionKeeper, useSessionState } from '@/context/session';
import { hideSplash } from '@/device/splash';
import { lazyScreen } from '../navigation/lazyScreen';
import { SignedOut } from './SignedOut';
import { TroubleScreen } from './TroubleScreen';

/** A first visit shows its form sooner without these screens. */
export const SignedIn = lazyScreen(async () => (await import('./SignedIn')).SignedIn);

const TROUBLES = {
  download: {
    title: 'No connection',
    message: 'The rest of the app has not arrived. Find a signal, then try again.',
  },
  storage: {
    title: 'Cannot read this device’s data',
    message: Platform.select({
      web: 'Nothing has been erased. Reload this page. If that does not help, let this site store data in the browser’s settings.',
      default: 'Nothing has been erased. Unlock the device or close other apps, then try again.',
    }),
  },
};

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
          {...TROUBLES[state.cause]}
          action="Try again"
          onAction={() => void keeper.restore()}
        />
      );
  }
}
