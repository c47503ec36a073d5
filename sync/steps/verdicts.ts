import type { ErrorCode } from '@/core/errors';
import { commitOf } from '@/core/league/cursor';
import type { Verdict } from '@/core/wire';
import type { Replica } from '../copy/replica';
import type {
  QueuedChange,
  LeagueChange,
  RefusedChange,
  WaitingChange,
} from '../queue/queuedChange';
import type { Link } from './link';
import { awaitsOthers, retireOutdated } from './notSaved';

/** A change that had been accepted, and that these refuse after a restore, ended so before it too. */
const ALREADY_UNDONE: readonly ErrorCode[] = ['deleted'];

function judged(entry: WaitingChange, verdict: Verdict, now: number): QueuedChange {
  const { label, beforeRestore } = entry;
  const { error, commit, updatedAt } = verdict;
  // If it is ever sent again, it must carry the time that it was given, not a future one.
  const change = updatedAt
    ? ({ ...entry.change, payload: { ...entry.change.payload, updatedAt } } as LeagueChange)
    : entry.change;
  return error
    ? { state: 'refused', change, label, beforeRestore, problem: error }
    : { state: 'accepted', change, label, commit: commit!, acceptedAt: now };
}

/** Moves each judged change to the accepted ones or to "Not saved". */
export function fileVerdicts(
  link: Link,
  replica: Replica,
  verdicts: readonly Verdict[],
  serverTime: string,
): void {
  const { store } = link;
  const { queue } = store;
  queue.forgetReplaced(verdicts.map(({ id }) => id!));
  const now = Date.parse(serverTime);
  const entries = verdicts.flatMap((verdict) => {
    // Another tab may have filed its own verdict meanwhile.
    const entry = queue.get(verdict.id!);
    return entry?.state === 'waiting' ? judged(entry, verdict, now) : [];
  });

  const refused = entries.filter((entry): entry is RefusedChange => entry.state === 'refused');
  const undone = refused.filter(
    ({ beforeRestore, problem }) =>
      beforeRestore === 'accepted' && ALREADY_UNDONE.includes(problem.code),
  );
  queue.update(entries, undone);
  // No pull will lift a change off the copy if the copy already has its commit.
  const altersView = ({ error, updatedAt, commit }: Verdict): boolean =>
    Boolean(error ?? updatedAt) || commitOf(commit!) <= commitOf(replica.pullFrom);
  if (verdicts.some(altersView)) replica.redraw();
  if (refused.length === 0) return;
  retireOutdated(store, replica.id);
  const news = refused.filter((entry) => queue.get(entry.change.id) && !awaitsOthers(entry));
  if (news.length > 0) link.notify({ type: 'refused', entries: news });
}
