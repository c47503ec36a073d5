import { eraseExpired } from '@/core/rules/erasing';
import { commitTo } from '@/server/commit/committer';
import { resumeErasures } from '@/server/commit/erase';
import { leagueRows } from '@/server/models/LeagueRow';
import { inBackground } from '@/server/utils/background';

const ERASE_EVERY_MS = 60_000;
const ATHLETES_PER_COMMIT = 200;

/** Erases what has been in Recently deleted for its full time. */
export async function eraseAllExpired(): Promise<void> {
  const filter = { eraseAt: { $gt: 0, $lte: Date.now() } };
  const options = { hint: { leagueId: 1, eraseAt: 1 }, projection: { kind: 1 } };
  for (const leagueId of await leagueRows().distinct('leagueId', filter, { hint: options.hint })) {
    const due = await leagueRows()
      .find({ ...filter, leagueId }, options)
      .toArray();
    const athleteIds = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? _id : []));
    // Anything else takes a whole tryout's ratings into its transaction, and so goes alone.
    const groups = due.flatMap(({ _id, kind }) => (kind === 'athlete' ? [] : [[_id]]));
    while (athleteIds.length > 0) groups.push(athleteIds.splice(0, ATHLETES_PER_COMMIT));
    for (const erases of groups) {
      await commitTo(leagueId, { userId: '', erases }, ({ state, now }) =>
        eraseExpired(state, erases, now),
      );
    }
  }
}

/** Also finishes erasing any league whose erasure an outage cut short. Returns how to stop. */
export function keepErasing(): () => void {
  const erase = (): void =>
    inBackground(resumeErasures().then(eraseAllExpired), 'Something deleted was not erased.');
  erase();
  const timer = setInterval(erase, ERASE_EVERY_MS);
  return () => clearInterval(timer);
}
