import { athleteFields, type AthleteFields } from '../fields/schemas';
import { Refusal } from '../protocol/errors';
import { birthYearReader, type YearReading } from './birthYear';
import { bibIn, nameIn, notesIn, valueIn, withoutNumberFormat } from './cells';
import { extrasIn } from './extraColumns';
import { type ExtraColumns } from '../rules/extraColumns';
import { joinName, splitFullName, type NameParts } from './fullName';
import type { RosterField } from './headings';
import { hashesOf, type Hashes } from './lastRow';
import { hasNameParts, mappingProblem, type Mapping } from './mapping';
import { siblingsIn, whichChild } from './siblings';
import type { RosterRow, RosterTable } from './table';

export interface NamedRow extends Omit<RosterRow, 'cells'> {
  /** As much of it as the row has. */
  name: string;
}

export interface ValidRow extends NamedRow {
  athlete: AthleteFields;
  hashes: Hashes;
}

interface InvalidRow extends NamedRow {
  reason: string;
}

/** What a file says, before it is compared with the league. */
export interface Roster {
  valid: ValidRow[];
  invalid: InvalidRow[];
  /** Other children whom a row names. */
  siblings: InvalidRow[];
}

/** "Total: 24 players" and "U10 Boys" would otherwise pass for a first and a last name. */
const TOTAL_OR_SECTION = /^((grand |sub-?)?totals?|u-?\d\d?|\d\d?u|\d+ (players|athletes))\b/i;

function cellOf({ cells }: RosterRow, column: number | null): string {
  return column === null ? '' : (cells[column] ?? '');
}

function nameOf(row: RosterRow, mapping: Mapping): NameParts {
  const part = (field: RosterField): string => nameIn(cellOf(row, mapping[field]));
  return hasNameParts(mapping)
    ? { firstName: part('firstName'), lastName: part('lastName') }
    : splitFullName(part('fullName'));
}

function readAthlete(
  row: RosterRow,
  texts: NameParts,
  mapping: Mapping,
  readYear: (value: string) => YearReading,
): { athlete: AthleteFields } | { reason: string } {
  const cell = (field: RosterField): string => cellOf(row, mapping[field]);
  if (TOTAL_OR_SECTION.test(joinName(texts))) {
    return { reason: 'This row is a total or a heading, not an athlete.' };
  }
  const born = valueIn(cell('birthYear'));
  const reading = born === '' ? { year: null } : readYear(born);
  if ('reason' in reading) return reading;

  const result = athleteFields.safeParse({
    ...texts,
    bib: bibIn(cell('bib'), cell('bibColor')),
    birthYear: reading.year,
    ageGroup: withoutNumberFormat(valueIn(cell('ageGroup'))),
    notes: notesIn(cell('notes')),
  });
  if (result.success) return { athlete: result.data };
  const reasons = result.error.issues.map(({ path, message }) =>
    path[0] === 'birthYear' ? `${message} The file has “${born}”.` : message,
  );
  return { reason: reasons.join(' ') };
}

export function readRoster(
  table: RosterTable,
  mapping: Mapping,
  extraColumns: ExtraColumns = [],
): Roster {
  const problem = mappingProblem(mapping);
  if (problem) throw new Refusal('invalid', problem);

  const readYear = birthYearReader(table.rows.map((row) => cellOf(row, mapping.birthYear)));
  const extras = extrasIn(table, extraColumns);
  // Where a row holds a whole family, its id does too.
  const which = whichChild(table.headers[mapping.firstName ?? mapping.fullName ?? -1] ?? '');
  const valid: ValidRow[] = [];
  const invalid = table.unreadable.map((fault): InvalidRow => {
    const { line, row, reason } = fault;
    return { line, row, name: joinName(nameOf(fault, mapping)), reason };
  });
  for (const source of table.rows) {
    const { line, row } = source;
    const parts = nameOf(source, mapping);
    const name = joinName(parts);
    const kept = extras.map(({ cell, column }) => [cell, nameIn(cellOf(source, column))]);
    const texts = { ...Object.fromEntries(kept), ...parts };
    const outcome = readAthlete(source, texts, mapping, readYear);
    const cell = withoutNumberFormat(valueIn(cellOf(source, mapping.playerId)));
    const id = cell && `${cell} ${which}`;
    if ('reason' in outcome) invalid.push({ line, row, name, ...outcome });
    else valid.push({ line, row, name, ...outcome, hashes: hashesOf(outcome.athlete, id) });
  }
  const mapped = [...Object.values(mapping), ...extras.map(({ column }) => column)];
  return { valid, invalid, siblings: siblingsIn(table, mapped) };
}
