import type { Row, RowKind, RowOf } from '@/core/league/rows';
import { LeagueState, parentIdsOf, type ChildKind } from '@/core/league/state';
import type { Answers } from './answers';

const ANY_ROW = 'any row';

/** A league's rows as queries read them. It tells `answers` what is read, and what has changed. */
export class TrackedState extends LeagueState {
  private copy = new LeagueState(this.leagueId);
  /** The copy with the queue laid over it. */
  shown = this.copy.layer();

  constructor(
    leagueId: string,
    private readonly answers: Answers,
  ) {
    super(leagueId);
  }

  override row(id: string): Row | undefined {
    this.answers.track(id, ANY_ROW);
    return this.shown.row(id);
  }

  override get<Kind extends RowKind>(kind: Kind, id: string): RowOf<Kind> | undefined {
    this.answers.track(id, kind);
    return this.shown.get(kind, id);
  }

  override all<Kind extends RowKind>(kind: Kind): RowOf<Kind>[] {
    this.answers.track(kind);
    return this.shown.all(kind);
  }

  override under<Kind extends ChildKind>(kind: Kind, parentId: string): RowOf<Kind>[] {
    this.answers.track(`${kind} under ${parentId}`, kind);
    return this.shown.under(kind, parentId);
  }

  /** Shows a new, empty layer over this copy, and follows every later write to either. */
  layOver(copy: LeagueState): void {
    if (copy !== this.copy) this.answers.touchAll();
    else for (const row of this.shown.written()) this.touch(row, copy.row(row.id));
    this.copy = copy;
    this.shown = copy.layer();
    copy.onChange = this.shown.onChange = (one, other) => this.touch(one, other);
  }

  private touch(...rows: (Row | undefined)[]): void {
    const { answers } = this;
    if (!answers.isReading) return;
    for (const row of rows) {
      if (!row) continue;
      for (const name of [row.id, row.kind, ANY_ROW]) answers.touch(name);
      for (const parentId of parentIdsOf(row)) answers.touch(`${row.kind} under ${parentId}`);
    }
  }
}
