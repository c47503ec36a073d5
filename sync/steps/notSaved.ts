import { changesScale, idsNamedBy, rulesOf, subjectOf } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import type { ErrorCode } from '@/core/protocol/errors';
import { refusalOf } from '../copy/overlay';
import type { Copy } from '../copy/copy';
import { waitingAgain, type LeagueChange, type RefusedChange } from '../queue/queuedChange';
import type { Store } from '../store';

/** Refusals whose cause someone else can end. */
const CURABLE: readonly ErrorCode[] = [
  'not_found',
  'not_member',
  'tryout_draft',
  'tryout_closed',
  'unknown_scale',
];
/** These are repeated unasked only while a restored server is refilled. */
const CURABLE_AFTER_RESTORE: readonly ErrorCode[] = [
  ...CURABLE,
  'no_skills',
  'bad_status',
  'off_scale',
  'has_ratings',
  'limit_reached',
  'not_deleted',
];

/** Whether the device sends a refused change again by itself, once its cause has ended. */
function isCurable({ beforeRestore, problem, isHeld }: RefusedChange): boolean {
  return !isHeld && (beforeRestore ? CURABLE_AFTER_RESTORE : CURABLE).includes(problem.code);
}

/** Whether a refused change only waits for other devices to refill a restored server. */
export function awaitsOthers(refused: RefusedChange): boolean {
  return refused.beforeRestore !== undefined && isCurable(refused);
}

/** What has been erased never comes back, so sending it again cannot work. */
export const canGoAgain = (group: readonly RefusedChange[]): boolean =>
  group.some(({ problem }) => problem.code !== 'deleted');

/** What later changes may need of this one: its row, its scale or its status. */
function provides(change: LeagueChange): string[] {
  if (change.op === 'delete' || !('id' in change.payload)) return [];
  const { id } = change.payload;
  const setsStatus = change.entity === 'tryout' && change.payload.status;
  return [
    `row/${id}`,
    ...(changesScale(change) ? [`scale/${change.id}`] : []),
    ...(setsStatus ? [`status/${id}`] : []),
  ];
}

/** Which of those a change was refused for lacking. */
function lacks({ change, problem }: RefusedChange): string[] {
  switch (problem.code) {
    case 'not_found':
      return [change.leagueId, ...idsNamedBy(change)].map((id) => `row/${id}`);
    case 'unknown_scale':
      return 'scaleId' in change.payload ? [`scale/${change.payload.scaleId}`] : [];
    case 'tryout_draft':
    case 'tryout_closed':
    case 'bad_status':
      return [
        ...('athleteId' in change.payload ? [`row/${change.payload.athleteId}`] : []),
        ...idsNamedBy(change).map((id) => `status/${id}`),
      ];
    default:
      return [];
  }
}

/** Groups refused changes: those of one action, with those that were refused because they were. */
export function groupsOf(changes: readonly RefusedChange[]): RefusedChange[][] {
  const groups = new Set<RefusedChange[]>();
  const byName = new Map<string, RefusedChange[]>();
  for (const refused of changes) {
    const action = refused.action ? [`action/${refused.action}`] : [];
    const name = [...action, ...lacks(refused)].find((one) => byName.has(one));
    const group = name ? byName.get(name)! : [];
    group.push(refused);
    groups.add(group);
    for (const one of [...action, ...provides(refused.change)]) byName.set(one, group);
  }
  return [...groups];
}

export function requeue(store: Store, changes: readonly RefusedChange[]): void {
  store.queue.update(changes.map(waitingAgain));
  for (const leagueId of new Set(changes.map(({ change }) => change.leagueId))) {
    store.copy(leagueId).redraw();
  }
}

/** Whether a restore has undone the closing that refused a change. That is no reopening. */
function lacksClosing(state: LeagueState, { change, problem }: RefusedChange): boolean {
  return idsNamedBy(change).some((id) => {
    const row = state.row(id);
    const tryout = state.get('tryout', row && 'tryoutId' in row ? row.tryoutId : id);
    return tryout && (tryout.stamps.status?.[0] ?? 0) < (problem.closing ?? 0);
  });
}

/** Sends again the refused changes that the rules now allow, and those whose subject is erased, so that they show that reason. */
export function requeueCured(store: Store, { id, view }: Copy): void {
  const trial = view.state.layer();
  const cured = store.queue.in('refused', id).filter((refused) => {
    // The server may disagree, so each gets one try for each state of the league.
    if (!isCurable(refused) || store.retriedAt.get(refused.change.id) === view.cursor) return false;
    const code = refusalOf(trial, store.me, refused.change);
    return (code === undefined && !lacksClosing(trial, refused)) || code === 'deleted';
  });
  for (const { change } of cured) store.retriedAt.set(change.id, view.cursor);
  requeue(store, cured);
}

/** Drops the refused ratings and notes that a newer edit, from any device, has replaced. */
export function retireOutdated(store: Store, leagueId: string): void {
  const { view, isComplete } = store.copy(leagueId);
  const outdated = store.queue.in('refused', leagueId).filter(({ change, beforeRestore }) => {
    // What had been accepted must still stand if the newer edit is refused.
    if (!rulesOf(change).setsWholeValue || beforeRestore === 'accepted') return false;
    // An edit of the child's other records replaces nothing, since the merge can be undone.
    const editedAt = rulesOf(change).editedAt!(view.state, change.payload, store.me.userId);
    return (
      store.queue.about(subjectOf(change)).some((other) => other.change.id > change.id) ||
      // A copy from before a restore has stamps that the server would pull back.
      (isComplete && editedAt > Date.parse(change.payload.updatedAt))
    );
  });
  store.queue.update([], outdated);
}
