import { athleteFields, type AthleteFields } from '../athlete';
import { Refusal } from '../errors';
import { birthYearReader, type YearReading } from './birthYear';
import { bibIn, nameIn, notesIn, valueIn } from './cells';
import { KnownAthletes } from './duplicates';
import { splitFullName } from './fullName';
import type { RosterField } from './headings';
import { hasNameParts, mappingProblem, type Mapping } from './mapping';
import { siblingFaults } from './siblings';
import type { RosterRow, RosterTable } from './table';

export interface SkippedRow {
  line: number;
  reason: string;
  kind: 'duplicate' | 'invalid';
}

export interface ImportPlan {
  athletes: AthleteFields[];
  /** In the order of the file. */
  skipped: SkippedRow[];
}

/** "Total: 24 players" and "U10 Boys" would otherwise pass for a first and a last name. */
const TOTAL_OR_SECTION = /^((grand |sub-?)?totals?|u-?\d\d?|\d\d?u|\d+ (players|athletes))\b/i;

function cellOf({ cells }: RosterRow, column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}

function readAthlete(
  row: RosterRow,
  mapping: Mapping,
  readYear: (value: string) => YearReading,
): { athlete: AthleteFields } | { reason: string } {
  const cell = (field: RosterField): string => cellOf(row, mapping[field]);
  const name = hasNameParts(mapping)
    ? { firstName: nameIn(cell('firstName')), lastName: nameIn(cell('lastName')) }
    : splitFullName(nameIn(cell('fullName')));
  if (TOTAL_OR_SECTION.test(`${name.firstName} ${name.lastName}`)) {
    return { reason: 'This row is a total or a heading, not an athlete.' };
  }
  const born = valueIn(cell('birthYear'));
  const reading = born === '' ? { year: null } : readYear(born);
  if ('reason' in reading) return reading;

  const result = athleteFields.safeParse({
    ...name,
    bib: bibIn(cell('bib')),
    birthYear: reading.year,
    ageGroup: valueIn(cell('ageGroup')),
    notes: notesIn(cell('notes')),
  });
  if (result.success) return { athlete: result.data };
  const reasons = result.error.issues.map(({ path, message }) =>
    path[0] === 'birthYear' ? `${message} The file has “${born}”.` : message,
  );
  return { reason: reasons.join(' ') };
}

/** Sorts every row of the table into the athletes to add and the rows to list as skipped. */
export function planImport(
  table: RosterTable,
  mapping: Mapping,
  inLeague: readonly AthleteFields[],
): ImportPlan {
  const problem = mappingProblem(mapping);
  if (problem) throw new Refusal('invalid', problem);

  const readYear = birthYearReader(table.rows.map((row) => cellOf(row, mapping.birthYear)));
  const known = new KnownAthletes(inLeague);
  const athletes: AthleteFields[] = [];
  const skipped = table.unreadable.map((fault): SkippedRow => ({ ...fault, kind: 'invalid' }));
  for (const row of table.rows) {
    const { line } = row;
    const outcome = readAthlete(row, mapping, readYear);
    if ('reason' in outcome) {
      skipped.push({ line, reason: outcome.reason, kind: 'invalid' });
      continue;
    }
    const reason = known.duplicateReason(outcome.athlete);
    if (reason) {
      skipped.push({ line, reason, kind: 'duplicate' });
      continue;
    }
    known.add(outcome.athlete, `on line ${line}`);
    athletes.push(outcome.athlete);
  }
  for (const fault of siblingFaults(table, mapping, [...inLeague, ...athletes])) {
    skipped.push({ ...fault, kind: 'invalid' });
  }
  return { athletes, skipped: skipped.sort((a, b) => a.line - b.line) };
}
