import { SETUP_KINDS } from '@/core/entities/entity';
import { eraseExpired, followClock } from '@/core/rules/erasing';
import { commitTo } from '@/server/commit/committer';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';
import { logFault } from '@/server/utils/log';

const ERASE_EVERY_MS = 60_000;
const HOUR_MS = 60 * 60_000;
/** A longer gap may be a wrong clock rather than a server that was off, so it is not counted. */
const LONGEST_GAP_MS = 48 * HOUR_MS;
const ATHLETES_PER_COMMIT = 200;
const NOT_ERASED = 'Something deleted was not erased.';
const logNotErased = (error: unknown): void => logFault(NOT_ERASED, error);

const hint = { leagueId: 1, eraseAt: 1 };
const IS_DELETED = { eraseAt: { $gt: 0 } };

/** Gives what was deleted the days that it had left before the clock jumped, either way. */
async function followClockIn(leagueId: string, jumped: object, now: number): Promise<void> {
  const found = await leagueRows()
    .find({ ...jumped, leagueId }, { hint, projection: { eraseAt: 1, seenAt: 1 } })
    .toArray();
  const kinds = [...SETUP_KINDS, 'athlete', 'tombstone'] as const;
  await commitTo(leagueId, { userId: '', kinds }, (commit) => {
    commit.doubtsClock = true;
    for (const { _id, eraseAt, seenAt } of found)
      followClock(commit.state, _id, eraseAt!, now - seenAt!);
  });
}

async function eraseExpiredIn(leagueId: string, isDue: object): Promise<void> {
  const due = await leagueRows()
    .find({ ...isDue, leagueId }, { hint, projection: { kind: 1 } })
    .toArray();
  const athleteIds = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? _id : []));
  // Anything else takes a whole tryout's ratings into its transaction, and so goes alone.
  const groups = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? [] : [[_id]]));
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
  const [from, to] = [now - LONGEST_GAP_MS, now + LONGEST_GAP_MS];
  const jumped = { ...IS_DELETED, $or: [{ seenAt: { $lt: from } }, { seenAt: { $gt: to } }] };
  const stale = { ...IS_DELETED, seenAt: { $not: { $gt: now - HOUR_MS } }, $nor: jumped.$or };
  const due = { eraseAt: { $gt: 0, $lte: now }, $nor: jumped.$or };

  await leagueRows().updateMany(stale, { $set: { seenAt: now } }, { hint });
  for (const leagueId of await leagueRows().distinct('leagueId', jumped, { hint }))
    await followClockIn(leagueId, jumped, now).catch(logNotErased);
  for (const leagueId of await leagueRows().distinct('leagueId', due, { hint }))
    await eraseExpiredIn(leagueId, due).catch(logNotErased);
}

/** Also finishes erasing any league whose erasure an outage cut short. Returns how to stop. */
export function keepErasing(): () => void {
  const erase = (): void => inBackground(resumeErasures().then(eraseAllExpired), NOT_ERASED);
  erase();
  const timer = setInterval(erase, ERASE_EVERY_MS);
  return () => clearInterval(timer);
}
