import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import type { ClientSession } from 'mongoose';
import { SESSION_MS } from '@/core/accounts/account';
import {
  ACCOUNT_DELETED,
  problem,
  PASSWORD_RESET,
  Refusal,
  SIGNED_OUT,
} from '@/core/protocol/errors';
import { DeletedSession } from '@/server/models/DeletedSession';
import { Session } from '@/server/models/Session';
import { User, type UserRecord } from '@/server/models/User';
import { forgetCaller, recentCaller, type Caller } from './recentCallers';
import { secretKey } from './secret';

const RENEW_AFTER_MS = 24 * 60 * 60 * 1000;

export type { Caller };

/** The record outlasts the sign-in by years, so that a device can still be told to wipe itself. */
const nextExpiry = (): Date => new Date(Date.now() + 10 * SESSION_MS);

/** Returns the token of a new sign-in. */
export async function startSession({ _id: userId, passwordHash }: UserRecord): Promise<string> {
  const sessionId = randomUUID();
  await Session.create({ _id: sessionId, userId, usedAt: Date.now(), expiresAt: nextExpiry() });
  // A reset or deletion that ran while the password was being checked has missed this session.
  if (!(await User.exists({ _id: userId, passwordHash }))) {
    await endSession(sessionId);
    throw new Refusal('wrong_credentials');
  }
  return jwt.sign({}, secretKey(), { algorithm: 'HS256', jwtid: sessionId });
}

export async function endSession(sessionId: string): Promise<void> {
  const record = { bySignOut: true, expiresAt: nextExpiry() };
  await DeletedSession.updateOne({ _id: sessionId }, { $setOnInsert: record }, { upsert: true });
  await Session.deleteOne({ _id: sessionId });
  forgetCaller(sessionId);
}

/** Ends all of a user's sign-ins, with a record of why, so that each device wipes itself. */
export async function endAllSessions(
  userId: string,
  session: ClientSession,
  why: { byReset?: true } = {},
): Promise<void> {
  const ended = await Session.find({ userId }, 'expiresAt', { session }).lean();
  const records = ended.map((one) => ({ ...one, ...why }));
  await DeletedSession.deleteMany({ _id: { $in: ended.map(({ _id }) => _id) } }, { session });
  await DeletedSession.insertMany(records, { session });
  await Session.deleteMany({ userId }, { session });
}

function sessionIdIn(token: string): string {
  const key = secretKey();
  try {
    return (jwt.verify(token, key, { algorithms: ['HS256'] }) as jwt.JwtPayload).jti ?? '';
  } catch {
    throw new Refusal('unauthorized');
  }
}

async function callerIn(sessionId: string): Promise<Caller> {
  // Most requests pay for this read, so it skips Mongoose's query building.
  const session = await Session.collection.findOne({ _id: sessionId as never });
  const ended = !session && (await DeletedSession.findById(sessionId).lean());
  if (ended && ended.bySignOut) throw new Refusal(SIGNED_OUT);
  if (ended) throw new Refusal(ended.byReset ? PASSWORD_RESET : ACCOUNT_DELETED);
  if (!session) throw new Refusal('unauthorized');
  const usedAt = Math.min(session.usedAt ?? Infinity, session.expiresAt.getTime() - SESSION_MS);
  if (Date.now() >= usedAt + SESSION_MS)
    throw new Refusal({ ...problem('unauthorized'), unusedSince: usedAt + RENEW_AFTER_MS });
  if (Date.now() > usedAt + RENEW_AFTER_MS)
    await Session.updateOne({ _id: sessionId }, { usedAt: Date.now(), expiresAt: nextExpiry() });
  return { userId: session.userId, sessionId };
}

/** Refuses with `unauthorized` only when the token is at fault; a database failure passes through. */
export async function authenticate(token: string): Promise<Caller> {
  return callerIn(sessionIdIn(token));
}

/** The same, but a session that was found moments ago is not looked up again. */
export async function authenticateQuickly(token: string): Promise<Caller> {
  const sessionId = sessionIdIn(token);
  return recentCaller(sessionId, () => callerIn(sessionId));
}
