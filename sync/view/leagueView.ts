import { START } from '@/core/league/cursor';
import { evaluationPrefix } from '@/core/league/keys';
import { roleOf } from '@/core/league/members';
import type { AthleteRow, LeagueRow, MemberRow, Role, RowOf, TryoutRow } from '@/core/league/rows';
import { LeagueState } from '@/core/league/state';
import { scorecardOf, type Scorecard } from '@/core/reading/scorecard';
import { setupOf, type Setup } from '@/core/reading/setup';
import { sameItems } from '@/core/sameItems';
import { Signal } from '../signal';

type ListedKind = 'athlete' | 'tryout' | 'member';

/**
 * A league as the screens read it: the copy with the queue laid over it. Each reader returns the
 * very same value until its data changes, so a tap redraws only what it touched.
 */
export class LeagueView {
  readonly changed = new Signal();
  /** Grows with every change, for readers that scan `state` themselves. */
  revision = 0;
  /** The evaluations that the latest revision changed, or `undefined` if it may have changed anything. */
  changedEvaluations: readonly string[] | undefined;
  /** Mutable: read it in an event handler, or keyed on `revision`. */
  state: LeagueState;
  /** The commit that the copy has reached. A confirmation carries it. */
  cursor = START;
  /** By user id, when each coach last synced. */
  syncedAt: Readonly<Record<string, number>> = {};
  private readonly lists = new Map<ListedKind, readonly unknown[]>();
  private readonly setups = new Map<string, Setup>();
  private readonly scorecards = new Map<string, Scorecard>();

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
    return this.state.get('athlete', id);
  }

  tryouts(): readonly TryoutRow[] {
    return this.list('tryout');
  }

  /** Former members too, named "Former coach". */
  members(): readonly MemberRow[] {
    return this.list('member');
  }

  setup(tryoutId: string): Setup | undefined {
    let setup = this.setups.get(tryoutId);
    if (!setup) {
      const tryout = this.state.get('tryout', tryoutId);
      if (!tryout) return undefined;
      setup = setupOf(this.state, tryout);
      this.setups.set(tryoutId, setup);
    }
    return setup;
  }

  scorecard(tryoutId: string, athleteId: string): Scorecard | undefined {
    const key = evaluationPrefix(tryoutId, athleteId);
    let card = this.scorecards.get(key);
    if (!card) {
      const setup = this.setup(tryoutId);
      if (!setup) return undefined;
      card = scorecardOf(this.state, setup, this.members(), athleteId, this.myId);
      this.scorecards.set(key, card);
    }
    return card;
  }

  /** For the replica: only these evaluations have changed. */
  evaluationsChanged(evaluationIds: readonly string[]): void {
    for (const id of evaluationIds) this.scorecards.delete(id.slice(0, id.lastIndexOf('/') + 1));
    this.announce(evaluationIds);
  }

  /** For the replica: anything may have changed. */
  everythingChanged(): void {
    for (const [kind, before] of this.lists) {
      const now = this.state.all(kind);
      if (!sameItems(now, before)) this.lists.set(kind, now);
    }
    this.setups.clear();
    this.scorecards.clear();
    this.announce();
  }

  private announce(evaluationIds?: readonly string[]): void {
    this.changedEvaluations = evaluationIds;
    this.revision += 1;
    this.changed.emit();
  }

  private list<Kind extends ListedKind>(kind: Kind): readonly RowOf<Kind>[] {
    if (!this.lists.has(kind)) this.lists.set(kind, this.state.all(kind));
    return this.lists.get(kind) as readonly RowOf<Kind>[];
  }
}
