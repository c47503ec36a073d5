import { SESSION_MS } from '@/core/accounts/account';
import type { DeletableRow } from '@/core/league/rows';
import type { Problem } from '@/core/protocol/errors';
import type { Lacking } from '@/core/refill/lacking';
import type { Preferences } from './preferences';
import type { Clock } from './clock';
import type { RefusedChange } from './queue/queuedChange';

/** "signInUnknown": the server has no record of the sign-in, as after a restore. It wipes nothing. */
export type Leaving =
  'signedOut' | 'sessionEnded' | 'signInUnknown' | 'passwordReset' | 'accountDeleted';

export function whyEnded(problem: Problem, clock: Clock): Exclude<Leaving, 'signedOut'> {
  if (problem.accountDeleted) return 'accountDeleted';
  if (problem.passwordReset) return 'passwordReset';
  // A sign-in that was in use looks expired too, in an old backup or to a clock that has jumped.
  const lastHeard = clock.lastHeard();
  const hasExpired =
    (problem.unusedSince ?? -Infinity) >= lastHeard && clock.now() - lastHeard > SESSION_MS / 2;
  return problem.signedOut || hasExpired ? 'sessionEnded' : 'signInUnknown';
}

/** Things that the coach is told once. */
export type Notice =
  | { type: 'refused'; changes: readonly RefusedChange[] }
  | { type: 'sessionEnded'; why: Exclude<Leaving, 'signedOut'> };

/** What must still be known of a league once its copy is gone. */
export interface MyLeague {
  id: string;
  name: string;
  /** The commit after which I last left it, if I have been invited back. */
  leftAfter?: number;
}

export interface GoneLeague extends MyLeague {
  /** "restored": the server went back to a backup from before I was in it. */
  why: 'removed' | 'deleted' | 'restored';
}

export function goneWords({ name, why }: GoneLeague): string {
  return {
    removed: `You are no longer a coach in ${name}.`,
    deleted: `${name} has been deleted.`,
    restored: `${name} was restored from a backup made before you joined. Ask its owner for a new code.`,
  }[why];
}

/** A rating of mine that a change of scale or of choices has left out of the results, or that is set aside. */
export interface UncountedRating {
  leagueId: string;
  tryoutId: string;
  athleteId: string;
  skillId: string;
  value: number;
  /** Set if it still fits its skill. */
  words?: string;
  at: number;
  isDismissed?: boolean;
}

/** A delete that was sent again after a restore. The backup may have had it already. */
export interface RepeatedDelete {
  leagueId: string;
  kind: DeletableRow['kind'];
  id: string;
  deletedAt: number;
  stampedAt?: number;
}

/** A league of mine as it was before a restore, and the tryouts of which the server holds less. */
export interface AsItWas {
  leagueId: string;
  leagueName: string;
  cursor: string;
  tryouts: (Lacking & { id: string; name: string })[];
}

/** A coach's removal from a league of mine or, with my own id, its deletion. A restore may undo it. */
export interface Removal {
  leagueId: string;
  userId: string;
  at: number;
  leftAfter?: number;
}

const NONE: readonly never[] = [];

/** A short list that lasts across restarts. `items` is the same array until it changes. */
export class StoredList<Item> {
  constructor(
    private readonly values: Preferences,
    private readonly name: string,
    private readonly onChange: () => void,
  ) {}

  get items(): readonly Item[] {
    return this.values.get<Item[]>(this.name) ?? NONE;
  }

  /** Removes the items that match, and adds others. */
  replace(matches: (item: Item) => boolean, added: readonly Item[] = []): void {
    const items = this.items.filter((item) => !matches(item)).concat(added);
    if (JSON.stringify(this.items.filter(matches)) === JSON.stringify(added)) return;
    this.values.set(this.name, items.length > 0 ? items : undefined);
    this.onChange();
  }
}
