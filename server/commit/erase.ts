import { headKey } from '@/core/league/keys';
import { Invite } from '@/server/models/Invite';
import { leagueRows } from '@/server/models/LeagueRow';

/** Removes all of a deleted league but its tombstone. It is too much for the deleting transaction. */
export async function eraseLeague(leagueId: string): Promise<void> {
  const head = headKey(leagueId);
  await leagueRows().deleteMany({ leagueId, _id: { $nin: [leagueId, head] } });
  await Invite.deleteMany({ leagueId });
  await leagueRows().updateOne({ _id: head, leagueId }, { $unset: { erasing: '', news: '' } });
}

/** Finishes each erasure that a crash or an outage cut short. */
export async function resumeErasures(): Promise<void> {
  const unfinished = leagueRows().find({ erasing: true }, { hint: { leagueId: 1, erasing: 1 } });
  for (const { leagueId } of await unfinished.toArray()) await eraseLeague(leagueId);
}
