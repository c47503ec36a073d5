import type { mongo } from 'mongoose';
import { idsNamedBy } from '@/core/changes/change';
import { LoadedLeague } from '@/core/commit/loadedLeague';
import { queriesFor, type Needs } from '@/core/commit/needs';
import type { LeagueState } from '@/core/league/state';
import { BY_ID, BY_KIND, leagueRows, type RowDocument } from '@/server/models/LeagueRow';
import { DURABLE_READ, toRow } from './documents';

export function beginningWith(prefix: string): { $gt: string; $lt: string } {
  return { $gt: prefix, $lt: `${prefix}~` };
}

async function addRows(
  state: LeagueState,
  filter: mongo.Filter<RowDocument>,
  hint: mongo.Hint,
): Promise<void> {
  const options = { ...DURABLE_READ, hint, projection: { _id: 0, body: 1, ties: 1 } };
  const found = leagueRows().find({ ...filter, leagueId: state.leagueId }, options);
  for (const document of await found.toArray()) state.put(toRow(document));
}

/** The league of each of these entities that exists. */
export async function findLeagues(ids: readonly string[]): Promise<Map<string, string>> {
  if (ids.length === 0) return new Map();
  const found = leagueRows().find({ _id: { $in: ids } }, { projection: { leagueId: 1 } });
  return new Map((await found.toArray()).map(({ _id, leagueId }) => [_id, leagueId]));
}

/** The part of a league that is needed. */
export async function loadLeague(
  leagueId: string,
  allNeeds: readonly Needs[],
): Promise<LeagueState> {
  const state = new LoadedLeague(leagueId);
  for (const query of queriesFor(state, allNeeds)) {
    if ('ids' in query) await addRows(state, { _id: { $in: query.ids } }, BY_ID);
    else if ('kinds' in query) await addRows(state, { kind: { $in: query.kinds } }, BY_KIND);
    else
      await Promise.all(
        query.prefixes.map((prefix) => addRows(state, { _id: beginningWith(prefix) }, BY_ID)),
      );
  }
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
