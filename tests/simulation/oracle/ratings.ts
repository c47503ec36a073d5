import { survivor, type Book, type Cell, type Thing } from './book';
import { topOf } from './scales';

export const mean = (values: number[]) =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** A tryout's skills that are not deleted, whether or not the tryout is. */
export function liveSkills(book: Book, tryout: Thing) {
  const isGone = ({ isDeleted }: Thing) => isDeleted;
  return [...book.things.values()].filter(
    (skill) =>
      skill.kind === 'skill' &&
      skill.tryoutId === tryout.id &&
      ![skill, book.things.get(skill.parentId!)!].some(isGone),
  );
}

/** Of these cells, each coach's latest for each child, filed under that child. */
export function standingCells(book: Book, isWanted: (cell: Cell) => boolean) {
  const latest = new Map<string, Cell>();
  const filled = [...book.cells.values()].filter(
    (cell) => isWanted(cell) && cell.entered !== null && cell.entered !== '',
  );
  for (const cell of filled.sort(
    (a, b) => a.stamp.at - b.stamp.at || (a.athleteId < b.athleteId ? 1 : -1),
  )) {
    const athleteId = survivor(book, cell.athleteId)?.id;
    if (athleteId) latest.set(athleteId + cell.coachId, { ...cell, athleteId });
  }
  return [...latest.values()];
}

function worthOf(skill: Thing, { entered, scaleId }: Cell): number | null {
  const worths = skill.ladder!.worths.get(scaleId!)!;
  const { now } = worths.get(worths.size === 1 ? 0 : (entered as number))!;
  const { kind } = topOf(skill.ladder!);
  if (now === null || !kind) return now;
  const { choices = [], measure = {} } = skill.fields;
  if (kind === 'choice')
    return choices.some(({ value }: any) => value === entered) ? (entered as number) : null;
  const attempts = [...(entered as number[])].sort((a, b) => a - b);
  return measure.take === 'mean' ? mean(attempts) : attempts.at(measure.lowIsBest ? 0 : -1)!;
}

/** A skill's ratings that count today. */
export function ratingsOf(book: Book, skill: Thing) {
  return standingCells(book, ({ skillId }) => skillId === skill.id).flatMap((cell) => {
    const value = worthOf(skill, cell);
    return value === null ? [] : { ...cell, value };
  });
}
