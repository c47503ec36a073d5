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

// Whether there is a connection is for the call itself to find out.
const ALWAYS_TRY = { networkMode: 'always', retry: false } as const;
// A finished call's input, such as a password or a roster, need not stay in memory.
const FORGET_AFTER = { ...ALWAYS_TRY, gcTime: 0 };

export function SessionProvider({
  keeper,
  children,
}: PropsWithChildren<{ keeper: SessionKeeper }>): ReactElement {
  const [queries] = useState(
    () => new QueryClient({ defaultOptions: { queries: ALWAYS_TRY, mutations: FORGET_AFTER } }),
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
