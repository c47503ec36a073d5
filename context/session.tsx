import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import type { Client } from '@/sync/client';
import type { SessionKeeper, SessionState } from './sessionKeeper';

const KeeperContext = createContext<SessionKeeper | null>(null);

/** Only a screen that is drawn under it may use the client. */
export const ClientContext = createContext<Client | null>(null);

// Whether there is a connection is for the call itself to find out. Its input and answer, such as a
// password or the coaches' emails, are forgotten with its screen, and so leave no timer running.
const CALLS = { networkMode: 'always', retry: false, gcTime: 0 } as const;

export function SessionProvider({
  keeper,
  children,
}: PropsWithChildren<{ keeper: SessionKeeper }>): ReactElement {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: CALLS, mutations: CALLS } }),
  );
  // The next account must not see what the last one fetched.
  useEffect(() => keeper.changed.subscribe(() => queries.clear()), [keeper, queries]);

  return (
    <KeeperContext value={keeper}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </KeeperContext>
  );
}

export function useSessionKeeper(): SessionKeeper {
  const keeper = useContext(KeeperContext);
  if (!keeper) throw new Error('useSessionKeeper needs a SessionProvider above it.');
  return keeper;
}

export function useSessionState(): SessionState {
  const keeper = useSessionKeeper();
  return useSyncExternalStore(keeper.changed.subscribe, () => keeper.state);
}

/** The signed-in user's client. */
export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient works only on a signed-in screen.');
  return client;
}
