import { allSkills, homesIn, idsOf, type Draft, type Editing, type RatingsShown } from './draft';

/**
 * The stored events and skills that are deleted when one leaves the form, each with the skills
 * whose ratings it takes along. No skill is listed twice, nor one that was deleted before.
 */
export function deletedWith({ opened, draft }: Editing, id: string): Map<string, string[]> {
  const storedHomes = homesIn(opened);
  const event = draft.events.find((one) => one.id === id);
  const leaving = event?.skills ?? allSkills(draft).filter((skill) => skill.id === id);
  const stored = idsOf(leaving).filter((skillId) => storedHomes.has(skillId));
  return event?.isStored ? new Map([[id, stored]]) : new Map(stored.map((one) => [one, [one]]));
}

/** The stored skills that the form has moved into this stored event, each with the event's id. */
export function movedInto({ opened, draft }: Editing, id: string): Draft['movedInto'] {
  const storedHomes = homesIn(opened);
  const skills = draft.events.find((one) => one.id === id && one.isStored)?.skills ?? [];
  const moved = idsOf(skills).filter((skillId) => (storedHomes.get(skillId) ?? id) !== id);
  return Object.fromEntries(moved.map((skillId) => [skillId, id]));
}

/** Counts ratings under each id that is listed with their skill. */
export function countsBy(
  skillIdsById: Iterable<readonly [string, readonly string[]]>,
  ratings: readonly { skill: { id: string } }[],
): RatingsShown {
  const counts = [...skillIdsById].map(([id, skillIds]) => [
    id,
    ratings.filter(({ skill }) => skillIds.includes(skill.id)).length,
  ]);
  return Object.fromEntries(counts);
}
