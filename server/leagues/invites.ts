import { randomInt } from 'node:crypto';
import { makeCode, normalizeCode } from '@/core/accounts/codes';
import { Refusal } from '@/core/protocol/errors';
import { isUsable, makeInvite, publicInvite, type Invite } from '@/core/league/invites';
import type { LeagueState } from '@/core/league/state';
import { LIMITS } from '@/core/fields/limits';
import { Invite as Invites, type InviteRecord } from '@/server/models/Invite';

function toInvite({ _id, expiresAt, requestId, ...rest }: InviteRecord): Invite {
  return { code: _id, ...rest, expiresAt: expiresAt.toISOString() };
}

export async function createInvite(
  state: LeagueState,
  userId: string,
  requestId?: string,
): Promise<Invite> {
  const { leagueId } = state;
  const earlier = requestId && (await Invites.findOne({ leagueId, requestId }).lean());
  if (earlier) return publicInvite(toInvite(earlier));
  const invite = makeInvite(makeCode(randomInt), state, userId, Date.now());
  const { code, ...rest } = invite;
  await Invites.create({ _id: code, ...rest, requestId, expiresAt: new Date(invite.expiresAt) });
  const old = await Invites.find({ leagueId }, '_id').sort('-expiresAt').skip(LIMITS.invitesKept);
  if (old.length > 0) await Invites.deleteMany({ _id: { $in: old.map(({ _id }) => _id) } });
  return publicInvite(invite);
}

export async function findInvite(typed: string): Promise<Invite> {
  const record = await Invites.findById(normalizeCode(typed)).lean();
  if (!record) throw new Refusal('unknown_code');
  return toInvite(record);
}

export async function usableInvites(leagueId: string): Promise<Invite[]> {
  const records = await Invites.find({ leagueId }).sort('expiresAt').lean();
  return records
    .map(toInvite)
    .filter((invite) => isUsable(invite, Date.now()))
    .map(publicInvite);
}

export async function revokeInvite(leagueId: string, typed: string): Promise<void> {
  const filter = { _id: normalizeCode(typed), leagueId };
  const { matchedCount } = await Invites.updateOne(filter, { revoked: true });
  if (matchedCount === 0) throw new Refusal('unknown_code');
}
