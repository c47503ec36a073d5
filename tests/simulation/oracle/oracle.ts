import { hasAccess, type Book } from './book';
import type { Hearing } from './hearing';
import { judge } from './judge';
import type { Arrival, Prediction } from './tap';

export interface ServerTime {
  now: number;
  arrivedAt: number;
}

/** Stamps never go back, and a clock that is only a little behind them keeps to them too. */
export function serverTime(clock: number, committedAt = 0): ServerTime {
  const arrivedAt = committedAt > clock ? committedAt + 1 : clock;
  return { arrivedAt, now: arrivedAt - clock > 5 * 60_000 ? clock : arrivedAt };
}

/**
 * Predicts the server from the taps and the order in which requests reach it. It is written from the
 * rules, and imports nothing from the product. A cursor is only a name for a moment to it.
 */
export class Oracle {
  books = new Map<string, Book>();
  private pulledBack = 0;
  /** Every cursor that has been handed out. */
  private readonly moments = new Set(['']);
  readonly undoneCursors = new Set<string>();

  constructor(private readonly onContest: Hearing['onContest']) {}

  nameThisMoment(cursor: string) {
    this.moments.add(cursor);
  }

  hear(leagueId: string, known: string[], arrivals: Arrival[], time: ServerTime): Prediction[] {
    const { now, arrivedAt } = time;
    const book = this.books.get(leagueId)!;
    const isDeleted = book.things.get(leagueId)?.isDeleted;
    if (!isDeleted && known.some((cursor) => this.undoneCursors.has(cursor))) {
      return arrivals.map(() => ({ isAccepted: false, reasons: ['unknown_cursor'] }));
    }

    const future = arrivals
      .filter(({ stampedAt }) => stampedAt > arrivedAt)
      .sort((a, b) => a.stampedAt - b.stampedAt || (a.tap.id < b.tap.id ? -1 : 1));
    const places = new Map(future.map((arrival) => [arrival, ++this.pulledBack]));
    return arrivals.map((arrival) => {
      const at = Math.min(arrival.stampedAt, arrivedAt);
      const { id: tapId, userId } = arrival.tap;
      const stamp = (isDeleted ? undefined : book.pulledBack.get(tapId)) ?? {
        at,
        pulledBack: places.get(arrival) ?? 0,
        tapId,
      };
      const hearing = { ...arrival, book, stamp, now, onContest: this.onContest };
      const prediction = judge(hearing);
      if (stamp.pulledBack && hasAccess(book, userId)) book.pulledBack.set(tapId, stamp);
      return { filedAt: stamp.at, ...prediction };
    });
  }

  /** Returns how to go back to this moment. */
  backUp() {
    const books = structuredClone(this.books);
    const kept = new Set(this.moments);
    return () => {
      this.books = books;
      for (const cursor of this.moments) {
        if (!kept.has(cursor)) this.undoneCursors.add(cursor);
      }
    };
  }
}
