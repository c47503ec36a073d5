import { Refusal } from '@/core/errors';
import { evaluationPrefix } from '@/core/league/keys';
import { requireMember } from '@/core/league/members';
import type { EvaluationRow, TryoutRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { publicRatings } from '@/core/reading/entities';
import { DURABLE_READ, toRow } from '@/server/commit/documents';
import { beginningWith, loadLeague } from '@/server/commit/load';
import { leagueRows } from '@/server/models/LeagueRow';

const EVALUATIONS_PER_PIECE = 200;

async function* piecesOf(state: LeagueState, tryout: TryoutRow): AsyncGenerator<string> {
  const found = leagueRows().find(
    { leagueId: state.leagueId, _id: beginningWith(evaluationPrefix(tryout.id)) },
    { ...DURABLE_READ, batchSize: EVALUATIONS_PER_PIECE, hint: { _id: 1 } },
  );
  try {
    yield '{"ratings":[';
    let separator = '';
    while (await found.hasNext()) {
      const evaluations = found.readBufferedDocuments().map(toRow) as EvaluationRow[];
      const ratings = publicRatings(state, tryout, evaluations);
      if (ratings.length === 0) continue;
      yield separator + JSON.stringify(ratings).slice(1, -1);
      separator = ',';
    }
    yield ']}';
  } finally {
    await found.close();
  }
}

/** A tryout's ratings as JSON, in pieces: a large one's would take 100 MB to hold at once. */
export async function ratingsAsJson(
  leagueId: string,
  tryoutId: string,
  userId: string,
): Promise<AsyncIterable<string>> {
  const state = await loadLeague(leagueId, [{ userId, setup: true }]);
  requireMember(state, userId);
  const tryout = state.get('tryout', tryoutId);
  if (!tryout) throw new Refusal('not_found');
  return piecesOf(state, tryout);
}
