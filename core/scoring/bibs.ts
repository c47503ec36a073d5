import type { AthleteRow } from '../league/rows';
import { fullName } from '../reading/names';
import { byName } from './athleteOrder';

/** "#7 Mina Okoro", or the name alone. */
function bibAndName(athlete: AthleteRow): string {
  return athlete.bib ? `#${athlete.bib} ${fullName(athlete)}` : fullName(athlete);
}

/** What the scoring screens call an athlete: beside their badge, and on their own. */
export interface Naming {
  title: (athlete: AthleteRow) => string;
  who: (athlete: AthleteRow) => string;
}

export const BY_NAME: Naming = { title: fullName, who: bibAndName };

/** A child with no bib keeps their name, or nobody could find them. */
export const BY_BIB: Naming = {
  title: (athlete) => (athlete.bib ? `Bib ${athlete.bib}` : fullName(athlete)),
  who: (athlete) => (athlete.bib ? `#${athlete.bib}` : fullName(athlete)),
};

/** A longer number is a registration or a phone number, and nothing to count on from. */
const COUNTABLE = /^\d{1,4}$/;

export function highestBib(athletes: readonly { bib?: string }[]): number {
  return athletes.reduce(
    (highest, { bib = '' }) => (COUNTABLE.test(bib) ? Math.max(highest, Number(bib)) : highest),
    0,
  );
}

/** Bibs for the roster's athletes who have none, nor one in this list, counting on from the highest. */
export function missingBibs(
  roster: readonly AthleteRow[],
  listed: readonly AthleteRow[] = [],
): { id: string; bib: string }[] {
  const without = roster.filter(({ bib, walkUp }) => !bib && !walkUp);
  if (without.length === 0) return [];
  const wearers = new Set(listed.filter(({ bib }) => bib).map(({ id }) => id));
  const worn = [...roster, ...listed].flatMap((athlete) => [athlete, athlete.walkUp ?? athlete]);
  const taken = new Set(worn.map(({ bib }) => Number(bib)));
  let last = highestBib(worn);
  return without
    .filter(({ id }) => !wearers.has(id))
    .sort(byName)
    .map(({ id }) => {
      do last += 1;
      while (taken.has(last));
      return { id, bib: String(last) };
    });
}
