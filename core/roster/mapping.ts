import { valueIn } from './cells';
import { hasSeveralWords } from './fullName';
import { meaningOf, type Meaning, type RosterField } from './headings';
import type { RosterTable } from './table';

/** The column of each field, or `null`. `fullName` is read unless both its parts have a column. */
export type Mapping = Record<RosterField, number | null>;

interface Candidate extends Meaning {
  column: number;
}

const SHIRT_SIZE = /^((youth|adult|[ya])[ -]?)?(x*[sl]|m|small|medium|(x-?)*large)$/i;
const COLOR =
  /^(\w+ )?(red|blue|green|yellow|orange|purple|pink|black|white|gr[ae]y|gold|navy|teal|lime)$/i;
const YOUNGEST_AGE = 3;

/** Whether most of the rows that have a value in the column pass the test. */
function mostly(
  { rows }: RosterTable,
  column: number,
  test: (value: string, cells: string[]) => boolean,
): boolean {
  let balance = 0;
  for (const { cells } of rows) {
    const value = cells[column];
    if (value) balance += test(value, cells) ? 1 : -1;
  }
  return balance > 0;
}

/** "Jersey" may hold sizes, "Division" nothing yet, and "Year" the season or the year at school. */
function valuesFit(table: RosterTable, { field, column }: Candidate): boolean {
  if (field === 'bib') return !mostly(table, column, (value) => SHIRT_SIZE.test(value));
  if (field === 'ageGroup') return table.rows.some(({ cells }) => valueIn(cells[column] ?? ''));
  if (table.headers[column]?.toLowerCase() !== 'year') return true;
  const latest = new Date().getFullYear() - YOUNGEST_AGE;
  return mostly(table, column, (value) => /^\d{4}$/.test(value) && Number(value) <= latest);
}

function byPreference(a: Candidate, b: Candidate): number {
  const [byOwner, byRank] = [Number(b.isPlayers) - Number(a.isPlayers), a.rank - b.rank];
  // A parent has neither, so "Bib" beats "Player jersey number", and "Division" "Player league age".
  return a.field === 'bib' || a.field === 'ageGroup' ? byRank || byOwner : byOwner || byRank;
}

function bestCandidate(table: RosterTable, field: RosterField): Candidate | undefined {
  const [best, next] = table.headers
    .flatMap((heading, column) => {
      const meaning = meaningOf(heading);
      // A "Pinnie" may be a number or a colour.
      const isColor =
        meaning?.field === 'bib' && mostly(table, column, (value) => COLOR.test(value));
      return meaning && (isColor ? 'bibColor' : meaning.field) === field
        ? [{ ...meaning, field, column }]
        : [];
    })
    .filter((candidate) => valuesFit(table, candidate))
    .sort(byPreference);
  if (!best || !next || !field.endsWith('Name') || byPreference(best, next) !== 0) return best;
  // Of two columns called "First name", either may be the parent's.
  const agree = table.rows.every(({ cells }) => cells[best.column] === cells[next.column]);
  return agree ? best : undefined;
}

function nameColumns(table: RosterTable): Pick<Mapping, 'firstName' | 'lastName' | 'fullName'> {
  const first = bestCandidate(table, 'firstName');
  const last = bestCandidate(table, 'lastName');
  const full = bestCandidate(table, 'fullName');
  const parts = { firstName: first?.column ?? null, lastName: last?.column ?? null };
  if (!full) return { ...parts, fullName: null };

  const whole = { firstName: null, lastName: null, fullName: full.column };
  const part = first ?? last;
  if (!part) return whole;
  const repeatsPart = mostly(table, part.column, (value, cells) => {
    const name = cells[full.column] ?? '';
    return name.split(/[\s,]+/).includes(value.split(' ', 1)[0] ?? '');
  });
  if (first && last) {
    // Beside "Player name", a plain "First name" that differs from it is the parent's.
    const isParents =
      full.isPlayers &&
      !first.isPlayers &&
      !repeatsPart &&
      mostly(table, full.column, hasSeveralWords);
    return isParents ? whole : { ...parts, fullName: null };
  }
  if (repeatsPart) return whole;
  // In "Name, Surname" the plain name is the other part.
  return {
    firstName: parts.firstName ?? full.column,
    lastName: parts.lastName ?? full.column,
    fullName: null,
  };
}

/** A field that no heading clearly names is left `null`, for the user to choose. */
export function suggestMapping(table: RosterTable): Mapping {
  const columnOf = (field: RosterField): number | null =>
    bestCandidate(table, field)?.column ?? null;
  const bib = columnOf('bib');
  return {
    ...nameColumns(table),
    bib,
    birthYear: columnOf('birthYear'),
    ageGroup: columnOf('ageGroup'),
    notes: columnOf('notes'),
    bibColor: bib === null ? null : columnOf('bibColor'),
    playerId: columnOf('playerId'),
  };
}

export function hasNameParts(mapping: Mapping): boolean {
  return mapping.firstName !== null && mapping.lastName !== null;
}

/** Why nothing can be imported with this mapping yet, or `null`. */
export function mappingProblem(mapping: Mapping): string | null {
  if (!hasNameParts(mapping)) {
    return mapping.fullName === null
      ? 'Choose the columns with the athlete’s first and last name, or head them “First name” and “Last name” in the file.'
      : null;
  }
  return mapping.firstName === mapping.lastName
    ? 'First and last name share a column. Choose it as the full name instead.'
    : null;
}
