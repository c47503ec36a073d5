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

/** How many of these skills I have rated. An optional event counts once begun, or if it is all there is. */
export function progressOf(
  { mine }: Scorecard,
  skills: readonly PlacedSkill[],
): { rated: number; total: number } {
  const rated = skills.filter(({ index }) => mine[index] !== undefined);
  const begun = new Set(rated.map(({ eventId }) => eventId));
  const due = skills.filter(({ isOptional, eventId }) => !isOptional || begun.has(eventId));
  return { rated: rated.length, total: due.length || skills.length };
}

/** An athlete stops being "unscored" with my first rating of one of these skills. */
export function isScored({ mine }: Scorecard, skills: readonly PlacedSkill[]): boolean {
  return skills.some(({ index }) => mine[index] !== undefined);
}
