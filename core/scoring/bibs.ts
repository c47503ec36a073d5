import type { AthleteRow } from '../league/rows';
import { fullName } from '../reading/names';
import { byName } from './athleteOrder';

/** "#7 Mina Okoro", or the name alone. */
export function bibAndName(athlete: AthleteRow): string {
  return athlete.bib ? `#${athlete.bib} ${fullName(athlete)}` : fullName(athlete);
}

/** A longer number is a registration or a phone number, and nothing to count on from. */
const COUNTABLE = /^\d{1,4}$/;

export function highestBib(athletes: readonly { bib?: string }[]): number {
  return athletes.reduce(
    (highest, { bib = '' }) => (COUNTABLE.test(bib) ? Math.max(highest, Number(bib)) : highest),
    0,
  );
}

/** A walk-up wears a bib of their tryout's. */
export function needsBib({ bib, walkUp }: AthleteRow): boolean {
  return !bib && !walkUp;
}

/** Bibs for the athletes who have none, in order of name, counting on from the highest in use. */
export function missingBibs(athletes: readonly AthleteRow[]): { id: string; bib: string }[] {
  const worn = athletes.flatMap((athlete) => [athlete, athlete.walkUp ?? athlete]);
  const taken = new Set(worn.map(({ bib }) => Number(bib)));
  let last = highestBib(worn);
  return athletes
    .filter(needsBib)
    .sort(byName)
    .map(({ id }) => {
      do last += 1;
      while (taken.has(last));
      return { id, bib: String(last) };
    });
}
