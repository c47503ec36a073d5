import { undeletedIn } from '../league/keys';
import type { EventRow, SkillRow, TryoutRow } from '../league/rows';
import { byStamp } from '../league/stamps';
import type { LeagueState } from '../league/state';
import { compareBibs } from '../scoring/athleteOrder';
import { latestScale, type ScaleVersion } from '../skills/scaleHistory';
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

const byPosition = (a: EventRow | SkillRow, b: EventRow | SkillRow): number =>
  a.position - b.position || byStamp(a.stamps.created, b.stamps.created);

export function currentScale(tryout: TryoutRow): ScaleVersion {
  return latestScale(tryout.scales);
}

export function tryoutsOf(state: LeagueState): TryoutRow[] {
  return state.under('tryout', undeletedIn());
}

export const latestFirst = (state: LeagueState): TryoutRow[] =>
  tryoutsOf(state).sort(
    (one, other) => other.date.localeCompare(one.date) || compareBibs(one.name, other.name),
  );

export function eventsOf(state: LeagueState, tryoutId: string): EventRow[] {
  return state.under('event', undeletedIn(tryoutId)).sort(byPosition);
}

/** Where an event or a skill stands among its siblings, counted from 0. */
export function indexOf(state: LeagueState, row: EventRow | SkillRow): number {
  const all = row.kind === 'event' ? eventsOf(state, row.tryoutId) : skillsOf(state, row.eventId);
  return all.filter((other) => byPosition(other, row) < 0).length;
}

export function skillsOf(state: LeagueState, eventId: string): SkillRow[] {
  return state.under('skill', undeletedIn(eventId)).sort(byPosition);
}

export function skillsOfTryout(state: LeagueState, tryoutId: string): SkillRow[] {
  return eventsOf(state, tryoutId).flatMap(({ id }) => skillsOf(state, id));
}

export function setupOf(state: LeagueState, tryout: TryoutRow): Setup {
  let index = 0;
  const events = eventsOf(state, tryout.id).map((event) => ({
    ...event,
    skills: skillsOf(state, event.id).map((skill) => placeSkill(tryout, event, skill, index++)),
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
