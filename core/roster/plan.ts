import type { AthleteFields } from '../fields/schemas';
import type { AthleteRow } from '../league/rows';
import type { Child } from '../reading/children';
import { KnownAthletes } from './duplicates';
import { joinName, nameKey } from './fullName';
import { changesOf, type Cell, type CellChange } from './lastRow';
import { isGone, matchRows, type Candidate } from './matching';
import type { NamedRow, Roster, ValidRow } from './readRoster';

export type AthleteEdits = Partial<Pick<AthleteRow, Cell | 'offRoster' | 'imported'>>;

/** What the owner said of a row or, for `takeOff`, of a child who has none. `same` names one of several. */
export type Decision =
  | `same ${string}`
  | 'sameChild'
  | 'differentChild'
  | 'bringBack'
  | 'useFile'
  | 'noChange'
  | 'withBib'
  | 'withoutBib'
  | 'takeOff';

/** By a row's line, or a child's id. */
export type Decisions = ReadonlyMap<number | string, readonly Decision[]>;

export interface AddedRow extends ValidRow {
  /** Those whom the owner said that this child is not. */
  differentFrom: string[];
}

export interface MatchedRow extends ValidRow, Candidate {
  changes: CellChange[];
  /** Those of the changes that will be made. */
  edits: AthleteEdits;
}

interface Objection {
  /** A `repeat` has both the name and the bib of another. A `sharedBib` is used in other age groups only. */
  kind: 'invalid' | 'repeat' | 'bib' | 'sharedBib' | 'namesake' | 'declined' | 'unsure' | 'gone';
  reason: string;
}

export interface LeftOutRow extends NamedRow, Objection {
  /** Set if the user may add them anyway. */
  athlete?: AthleteFields;
  /** Whom an `unsure` row may be. */
  maybe?: Candidate[];
}

/** Each list of rows is in the order of the file. */
export interface ImportPlan {
  added: AddedRow[];
  /** Every row that is a child's on the roster. Each is remembered, whether it changes them or not. */
  matched: MatchedRow[];
  changed: MatchedRow[];
  unchanged: number;
  leftOut: LeftOutRow[];
  /** On the roster, but not in the file. */
  missing: Child[];
  takenOff: Child[];
  before: Child[];
  /** The roster as it will be, but for those who are added. */
  staying: Child[];
}

const DECLINED: Objection = { kind: 'declined', reason: 'Stays as they are in the league.' };
const UNSURE: Objection = { kind: 'unsure', reason: 'Left out until you say who this is.' };
const DELETED: Objection = { kind: 'gone', reason: 'In Recently deleted, with any ratings.' };
const OFF_ROSTER: Objection = { kind: 'gone', reason: 'Was taken off the roster.' };

function objectionTo(
  athlete: AthleteFields,
  known: KnownAthletes,
  isDifferent: boolean,
): Objection | undefined {
  const namesake = !isDifferent && known.namesake(athlete);
  const inLeague = known.bibInUse(athlete, 'league');
  const inGroup = inLeague && known.bibInUse(athlete, 'ageGroup');
  if (namesake) return { kind: inGroup ? 'repeat' : 'namesake', reason: namesake };
  if (!inLeague) return undefined;
  return { kind: inGroup || !athlete.ageGroup ? 'bib' : 'sharedBib', reason: inGroup || inLeague };
}

function withMatch(row: ValidRow, match: Candidate, said: readonly Decision[]): MatchedRow {
  const changes = changesOf(row, match);
  const made = changes.filter(({ isDisputed }) =>
    isDisputed ? said.includes('useFile') : !said.includes('noChange'),
  );
  const edits: AthleteEdits = Object.fromEntries(made.map(({ cell }) => [cell, row.athlete[cell]]));
  if (match.child.offRoster) edits.offRoster = false;
  return { ...row, ...match, changes, edits };
}

