import type { ClientRateLimitInfo, Store } from 'express-rate-limit';
import type { ClientSession } from 'mongoose';
import { AttemptCounter } from '@/server/models/AttemptCounter';
import { inBackground } from '@/server/utils/background';
import { fingerprint } from './secret';

/** The subject (an email, a user's id or a network) comes first, so that its counters can be found. */
export function counterKey(limitName: string, subject: string, ...details: string[]): string {
  return [fingerprint(subject), limitName, ...details.map(fingerprint)].join(':');
}

export async function forgetAttempts(subjects: string[], session: ClientSession): Promise<void> {
  const prefixes = subjects.map((subject) => new RegExp(`^${fingerprint(subject)}:`));
  await AttemptCounter.deleteMany({ _id: { $in: prefixes } }, { session });
}

/** Counters in MongoDB, so that a limit holds across API processes. */
export function attemptStore(windowMs: number): Store {
  return {
    async increment(key: string): Promise<ClientRateLimitInfo> {
      // MongoDB sweeps expired counters only once a minute, so one may still be here.
      const isLive = { $gt: ['$expiresAt', '$$NOW'] };
      const counted = {
        count: { $cond: [isLive, { $add: ['$count', 1] }, 1] },
        expiresAt: { $cond: [isLive, '$expiresAt', { $add: ['$$NOW', windowMs] }] },
      };
      const { count, expiresAt } = await AttemptCounter.findByIdAndUpdate(
        key,
        [{ $set: counted }],
        { upsert: true, returnDocument: 'after', updatePipeline: true },
      ).lean();
      return { totalHits: count, resetTime: expiresAt };
    },
    decrement(key: string): void {
      inBackground(
        AttemptCounter.updateOne({ _id: key, count: { $gt: 0 } }, { $inc: { count: -1 } }).exec(),
        'An attempt could not be taken off its counter.',
      );
    },
    async resetKey(key: string): Promise<void> {
      await AttemptCounter.deleteOne({ _id: key });
    },
  };
}
