import type { Book } from './book';
import type { Entry, Facts } from './said';
import { topOf } from './scales';
import type { Scale } from './tap';

export const endsOf = ({ min, max, lowIsBest }: Scale) => (lowIsBest ? [max, min] : [min, max]);

/** First those that the last reorder names, then the rest as they were added. */
function inOrder(entries: Entry[], parentId: string, order: string[] = []) {
  const place = ({ id }: Entry) => (order.includes(id) ? order.indexOf(id) : order.length);
  return entries
    .filter(({ deletion, fields }) => !deletion && (fields.eventId ?? fields.tryoutId) === parentId)
    .sort((a, b) => place(a) - place(b));
}

export function skillOf(
  book: Book,
  { id, fields: { name, weight, measure = {}, choices = [] } }: Entry,
) {
  // A history of scales is the server's own: a change that arrives after a later one is set aside.
  const ladder = book.things.get(id)!.ladder!;
  const scale = topOf(ladder);
  const { worst, best } = scale.kind === 'measure' ? measure : ({} as any);
  /** The worst and the best, if it counts. */
  const ends = !scale.kind ? endsOf(scale) : worst === undefined ? undefined : [worst, best];
  return { id, name, weight, measure, choices, ladder, scale, ends };
}

export type Skill = ReturnType<typeof skillOf>;

/** A tryout's events and skills that are not deleted, whether or not the tryout is. */
export function eventsOf(book: Book, { entries }: Facts, tryoutId: string) {
  const { eventOrder } = entries.tryout.find(({ id }) => id === tryoutId)!.fields;
  return inOrder(entries.event, tryoutId, eventOrder).map(({ id, fields }) => ({
    name: fields.name as string,
    isOptional: !!fields.optional,
    skills: inOrder(entries.skill, id, fields.skillOrder).map((skill) => skillOf(book, skill)),
  }));
}
