import { Refusal } from '../protocol/errors';
import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import { withEdits, withFields } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { valuesOf } from '../fields/field';
import { SKILL_FIELDS, SKILL_WORDS } from '../fields/setup';
import { skillsOf } from '../reading/setup';
import { findEditableTryout } from '../rules/closing';
import { remove, restore } from '../rules/deleting';
import { find, findToUpsert, required, type Edit } from '../rules/edit';
import { addLast, arrange, moveTo, positionAfter } from '../rules/order';
import { requireRoomFor } from '../rules/room';
import { withFirstScale, withSkillScale } from '../rules/skillScale';
import { withWords } from '../rules/words';
import { historyOf, scaleToName } from '../skills/scaleHistory';
import { SETUP_KINDS, type EntityRules, type PayloadIn, type Schemas } from './entity';

const schemas = (({ z, restorable, removal, rescaling, skillFields, uuid }) => ({
  upsert: restorable.extend({
    ...skillFields.partial().shape,
    ...rescaling,
    eventId: uuid.optional(),
    /** The tryout's scale that a measure's bands are for, if not today's. */
    bandsScaleId: uuid.optional(),
    position: z.int().min(0).optional(),
  }),
  delete: removal,
})) satisfies Schemas;

const fields = { ...SKILL_FIELDS, ...SKILL_WORDS };

type Upsert = PayloadIn<typeof schemas, 'upsert'>;

const setsScale = ({ kind, scale, undoScale }: Upsert): boolean =>
  scale !== undefined || (kind ?? undoScale) !== undefined;

/** An undo stays possible after the closing, when the ratings that call for it may arrive. */
const isJustUndo = (payload: Upsert): boolean =>
  payload.undoScale !== undefined &&
  Object.keys(payload).every((field) =>
    ['id', 'updatedAt', 'undoScale', 'scaleId', 'confirmScale', 'ratingsShown'].includes(field),
  );

/** Even choices that lose to a later edit were on some coach's screen. */
function withOffered(row: SkillRow, { choices }: Upsert, before?: SkillRow): SkillRow {
  if (choices === undefined) return row;
  const values = (choices ?? []).map(({ value }) => value);
  const earlier = (row.offered ?? []).filter((value) => !values.includes(value));
  const offered = [...earlier, ...values].slice(-LIMITS.choicesRemembered);
  const words = [before?.choices, row.removedChoices, choices].flatMap((list) => list ?? []);
  const removed = offered
    .filter((value) => !row.choices?.some((choice) => choice.value === value))
    .flatMap((value) => words.find((choice) => choice.value === value) ?? []);
  return { ...row, offered, removedChoices: removed.length > 0 ? removed : undefined };
}

function bandsScaleOf({ scales }: TryoutRow, sent: Upsert): string | undefined {
  return sent.measure?.bands && (sent.bandsScaleId ?? scaleToName(scales).id);
}

function createSkill(edit: Edit, tryout: TryoutRow, event: EventRow, payload: Upsert): void {
  const { state } = edit;
  const { id, name, measure, choices } = payload;
  const blank: SkillRow = {
    kind: 'skill',
    id,
    tryoutId: tryout.id,
    eventId: event.id,
    name: required(name, 'Skill name'),
    position: 0,
    weight: 1,
    slot: tryout.slots,
    bandsScaleId: bandsScaleOf(tryout, payload),
    stamps: { created: edit.stamp },
  };
  requireRoomFor(state, blank);
  const kind = payload.kind ?? (measure ? 'measure' : choices ? 'choice' : 'rating');
  const row = withFirstScale(edit, tryout, blank, { ...payload, kind });
  addLast(edit, event, withOffered(withFields(row, valuesOf(fields, payload)), payload));
  state.put({ ...tryout, slots: tryout.slots + 1 });
}

export const skill: EntityRules<typeof schemas> = {
  schemas,
  fields,
  writer: 'owner',
  parent: 'eventId',
  key: ({ id }) => id,
  names: ({ eventId, id }: Upsert) => [eventId, id],
  readsAll: () => SETUP_KINDS,
  readsRatings: (payload) => setsScale(payload) && !payload.undoScale,
  setsScale,

  prepare(state, made: Upsert) {
    const row = state.get('skill', made.id);
    const tryoutId = (row ?? state.get('event', made.eventId ?? ''))?.tryoutId;
    const tryout = state.get('tryout', tryoutId ?? '');
    const bandsScaleId = tryout && bandsScaleOf(tryout, made);
    const payload = bandsScaleId ? { ...made, bandsScaleId } : made;
    if (!tryout || !(payload.stepLabels || payload.rubric || setsScale(payload))) return [payload];
    // A skill that goes back to the tryout's scale means the one that this device shows.
    const seen = scaleToName(historyOf(tryout, setsScale(payload) ? undefined : row));
    return [{ ...payload, scaleId: seen.id }];
  },

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, eventId, position } = payload;
    if (payload.restore) return restore(edit, 'skill', id);
    // With no name it is a move, which must wait for its skill if a restored server lacks that.
    const before = findToUpsert(edit, 'skill', id, 'name' in payload ? eventId : undefined);
    const event = find(edit, 'event', required(eventId ?? before?.eventId, 'eventId'));
    const tryout = isJustUndo(payload)
      ? find(edit, 'tryout', event.tryoutId)
      : findEditableTryout(edit, event.tryoutId);
    if (!before) return createSkill(edit, tryout, event, payload);

    if (tryout.id !== before.tryoutId) {
      throw new Refusal('invalid', 'A skill cannot move to another tryout.');
    }
    let row = setsScale(payload) ? withSkillScale(edit, tryout, before, payload) : before;
    const bandsScaleId = bandsScaleOf(tryout, payload);
    row = withEdits(row, { ...valuesOf(SKILL_FIELDS, payload), eventId, bandsScaleId }, stamp);
    row = withWords(edit, withOffered(row, payload, before), historyOf(tryout, row), payload);
    if (row.eventId !== before.eventId)
      row = {
        ...row,
        position: positionAfter(skillsOf(state, event.id).at(-1)?.position ?? 0, row),
      };
    state.put(row);
    // The reorder that goes with a move may have arrived first.
    if (row.eventId !== before.eventId && event.order && !edit.expects)
      arrange(state, event, event.order);
    if (position !== undefined) moveTo(edit, find(edit, 'event', row.eventId), id, position);
  },

  delete: (edit, payload) => remove(edit, 'skill', payload),
};
