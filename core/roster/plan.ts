import type { AthleteFields } from '../fields/schemas';
import { fold } from '../text/fold';
import type { AthleteRow } from '../league/rows';
import { KnownAthletes } from './duplicates';
import { joinName, nameKey } from './fullName';
import { matchRows } from './matching';
import type { NamedRow, Roster, ValidRow } from './readRoster';

export const DETAILS = ['bib', 'ageGroup', 'birthYear', 'notes', 'offRoster'] as const;

export type AthleteDetails = Pick<AthleteRow, (typeof DETAILS)[number]>;

/** What the user said of a row: of a change, the first two; of one left out, the others. */
export type Decision = 'differentChild' | 'noChange' | 'withBib' | 'withoutBib';

export interface ChangedRow extends ValidRow {
  before: AthleteRow;
  edits: AthleteDetails;
}

interface Objection {
  /** A `repeat` has both the name and the bib of another. A `sharedBib` is used in other age groups only. */
  kind: 'invalid' | 'repeat' | 'bib' | 'sharedBib' | 'namesake' | 'declined';
  reason: string;
}

export interface LeftOutRow extends NamedRow, Objection {
  /** Set if the user may add them anyway. */
  athlete?: AthleteFields;
}

/** Each list is in the order of the file. */
export interface ImportPlan {
  added: ValidRow[];
  changed: ChangedRow[];
  unchanged: number;
  leftOut: LeftOutRow[];
}

const UNCLEAR: Objection = {
  kind: 'namesake',
  reason:
    'Several athletes in this league have this name. Give the row the bib or birth year of one.',
};
const DECLINED: Objection = { kind: 'declined', reason: 'Stays as they are in the league.' };

/** An empty cell erases nothing. A child who is in the file is back on the roster. */
function editsOf(before: AthleteRow, row: AthleteFields): AthleteDetails | undefined {
  const read = { ...row, offRoster: before.offRoster ? false : undefined };
  const isSameGroup = fold(read.ageGroup ?? '') === fold(before.ageGroup ?? '');
  const edited = DETAILS.filter(
    (detail) =>
      read[detail] != null &&
      (detail === 'ageGroup' ? !isSameGroup : read[detail] !== before[detail]),
  );
  if (edited.length === 0) return undefined;
  return Object.fromEntries(edited.map((detail) => [detail, read[detail]]));
}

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

/**
 * Sorts a file's rows into new, changed, unchanged and left out. `athletes` may include deleted and
 * merged ones, and `decisions` go by the row's line.
 */
export function planImport(
  { valid, invalid, siblings }: Roster,
  athletes: readonly AthleteRow[],
  decisions: ReadonlyMap<number, Decision> = new Map(),
): ImportPlan {
  const plan: ImportPlan = { added: [], changed: [], unchanged: 0, leftOut: [] };
  const inLeague = athletes.filter(({ deleted, mergedInto }) => !deleted && !mergedInto);
  const { athleteOf, unclear } = matchRows(valid, inLeague);
  const afterChanges = new Map(inLeague.map((athlete) => [athlete.id, athlete]));
  const strangers: ValidRow[] = [];

  for (const row of valid) {
    const before = athleteOf.get(row);
    const edits = before && editsOf(before, row.athlete);
    const decision = decisions.get(row.line);
    if (before && !edits) plan.unchanged += 1;
    else if (edits && decision === 'noChange')
      plan.leftOut.push({ ...row, ...DECLINED, athlete: undefined });
    else if (edits && !decision) {
      plan.changed.push({ ...row, before, edits });
      afterChanges.set(before.id, { ...before, ...edits });
    } else strangers.push(row);
  }

  // Judged after the changes, so that a new child may take a bib that another gives up.
  const known = new KnownAthletes([...afterChanges.values()].filter(({ offRoster }) => !offRoster));
  for (const { mergedInto, firstName, lastName, birthYear } of athletes) {
    const into = mergedInto && afterChanges.get(mergedInto);
    if (into) known.add({ firstName, lastName, birthYear }, `(merged into ${joinName(into)})`);
  }
  // A file without birth years may name a child twice, and the second row is not someone new.
  for (const [row, athlete] of athleteOf) {
    if (athlete.birthYear && !row.athlete.birthYear && !decisions.has(row.line))
      known.add(row.athlete, `in row ${row.row}`);
  }
  for (const row of strangers) {
    const decision = decisions.get(row.line);
    const isDifferent = decision === 'differentChild';
    const isUnclear = unclear.has(row) && !athleteOf.has(row);
    const objection = isUnclear ? UNCLEAR : objectionTo(row.athlete, known, isDifferent);
    // A shared bib is taken from here on, so that adding them all repeats none within an age group.
    if (!objection || objection.kind === 'sharedBib') known.add(row.athlete, `in row ${row.row}`);

    if (decision === 'withoutBib')
      plan.added.push({ ...row, athlete: { ...row.athlete, bib: null } });
    else if (!objection || decision === 'withBib') plan.added.push(row);
    else plan.leftOut.push({ ...row, ...objection });
  }

  const names =
    siblings.length > 0 ? [...inLeague.map(joinName), ...valid.map(({ name }) => name)] : [];
  const present = new Set(names.map(nameKey));
  for (const row of [...invalid, ...siblings.filter(({ name }) => !present.has(nameKey(name)))]) {
    plan.leftOut.push({ ...row, kind: 'invalid' });
  }
  plan.leftOut.sort((a, b) => a.line - b.line);
  return plan;
}
