import type { Clash } from '@/core/checkIn/clashes';
import { Desk } from '@/core/checkIn/desk';
import type { LeagueState } from '@/core/league/state';
import { athleteIn, type ListedAthlete } from '@/core/reading/athletes';
import { childrenOf } from '@/core/reading/children';
import { byName } from '@/core/scoring/athleteOrder';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint } from '@/sync/view/queries';

/** The athlete as the tryout has them, on its list or not. It reads no other athlete. */
export function atDesk(
  state: LeagueState,
  view: LeagueView,
  tryoutId: string,
  id: string,
): ListedAthlete | undefined {
  const [tryout, athlete] = [state.get('tryout', tryoutId), view.athlete(id)];
  return tryout && athlete && athleteIn(state, tryout, athlete);
}

export interface Turnout {
  /** Mutable: ask it in an event handler. */
  desk: Desk;
  /** By name. A check-in leaves this list alone, so read an athlete's bib with `atDesk`. */
  athletes: readonly ListedAthlete[];
  here: number;
  absent: number;
  clashes: readonly Clash[];
  /** Takes in one athlete's change, and says whether the list stays as it is. */
  update(athlete: ListedAthlete): boolean;
}

/**
 * It depends on each athlete and not on the list, so that a check-in costs the same at any size.
 * Until a tryout first closes, a rating or check-in that puts someone on or off its list changes whether they are here.
 */
export function turnoutOf(state: LeagueState, view: LeagueView, tryoutId: string): Turnout {
  if (state.get('tryout', tryoutId)?.stamps.list) view.athletesIn(tryoutId);
  for (const { id } of childrenOf(state)) view.queries.ask(atDesk, view, tryoutId, id);
  return view.queries.answers.untracked(() => {
    const athletes = [...view.athletesIn(tryoutId)].sort(byName);
    const desk = new Desk(state, athletes);
    function update(athlete: ListedAthlete): boolean {
      const was = desk.athlete(athlete.id);
      const stays = !!was && (was.attendance !== 'here' || athlete.attendance === 'here');
      if (stays) desk.update(state, athlete);
      return stays;
    }
    return { desk, athletes, update, ...desk.counts, clashes: desk.clashes() };
  });
}

turnoutOf.patch = (before: Turnout, changed: unknown[]): Turnout | undefined => {
  const { desk, update } = before;
  const isPatched = changed.every((athlete) => athlete && update(athlete as ListedAthlete));
  return isPatched ? { ...before, ...desk.counts, clashes: desk.clashes() } : undefined;
};

export const shownTurnout = afterPaint((_: LeagueState, view: LeagueView, tryoutId: string) =>
  view.queries.ask(turnoutOf, view, tryoutId),
);

export const isOnList = afterPaint(
  (_: LeagueState, view: LeagueView, tryoutId: string, id: string) =>
    !!view.queries.ask(turnoutOf, view, tryoutId).desk.athlete(id),
);
