import { rulesOf } from '@/core/changes/change';
import type { Needs } from '@/core/commit/needs';
import { usageElsewhere } from '@/core/commit/usage';
import { headKey } from '@/core/league/keys';
import type { Usage } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { leagueRows } from '@/server/models/LeagueRow';
import { User } from '@/server/models/User';
import { toRow } from './documents';

const REMEMBER_MS = 60_000;
const FEW_CHANGES = 20;

/** By league. A few ratings come many times a second, and go by the last reading. */
const remembered = new Map<string, Usage>();

/** What the league's owner stores in their other leagues. */
export async function readUsageElsewhere(
  state: LeagueState,
  allNeeds: readonly Needs[],
): Promise<Usage> {
  const { leagueId } = state;
  const ownerId = state.get('league', leagueId)?.ownerId;
  if (!ownerId) return {};
  const last = remembered.get(leagueId);
  const isJustRatings = ({ changes = [] }: Needs): boolean =>
    changes.length < FEW_CHANGES && changes.every((change) => rulesOf(change).onlyRow);
  if (last && allNeeds.every(isJustRatings)) return last;

  const owner = await User.findById(ownerId, 'leagueIds').lean();
  const ids = owner?.leagueIds.filter((id) => id !== leagueId) ?? [];
  const others = new Map(ids.map((id) => [id, new LeagueState(id)]));
  if (ids.length > 0) {
    const found = leagueRows().find(
      { leagueId: { $in: ids }, _id: { $in: [...ids, ...ids.map(headKey)] } },
      { hint: { _id: 1 } },
    );
    for (const document of await found.toArray())
      others.get(document.leagueId)!.put(toRow(document));
  }
  const usage = usageElsewhere(leagueId, ownerId, others.values());
  if (!remembered.has(leagueId)) setTimeout(() => remembered.delete(leagueId), REMEMBER_MS).unref();
  remembered.set(leagueId, usage);
  return usage;
}
