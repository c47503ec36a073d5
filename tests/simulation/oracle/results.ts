import type { Book } from './book';
import { tryoutsOf } from './cards';
import { childrenOf, kinOf } from './children';
import { factsOf } from './said';
import { detailsOf } from './sheet';
import type { Scale } from './tap';

/** Everything that a league's screens show to one coach, as a value for each named thing. */
export type Results = Map<string, unknown>;

export const nameOfScale = ({ kind, min, max, step, lowIsBest }: Scale) =>
  kind ?? [min, max, step, !lowIsBest].join();

export function expectedResults(book: Book, viewerId: string): Results {
  const facts = factsOf(book);
  const results: Results = new Map([['members', [...book.members].sort().join()]]);
  for (const { id, details } of childrenOf(kinOf(facts))) {
    if (!details.offRoster) results.set(`athlete ${id}`, detailsOf(details).join());
  }

  for (const { tryout, scale, skills, cards } of tryoutsOf(book, facts)) {
    const { name, status = 'draft' } = tryout.fields;
    results.set(`tryout ${tryout.id}`, [name, status, nameOfScale(scale)].join());
    for (const skill of skills)
      results.set(`skill ${skill.id}`, [skill.name, skill.weight, nameOfScale(skill.scale)].join());
    for (const {
      child: { id },
      listed,
      givenIn,
      notes,
      meanOf,
      averageOf,
    } of cards) {
      if (!listed) continue;
      results.set(`listing of ${id} in ${tryout.id}`, [listed.bib, listed.attendance].join());
      for (const { coachId, skill, value } of givenIn(skills))
        if (coachId === viewerId) results.set(`my rating of ${id} in ${skill.id}`, value);
      for (const skill of skills) results.set(`mean of ${id} in ${skill.id}`, meanOf(skill));
      results.set(`average of ${id} in ${tryout.id}`, averageOf(skills));
      for (const [coachId, text] of notes)
        results.set(`note by ${coachId} on ${id} in ${tryout.id}`, text);
    }
  }
  return results;
}
