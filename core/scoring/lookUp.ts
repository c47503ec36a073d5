import { plainBib } from '../text/bib';
import { LIMITS } from '../fields/limits';
import type { ListedAthlete } from '../reading/athletes';
import type { AgeGroup } from './ageGroups';
import { byBib, foldedBib, matchesSearch } from './athleteOrder';
import { isExpected } from './lineup';

/** Whom to look among, and the age group of my station. */
interface Field {
  roster: readonly ListedAthlete[];
  ageGroups: readonly AgeGroup[];
  ageGroup: AgeGroup | undefined;
}

/** A bib that a child who is not on the list could be wearing. */
export interface UnknownBib {
  bib: string;
  /** Those that the child could be in. Empty if the list has none. */
  ageGroups: readonly AgeGroup[];
}

interface Lookup {
  matches: readonly ListedAthlete[];
  /** Whom the query points at, if at one athlete more than at any other. */
  best?: ListedAthlete;
  unknown?: UnknownBib;
}

const LIKE_A_BIB = /^[a-z]{0,2}-?\d+[a-z]?$/;

/** Whether a bib is this number with a colour or a letter, as "Red 12" is 12. */
function hasNumber(athlete: ListedAthlete, typed: string): boolean {
  return plainBib(foldedBib(athlete).replace(/\D/g, '')) === typed;
}

/** The matches in their given order, but the likeliest bibs first, and among equals `mine`. */
export function searchAthletes<Athlete extends ListedAthlete>(
  athletes: readonly Athlete[],
  query: string,
  mine: ReadonlySet<ListedAthlete> = new Set(),
): Athlete[] {
  const typed = plainBib(query);
  if (typed === '') return [...athletes];
  const rank = (athlete: Athlete): number => {
    const bib = foldedBib(athlete);
    const ways = [bib === typed, hasNumber(athlete, typed), bib.startsWith(typed), true];
    return 2 * ways.indexOf(true) + (mine.has(athlete) ? 0 : 1);
  };
  return athletes.filter(matchesSearch(query)).sort((a, b) => rank(a) - rank(b));
}

/** Whether each age group numbers its own athletes, so that a bib in one says nothing of another. */
function bibsRepeat(ageGroups: readonly AgeGroup[]): boolean {
  const bibs = ageGroups.flatMap(({ athletes }) =>
    [...new Set(athletes.map(foldedBib))].filter(Boolean),
  );
  return new Set(bibs).size < bibs.length;
}

/** The age groups in which a bib could be a walk-up's, or `undefined` if it is known. */
function openTo(
  { ageGroups, ageGroup }: Field,
  wearers: readonly ListedAthlete[],
): AgeGroup[] | undefined {
  const without = (ageGroup ? [ageGroup] : ageGroups).filter(
    ({ athletes }) => !wearers.some((wearer) => athletes.includes(wearer)),
  );
  if (wearers.length === 0) return without;
  return without.length > 0 && (ageGroup || bibsRepeat(ageGroups)) ? without : undefined;
}

export function lookUp(field: Field, query: string): Lookup {
  const typed = plainBib(query);
  if (typed === '') return { matches: [] };
  const mine = new Set(field.ageGroup?.athletes ?? field.roster);
  const matches = searchAthletes([...field.roster].sort(byBib), query, mine);
  const whole = matches.filter((athlete) => foldedBib(athlete) === typed);
  const isBib = typed.length <= LIMITS.bib && LIKE_A_BIB.test(typed);

  const wholeMine = whole.filter((athlete) => mine.has(athlete));
  const near = isBib ? matches.filter((athlete) => hasNumber(athlete, typed)) : matches;
  const likeliest = [wholeMine.filter(isExpected), wholeMine, whole, near].find(
    ({ length }) => length > 0,
  );
  const best = likeliest?.length === 1 ? likeliest[0] : undefined;
  const ageGroups = isBib ? openTo(field, whole.filter(isExpected)) : undefined;
  return { matches, best, unknown: ageGroups && { bib: typed.toUpperCase(), ageGroups } };
}
