import type { AthleteRow } from '../league/rows';
import { fullName } from '../reading/names';
import { byBib, byName, foldedBib, matchesSearch, plainBib } from './athleteOrder';

/** "#7 Mina Okoro", or the name alone. */
export function bibAndName(athlete: AthleteRow): string {
  return athlete.bib ? `#${athlete.bib} ${fullName(athlete)}` : fullName(athlete);
}

export interface Lookup {
  /** Whole bibs first, then bibs that start with the query, then other matches. */
  matches: readonly AthleteRow[];
  /** Whom the query points at, if at one athlete more than at any other. */
  best?: AthleteRow;
  /** Whether `best` may open unasked: theirs is the whole bib, and no other starts with it. */
  isCertain: boolean;
}

export function lookUp(athletes: readonly AthleteRow[], query: string): Lookup {
  const typed = plainBib(query);
  if (typed === '') return { matches: [], isCertain: false };
  const found = athletes.filter(matchesSearch(typed)).sort(byBib);
  const whole = found.filter((athlete) => foldedBib(athlete) === typed);
  const begun = found.filter((athlete) => foldedBib(athlete).startsWith(typed));
  const matches = [...new Set([...whole, ...begun, ...found])];
  return {
    matches,
    best: whole.length === 1 || matches.length === 1 ? matches[0] : undefined,
    // Letters alone may be the start of a name.
    isCertain: whole.length === 1 && begun.length === 1 && /\d/.test(typed),
  };
}

/** A longer number is a registration or a phone number, and nothing to count on from. */
const COUNTABLE = /^\d{1,4}$/;

/** Bibs for the athletes who have none, in order of name, counting on from the highest in use. */
export function missingBibs(athletes: readonly AthleteRow[]): { id: string; bib: string }[] {
  const taken = new Set(athletes.map(({ bib }) => Number(bib)));
  let last = athletes.reduce(
    (highest, { bib = '' }) => (COUNTABLE.test(bib) ? Math.max(highest, Number(bib)) : highest),
    0,
  );
  return athletes
    .filter(({ bib }) => !bib)
    .sort(byName)
    .map(({ id }) => {
      do last += 1;
      while (taken.has(last));
      return { id, bib: String(last) };
    });
}
