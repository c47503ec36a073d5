import { rulesOf } from '@/core/changes/change';
import type { Verdict } from '@/core/protocol/wire';
import { layOver, replacedAt } from '../copy/overlay';
import type { Copy } from '../copy/copy';
import type {
  QueuedChange,
  LeagueChange,
  RefusedChange,
  WaitingChange,
} from '../queue/queuedChange';
import type { Store } from '../store';
import type { Link } from './link';
import { awaitsOthers, retireOutdated } from './notSaved';

/** Whether a refusal leaves the coach nothing to review. */
function isMoot({ change, beforeRestore, problem: { code } }: RefusedChange): boolean {
  if (change.entity === 'refusal') return true;
  // A server that has had a walk-up for months no longer has its receipt.
  const isBack = change.entity === 'walkUp' && code === 'exists';
  return beforeRestore === 'accepted' && (code === 'deleted' || isBack);
}

function judged(
  queued: WaitingChange,
  verdict: Verdict,
  isAfterRestore: true | undefined,
): QueuedChange {
  const { label, action, beforeRestore, place } = queued;
  const { error, commit = '', updatedAt, closedAt } = verdict;
  // If it is ever sent again, it must carry the times that it was given.
  const given = { ...(updatedAt && { updatedAt }), ...(closedAt && { closedAt }) };
  const change =
    updatedAt || closedAt
      ? ({ ...queued.change, payload: { ...queued.change.payload, ...given } } as LeagueChange)
      : queued.change;
  if (error)
    return { state: 'refused', change, label, action, beforeRestore, place, problem: error };
  const sentWith = isAfterRestore && updatedAt && queued.change.payload.updatedAt;
  return { state: 'accepted', change, label, action, place, commit, isAfterRestore, sentWith };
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

/**
 * Moves each judged change to the accepted ones or to "Not saved". Returns false if the copy turns out
 * to have taken a page from before a restore while the push was on its way.
 */
export function fileVerdicts(link: Link, copy: Copy, verdicts: readonly Verdict[]): boolean {
  const { store } = link;
  const { queue } = store;
  queue.forgetReplaced(verdicts.map(({ id }) => id!));
  const isAfterRestore = store.restored.has(copy.id) || undefined;
  const filed = verdicts.flatMap((verdict) => {
    // Another tab may have filed its own verdict meanwhile.
    const queued = queue.get(verdict.id!);
    return queued?.state === 'waiting' ? judged(queued, verdict, isAfterRestore) : [];
  });

  for (const { state, change } of filed)
    if (state === 'accepted') store.clock.noteAccepted(Date.parse(change.payload.updatedAt));

  const refused = filed.filter((queued): queued is RefusedChange => queued.state === 'refused');
  queue.update(filed, refused.filter(isMoot));
  if (verdicts.some(({ error, updatedAt }) => error ?? updatedAt)) copy.redraw();
  else copy.lift(filed.filter((queued) => queued.state === 'accepted'));
  if (refused.length > 0) retireOutdated(store, copy.id);
  const news = refused.filter((queued) => queue.get(queued.change.id) && !awaitsOthers(queued));
  if (news.length > 0) link.notify({ type: 'refused', changes: news });
  if (!filed.some(({ state, change }) => state === 'accepted' && isMissing(store, copy, change)))
    return true;
  // At once, so that the rating never leaves the screen.
  copy.startOver();
  copy.redraw();
  return false;
}
