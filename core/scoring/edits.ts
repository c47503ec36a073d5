import type { Scorecard } from '../reading/scorecard';
import type { PlacedSkill } from '../reading/setup';
import { ratingText } from '../results/columns';
import { measureWords } from './measures';

/** A step, a choice, or a measure's attempts. `undefined` is no rating. */
export type RatingValue = number | readonly number[] | undefined;

export interface NoteEdit {
  athleteId: string;
  text: string;
}

/** Sets or clears one of my ratings of an athlete, or my note. */
export type CardEdit = { athleteId: string; skill: PlacedSkill; value: RatingValue } | NoteEdit;

export function myRating({ mine, myAttempts }: Scorecard, { index }: PlacedSkill): RatingValue {
  return myAttempts[index] ?? mine[index];
}

export function ratingWords(skill: PlacedSkill, value: RatingValue): string {
  if (value === undefined) return 'unrated';
  if (typeof value === 'number') return ratingText(skill, value);
  return value.map((attempt) => measureWords(skill.measure, attempt)).join(', ');
}

/** Something entered for the wrong athlete, and what it takes to give it to the right one. */
export interface Movable {
  key: string;
  title: string;
  /** What else of mine the right athlete has there, which would be lost. */
  replaces?: string;
  edits: readonly CardEdit[];
}

interface Side {
  athleteId: string;
  card: Scorecard;
}

/** With `isSwap`, for two children who were rated as each other, what differs changes places. */
export function movableRatings(
  skills: readonly PlacedSkill[],
  from: Side,
  to: Side,
  isSwap = false,
): Movable[] {
  return skills.flatMap((skill) => {
    const [value, theirs] = [myRating(from.card, skill), myRating(to.card, skill)];
    const differs = String(theirs) !== String(value);
    if (isSwap ? !differs : value === undefined) return [];
    const [words, theirWords] = [ratingWords(skill, value), ratingWords(skill, theirs)];
    return {
      key: skill.id,
      title: `${skill.name}: ${words}${isSwap ? ` and ${theirWords}` : ''}`,
      replaces: !isSwap && differs && theirs !== undefined ? theirWords : undefined,
      edits: [
        { athleteId: to.athleteId, skill, value },
        { athleteId: from.athleteId, skill, value: isSwap ? theirs : undefined },
      ],
    };
  });
}

export function movableNote(from: Side, to: Side, isSwap = false): Movable[] {
  const [text, theirs] = [from.card.myNote, to.card.myNote];
  if (isSwap ? text === theirs : text.trim() === '') return [];
  const replaces = !isSwap && theirs.trim() ? `note “${theirs}”` : undefined;
  const edits = [
    { athleteId: to.athleteId, text },
    { athleteId: from.athleteId, text: isSwap ? theirs : '' },
  ];
  return [{ key: 'note', title: 'My note', replaces, edits }];
}
