import { expirySteps, hasJumped } from '@/core/commit/expiry';
import { groupedBy } from '@/core/utils/lists';
import { commitTo } from '@/server/commit/committer';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';
import { logFault } from '@/server/utils/log';

const ERASE_EVERY_MS = 60_000;
const HOUR_MS = 60 * 60_000;
const NOT_ERASED = 'Something deleted was not erased.';

/** Erases what has been in Recently deleted for its full time. One fault stops no other erasure. */
export async function eraseAllExpired(): Promise<void> {
  const now = Date.now();
  const notSeenLately = { seenAt: { $not: { $gt: now - HOUR_MS, $lt: now + HOUR_MS } } };
  const filter = { eraseAt: { $gt: 0 }, $or: [notSeenLately, { eraseAt: { $lte: now } }] };
  const hint = { leagueId: 1, eraseAt: 1 };
  const projection = { leagueId: 1, kind: 1, eraseAt: 1, seenAt: 1 };
  const found = (await leagueRows().find(filter, { hint, projection }).toArray()).map(
    ({ _id, eraseAt = 0, seenAt = now, ...rest }) => ({ ...rest, id: _id, eraseAt, seenAt }),
  );
  for (const [leagueId, all] of groupedBy(found, (one) => one.leagueId)) {
    const steadyIds = all.flatMap((one) => (hasJumped(one, now) ? [] : one.id));
    await leagueRows().updateMany({ leagueId, _id: { $in: steadyIds } }, { $set: { seenAt: now } });
    for (const step of expirySteps(all, now))
      await commitTo(leagueId, ...step).catch((error: unknown) => logFault(NOT_ERASED, error));
  }
}

/** Also finishes erasing any league whose erasure an outage cut short. Returns how to stop. */
export function keepErasing(): () => void {
  const erase = (): void => inBackground(resumeErasures().then(eraseAllExpired), NOT_ERASED);
  erase();
  const timer = setInterval(erase, ERASE_EVERY_MS);
  return () => clearInterval(timer);
}
