import { START } from '@/core/league/cursor';
import { checkInKey, splitEvaluationKey } from '@/core/league/keys';
import { roleOf } from '@/core/league/members';
import type { AthleteRow, LeagueRow, MemberRow, Role, RowOf, TryoutRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { athleteIn, athletesIn, athletesOf, type ListedAthlete } from '@/core/reading/athletes';
import { survivorOf } from '@/core/reading/children';
import { scorecardOf, type Scorecard } from '@/core/reading/scorecard';
import { setupOf, tryoutsOf, type Setup } from '@/core/reading/setup';
import { sameItems } from '@/core/utils/lists';
import type { CopyStatus } from '../copy/status';
import { Signal } from '../signal';

const LISTS = {
  athlete: athletesOf,
  tryout: tryoutsOf,
  member: (state: LeagueState) => state.all('member'),
};

type ListedKind = keyof typeof LISTS;

interface TryoutList {
  byId: Map<string, ListedAthlete>;
  /** Made when it is first asked for. */
  athletes?: readonly ListedAthlete[];
}

/**
 * A league as the screens read it: the copy with the queue laid over it. Each reader returns the
 * very same value until its data changes, so a rating redraws only what it touched.
 */
export class LeagueView {
  readonly changed = new Signal();
  /** Grows with every change, for readers that scan `state` themselves. */
  revision = 0;
  /** The rows that the latest revision changed, or `undefined` if it may have changed anything. */
  changedEvaluations: readonly string[] | undefined;
  /** Set by the replica. */
  copy!: CopyStatus;
  /** Mutable: read it in an event handler, or keyed on `revision`. */
  state: LeagueState;
  /** The commit that the copy has reached. */
  cursor = START;
  /** By user id, when each coach last synced. */
  syncedAt: Readonly<Record<string, number>> = {};
  private readonly lists = new Map<ListedKind, readonly unknown[]>();
  private readonly tryoutLists = new Map<string, TryoutList>();
  private readonly setups = new Map<string, Setup>();
  /** By tryout, then athlete: every control on screen looks one up before a rating is painted. */
  private readonly scorecards = new Map<string, Map<string, Scorecard>>();

  constructor(
    readonly id: string,
    private readonly myId: string,
  ) {
    this.state = new LeagueState(id);
  }

  /** `undefined` until the first pull, and after the league is gone. */
  league(): LeagueRow | undefined {
    return this.state.get('league', this.id);
  }

  role(): Role | undefined {
    return roleOf(this.state, this.myId);
  }

  athletes(): readonly AthleteRow[] {
    return this.list('athlete');
  }

  athlete(id: string): AthleteRow | undefined {
    const child = survivorOf(this.state, id);
    return child?.id === id ? child : undefined;
  }

  /** A tryout's list, with its own bibs and who came. */
  athletesIn(tryoutId: string): readonly ListedAthlete[] {
    const list = this.tryoutList(tryoutId);
    return (list.athletes ??= [...list.byId.values()]);
  }

  athleteIn(tryoutId: string, athleteId: string): ListedAthlete | undefined {
    return this.tryoutList(tryoutId).byId.get(athleteId);
  }

  tryouts(): readonly TryoutRow[] {
    return this.list('tryout');
  }

  /** Former members too. */
  members(): readonly MemberRow[] {
    return this.list('member');
  }

  setup(tryoutId: string): Setup | undefined {
    let setup = this.setups.get(tryoutId);
    if (!setup) {
      const tryout = this.state.get('tryout', tryoutId);
      if (!tryout || tryout.deleted) return undefined;
      setup = setupOf(this.state, tryout);
      this.setups.set(tryoutId, setup);
    }
    return setup;
  }

  scorecard(tryoutId: string, athleteId: string): Scorecard | undefined {
    const cards = this.scorecards.get(tryoutId) ?? new Map<string, Scorecard>();
    let card = cards.get(athleteId);
    if (!card) {
      const setup = this.setup(tryoutId);
      if (!setup) return undefined;
      card = scorecardOf(this.state, setup, this.members(), athleteId, this.myId);
      this.scorecards.set(tryoutId, cards.set(athleteId, card));
    }
    return card;
  }

  /** For the replica: only these evaluations or check-ins have changed. */
  evaluationsChanged(rowIds: readonly string[]): void {
    this.everythingChanged();
    this.changedEvaluations = rowIds;
  }

  /** For the replica: anything may have changed. */
  everythingChanged(): void {
    for (const [kind, before] of this.lists) {
      const now = LISTS[kind](this.state);
      if (!sameItems(now, before)) this.lists.set(kind, now);
    }
    this.tryoutLists.clear();
    this.setups.clear();
    this.scorecards.clear();
    this.announce();
  }

  private tryoutList(tryoutId: string): TryoutList {
    let list = this.tryoutLists.get(tryoutId);
    if (!list) {
      const tryout = this.setup(tryoutId)?.tryout;
      const athletes = tryout ? athletesIn(this.state, tryout) : [];
      list = { athletes, byId: new Map(athletes.map((athlete) => [athlete.id, athlete])) };
      this.tryoutLists.set(tryoutId, list);
    }
    return list;
  }

  private announce(rowIds?: readonly string[]): void {
    this.changedEvaluations = rowIds;
    this.revision += 1;
    this.changed.emit();
  }

  private list<Kind extends ListedKind>(kind: Kind): readonly RowOf<Kind>[] {
    if (!this.lists.has(kind)) this.lists.set(kind, LISTS[kind](this.state));
    return this.lists.get(kind) as readonly RowOf<Kind>[];
  }
}
