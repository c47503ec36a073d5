import { averageOf, totalOf } from '../reading/average';
import { formatAverage, roundTo, type Scorecard } from '../reading/scorecard';
import type { PlacedEvent, PlacedSkill, Setup } from '../reading/setup';
import { measureWords } from '../scoring/measures';
import { isLowBest, UNFINISHED } from '../skills/skill';
import { DECIMALS } from './ranks';
import { isLowScoreBest, type AthleteResult, type Results } from './results';

/** Something that results can show for each athlete, and be sorted by. */
export interface ResultColumn {
  /** A figure's name, or the id of a tryout, an event or a skill. */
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
  if (value === undefined) return '–';
  return isPoints ? String(roundTo(value, DECIMALS)) : roundTo(value, DECIMALS).toFixed(DECIMALS);
}

function columnOf(
  setup: Setup,
  id: string,
  title: string,
  value: ResultColumn['value'],
  isPoints = false,
): ResultColumn {
  const lowIsBest = isPoints ? isLowScoreBest(setup) : !!setup.scale.lowIsBest;
  return { id, title, lowIsBest, value, text: (result) => scoreText(value(result), isPoints) };
}

/** Each figure that sums an athlete up. The last is the one that ranks. */
export function figureColumns({ setup, combined }: Results): ResultColumn[] {
  const { total: isPoints, rankBy } = setup.tryout;
  const columns = [columnOf(setup, 'average', 'Average', ({ card }) => card.average)];
  if (isPoints) {
    const total = columnOf(setup, 'total', 'Total', ({ card }) => card.total?.points, true);
    const outOf = ({ card }: AthleteResult): string =>
      card.total ? ` of ${scoreText(card.total.outOf, true)}` : '';
    columns.push({ ...total, text: (result) => total.text(result) + outOf(result) });
  }
  if (rankBy === 'evened') {
    columns.push(columnOf(setup, 'evened', 'Evened average', ({ evened }) => evened?.average));
    if (isPoints)
      columns.push(
        columnOf(setup, 'evenedTotal', 'Evened total', (one) => one.evened?.total, true),
      );
  }
  combined.forEach(({ tryout: { id, name, date } }, at) => {
    const hasNamesake = combined.some(({ tryout }) => tryout.name === name && tryout.id !== id);
    const title = hasNamesake ? `${name} (${date})` : name;
    columns.push(columnOf(setup, id, title, (result) => result.combined?.[at]));
  });
  if (combined.length > 0)
    columns.push(columnOf(setup, 'combined', 'Combined', (one) => one.score));
  return columns;
}

/** What the tryout ranks by, unless that is its plain average or total. */
export function rankedByText({ setup, combined }: Omit<Results, 'groups'>): string | undefined {
  const { total, rankBy } = setup.tryout;
  const parts = combined.map(
    ({ tryout, weight }) =>
      `${tryout.name} (${tryout.rankBy === 'evened' ? 'evened, ' : ''}weight ${weight})`,
  );
  if (parts.length > 0) return `combined average of ${parts.join(', ')}`;
  return rankBy === 'evened' ? `evened ${total ? 'total' : 'average'}` : undefined;
}

/** The names of the combined tryouts in which an athlete who has a rank had none. */
export function missedTryouts({ combined }: Results, result: AthleteResult): string[] {
  return combined
    .filter((_, at) => result.rank && result.combined?.[at] === undefined)
    .map(({ tryout }) => tryout.name);
}

/** Goalkeeping may have no weight in the athlete's average, and still has an average of its own. */
export function countedSkills(event: PlacedEvent): PlacedSkill[] {
  const countable = event.skills.filter(({ range }) => range);
  const isWeighted = countable.some(({ weight }) => weight > 0);
  return isWeighted ? countable : countable.map((skill) => ({ ...skill, weight: 1 }));
}

/** An event's average on the tryout's scale, or its points. None if nothing in it can count. */
export function eventColumn(setup: Setup, event: PlacedEvent): ResultColumn | undefined {
  const skills = countedSkills(event);
  if (skills.length === 0) return undefined;
  const { total: isPoints } = setup.tryout;
  const value = ({ card: { worths } }: AthleteResult): number | undefined =>
    isPoints ? totalOf(skills, worths)?.points : averageOf(setup.scale, skills, worths);
  return columnOf(setup, event.id, event.name, value, isPoints);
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
      return chosenWords(skill, card) || formatAverage(mean);
    },
  };
}
