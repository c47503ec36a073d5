import type { mongo } from 'mongoose';
import { idsNamedBy } from '@/core/changes/change';
import { headKey } from '@/core/league/keys';
import { LeagueState } from '@/core/league/state';
import { leagueRows, type RowDocument } from '@/server/models/LeagueRow';
import { DURABLE_READ, toRow } from './documents';
import {
  idsNeeded,
  needsSetup,
  scoringReceiptsNeeded,
  evaluationPrefixesNeeded,
  type Needs,
} from './needs';

const SETUP_KINDS = ['member', 'tryout', 'event', 'skill'] as const;
const BY_ID = { _id: 1 } as const;

export function beginningWith(prefix: string): { $gt: string; $lt: string } {
  return { $gt: prefix, $lt: `${prefix}~` };
}

async function addRows(
  state: LeagueState,
  filter: mongo.Filter<RowDocument>,
  hint: mongo.Hint,
): Promise<void> {
  const options = { ...DURABLE_READ, hint, projection: { _id: 0, body: 1, origins: 1 } };
  const found = leagueRows().find({ ...filter, leagueId: state.leagueId }, options);
  for (const document of await found.toArray()) state.put(toRow(document));
}

/** The league of each of these entities that exists. */
export async function findLeagues(ids: readonly string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const found = leagueRows().find({ _id: { $in: ids } }, { projection: { leagueId: 1 } });
  return new Map((await found.toArray()).map(({ _id, leagueId }) => [_id, leagueId]));
}

/** The part of a league that is needed. The head is read first, so no row is older than it. */
export async function loadLeague(
  leagueId: string,
  allNeeds: readonly Needs[],
): Promise<LeagueState> {
  const state = new LeagueState(leagueId);
  const ids = new Set([headKey(leagueId), leagueId]);
  for (const needs of allNeeds) for (const id of idsNeeded(leagueId, needs)) ids.add(id);
  await addRows(state, { _id: { $in: [...ids] } }, BY_ID);
  const receiptIds = allNeeds.flatMap((needs) => scoringReceiptsNeeded(state, needs));
  if (receiptIds.length > 0) await addRows(state, { _id: { $in: receiptIds } }, BY_ID);
  if (!allNeeds.some(needsSetup)) return state;

  await addRows(state, { kind: { $in: SETUP_KINDS } }, { leagueId: 1, kind: 1 });
  await Promise.all(
    evaluationPrefixesNeeded(state, allNeeds).map((prefix) =>
      addRows(state, { _id: beginningWith(prefix) }, BY_ID),
    ),
  );
  return state;
}

/** Of the entities that the changes name, those that belong to another league. */
export async function findForeign(
  state: LeagueState,
  allNeeds: readonly Needs[],
): Promise<Set<string>> {
  const missing = new Set<string>();
  for (const { changes = [] } of allNeeds) {
    for (const change of changes) {
      for (const id of idsNamedBy(change)) if (!state.row(id)) missing.add(id);
    }
  }
  const leagues = await findLeagues([...missing]);
  return new Set([...leagues].flatMap(([id, leagueId]) => (leagueId === state.leagueId ? [] : id)));
}
