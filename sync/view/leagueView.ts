import { roleOf } from '@/core/league/members';
import type { LeagueRow, MemberRow, Role, TryoutRow } from '@/core/league/rows';
import type { LeagueState } from '@/core/league/state';
import { athletesOf, listedIn, type ListedAthlete } from '@/core/reading/athletes';
import type { BySkill } from '@/core/reading/average';
import { childrenOf, survivorOf, type Child } from '@/core/reading/children';
import { countsByPlace, placesOf } from '@/core/reading/places';
import { ratingsBy } from '@/core/reading/ratings';
import { scorecardOf, withPlaces, type Scorecard } from '@/core/reading/scorecard';
import { setupOf, tryoutsOf, type PlacedSkill, type Setup } from '@/core/reading/setup';
import type { CopyStatus } from '../copy/tryoutParts';
import { Signal } from '../signal';
import { afterPaint, Queries } from './queries';
import { TrackedState } from './trackedState';

const COPY_STATUS = 'copy status';

/**
 * A league as the screens read it: the copy with the queue laid over it. A query that calls any
 * reader here depends on it.
 */
export class LeagueView {
  readonly changed = new Signal();
  readonly queries: Queries<LeagueState> = new Queries(() => this.tracked);
  private readonly tracked: TrackedState;

  constructor(
    readonly id: string,
    private readonly myId: string,
    private readonly held: { state: LeagueState; cursor: string; syncedAt: SyncTimes },
    private readonly status: CopyStatus,
  ) {
    this.tracked = new TrackedState(id, this.queries.answers);
    this.reset();
  }

  /** For syncing. A screen may not touch it, since nothing would redraw the screen. */
  get state(): LeagueState {
    return this.tracked.shown;
  }

  /** The commit that the copy has reached. */
  get cursor(): string {
    return this.held.cursor;
  }

  get copy(): CopyStatus {
    this.queries.answers.track(COPY_STATUS);
    return this.status;
  }

  /** By user id, when each coach last synced. */
  get syncedAt(): SyncTimes {
    this.queries.answers.track(COPY_STATUS);
    return this.held.syncedAt;
  }

  /** Runs a function of the rows, and keeps nothing: for an event handler, or within a query. */
  read<Keys extends unknown[], Answer>(
    query: (state: LeagueState, ...keys: Keys) => Answer,
    ...keys: Keys
  ): Answer {
    return query(this.tracked, ...keys);
  }

  /** `undefined` until the first pull, and after the league is gone. */
  league(): LeagueRow | undefined {
    return this.tracked.get('league', this.id);
  }

  role(): Role | undefined {
    return roleOf(this.tracked, this.myId);
  }

  athletes(): readonly Child[] {
    return this.queries.ask(athletesOf);
  }

  athlete(id: string): Child | undefined {
    const child = survivorOf(this.tracked, id);
    return child?.id === id ? child : undefined;
  }

  /** A tryout's list, with its own bibs and who came. */
  athletesIn(tryoutId: string): readonly ListedAthlete[] {
    return this.queries.ask(listOf, this, tryoutId);
  }

  athleteIn(tryoutId: string, athleteId: string): ListedAthlete | undefined {
    const [tryout, child] = [this.setup(tryoutId)?.tryout, this.athlete(athleteId)];
    return tryout && child && listedIn(this.tracked, tryout, child);
  }

  tryouts(): readonly TryoutRow[] {
    return this.queries.ask(tryoutsOf);
  }

  /** Former members too. */
  members(): readonly MemberRow[] {
    return this.queries.ask(membersOf);
  }

  setup(tryoutId: string): Setup | undefined {
    return this.queries.ask(setupWithId, tryoutId);
  }

  /** What it takes from the rest of the age group follows a rating once that is painted. */
  scorecard(tryoutId: string, athleteId: string): Scorecard | undefined {
    const isPlaced = this.setup(tryoutId)?.skills.some(countsByPlace);
    return this.queries.ask(isPlaced ? this.placedCard : this.cardOf, tryoutId, athleteId);
  }

