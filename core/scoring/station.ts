import type { Scorecard } from '../reading/scorecard';
import type { PlacedEvent, PlacedSkill, Setup } from '../reading/setup';

/** The part of a tryout that one coach is rating. */
export interface Station {
  events: readonly PlacedEvent[];
  skills: readonly PlacedSkill[];
  isEverything: boolean;
}

/** With nothing chosen, or nothing left of the choice, a coach rates every event. */
export function stationOf(setup: Setup, eventIds: readonly string[] | undefined): Station {
  const rateable = setup.events.filter(({ skills }) => skills.length > 0);
  const chosen = rateable.filter(({ id }) => eventIds?.includes(id));
  const events = chosen.length > 0 ? chosen : rateable;
  return {
    events,
    skills: events.flatMap(({ skills }) => skills),
    isEverything: events.length === rateable.length,
  };
}

/** How many of these skills I have rated. */
export function ratedCount({ mine }: Scorecard, skills: readonly PlacedSkill[]): number {
  return skills.reduce((count, { index }) => (mine[index] === undefined ? count : count + 1), 0);
}

/** An athlete stops being "unscored" with my first rating of one of these skills. */
export function isScored({ mine }: Scorecard, skills: readonly PlacedSkill[]): boolean {
  return skills.some(({ index }) => mine[index] !== undefined);
}
