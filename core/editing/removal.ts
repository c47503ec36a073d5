import { allSkills, homesIn, idsOf, type Editing, type RatingsShown } from './draft';

/**
 * The stored events and skills that are deleted when one leaves the form, each with the skills
 * whose ratings it takes along. No skill is listed twice, nor one that was deleted before.
 */
export function deletedWith({ opened, draft }: Editing, id: string): Map<string, string[]> {
  const storedHomes = homesIn(opened);
  const event = draft.events.find((one) => one.id === id);
  const leaving = event?.skills ?? allSkills(draft).filter((skill) => skill.id === id);
  const stored = idsOf(leaving).filter((skillId) => storedHomes.has(skillId));
  const own = stored.filter((skillId) => storedHomes.get(skillId) === id);
  const deleted = new Map(stored.filter((one) => !own.includes(one)).map((one) => [one, [one]]));
  return event?.isStored ? deleted.set(id, own) : deleted;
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
