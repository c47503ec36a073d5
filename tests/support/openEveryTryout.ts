import type { Client } from '@/sync/client';

/** Loads the other coaches' ratings, as opening each tryout's screen would. */
export function openEveryTryout(client: Client) {
  return Promise.all(
    client
      .leagues()
      .flatMap(({ state, copy }) => state.all('tryout').map(({ id }) => copy.open(id))),
  );
}
