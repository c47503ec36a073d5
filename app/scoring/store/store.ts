import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ListedAthlete } from '@/core/reading/athletes';
import { survivorOf } from '@/core/reading/children';
import type { Scorecard } from '@/core/reading/scorecard';
import type { Setup } from '@/core/reading/setup';
import { ageGroupsOf, type AgeGroup } from '@/core/scoring/ageGroups';
import { BY_BIB, BY_NAME, type Naming } from '@/core/scoring/bibs';
import {
  firstExpected,
  freezeOrder,
  lineupOf,
  sortAthletes,
  type FrozenOrder,
  type Lineup,
  type SortOrder,
} from '@/core/scoring/lineup';
import { stationOf, type Station } from '@/core/scoring/station';
import { lastStep, type UndoStep } from '@/core/scoring/undoHistory';
import type { Preferences } from '@/sync/preferences';
import type { LeagueView } from '@/sync/view/leagueView';
import { afterPaint, Queries } from '@/sync/view/queries';

export type Mode = 'athlete' | 'skill';

/** What this device remembers about a tryout. */
export interface Choices {
  mode: Mode;
  sort: SortOrder;
  eventIds?: readonly string[];
  ageGroup?: string;
  athleteId?: string;
  skillId?: string;
  /** The last place in the lineup that was up. After a jump out of it, Next carries on from here. */
  anchor: number;
  /** The athlete whose means and notes I asked to see. */
  revealedId?: string;
}

/** All that the store keeps. Everything else is a query of this and the league. */
interface Place {
  choices: Choices;
  order: FrozenOrder | undefined;
  /** Steps to the next athlete, less steps to the previous one. */
  turns: number;
  /** The measure whose keypad is open. */
  measuring?: { skillId: string; athleteId: string; attempt?: number };
  undoHistory: readonly UndoStep[];
}

/** The tryout from my place in it. A query depends on the parts that it reads. */
export interface ScoringState extends Pick<Place, 'choices' | 'measuring' | 'turns'> {
  view: LeagueView;
  ask: Queries<ScoringState>['ask'];
  setup: Setup;
  station: Station;
  naming: Naming;
  /** Whether the other coaches' ratings and notes are kept from me. */
  isPrivate: boolean;
  /** The tryout's own list, with its bibs. Those who are absent are on it. */
  roster: readonly ListedAthlete[];
  ageGroups: readonly AgeGroup[];
  ageGroup: AgeGroup | undefined;
  /** Those of my age group, or the whole roster, in no order. */
  athletes: readonly ListedAthlete[];
  order: FrozenOrder;
  lineup: Lineup;
  /** Who is up. Nobody takes a deleted athlete's place unasked, or they would get the next rating. */
  athlete: ListedAthlete | undefined;
  revealedId: Choices['revealedId'];
  /** An athlete of the list, or the one that they have been merged into. */
  find: (athleteId: string) => ListedAthlete | undefined;
  /** A scorecard as it is this instant: for a skill's control, and for actions. */
  card: (athleteId: string) => Scorecard;
  /** These two, like the roster, follow a press by a frame, so that they cannot hold up its paint. */
  paintedCard: (athleteId: string) => Scorecard;
  undoStep: UndoStep | undefined;
}

/** Picks the athlete that something shows. */
export type PickAthlete = (now: ScoringState) => ListedAthlete | undefined;

/** One coach's place in one tryout. Screens read it with `useAnswer`, and actions read `now`. */
export interface ScoringStore {
  view: LeagueView;
  tryoutId: string;
  place: StoreApi<Place>;
  now: ScoringState;
  queries: Queries<ScoringState>;
  /** Remembers choices, and with them another order of athletes or a freshly sorted one. */
  choose(choices: Partial<Choices>, order?: FrozenOrder | 'fresh', turn?: number): void;
}

const DEFAULTS: Choices = { mode: 'athlete', sort: 'bib', anchor: -1 };

export const paintedCard = afterPaint((now: ScoringState, id: string) => now.card(id));

