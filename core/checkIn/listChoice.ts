import { fold } from '../text/fold';
import type { AthleteRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { survivorOf } from '../reading/children';
import { byRank, type Basis, type Results, type Standing } from '../results/results';
import { ageGroupsOf, type AgeGroup } from '../scoring/ageGroups';

/** How the owner narrows a tryout's list. Only the set that `by` names counts. */
export interface ListChoice {
  by: 'league' | 'ageGroup' | 'hand';
  groupKeys: ReadonlySet<string>;
  athleteIds: ReadonlySet<string>;
}

export function choiceOf(state: LeagueState, { ageGroups, athleteIds }: TryoutRow): ListChoice {
  return {
    by: athleteIds ? 'hand' : ageGroups ? 'ageGroup' : 'league',
    groupKeys: new Set(ageGroups?.map(fold)),
    athleteIds: new Set(athleteIds?.map((id) => survivorOf(state, id)?.id ?? id)),
  };
}

function chosenGroups({ groupKeys }: ListChoice, athletes: readonly AthleteRow[]): AgeGroup[] {
  return ageGroupsOf(athletes).filter(({ key }) => groupKeys.has(key));
}

export function chosenAthletes(
  choice: ListChoice,
  athletes: readonly AthleteRow[],
): readonly AthleteRow[] {
  if (choice.by === 'ageGroup')
    return chosenGroups(choice, athletes).flatMap((group) => group.athletes);
  return choice.by === 'hand' ? athletes.filter(({ id }) => choice.athleteIds.has(id)) : athletes;
}

/** The tryout's fields for a choice. */
export function listing(
  choice: ListChoice,
  athletes: readonly AthleteRow[],
): Record<'ageGroups' | 'athleteIds', string[] | null> {
  return {
    ageGroups:
      choice.by === 'ageGroup' ? chosenGroups(choice, athletes).map(({ name }) => name) : null,
    athleteIds: choice.by === 'hand' ? [...choice.athleteIds] : null,
  };
}

export interface CalledBack extends Standing {
  athlete: AthleteRow;
}

/** The best of each age group, with everyone who ties for the last place. Nobody unrated is among them. */
export function topOfEachGroup({ groups }: Results, count: number, basis: Basis): CalledBack[] {
  return groups
    .flatMap(({ athletes }) => byRank(athletes, basis))
    .map((result) => ({ athlete: result.athlete, ...result[basis] }))
    .filter(({ rank }) => rank && rank <= count);
}
