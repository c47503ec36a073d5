import type { ListedAthlete } from '@/core/reading/athletes';
import type { PlacedSkill } from '@/core/reading/setup';
import {
  findAfter,
  firstExpected,
  freezeOrder,
  isDue,
  type SortOrder,
} from '@/core/scoring/lineup';
import { isScored } from '@/core/scoring/station';
import type { Mode, ScoringState, ScoringStore } from './store';

export type Way = 'previous' | 'next';
type Standing = Pick<ScoringState, 'lineup' | 'athlete' | 'choices'>;

/** The place in the lineup of whoever is up, if they are in it. */
export function placeOf({ lineup, athlete }: Standing): number | undefined {
  return athlete && lineup.places.get(athlete.id);
}

/** Where I left the lineup. When an athlete is deleted, the next has already moved up. */
function placeLeft({ athlete, choices }: Standing): number {
  return athlete ? choices.anchor : Math.max(choices.anchor - 1, -1);
}

export function neighbour(state: Standing, way: Way): ListedAthlete | undefined {
  const place = placeOf(state);
  if (way === 'next') return firstExpected(state.lineup, (place ?? placeLeft(state)) + 1, 1);
  return firstExpected(state.lineup, place === undefined ? placeLeft(state) : place - 1, -1);
}

export function nextUnscored(state: ScoringState): ListedAthlete | undefined {
  return findAfter(
    state.lineup,
    placeOf(state) ?? placeLeft(state),
    (other) =>
      other.id !== state.athlete?.id &&
      isDue(state.lineup, other) &&
      !isScored(state.card(other.id), state.station.skills),
  );
}

export function show(scoring: ScoringStore, athleteId: string): void {
  const state = scoring.now;
  const anchor = state.lineup.places.get(athleteId) ?? placeOf(state) ?? state.choices.anchor;
  const isBeside = (way: Way): boolean => neighbour(state, way)?.id === athleteId;
  const turn = isBeside('next') ? 1 : isBeside('previous') ? -1 : 0;
  scoring.choose({ athleteId, anchor, revealedId: undefined }, undefined, turn);
}

export function step(scoring: ScoringStore, way: Way): void {
  const athlete = neighbour(scoring.now, way);
  if (athlete) show(scoring, athlete.id);
}

/** By skill, an athlete who has no row in the lineup opens on their own. */
export function jump(scoring: ScoringStore, athleteId: string): void {
  show(scoring, athleteId);
  if (placeOf(scoring.now) === undefined) scoring.choose({ mode: 'athlete' });
}

/** Opens an athlete of a list, whose order Previous and Next then keep. */
export function start(
  scoring: ScoringStore,
  listed: readonly ListedAthlete[],
  athleteId: string,
  isMakeUp?: boolean,
): void {
  const anchor = listed.findIndex(({ id }) => id === athleteId);
  scoring.choose(
    { athleteId, anchor, mode: 'athlete', revealedId: undefined },
    { ...freezeOrder(listed, scoring.now.athletes), isMakeUp },
  );
}

/** Whom "Unscored" left out at one station is still to be rated at the next, or in a drill. */
function unfiltered(scoring: ScoringStore): 'fresh' | undefined {
  const { leftOut, isMakeUp } = scoring.now.order;
  return leftOut.length > 0 && !isMakeUp ? 'fresh' : undefined;
}

export function setStation(scoring: ScoringStore, eventIds: readonly string[] | undefined): void {
  scoring.choose({ eventIds }, unfiltered(scoring));
}

/** A drill starts in the order of the bibs as they are now. */
function drillOrder(scoring: ScoringStore): 'fresh' | undefined {
  const { choices, order } = scoring.now;
  return choices.sort === 'bib' && !order.isMakeUp ? 'fresh' : unfiltered(scoring);
}

export function setMode(scoring: ScoringStore, mode: Mode): void {
  scoring.choose(
    { mode, revealedId: undefined },
    mode === 'skill' ? drillOrder(scoring) : undefined,
  );
}

/** The skill that By skill shows. */
export function drillSkill({ station, choices }: ScoringState): PlacedSkill | undefined {
  return station.skills.find(({ id }) => id === choices.skillId) ?? station.skills[0];
}

export function setDrillSkill(scoring: ScoringStore, skillId: string): void {
  scoring.choose({ skillId }, drillOrder(scoring));
}

export function setSort(scoring: ScoringStore, sort: SortOrder): void {
  scoring.choose({ sort, anchor: -1 }, 'fresh');
}

/** Whoever is up stays up. */
export function setAgeGroup(scoring: ScoringStore, ageGroup: string | undefined): void {
  scoring.choose({ ageGroup, anchor: -1 }, 'fresh');
}

/** For a coach who has moved on to another age group: brings up its first athlete. */
export function enterLineup(scoring: ScoringStore): void {
  if (placeOf(scoring.now) === undefined) step(scoring, 'next');
}

/** Calls back whenever another athlete comes up. Returns how to stop. */
export function watchAthlete(scoring: ScoringStore, listener: () => void): () => void {
  return scoring.queries.watch((now) => now.athlete?.id).subscribe(listener);
}
