import { rulesOf } from '@/core/changes/change';
import type { Verdict } from '@/core/protocol/wire';
import { layOver, replacedAt } from '../copy/overlay';
import type { Copy } from '../copy/copy';
import type {
  AcceptedChange,
  QueuedChange,
  LeagueChange,
  RefusedChange,
  WaitingChange,
} from '../queue/queuedChange';
import type { Store } from '../store';
import type { Link } from './link';
import { awaitsOthers, retireOutdated } from './notSaved';

/** Whether a refusal leaves the coach nothing to review. */
function isMoot({ change, label, beforeRestore, problem: { code } }: RefusedChange): boolean {
  if (change.entity === 'refusal') return true;
  // The replay log keeps the delete of what was erased, but neither its name nor its creation.
  const wasErased = change.entity === 'athlete' && change.op === 'delete' && !label.name;
  return beforeRestore === 'accepted' && (code === 'deleted' || wasErased);
}

function judged(
  queued: WaitingChange,
  verdict: Verdict,
  accepted: Pick<AcceptedChange, 'acceptedAt' | 'isAfterRestore'>,
): QueuedChange {
  const { label, action, beforeRestore } = queued;
  const { error, commit, updatedAt, closedAt } = verdict;
  // If it is ever sent again, it must carry the times that it was given.
  const given = (updatedAt ?? closedAt) && {
    ...(updatedAt && { updatedAt }),
    ...(closedAt && { closedAt }),
  };
  const change = given
    ? ({ ...queued.change, payload: { ...queued.change.payload, ...given } } as LeagueChange)
    : queued.change;
  return error
    ? { state: 'refused', change, label, action, beforeRestore, problem: error }
    : { state: 'accepted', change, label, action, commit: commit!, ...accepted };
}

/** Whether the screen lacks an accepted rating or note for which it has a place. */
function isMissing({ me }: Store, { view }: Copy, change: LeagueChange): boolean {
  if (!rulesOf(change).setsWholeValue) return false;
  if (replacedAt(view.state, me, change) >= Date.parse(change.payload.updatedAt)) return false;
  const trial = view.state.layer();
  layOver(trial, me, [change]);
  return (
    trial.written().length > 0 &&
    view.copy.hasMine((change.payload as { tryoutId: string }).tryoutId)
  );
}

/** Moves each judged change to the accepted ones or to "Not saved". */
export function fileVerdicts(
  link: Link,
  copy: Copy,
  verdicts: readonly Verdict[],
  serverTime: string,
): void {
  const { store } = link;
  const { queue } = store;
  queue.forgetReplaced(verdicts.map(({ id }) => id!));
  const accepted = {
    acceptedAt: Date.parse(serverTime),
    isAfterRestore: store.restored.has(copy.id) || undefined,
  };
  const filed = verdicts.flatMap((verdict) => {
    // Another tab may have filed its own verdict meanwhile.
    const queued = queue.get(verdict.id!);
    return queued?.state === 'waiting' ? judged(queued, verdict, accepted) : [];
  });

  const refused = filed.filter((queued): queued is RefusedChange => queued.state === 'refused');
  queue.update(filed, refused.filter(isMoot));
  if (verdicts.some(({ error, updatedAt }) => error ?? updatedAt)) copy.redraw();
  else copy.lift(filed.filter((queued) => queued.state === 'accepted'));
  if (
    filed.some((queued) => queued.state === 'accepted' && isMissing(store, copy, queued.change))
  ) {
    // A page from before a restore came in while this push was on its way.
    copy.startOver();
    store.restored.add(copy.id);
    copy.redraw();
    link.markStale(copy.id);
  }
  if (refused.length === 0) return;
  retireOutdated(store, copy.id);
  const news = refused.filter((queued) => queue.get(queued.change.id) && !awaitsOthers(queued));
  if (news.length > 0) link.notify({ type: 'refused', changes: news });
}
