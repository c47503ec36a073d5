import type { User } from '@/core/accounts/account';
import type { Person } from '@/core/league/members';
import { Clock } from './clock';
import { Copy } from './copy/copy';
import type { Environment } from './environment';
import { IdMaker } from './ids';
import {
  StoredList,
  type AsItWas,
  type GoneLeague,
  type MyLeague,
  type Removal,
  type RepeatedDelete,
  type UncountedRating,
} from './notices';
import { Preferences } from './preferences';
import { Queue } from './queue/queue';
import type { QueuedChange } from './queue/queuedChange';
import { QueueFiles } from './queue/queueFiles';
import { Signal } from './signal';
import { ANY_USER, isReplaceable, keysOf, type UserKeys } from './storage/keys';
import { SerialQueue } from './storage/serialQueue';

/** Everything that one user has on this device. */
export class Store {
  /** Says that leagues came, went or were saved. Each league's view has its own signal. */
  readonly changed = new Signal();
  /** Says that memory holds something that is not on disk, and no write of it is under way. */
  readonly writeFailed = new Signal();
  /** Says that a screen wants ratings that may have yet to be fetched. */
  readonly gapOpened = new Signal();
  readonly me: Person;
  readonly keys: UserKeys;
  readonly ids: IdMaker;
  readonly preferences: Preferences;
  /** Syncing's own small values. Unlike the preferences they outlast a sign-out, so they name no child. */
  readonly records: Preferences;
  readonly myLeagues: StoredList<MyLeague>;
  readonly goneLeagues: StoredList<GoneLeague>;
  readonly uncounted: StoredList<UncountedRating>;
  readonly repeatedDeletes: StoredList<RepeatedDelete>;
  readonly removals: StoredList<Removal>;
  readonly asItWas: StoredList<AsItWas>;
  readonly clock: Clock;
  readonly queue: Queue;
  readonly copies = new Map<string, Copy>();
  /** By cursor, those of `asItWas` that have been read. */
  readonly earlierCopies = new Map<string, Copy>();
  /** Chores that move or wipe accepted changes, which must not overlap. */
  readonly chores = new SerialQueue();
  /** Notes made since the last push, which a further keystroke may still replace. */
  readonly unsentNotes = new Set<string>();
  /** By change id, the cursor at which a refused change was last sent again unasked. */
  readonly retriedAt = new Map<string, string>();
  /** The leagues whose copy on disk is from before a restore. */
  readonly restored = new Set<string>();
  /** The changes that an earlier account with my email left on this device. */
  offered: readonly QueuedChange[] = [];
  isClosed = false;
  private hasReportedDisk = false;

  constructor(
    readonly env: Environment,
    user: User,
  ) {
    const { storage } = env;
    this.me = { userId: user.id, displayName: user.displayName };
    this.keys = keysOf(user.id);
    const retryLater = (): void => this.writeFailed.emit();
    this.preferences = new Preferences(storage, this.keys.preferences, retryLater);
    this.records = new Preferences(storage, this.keys.records, retryLater);
    const list = <Item>(name: string): StoredList<Item> =>
      new StoredList(this.records, name, () => this.changed.emit());
    this.myLeagues = list('myLeagues');
    this.goneLeagues = list('goneLeagues');
    this.uncounted = list('uncounted');
    this.repeatedDeletes = list('repeatedDeletes');
    this.removals = list('removals');
    this.asItWas = list('asItWas');
    this.clock = new Clock(env.now, this.records);
    this.ids = new IdMaker({ now: () => this.clock.now(), randomBytes: env.randomBytes });
    this.queue = new Queue(new QueueFiles(storage, this.keys.queue, this.ids), {
      isFull: (error) => storage.isFull(error),
      makeRoom: () => this.makeRoom(),
      retryLater,
      reportFault: env.reportFault,
    });
  }

  /** Only once: a failing write is retried every few seconds. */
  readonly reportDiskFault = (error: unknown): void => {
    if (this.hasReportedDisk || this.env.storage.isFull(error)) return;
    this.hasReportedDisk = true;
    this.env.reportFault(error);
  };

