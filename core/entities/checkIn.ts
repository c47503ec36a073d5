import { KEPT_FIELDS } from '../fields/athlete';
import { field, valuesOf } from '../fields/field';
import { LIMITS } from '../fields/limits';
import { checkInKey } from '../league/keys';
import type { CheckIn } from '../league/rows';
import { byStamp } from '../league/stamps';
import { requireInTime } from '../rules/closing';
import { find, type Edit } from '../rules/edit';
import type { EntityRules, Schemas } from './entity';

// What anyone says of an athlete at one tryout. Each saying is kept, so that Undo can take back
// that one and uncover whatever stood before it.

interface Place {
  tryoutId: string;
  athleteId: string;
  /** What Undo names it by. Without one, it is the change's id. */
  checkInId?: string;
}

const CHECK_IN_FIELDS = {
  attendance: field('Attendance', ({ z }) => z.enum(['here', 'absent']).nullish(), {
    words: (attendance) => attendance ?? 'not checked in',
  }),
  bib: KEPT_FIELDS.bib,
};

function say(edit: Edit, place: Place, what: Omit<CheckIn, 'id' | 'coachId' | 'stamp'>): void {
  const { state, stamp, userId: coachId } = edit;
  const { tryoutId, athleteId, checkInId: id = edit.changeId } = place;
  find(edit, 'tryout', tryoutId);
  find(edit, 'athlete', athleteId);
  const key = checkInKey(tryoutId, athleteId);
  const before = state.get('checkIn', key)?.said ?? [];
  const [mine, others] = [true, false].map((isMine) =>
    before.filter((one) => (one.coachId === coachId) === isMine),
  ) as [CheckIn[], CheckIn[]];
  if (mine.some((one) => one.id === id && one.isUndone)) return;
  const latest = [...mine.filter((one) => one.id !== id), { id, coachId, stamp, ...what }]
    .sort((a, b) => byStamp(a.stamp, b.stamp))
    .slice(-LIMITS.checkInsKept);
  state.put({ kind: 'checkIn', id: key, said: [...others, ...latest] });
}

const keyOf = ({ tryoutId, athleteId }: Place): string => checkInKey(tryoutId, athleteId);

const shared = {
  key: keyOf,
  onlyRow: keyOf,
  names: ({ tryoutId, athleteId }: Place) => [tryoutId, athleteId],
  editedAt: (state: Edit['state'], place: Place) =>
    Math.max(0, ...(state.get('checkIn', keyOf(place))?.said ?? []).map(({ stamp }) => stamp[0])),
};

const checkInSchemas = (({ z, byAthlete, schemaOf, uuid }) => ({
  upsert: byAthlete.extend({
    ...schemaOf(CHECK_IN_FIELDS).shape,
    checkInId: uuid.optional(),
    isRest: z.literal(true).optional(),
  }),
  delete: byAthlete.extend({ checkInId: uuid }),
})) satisfies Schemas;

/** Whether an athlete came, and the bib that they were given. */
export const checkIn: EntityRules<typeof checkInSchemas> = {
  ...shared,
  schemas: checkInSchemas,
  fields: CHECK_IN_FIELDS,
  writer: 'member',

  upsert(edit, payload) {
    requireInTime(edit, payload.tryoutId);
    say(edit, payload, { ...valuesOf(CHECK_IN_FIELDS, payload), isRest: payload.isRest });
  },

  delete(edit, payload) {
    requireInTime(edit, payload.tryoutId);
    say(edit, payload, { isUndone: true });
  },
};

const listingSchemas = (({ byAthlete, schemaOf, uuid }) => ({
  upsert: byAthlete.extend({ ...schemaOf(KEPT_FIELDS).shape, checkInId: uuid.optional() }),
  delete: byAthlete.extend({ checkInId: uuid }),
})) satisfies Schemas;

/** Puts an athlete on a tryout's list, closed or not, or corrects the details that it has of them. */
export const listing: EntityRules<typeof listingSchemas> = {
  ...shared,
  schemas: listingSchemas,
  fields: KEPT_FIELDS,
  writer: 'owner',
  upsert: (edit, payload) =>
    say(edit, payload, { ...valuesOf(KEPT_FIELDS, payload), isListing: true }),
  delete: (edit, payload) => say(edit, payload, { isUndone: true }),
};
