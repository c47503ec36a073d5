import { afterPaint } from '@/sync/view/queries';
import { neighbour } from './place';
import type { PickAthlete, ScoringState } from './store';

// The header and the skills are drawn on three pages in a ring. The one in front has whoever is up, and the two
// behind it have the next athlete and the previous one, so that a step only turns the ring.

export const PAGES = [0, 1, 2];

const stepsTo = (page: number, { turns }: ScoringState): number =>
  (((page - turns) % PAGES.length) + PAGES.length) % PAGES.length;

export const isInFront = (now: ScoringState, page: number): boolean => stepsTo(page, now) === 0;

/** A page behind takes its new athlete once the step is painted. */
const readyOn = afterPaint((now: ScoringState, page: number) => {
  const steps = stepsTo(page, now);
  return steps === 0 ? now.athlete : neighbour(now, steps === 1 ? 'next' : 'previous');
});

/** The front page never waits: after a jump, it is redrawn in place. */
const athleteOn = (now: ScoringState, page: number): ReturnType<PickAthlete> =>
  isInFront(now, page) ? now.athlete : now.ask(readyOn, page);

/** By page. As a query of its own, a turn that leaves a page its athlete works out none of its rows. */
export const WHO_IS_ON = PAGES.map(
  (page): PickAthlete =>
    (now) =>
      now.ask(athleteOn, page),
);
