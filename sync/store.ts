import type { User } from '@/core/account';
import type { Person } from '@/core/league/members';
import { Clock } from './clock';
import { Replica } from './copy/replica';
import { StoredCopy } from './copy/storedCopy';
import type { Environment } from './environment';
import { IdMaker } from './ids';
import { Preferences } from './preferences';
import { ReplayLog } from './queue/replayLog';
import { Queue } from './queue/queue';
import { QueuePages } from './queue/queuePages';
import { Signal } from './signal';
import { ANY_USER, isReplaceable, keysOf, type UserKeys } from './storage/keys';
import { SerialQueue } from './storage/serialQueue';

export function syncedAtPreference(leagueId: string): string {
  return `syncedAt/${leagueId}`;
}

/** Everything that one user has on this device. */
export class Store {
  /** Says that leagues came, went or were saved. Each league's view has its own signal. */
  readonly changed = new Signal();
  readonly me: Person;
  readonly keys: UserKeys;
  readonly ids: IdMaker;
  readonly preferences: Preferences;
  readonly clock: Clock;
  readonly queue: Queue;
  readonly replayLog: ReplayLog;
  readonly replicas = new Map<string, Replica>();
  /** Chores that move or wipe accepted changes, which must not overlap. */
  readonly chores = new SerialQueue();
  /** Notes made since the last push, which a further keystroke may still replace. */
  readonly unsentNotes = new Set<string>();

  constructor(
    readonly env: Environment,
    user: User,
  ) {
    const { storage } = env;
    this.me = { userId: user.id, displayName: user.displayName };
    this.keys = keysOf(user.id);
    this.preferences = new Preferences(storage, this.keys.preferences);
    this.clock = new Clock(env.now, this.preferences);
    this.ids = new IdMaker({ now: () => this.clock.now(), randomBytes: env.randomBytes });
    this.replayLog = new ReplayLog(storage, this.keys.replayLog, this.ids);
    this.queue = new Queue(new QueuePages(storage, this.keys.queue, this.ids), {
      makeRoom: (error) => this.makeRoom(error),
      reportFault: env.reportFault,
    });
  }

  /** Rejects if the disk cannot be read: that must never look like an empty queue. */
  async load(): Promise<void> {
    const { copies } = this.keys;
    const [copyKeys] = await Promise.all([
      this.env.storage.keys(copies),
      this.preferences.load(),
      this.queue.load(),
    ]);
    for (const key of copyKeys) this.replica(key.slice(copies.length).split('/')[0]!);
    this.addQueuedLeagues();
    await Promise.all(
      [...this.replicas.values()].map(async (replica) => {
        const keys = copyKeys.filter((key) => key.startsWith(copies + replica.id));
        replica.view.syncedAt = this.preferences.get(syncedAtPreference(replica.id)) ?? {};
        replica.take(await replica.stored.load(keys));
      }),
    );
  }

  /** Takes in what another tab has put in the queue. */
  async reloadQueue(): Promise<void> {
    await this.queue.load();
    this.addQueuedLeagues();
    for (const replica of this.replicas.values()) replica.redraw();
  }

  replica(leagueId: string): Replica {
    let replica = this.replicas.get(leagueId);
    if (!replica) {
      const stored = new StoredCopy(this.env.storage, `${this.keys.copies}${leagueId}/`, this.ids);
      replica = new Replica(leagueId, this.me, this.queue, stored);
      replica.view.changed.subscribe(() => this.changed.emit());
      this.replicas.set(leagueId, replica);
    }
    return replica;
  }

  /** Resolves once nothing more will be written. */
  async close(): Promise<void> {
    await Promise.all([...this.replicas.values()].map(({ stored }) => stored.drained()));
    await this.chores.drained();
    await Promise.all([this.queue.flush(), this.preferences.close()]);
  }

  private addQueuedLeagues(): void {
    for (const state of ['waiting', 'accepted', 'refused'] as const) {
      for (const leagueId of this.queue.leaguesIn(state)) this.replica(leagueId);
    }
  }

  /** The queue is the only thing here that the server cannot give back, so all else makes way. */
  private async makeRoom(error: unknown): Promise<boolean> {
    const { storage } = this.env;
    if (!storage.isFull(error)) return false;

    const replaceable = (await storage.keys(ANY_USER)).filter(isReplaceable);
    const inUse = this.queue.in('waiting').pop()?.change.leagueId;
    const isInUse = (key: string): boolean => key.startsWith(`${this.keys.copies}${inUse}`);
    const others = replaceable.filter(
      (key) => !isInUse(key) && !key.startsWith(this.keys.replayLog),
    );
    // Other leagues' copies go first, then this one's, and last what is kept for a restore.
    const next = [others, replaceable.filter(isInUse), replaceable].find((keys) => keys.length > 0);
    if (next) {
      for (const { id, stored } of this.replicas.values()) {
        if (next.some((key) => key.startsWith(this.keys.copies + id))) stored.startAfresh();
      }
      await storage.remove(next);
      this.changed.emit();
      return true;
    }

    const landed = [...this.replicas.values()].flatMap((replica) =>
      replica.acceptedUpTo(replica.pullFrom),
    );
    this.queue.update([], landed);
    return landed.length > 0;
  }
}
