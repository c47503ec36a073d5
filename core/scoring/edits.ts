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

export function movableRatings(skills: readonly PlacedSkill[], from: Side, to: Side): Movable[] {
  return skills.flatMap((skill) => {
    const [value, theirs] = [myRating(from.card, skill), myRating(to.card, skill)];
    if (value === undefined) return [];
    const differs = theirs !== undefined && String(theirs) !== String(value);
    return {
      key: skill.id,
      title: `${skill.name}: ${ratingWords(skill, value)}`,
      replaces: differs ? ratingWords(skill, theirs) : undefined,
      edits: [
        { athleteId: to.athleteId, skill, value },
        { athleteId: from.athleteId, skill, value: undefined },
      ],
    };
  });
}

export function movableNote(from: Side, to: Side): Movable[] {
  const text = from.card.myNote;
  if (text.trim() === '') return [];
  const replaces = to.card.myNote.trim() ? `note “${to.card.myNote}”` : undefined;
  const edits = [
    { athleteId: to.athleteId, text },
    { athleteId: from.athleteId, text: '' },
  ];
  return [{ key: 'note', title: 'My note', replaces, edits }];
}

/** For two children who were rated as each other: whatever differs between them changes places. */
export function swappable(skills: readonly PlacedSkill[], one: Side, other: Side): Movable[] {
  return skills.flatMap((skill) => {
    const [first, second] = [myRating(one.card, skill), myRating(other.card, skill)];
    if (String(first) === String(second)) return [];
    return {
      key: skill.id,
      title: `${skill.name}: ${ratingWords(skill, first)} and ${ratingWords(skill, second)}`,
      edits: [
        { athleteId: other.athleteId, skill, value: first },
        { athleteId: one.athleteId, skill, value: second },
      ],
    };
  });
}

export function swappableNotes(one: Side, other: Side): Movable[] {
  const edits = [
    { athleteId: other.athleteId, text: one.card.myNote },
    { athleteId: one.athleteId, text: other.card.myNote },
  ];
  return one.card.myNote === other.card.myNote ? [] : [{ key: 'note', title: 'My notes', edits }];
}
