import type { Book, Said, Stamp } from './book';

/** For sorting, the earliest first. */
export const byStamp = (a: Stamp, b: Stamp) =>
  a.at - b.at || a.pulledBack - b.pulledBack || compare(a.tapId, b.tapId);

export const compare = (a: string, b: string) => Number(a > b) - Number(a < b);
export const isAfter = (a: Said, b: Said) => byStamp(a.stamp, b.stamp) > 0;

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => string) {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    if (!groups.get(keyOf(item))?.push(item)) groups.set(keyOf(item), [item]);
  }
  return groups;
}

/** The last word on each subject. */
export const lastWords = (said: Said[], subjectOf: (payload: any, one: Said) => unknown[]) =>
  [...groupBy(said, (one) => subjectOf(one.payload, one).join()).values()]
    .map((all) => all.at(-1)!)
    .sort((a, b) => byStamp(a.stamp, b.stamp));

export const lastOn = (field: string, said: Said[]) =>
  said.findLast(({ payload }) => payload[field] !== undefined);

/** An athlete's record, a tryout, an event or a skill, with all that was said of it. */
export interface Entry {
  id: string;
  made: Said;
  said: Said[];
  /** What was said after it was made. */
  edits: Said[];
  /** The last word on each field. */
  fields: Record<string, any>;
  /** The delete that stands, if one does. */
  deletion?: Said;
  /** A walk-up whose adding was undone or set aside. */
  isUnadded: boolean;
  turn: number;
  /** The same, if the owner has not edited them. */
  isTakenBack: boolean;
}

/** What the server has accepted, in the order of its stamps. The order of arrival is not in it. */
export interface Facts {
  said: Said[];
  /** Check-ins and corrections, by tryout and record. */
  desk: Map<string, Said[]>;
  asides: Said[];
  /** The oldest first, without what has been erased. */
  entries: Record<'athlete' | 'tryout' | 'event' | 'skill', Entry[]>;
}

const isCreation = ({ op, payload }: Said) =>
  op === 'upsert' && !!(payload.leagueId ?? payload.tryoutId ?? (payload.name && payload.eventId));

export function factsOf({ accepted, things }: Book): Facts {
  const all = [...accepted.values()].sort((a, b) => byStamp(a.stamp, b.stamp));
  const said = all.filter(({ payload: { id, athleteId, skillId } }) =>
    [id, athleteId, skillId].every((one) => !things.get(one)?.isErased),
  );

  // Restoring something also restores the event and the tryout that were around it then.
  const deletions = new Map<string, Said>();
  const eventIds = new Map<string, string>();
  const parentOf = (id: string) => eventIds.get(id) ?? things.get(id)?.parentId;
  for (const one of all) {
    const { id, eventId, restore } = one.payload;
    if (eventId) eventIds.set(id, eventId);
    if (one.op === 'delete' && id && !['different', 'walkUp'].includes(one.entity))
      deletions.set(id, one);
    for (let up = restore && id; up; up = parentOf(up)) deletions.delete(up);
  }

  const asides = said.filter(({ entity }) => entity === 'setAside');
  const entriesOf = (...entities: string[]) => {
    const about = said.filter(({ entity }) => entities.includes(entity));
    const byId = groupBy(about, ({ payload }) => payload.id);
    return about.filter(isCreation).map((made): Entry => {
      const { id } = made.payload;
      const edits = byId.get(id)!.filter((one) => isAfter(one, made));
      const fields = Object.assign({}, made.payload, ...edits.map(({ payload }) => payload));
      // The owner gives back a walk-up in the name of whoever added them.
      const adding = { ...made, userId: made.payload.addedBy ?? made.userId };
      const isUnadded =
        edits.some(({ entity }) => entity === 'walkUp') ||
        (made.entity === 'walkUp' && isAside(asides, adding));
      const isTakenBack =
        isUnadded &&
        said.every(
          ({ entity, op, payload }) =>
            payload.id !== id ||
            entity === 'walkUp' ||
            payload.otherId === id ||
            (entity === 'athlete' && (op === 'delete' || payload.restore)),
        );
      return {
        id,
        made,
        said: byId.get(id)!,
        edits,
        fields,
        isUnadded,
        turn: things.get(id)!.turn || (made.payload.turn ?? 0),
        isTakenBack,
        deletion: deletions.get(id),
      };
    });
  };
  const [tryout, event, skill] = ['tryout', 'event', 'skill'].map((entity) => entriesOf(entity));
  const desk = groupBy(
    said.filter(
      ({ entity, payload }) =>
        (entity === 'checkIn' || entity === 'listing') && !things.get(payload.tryoutId)!.isErased,
    ),
    ({ payload }) => payload.tryoutId + payload.athleteId,
  );
  return {
    said,
    desk,
    asides,
    entries: { athlete: entriesOf('athlete', 'walkUp'), tryout, event, skill },
  };
}

/** Whether the owner has set this aside. Ratings have a time of their own. */
export function isAside(asides: Said[], { userId, entity, payload, stamp }: Said) {
  const word = asides.findLast(
    (one) => one.payload.tryoutId === payload.tryoutId && one.payload.coachId === userId,
  );
  if (entity === 'walkUp' && word?.payload.keeps?.includes(payload.id)) return false;
  return stamp.at <= (word?.payload[entity === 'rating' ? 'ratingsUntil' : 'until'] ?? -Infinity);
}
