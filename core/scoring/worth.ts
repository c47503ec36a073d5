import { worthOf } from '../reading/average';
import { heldWithin, type PlacedSkill } from '../reading/skills';
import { resultOf, UNFINISHED, type Measure } from '../skills/skill';
import { parseMeasure, UNFINISHED_TEXT, unreadWords } from './measures';

// What a coach is told of a measure's points while entering it.

export type Counting = Pick<PlacedSkill, 'range' | 'isPoints'>;

/** "out of 25", for points that are typed. */
export function outOfWords({ range, isPoints }: Counting): string | undefined {
  return isPoints && range ? `out of ${Math.max(range.worst, range.best)}` : undefined;
}

/** What a coach typed for one attempt, or why it cannot be taken. */
export function readAttempt(
  measure: Measure,
  { range, isPoints }: Counting,
  typed: string,
): { value?: number; error?: string } {
  if (typed.trim().toUpperCase() === UNFINISHED_TEXT) return { value: UNFINISHED };
  const value = parseMeasure(measure, typed);
  if (value === undefined) return { error: unreadWords(measure, typed) };
  const held = isPoints && range ? heldWithin(range, value) : value;
  if (held === value) return { value };
  return { error: held < value ? `This is out of ${held}.` : `The least is ${held}.` };
}

/** "Worth 4", where bands say so. */
export function worthWords(
  measure: Measure,
  { range }: Counting,
  attempts: readonly (number | undefined)[],
): string | undefined {
  const made = attempts.filter((attempt) => attempt !== undefined);
  if (!measure.bands || made.length === 0) return undefined;
  return `Worth ${worthOf({ measure, range, skillKind: 'measure' }, resultOf(measure, made))}`;
}
