import { mean, sum, type Deviation } from './leans';

const FEWEST_ATHLETES = 5;
/** A correlation counts as opposite from here down, if it is also this many errors below zero. */
const OPPOSITE = -0.3;
const STANDARD_ERRORS = 2.5;

type Pair = [own: number, others: number];

function correlation(pairs: readonly Pair[]): number {
  const ownMean = mean(pairs.map(([own]) => own));
  const othersMean = mean(pairs.map(([, others]) => others));
  const centred = pairs.map(([own, others]): Pair => [own - ownMean, others - othersMean]);
  const spread = sum(centred.map(([x]) => x * x)) * sum(centred.map(([, y]) => y * y));
  return spread < 1e-12 ? 0 : sum(centred.map(([x, y]) => x * y)) / Math.sqrt(spread);
}

/** The coaches who put the same athletes in the opposite order to the other coaches. */
export function oppositeCoaches(
  athletes: readonly (readonly Deviation[])[],
  leans: ReadonlyMap<string, number>,
  found: ReadonlySet<string> = new Set(),
): ReadonlySet<string> {
  const pairsByCoach = new Map<string, Pair[]>();
  const evened = ({ coachId, size }: Deviation): number => size - leans.get(coachId)!;
  for (const deviations of athletes) {
    const unflagged = deviations.filter(({ coachId }) => !found.has(coachId));
    const counted = unflagged.filter(({ isLeftOut }) => !isLeftOut);
    const total = sum(counted.map(evened));
    for (const own of unflagged) {
      const others = counted.length - (own.isLeftOut ? 0 : 1);
      if (others === 0) continue;
      const pair: Pair = [own.size, (total - (own.isLeftOut ? 0 : evened(own))) / others];
      if (!pairsByCoach.get(own.coachId)?.push(pair)) pairsByCoach.set(own.coachId, [pair]);
    }
  }

  const suspects = [...pairsByCoach].flatMap(([coachId, pairs]) => {
    const r = pairs.length < FEWEST_ATHLETES ? 0 : correlation(pairs);
    const isSure = r * r * (pairs.length - 2) >= STANDARD_ERRORS ** 2 * (1 - r * r);
    return r <= OPPOSITE && isSure ? { coachId, r } : [];
  });
  if (suspects.length === 0) return found;
  // One upside-down coach makes their neighbours look opposite too, so the worst goes first.
  // Two who have only each other to go by are equally bad, and both are named.
  const worst = Math.min(...suspects.map(({ r }) => r));
  const flagged = suspects.filter(({ r }) => r - worst < 1e-9).map(({ coachId }) => coachId);
  return oppositeCoaches(athletes, leans, new Set([...found, ...flagged]));
}
