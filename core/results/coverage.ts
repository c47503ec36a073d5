import type { ListedAthlete } from '../reading/athletes';
import type { Scorecard } from '../reading/scorecard';
import type { PlacedEvent, Setup } from '../reading/setup';

/** The events that every athlete should be rated in. */
export function requiredEvents({ events }: Setup): PlacedEvent[] {
  return events.filter(({ optional, skills }) => !optional && skills.length > 0);
}

/** Those of them in which no coach has rated the athlete. A choice can be recorded without a turn. */
export function missedEvents(setup: Setup, { coachCounts }: Scorecard): PlacedEvent[] {
  return requiredEvents(setup).filter(({ skills }) => {
    const tried = skills.filter(({ skillKind }) => skillKind !== 'choice');
    return !(tried.length > 0 ? tried : skills).some(({ index }) => coachCounts[index]);
  });
}

/** The names of the missed events, and of the other events' unrated skills that would count. */
export function missingParts(setup: Setup, card: Scorecard): string[] {
  const missed = missedEvents(setup, card);
  return requiredEvents(setup).flatMap((event) =>
    missed.includes(event)
      ? event.name
      : event.skills
          .filter(({ weight, range, index }) => weight > 0 && range && !card.coachCounts[index])
          .map(({ name }) => `${name} (${event.name})`),
  );
}

/** A test of who on a tryout's list lacks an event, and is not known to be absent. */
export function missedAStation(
  setup: Setup,
  cardOf: (athleteId: string) => Scorecard,
): (athlete: ListedAthlete) => boolean {
  return ({ id, attendance }) =>
    attendance !== 'absent' && missedEvents(setup, cardOf(id)).length > 0;
}
