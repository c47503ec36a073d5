import type { Book } from './book';
import type { Tryout } from './cards';
import { childrenOf, kinOf } from './children';
import { factsOf } from './said';
import { detailsOf } from './sheet';
import type { Scale } from './tap';

/** Everything that a league's screens show to one coach, as a value for each named thing. */
export type Results = Map<string, unknown>;

export const nameOfScale = ({ kind, min, max, step, lowIsBest }: Scale) =>
  kind ?? [min, max, step, !lowIsBest].join();

/** Returns the results as a viewer has them. Only their own ratings and notes differ from one to the next. */
export function expectedResults(book: Book, tryouts: Tryout[]): (viewerId: string) => Results {
  const given: { coachId: string; name: string; value: unknown }[] = [];
  const results: Results = new Map([['members', [...book.members].sort().join()]]);
  for (const { id, details } of childrenOf(kinOf(factsOf(book)))) {
    if (!details.offRoster) results.set(`athlete ${id}`, detailsOf(details).join());
  }

  for (const { tryout, scale, skills, cards } of tryouts) {
    const { name, status = 'draft' } = tryout.fields;
    results.set(`tryout ${tryout.id}`, [name, status, nameOfScale(scale)].join());
    for (const skill of skills)
      results.set(`skill ${skill.id}`, [skill.name, skill.weight, nameOfScale(skill.scale)].join());
    for (const {
      child: { id },
      listed,
      givenIn,
      notes,
      ownNotes,
      meanOf,
      averageOf,
    } of cards) {
      if (!listed) continue;
      results.set(`listing of ${id} in ${tryout.id}`, [listed.bib, listed.attendance].join());
      for (const { coachId, skill, value } of givenIn(skills))
        given.push({ coachId, name: `my rating of ${id} in ${skill.id}`, value });
      for (const skill of skills) results.set(`mean of ${id} in ${skill.id}`, meanOf(skill));
      results.set(`average of ${id} in ${tryout.id}`, averageOf(skills));
      for (const [coachId, value] of ownNotes)
        given.push({ coachId, name: `note by ${coachId} on ${id} in ${tryout.id}`, value });
      for (const [coachId, text] of notes)
        results.set(`note by ${coachId} on ${id} in ${tryout.id}`, text);
    }
  }
  return (viewerId) => {
    const mine = given.filter(({ coachId }) => coachId === viewerId);
    return new Map([...results, ...mine.map(({ name, value }) => [name, value] as const)]);
  };
}
