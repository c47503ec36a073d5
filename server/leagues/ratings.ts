import { READING_KINDS } from '@/core/commit/needs';
import { Refusal } from '@/core/protocol/errors';
import { evaluationPrefix, splitEvaluationKey } from '@/core/league/keys';
import { requireMember } from '@/core/league/members';
import type { EvaluationRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { linkedRecords } from '@/core/reading/children';
import { publicRatings } from '@/core/reading/entities';
import { setupOf, type Setup } from '@/core/reading/setup';
import { DURABLE_READ, toRow } from '@/server/commit/documents';
import { beginningWith, loadLeague } from '@/server/commit/load';
import { leagueRows } from '@/server/models/LeagueRow';

const EVALUATIONS_PER_PIECE = 200;

/** A tryout's evaluations, some at a time. Those of merged athletes come together, at the end. */
async function* evaluationsOf(
  state: LeagueState,
  tryoutId: string,
  coachId?: string,
): AsyncGenerator<EvaluationRow[]> {
  const found = leagueRows().find(
    {
      leagueId: state.leagueId,
      _id: {
        ...beginningWith(evaluationPrefix(tryoutId)),
        ...(coachId && { $regex: `${coachId}$` }),
      },
      kind: 'evaluation',
    },
    { ...DURABLE_READ, batchSize: EVALUATIONS_PER_PIECE, hint: { _id: 1 } },
  );
  const [piece, merged]: [EvaluationRow[], EvaluationRow[]] = [[], []];
  for await (const document of found) {
    const isLinked = linkedRecords(state, splitEvaluationKey(document._id)[1]).length > 1;
    (isLinked ? merged : piece).push(toRow(document) as EvaluationRow);
    if (piece.length === EVALUATIONS_PER_PIECE) yield piece.splice(0);
  }
  yield [...piece, ...merged];
}

async function* piecesOf(
  state: LeagueState,
  setup: Setup,
  coachId?: string,
): AsyncGenerator<string> {
  yield '{"ratings":[';
  let separator = '';
  for await (const evaluations of evaluationsOf(state, setup.tryout.id, coachId)) {
    const ratings = publicRatings(state, setup, evaluations);
    if (ratings.length === 0) continue;
    yield separator + JSON.stringify(ratings).slice(1, -1);
    separator = ',';
  }
  yield ']}';
}

/** A tryout's ratings as JSON, in pieces: a large one's would take 100 MB to hold at once. */
export async function ratingsAsJson(
  leagueId: string,
  tryoutId: string,
  userId: string,
): Promise<AsyncIterable<string>> {
  const state = await loadLeague(leagueId, [{ userId, kinds: READING_KINDS }]);
  const role = requireMember(state, userId);
  const tryout = state.get('tryout', tryoutId);
  if (!tryout) throw new Refusal('not_found');
  if (tryout.deleted) throw new Refusal('deleted');
  const isPrivate = tryout.ownRatingsOnly && role !== 'owner';
  return piecesOf(state, setupOf(state, tryout), isPrivate ? userId : undefined);
}
