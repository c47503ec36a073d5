import { ATHLETE_FIELDS, KEPT_FIELDS } from '../fields/athlete';
import { namesOf, valuesOf } from '../fields/field';
import { LIMITS } from '../fields/limits';
import type { AthleteRow } from '../league/rows';
import { lastEditedAt, winsUnsetField, withEdits, withFields, withStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { Refusal } from '../protocol/errors';
import { linkedRecords, recordsOf, sameWalkUps } from '../reading/children';
import { remove, restore } from '../rules/deleting';
import { find, findToUpsert, required, requireRoom, type Edit } from '../rules/edit';
import { columnsOf, hasExtras, underHeadings } from '../rules/extraColumns';
import { joinNotes } from '../text/phrases';
import type { EntityRules, PayloadIn, Schemas } from './entity';

const schemas = (({ restorable, removal, schemaOf, uuid, columnsSeen }) => ({
  upsert: restorable.extend({
    ...schemaOf(ATHLETE_FIELDS).partial().shape,
    leagueId: uuid.optional(),
    mergedInto: uuid.nullish(),
    columnsSeen,
  }),
  delete: removal,
})) satisfies Schemas;

type Upsert = PayloadIn<typeof schemas, 'upsert'>;

/** The latest stamp on these records, or on any that are linked to them. */
export function linkedEditedAt(state: LeagueState, ids: (string | null | undefined)[]): number {
  return Math.max(
    0,
    ...ids.flatMap((id) => (id ? linkedRecords(state, id) : [])).map(lastEditedAt),
  );
}

/** Says that one record is another child's or, with `null`, takes that back. No rating moves. */
function withMerge(edit: Edit, row: AthleteRow, intoId: string | null): AthleteRow {
  if (intoId === row.id)
    throw new Refusal('invalid', 'An athlete cannot be merged into themselves.');
  if (intoId) {
    find(edit, 'athlete', intoId);
    const linked = new Set([row.id, intoId].flatMap((id) => linkedRecords(edit.state, id)));
    requireRoom(linked.size - 1, LIMITS.mergedAthletes, 'A merge', 'athletes');
  }
  if (!winsUnsetField(row, 'mergedInto', edit.stamp)) return row;
  return { ...withStamp(row, 'mergedInto', edit.stamp), mergedInto: intoId ?? undefined };
}

/** What an edit of a child must also do to their other records, or it would not show. */
function editsOfOthers(state: LeagueState, payload: Upsert): Upsert[] {
  const { id, restore: isRestore, notes, firstName, lastName } = payload;
  // Walk-ups whose names came to disagree would be two children.
  const walkUps = sameWalkUps(state, id).flatMap((other): Upsert[] => {
    if (isRestore) return other.deleted ? [{ id: other.id, restore: true }] : [];
    return [
      ...(firstName && other.firstName ? [{ id: other.id, firstName }] : []),
      ...(lastName && other.lastName ? [{ id: other.id, lastName }] : []),
    ];
  });
  // The form showed every record's notes as one text. Those still in it stay, for a separation.
  const isCut = (one: AthleteRow): boolean => joinNotes([notes ?? '', one.notes]) !== (notes ?? '');
  const noted = notes === undefined ? [] : recordsOf(state, id).filter(isCut);
  return [
    ...walkUps,
    ...noted.filter((other) => other.id !== id).map((other) => ({ id: other.id, notes: null })),
  ];
}

export const athlete: EntityRules<typeof schemas> = {
  schemas,
  fields: ATHLETE_FIELDS,
  writer: 'owner',
  parent: 'leagueId',
  key: ({ id }) => id,
  names: ({ leagueId, id, mergedInto }: Upsert) => [leagueId, id, mergedInto],
  readsAll: (payload) => ('mergedInto' in payload ? ['athlete'] : []),
  editedAt: (state, { id, mergedInto }: Upsert) => linkedEditedAt(state, [id, mergedInto]),
  prepare: (state, payload: Upsert) => [
    hasExtras(payload) || hasExtras(payload.imported)
      ? { ...payload, columnsSeen: columnsOf(state) }
      : payload,
    ...editsOfOthers(state, payload),
  ],

  upsert(edit, payload) {
    const { state, stamp } = edit;
    const { id, leagueId, mergedInto, columnsSeen = [] } = payload;
    if (payload.restore) return restore(edit, 'athlete', id);
    const fields = underHeadings(state, columnsSeen, valuesOf(ATHLETE_FIELDS, payload));
    if (fields.imported) fields.imported = underHeadings(state, columnsSeen, fields.imported);
    if (leagueId) find(edit, 'league', leagueId);

    const before = findToUpsert(edit, 'athlete', id, leagueId);
    if (!before) {
      const firstName = required(payload.firstName, 'First name');
      const lastName = required(payload.lastName, 'Last name');
      const stamps = { created: stamp };
      return state.put(
        withFields<AthleteRow>({ kind: 'athlete', id, firstName, lastName, stamps }, fields),
      );
    }
    let row = mergedInto === undefined ? before : withMerge(edit, before, mergedInto);
    row = withEdits(row, fields, stamp);
    const isFirstEdit = !row.asAdded && namesOf(KEPT_FIELDS).some((name) => row.stamps[name]);
    state.put(isFirstEdit ? { ...row, asAdded: valuesOf(KEPT_FIELDS, before) } : row);
  },

  delete: (edit, payload) => remove(edit, 'athlete', payload),
};
