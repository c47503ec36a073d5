import { problem, Refusal } from '../protocol/errors';
import { memberKey } from './keys';
import { addMember, roleOf, type Person } from './members';
import type { LeagueRow, Role } from './rows';
import { latestCommit, type LeagueState } from './state';

const DAY_MS = 24 * 60 * 60 * 1000;
const INVITE_MS = 7 * DAY_MS;

export interface Invite {
  code: string;
  leagueId: string;
  createdBy: string;
  expiresAt: string;
  revoked: boolean;
  /** The league's latest commit when it was made. */
  madeAfter?: number;
}

export function makeInvite(
  code: string,
  state: LeagueState,
  createdBy: string,
  now: number,
): Invite {
  const expiresAt = new Date(now + INVITE_MS).toISOString();
  const { leagueId } = state;
  return { code, leagueId, createdBy, expiresAt, revoked: false, madeAfter: latestCommit(state) };
}

/** An invite as answers give it. */
export const publicInvite = ({ madeAfter, ...invite }: Invite): Invite => invite;

export function isUsable(invite: Invite, now: number): boolean {
  const left = Date.parse(invite.expiresAt) - now;
  // One that was made under a clock that was ahead would outlast its week.
  return !invite.revoked && left > 0 && left <= INVITE_MS + DAY_MS;
}

/** The league that the invite opens to this user. */
function invitedLeague(state: LeagueState, invite: Invite, userId: string, now: number): LeagueRow {
  const league = state.get('league', state.leagueId);
  if (!league) throw new Refusal('unknown_code');
  const member = state.get('member', memberKey(state.leagueId, userId));
  // A removed coach still knows the old code, so only a newer one lets them back in.
  const predatesRemoval =
    member?.role === 'former' &&
    !member.hasLeft &&
    (member.leftAfter
      ? (invite.madeAfter ?? 0) <= member.leftAfter
      : Date.parse(invite.expiresAt) - INVITE_MS < member.since);
  if (!isUsable(invite, now)) {
    const why = problem('code_expired', invite.revoked ? 'This code was withdrawn.' : undefined);
    throw new Refusal(roleOf(state, userId) ? { ...why, leagueId: league.id } : why);
  }
  if (predatesRemoval)
    throw new Refusal('code_expired', 'This code is from before you were removed.');
  return league;
}

export interface InvitePreview {
  leagueName: string;
  /** These two, if the user is in the league already. */
  role?: Role;
  leagueId?: string;
}

export function previewOf(
  state: LeagueState,
  invite: Invite,
  userId: string,
  now: number,
): InvitePreview {
  const { id, name } = invitedLeague(state, invite, userId, now);
  const role = roleOf(state, userId);
  return { leagueName: name, role, leagueId: role && id };
}

export function joinLeague(state: LeagueState, invite: Invite, person: Person, now: number): void {
  invitedLeague(state, invite, person.userId, now);
  if (!roleOf(state, person.userId)) addMember(state, person, 'coach', now);
}
