import type { Book, Said } from './book';
import { byStamp } from './said';

// Rule 23: private scoring.

/** A test of whether one coach's ratings and notes in a tryout are kept from this viewer. */
function keptFrom({ accepted, ownerId }: Book, viewerId: string) {
  const words = [...accepted.values()]
    .filter(({ payload }) => payload.ownRatingsOnly !== undefined)
    .sort((a, b) => byStamp(a.stamp, b.stamp));
  const isPrivate = new Map(words.map(({ payload }) => [payload.id, payload.ownRatingsOnly]));
  return (tryoutId: string, coachId: string) =>
    viewerId !== ownerId && coachId !== viewerId && isPrivate.get(tryoutId) === true;
}

/** The league as one member may know it, and what is kept from them. */
export function asSeenBy(book: Book, viewerId: string) {
  const isKept = keptFrom(book, viewerId);
  const isHidden = ({ entity, payload, userId }: Said) =>
    (entity === 'rating' || entity === 'note') && isKept(payload.tryoutId, userId);
  const accepted = new Map([...book.accepted].filter(([, one]) => !isHidden(one)));
  return { seen: { ...book, accepted }, hidden: [...book.accepted.values()].filter(isHidden) };
}

/** Those of these rows that a member may not be given. */
export function forbiddenRows<Row extends { kind: string; id: string }>(
  book: Book,
  viewerId: string,
  rows: Iterable<Row>,
) {
  const evaluations = [...rows].filter(({ kind }) => kind === 'evaluation');
  if (evaluations.length === 0) return [];
  const isKept = keptFrom(book, viewerId);
  return evaluations.filter(({ id }) => isKept(id.split('/')[0]!, id.split('/')[2]!));
}
