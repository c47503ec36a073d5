import { SETUP_KINDS } from '../entities/entity';
import type { DeletableRow, Row } from '../league/rows';
import { erasedAt } from '../reading/deleted';
import { erase } from '../rules/erasing';
import type { Commit } from './commit';
import type { Needs } from './needs';

/** A longer gap may be a wrong clock rather than a server that was off, so it is not counted. */
const LONGEST_GAP_MS = 48 * 60 * 60_000;
const ATHLETES_PER_COMMIT = 200;

/** Something deleted, with the time at which the server last looked at it. */
interface Watched {
  id: string;
  kind: string;
  eraseAt: number;
  seenAt: number;
}

type Step = [needs: Needs, work: (commit: Commit) => void];

/** Whether a write leaves a row deleted as it was. That is no look at it, or a jump would go unseen. */
export const staysDeleted = (before: Row | undefined, after: Row): boolean =>
  [before, after].every((row) => row && 'deleted' in row && row.deleted) &&
  erasedAt(before as DeletableRow) === erasedAt(after as DeletableRow);

export const hasJumped = ({ seenAt }: Watched, now: number): boolean =>
  Math.abs(now - seenAt) > LONGEST_GAP_MS;

/** Gives what was deleted the days that it had left before the clock jumped, either way. */
const followingClock = (jumped: Watched[], now: number): Step => [
  { userId: '', kinds: [...SETUP_KINDS, 'athlete', 'tombstone'] },
  (commit) => {
    const { state } = commit;
    commit.doubtsClock = true;
    for (const { id, eraseAt, seenAt } of jumped) {
      const row = state.row(id);
      if (row && 'deleted' in row && erasedAt(row) === eraseAt)
        state.put({ ...row, deleted: { ...row.deleted, at: row.deleted!.at + now - seenAt } });
    }
  },
];

/** One of them may have been restored meanwhile. */
const erasing = (erases: string[]): Step => [
  { userId: '', erases },
  ({ state, now }) => {
    for (const id of erases) {
      const row = state.row(id);
      if (row && 'deleted' in row && erasedAt(row) <= now) erase(state, row);
    }
  },
];

/** The commits that erase what has been in one league's Recently deleted for its full time. */
export function expirySteps(all: Watched[], now: number): Step[] {
  const jumped = all.filter((one) => hasJumped(one, now));
  const due = all.filter((one) => !hasJumped(one, now) && one.eraseAt <= now);
  const athleteIds = due.flatMap(({ id, kind }) => (kind === 'athlete' ? id : []));
  // Anything else takes a whole tryout's ratings into its transaction, and so goes alone.
  const groups = due.flatMap(({ id, kind }) => (kind === 'athlete' ? [] : [[id]]));
  while (athleteIds.length > 0) groups.push(athleteIds.splice(0, ATHLETES_PER_COMMIT));
  return [...(jumped.length > 0 ? [followingClock(jumped, now)] : []), ...groups.map(erasing)];
}
