import { ATHLETE_FIELDS } from '../fields/athlete';
import { namesOf } from '../fields/field';
import { walkUpsWith } from '../league/keys';
import type { AthleteRow } from '../league/rows';
import { byStamp, isLater, NO_STAMP, type Stamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { joinNotes } from '../text/phrases';
import { groupedBy } from '../utils/lists';
import { isTakenBack, isUnadded } from './checkIns';
import { walkUpsByChild } from './walkUps';

// A row is one record of a child, and a child may have several. Which records are one child is worked
// out here from what was said, so the order in which it arrived makes no difference.

/** The record that stands for a child, with the details of all their records. */
export interface Child extends AthleteRow {
  /** Their other records. */
  mergedIds?: readonly string[];
}

/** Records that are one child unasked: one from the roster, or walk-ups who wore one bib. */
interface Branch {
  records: readonly AthleteRow[];
  /** Whom the owner said that they are, and when. */
  merged?: { into: Branch; stamp: Stamp };
  /** Those that the owner merged into this one, the earliest first. */
  extras: Branch[];
}

const isDeleted = ({ records }: Branch): boolean => records.some(({ deleted }) => deleted);

/** A record and all that a merge or a walk-up's bib links it to, the oldest first. */
export function linkedRecords(state: LeagueState, athleteId: string): AthleteRow[] {
  const found = new Map<string, AthleteRow>();
  const add = (row?: AthleteRow): unknown => row && found.set(row.id, row);
  const bibs = new Set<string>();
  add(state.get('athlete', athleteId));
  // The map grows as it is walked.
  for (const { id, mergedInto, walkUp } of found.values()) {
    if (mergedInto) add(state.get('athlete', mergedInto));
    state.under('athlete', id).forEach(add);
    const bib = walkUp && walkUpsWith(walkUp);
    if (!bib || bibs.has(bib)) continue;
    bibs.add(bib);
    state.under('athlete', bib).forEach(add);
  }
  return [...found.values()].sort((a, b) => byStamp(a.stamps.created, b.stamps.created));
}

/** Every "same child" and "different children" that the owner has said of these, the latest first. */
function answersAbout(
  records: readonly AthleteRow[],
): { id: string; otherId: string; isSame: boolean; stamp: Stamp }[] {
  return records
    .flatMap(({ id, mergedInto, differentFrom = [], stamps }) => [
      ...(mergedInto ? [{ id, otherId: mergedInto, isSame: true, stamp: stamps.mergedInto! }] : []),
      ...differentFrom.map((otherId) => ({
        ...{ id, otherId, isSame: false },
        stamp: stamps[differentField(otherId)]!,
      })),
    ])
    .sort((a, b) => byStamp(b.stamp, a.stamp));
}

export const differentField = (otherId: string): string => `differentFrom/${otherId}`;

/** The branch that this one had been merged into by some time, or by now. */
function topOf(branch: Branch, by?: Stamp): Branch {
  const { merged } = branch;
  return !merged || (by && isLater(merged.stamp, by)) ? branch : topOf(merged.into, by);
}

/** The branch of each linked record, by id. An answer stands unless a later one contradicts it. */
function branchesOf(state: LeagueState, records: readonly AthleteRow[]): Map<string, Branch> {
  const branches = new Map<string, Branch>();
  const byBib = groupedBy(records, ({ id, walkUp }) => (walkUp ? walkUpsWith(walkUp) : id));
  for (const same of byBib.values()) {
    for (const together of same.length > 1 ? walkUpsByChild(state, same) : [same]) {
      const branch = { records: together, extras: [] };
      for (const { id } of together) branches.set(id, branch);
    }
  }

  const different: Branch[][] = [];
  for (const { id, otherId, isSame, stamp } of answersAbout(records)) {
    const [branch, into] = [branches.get(id)!, branches.get(otherId)];
    if (!into || into === branch) continue;
    if (!isSame) different.push([branch, into]);
    if (!isSame || branch.merged) continue;
    const tops = [branch, topOf(into)];
    const isThisPair = (pair: Branch[]): boolean =>
      tops.every((top) => pair.some((one) => topOf(one) === top));
    if (tops[1] === branch || different.some(isThisPair)) continue;
    branch.merged = { into, stamp };
    into.extras.unshift(branch);
  }
  return branches;
}

function branchOf(state: LeagueState, athleteId: string): Branch | undefined {
  const records = linkedRecords(state, athleteId);
  return records.length === 1 ? { records, extras: [] } : branchesOf(state, records).get(athleteId);
}

/** Each detail comes from whichever has it, unless one of the two was edited since they were merged. */
function withExtra(kept: Child, extra: Child, since: Stamp = NO_STAMP): Child {
  const mergedIds = [...(kept.mergedIds ?? []), extra.id, ...(extra.mergedIds ?? [])];
  const child = { ...kept, stamps: { ...kept.stamps }, mergedIds };
  for (const name of namesOf(ATHLETE_FIELDS)) {
    const [edited] = [kept, extra]
      .filter(({ stamps }) => stamps[name] && !isLater(since, stamps[name]))
      .sort((a, b) => byStamp(b.stamps[name]!, a.stamps[name]!));
    // A child is on the roster if either record is.
    const source = edited ?? ((name === 'offRoster' ? !kept[name] : kept[name]) ? kept : extra);
    Object.assign(child, { [name]: source[name] });
    if (source.stamps[name]) child.stamps[name] = source.stamps[name];
  }
  return { ...child, notes: joinNotes([kept.notes, extra.notes]) || undefined };
}

function childOf(state: LeagueState, { records, extras }: Branch): Child {
  const isStillAdded = records.some((record) => !isUnadded(state, record));
  // A name that was taken back must not pass to whoever else has the bib.
  const [first, ...others] = records.map((record) => {
    const isOwners = record.stamps.firstName ?? record.stamps.lastName;
    const isNameless = isStillAdded && !isOwners && isUnadded(state, record);
    return isNameless ? { ...record, firstName: '', lastName: '' } : record;
  });
  let child: Child = first!.mergedInto ? { ...first!, mergedInto: undefined } : first!;
  for (const other of others) {
    child = withExtra(child, other, other.mergedInto ? other.stamps.mergedInto : undefined);
  }
  for (const extra of extras) {
    if (!isDeleted(extra)) child = withExtra(child, childOf(state, extra), extra.merged!.stamp);
  }
  if (extras.length === 0 && records.every((record) => isTakenBack(state, record)))
    return { ...child, isTakenBack: true, offRoster: true };
  return child.isTakenBack ? { ...child, isTakenBack: undefined } : child;
}

/** Every child of the league, those who are off the roster too. */
export function childrenOf(state: LeagueState): Child[] {
  const rows = state.all('athlete');
  const mergedInto = new Set(rows.map((row) => row.mergedInto));
  const branches = new Map<string, Branch>();
  return rows.flatMap((row) => {
    const { id } = row;
    if (!row.mergedInto && !row.walkUp && !mergedInto.has(id)) return row.deleted ? [] : row;
    if (!branches.has(id)) {
      for (const entry of branchesOf(state, linkedRecords(state, id))) branches.set(...entry);
    }
    const branch = branches.get(id)!;
    return branch.records[0] !== row || branch.merged || isDeleted(branch)
      ? []
      : childOf(state, branch);
  });
}

/** Every child, by the id of each of their records. */
export function childByRecord(state: LeagueState): Map<string, Child> {
  const idsOf = ({ id, mergedIds = [] }: Child): string[] => [id, ...mergedIds];
  return new Map(childrenOf(state).flatMap((child) => idsOf(child).map((id) => [id, child])));
}

/** The child whom a record's ratings count for, unless they have been deleted. */
export function survivorOf(state: LeagueState, athleteId: string): Child | undefined {
  let branch = branchOf(state, athleteId);
  while (branch?.merged && !isDeleted(branch)) branch = branch.merged.into;
  return branch && !isDeleted(branch) ? childOf(state, branch) : undefined;
}

/** A record, the walk-ups who are one with it, and all that were merged into those. */
export function recordsOf(
  state: LeagueState,
  athleteId: string,
  { withDeleted = false } = {},
): AthleteRow[] {
  const under = ({ records, extras }: Branch): AthleteRow[] => [
    ...records,
    ...extras.filter((extra) => withDeleted || !isDeleted(extra)).flatMap(under),
  ];
  const branch = branchOf(state, athleteId);
  return branch ? under(branch) : [];
}

/** The other walk-ups who are one child with this record, without the owner's having said so. */
export function sameWalkUps(state: LeagueState, athleteId: string): AthleteRow[] {
  return branchOf(state, athleteId)?.records.filter(({ id }) => id !== athleteId) ?? [];
}

/** Whether two records were one child already at some time. */
export function wereOneChild(state: LeagueState, id: string, otherId: string, by: Stamp): boolean {
  const branches = branchesOf(state, linkedRecords(state, id));
  const [one, other] = [branches.get(id), branches.get(otherId)];
  return !!one && !!other && topOf(one, by) === topOf(other, by);
}

/** Whether the owner has said that two children, by any of their records, are different. */
export function areDifferent(state: LeagueState, id: string, otherId: string): boolean {
  const [one, other] = [recordsOf(state, id), recordsOf(state, otherId)];
  const saysSo = (some: AthleteRow[], of: AthleteRow[]): boolean =>
    some.some(({ differentFrom }) => of.some((record) => differentFrom?.includes(record.id)));
  return saysSo(one, other) || saysSo(other, one);
}
