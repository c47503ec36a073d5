import { commitOf, START } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import { unpackPage } from '@/core/packing/messages';
import type { Gap, PullRequest } from '@/core/protocol/wire';
import { pullPath } from '@/sync/api/httpSync';
import type { SyncApi } from '@/sync/api/api';
import type { Call } from './apiCaller';

type Puller = Pick<SyncApi, 'pull'>;

export function pullThrough(call: Call): Puller {
  return { pull: async (id, request) => unpackPage(await call('GET', pullPath(id, request))) };
}

/** Every row that a league has gained since a cursor, old tryouts' ratings too, without a device. */
export async function pullWhole(
  { pull }: Puller,
  leagueId: string,
  after: string = START,
): Promise<{ rows: SharedRow[]; cursor: string }> {
  const pages: SharedRow[][] = [];
  const gaps: Gap[] = [];
  let request: PullRequest = { after };
  do {
    const { rows, cursor, resume, skipped = {}, filled } = await pull(leagueId, request);
    pages.push(rows);
    for (const part in skipped) gaps.push({ part, commit: commitOf(request.after), id: '' });
    if (filled?.id) gaps[0] = { ...gaps[0]!, id: filled.id };
    else if (filled) gaps.shift();
    request = resume ? { after: request.after, resume } : { after: cursor, fill: gaps[0] };
  } while (request.resume ?? request.fill);
  return { rows: pages.flat(), cursor: request.after };
}
