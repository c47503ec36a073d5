import { commitOf, START } from './cursor';
import { headKey, splitEvaluationKey, undeletedIn, walkUpsBy, walkUpsWith } from './keys';
import type { Row, RowKind, RowOf } from './rows';

export type ChildKind =
  'athlete' | 'tryout' | 'event' | 'skill' | 'evaluation' | 'checkIn' | 'list';
type RowsByParent = Map<string, Map<string, Row>>;

/** Deleted rows are filed apart, since a league may hold any number of them. */
export function parentIdsOf(row: Row): string[] {
  switch (row.kind) {
    case 'evaluation':
    case 'checkIn': {
      // Several times quicker than splitting the id, for the thousands that are indexed at once.
      const slash = row.id.indexOf('/');
      return [row.id.slice(0, slash), row.id.slice(slash + 1, row.id.indexOf('/', slash + 1))];
    }
    case 'list':
      return [splitEvaluationKey(row.id)[0], ...row.athletes.map(({ id }) => id)];
    case 'athlete':
      return [
        row.mergedInto ?? [],
        row.walkUp ? walkUpsWith(row.walkUp) : [],
        row.addedBy ? walkUpsBy(row.addedBy) : [],
      ].flat();
    case 'tryout':
      return row.deleted ? [] : [undeletedIn()];
    case 'event':
      return row.deleted ? [row.tryoutId] : [row.tryoutId, undeletedIn(row.tryoutId)];
    case 'skill':
      return row.deleted ? [row.eventId] : [row.eventId, undeletedIn(row.eventId)];
    default:
      return [];
  }
}

/** The number of the league's latest commit. Only the server holds it. */
export function latestCommit(state: LeagueState): number {
  return commitOf(state.get('head', headKey(state.leagueId))?.cursor ?? START);
}

function fileUnderParents(index: RowsByParent, row: Row): void {
  for (const parentId of parentIdsOf(row)) {
    const siblings = index.get(parentId);
    if (siblings) siblings.set(row.id, row);
    else index.set(parentId, new Map<string, Row>().set(row.id, row));
  }
}

/**
 * A league's rows, optionally laid over another state that it never changes. The server judges
 * changes in a layer over the rows that it loaded; a device shows its queue in a layer over its copy.
 */
export class LeagueState {
  private readonly rows = new Map<string, Row>();
  private readonly rowsByKind = new Map<RowKind, Map<string, Row>>();
  /** A kind is indexed from the first time that it is asked for, so that a pull pays nothing. */
  private readonly children = new Map<RowKind, RowsByParent>();
  /** Told of each write to this layer, with the row that comes and the row that goes. */
  onChange?: (one: Row, other: Row | undefined) => void;

  constructor(
    readonly leagueId: string,
    private readonly base?: LeagueState,
  ) {}

  layer(): LeagueState {
    return new LeagueState(this.leagueId, this);
  }

  /** `expected` lets a partly loaded league answer for any row of a kind that it has loaded whole. */
  row(id: string, expected?: RowKind): Row | undefined {
    return this.rows.get(id) ?? this.base?.row(id, expected);
  }

  get<Kind extends RowKind>(kind: Kind, id: string): RowOf<Kind> | undefined {
    const row = this.row(id, kind);
    return row?.kind === kind ? (row as RowOf<Kind>) : undefined;
  }

  all<Kind extends RowKind>(kind: Kind): RowOf<Kind>[] {
    return this.laidOver(this.base?.all(kind), this.rowsByKind.get(kind));
  }

  /** The rows that name a parent: an event's skills, say, or the records merged into an athlete. */
  under<Kind extends ChildKind>(kind: Kind, parentId: string): RowOf<Kind>[] {
    let index = this.children.get(kind);
    if (!index) {
      index = new Map();
      for (const row of this.rowsByKind.get(kind)?.values() ?? []) fileUnderParents(index, row);
      this.children.set(kind, index);
    }
    return this.laidOver(this.base?.under(kind, parentId), index.get(parentId));
  }

  /** The rows of this layer alone. */
  written(): Row[] {
    return [...this.rows.values()];
  }

  put(row: Row): void {
    const before = this.rows.get(row.id) ?? this.base?.row(row.id, row.kind);
    if (before === row) return;
    this.onChange?.(row, before);
    if (before && before.kind !== row.kind) this.forget(row.id);
    else if (before && before.kind !== 'evaluation') this.unfile(before);
    this.rows.set(row.id, row);
    const sameKind = this.rowsByKind.get(row.kind);
    if (sameKind) sameKind.set(row.id, row);
    else this.rowsByKind.set(row.kind, new Map([[row.id, row]]));
    const index = this.children.get(row.kind);
    if (index) fileUnderParents(index, row);
  }

  /** Takes a row out of this layer, uncovering the base's. */
  forget(id: string): void {
    const row = this.rows.get(id);
    if (!row) return;
    this.onChange?.(row, this.base?.row(id));
    this.rows.delete(id);
    this.rowsByKind.get(row.kind)?.delete(id);
    this.unfile(row);
  }

  private unfile(row: Row): void {
    const index = this.children.get(row.kind);
    if (index) for (const parentId of parentIdsOf(row)) index.get(parentId)?.delete(row.id);
  }

  private laidOver<Found extends Row>(below?: Found[], ownRows?: Map<string, Row>): Found[] {
    if (below && this.rows.size === 0) return below;
    const own = [...(ownRows?.values() ?? [])] as Found[];
    return below ? below.filter((row) => !this.rows.has(row.id)).concat(own) : own;
  }
}
