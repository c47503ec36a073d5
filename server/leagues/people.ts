import { Refusal } from '@/core/protocol/errors';
import { memberKey } from '@/core/league/keys';
import { renameMember, roleOf, withdrawAccount, type Person } from '@/core/league/members';
import { LeagueState } from '@/core/league/state';
import { leagueSummary, type LeagueSummary } from '@/core/reading/entities';
import { commitTo } from '@/server/commit/committer';
import { DURABLE_READ, toRow } from '@/server/commit/documents';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { User } from '@/server/models/User';

/** Only a new member's row holds a name, so other changes skip this read. */
export async function personOf(userId: string, needsName: boolean): Promise<Person> {
  if (!needsName) return { userId, displayName: '' };
  const user = await User.findById(userId, 'displayName leagueIds').lean();
  if (!user) throw new Refusal('unauthorized');
  return { userId, displayName: user.displayName, leagueCount: user.leagueIds.length };
}

async function summariesOf(ids: string[], userId: string): Promise<LeagueSummary[]> {
  if (ids.length === 0) return [];
  const states = new Map(ids.map((id) => [id, new LeagueState(id)]));
  const wanted = [
    { leagueId: { $in: ids }, kind: { $in: ['league', 'tryout'] as const } },
    { leagueId: { $in: ids }, _id: { $in: ids.map((id) => memberKey(id, userId)) } },
  ];
  for (const document of await leagueRows().find({ $or: wanted }, DURABLE_READ).toArray()) {
    states.get(document.leagueId)!.put(toRow(document));
  }
  return [...states.values()]
    .filter((state) => roleOf(state, userId))
    .map((state) => leagueSummary(state, userId));
}

/** With the user's name, by which their other devices learn that it was corrected. */
export async function listLeagues(
  userId: string,
): Promise<{ leagues: LeagueSummary[]; displayName?: string }> {
  const user = await User.findById(userId, 'displayName leagueIds').lean();
  const leagues = await summariesOf(user?.leagueIds ?? [], userId);
  return { leagues, displayName: user?.displayName };
}

/** The leagues that hold a user's name: those that they are in, and those that they have left. */
async function leaguesNaming(userId: string): Promise<string[]> {
  const { leagueIds = [], formerLeagueIds = [] } = (await User.findById(userId).lean()) ?? {};
  return [...leagueIds, ...formerLeagueIds];
}

/** Safe to repeat. */
export async function renameEverywhere(userId: string, displayName: string): Promise<void> {
  await User.updateOne({ _id: userId }, { displayName });
  for (const leagueId of await leaguesNaming(userId)) {
    await commitTo(leagueId, { userId, kinds: ['member'] }, ({ state }) =>
      renameMember(state, userId, displayName),
    );
  }
}

/** Deletes the leagues that a user owns, and takes their name out of the others. Safe to repeat. */
export async function leaveAllLeagues(userId: string): Promise<void> {
  for (const leagueId of await leaguesNaming(userId)) {
    await commitTo(leagueId, { userId, kinds: ['member'] }, ({ state, now }) =>
      withdrawAccount(state, userId, now),
    );
  }
  await resumeErasures();
}
