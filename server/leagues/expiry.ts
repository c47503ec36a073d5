import { eraseExpired } from '@/core/rules/erasing';
import { commitTo } from '@/server/commit/committer';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';
import { logFault } from '@/server/utils/log';

const ERASE_EVERY_MS = 60_000;
const ATHLETES_PER_COMMIT = 200;
const NOT_ERASED = 'Something deleted was not erased.';

const hint = { leagueId: 1, eraseAt: 1 };
const isDue = (): object => ({ eraseAt: { $gt: 0, $lte: Date.now() } });

async function eraseExpiredIn(leagueId: string): Promise<void> {
  const due = await leagueRows()
    .find({ ...isDue(), leagueId }, { hint, projection: { kind: 1 } })
    .toArray();
  const athleteIds = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? _id : []));
  // Anything else takes a whole tryout's ratings into its transaction, and so goes alone.
  const groups = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? [] : [[_id]]));
  while (athleteIds.length > 0) groups.push(athleteIds.splice(0, ATHLETES_PER_COMMIT));
  for (const erases of groups) {
    await commitTo(leagueId, { userId: '', erases }, ({ state, now }) =>
      eraseExpired(state, erases, now),
    ).catch((error: unknown) => logFault(NOT_ERASED, error));
  }
}

/** Erases what has been in Recently deleted for its full time. One fault stops no other erasure. */
export async function eraseAllExpired(): Promise<void> {
  for (const leagueId of await leagueRows().distinct('leagueId', isDue(), { hint })) {
    await eraseExpiredIn(leagueId).catch((error: unknown) => logFault(NOT_ERASED, error));
  }
}

/** Also finishes erasing any league whose erasure an outage cut short. Returns how to stop. */
export function keepErasing(): () => void {
  const erase = (): void => inBackground(resumeErasures().then(eraseAllExpired), NOT_ERASED);
  erase();
  const timer = setInterval(erase, ERASE_EVERY_MS);
  return () => clearInterval(timer);
}
