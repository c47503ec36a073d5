import { attemptsOf, choicesIn, type LiveRating } from '../reading/ratings';
import type { Scorecard } from '../reading/scorecard';
import type { PlacedSkill } from '../reading/setup';
import { ratingText } from '../results/columns';
import { decimalsFor, measureText, measureWords } from './measures';

/** A step, one choice or several, or a measure's attempts. `undefined` is no rating. */
export type RatingValue = number | readonly number[] | undefined;

export interface NoteEdit {
  athleteId: string;
  text: string;
}

/** Sets or clears one of my ratings of an athlete, or my note. */
export type CardEdit = { athleteId: string; skill: PlacedSkill; value: RatingValue } | NoteEdit;

export function myRating(card: Scorecard, { index }: PlacedSkill): RatingValue {
  return card.myAttempts[index] ?? card.myChoices[index] ?? card.mine[index];
}

/** My rating once a chip is pressed. One that is chosen already is cleared. */
export function afterPress(
  before: RatingValue,
  pressed: number,
  takesSeveral?: boolean,
): RatingValue {
  const chosen = [before ?? []].flat();
  if (chosen.includes(pressed))
    return chosen.length > 1 ? chosen.filter((one) => one !== pressed) : undefined;
  return takesSeveral ? [...chosen, pressed] : pressed;
}

export function ratingWords(skill: PlacedSkill, value: RatingValue): string {
  if (value === undefined) return 'unrated';
  if (typeof value === 'number') return ratingText(skill, value);
  if (skill.skillKind === 'choice') return value.map((one) => ratingText(skill, one)).join(' / ');
  const decimals = decimalsFor(skill.measure, value);
  return value.map((attempt) => measureWords(skill.measure, attempt, decimals)).join(', ');
}

/** One coach's rating in full: "4.50 s (5.10, 4.50)". */
export function givenWords({
  skill,
  value,
  stored,
}: Pick<LiveRating, 'skill' | 'value' | 'stored'>): string {
  if (skill.skillKind === 'choice') return ratingWords(skill, choicesIn(skill, stored));
  const attempts = attemptsOf(stored);
  if (attempts.length < 2) return ratingText(skill, value);
  const decimals = decimalsFor(skill.measure, [value, ...attempts]);
  const texts = attempts.map((attempt) => measureText(skill.measure, attempt, decimals));
  return `${measureWords(skill.measure, value, decimals)} (${texts.join(', ')})`;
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
