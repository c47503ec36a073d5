import { fold } from '../text/fold';
import type { AthleteRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { survivorOf } from '../reading/children';
import type { PlacedEvent } from '../reading/setup';
import { countedSkills, eventColumn } from '../results/columns';
import { hasEnoughRatings, ranked } from '../results/ranks';
import { isLowScoreBest, type AthleteResult, type Results } from '../results/results';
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

interface CallBacks {
  /** The best of each age group, with everyone who ties for the last place. */
  top: AthleteResult[];
  /** The others who were rated and have no rank in the tryout, for the owner to decide on. */
  unranked: AthleteResult[];
}

/** By the tryout's ranks, or by those in one of its events. */
export function callBacksOf(
  { setup, groups }: Results,
  count: number,
  event?: PlacedEvent,
): CallBacks {
  const column = event && eventColumn(setup, event);
  const top = groups
    .flatMap(({ athletes }) => {
      if (!column) return athletes;
      const scored = athletes.map((result) => ({ ...result, score: column.value(result) }));
      return ranked(
        scored,
        isLowScoreBest(setup),
        hasEnoughRatings(countedSkills(event), athletes),
      );
    })
    .filter(({ rank }) => rank && rank <= count);
  const called = new Set(top.map(({ athlete }) => athlete.id));
  const unranked = groups
    .flatMap(({ athletes }) => athletes)
    .filter(({ athlete, rank, byCoach }) => {
      const isRated = byCoach.some(({ ratings }) => ratings.length > 0);
      return isRated && !rank && !called.has(athlete.id);
    });
  return { top, unranked };
}
