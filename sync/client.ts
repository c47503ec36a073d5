import type { Session, User } from '@/core/accounts/account';
import type { NewChange } from '@/core/changes/change';
import { START } from '@/core/league/cursor';
import type { TryoutRow } from '@/core/league/rows';
import type { SignedInApi } from './api/api';
import type { LeagueView } from './view/leagueView';
import { Queries } from './view/queries';
import type { Environment } from './environment';
import { Loop, type Connection, type Mismatch, type Transfer } from './loop';
import type {
  AsItWas,
  GoneLeague,
  Leaving,
  Notice,
  RepeatedDelete,
  UncountedRating,
} from './notices';
import type { Preferences } from './preferences';
import type { WriteFailure } from './queue/queue';
import type { QueuedChange, RefusedChange } from './queue/queuedChange';
import { Signal } from './signal';
import { dropAsItWas, openAsItWas } from './steps/asItWas';
import { answerOffer, findOffered } from './steps/earlierAccount';
import { AWAY, wipeCopies, wipeOnLeaving } from './steps/forget';
import { groupsOf, requeue } from './steps/notSaved';
import { repeatedDeletes } from './steps/refill';
import { discard, setAside, submit } from './steps/submit';
import { keepWritten } from './steps/tidy';
import { ANY_USER, earlierKeys } from './storage/keys';
import { Store } from './store';

/** A note is written at each keystroke, but sent once the typing pauses. */
const NOTE_PAUSE_MS = 800;

export interface SyncStatus {
  connection: Connection;
  /** Whether every league has been pulled since the start. Until then the list may be short. */
  hasCaughtUp: boolean;
  /** Set while the app and the server speak different versions, so that nothing syncs. */
  mismatch: Mismatch | undefined;
  transfer: Transfer | undefined;
  waiting: number;
  notSaved: number;
  /** Why some changes are in memory only, if the disk has refused them. */
  writeFailure: WriteFailure | undefined;
  /** Part of the stored queue could not be understood. */
  hasDamage: boolean;
}

async function migrate(env: Environment): Promise<void> {
  await (await import('./migrations/migrate')).migrate(env);
}

/** For a start with nobody signed in: finishes a wipe that was cut short. */
export async function tidyWhileSignedOut(env: Environment): Promise<void> {
  if ((await earlierKeys(env.storage)).length > 0) await migrate(env);
  await wipeCopies(env, ANY_USER);
}

