import { joinFacts } from '@/core/text/phrases';
import type { AthleteRow } from '@/core/league/rows';

/** What tells an athlete from a namesake, besides the bib. */
export function factsOf({ ageGroup, birthYear, walkUp }: AthleteRow): string {
  return joinFacts(
    ageGroup,
    !!birthYear && `Born ${birthYear}`,
    walkUp && `Walked up as #${walkUp.bib}`,
  );
}

export function bibAndFacts(athlete: AthleteRow): string {
  return joinFacts(athlete.bib && `Bib ${athlete.bib}`, factsOf(athlete));
}
