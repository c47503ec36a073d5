/**
 * How much of a tryout's ratings the view holds. Averages, ranks and counts are true only when whole.
 * - `loading`: they are being read from this device's disk, which takes a moment.
 * - `arriving`: some have yet to be fetched, which needs a signal.
 * - `absent`: the tryout closed long ago, and its first fetch has not ended.
 */
export type RatingsStatus = 'whole' | 'loading' | 'arriving' | 'absent';

/** What a screen may ask about the copy under a league's view. The view's signal tells of changes. */
export interface CopyStatus {
  /** Reads a tryout's ratings from disk, then resolves. Whatever is missing is fetched behind. */
  open(tryoutId: string): Promise<void>;
  ratingsOf(tryoutId: string): RatingsStatus;
  /** Whether my own ratings and the check-ins are here. They come before the other coaches'. */
  hasMine(tryoutId: string): boolean;
  /** False before this run's first pull, with no signal, and while news is on its way. */
  readonly isUpToDate: boolean;
}
