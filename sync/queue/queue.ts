import { subjectOf } from '@/core/changes/change';
import { Signal } from '../signal';
import { SerialQueue } from '../storage/serialQueue';
import { inTapOrder, type QueuedChange, type WaitingChange } from './queuedChange';
import type { QueuePages } from './queuePages';

type QueuedIn<State extends QueuedChange['state']> = Extract<QueuedChange, { state: State }>;

/** How the queue copes when the disk refuses a write. */
export interface WriteTrouble {
  /** Frees something if `error` says that the disk is full. Resolves to whether it did. */
  makeRoom(error: unknown): Promise<boolean>;
  reportFault(error: unknown): void;
}

/** One user's changes. Each edit shows in memory at once, and is written straight after. */
export class Queue {
  readonly changed = new Signal();
  /** Whether memory holds something that the disk has refused. */
  isWriteFailing = false;
  private readonly entries = new Map<string, QueuedChange>();
  private readonly byState = {
    waiting: new Map<string, QueuedChange>(),
    accepted: new Map<string, QueuedChange>(),
    refused: new Map<string, QueuedChange>(),
  };
  /** Each change's subject, which takes longer to build and hash than all the rest of filing it. */
  private readonly subjects = new Map<string, string>();
  private readonly bySubject = new Map<string, QueuedChange[]>();
  private readonly waitingSubjects = new Set<string>();
  /** Waiting changes that a newer one has replaced, until they are known to be off the disk. */
  private readonly replaced = new Map<string, WaitingChange>();
  private unwritten = new Set<string>();
  private readonly writes = new SerialQueue();

  constructor(
    private readonly pages: QueuePages,
    private readonly trouble: WriteTrouble,
  ) {}

  get hasDamage(): boolean {
    return this.pages.hasDamage;
  }

  /** How many things are waiting: two taps on one skill are one. */
  get waitingCount(): number {
    return this.waitingSubjects.size;
  }

  count(state: QueuedChange['state']): number {
    return this.byState[state].size;
  }

  get(changeId: string): QueuedChange | undefined {
    return this.entries.get(changeId);
  }

  /** The entries in a state, of one league or of all, in any order. */
  unordered<State extends QueuedChange['state']>(
    state: State,
    leagueId?: string,
  ): QueuedIn<State>[] {
    const entries = [...this.byState[state].values()] as QueuedIn<State>[];
    return leagueId ? entries.filter(({ change }) => change.leagueId === leagueId) : entries;
  }

  /** The same, in the order that they were made. */
  in<State extends QueuedChange['state']>(state: State, leagueId?: string): QueuedIn<State>[] {
    return this.unordered(state, leagueId).sort(inTapOrder);
  }

  leaguesIn(state: QueuedChange['state']): Set<string> {
    return new Set(this.unordered(state).map(({ change }) => change.leagueId));
  }

  /**
   * A league's waiting changes, in order. A replaced one that a kill could still bring back goes
   * too: arriving after its successor, with a future stamp, it would win.
   */
  toSend(leagueId: string): WaitingChange[] {
    const replaced = [...this.replaced.values()].filter(
      ({ change }) => change.leagueId === leagueId,
    );
    return replaced.concat(this.unordered('waiting', leagueId)).sort(inTapOrder);
  }

  forgetReplaced(changeIds: Iterable<string>): void {
    for (const id of changeIds) this.replaced.delete(id);
  }

  about(subject: string): readonly QueuedChange[] {
    return this.bySubject.get(subject) ?? [];
  }

  /** Takes in what is on disk, which another tab may have changed. A failed read rejects. */
  load(): Promise<void> {
    return this.writes.run(async () => {
      const stored = await this.pages.read();
      for (const id of new Set([...this.entries.keys(), ...stored.keys()])) {
        if (!this.unwritten.has(id)) this.index(id, stored.get(id));
      }
      this.changed.emit();
    });
  }

  /** Adds or replaces some entries and removes others. */
  update(put: readonly QueuedChange[], removed: readonly QueuedChange[] = []): void {
    if (put.length + removed.length === 0) return;
    for (const entry of put) this.edit(entry.change.id, entry);
    for (const entry of removed) {
      if (entry.state === 'waiting') this.replaced.set(entry.change.id, entry);
      this.edit(entry.change.id, undefined);
    }
    void this.flush();
    this.changed.emit();
  }

  /** Resolves to whether everything so far is on disk. */
  flush(): Promise<boolean> {
    return this.writes.run(async () => {
      const isWritten = await this.write();
      if (this.isWriteFailing === isWritten) {
        this.isWriteFailing = !isWritten;
        this.changed.emit();
      }
      return isWritten;
    });
  }

  private async write(): Promise<boolean> {
    const ids = this.unwritten;
    if (ids.size === 0) return true;
    this.unwritten = new Set();
    try {
      await this.pages.write(ids, this.entries);
      this.forgetReplaced([...ids].filter((id) => !this.unwritten.has(id)));
      return true;
    } catch (error) {
      for (const id of ids) this.unwritten.add(id);
      if (await this.freedRoom(error)) return this.write();
      if (!this.isWriteFailing) this.trouble.reportFault(error);
      return false;
    }
  }

  private async freedRoom(error: unknown): Promise<boolean> {
    try {
      if (!(await this.trouble.makeRoom(error))) return false;
      await this.pages.removeSpent((entry) => this.isNeededOnDisk(entry));
      return true;
    } catch {
      return false;
    }
  }

  /** A replaced note or rating must outlast a kill until what replaces it is on disk. */
  private isNeededOnDisk({ change }: QueuedChange): boolean {
    const isUnwritten = (other: QueuedChange): boolean => this.unwritten.has(other.change.id);
    return this.entries.has(change.id) || this.about(subjectOf(change)).some(isUnwritten);
  }

  private edit(id: string, entry: QueuedChange | undefined): void {
    this.unwritten.add(id);
    this.index(id, entry);
  }

  private index(id: string, entry: QueuedChange | undefined): void {
    const before = this.entries.get(id);
    if (before === entry) return;
    const subject = this.subjects.get(id) ?? subjectOf(entry!.change);
    if (!entry) this.subjects.delete(id);
    else if (!before) this.subjects.set(id, subject);

    if (before) this.byState[before.state].delete(id);
    if (entry) this.byState[entry.state].set(id, entry);
    if (entry) this.entries.set(id, entry);
    else this.entries.delete(id);

    const others = this.about(subject).filter((other) => other !== before);
    const same = entry ? [...others, entry] : others;
    if (same.length > 0) this.bySubject.set(subject, same);
    else this.bySubject.delete(subject);

    if (same.some(({ state }) => state === 'waiting')) this.waitingSubjects.add(subject);
    else this.waitingSubjects.delete(subject);
  }
}
