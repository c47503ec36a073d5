import { plainBib } from '@/core/text/bib';
import { fold } from '@/core/text/fold';
import type { AthleteRow } from '@/core/league/rows';
import { foldedBib, matchesSearch } from '@/core/scoring/athleteOrder';

/**
 * Each word must be in the name or bib, or begin a word of the age group: bib 10 is not "U10".
 * An exact bib comes first.
 */
export function athletesMatching(athletes: readonly AthleteRow[], query: string): AthleteRow[] {
  const ageGroups = [...new Set(athletes.map(({ ageGroup }) => ageGroup))];
  const words = fold(query).split(/[ ,]/);
  const tests = words.map((word) => {
    const inNameOrBib = matchesSearch(word);
    const groups = new Set(ageGroups.filter((name) => ` ${fold(name ?? '')}`.includes(` ${word}`)));
    return (athlete: AthleteRow) =>
      groups.has(athlete.ageGroup) ||
      inNameOrBib(athlete) ||
      (!!athlete.walkUp && plainBib(athlete.walkUp.bib) === plainBib(word));
  });
  const found = athletes.filter((athlete) => tests.every((test) => test(athlete)));
  const bibs = new Set(words.map(plainBib).filter(Boolean));
  return [...new Set([...found.filter((athlete) => bibs.has(foldedBib(athlete))), ...found])];
}