/** The app's door to one user's leagues. Reads and edits need no network; syncing goes on behind. */
export class Client {
  /** Says that anything here, or in any league, may have changed. */
  readonly changed = new Signal();
  /** Each is worked out again at every change, a tap included, so keep them quick. */
  readonly queries: Queries<Client> = new Queries(() => {
    this.queries.answers.track('client');
    return this;
  });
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
    this.changed.subscribe(() => {
      this.queries.answers.touch('client');
      this.queries.answers.wake();
    });
    this.stops.push(keepWritten(store));
  }

  /** Reads the user's queue and copies from disk. Rejects if they cannot be read. */
  static async open(env: Environment, session: Session): Promise<Client> {
    let store = new Store(env, session.user);
    const [unmigrated] = await Promise.all([earlierKeys(env.storage), store.load()]);
    if (unmigrated.length > 0) {
      await migrate(env);
      store = new Store(env, session.user);
      await store.load();
    }
    if (store.records.get(AWAY)) store.records.set(AWAY, undefined);
    await findOffered(store, session.user);
    return new Client(store, session);
  }

  /** Begins syncing. */
  start(): void {
    const { store, loop } = this;
    const stopListening = loop.listen();
    const stopWatching = store.env.storage.watch?.((key) => {
      if (key.startsWith(store.keys.queue)) this.takeInOtherTab().catch(store.reportDiskFault);
    });
    this.stops.push(stopListening, () => stopWatching?.());
    void loop.wake();
  }

  /** Shows and sends what another tab has queued. */
  private async takeInOtherTab(): Promise<void> {
    const { store } = this;
    await store.queue.load();
    store.showQueue();
    this.loop.nudge();
  }

  status(): SyncStatus {
    const { queue } = this.store;
    return {
      connection: this.loop.connection,
      hasCaughtUp: this.loop.hasCaughtUp,
      mismatch: this.loop.mismatch,
      transfer: this.loop.transfer,
      waiting: queue.waitingCount,
      notSaved: queue.count('refused'),
      writeFailure: queue.writeFailure,
      hasDamage: queue.hasDamage,
    };
  }

  myName(): string {
    return this.store.me.displayName;
  }

  async rename(displayName: string): Promise<void> {
    const { user } = await this.online((api) => api.rename(displayName));
    this.store.learnName(user.displayName);
  }

  hasWaiting(leagueId: string): boolean {
    return this.store.queue.leaguesIn('waiting').has(leagueId);
  }

  /** The leagues that I belong to. */
  leagues(): LeagueView[] {
    return [...this.store.copies.values()].map(({ view }) => view).filter((view) => view.role());
  }

  /** A league's view, if this device has heard of the league. */
  league(leagueId: string): LeagueView | undefined {
    return this.store.copies.get(leagueId)?.view;
  }

  /** Whether a restart with no signal would show this league as it is, by its copy or the queue alone. */
  isSavedForOffline(leagueId: string): boolean {
    const copy = this.store.copies.get(leagueId);
    if (!copy?.view.league() || this.store.queue.writeFailure) return false;
    const { view } = copy;
    if (view.cursor === START) return true;
    const hasMine = ({ id, status }: TryoutRow): boolean =>
      status !== 'open' || view.copy.hasMine(id);
    return copy.isSaved && view.tryouts().every(hasMine);
  }

  /** The time by the server's clock, as well as this device knows it. */
  now(): number {
    return this.store.clock.now();
  }

  /** An id for a new entity. */
  newId(): string {
    return this.store.ids.next();
  }

  /**
   * Makes edits: all of them or, throwing the rules' `Refusal`, none. Fields must be parsed. Calls
   * that share an `action`, made by `newId`, stay together in "Not saved".
   */
  submit(leagueId: string, changes: readonly NewChange[], action?: string): void {
    submit(this.store, leagueId, changes, action);
    // From a timer, so that sending never holds up the paint.
    this.cancelNotePause?.();
    if (changes.every(({ entity }) => entity === 'note')) {
      this.cancelNotePause = this.store.env.setTimer(() => this.loop.nudge(), NOTE_PAUSE_MS);
    } else {
      this.store.env.setTimer(() => this.loop.nudge(), 0);
    }
  }

  /** Keeps in Not saved a rating that cannot be entered again, such as a time, after a closing. */
  setAside(leagueId: string, tryoutId: string, rating: NewChange): void {
    setAside(this.store, leagueId, tryoutId, rating);
  }

  notSaved(): RefusedChange[] {
    return this.store.queue.in('refused');
  }

  /** These refused changes and those that belong with them: what `sendAgain` and `discard` act on. */
  withDependents(changeIds: readonly string[]): RefusedChange[] {
    const ids = new Set(changeIds);
    return groupsOf(this.notSaved())
      .filter((group) => group.some(({ change }) => ids.has(change.id)))
      .flat();
  }

  sendAgain(changeIds: readonly string[]): void {
    requeue(this.store, this.withDependents(changeIds));
    void this.loop.wake();
  }

  discard(changeIds: readonly string[]): void {
    discard(this.store, this.withDependents(changeIds));
    this.loop.nudge();
  }

  /** The leagues that I have lost, until each is dismissed. */
  goneLeagues(): readonly GoneLeague[] {
    return this.store.goneLeagues.items;
  }

  dismissGoneLeague(leagueId: string): void {
    const { queue } = this.store;
    queue.update([], queue.unordered('accepted', leagueId));
    this.store.myLeagues.replace(({ id }) => id === leagueId);
    this.store.goneLeagues.replace(({ id }) => id === leagueId);
  }

  /** My ratings that no longer count, until they are dismissed, replaced or count again. */
  uncounted(): UncountedRating[] {
    return this.store.uncounted.items.filter(
      ({ isDismissed, leagueId, athleteId }) =>
        !isDismissed && this.league(leagueId)?.athlete(athleteId),
    );
  }

  dismissUncounted(): void {
    const { uncounted } = this.store;
    uncounted.replace(
      () => true,
      uncounted.items.map((one) => ({ ...one, isDismissed: true })),
    );
  }

  repeatedDeletes(): RepeatedDelete[] {
    return repeatedDeletes(this.store);
  }

  dismissRepeatedDelete(entityId: string): void {
    this.store.repeatedDeletes.replace(({ id }) => id === entityId);
  }

  /** My leagues as they were before a restore, where the server still holds less. */
  asItWas(): AsItWas[] {
    return this.store.asItWas.items.filter(({ tryouts }) => tryouts.length > 0);
  }

  async openAsItWas(which: AsItWas): Promise<LeagueView> {
    return (await this.store.chores.run(() => openAsItWas(this.store, which))).view;
  }

  dropAsItWas({ cursor }: AsItWas): Promise<void> {
    return this.store.chores.run(() => dropAsItWas(this.store, (one) => one.cursor === cursor));
  }

  /** The changes that an earlier account with my email left on this device. */
  offered(): readonly QueuedChange[] {
    return this.store.offered;
  }

  /** Sends the offered changes as my own, or discards them. */
  async answerOffer(isTaken: boolean): Promise<void> {
    await answerOffer(this.store, isTaken).catch(this.store.reportDiskFault);
    this.loop.nudge();
  }

  /** Syncs everything now, without waiting for a retry. Resolves when done or failed. */
  syncNow(): Promise<void> {
    return this.loop.wake();
  }

  /** Resolves to whether every change so far is on disk. */
  written(): Promise<boolean> {
    return this.store.queue.flush();
  }

  /** Makes a call that needs the server. It waits for no long transfer. */
  online<Answer>(action: (api: SignedInApi) => Promise<Answer>): Promise<Answer> {
    return this.loop.online(action);
  }

  /** Stops syncing, and leaves everything on disk. */
  async close(): Promise<void> {
    this.loop.stop();
    this.cancelNotePause?.();
    for (const stop of this.stops.splice(0)) stop();
    await this.store.close();
  }

  /** Closes, and wipes what must not be left behind. */
  async leave(why: Leaving): Promise<void> {
    if (why === 'signInUnknown') this.store.records.set(AWAY, true);
    else this.store.asItWas.replace(() => true);
    await this.close();
    await wipeOnLeaving(this.store, why);
  }
}
