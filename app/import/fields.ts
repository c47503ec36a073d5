import { ROSTER_FIELDS, type RosterField } from '@/core/roster/headings';
import { hasNameParts, type Mapping } from '@/core/roster/mapping';

export const FIELD_NAMES: Record<RosterField, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  fullName: 'Full name',
  bib: 'Bib',
  birthYear: 'Birth year',
  ageGroup: 'Age group',
  notes: 'Notes',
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
