import type { Scorecard } from '../reading/scorecard';
import type { PlacedSkill } from '../reading/setup';

/** One thing that I enter for an athlete: a rating, which is cleared without a value, or the note. */
export type Edit =
  | { athleteId: string; skillId: string; value: number | undefined }
  | { athleteId: string; text: string };

/** Something entered for the wrong athlete, and what it takes to give it to the right one. */
export interface Movable {
  key: string;
  title: string;
  /** Whether the right athlete has something else of mine there, which would be lost. */
  replaces?: string;
  edits: readonly Edit[];
}

interface Side {
  athleteId: string;
  card: Scorecard;
}

export function movables(skills: readonly PlacedSkill[], from: Side, to: Side): Movable[] {
  const ratings = skills.flatMap(({ id: skillId, name, index }): Movable[] => {
    const value = from.card.mine[index];
    const theirs = to.card.mine[index];
    if (value === undefined) return [];
    const replaces = theirs === undefined || theirs === value ? undefined : String(theirs);
    const edits = [
      { athleteId: to.athleteId, skillId, value },
      { athleteId: from.athleteId, skillId, value: undefined },
    ];
    return [{ key: skillId, title: `${name}: ${value}`, replaces, edits }];
  });

  const text = from.card.myNote;
  if (text.trim() === '') return ratings;
  const replaces = to.card.myNote.trim() ? `note “${to.card.myNote}”` : undefined;
  const edits = [
    { athleteId: to.athleteId, text },
    { athleteId: from.athleteId, text: '' },
  ];
  return [...ratings, { key: 'note', title: 'My note', replaces, edits }];
}
