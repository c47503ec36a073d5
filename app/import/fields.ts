import { ROSTER_FIELDS, type RosterField } from '@/core/roster/headings';
import { hasNameParts, type Mapping } from '@/core/roster/mapping';
import type { RosterRow, RosterTable } from '@/core/roster/table';
import { joinFacts } from '@/core/text/phrases';

export const FIELD_NAMES: Record<RosterField, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  bib: 'Bib',
  birthYear: 'Birth year',
  ageGroup: 'Age group',
  notes: 'Notes',
  bibColor: 'Bib colour',
  playerId: 'Player ID',
};

export const NOT_IMPORTED = 'Not imported';

/** The fields to offer: a full name only until both its parts have a column. */
export function offeredFields(mapping: Mapping): RosterField[] {
  return ROSTER_FIELDS.filter((field) => field !== 'fullName' || !hasNameParts(mapping));
}

/** Whether the field comes from splitting the full name, whatever its own column. */
export function isFromFullName(mapping: Mapping, field: RosterField): boolean {
  const isPart = field === 'firstName' || field === 'lastName';
  return isPart && !hasNameParts(mapping) && mapping.fullName !== null;
}

/** Choosing a full name sets its parts aside, and choosing a part sets the full name aside. */
export function withColumn(mapping: Mapping, field: RosterField, column: number | null): Mapping {
  const chosen = { ...mapping, [field]: column };
  if (column === null) return chosen;
  if (field === 'fullName') return { ...chosen, firstName: null, lastName: null };
  return field === 'firstName' || field === 'lastName' ? { ...chosen, fullName: null } : chosen;
}

const EXAMPLES = 3;
const EXAMPLE_LENGTH = 24;

export const shortened = (cell: string): string =>
  cell.length > EXAMPLE_LENGTH ? `${cell.slice(0, EXAMPLE_LENGTH)}…` : cell;

export function examplesOf({ rows }: RosterTable, column: number): string {
  const examples: string[] = [];
  for (const { cells } of rows) {
    const cell = cells[column];
    if (cell) examples.push(shortened(cell));
    if (examples.length === EXAMPLES) break;
  }
  return joinFacts(...examples) || 'Empty';
}

export const startOf = ({ cells }: RosterRow): string =>
  joinFacts(
    ...cells
      .filter(Boolean)
      .slice(0, EXAMPLES + 1)
      .map(shortened),
  );
