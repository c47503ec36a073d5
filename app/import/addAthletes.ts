import type { AthleteFields } from '@/core/athlete';
import type { Job } from '@/core/job';
import type { Client } from '@/sync/client';

const SLICE = 250;

/**
 * Queues the athletes in the file's order. Cut off, it has added the file's first rows, which the
 * next plan skips as duplicates.
 */
export function* addAthletes(
  client: Client,
  leagueId: string,
  athletes: readonly AthleteFields[],
): Job<void> {
  for (let done = 0; done < athletes.length; done += SLICE) {
    yield { done, total: athletes.length };
    client.submit(
      leagueId,
      athletes.slice(done, done + SLICE).map((fields) => ({
        entity: 'athlete',
        op: 'upsert',
        payload: { id: client.newId(), leagueId, ...fields },
      })),
    );
  }
}
