import type { Book, Stamp } from './book';
import type { Arrival } from './tap';

export interface Hearing extends Arrival {
  book: Book;
  stamp: Stamp;
  now: number;
  /** Told whenever two taps compete for one value. */
  onContest(winnerId: string, loserId: string): void;
}

/** The reasons to refuse a change, or else what it does. */
export type Ruling = string[] | (() => void);

export function beats({ stamp, onContest }: Hearing, held: Stamp | undefined) {
  if (!held) return true;
  const lead = stamp.at - held.at || stamp.pulledBack - held.pulledBack;
  const wins = lead === 0 ? stamp.tapId > held.tapId : lead > 0;
  if (wins) onContest(stamp.tapId, held.tapId);
  else onContest(held.tapId, stamp.tapId);
  return wins;
}

export const winsField = (
  hearing: Hearing,
  thing: { stamps: Record<string, Stamp>; created?: Stamp },
  field: string,
) => beats(hearing, thing.stamps[field] ?? thing.created);