export function createScoringStore(
  view: LeagueView,
  tryoutId: string,
  preferences: Preferences,
): ScoringStore {
  const keys = { choices: `scoring/${tryoutId}`, order: `order/${tryoutId}` };
  const { answers } = view.queries;
  const queries = new Queries<ScoringState>(() => now, answers);
  const place = createStore<Place>(() => ({
    choices: { ...DEFAULTS, ...preferences.get<Choices>(keys.choices) },
    order: preferences.get<FrozenOrder>(keys.order),
    turns: 0,
    undoHistory: [],
  }));

  place.subscribe((after, before) => {
    for (const name of Object.keys(after) as (keyof Place)[]) {
      if (after[name] !== before[name]) answers.touch(`${name} in ${tryoutId}`);
    }
    answers.wake();
  });

  function placed<Name extends keyof Place>(name: Name): Place[Name] {
    answers.track(`${name} in ${tryoutId}`);
    return place.getState()[name];
  }

  /** One choice alone, so that Next, which changes others, leaves the lists as they are. */
  const choice = (_: ScoringState, name: keyof Choices): unknown => now.choices[name];
  const chosen = <Name extends keyof Choices>(name: Name): Choices[Name] =>
    queries.ask(choice, name) as Choices[Name];
  const isAnyoneUp = (): boolean => !!now.choices.athleteId;
  const byId = (): Map<string, ListedAthlete> => new Map(now.roster.map((one) => [one.id, one]));

  const parts: { [Name in keyof Omit<ScoringState, Fixed>]-?: () => ScoringState[Name] } = {
    choices: () => placed('choices'),
    measuring: () => placed('measuring'),
    turns: () => placed('turns'),
    revealedId: () => chosen('revealedId'),
    setup: () => view.setup(tryoutId)!,
    station: () => stationOf(now.setup, chosen('eventIds')),
    naming: () => (now.setup.tryout.scoreByBib ? BY_BIB : BY_NAME),
    isPrivate: () => !!now.setup.tryout.ownRatingsOnly && view.role() !== 'owner',
    roster: afterPaint<void, [], readonly ListedAthlete[]>(() => view.athletesIn(tryoutId)),
    ageGroups: () => ageGroupsOf(now.roster),
    ageGroup: () => now.ageGroups.find(({ key }) => key === chosen('ageGroup')),
    athletes: () => now.ageGroup?.athletes ?? now.roster,
    // The order holds only once somebody is up: until then the roster may still be arriving.
    order: () =>
      (queries.ask(isAnyoneUp) && placed('order')) ||
      freezeOrder(sorted(now, chosen('sort')), now.athletes),
    // By skill, a row that moved would put another child under the thumb.
    lineup: () =>
      lineupOf(now.order, now.athletes, chosen('sort') === 'bib' && chosen('mode') === 'athlete'),
    athlete() {
      const id = chosen('athleteId');
      return id ? now.find(id) : (firstExpected(now.lineup, 0, 1) ?? now.lineup.athletes[0]);
    },
    undoStep: afterPaint<void, [], UndoStep | undefined>(() =>
      lastStep(placed('undoHistory'), now),
    ),
  };

  const now = {
    view,
    ask: (query, ...keys) => queries.ask(query, ...keys),
    find: (id) => queries.ask(byId).get(view.read(survivorOf, id)?.id ?? id),
    card: (id) => view.scorecard(tryoutId, id),
    paintedCard: (id) => queries.ask(paintedCard, id),
  } as ScoringState;
  for (const [name, query] of Object.entries<() => unknown>(parts)) {
    Object.defineProperty(now, name, { get: () => queries.ask(query) });
  }

  function choose(changed: Partial<Choices>, order?: FrozenOrder | 'fresh', turn = 0): void {
    const choices = { ...now.choices, ...changed };
    const turns = now.turns + turn;
    place.setState({ choices, turns, order: order === 'fresh' ? undefined : (order ?? now.order) });
    if (order || 'eventIds' in changed || 'mode' in changed) answers.catchUp();
    if (order === 'fresh') place.setState({ order: now.order });
    preferences.set(keys.choices, choices);
    if (now.order !== preferences.get(keys.order)) preferences.set(keys.order, now.order);
  }

  return { view, tryoutId, place, now, queries, choose };
}

type Fixed = 'view' | 'ask' | 'find' | 'card' | 'paintedCard';

/** By average the best come first, and a points sheet goes by its totals. */
export function sorted(
  { athletes, card, setup, view }: ScoringState,
  sort: SortOrder,
): ListedAthlete[] {
  return sortAthletes(athletes, sort, ({ id }) => {
    if (!view.hasAllRatings(setup.tryout.id)) return undefined;
    const { average, total } = card(id);
    return total?.points ?? (average && setup.scale.lowIsBest ? -average : average);
  });
}
