import type { Client } from '@/sync/client';
import type { LeagueChange } from '@/sync/queue/queuedChange';

/** The names of a change's league and tryout, while this device still has them. */
export function placeOf(client: Client, change: LeagueChange): [league?: string, tryout?: string] {
  const view = client.league(change.leagueId);
  const tryout =
    'athleteId' in change.payload ? view?.state.get('tryout', change.payload.tryoutId) : undefined;
  return [view?.league()?.name, tryout?.name];
}