  /** Rejects if the disk cannot be read: that must never look like an empty queue. */
  async load(): Promise<void> {
    const home = this.keys.copies;
    const [copyKeys] = await Promise.all([
      this.env.storage.keys(home),
      this.preferences.load(),
      this.records.load(),
      this.queue.load(),
    ]);
    this.me.displayName = this.preferences.get('name') ?? this.me.displayName;
    for (const key of copyKeys) this.copy(key.slice(home.length).split('/')[0]!);
    // Even an empty copy is pulled, and the answer says why a league was lost while I was signed out.
    for (const { id } of this.myLeagues.items) this.copy(id);
    this.addQueuedLeagues();
    for (const { change, isAfterRestore } of this.queue.unordered('accepted')) {
      if (isAfterRestore) this.restored.add(change.leagueId);
    }
    for (const id of this.restored) this.copy(id).startOver();
    await Promise.all(
      [...this.copies.values()].map((copy) =>
        copy.load(copyKeys.filter((key) => key.startsWith(home + copy.id))),
      ),
    );
  }

  /** My name may have been corrected since I signed in. */
  learnName(displayName: string): void {
    if (displayName === this.me.displayName) return;
    this.me.displayName = displayName;
    this.preferences.set('name', displayName);
    this.changed.emit();
  }

  /** Redraws every league, after changes have come into the queue from outside. */
  showQueue(): void {
    this.addQueuedLeagues();
    for (const copy of this.copies.values()) copy.redraw();
  }

  copy(leagueId: string): Copy {
    let copy = this.copies.get(leagueId);
    if (!copy) {
      copy = new Copy(leagueId, this);
      copy.view.changed.subscribe(() => this.changed.emit());
      this.copies.set(leagueId, copy);
    }
    return copy;
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    this.isClosed = true;
    await Promise.all(
      [...this.copies.values(), ...this.earlierCopies.values()].map(({ files }) => files.drained()),
    );
    await this.chores.drained();
    await Promise.all([this.queue.flush(), this.preferences.close(), this.records.close()]);
  }

  private addQueuedLeagues(): void {
    for (const state of ['waiting', 'accepted', 'refused'] as const) {
      for (const leagueId of this.queue.leaguesIn(state)) this.copy(leagueId);
    }
  }

  /** The queue is the only thing here that the server cannot give back, so all else makes way. */
  private async makeRoom(): Promise<boolean> {
    const { storage } = this.env;
    const replaceable = (await storage.keys(ANY_USER)).filter(isReplaceable);
    const inUse = this.queue.in('waiting').pop()?.change.leagueId;
    const isInUse = (key: string): boolean => key.startsWith(`${this.keys.copies}${inUse}`);
    const others = replaceable.filter((key) => !isInUse(key) && key.startsWith(this.keys.copies));
    const ofOthers = new Set(this.copies.get(inUse ?? '')?.files.keysOfOthers());
    // Other leagues' copies go first, then other coaches' ratings, this copy, and last those
    // from before a restore, which may hold what the server lacks.
    const next = [
      others,
      replaceable.filter((key) => ofOthers.has(key)),
      replaceable.filter(isInUse),
      replaceable,
    ].find((keys) => keys.length > 0);
    if (next) {
      const hit = [...this.copies.values()].filter(({ id }) =>
        next.some((key) => key.startsWith(this.keys.copies + id)),
      );
      const markUnsaved = (): void => {
        for (const copy of hit) copy.markUnsaved();
        this.changed.emit();
      };
      // What I wrote is kept in memory, to be written again.
      await Promise.allSettled(hit.map((copy) => copy.loadAll('mine')));
      markUnsaved();
      await storage.remove(next).finally(() => {
        for (const { files } of hit) files.countAsLost(next);
        // A save may have run meanwhile, and found the keys still there.
        markUnsaved();
        this.writeFailed.emit();
      });
      return true;
    }

    // A league that the queue itself makes would show without them.
    const landed = [...this.copies.values()]
      .map((copy) => copy.landed())
      .flatMap((all) => (all.some(({ change }) => change.entity === 'league') ? [] : all));
    this.queue.update([], landed);
    return landed.length > 0;
  }
}
