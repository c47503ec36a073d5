import { roundTo, type Scorecard } from '../reading/scorecard';
import type { PlacedSkill } from '../reading/setup';
import { sum } from '../utils/numbers';

/** Results are shown, ranked and exported to this many decimals, so equal numbers rank equal. */
export const DECIMALS = 2;

export interface Standing {
  /** The figure that ranks. With too few ratings behind it, it has no rank. */
  score: number | undefined;
  /** Within the age group. */
  rank: number | undefined;
}

/** Best first, with those who have no value last. Equals keep their order. */
export function bestFirst<Item>(
  items: readonly Item[],
  valueOf: (item: Item) => number | undefined,
  lowIsBest: boolean,
): Item[] {
  const keyed = items.map((item) => {
    const value = valueOf(item);
    return { item, key: value === undefined ? Number.MAX_VALUE : lowIsBest ? value : -value };
  });
  return keyed.sort((a, b) => a.key - b.key).map(({ item }) => item);
}

/** A test of who has at least half the weight of these skills that the median rated athlete has. */
export function hasEnoughRatings(
  skills: readonly PlacedSkill[],
  ageGroup: readonly { card: Scorecard }[],
): (athlete: { card: Scorecard }) => boolean {
  const weightOf = ({ card }: { card: Scorecard }): number =>
    sum(skills.map(({ index, weight }) => (card.worths[index] === undefined ? 0 : weight)));
  const weights = ageGroup.map(weightOf).filter((weight) => weight > 0);
  weights.sort((a, b) => a - b);
  const middle = (weights.length - 1) / 2;
  const median = (weights[Math.floor(middle)]! + weights[Math.ceil(middle)]!) / 2;
  // Sums of tenths are not exact.
  return (athlete) => weightOf(athlete) > median / 2 - 1e-9;
}

/**
 * One age group with its ranks, and below them those who have none. Equal scores share a rank, and
 * the next is passed over: 1, 2, 2, 4.
 */
export function ranked<Item extends Pick<Standing, 'score'>>(
  items: readonly Item[],
  lowIsBest: boolean,
  mayRank: (item: Item) => boolean = () => true,
): (Item & Standing)[] {
  const shown = ({ score }: Item): number | undefined => score && roundTo(score, DECIMALS);
  const withRank: (Item & Standing)[] = [];
  const without: (Item & Standing)[] = [];
  for (const item of bestFirst(items, shown, lowIsBest)) {
    const above = withRank.at(-1);
    const rank = above && shown(above) === shown(item) ? above.rank : withRank.length + 1;
    if (item.score !== undefined && mayRank(item)) withRank.push({ ...item, rank });
    else without.push({ ...item, rank: undefined });
  }
  return [...withRank, ...without];
}
