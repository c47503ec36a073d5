import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import type { LeagueState } from '../league/state';
import { latestScale, type ScaleVersion } from '../scaleHistory';
import { labelsOf, placeSkill, type Labels, type PlacedSkill } from './skills';

export type { PlacedSkill };

export interface PlacedEvent extends EventRow {
  skills: readonly PlacedSkill[];
}

/** A tryout with its events and skills in order. Nothing here has been deleted. */
export interface Setup {
  tryout: TryoutRow;
  scale: ScaleVersion;
  labels: Labels;
  events: readonly PlacedEvent[];
  skills: readonly PlacedSkill[];
  skillsBySlot: ReadonlyMap<number, PlacedSkill>;
}

const byPosition = (a: { position: number }, b: { position: number }): number =>
  a.position - b.position;
const isKept = ({ deleted }: TryoutRow | EventRow | SkillRow): boolean => !deleted;

export function currentScale(tryout: TryoutRow): ScaleVersion {
  return latestScale(tryout.scales);
}

export function tryoutsOf(state: LeagueState): TryoutRow[] {
  return state.all('tryout').filter(isKept);
}

export function eventsOf(state: LeagueState, tryoutId: string): EventRow[] {
  return state.under('event', tryoutId).filter(isKept).sort(byPosition);
}

export function skillsOf(state: LeagueState, eventId: string): SkillRow[] {
  const event = state.get('event', eventId);
  return (event ? state.under('skill', event.tryoutId) : [])
    .filter((skill) => skill.eventId === eventId && isKept(skill))
    .sort(byPosition);
}

export function skillsOfTryout(state: LeagueState, tryoutId: string): SkillRow[] {
  return state
    .under('skill', tryoutId)
    .filter((skill) => isKept(skill) && !state.get('event', skill.eventId)?.deleted);
}

export function setupOf(state: LeagueState, tryout: TryoutRow): Setup {
  const unplaced = skillsOfTryout(state, tryout.id).sort(byPosition);
  let index = 0;
  const events = eventsOf(state, tryout.id).map((event) => ({
    ...event,
    skills: unplaced
      .filter((skill) => skill.eventId === event.id)
      .map((skill) => placeSkill(tryout, event, skill, index++)),
  }));
  const skills = events.flatMap((event) => event.skills);
  const skillsBySlot = new Map(skills.map((skill) => [skill.slot, skill]));
  const labels = labelsOf(tryout, tryout.scales);
  return { tryout, scale: currentScale(tryout), labels, events, skills, skillsBySlot };
}

export function tryoutOf(state: LeagueState, row: TryoutRow | EventRow | SkillRow): TryoutRow {
  return row.kind === 'tryout' ? row : state.get('tryout', row.tryoutId)!;
}

/** The skills that a change of this tryout's scale, or of this skill's, reaches. */
export function skillsOnScaleOf(state: LeagueState, row: TryoutRow | SkillRow): PlacedSkill[] {
  return setupOf(state, tryoutOf(state, row)).skills.filter((skill) =>
    row.kind === 'tryout' ? skill.isOnTryoutsScale : skill.id === row.id,
  );
}