  /** A test of whom I have rated on any of these skills, which needs no scorecards. */
  scoredByMe(setup: Setup, skills: readonly PlacedSkill[]): (child: Child) => boolean {
    const ids = new Set(skills.map(({ id }) => id));
    return (child) =>
      ratingsBy(this.tracked, setup, child, this.myId).some(({ skill }) => ids.has(skill.id));
  }

  /** Until then, an average or a mean would come from half of a pull. */
  hasAllRatings(tryoutId: string): boolean {
    return this.queries.ask(this.isWhole, tryoutId);
  }

  /** For syncing: takes the queue off the copy, to be laid over it again. */
  reset(): void {
    this.tracked.layOver(this.held.state);
  }

  /** For syncing: wakes the queries whose answers differ. Some may wait, if only ratings changed. */
  announce(what: 'ratings' | 'anything'): void {
    const { answers } = this.queries;
    answers.touch(COPY_STATUS);
    if (what === 'ratings') answers.wake();
    else answers.catchUp();
    this.changed.emit();
  }

  private readonly cardOf = (
    state: LeagueState,
    tryoutId: string,
    athleteId: string,
  ): Scorecard | undefined => {
    const setup = this.setup(tryoutId);
    return setup && scorecardOf(state, setup, this.members(), athleteId, this.myId);
  };

  private readonly isWhole = afterPaint(
    (_: LeagueState, tryoutId: string) => this.copy.ratingsOf(tryoutId) === 'whole',
  );

  /** These alone, so that a rating of another skill works out no places. */
  private readonly placedMeans = (_: LeagueState, tryoutId: string, athleteId: string): BySkill => {
    const card = this.queries.ask(this.cardOf, tryoutId, athleteId);
    const skills = this.setup(tryoutId)?.skills ?? [];
    return skills.map((skill) => (countsByPlace(skill) ? card?.means[skill.index] : undefined));
  };

  private readonly places = afterPaint((_: LeagueState, tryoutId: string) => {
    const setup = this.setup(tryoutId);
    const meansOf = (id: string): BySkill => this.queries.ask(this.placedMeans, tryoutId, id);
    return setup && placesOf(setup, this.athletesIn(tryoutId), meansOf);
  });

  private readonly placedCard = (
    _: LeagueState,
    tryoutId: string,
    athleteId: string,
  ): Scorecard | undefined => {
    const card = this.queries.ask(this.cardOf, tryoutId, athleteId);
    const places = this.queries.ask(this.places, tryoutId)?.get(athleteId);
    return card && withPlaces(this.setup(tryoutId)!, card, places);
  };
}

type SyncTimes = Readonly<Record<string, number>>;

const membersOf = (state: LeagueState): MemberRow[] => state.all('member');

function setupWithId(state: LeagueState, tryoutId: string): Setup | undefined {
  const tryout = state.get('tryout', tryoutId);
  return tryout && !tryout.deleted ? setupOf(state, tryout) : undefined;
}

/** Each child is asked about alone, so that a rating works out one line again and not the list. */
function listOf(state: LeagueState, { queries }: LeagueView, tryoutId: string): ListedAthlete[] {
  const tryout = state.get('tryout', tryoutId);
  if (!tryout || tryout.deleted) return [];
  return queries.ask(childrenOf).flatMap((child) => queries.ask(listedIn, tryout, child) ?? []);
}

listOf.patch = (list: ListedAthlete[], changed: unknown[]): ListedAthlete[] | undefined => {
  const lines = new Map((changed as (ListedAthlete | undefined)[]).map((one) => [one?.id, one]));
  if (lines.size === 0) return list;
  const isPatched = list.filter(({ id }) => lines.has(id)).length === changed.length;
  return isPatched ? list.map((one) => lines.get(one.id) ?? one) : undefined;
};
