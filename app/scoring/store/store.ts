import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AthleteRow } from '@/core/league/rows';
import type { Scorecard } from '@/core/reading/scorecard';
import type { Setup } from '@/core/reading/setup';
import { ageGroupsOf, type AgeGroup } from '@/core/scoring/ageGroups';
import {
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
  roster: readonly AthleteRow[];
  ageGroups: readonly AgeGroup[];
  ageGroup: AgeGroup | undefined;
  /** Those of my age group, or the whole roster, in no order. */
  athletes: readonly AthleteRow[];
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
  athlete: AthleteRow | undefined;
  undoHistory: readonly UndoStep[];
  /** A scorecard as it is this instant: for a skill's control, and for actions. */
  card: (athleteId: string) => Scorecard;
  /** These two follow a rating by a frame, so that nothing holds up the painting of its chip. */
  figures: Figures;
  undoStep: UndoStep | undefined;
}

/** One coach's place in one tryout. Screens read it with zustand's `useStore` and a selector. */
export interface ScoringStore extends StoreApi<ScoringState> {
  view: LeagueView;
  tryoutId: string;
  /** Remembers choices, and with them another order of athletes or a freshly sorted one. */
  choose(choices: Partial<Choices>, order?: FrozenOrder | 'fresh'): void;
}

const DEFAULTS: Choices = { mode: 'athlete', sort: 'bib', anchor: -1 };

function scopeOf(setup: Setup, roster: readonly AthleteRow[], choices: Choices): Scope {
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
  const exists = (athleteId: string): boolean => view.athlete(athleteId) !== undefined;

  /** A scorecard that has been read stays as it was, until the figures are replaced. */
  function figuresOf(scope: Scope): Figures {
    const read = new Map<string, Scorecard>();
    return { ...scope, card: (id) => read.get(id) ?? read.set(id, card(id)).get(id)! };
  }

  function stateOf(
    choices: Choices,
    frozen: FrozenOrder | undefined,
    undoHistory: readonly UndoStep[],
  ): ScoringState {
    const scope = scopeOf(view.setup(tryoutId)!, view.athletes(), choices);
    const figures = figuresOf(scope);
    // An order frozen before the roster arrived would leave every athlete a newcomer.
    const order = frozen?.ids.length
      ? frozen
      : freezeOrder(sorted(figures, choices.sort), scope.athletes);
    const lineup = lineupOf(order, scope.athletes);
    const athlete = choices.athleteId ? view.athlete(choices.athleteId) : lineup.athletes[0];
    const undoStep = lastStep(undoHistory, scope.setup, exists);
    return { ...scope, choices, order, lineup, athlete, undoHistory, card, figures, undoStep };
  }

  const store = createStore(() =>
    stateOf(
      { ...DEFAULTS, ...preferences.get<Choices>(keys.choices) },
      preferences.get<FrozenOrder>(keys.order),
      [],
    ),
  );

  function choose(changed: Partial<Choices>, order?: FrozenOrder | 'fresh'): void {
    const before = store.getState();
    const choices = { ...before.choices, ...changed };
    if (order || 'eventIds' in changed) {
      const frozen = order === 'fresh' ? undefined : (order ?? before.order);
      store.setState(stateOf(choices, frozen, before.undoHistory));
    } else {
      const athlete = choices.athleteId ? view.athlete(choices.athleteId) : before.athlete;
      store.setState({ choices, athlete });
    }
    preferences.set(keys.choices, choices);
    const kept = store.getState().order;
    if (kept !== preferences.get(keys.order)) preferences.set(keys.order, kept);
  }

  let isBehind = false;
  function catchUp(): void {
    isBehind = false;
    if (!view.setup(tryoutId)) return;
    store.setState(({ figures, undoHistory, setup }) => ({
      figures: figuresOf(figures),
      undoStep: lastStep(undoHistory, setup, exists),
    }));
  }

  view.changed.subscribe(() => {
    const { setup, roster, choices, order, undoHistory } = store.getState();
    // The screens of a deleted tryout are about to go.
    if (!view.setup(tryoutId)) return;
    if (setup !== view.setup(tryoutId) || roster !== view.athletes()) {
      return store.setState(stateOf(choices, order, undoHistory));
    }
    // Only ratings or notes changed: their controls read `card` again now.
    store.setState({});
    // A timer that is set as a frame begins runs once that frame is painted.
    if (!isBehind) requestAnimationFrame(() => setTimeout(catchUp));
    isBehind = true;
  });

  return { ...store, view, tryoutId, choose };
}

export function sorted({ athletes, card }: Figures, sort: SortOrder): AthleteRow[] {
  return sortAthletes(athletes, sort, ({ id }) => card(id).average);
}
