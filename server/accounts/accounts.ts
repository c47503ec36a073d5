import { randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import type * as account from '@/core/accounts/account';
import { Refusal } from '@/core/protocol/errors';
import { ResetCode } from '@/server/models/ResetCode';
import { User, type UserRecord } from '@/server/models/User';
import { isDuplicateKey } from '@/server/utils/databaseErrors';
import { forgetAttempts } from './attempts';
import { hashPassword, passwordMatches } from './passwords';
import { forgetCallers } from './recentCallers';
import { fingerprint } from './secret';
import { endAllSessions, startSession } from './sessions';

/** Deletes the leagues that the user owns and takes them out of the rest. Safe to repeat. */
export type LeaveAllLeagues = (userId: string) => Promise<void>;

function publicUser({ _id, email, displayName, createdAt }: UserRecord): account.User {
  return { id: _id, email, displayName, createdAt: createdAt.toISOString() };
}

export async function admit(user: UserRecord): Promise<account.Session> {
  return { token: await startSession(user), user: publicUser(user) };
}

export async function signUp(fields: account.SignUpFields): Promise<account.Session> {
  const user: UserRecord = {
    _id: randomUUID(),
    email: fields.email,
    displayName: fields.displayName,
    passwordHash: await hashPassword(fields.password),
    createdAt: new Date(),
    leagueIds: [],
  };
  await User.create(user).catch((error: unknown) => {
    throw isDuplicateKey(error) ? new Refusal('email_taken') : error;
  });
  return admit(user);
}

export async function signIn({ email, password }: account.SignInFields): Promise<account.Session> {
  const user = await User.findOne({ email }).lean();
  const matches = await passwordMatches(password, user?.passwordHash);
  if (!user || !matches) throw new Refusal('wrong_credentials');
  return admit(user);
}

export async function readAccount(userId: string): Promise<account.User> {
  const user = await User.findById(userId).lean();
  if (!user) throw new Refusal('unauthorized');
  return publicUser(user);
}

/** Returns false, erasing nothing, if another device has since made or joined a league. */
function erase({ _id: userId, email, leagueIds }: UserRecord): Promise<boolean> {
  return mongoose.connection.transaction(async (session) => {
    const { deletedCount } = await User.deleteOne(
      { _id: userId, leagueIds: { $not: { $elemMatch: { $nin: leagueIds } } } },
      { session },
    );
    if (deletedCount === 0) return false;
    await endAllSessions(userId, session);
    await ResetCode.deleteOne({ _id: fingerprint(email) }, { session });
    await forgetAttempts([email, userId], session);
    return true;
  });
}

/** The account goes last and all at once, so that after a crash its owner can still try again. */
export async function deleteAccount(userId: string, leave: LeaveAllLeagues): Promise<void> {
  const user = await User.findById(userId).lean();
  if (!user) return;
  await leave(userId);
  if (await erase(user)) forgetCallers();
  else await deleteAccount(userId, leave);
}
