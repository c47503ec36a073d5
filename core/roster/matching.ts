import type { AthleteRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { knownChildren } from '../reading/athletes';
import { childByRecord, type Child } from '../reading/children';
import { isNamed } from '../reading/names';
import { groupedBy } from '../utils/lists';
import { remembered } from '../utils/remembered';
import { hashesOf, keyOfHashes, type Hashes } from './lastRow';
import { nearMatcher } from './near';
import type { ValidRow } from './readRoster';

/** A record that a row may be about, and the child whom it stands for. */
export interface Candidate {
  record: AthleteRow;
  child: Child;
  isDeleted?: boolean;
  /** The child's other records of that row, as when two offline devices imported it. */
  copies?: AthleteRow[];
}

export interface Matches {
  sure: Map<ValidRow, Candidate>;
  /** Whom each of the other rows may be, the likeliest first. Only the owner can say. */
  unsure: Map<ValidRow, Candidate[]>;
}

/** More namesakes than this are not weighed against each other, to keep the work linear. */
const MOST_NAMESAKES = 50;
const MOST_OFFERED = 3;
/** What tells namesakes apart, from the most to the least. */
const TELLING = ['playerId', 'name', 'birthYear', 'bib', 'ageGroup', 'notes'] as const;
const NAME_PARTS = ['lastName', 'firstName'] as const;

/** Every record of the league. A deleted child is as they would be if restored. */
export function candidatesIn(state: LeagueState): Candidate[] {
  const present = childByRecord(state);
  // A walk-up who was taken back is nobody.
  const known = new Set(knownChildren(state).map(({ id }) => id));
  const records = state
    .all('athlete')
    .filter(({ id }) => !present.has(id) || known.has(present.get(id)!.id));
  const restored = state.layer();
  for (const one of records) if (one.deleted) restored.put({ ...one, deleted: undefined });
  const all = records.some(({ deleted }) => deleted) ? childByRecord(restored) : present;
  const byRow = groupedBy(records, ({ id, imported }) => {
    const child = present.get(id);
    return child?.mergedIds && imported?.name ? child.id + keyOfHashes(imported) : id;
  });
  return [...byRow.values()].map(([record, ...copies]) => {
    const child = present.get(record!.id);
    return { record: record!, copies, child: child ?? all.get(record!.id)!, isDeleted: !child };
  });
}

export const isGone = (one: Candidate): boolean => !!(one.isDeleted || one.child.offRoster);

const shownOf = ({ record, child }: Candidate): AthleteRow =>
  record.id === child.id ? child : record;
const hashed = remembered((athlete: AthleteRow) => hashesOf(athlete));

/** What their row last said, what the record holds, and what the screens show. */
const versionsOf = (one: Candidate): Hashes[] => [
  one.record.imported ?? {},
  hashed(one.record),
  hashed(shownOf(one)),
];

/** 2 if their row said so before, 1 if they have it now, 0 if either lacks it, and -1 if it differs. */
function agreement({ hashes }: ValidRow, one: Candidate, cell: keyof Hashes): number {
  const known = versionsOf(one).map((version) => version[cell]);
  if (hashes[cell] === undefined || known.every((hash) => hash === undefined)) return 0;
  return known[0] === hashes[cell] ? 2 : known.includes(hashes[cell]) ? 1 : -1;
}

function lookUpBy(among: readonly Candidate[], cell: keyof Hashes): (row: ValidRow) => Candidate[] {
  const entries = among.flatMap((one) =>
    [...new Set(versionsOf(one).flatMap((said) => said[cell] ?? []))].map((hash) => ({
      one,
      hash,
    })),
  );
  const byHash = groupedBy(entries, ({ hash }) => `${hash}`);
  return ({ hashes }) =>
    (byHash.get(`${hashes[cell]}`) ?? []).slice(0, MOST_NAMESAKES).map(({ one }) => one);
}

/** False where the id is really a row's number, or is new each season: most then go with other names. */
function idsLast(rows: readonly ValidRow[], candidates: readonly Candidate[]): boolean {
  const said = candidates.flatMap(({ record: { imported } }) =>
    imported?.playerId ? imported : [],
  );
  const byId = new Map(said.map((last) => [last.playerId, last]));
  const names = new Set(said.map(({ name }) => name));
  const again = rows.filter(
    ({ hashes }) => byId.has(hashes.playerId) || (hashes.playerId && names.has(hashes.name)),
  );
  const kept = again.filter(({ hashes }) =>
    ['name' as const, ...NAME_PARTS].some(
      (part) => byId.get(hashes.playerId)?.[part] === hashes[part],
    ),
  );
  // One row alone may be a child with a wholly new name.
  return again.length === 1 || kept.length * 2 >= again.length;
}

function isSure(row: ValidRow, one: Candidate, hasIds: boolean): boolean {
  const by = (cell: keyof Hashes): number => agreement(row, one, cell);
  if (hasIds && by('playerId') > 0) {
    // An id may be a family's, or given out again, so something else must agree too.
    const isAlike = by('firstName') > 0 || (by('lastName') > 0 && by('birthYear') >= 0);
    if (isAlike || nearMatcher([one], shownOf)(row.athlete).length > 0) return true;
  }
  if (by('name') < 0 || by('birthYear') !== 0) return by('name') > 0 && by('birthYear') > 0;
  return by('playerId') >= 0 && (by('bib') >= 0 || by('ageGroup') >= 0);
}

/** The owner has changed their name, so a row may be far from it and still be theirs. */
function isRenamed(one: Candidate): boolean {
  const { imported, stamps, walkUp } = one.record;
  if (imported?.name) return imported.name !== hashed(shownOf(one)).name;
  return !walkUp && !!(stamps.firstName ?? stamps.lastName);
}

/** Gives a function that finds whom, of those without a row, a row may be. */
function guesser(free: readonly Candidate[], hasIds: boolean): (row: ValidRow) => Candidate[] {
  const near = nearMatcher(free, shownOf);
  const [byId, byName] = [lookUpBy(hasIds ? free : [], 'playerId'), lookUpBy(free, 'name')];
  const renamed = free.filter(isRenamed);
  const loose = [...NAME_PARTS, 'bib' as const].map((cell) => lookUpBy(renamed, cell));
  return (row) => {
    const found = [
      ...byId(row),
      ...byName(row),
      ...near(row.athlete).map(({ one }) => one),
      ...loose
        .flatMap((lookUp) => lookUp(row))
        .filter((one) => agreement(row, one, 'birthYear') >= 0),
    ].filter((one) => !hasIds || agreement(row, one, 'playerId') >= 0 || isNamesake(row, one));
    const byChild = groupedBy(found, ({ child }) => child.id);
    return [...byChild.values()]
      .slice(0, MOST_OFFERED)
      .map((records) => records.find(({ record }) => record.imported) ?? records[0]!);
  };
}

const isNamesake = (row: ValidRow, one: Candidate): boolean =>
  agreement(row, one, 'name') > 0 && agreement(row, one, 'birthYear') >= 0;

/** Finds whom each row is. No record is given to two rows, but two records of one child may be. */
export function matchRows(rows: readonly ValidRow[], candidates: readonly Candidate[]): Matches {
  const { sure, unsure }: Matches = { sure: new Map(), unsure: new Map() };
  // Of records that fit a row equally, the last is taken.
  const rankOf = (one: Candidate): number => (isGone(one) ? 0 : 2) + (one.record.imported ? 1 : 0);
  const named = candidates.filter((one) => isNamed(shownOf(one)));
  const free = new Set(named.sort((a, b) => rankOf(a) - rankOf(b)));
  if (free.size === 0) return { sure, unsure };
  const rowOfChild = new Map<string, ValidRow>();
  function pair(row: ValidRow, one: Candidate): void {
    sure.set(row, one);
    free.delete(one);
    rowOfChild.set(one.child.id, row);
  }

  const byLastRow = groupedBy(free, ({ record }) => keyOfHashes(record.imported ?? hashed(record)));
  for (const row of rows) {
    const same = byLastRow.get(keyOfHashes(row.hashes))?.pop();
    if (same) pair(row, same);
  }

  const hasIds = idsLast(rows, candidates);
  const rowsById = groupedBy(rows, ({ hashes }) => `${hashes.playerId}`);
  const [byId, byName] = [lookUpBy([...free], 'playerId'), lookUpBy([...free], 'name')];
  const telling = TELLING.slice(hasIds ? 0 : 1);
  const closeness = (row: ValidRow, one: Candidate): number =>
    telling.reduce((sum, cell) => sum * 4 + agreement(row, one, cell), 0) - (isGone(one) ? 0.5 : 0);
  const pairs = rows
    .filter((row) => !sure.has(row))
    .flatMap((row) => {
      const hasOwnId = hasIds && rowsById.get(`${row.hashes.playerId}`)!.length === 1;
      const rivals = [...new Set([...byId(row), ...byName(row)])]
        .filter((one) => isSure(row, one, hasOwnId))
        .map((one) => ({ one, score: closeness(row, one) }));
      return rivals.map((rival) => ({ ...rival, row, rivals }));
    });
  const torn = new Set<ValidRow>();
  for (const { row, one, score, rivals } of pairs.sort((a, b) => b.score - a.score)) {
    // A walk-up who was merged into a child does not stand for that child's namesake.
    const isSpare =
      !one.record.imported && rowOfChild.get(one.child.id)?.hashes.name === row.hashes.name;
    if (sure.has(row) || torn.has(row) || !free.has(one) || isSpare) continue;
    const ties = rivals.filter((rival) => rival.score === score && free.has(rival.one));
    if (ties.some((rival) => rival.one.child.id !== one.child.id)) torn.add(row);
    else pair(row, one);
  }

  if (sure.size === rows.length) return { sure, unsure };
  // A child who has a row of their own is not also their twin's.
  const rowless = [...free].filter(
    ({ record, child }) => record.imported || !rowOfChild.has(child.id),
  );
  const guess = guesser(rowless.reverse(), hasIds);
  for (const row of rows) if (!sure.has(row)) unsure.set(row, guess(row));
  return { sure, unsure };
}
