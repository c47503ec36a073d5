import type { Session, User } from '@/core/account';
import type { NewChange } from '@/core/changes/change';
import { START } from '@/core/league/cursor';
import { NoConnection, type SignedInApi } from './api/api';
import type { LeagueView } from './view/leagueView';
import type { Environment } from './environment';
import { Loop, type Connection } from './loop';
import type { Preferences } from './preferences';
import type { RefusedChange } from './queue/queuedChange';
import { Signal } from './signal';
import { wipeCopies, wipeUser } from './steps/forget';
import type { Notice } from './steps/link';
import { requeue, withDependents } from './steps/notSaved';
import { submit } from './steps/submit';
import { Store } from './store';

/** A note is written at each keystroke, but sent once the typing pauses. */
const NOTE_PAUSE_MS = 800;

export interface SyncStatus {
  connection: Connection;
  /** Whether every league has been pulled since the start. Until then the list may be short. */
  hasCaughtUp: boolean;
  waiting: number;
  notSaved: number;
  /** Some changes are in memory only, because the disk refused them. */
  isWriteFailing: boolean;
  /** Part of the stored queue could not be understood. */
  hasDamage: boolean;
}

/** The app's door to one user's leagues. Reads and edits need no network; syncing goes on behind. */
export class Client {
  /** Says that anything here, or in any league, may have changed. */
  readonly changed = new Signal();
  readonly notices: Signal<Notice>;
  readonly preferences: Preferences;
  readonly user: User;
  private readonly api: SignedInApi;
  private readonly loop: Loop;
  private readonly stops: (() => void)[] = [];
  private cancelNotePause?: () => void;

  private constructor(
    private readonly store: Store,
    session: Session,
  ) {
    this.user = session.user;
    this.api = store.env.api.as(session.token);
    this.loop = new Loop(store, this.api);
    this.notices = this.loop.notices;
    this.preferences = store.preferences;
    for (const part of [store, store.queue, this.loop]) {
      part.changed.subscribe(() => this.changed.emit());
    }
  }

  /** Reads the user's queue and copies from disk. Rejects if they cannot be read. */
  static async open(env: Environment, session: Session): Promise<Client> {
    const store = new Store(env, session.user);
    await store.load();
    return new Client(store, session);
  }

  /** Begins syncing. */
  start(): void {
    const { store, loop } = this;
    const stopListening = this.api.listen({
      onConnect: () => void loop.wake(),
      onMoved: (leagueId) => {
        loop.markStale(leagueId);
        loop.nudge();
      },
    });
    const stopWatching = store.env.storage.watch?.((key) => {
      if (!key.startsWith(store.keys.queue)) return;
      store.reloadQueue().then(() => loop.nudge(), store.env.reportFault);
    });
    this.stops.push(stopListening, () => stopWatching?.());
    void loop.wake();
  }

  status(): SyncStatus {
    const { queue } = this.store;
    return {
      connection: this.loop.connection,
      hasCaughtUp: this.loop.hasCaughtUp,
      waiting: queue.waitingCount,
      notSaved: queue.count('refused'),
      isWriteFailing: queue.isWriteFailing,
      hasDamage: queue.hasDamage,
    };
  }

  /** The leagues that I belong to. */
  leagues(): LeagueView[] {
    return [...this.store.replicas.values()].map(({ view }) => view).filter((view) => view.role());
  }

  /** A league's view, if this device has heard of the league. */
  league(leagueId: string): LeagueView | undefined {
    return this.store.replicas.get(leagueId)?.view;
  }

  /** Whether a start with no signal would find this league, by its copy or by the queue alone. */
  isSavedForOffline(leagueId: string): boolean {
    const replica = this.store.replicas.get(leagueId);
    return replica !== undefined && (replica.isSaved || replica.view.cursor === START);
  }

  /** The time by the server's clock, as well as this device knows it. */
  now(): number {
    return this.store.clock.now();
  }

  /** An id for a new entity. */
  newId(): string {
    return this.store.ids.next();
  }

  /** Makes edits: all of them or, throwing the rules' `Refusal`, none. Fields must be parsed. */
  submit(leagueId: string, changes: readonly NewChange[]): void {
    submit(this.store, leagueId, changes);
    this.cancelNotePause?.();
    if (changes.every(({ entity }) => entity === 'note')) {
      this.cancelNotePause = this.store.env.setTimer(() => this.loop.nudge(), NOTE_PAUSE_MS);
    } else {
      this.loop.nudge();
    }
  }

  notSaved(): RefusedChange[] {
    return this.store.queue.in('refused');
  }

  /** These refused changes and those that depend on them: what `sendAgain` and `discard` act on. */
  withDependents(changeIds: readonly string[]): RefusedChange[] {
    return withDependents(this.store, changeIds);
  }

  sendAgain(changeIds: readonly string[]): void {
    requeue(this.store, this.withDependents(changeIds));
    void this.loop.wake();
  }

  discard(changeIds: readonly string[]): void {
    this.store.queue.update([], this.withDependents(changeIds));
  }

  /** Syncs everything now, without waiting for a retry. Resolves when done or failed. */
  syncNow(): Promise<void> {
    return this.loop.wake();
  }

  /** Resolves to whether every change so far is on disk. */
  written(): Promise<boolean> {
    return this.store.queue.flush();
  }

  /** Makes a call that needs the server. Waiting changes go first, and its effects are pulled after. */
  async online<Answer>(action: (api: SignedInApi) => Promise<Answer>): Promise<Answer> {
    await this.syncNow();
    if (this.loop.connection !== 'online') throw new NoConnection('unreachable');
    try {
      const answer = await action(this.api);
      await this.syncNow();
      return answer;
    } catch (error) {
      this.loop.endIfUnauthorized(error);
      throw error;
    }
  }

  /** Stops syncing, and leaves everything on disk. */
  async close(): Promise<void> {
    this.loop.stop();
    this.cancelNotePause?.();
    for (const stop of this.stops.splice(0)) stop();
    await this.store.close();
  }

  /** Keeps the waiting changes and "Not saved", and wipes the rest. Works offline. */
  async signOut(): Promise<void> {
    await this.close();
    // With no signal the token is just forgotten, and expires unused.
    this.api.signOut().catch(() => {});
    await wipeCopies(this.store);
  }

  /** Needs the server. Afterwards nothing of this user's is left on the device. */
  async deleteAccount(): Promise<void> {
    await this.api.deleteAccount();
    await this.close();
    await wipeUser(this.store.env, this.user.id);
  }
}
