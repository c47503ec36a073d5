import { problem, Refusal } from '../protocol/errors';
import { LIMITS } from '../fields/limits';
import { memberKey } from './keys';
import type { MemberRow, Role } from './rows';
import { latestCommit, type LeagueState } from './state';

export interface Person {
  userId: string;
  displayName: string;
  /** How many leagues they are in, where that is known. */
  leagueCount?: number;
}

export function roleOf(state: LeagueState, userId: string): Role | undefined {
  const role = state.get('member', memberKey(state.leagueId, userId))?.role;
  return role === 'former' ? undefined : role;
}

function requireLeague(state: LeagueState): void {
  const kind = state.row(state.leagueId)?.kind;
  if (kind !== 'league') throw new Refusal(kind === 'tombstone' ? 'deleted' : 'not_found');
}

export function requireMember(state: LeagueState, userId: string): Role {
  requireLeague(state);
  const role = roleOf(state, userId);
  if (role) return role;
  const { leftAfter } = state.get('member', memberKey(state.leagueId, userId)) ?? {};
  throw new Refusal({ ...problem('not_member'), leftAfter });
}

export function requireOwner(state: LeagueState, userId: string): void {
  if (requireMember(state, userId) !== 'owner') throw new Refusal('not_owner');
}

export function isCurrent(member: MemberRow): boolean {
  return member.role !== 'former';
}

export function currentMembers(state: LeagueState): MemberRow[] {
  return state.all('member').filter(isCurrent);
}

export function addMember(state: LeagueState, person: Person, role: Role, now: number): void {
  if (currentMembers(state).length >= LIMITS.membersPerLeague) {
    throw new Refusal('limit_reached', `A league has at most ${LIMITS.membersPerLeague} coaches.`);
  }
  const { userId, displayName, leagueCount = 0 } = person;
  if (leagueCount >= LIMITS.leaguesPerAccount) {
    const most = LIMITS.leaguesPerAccount;
    throw new Refusal('limit_reached', `An account is in at most ${most} leagues.`);
  }
  const id = memberKey(state.leagueId, userId);
  const { firstJoinedAt, leftAfter } = state.get('member', id) ?? {};
  state.put({
    kind: 'member',
    id,
    userId,
    role,
    displayName,
    since: now,
    firstJoinedAt,
    leftAfter,
  });
}

function retire(state: LeagueState, userId: string, now: number, hasLeft?: true): void {
  const member = state.get('member', memberKey(state.leagueId, userId))!;
  const firstJoinedAt = member.firstJoinedAt ?? member.since;
  const leftAfter = latestCommit(state);
  state.put({ ...member, role: 'former', since: now, firstJoinedAt, leftAfter, hasLeft });
}

export function removeMember(state: LeagueState, byId: string, userId: string, now: number): void {
  requireOwner(state, byId);
  const role = roleOf(state, userId);
  if (!role) throw new Refusal('not_found', 'That coach is not a member of this league.');
  if (role === 'owner') throw new Refusal('owner_stays');
  retire(state, userId, now);
}

export function leaveLeague(state: LeagueState, userId: string, now: number): void {
  if (requireMember(state, userId) === 'owner')
    throw new Refusal('owner_stays', 'The owner cannot leave the league, only delete it.');
  retire(state, userId, now, true);
}

export function renameMember(state: LeagueState, userId: string, displayName: string): void {
  const member = state.get('member', memberKey(state.leagueId, userId));
  if (member) state.put({ ...member, displayName });
}

export function deleteLeague(state: LeagueState, now: number): void {
  for (const member of currentMembers(state)) retire(state, member.userId, now);
  state.put({ kind: 'tombstone', id: state.leagueId });
}

/** What deleting an account does to one league: an owner's goes with them, and a coach's name does. */
export function withdrawAccount(state: LeagueState, userId: string, now: number): void {
  const role = roleOf(state, userId);
  if (role === 'owner') return deleteLeague(state, now);
  if (role === 'coach') retire(state, userId, now);
  const former = state.get('member', memberKey(state.leagueId, userId));
  if (former) state.put({ ...former, displayName: 'Former coach' });
}
