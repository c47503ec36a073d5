import { subjectOf } from '@/core/changes/change';
import { Signal } from '../signal';
import { SerialQueue } from '../storage/serialQueue';
import { oldestFirst, withoutName, type QueuedChange, type WaitingChange } from './queuedChange';
import type { QueueFiles } from './queueFiles';

type QueuedIn<State extends QueuedChange['state']> = Extract<QueuedChange, { state: State }>;

export type WriteFailure = 'full' | 'broken';

/** How the queue copes when the disk refuses a write. */
export interface WriteTrouble {
  isFull(error: unknown): boolean;
  /** Resolves to whether it freed something. */
  makeRoom(): Promise<boolean>;
  retryLater(): void;
  reportFault(error: unknown): void;
}

/** One user's changes. Each edit shows in memory at once, and is written straight after. */
export class Queue {
  readonly changed = new Signal();
  /** Set while memory holds something that the disk has refused. */
  writeFailure: WriteFailure | undefined;
  private readonly byId = new Map<string, QueuedChange>();
  private readonly byState = {
    waiting: new Map<string, QueuedChange>(),
    accepted: new Map<string, QueuedChange>(),
    refused: new Map<string, QueuedChange>(),
  };
  /** How many changes each league has in a state. The loop asks after every rating. */
  private readonly byLeague = {
    waiting: new Map<string, number>(),
    accepted: new Map<string, number>(),
    refused: new Map<string, number>(),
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
    private readonly files: QueueFiles,
    private readonly trouble: WriteTrouble,
  ) {}

  get hasDamage(): boolean {
    return this.files.hasDamage;
  }

  /** How many things are waiting: two ratings of one skill are one. */
  get waitingCount(): number {
    return this.waitingSubjects.size;
  }

  count(state: QueuedChange['state']): number {
    return this.byState[state].size;
  }

  get(changeId: string): QueuedChange | undefined {
    return this.byId.get(changeId);
  }

  /** The changes in a state, of one league or of all, in any order. */
  unordered<State extends QueuedChange['state']>(
    state: State,
    leagueId?: string,
  ): QueuedIn<State>[] {
    const changes = [...this.byState[state].values()] as QueuedIn<State>[];
    return leagueId ? changes.filter(({ change }) => change.leagueId === leagueId) : changes;
  }

  /** The same, in the order that they were made. */
  in<State extends QueuedChange['state']>(state: State, leagueId?: string): QueuedIn<State>[] {
    return this.unordered(state, leagueId).sort(oldestFirst);
  }

  leaguesIn(state: QueuedChange['state']): Set<string> {
    return new Set(this.byLeague[state].keys());
  }

  /**
   * A league's waiting changes, in order. A replaced one that a kill could still bring back goes
   * too: arriving after its successor, with a future stamp, it would win.
   */
  toSend(leagueId: string): WaitingChange[] {
    const replaced = [...this.replaced.values()].filter(
      ({ change }) => change.leagueId === leagueId,
    );
    return replaced.concat(this.unordered('waiting', leagueId)).sort(oldestFirst);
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
      const stored = await this.files.read();
      for (const id of new Set([...this.byId.keys(), ...stored.keys()])) {
        if (!this.unwritten.has(id)) this.index(id, stored.get(id));
      }
      this.changed.emit();
    });
  }

  /** Adds or replaces some changes and removes others. */
  update(put: readonly QueuedChange[], removed: readonly QueuedChange[] = []): void {
    if (put.length + removed.length === 0) return;
    for (const queued of put) this.edit(queued.change.id, queued);
    for (const queued of removed) {
      if (queued.state === 'waiting') this.replaced.set(queued.change.id, queued);
      this.edit(queued.change.id, undefined);
    }
    void this.flush();
    this.changed.emit();
  }

  /** Takes the names out of these changes, and out of any older file that holds them. */
  forgetNames(changes: readonly QueuedChange[]): void {
    const named = changes.filter((one) => one.label.name || this.files.isRepeated(one.change.id));
    this.update(named.map(withoutName));
  }

  /** After the disk has lost what it held. The next `flush` writes everything. */
  markAllUnwritten(): void {
    for (const id of this.byId.keys()) this.unwritten.add(id);
  }

  /** Resolves to whether everything so far is on disk. */
  flush(): Promise<boolean> {
    return this.writes.run(async () => {
      const failure = await this.write();
      if (failure) this.trouble.retryLater();
      if (failure !== this.writeFailure) {
        this.writeFailure = failure;
        this.changed.emit();
      }
      return !failure;
    });
  }

  private async write(): Promise<WriteFailure | undefined> {
    const ids = this.unwritten;
    if (ids.size === 0) return undefined;
    this.unwritten = new Set();
    try {
      await this.files.write(ids, this.byId);
      this.forgetReplaced([...ids].filter((id) => !this.unwritten.has(id)));
      return undefined;
    } catch (error) {
      for (const id of ids) this.unwritten.add(id);
      const isFull = this.trouble.isFull(error);
      if (isFull && (await this.freedRoom())) return this.write();
      if (!this.writeFailure) this.trouble.reportFault(error);
      return isFull ? 'full' : 'broken';
    }
  }

  private async freedRoom(): Promise<boolean> {
    try {
      if (!(await this.trouble.makeRoom())) return false;
      await this.files.removeSpent((queued) => this.isNeededOnDisk(queued));
      return true;
    } catch {
      return false;
    }
  }

  /** A replaced note or rating must outlast a kill until what replaces it is on disk. */
  private isNeededOnDisk({ change }: QueuedChange): boolean {
    const isUnwritten = (other: QueuedChange): boolean => this.unwritten.has(other.change.id);
    return this.byId.has(change.id) || this.about(subjectOf(change)).some(isUnwritten);
  }

  private edit(id: string, queued: QueuedChange | undefined): void {
    this.unwritten.add(id);
    this.index(id, queued);
  }

  private index(id: string, queued: QueuedChange | undefined): void {
    const before = this.byId.get(id);
    if (before === queued) return;
    const subject = this.subjects.get(id) ?? subjectOf(queued!.change);
    if (!queued) this.subjects.delete(id);
    else if (!before) this.subjects.set(id, subject);

    if (before) this.byState[before.state].delete(id);
    if (queued) this.byState[queued.state].set(id, queued);
    if (before) this.tally(before, -1);
    if (queued) this.tally(queued, 1);
    if (queued) this.byId.set(id, queued);
    else this.byId.delete(id);

    const others = this.about(subject).filter((other) => other !== before);
    const same = queued ? [...others, queued] : others;
    if (same.length > 0) this.bySubject.set(subject, same);
    else this.bySubject.delete(subject);

    if (same.some(({ state }) => state === 'waiting')) this.waitingSubjects.add(subject);
    else this.waitingSubjects.delete(subject);
  }

  private tally({ state, change: { leagueId } }: QueuedChange, added: number): void {
    const counts = this.byLeague[state];
    const count = (counts.get(leagueId) ?? 0) + added;
    if (count > 0) counts.set(leagueId, count);
    else counts.delete(leagueId);
  }
}
