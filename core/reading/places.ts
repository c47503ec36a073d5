import { decimalsFor } from '../scoring/measures';
import { meritOf } from '../skills/skill';
import { fold } from '../text/fold';
import { groupedBy } from '../utils/lists';
import type { ListedAthlete } from './athletes';
import type { BySkill } from './average';
import { withPlaces, type Scorecard } from './scorecard';
import type { PlacedSkill, Setup } from './setup';

// What one athlete's scorecard takes from the others of their age group.

export const countsByPlace = ({ skillKind, measure }: PlacedSkill): boolean =>
  skillKind === 'measure' && !!measure.byPlace;

/** For each athlete, the share of the others with a result that they beat. An equal one is half. */
function placesAmong({ skills }: Setup, group: readonly BySkill[]): BySkill[] {
  const places = group.map((): number[] => []);
  for (const { index, measure } of skills.filter(countsByPlace)) {
    const measured = [...group.keys()].filter((at) => group[at]![index] !== undefined);
    const byMerit = groupedBy(measured, (at) => meritOf(measure, group[at]![index]!));
    const others = measured.length - 1;
    let beaten = 0;
    for (const [, equals] of [...byMerit].sort(([a], [b]) => a - b)) {
      const share = others === 0 ? 0.5 : (beaten + (equals.length - 1) / 2) / others;
      for (const at of equals) places[at]![index] = share;
      beaten += equals.length;
    }
  }
  return places;
}

/** By athlete id, the places of a tryout's whole list. */
export function placesOf(
  setup: Setup,
  athletes: readonly ListedAthlete[],
  meansOf: (athleteId: string) => BySkill,
): Map<string, BySkill> {
  const byId = new Map<string, BySkill>();
  if (!setup.skills.some(countsByPlace)) return byId;
  for (const group of groupedBy(athletes, ({ ageGroup = '' }) => fold(ageGroup)).values()) {
    const means = group.map(({ id }) => meansOf(id));
    placesAmong(setup, means).forEach((places, at) => byId.set(group[at]!.id, places));
  }
  return byId;
}

/** The scorecards of one age group, as results show them side by side. */
export function sideBySide(setup: Setup, cards: readonly Scorecard[]): Scorecard[] {
  const means = cards.map((card) => card.means);
  const places = placesAmong(setup, means);
  const meansOf = (index: number): BySkill => means.map((one) => one[index]);
  const decimals = setup.skills.map(({ skillKind, measure, index }) =>
    skillKind === 'measure' ? decimalsFor(measure, meansOf(index)) : undefined,
  );
  return cards.map((card, at) => ({ ...withPlaces(setup, card, places[at]), decimals }));
}
