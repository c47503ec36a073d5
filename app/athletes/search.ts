import { fold } from '@/core/fold';
import type { AthleteRow } from '@/core/league/rows';
import { matchesSearch } from '@/core/scoring/athleteOrder';

/** Each word must be in the name or bib, or begin a word of the age group: bib 10 is not "U10". */
export function athletesMatching(athletes: readonly AthleteRow[], query: string): AthleteRow[] {
  const ageGroups = [...new Set(athletes.map(({ ageGroup }) => ageGroup))];
  const tests = fold(query)
    .split(' ')
    .map((word) => {
      const inNameOrBib = matchesSearch(word);
      const groups = new Set(
        ageGroups.filter((name) => ` ${fold(name ?? '')}`.includes(` ${word}`)),
      );
      return (athlete: AthleteRow) => groups.has(athlete.ageGroup) || inNameOrBib(athlete);
    });
  return athletes.filter((athlete) => tests.every((test) => test(athlete)));
}
