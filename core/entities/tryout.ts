import { Refusal } from '../protocol/errors';
import { KEPT_FIELDS } from '../fields/athlete';
import { valuesOf } from '../fields/field';
import { TRYOUT_FIELDS, TRYOUT_SETTINGS, TRYOUT_WORDS } from '../fields/setup';
import { listKey, memberKey } from '../league/keys';
import { hasOwnList, rosterToKeep } from '../reading/athletes';
import { closedNow, isPastClosing, refusalByClosing } from '../rules/closing';
import type { ListLine, TryoutRow, TryoutStatus } from '../league/rows';
import { isLater, winsField, withEdits, withFields, withStamp } from '../league/stamps';
import { LIMITS } from '../fields/limits';
import { currentScale, skillsOfTryout } from '../reading/setup';
import { remove, restore } from '../rules/deleting';
import { find, findToUpsert, required, requireRoom, type Edit } from '../rules/edit';
import { reorder, requireOwnIds } from '../rules/order';
import { checkedScale, nextScale } from '../rules/rescale';
import { requireRoomFor } from '../rules/room';
import { withWords } from '../rules/words';
import { DEFAULT_SCALE, type Scale } from '../skills/scale';
import { scaleToName } from '../skills/scaleHistory';
import { SETUP_KINDS, type EntityRules, type PayloadIn, type Schemas } from './entity';

const plainFields = { ...TRYOUT_FIELDS, ...TRYOUT_SETTINGS };
const setupFields = { ...TRYOUT_FIELDS, ...TRYOUT_WORDS };
const fields = { ...setupFields, ...TRYOUT_SETTINGS };

