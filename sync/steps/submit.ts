import { rulesOf, subjectOf, type NewChange } from '@/core/changes/change';
import type { LeagueState } from '@/core/league/state';
import { problem } from '@/core/protocol/errors';
import { isoTime } from '@/core/reading/entities';
import { applyMine, replacedAt } from '../copy/overlay';
import type {
  QueuedChange,
  LeagueChange,
  RefusedChange,
  WaitingChange,
} from '../queue/queuedChange';
import { labelOf } from '../queue/label';
import type { Store } from '../store';

const WORD_PAUSE_MS = 2000;

function prepared(state: LeagueState, userId: string, change: NewChange): NewChange[] {
  const payloads = rulesOf(change).prepare?.(state, change.payload, userId);
  return payloads?.map((payload) => ({ ...change, payload }) as NewChange) ?? [change];
}

/** Later than what it replaces: on screen, or queued but hidden by an edit that may yet be refused. */
function stampFor(store: Store, state: LeagueState, newChange: NewChange, now: number): number {
  const queued = store.queue.about(subjectOf(newChange));
  const { tryoutId = '' } = newChange.payload as { tryoutId?: string };
  // Until my entries are back after a wipe, it may replace anything that the server has accepted.
  const isBlind =
    rulesOf(newChange).onlyRow && !store.copy(state.leagueId).tryouts.hasMine(tryoutId);
  const latest = queued.reduce(
    (most, { change }) => Math.max(most, Date.parse(change.payload.updatedAt)),
    Math.max(isBlind ? store.clock.peak() : 0, replacedAt(state, store.me, newChange)),
  );
  return Math.max(now, latest + 1);
}

function toChange(store: Store, state: LeagueState, made: NewChange, now: number): LeagueChange {
  const id = store.ids.next();
  const time = isoTime(stampFor(store, state, made, now));
  // A spread that adds fields gives each object its own shape in V8, which slows all later reads.
  const payload = Object.assign({}, made.payload, { updatedAt: time });
  const { entity, op } = made;
  return { id, entity, op, createdAt: time, leagueId: state.leagueId, payload } as LeagueChange;
}

/**
 * Whether a note only adds a letter to the word being typed, or takes a character back. Any other
 * text stays in the queue, since it may turn out to be the one that stood when the tryout closed.
 */
function continuesWord(
  { payload: before }: LeagueChange,
  { payload: after }: LeagueChange,
): boolean {
  if (!('text' in before && 'text' in after)) return false;
  if (Date.parse(after.updatedAt) - Date.parse(before.updatedAt) > WORD_PAUSE_MS) return false;
  const growth = after.text.length - before.text.length;
  const typed = after.text.split('').find((character, index) => character !== before.text[index]);
  return growth === -1 || (growth === 1 && !/[\s.,;:!?]/.test(typed!));
}

/** A newer edit retires a refused one, and a keystroke replaces a note that was never sent. */
function outdatedBy(store: Store, change: LeagueChange): QueuedChange[] {
  if (!rulesOf(change).setsWholeValue) return [];
  return store.queue
    .about(subjectOf(change))
    .filter(
      ({ state, change: earlier, beforeRestore }) =>
        (state === 'refused' && beforeRestore !== 'accepted') ||
        (store.unsentNotes.delete(earlier.id) && continuesWord(earlier, change)),
    );
}

/** Queues and shows every change, or none: it throws the first `Refusal` that the rules give. */
export function submit(
  store: Store,
  leagueId: string,
  newChanges: readonly NewChange[],
  action = newChanges.length > 1 ? store.ids.next() : undefined,
): void {
  const copy = store.copy(leagueId);
  const { view } = copy;
  const trial = view.state.layer();
  // All get one time, so that a closing cannot fall between a moved rating's clear and its new value.
  const now = store.clock.now();
  const waiting = newChanges.flatMap((made) =>
    prepared(trial, store.me.userId, made).map((newChange): WaitingChange => {
      const change = toChange(store, trial, newChange, now);
      const labelBefore = labelOf(view, trial, change);
      applyMine(trial, store.me, change);
      const label = labelBefore ?? labelOf(view, trial, change) ?? {};
      return { state: 'waiting', change, label, action };
    }),
  );

  const outdated = waiting.flatMap(({ change }) => outdatedBy(store, change));
  for (const { change } of waiting) if (change.entity === 'note') store.unsentNotes.add(change.id);
  store.queue.update(waiting, outdated);
  copy.show(trial.written());
}

/** Puts a rating for a closed tryout in Not saved, from where it is sent if the tryout reopens. */
export function setAside(store: Store, leagueId: string, tryoutId: string, made: NewChange): void {
  const { view } = store.copy(leagueId);
  const reopened = view.state.layer();
  reopened.put({ ...reopened.get('tryout', tryoutId)!, status: 'open', closedAt: undefined });
  for (const newChange of prepared(reopened, store.me.userId, made)) {
    const change = toChange(store, reopened, newChange, store.clock.now());
    const label = labelOf(view, reopened, change) ?? {};
    store.queue.update([{ state: 'refused', change, label, problem: problem('tryout_closed') }]);
  }
}

/** Drops refused changes. The server is told of ratings and notes, which the owner sees as missing. */
export function discard(store: Store, refused: readonly RefusedChange[]): void {
  store.queue.update([], refused);
  for (const { change, problem } of refused) {
    if (problem.code !== 'tryout_closed' || !store.copy(change.leagueId).view.role()) continue;
    if (change.entity !== 'rating' && change.entity !== 'note') continue;
    const { tryoutId, athleteId } = change.payload;
    const skill = change.entity === 'rating' && { skillId: change.payload.skillId };
    const payload = { tryoutId, athleteId, ...skill };
    submit(store, change.leagueId, [{ entity: 'refusal', op: 'delete', payload }]);
  }
}
