import type { Row, RowKind, RowOf } from './rows';

/**
 * A league's rows, optionally laid over another state that it never changes. The server judges
 * changes in a layer over the rows that it loaded; a device shows its queue in a layer over its copy.
 */
export class LeagueState {
  private readonly rows = new Map<string, Row>();
  private readonly rowsByKind = new Map<RowKind, Map<string, Row>>();

  constructor(
    readonly leagueId: string,
    private readonly base?: LeagueState,
  ) {}

  layer(): LeagueState {
    return new LeagueState(this.leagueId, this);
  }

  row(id: string): Row | undefined {
    return this.rows.get(id) ?? this.base?.row(id);
  }

  get<Kind extends RowKind>(kind: Kind, id: string): RowOf<Kind> | undefined {
    const row = this.row(id);
    return row?.kind === kind ? (row as RowOf<Kind>) : undefined;
  }

  all<Kind extends RowKind>(kind: Kind): RowOf<Kind>[] {
    const own = [...(this.rowsByKind.get(kind)?.values() ?? [])] as RowOf<Kind>[];
    if (!this.base) return own;
    return this.base
      .all(kind)
      .filter((row) => !this.rows.has(row.id))
      .concat(own);
  }

  /** The rows of this layer alone. */
  written(): Row[] {
    return [...this.rows.values()];
  }

  put(row: Row): void {
    const before = this.row(row.id);
    if (before === row) return;
    if (before && before.kind !== row.kind) this.forget(row.id);
    this.rows.set(row.id, row);
    const sameKind = this.rowsByKind.get(row.kind);
    if (sameKind) sameKind.set(row.id, row);
    else this.rowsByKind.set(row.kind, new Map([[row.id, row]]));
  }

  /** Takes a row out of this layer, uncovering the base's. */
  forget(id: string): void {
    const row = this.rows.get(id);
    if (row) this.rowsByKind.get(row.kind)?.delete(id);
    this.rows.delete(id);
  }
}
