import type { AthleteFields } from '../fields/schemas';
import { fold } from '../text/fold';
import type { AthleteRow } from '../league/rows';
import { joinName, nameKey } from './fullName';
import { groupedBy } from '../utils/lists';
import type { ValidRow } from './readRoster';

type Detail = 'bib' | 'ageGroup' | 'notes';

/** What tells namesakes apart, from the most to the least. */
const DETAILS: readonly (readonly Detail[])[] = [['bib', 'ageGroup'], ['bib'], ['ageGroup'], []];

/** How the years of a row and an athlete agree. They do if these give the same for both. */
type Years = Record<'ofRow' | 'ofAthlete', (child: AthleteFields) => number | string>;

const IDENTICAL: Years = {
  ofRow: (row) => row.birthYear ?? '',
  ofAthlete: (one) => one.birthYear ?? '',
};
const AGREEMENTS: readonly Years[] = [
  // Both have the same year; the row has none; the athlete has none.
  { ...IDENTICAL, ofRow: (row) => row.birthYear ?? 'none' },
  { ...IDENTICAL, ofAthlete: () => '' },
  { ...IDENTICAL, ofRow: () => '' },
];

export interface Matches {
  athleteOf: Map<ValidRow, AthleteRow>;
  /** Rows that could be any of several athletes. */
  unclear: Set<ValidRow>;
}

/** Pairs the rows and athletes of one name, the closest first. */
function pairNamesakes(rows: ValidRow[], athletes: AthleteRow[], matches: Matches): void {
  const [unpaired, free] = [new Set(rows), new Set(athletes)];

  function pairBy(years: Years, details: readonly Detail[]): void {
    if (unpaired.size === 0 || free.size === 0) return;
    const keyOf = (child: AthleteFields, year: number | string): string =>
      JSON.stringify([year, ...details.map((detail) => fold(child[detail] ?? ''))]);
    const byKey = groupedBy(free, (athlete) => keyOf(athlete, years.ofAthlete(athlete)));
    for (const row of unpaired) {
      if (years !== IDENTICAL && details.some((detail) => !row.athlete[detail])) continue;
      const found = byKey.get(keyOf(row.athlete, years.ofRow(row.athlete))) ?? [];
      // Among athletes who are identical to the row, it makes no difference which is taken.
      if (found.length > 1 && years !== IDENTICAL) matches.unclear.add(row);
      else if (found.length > 0) {
        const athlete = found.pop()!;
        matches.athleteOf.set(row, athlete);
        free.delete(athlete);
        unpaired.delete(row);
      }
    }
  }

  pairBy(IDENTICAL, ['bib', 'ageGroup', 'notes']);
  for (const years of AGREEMENTS) for (const details of DETAILS) pairBy(years, details);
}

/**
 * Finds whom each row is: the athlete with its name and birth year or, where either year is missing,
 * with its name. No athlete is given to two rows.
 */
export function matchRows(rows: readonly ValidRow[], inLeague: readonly AthleteRow[]): Matches {
  const matches: Matches = { athleteOf: new Map(), unclear: new Set() };
  if (inLeague.length === 0) return matches;
  const byName = groupedBy(inLeague, (athlete) => nameKey(joinName(athlete)));
  for (const [name, namesakes] of groupedBy(rows, (row) => nameKey(row.name))) {
    const athletes = byName.get(name);
    if (athletes) pairNamesakes(namesakes, athletes, matches);
  }
  return matches;
}
