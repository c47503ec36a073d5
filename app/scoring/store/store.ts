import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ListedAthlete } from '@/core/reading/athletes';
import { survivorOf } from '@/core/reading/children';
import type { Scorecard } from '@/core/reading/scorecard';
import type { Setup } from '@/core/reading/setup';
import { ageGroupsOf, type AgeGroup } from '@/core/scoring/ageGroups';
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

/** The tryout as my station sees it. No rating changes any of this. */
interface Scope {
  setup: Setup;
  station: Station;
  /** The tryout's own list, with its bibs. Those who are absent are on it. */
  roster: readonly ListedAthlete[];
  ageGroups: readonly AgeGroup[];
  ageGroup: AgeGroup | undefined;
  /** Those of my age group, or the whole roster, in no order. */
  athletes: readonly ListedAthlete[];
}

/** What means, progress, counts and ranks are worked out from. It is replaced when ratings change. */
export interface Figures extends Scope {
  card: (athleteId: string) => Scorecard;
}

export interface ScoringState extends Scope {
  choices: Choices;
  order: FrozenOrder;
  lineup: Lineup;
  /** Who is up. Nobody takes a deleted athlete's place unasked, or they would get the next rating. */
  athlete: ListedAthlete | undefined;
  /** The measure whose keypad is open. */
  measuring?: { skillId: string; athleteId: string; attempt?: number };
  /** An athlete of the list, or the one that they have been merged into. */
  find: (athleteId: string) => ListedAthlete | undefined;
  /** A scorecard as it is this instant: for a skill's control, and for actions. */
  card: (athleteId: string) => Scorecard;
  /** These three follow a press by a frame, so that what reads them cannot hold up its paint. */
  figures: Figures;
  undoStep: UndoStep | undefined;
  paintedAthlete: ListedAthlete | undefined;
}

/** A selector for the athlete that something shows. */
export type Whose = (state: ScoringState) => ListedAthlete | undefined;

/** One coach's place in one tryout. Screens read it with zustand's `useStore` and a selector. */
export interface ScoringStore extends StoreApi<ScoringState> {
  view: LeagueView;
  tryoutId: string;
  undoHistory: UndoStep[];
  /** Remembers choices, and with them another order of athletes or a freshly sorted one. */
  choose(choices: Partial<Choices>, order?: FrozenOrder | 'fresh'): void;
}

const DEFAULTS: Choices = { mode: 'athlete', sort: 'bib', anchor: -1 };

function scopeOf(setup: Setup, roster: readonly ListedAthlete[], choices: Choices): Scope {
  const ageGroups = ageGroupsOf(roster);
  const ageGroup = ageGroups.find(({ key }) => key === choices.ageGroup);
  const station = stationOf(setup, choices.eventIds);
  return { setup, station, roster, ageGroups, ageGroup, athletes: ageGroup?.athletes ?? roster };
}

export function createScoringStore(
  view: LeagueView,
  tryoutId: string,
  preferences: Preferences,
): ScoringStore {
  const keys = { choices: `scoring/${tryoutId}`, order: `order/${tryoutId}` };
  const card = (athleteId: string): Scorecard => view.scorecard(tryoutId, athleteId)!;
  const find = (athleteId: string): ListedAthlete | undefined =>
    view.athleteIn(tryoutId, survivorOf(view.state, athleteId)?.id ?? athleteId);
  const undoHistory: UndoStep[] = [];

  /** A scorecard that has been read stays as it was, until the figures are replaced. */
  function figuresOf(scope: Scope): Figures {
    const read = new Map<string, Scorecard>();
    return { ...scope, card: (id) => read.get(id) ?? read.set(id, card(id)).get(id)! };
  }

  function stateOf(choices: Choices, frozen: FrozenOrder | undefined): ScoringState {
    const scope = scopeOf(view.setup(tryoutId)!, view.athletesIn(tryoutId), choices);
    const figures = figuresOf(scope);
    // The order holds only once somebody is up: until then the roster may still be arriving.
    const order =
      choices.athleteId && frozen
        ? frozen
        : freezeOrder(sorted(figures, choices.sort), scope.athletes);
    // By skill, a row that moved would put another child under the thumb.
    const lineup = lineupOf(
      order,
      scope.athletes,
      choices.sort === 'bib' && choices.mode === 'athlete',
    );
    const athlete = choices.athleteId
      ? find(choices.athleteId)
      : (firstExpected(lineup, 0, 1) ?? lineup.athletes[0]);
    const now = { ...scope, choices, order, lineup, athlete, find, card };
    return { ...now, figures, undoStep: lastStep(undoHistory, now), paintedAthlete: athlete };
  }

  const store = createStore(() =>
    stateOf(
      { ...DEFAULTS, ...preferences.get<Choices>(keys.choices) },
      preferences.get<FrozenOrder>(keys.order),
    ),
  );

  let isBehind = false;
  let figuredAt = view.revision;

  function catchUp(): void {
    isBehind = false;
    if (!view.setup(tryoutId)) return;
    const now = store.getState();
    if (now.roster !== view.athletesIn(tryoutId))
      return store.setState(stateOf(now.choices, now.order));
    const figures = figuredAt === view.revision ? now.figures : figuresOf(now.figures);
    figuredAt = view.revision;
    store.setState({ figures, undoStep: lastStep(undoHistory, now), paintedAthlete: now.athlete });
  }

  /** Shows this at once, and all that follows from it after the paint. */
  function setFirst(urgent: Partial<ScoringState>): void {
    store.setState(urgent);
    // A timer that is set as a frame begins runs once that frame is painted.
    if (!isBehind) requestAnimationFrame(() => setTimeout(catchUp));
    isBehind = true;
  }

  function choose(changed: Partial<Choices>, order?: FrozenOrder | 'fresh'): void {
    const before = store.getState();
    const choices = { ...before.choices, ...changed };
    if (order || 'eventIds' in changed || 'mode' in changed) {
      store.setState(stateOf(choices, order === 'fresh' ? undefined : (order ?? before.order)));
    } else {
      setFirst({ choices, athlete: choices.athleteId ? find(choices.athleteId) : before.athlete });
    }
    preferences.set(keys.choices, choices);
    const frozen = store.getState().order;
    if (frozen !== preferences.get(keys.order)) preferences.set(keys.order, frozen);
  }

  view.changed.subscribe(() => {
    const { setup, choices, order } = store.getState();
    // The screens of a deleted tryout are about to go.
    if (!view.setup(tryoutId)) return;
    // With the same set-up only ratings, notes or check-ins changed, and controls read `card` again.
    if (setup === view.setup(tryoutId)) setFirst({});
    else store.setState(stateOf(choices, order));
  });

  return { ...store, view, tryoutId, undoHistory, choose };
}

/** By average the best come first, and a points sheet goes by its totals. */
export function sorted({ athletes, card, setup }: Figures, sort: SortOrder): ListedAthlete[] {
  return sortAthletes(athletes, sort, ({ id }) => {
    const { average, total } = card(id);
    return total?.points ?? (average && setup.scale.lowIsBest ? -average : average);
  });
}
