import type { ListedAthlete } from '../reading/athletes';
import type { Scorecard } from '../reading/scorecard';
import type { PlacedEvent, Setup } from '../reading/setup';

/** The events that every athlete should be rated in. */
export function requiredEvents({ events }: Setup): PlacedEvent[] {
  return events.filter(({ optional, skills }) => !optional && skills.length > 0);
}

/** Those of them in which no coach has rated the athlete. */
export function missedEvents(setup: Setup, { coachCounts }: Scorecard): PlacedEvent[] {
  return requiredEvents(setup).filter(
    ({ skills }) => !skills.some(({ index }) => coachCounts[index]),
  );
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

/**
 * A test of who on a tryout's list is here and lacks an event. Where nobody has been checked in,
 * all who are not marked absent are taken to be here. A walk-up is checked in by being added.
 */
export function missedAStation(
  setup: Setup,
  listed: readonly ListedAthlete[],
  cardOf: (athleteId: string) => Scorecard,
): (athlete: ListedAthlete) => boolean {
  const usesCheckIn = listed.some(
    ({ attendance, walkUp, mergedIds }) => attendance === 'here' && !walkUp && !mergedIds,
  );
  return ({ id, attendance }) => {
    const card = cardOf(id);
    const isHere = attendance ? attendance === 'here' : !usesCheckIn || card.isRatedByAnyone;
    return isHere && missedEvents(setup, card).length > 0;
  };
}
