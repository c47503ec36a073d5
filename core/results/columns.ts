import { averageOf, totalOf } from '../reading/average';
import { formatAverage, roundTo, type Scorecard } from '../reading/scorecard';
import type { PlacedEvent, PlacedSkill, Setup } from '../reading/setup';
import { measureWords } from '../scoring/measures';
import { isLowBest, UNFINISHED } from '../skills/skill';
import { DECIMALS, type AthleteResult, type Basis } from './results';

/** Something that results can show for each athlete, and be sorted by. */
export interface ResultColumn {
  /** A basis, or an event's or skill's id. */
  id: string;
  title: string;
  lowIsBest: boolean;
  value(result: AthleteResult): number | undefined;
  text(result: AthleteResult): string;
}

export function rankText(rank: number | undefined): string {
  if (rank === undefined) return '–';
  const isTeen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${(!isTeen && ['th', 'st', 'nd', 'rd'][rank % 10]) || 'th'}`;
}

export function scoreText(value: number | undefined, isPoints = false): string {
  return isPoints && value !== undefined ? String(roundTo(value, DECIMALS)) : formatAverage(value);
}

/** Says why two averages that look equal may differ in rank. A total is shown as it is ranked. */
export function rankedByText(
  { tryout }: Setup,
  result: AthleteResult,
  basis: Basis,
): string | undefined {
  const { score } = result[basis];
  if (score === undefined || tryout.total) return undefined;
  const name = basis === 'evened' ? 'evened average' : 'average';
  return `Ranked by the ${name} to two decimals: ${roundTo(score, DECIMALS).toFixed(DECIMALS)}`;
}

function columnOf(
  { scale, tryout }: Setup,
  id: string,
  title: string,
  value: ResultColumn['value'],
): ResultColumn {
  const lowIsBest = !!scale.lowIsBest && !tryout.total;
  return { id, title, lowIsBest, value, text: (result) => scoreText(value(result), tryout.total) };
}

export function scoreColumn(setup: Setup, basis: Basis): ResultColumn {
  const title = basis === 'evened' ? 'Evened' : setup.tryout.total ? 'Total' : 'Average';
  const column = columnOf(setup, basis, title, (result) => result[basis].score);
  const outOf = ({ total }: Scorecard): string =>
    total && basis === 'plain' ? ` of ${scoreText(total.outOf, true)}` : '';
  return { ...column, text: (result) => column.text(result) + outOf(result.card) };
}

/** An event's average on the tryout's scale, or its points. None if nothing in it can count. */
export function eventColumn(setup: Setup, event: PlacedEvent): ResultColumn | undefined {
  const countable = event.skills.filter(({ range }) => range);
  if (countable.length === 0) return undefined;
  // Goalkeeping may have no weight in the athlete's average, and still has an average of its own.
  const isWeighted = countable.some(({ weight }) => weight > 0);
  const skills = isWeighted ? countable : countable.map((skill) => ({ ...skill, weight: 1 }));
  return columnOf(setup, event.id, event.name, ({ card: { worths } }) =>
    setup.tryout.total ? totalOf(skills, worths)?.points : averageOf(setup.scale, skills, worths),
  );
}

/** Every word that a coach chose, in the form's order. */
export function chosenWords({ choices, index }: PlacedSkill, { chosen }: Scorecard): string {
  return choices
    .filter(({ value }) => chosen[index]?.includes(value))
    .map(({ label }) => label)
    .join(' / ');
}

/** One coach's rating as they saw it. */
export function ratingText(
  { skillKind, measure, choices, labels }: PlacedSkill,
  value: number,
): string {
  if (skillKind === 'measure') return measureWords(measure, value);
  const words = skillKind === 'choice' ? choices : labels.wordsOnChips ? labels.stepLabels : [];
  return words?.find((word) => word.value === value)?.label ?? String(value);
}

/** A skill's mean in its own units. */
export function skillColumn(skill: PlacedSkill): ResultColumn {
  const { id, name, index, skillKind, measure, scale } = skill;
  const lowIsBest = skillKind === 'measure' ? isLowBest(measure) : !!scale.lowIsBest;
  const last = lowIsBest ? Number.MAX_SAFE_INTEGER : Number.MIN_SAFE_INTEGER;
  return {
    id,
    title: name,
    lowIsBest,
    value: ({ card: { means, chosen } }) =>
      means[index] === UNFINISHED ? last : (means[index] ?? chosen[index]?.[0]),
    text({ card }) {
      const mean = card.means[index];
      if (skillKind === 'measure' && mean !== undefined)
        return measureWords(measure, mean, card.decimals?.[index]);
      return chosenWords(skill, card) || scoreText(mean);
    },
  };
}
