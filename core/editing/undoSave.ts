import type { NewChange } from '../changes/change';
import {
  EVENT_FIELDS,
  SKILL_FIELDS,
  SKILL_WORDS,
  TRYOUT_FIELDS,
  TRYOUT_WORDS,
} from '../fields/setup';
import type { LeagueState } from '../league/state';
import { latestScaleChange } from '../reading/rescales';
import type { Setup } from '../reading/setup';
import { countOf, joinFacts } from '../text/phrases';
import { byId, idsOf } from './draft';
import { undoOf } from './rescales';

const PLAIN = Object.keys({ ...TRYOUT_FIELDS, ...EVENT_FIELDS, ...SKILL_FIELDS, eventId: true });
const WORDS = Object.keys({ ...TRYOUT_WORDS, ...SKILL_WORDS });

const upsert = (entity: 'tryout' | 'event' | 'skill', payload: object): NewChange =>
  ({ entity, op: 'upsert', payload }) as NewChange;

/** The changes that take back all of a save, which `state` now holds. */
export function undoOfSave(
  state: LeagueState,
  before: Setup,
  changes: readonly NewChange[],
): NewChange[] {
  const { tryout, labels, events, skills } = before;
  const olds = byId<{ id: string }>([
    { ...tryout, ...labels },
    ...events,
    ...skills.map((skill) => ({ ...skill, ...(!skill.isOnTryoutsScale && skill.labels) })),
  ]);
  // Scales go back first, so that the words and bands that follow land on the right steps.
  const scales: NewChange[] = [];
  const rest: NewChange[] = [];
  for (const { op, payload } of [...changes].reverse()) {
    const row = 'id' in payload ? state.row(payload.id) : undefined;
    if (row?.kind !== 'tryout' && row?.kind !== 'event' && row?.kind !== 'skill') continue;
    const { kind: entity, id } = row;
    const old = olds.get(id) as Record<string, unknown> | undefined;
    if (op === 'delete') rest.push(upsert(entity, { id, restore: true }));
    else if (!old) {
      if ('name' in payload) rest.push({ entity, op: 'delete', payload: { id, ratingsShown: 0 } });
    } else {
      const made =
        row.kind !== 'event' && 'ratingsShown' in payload && latestScaleChange(state, row);
      if (made) scales.push(undoOf(state, row, made).change);
      // The undo of a scale brings back the words that were sent with it.
      const fields = [...PLAIN, ...(made ? [] : WORDS)].filter((field) => field in payload);
      const values = fields.map((field) => [field, old[field] ?? null]);
      if (values.length > 0) rest.push(upsert(entity, { id, ...Object.fromEntries(values) }));
    }
  }
  const orders = [
    upsert('tryout', { id: tryout.id, eventOrder: idsOf(events) }),
    ...events.map((event) => upsert('event', { id: event.id, skillOrder: idsOf(event.skills) })),
  ];
  return [...scales, ...rest, ...orders];
}

/** What a save did that can reach ratings, in words. Empty if nothing. */
export function savedWords(before: Setup, changes: readonly NewChange[]): string {
  const olds = byId([...before.events, ...before.skills]);
  const payloads = changes.flatMap(({ op, payload }) => (op === 'upsert' ? payload : []));
  const deleted = changes.flatMap(({ op, payload }) =>
    op === 'delete' && 'id' in payload ? (olds.get(payload.id)?.name ?? []) : [],
  );
  const edits = before.tryout.status === 'draft' ? [] : payloads;
  const shown = edits.flatMap((edit) => ('ratingsShown' in edit ? (edit.ratingsShown ?? 0) : []));
  const cleared = shown.reduce((sum, count) => sum + count, 0);
  const isEdited = (field: string): boolean =>
    shown.length === 0 && edits.some((edit) => field in edit && 'id' in edit && olds.has(edit.id));
  return joinFacts(
    deleted.length > 0 &&
      `${deleted.length > 2 ? `${deleted.length} events and skills` : deleted.join(' and ')} deleted`,
    shown.length > 0 && 'Scale changed',
    isEdited('measure') && 'Measure changed',
    isEdited('choices') && 'Choices changed',
    cleared > 0 && `${countOf(cleared, 'rating')} cleared`,
  );
}
