import type { NewChange, Payload } from '../changes/change';
import { DETAIL_FIELDS, KEPT_FIELDS } from '../fields/athlete';
import { namesOf } from '../fields/field';
import { leftOutField } from '../league/keys';
import type { LeagueState } from '../league/state';
import { recordsOf, survivorOf, wereOneChild, type Child } from '../reading/children';
import { fullName, isNamed } from '../reading/names';
import { ratingsOfAthlete } from '../reading/ratings';
import { fold } from '../text/fold';

export interface Pair {
  extra: Child;
  kept: Child;
}

/** Details that go with a merge, so that they show in place of the kept child's. */
export type Picked = Omit<Payload<'athlete', 'upsert'>, 'id'>;

/** Says that one athlete is another or, with `null`, takes that back. */
export function merging(id: string, mergedInto: string | null, picked: Picked = {}): NewChange {
  return { entity: 'athlete', op: 'upsert', payload: { ...picked, id, mergedInto } };
}

/** Says that two athletes are different children or, with `delete`, takes that back. */
export function tellingApart(id: string, otherId: string, op: NewChange['op']): NewChange {
  return { entity: 'different', op, payload: { id, otherId } };
}

/** A detail that both have, and not alike. */
export interface Difference {
  label: string;
  kept: string;
  extra: string;
  picked: Picked;
}

export function differencesOf({ extra, kept }: Pair): Difference[] {
  const nameOf = (child: Child): string => (isNamed(child) ? fullName(child) : '');
  const { firstName, lastName } = extra;
  return [
    { label: 'Name', kept: nameOf(kept), extra: nameOf(extra), picked: { firstName, lastName } },
    ...namesOf(KEPT_FIELDS).map((name) => ({
      label: KEPT_FIELDS[name].label,
      kept: String(kept[name] ?? ''),
      extra: String(extra[name] ?? ''),
      picked: { [name]: extra[name] },
    })),
  ].filter((one) => one.kept && one.extra && fold(one.kept) !== fold(one.extra));
}

/** How often one coach rated one skill of both. Only the later of each two will count. */
export function ratedTwice(state: LeagueState, { extra, kept }: Pair): number {
  const [ofExtra, ofKept] = [extra, kept].map(
    ({ id }) => new Set(ratingsOfAthlete(state, id).map((one) => one.coachId + one.skill.id)),
  );
  return [...ofExtra!].filter((key) => ofKept!.has(key)).length;
}

/** A leave-out covers no later merge, so merging two again needs it said of the other one too. */
function leavingOutBoth(state: LeagueState, ids: string[]): NewChange[] {
  return state.all('tryout').flatMap(({ id: tryoutId, leftOut = [], stamps, deleted }) =>
    leftOut.flatMap((one): NewChange[] => {
      const { coachId, athleteId: named } = one;
      const covers = (id: string): boolean =>
        !!named && wereOneChild(state, id, named, stamps[leftOutField(one)]!);
      if (deleted || !ids.every(covers)) return [];
      const payload = { tryoutId, coachId, athleteId: ids.find((id) => id !== named) };
      return [{ entity: 'leaveOut', op: 'upsert', payload }];
    }),
  );
}

/** Parts one record from a child, and leaves their other records together. */
export function separating(
  state: LeagueState,
  childId: string,
  id: string,
): { changes: NewChange[]; undo: NewChange[] } {
  const records = recordsOf(state, childId);
  const others = records.filter((record) => record.id !== id);
  // Walk-ups who were one unasked, or were joined through this record, would drift apart.
  const moved = records.filter(
    (record) => record.id === id || (record.id !== childId && (record.mergedInto ?? id) === id),
  );
  const child = survivorOf(state, childId)!;
  const shownOf = (record: Child): Picked =>
    Object.fromEntries(
      namesOf(DETAIL_FIELDS)
        .filter((name) => name !== 'notes' && record[name] && record[name] === child[name])
        .map((name) => [name, record[name]]),
    );
  return {
    changes: [
      ...moved.map((record) => merging(record.id, record.id === id ? null : childId)),
      ...others.map((other) => tellingApart(id, other.id, 'upsert')),
    ],
    undo: [
      ...others.map((other) => tellingApart(id, other.id, 'delete')),
      ...leavingOutBoth(state, [id, childId]),
      ...moved.map((record) => merging(record.id, record.mergedInto ?? null, shownOf(record))),
    ],
  };
}
