import type { Book } from './book';
import type { Entry, Facts } from './said';
import { carriedOver, topOf } from './scales';
import type { Scale } from './tap';

export const endsOf = ({ min, max, lowIsBest }: Scale) => (lowIsBest ? [max, min] : [min, max]);

/** First those that the last reorder names, then the rest as they were added. */
function inOrder(entries: Entry[], parentId: string, order: string[] = []) {
  const place = ({ id }: Entry) => (order.includes(id) ? order.indexOf(id) : order.length);
  return entries
    .filter(({ deletion, fields }) => !deletion && (fields.eventId ?? fields.tryoutId) === parentId)
    .sort((a, b) => place(a) - place(b));
}

export function skillOf(book: Book, { id, fields }: Entry) {
  const { name, weight, measure = {}, choices = [], bandsScaleId } = fields;
  // A history of scales is the server's own: a change that arrives after a later one is set aside.
  const { ladder, tryoutId } = book.things.get(id)!;
  const scale = topOf(ladder!);
  const shared = book.things.get(tryoutId!)!.ladder!;
  const { worst, best, byPlace, bands } = scale.kind === 'measure' ? measure : ({} as any);
  const between = worst === undefined ? undefined : [worst, best];
  /** The worst and the best, if it counts. */
  const ends = !scale.kind ? endsOf(scale) : byPlace || bands ? endsOf(topOf(shared)) : between;
  /** A band's step moves as a rating of that step would. On a scale turned round, it converts. */
  function stepOf(value: number) {
    const now = topOf(shared);
    const written =
      shared.rungs.find(({ tapId }) => tapId === bandsScaleId) ??
      shared.moves.get(bandsScaleId)?.to;
    return written && !written.lowIsBest !== !now.lowIsBest
      ? carriedOver(value, written, now, true)!
      : (shared.worths.get(bandsScaleId)?.get(value)?.now ?? value);
  }
  return { id, name, weight, measure, choices, ladder: ladder!, scale, ends, stepOf };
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
