import { isRecent, partName, type Whose } from '@/core/league/parts';
import type { TryoutRow } from '@/core/league/rows';
import type { Gap } from '@/core/protocol/wire';
import type { PulledRows, Part } from './pulledRows';

/**
 * How much of a tryout's ratings the view holds. Averages, ranks and counts are true only when whole.
 * - `loading`: they are being read from this device's disk, which takes a moment.
 * - `arriving`: some have yet to be fetched, which needs a signal.
 * - `absent`: the tryout closed long ago, and its first fetch has not ended.
 */
export type RatingsStatus = 'whole' | 'loading' | 'arriving' | 'absent';

/** What a screen may ask about the copy under a league's view. */
export interface CopyStatus {
  /** Reads a tryout's ratings from disk, then resolves. Whatever is missing is fetched behind. */
  open(tryoutId: string): Promise<void>;
  ratingsOf(tryoutId: string): RatingsStatus;
  /** Whether my own ratings and the check-ins are here. They come before the other coaches'. */
  hasMine(tryoutId: string): boolean;
  /** False before this run's first pull, with no signal, and while news is on its way. */
  readonly isUpToDate: boolean;
}

const BOTH: readonly Whose[] = ['mine', 'others'];

const namesOf = (tryouts: readonly TryoutRow[], whose: Whose): string[] =>
  tryouts.map(({ id }) => partName(id, whose));

/** Decides which tryouts' ratings are loaded and fetched, and in what order. */
export class TryoutParts implements CopyStatus {
  isUpToDate = false;
  /** The tryouts that screens have asked for, the latest last. */
  private readonly opened = new Set<string>();

  constructor(
    private readonly pulled: PulledRows,
    private readonly clock: { now(): number },
    private readonly onOpen: () => Promise<void>,
  ) {}

  open(tryoutId: string): Promise<void> {
    this.opened.delete(tryoutId);
    this.opened.add(tryoutId);
    return this.onOpen();
  }

  ratingsOf(tryoutId: string): RatingsStatus {
    const parts = this.partsOf(tryoutId);
    const tryout = this.pulled.state.get('tryout', tryoutId);
    const isFirstFetch = parts.some(({ gaps }) => gaps[0]?.commit === 0);
    if (isFirstFetch && tryout && !isRecent(tryout, this.clock.now())) return 'absent';
    if (parts.some(({ isLoaded }) => !isLoaded)) return 'loading';
    return parts.some(({ gaps }) => gaps.length > 0) ? 'arriving' : 'whole';
  }

  hasMine(tryoutId: string): boolean {
    const part = this.pulled.parts.get(partName(tryoutId, 'mine'));
    return !part || (part.isLoaded && part.gaps.length === 0);
  }

  wantedInMemory(): string[] {
    const opened = this.openedTryouts();
    const now = this.clock.now();
    const recent = this.pulled.state.all('tryout').filter((tryout) => isRecent(tryout, now));
    return [...namesOf([...opened, ...recent], 'mine'), ...namesOf(opened, 'others')];
  }

  nextGap(): Gap | undefined {
    const [part] = this.toFetch();
    return part ? { part, ...this.pulled.part(part).gaps[0]! } : undefined;
  }

  rowsToCome(): number {
    return this.toFetch().reduce((sum, name) => sum + this.pulled.part(name).rowsToCome, 0);
  }

  /** What scoring needs comes first, then the rest of what is on screen, then all that is kept. */
  private toFetch(): string[] {
    const { parts, state } = this.pulled;
    const now = this.clock.now();
    const holdsRows = ({ id }: TryoutRow): boolean =>
      this.partsOf(id).some((part) => part.holdsRows);
    const kept = state.all('tryout').filter((tryout) => isRecent(tryout, now) || holdsRows(tryout));
    const urgent = [...this.openedTryouts(), ...kept.filter(({ status }) => status === 'open')];
    const names = [urgent, kept].flatMap((tryouts) =>
      BOTH.flatMap((whose) => namesOf(tryouts, whose)),
    );
    return [...new Set(names)].filter((name) => parts.get(name)?.gaps.length);
  }

  private openedTryouts(): TryoutRow[] {
    return [...this.opened].reverse().flatMap((id) => this.pulled.state.get('tryout', id) ?? []);
  }

  private partsOf(tryoutId: string): Part[] {
    return BOTH.flatMap((whose) => this.pulled.parts.get(partName(tryoutId, whose)) ?? []);
  }
}