/** Sorts a file's rows into new, changed, unchanged and left out. */
export function planImport(
  { valid, invalid, siblings }: Roster,
  candidates: readonly Candidate[],
  decisions: Decisions = new Map(),
): ImportPlan {
  const [added, matched, changed]: [AddedRow[], MatchedRow[], MatchedRow[]] = [[], [], []];
  const leftOut: LeftOutRow[] = [];
  const strangers: AddedRow[] = [];
  const saidOf = (key: number | string): readonly Decision[] => decisions.get(key) ?? [];
  const { sure, unsure } = matchRows(valid, candidates);
  const answered = new Set<Candidate>();
  for (const [row, maybe] of unsure) {
    const said = saidOf(row.line);
    const same = maybe.find(
      ({ record }) => said.includes(`same ${record.id}`) || said.includes('sameChild'),
    );
    if (same && !answered.has(same)) sure.set(row, same);
    if (same) answered.add(same);
  }

  const before = candidates.flatMap((one) => (isGone(one) ? [] : one.child));
  const after = new Map(before.map((child) => [child.id, child]));
  const inFile = new Set<string>();
  let unchanged = 0;
  for (const row of valid) {
    const [said, match] = [saidOf(row.line), sure.get(row)];
    const maybe = match ? [match] : (unsure.get(row) ?? []).filter((one) => !answered.has(one));
    const ids = maybe.map(({ child }) => child.id);
    if (ids.length === 0 || said.includes('differentChild')) {
      strangers.push({ ...row, differentFrom: ids });
      continue;
    }
    for (const id of ids) inFile.add(id);
    const gone = match?.isDeleted ? DELETED : match?.child.offRoster && OFF_ROSTER;
    if (!match) leftOut.push({ ...row, ...UNSURE, maybe });
    else if (gone && !said.includes('bringBack')) leftOut.push({ ...row, ...gone });
    else {
      const one = withMatch(row, match, said);
      matched.push(one);
      after.set(match.child.id, { ...(after.get(match.child.id) ?? match.child), ...one.edits });
      if (gone || Object.keys(one.edits).length > 0) changed.push(one);
      else if (said.includes('noChange')) leftOut.push({ ...row, ...DECLINED, athlete: undefined });
      else unchanged += 1;
    }
  }

  const faultyNames = new Set(invalid.map(({ name }) => nameKey(name)));
  const missing = [...after.values()].filter(
    (child) =>
      !inFile.has(child.id) && !(child.lastName && faultyNames.has(nameKey(joinName(child)))),
  );
  const takenOff = missing.filter(({ id }) => saidOf(id).includes('takeOff'));
  for (const { id } of takenOff) after.delete(id);
  const staying = [...after.values()];

  // Judged after the changes, so that a new child may take a bib that another gives up.
  const known = new KnownAthletes(strangers.length > 0 ? staying : []);
  // A row's repeat is not someone new, whatever has become of that child since.
  for (const row of strangers.length > 0 ? [...matched, ...leftOut] : []) {
    if (row.athlete) known.addName(row.athlete, `in row ${row.row}`);
  }
  for (const row of strangers) {
    const said = saidOf(row.line);
    const objection = objectionTo(row.athlete, known, said.includes('differentChild'));
    // A shared bib is taken from here on, so that adding them all repeats none within an age group.
    if (!objection || objection.kind === 'sharedBib') known.add(row.athlete, `in row ${row.row}`);

    if (said.includes('withoutBib')) added.push({ ...row, athlete: { ...row.athlete, bib: null } });
    else if (!objection || said.includes('withBib')) added.push(row);
    else leftOut.push({ ...row, ...objection });
  }

  const names =
    siblings.length > 0 ? [...staying.map(joinName), ...valid.map(({ name }) => name)] : [];
  const named = new Set(names.map(nameKey));
  for (const row of [...invalid, ...siblings.filter(({ name }) => !named.has(nameKey(name)))]) {
    leftOut.push({ ...row, kind: 'invalid' });
  }
  leftOut.sort((a, b) => a.line - b.line);
  return { added, matched, changed, unchanged, leftOut, missing, takenOff, before, staying };
}

/** Whether the roster stays as it is. */
export const isEmpty = ({ added, changed, takenOff }: ImportPlan): boolean =>
  added.length + changed.length + takenOff.length === 0;
