import { choicesIn, type LiveRating } from '../reading/ratings';
import { roundTo, type Scorecard } from '../reading/scorecard';
import type { PlacedSkill } from '../reading/setup';
import { chosenWords } from '../results/columns';
import { DECIMALS } from '../results/ranks';
import { ratingWords } from '../scoring/edits';
import { UNFINISHED_TEXT } from '../scoring/measures';
import { UNFINISHED } from '../skills/skill';
import { csvCells, type Cell } from './csv';

/** Drops only the noise of binary fractions from a mean of attempts. */
const EXACT_DECIMALS = 6;

/** A skill's mean as a number of its own unit, or the words that were chosen. */
export function skillCell(skill: PlacedSkill, card: Scorecard): Cell {
  if (skill.skillKind === 'choice') return chosenWords(skill, card);
  const mean = card.means[skill.index];
  return mean === UNFINISHED ? UNFINISHED_TEXT : mean && roundTo(mean, DECIMALS);
}

/** One coach's rating, ready to stand in a line. */
export function ratingCell({ skill, value, stored }: LiveRating): string | number {
  if (skill.skillKind === 'choice') return csvCells([ratingWords(skill, choicesIn(skill, stored))]);
  return value === UNFINISHED ? UNFINISHED_TEXT : roundTo(value, EXACT_DECIMALS);
}
