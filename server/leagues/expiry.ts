import { SETUP_KINDS } from '@/core/entities/entity';
import { byTimePassed, eraseExpired, followClock, type Watched } from '@/core/rules/erasing';
import { groupedBy } from '@/core/utils/lists';
import { commitTo } from '@/server/commit/committer';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';
import { logFault } from '@/server/utils/log';

const ERASE_EVERY_MS = 60_000;
const HOUR_MS = 60 * 60_000;
const ATHLETES_PER_COMMIT = 200;
const NOT_ERASED = 'Something deleted was not erased.';
const logNotErased = (error: unknown): void => logFault(NOT_ERASED, error);

const hint = { leagueId: 1, eraseAt: 1 };

type Found = Watched & { kind: string };

async function followClockIn(leagueId: string, jumped: Found[], now: number): Promise<void> {
  const kinds = [...SETUP_KINDS, 'athlete', 'tombstone'] as const;
  await commitTo(leagueId, { userId: '', kinds }, (commit) => {
    commit.doubtsClock = true;
    followClock(commit.state, jumped, now);
  });
}

async function eraseExpiredIn(leagueId: string, due: Found[]): Promise<void> {
  const athleteIds = due.flatMap(({ id, kind }) => (kind === 'athlete' ? id : []));
  // Anything else takes a whole tryout's ratings into its transaction, and so goes alone.
  const groups = due.flatMap(({ id, kind }) => (kind === 'athlete' ? [] : [[id]]));
  while (athleteIds.length > 0) groups.push(athleteIds.splice(0, ATHLETES_PER_COMMIT));
  for (const erases of groups) {
    await commitTo(leagueId, { userId: '', erases }, ({ state, now }) =>
      eraseExpired(state, erases, now),
    ).catch(logNotErased);
  }
}

/** Erases what has been in Recently deleted for its full time. One fault stops no other erasure. */
export async function eraseAllExpired(): Promise<void> {
  const now = Date.now();
  const notSeenLately = { seenAt: { $not: { $gt: now - HOUR_MS, $lt: now + HOUR_MS } } };
  const filter = { eraseAt: { $gt: 0 }, $or: [notSeenLately, { eraseAt: { $lte: now } }] };
  const projection = { leagueId: 1, kind: 1, eraseAt: 1, seenAt: 1 };
  const found = (await leagueRows().find(filter, { hint, projection }).toArray()).map(
    ({ _id, eraseAt = 0, seenAt = now, ...rest }) => ({ ...rest, id: _id, eraseAt, seenAt }),
  );
  for (const [leagueId, all] of groupedBy(found, (one) => one.leagueId)) {
    const { jumped, due, waiting } = byTimePassed(all, now);
    const seen = { leagueId, _id: { $in: [...due, ...waiting].map(({ id }) => id) } };
    await leagueRows().updateMany(seen, { $set: { seenAt: now } });
    if (jumped.length > 0) await followClockIn(leagueId, jumped, now).catch(logNotErased);
    await eraseExpiredIn(leagueId, due);
  }
}

/** Also finishes erasing any league whose erasure an outage cut short. Returns how to stop. */
export function keepErasing(): () => void {
  const erase = (): void => inBackground(resumeErasures().then(eraseAllExpired), NOT_ERASED);
  erase();
  const timer = setInterval(erase, ERASE_EVERY_MS);
  return () => clearInterval(timer);
}
