import type { AthleteRow } from '../league/rows';

type Named = Pick<AthleteRow, 'firstName' | 'lastName'>;

/** False for a walk-up whom the owner has yet to name. */
export function isNamed({ firstName, lastName }: Named): boolean {
  return firstName !== '' && lastName !== '';
}

export function fullName({ firstName, lastName }: Named): string {
  return `${firstName} ${lastName}`.trim() || 'Walk-up';
}
