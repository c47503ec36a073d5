import { isInTryoutPart } from '../league/parts';
import type { Row, RowKind, RowOf } from '../league/rows';
import { LeagueState, type ChildKind } from '../league/state';

/** The rows that were loaded for some work. Reading any other is a fault, never an absent row. */
export class LoadedLeague extends LeagueState {
  readonly ids = new Set<string>();
  readonly kinds = new Set<RowKind | undefined>();
  /** The tryouts and athletes whose evaluations and check-ins are all here. */
  readonly parents = new Set<string>();

  override row(id: string, expected?: RowKind): Row | undefined {
    const row = super.row(id);
    if (row || this.ids.has(id) || this.kinds.has(expected)) return row;
    throw new Error(`The row ${id} was read, but not loaded.`);
  }

  override all<Kind extends RowKind>(kind: Kind): RowOf<Kind>[] {
    if (this.kinds.has(kind)) return super.all(kind);
    throw new Error(`Every ${kind} was read, but not loaded.`);
  }

  override under<Kind extends ChildKind>(kind: Kind, parentId: string): RowOf<Kind>[] {
    const isLoaded = this.kinds.has(kind) || (isInTryoutPart({ kind }) && this.hasAllOf(parentId));
    if (isLoaded) return super.under(kind, parentId);
    throw new Error(`Each ${kind} of ${parentId} was read, but not loaded.`);
  }

  private hasAllOf(parentId: string): boolean {
    const kind = this.row(parentId, 'tryout')?.kind;
    return this.parents.has(parentId) || (kind !== 'tryout' && kind !== 'athlete');
  }
}
