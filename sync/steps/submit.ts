import { isScoring, subjectOf, type Intent } from '@/core/changes/change';
import { Refusal } from '@/core/errors';
import type { LeagueState } from '@/core/league/state';
import { isoTime } from '@/core/reading/entities';
import { currentScale } from '@/core/reading/setup';
import { whyNotOpen } from '@/core/rules/scoring';
import { applyMine, replacedAt } from '../copy/overlay';
import type { Entry, QueuedChange, WaitingEntry } from '../queue/entry';
import { labelOf } from '../queue/label';
import type { Store } from '../store';

/** A rating or note is entered only while its tryout is Open, and a rating names its scale. */
function withTryoutChecked(state: LeagueState, intent: Intent): Intent {
  const tryout = isScoring(intent) && state.get('tryout', intent.payload.tryoutId);
  if (!tryout) return intent;
  const notOpen = whyNotOpen(tryout);
  if (notOpen) throw new Refusal(notOpen);
  if (intent.entity !== 'rating' || intent.op !== 'upsert') return intent;
  return { ...intent, payload: { ...intent.payload, scaleId: currentScale(tryout).id } };
}

/** Later than what it replaces: on screen, or queued but hidden by an edit that may yet be refused. */
function stampFor(store: Store, state: LeagueState, intent: Intent): number {
  const queued = store.queue.about(subjectOf(intent));
  const latest = queued.reduce(
    (most, { change }) => Math.max(most, Date.parse(change.payload.updatedAt)),
    replacedAt(state, store.me, intent),
  );
  return Math.max(store.clock.now(), latest + 1);
}

function toChange(store: Store, state: LeagueState, intent: Intent): QueuedChange {
  const id = store.ids.next();
  const time = isoTime(stampFor(store, state, intent));
  // A spread that adds fields gives each object its own shape in V8, which slows all later reads.
  const payload = Object.assign({}, intent.payload, { updatedAt: time });
  const { entity, op } = intent;
  return { id, entity, op, createdAt: time, leagueId: state.leagueId, payload } as QueuedChange;
}

/** A newer edit retires a refused one, and a keystroke replaces a note that was never sent. */
function outdatedBy(store: Store, change: QueuedChange): Entry[] {
  if (!isScoring(change)) return [];
  return store.queue
    .about(subjectOf(change))
    .filter((entry) => entry.state === 'refused' || store.unsentNotes.delete(entry.change.id));
}

/** Queues and shows every intent, or none: it throws the first `Refusal` that the rules give. */
export function submit(store: Store, leagueId: string, intents: readonly Intent[]): void {
  const replica = store.replica(leagueId);
  const trial = replica.view.state.layer();
  const entries = intents.map((intent): WaitingEntry => {
    const change = toChange(store, trial, withTryoutChecked(trial, intent));
    const labelBefore = labelOf(trial, change);
    applyMine(trial, store.me, change);
    return { state: 'waiting', change, label: labelBefore ?? labelOf(trial, change) ?? {} };
  });

  const outdated = entries.flatMap(({ change }) => outdatedBy(store, change));
  for (const { change } of entries) if (change.entity === 'note') store.unsentNotes.add(change.id);
  store.queue.update(entries, outdated);
  replica.show(trial.written());
}
