import { randomInt } from 'node:crypto';
import mongoose from 'mongoose';
import type * as account from '@/core/accounts/account';
import { makeCode, normalizeCode } from '@/core/accounts/codes';
import { Refusal } from '@/core/protocol/errors';
import { ResetCode } from '@/server/models/ResetCode';
import { User } from '@/server/models/User';
import type { Letter } from '@/server/utils/mailer';
import { admit } from './accounts';
import { forgetAttempts } from './attempts';
import { hashPassword } from './passwords';
import { forgetCallers } from './recentCallers';
import { fingerprint } from './secret';
import { endAllSessions } from './sessions';

const CODE_MINUTES = 30;
const TRIES = 5;

function hashCode(email: string, code: string): string {
  return fingerprint(`${email} ${normalizeCode(code)}`);
}

/**
 * Replaces the address's code, and returns the letter to send if it has an account.
 * An unknown address gets a code too, which nobody sees, so that both take equally long.
 */
export async function issueResetCode(email: string, requestId = ''): Promise<Letter | undefined> {
  const _id = fingerprint(email);
  // A repeat must not cancel the code that is on its way.
  if (requestId && (await ResetCode.exists({ _id, requestId, triesLeft: TRIES }))) return undefined;
  const code = makeCode(randomInt);
  await ResetCode.updateOne(
    { _id },
    {
      requestId,
      codeHash: hashCode(email, code),
      triesLeft: TRIES,
      expiresAt: new Date(Date.now() + CODE_MINUTES * 60_000),
    },
    { upsert: true },
  );
  if (!(await User.exists({ email }))) return undefined;
  return {
    to: email,
    subject: 'Your Youth Sports Tryout reset code',
    text: [
      `Your code is ${code}`,
      '',
      'Type it into the app with your new password.',
      `It works once, within ${CODE_MINUTES} minutes.`,
      '',
      'If you did not ask for it, do nothing: your password stays as it is.',
    ].join('\n'),
  };
}

/** Sets the password, ends every sign-in, lifts a lock-out, and signs in afresh. */
export async function resetPassword(fields: account.ResetFields): Promise<account.Session> {
  const { email } = fields;
  const _id = fingerprint(email);
  const codeHash = hashCode(email, fields.code);
  // The try is spent before the comparison, so that parallel guesses get no extra ones.
  const issued = await ResetCode.findOneAndUpdate(
    { _id, expiresAt: { $gt: new Date() } },
    { $inc: { triesLeft: -1 } },
  ).lean();
  const isRight = issued?.codeHash === codeHash;
  if (issued && issued.triesLeft <= (isRight ? 0 : 1)) {
    throw new Refusal(
      'bad_reset_code',
      `${TRIES} wrong tries have cancelled that code. Ask for another.`,
    );
  }
  if (!isRight) throw new Refusal('bad_reset_code');

  const passwordHash = await hashPassword(fields.password);
  const changed = await mongoose.connection.transaction(async (session) => {
    const { deletedCount } = await ResetCode.deleteOne({ _id, codeHash }, { session });
    const user = await User.findOneAndUpdate(
      { email },
      { passwordHash },
      { session, returnDocument: 'after' },
    ).lean();
    if (deletedCount === 0 || !user) throw new Refusal('bad_reset_code');
    await endAllSessions(user._id, session, { byReset: true });
    await forgetAttempts([email], session);
    return user;
  });
  forgetCallers();
  return admit(changed);
}
