import { Refusal } from '../protocol/errors';
import type { TryoutRow, TryoutStatus } from '../league/rows';
import { winsField, withEdits, withFields, withStamp } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { currentScale, skillsOfTryout } from '../reading/setup';
import { remove, restore } from '../rules/deleting';
import { find, findToUpsert, required, type Edit } from '../rules/edit';
import { reorder, requireOwnIds } from '../rules/order';
import { checkedScale, nextScale } from '../rules/rescale';
import { requireRoomFor } from '../rules/room';
import { withWords } from '../rules/words';
import { DEFAULT_SCALE, type Scale } from '../skills/scale';
import { SETUP_KINDS, type EntityRules, type PayloadIn, type Schemas } from './entity';

const schemas = (({
  z,
  restorable,
  removal,
  rescaling,
  tryoutFields,
  listOf,
  requiredText,
  uuid,
}) => ({
  upsert: restorable.extend({
    ...tryoutFields.partial().shape,
    ...rescaling,
    leagueId: uuid.optional(),
    status: z.enum(['draft', 'open', 'closed']).optional(),
    scaleMin: z.number().optional(),
    scaleMax: z.number().optional(),
    scaleStep: z.number().optional(),
    lowIsBest: z.boolean().optional(),
    eventOrder: listOf(uuid, LIMITS.eventsPerTryout).optional(),
    ageGroups: listOf(
      requiredText('Age group', LIMITS.ageGroup),
      LIMITS.ageGroupsPerTryout,
    ).nullish(),
    athleteIds: listOf(uuid, LIMITS.pickedAthletes).nullish(),
  }),
  delete: removal,
})) satisfies Schemas;

type Upsert = PayloadIn<typeof schemas, 'upsert'>;

const NEXT_STATUS: Record<TryoutStatus, TryoutStatus> = {
  draft: 'open',
  open: 'closed',
  closed: 'open',
};

const setsSteps = ({ scaleMin, scaleMax, scaleStep }: Upsert): boolean =>
  (scaleMin ?? scaleMax ?? scaleStep) !== undefined;

const setsScale = (payload: Upsert): boolean =>
  setsSteps(payload) || (payload.lowIsBest ?? payload.undoScale) !== undefined;

/** The scale that a payload asks for, with the parts that it leaves out taken from `fallback`. */
function askedScale(payload: Upsert, fallback: Scale): Scale {
  return checkedScale({
    min: payload.scaleMin ?? fallback.min,
    max: payload.scaleMax ?? fallback.max,
    step: payload.scaleStep ?? fallback.step,
    lowIsBest: payload.lowIsBest ?? fallback.lowIsBest,
  });
}

function withScale(edit: Edit, row: TryoutRow, payload: Upsert): TryoutRow {
  const field = setsSteps(payload) || payload.undoScale ? 'scale' : 'lowIsBest';
  const wins = winsField(row, field, edit.stamp);
  const asked = askedScale(payload, currentScale(row));
  const next = nextScale(edit, { tryout: row, asked, wins }, payload);
  const stamped = wins && !next?.leadsTo ? withStamp(row, field, edit.stamp) : row;
  return next ? { ...stamped, scales: [...row.scales, next] } : stamped;
}

function withStatus(edit: Edit, row: TryoutRow, status: TryoutStatus): TryoutRow {
  if (!winsField(row, 'status', edit.stamp)) return row;
  const stamped = withStamp(row, 'status', edit.stamp);
  if (status === row.status) return stamped;
  if (status !== NEXT_STATUS[row.status]) throw new Refusal('bad_status');
  if (status === 'closed') {
    const { closings = 0 } = find(edit, 'league', edit.state.leagueId);
    return { ...stamped, status, closedAt: edit.now, closing: closings + 1 };
  }
  if (skillsOfTryout(edit.state, row.id).length === 0) throw new Refusal('no_skills');
  return { ...stamped, status, closedAt: undefined, closing: undefined };
}

function newTryout(edit: Edit, payload: Upsert): TryoutRow {
  const { changeId, stamp } = edit;
  const scale = askedScale(payload, DEFAULT_SCALE);
  const created: TryoutRow = {
    kind: 'tryout',
    id: payload.id,
    name: required(payload.name, 'Name'),
    date: required(payload.date, 'Date'),
    status: 'draft',
    scales: [{ ...scale, id: changeId, at: stamp[0], earlierRatings: 'clear' }],
    slots: 0,
    stamps: { created: stamp },
  };
  requireRoomFor(edit.state, created);
  return created;
}

export const tryout: EntityRules<typeof schemas> = {
  schemas,
  writer: 'owner',
  parent: 'leagueId',
  key: ({ id }) => id,
  names: ({ leagueId, id, eventOrder = [] }: Upsert) => [leagueId, id, ...eventOrder],
  readsAll: () => SETUP_KINDS,
  readsRatings: (payload) => setsSteps(payload) && !payload.confirmScale,
  setsScale,

  prepare(state, payload: Upsert) {
    const row = payload.stepLabels && state.get('tryout', payload.id);
    return [row ? { ...payload, scaleId: currentScale(row).id } : payload];
  },

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, leagueId, status, eventOrder, stepLabels, wordsOnChips } = payload;
    if (payload.restore) return restore(edit, 'tryout', id);
    const { name, date, lowLabel, highLabel, total, ageGroups, athleteIds } = payload;
    const fields = { name, date, total, ageGroups, athleteIds };
    const words = { lowLabel, highLabel, stepLabels, wordsOnChips };
    if (leagueId) find(edit, 'league', leagueId);
    requireOwnIds(edit, eventOrder);

    const before = findToUpsert(edit, 'tryout', id, leagueId);
    if (!before) {
      return state.put(withFields(newTryout(edit, payload), { ...fields, ...words }));
    }

    let row = status ? withStatus(edit, before, status) : before;
    const setup = [...Object.values({ ...fields, ...words }), eventOrder, payload.lowIsBest];
    // An undo stays possible, since the ratings that call for it may arrive after the closing.
    const editsSetup = setsSteps(payload) || setup.some((value) => value !== undefined);
    if (editsSetup && before.status === 'closed' && row.status === 'closed') {
      throw new Refusal('tryout_closed');
    }
    if (setsScale(payload)) row = withScale(edit, row, payload);
    row = withWords(edit, withEdits(row, fields, stamp), row.scales, payload);
    state.put(row);
    if (eventOrder) reorder(edit, row, eventOrder);
    if (row.closing && !before.closing) {
      state.put({ ...find(edit, 'league', state.leagueId), closings: row.closing });
    }
  },

  delete: (edit, payload) => remove(edit, 'tryout', payload),
};
