import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import type { ScaleVersion } from '../scale';

export interface PlacedSkill extends SkillRow {
  /** Its place among all of the tryout's skills, and so in a scorecard's lists. */
  index: number;
}

export interface PlacedEvent extends EventRow {
  skills: readonly PlacedSkill[];
}

/** A tryout with its events and skills in order. */
export interface Setup {
  tryout: TryoutRow;
  scale: ScaleVersion;
  events: readonly PlacedEvent[];
  skills: readonly PlacedSkill[];
  skillsBySlot: ReadonlyMap<number, PlacedSkill>;
}

function byPosition(a: { position: number }, b: { position: number }): number {
  return a.position - b.position;
}

export function currentScale(tryout: TryoutRow): ScaleVersion {
  return tryout.scales[tryout.scales.length - 1]!;
}

export function eventsOf(state: LeagueState, tryoutId: string): EventRow[] {
  return state.under('event', tryoutId).sort(byPosition);
}

export function skillsOf(state: LeagueState, eventId: string): SkillRow[] {
  const event = state.get('event', eventId);
  return (event ? skillsOfTryout(state, event.tryoutId) : [])
    .filter((skill) => skill.eventId === eventId)
    .sort(byPosition);
}

export function skillsOfTryout(state: LeagueState, tryoutId: string): SkillRow[] {
  return state.under('skill', tryoutId);
}

export function setupOf(state: LeagueState, tryout: TryoutRow): Setup {
  const unplaced = skillsOfTryout(state, tryout.id).sort(byPosition);
  let index = 0;
  const events = eventsOf(state, tryout.id).map((event) => ({
    ...event,
    skills: unplaced
      .filter((skill) => skill.eventId === event.id)
      .map((skill) => ({ ...skill, index: index++ })),
  }));
  const skills = events.flatMap((event) => event.skills);
  const skillsBySlot = new Map(skills.map((skill) => [skill.slot, skill]));
  return { tryout, scale: currentScale(tryout), events, skills, skillsBySlot };
}