const schemas = (({ z, restorable, removal, rescaling, schemaOf, listOf, uuid }) => ({
  upsert: restorable.extend({
    ...schemaOf(fields).partial().shape,
    ...rescaling,
    leagueId: uuid.optional(),
    status: z.enum(['draft', 'open', 'closed']).optional(),
    /** With a status that goes back to a restored server: the `closedAt` of its first verdict. */
    closedAt: z.number().positive().optional(),
    membersThen: listOf(uuid, LIMITS.entitiesPerLeague).optional(),
    /** With an opening that goes back: it needs no skill, since they may all have been erased. */
    wasOpen: z.literal(true).optional(),
    scaleMin: z.number().optional(),
    scaleMax: z.number().optional(),
    scaleStep: z.number().optional(),
    lowIsBest: z.boolean().optional(),
    eventOrder: listOf(uuid, LIMITS.eventsPerTryout).optional(),
    /** With a closing: the roster as it stood at the first, as far as the device knows. */
    list: listOf(
      schemaOf(KEPT_FIELDS).extend({ id: uuid, offRoster: z.boolean().optional() }),
      LIMITS.athletesKept,
    ).optional(),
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

function withStatus(edit: Edit, row: TryoutRow, status: TryoutStatus, wasOpen?: true): TryoutRow {
  if (!winsField(row, 'status', edit.stamp)) {
    // Had this reopening arrived first, the later closing would only now take effect.
    return status === 'open' && isPastClosing(edit, row) ? closedNow(edit, row) : row;
  }
  const stamped = withStamp(row, 'status', edit.stamp);
  if (status === row.status) return stamped;
  if (status !== NEXT_STATUS[row.status]) throw new Refusal('bad_status');
  if (status === 'closed') return closedNow(edit, stamped);
  if (!wasOpen && skillsOfTryout(edit.state, row.id).length === 0) throw new Refusal('no_skills');
  return { ...stamped, status, closedAt: undefined, membersThen: undefined };
}

/** A status that is given back keeps its first closing time, or what was too late would get in. */
function withFirstClosing(edit: Edit, before: TryoutRow, row: TryoutRow, sent: Upsert): TryoutRow {
  const { state, now } = edit;
  const givenBackClosedAt = Math.max(Math.min(sent.closedAt!, now), row.givenBackClosedAt ?? 0);
  // An overtaken one cannot shorten the time for which a later closing left the tryout open.
  const least = winsField(before, 'status', edit.stamp) ? 0 : (before.closedAt ?? 0);
  const closedAt = row.status === 'closed' ? Math.max(givenBackClosedAt, least) : undefined;
  const isKnown = (id: string): unknown => state.get('member', memberKey(state.leagueId, id));
  const named = closedAt === sent.closedAt && sent.membersThen?.every(isKnown) ? sent : undefined;
  const membersThen = (closedAt === before.closedAt ? before : named)?.membersThen;
  return { ...row, givenBackClosedAt, closedAt, membersThen };
}

/** The earliest closing gives the list, even if it arrives after a later one, or after a reopening. */
function keepList({ state, stamp }: Edit, row: TryoutRow, sent: Upsert['list']): void {
  if (row.status === 'draft' || (row.stamps.list && !isLater(row.stamps.list, stamp))) return;
  const athletes = (sent ?? rosterToKeep(state, stamp))
    .filter(({ id }) => !state.get('tombstone', id))
    .map(({ id, ...details }) => withFields<ListLine>({ id }, details));
  state.put({ kind: 'list', id: listKey(row.id), athletes });
  state.put(withStamp(row, 'list', stamp));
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
  fields,
  writer: 'owner',
  parent: 'leagueId',
  key: ({ id }) => id,
  names: ({ leagueId, id, eventOrder = [] }: Upsert) => [leagueId, id, ...eventOrder],
  readsAll: ({ status, list }: Upsert) =>
    status === 'closed'
      ? [...SETUP_KINDS, 'member', 'tombstone', ...(list ? [] : (['athlete', 'checkIn'] as const))]
      : [...SETUP_KINDS, 'member'],
  alsoReads: ({ id, status }: Upsert) => (status === 'closed' ? [listKey(id)] : []),
  readsRatings: (payload) => setsSteps(payload) && !payload.confirmScale,
  setsScale,

  prepare(state, payload: Upsert) {
    const row = state.get('tryout', payload.id);
    const scale = row && payload.stepLabels && { scaleId: scaleToName(row.scales).id };
    if (!row || payload.status !== 'closed') return [{ ...payload, ...scale }];
    if (hasOwnList(row)) {
      // A restored server may never hear of the first closing again.
      const list = state.get('list', listKey(row.id))?.athletes.slice();
      return [{ ...payload, ...scale, list }];
    }
    const all = rosterToKeep(state);
    const onRoster = all.filter(
      ({ id, offRoster }) => !offRoster && !state.get('athlete', id)!.deleted,
    );
    requireRoom(
      onRoster.length - 1,
      LIMITS.athletesKept,
      'To close a tryout, the roster',
      'athletes',
    );
    const onRosterFirst = [...new Set([...onRoster, ...all])];
    return [{ ...payload, ...scale, list: onRosterFirst.slice(0, LIMITS.athletesKept) }];
  },

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, leagueId, status, eventOrder } = payload;
    if (payload.restore) return restore(edit, 'tryout', id);
    if (leagueId) find(edit, 'league', leagueId);
    requireOwnIds(edit, eventOrder);
    if (payload.combine?.every(({ tryoutId }) => tryoutId !== id))
      throw new Refusal('invalid', 'A tryout must be among those that it combines.');

    const before = findToUpsert(edit, 'tryout', id, leagueId);
    if (!before) {
      return state.put(withFields(newTryout(edit, payload), valuesOf(fields, payload)));
    }

    let row = status ? withStatus(edit, before, status, payload.wasOpen) : before;
    if (status && payload.closedAt) row = withFirstClosing(edit, before, row, payload);
    const setup = [...Object.values(valuesOf(setupFields, payload)), eventOrder, payload.lowIsBest];
    // An undo stays possible, since the ratings that call for it may arrive after the closing.
    const editsSetup = setsSteps(payload) || setup.some((value) => value !== undefined);
    if (editsSetup && isPastClosing(edit, before) && row.status === 'closed') {
      throw refusalByClosing(before);
    }
    if (setsScale(payload)) row = withScale(edit, row, payload);
    row = withWords(
      edit,
      withEdits(row, valuesOf(plainFields, payload), stamp),
      row.scales,
      payload,
    );
    state.put(row);
    if (eventOrder) reorder(edit, row, eventOrder);
    // A closing that is given back without its list leaves that to a device that has it.
    if (status === 'closed' && (payload.list || !payload.closedAt))
      keepList(edit, state.get('tryout', id)!, payload.list);
  },

  delete: (edit, payload) => remove(edit, 'tryout', payload),
};
