import { rulesOf, subjectOf, type NewChange } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { isoTime } from '@/core/reading/entities';
import { applyMine, replacedAt } from '../copy/overlay';
import type { QueuedChange, LeagueChange, WaitingChange } from '../queue/queuedChange';
import { labelOf } from '../queue/label';
import type { Store } from '../store';

function prepared(state: LeagueState, userId: string, change: NewChange): NewChange[] {
  const payloads = rulesOf(change).prepare?.(state, change.payload, userId);
  return payloads?.map((payload) => ({ ...change, payload }) as NewChange) ?? [change];
}

/** Later than what it replaces: on screen, or queued but hidden by an edit that may yet be refused. */
function stampFor(store: Store, state: LeagueState, newChange: NewChange): number {
  const queued = store.queue.about(subjectOf(newChange));
  const latest = queued.reduce(
    (most, { change }) => Math.max(most, Date.parse(change.payload.updatedAt)),
    replacedAt(state, store.me, newChange),
  );
  return Math.max(store.clock.now(), latest + 1);
}

function toChange(store: Store, state: LeagueState, newChange: NewChange): LeagueChange {
  const id = store.ids.next();
  const time = isoTime(stampFor(store, state, newChange));
  // A spread that adds fields gives each object its own shape in V8, which slows all later reads.
  const payload = Object.assign({}, newChange.payload, { updatedAt: time });
  const { entity, op } = newChange;
  return { id, entity, op, createdAt: time, leagueId: state.leagueId, payload } as LeagueChange;
}

/** A newer edit retires a refused one, and a keystroke replaces a note that was never sent. */
function outdatedBy(store: Store, change: LeagueChange): QueuedChange[] {
  if (!rulesOf(change).setsWholeValue) return [];
  return store.queue
    .about(subjectOf(change))
    .filter((entry) => entry.state === 'refused' || store.unsentNotes.delete(entry.change.id));
}

/** Queues and shows every change, or none: it throws the first `Refusal` that the rules give. */
export function submit(store: Store, leagueId: string, newChanges: readonly NewChange[]): void {
  const replica = store.replica(leagueId);
  const trial = replica.view.state.layer();
  const entries = newChanges.flatMap((made) =>
    prepared(trial, store.me.userId, made).map((newChange): WaitingChange => {
      const change = toChange(store, trial, newChange);
      const labelBefore = labelOf(trial, change);
      applyMine(trial, store.me, change);
      return { state: 'waiting', change, label: labelBefore ?? labelOf(trial, change) ?? {} };
    }),
  );

  const outdated = entries.flatMap(({ change }) => outdatedBy(store, change));
  for (const { change } of entries) if (change.entity === 'note') store.unsentNotes.add(change.id);
  store.queue.update(entries, outdated);
  replica.show(trial.written());
}
