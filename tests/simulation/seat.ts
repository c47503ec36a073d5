import type { Session } from '@/core/accounts/account';
import type { NewChange } from '@/core/changes/change';
import { Refusal } from '@/core/protocol/errors';
import { isRecent } from '@/core/league/parts';
import type { TryoutRow } from '@/core/league/rows';
import { recordsOf } from '@/core/reading/children';
import { scaleToName } from '@/core/skills/scaleHistory';
import { NoConnection, type LiveUpdates } from '@/sync/api/api';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import type { Environment } from '@/sync/environment';
import type { Leaving } from '@/sync/notices';
import { holds } from './checks/holding';
import { describeTap, isQueuedAs, type TapRecord } from './checks/referee';
import { difference, enteredBy, FlickerWatch, readyOffline, unreadSkills } from './checks/screen';
import type { Account, Device, Field } from './field';
import { hasAccess } from './oracle/book';
import { cellOf } from './oracle/tap';
import { InjectedDiskError } from './world/disk';
import { Life } from './world/life';
import { fetchThrough } from './world/server';

/** How far a corrected clock may be off: the longest that an answer takes. */
const CLOCK_TOLERANCE_MS = 15_000;

/** One account on one device, running the real `Client` as the app does. */
export class Seat {
  readonly name: string;
  client?: Client;
  life?: Life;
  session?: Session;
  /** By league, when its copy was last wiped by a sign-out, unless it has been pulled again since. */
  private readonly wipedAt = new Map<string, number>();
  /** The accepted taps that a start did not find, until their league is whole on the disk again. */
  private readonly offDisk = new Set<TapRecord>();
  /** When the last call that this run had an answer to was made. */
  private heardAt = -Infinity;
  private unwritten: TapRecord[] = [];
  /** What was on screen, in the leagues called ready to go offline, when the app was killed. */
  private promised = new Map<string, Map<string, unknown>>();
  private unread: string[] = [];
  private readonly flicker: FlickerWatch;

  constructor(
    private readonly field: Field,
    readonly device: Device,
    readonly user: Account,
  ) {
    this.name = `${user.name}@${device.name}`;
    this.flicker = new FlickerWatch(field.world, (tap, shown) => this.mayDifferFrom(tap, shown));
  }

  /** Starts the app, signing in first if need be. The client opens as time goes on. */
  async launch() {
    const { world } = this.field;
    if (this.life) return;
    if (this.user.end && !this.session) return this.field.retire(this);
    const session = (this.session ??= await this.field.signIn(this.user));
    const onFuse = () => {
      world.fault('kill', this.name);
      this.relaunch();
    };
    const life = (this.life = new Life(world, this.name, onFuse, this.noteWritten));
    world.trace(() => `${this.name} launches`);
    Client.open(this.environment(life), session).then(
      (client) => this.reopen(client, life),
      (error) => {
        this.onFault(error);
        this.relaunch();
      },
    );
  }

  /** Ends the app at once. */
  stop() {
    // A write under way is over within moments, and the line does not flicker for it.
    if (this.client && this.life!.diskCallsUnderWay === 0) {
      this.promised = readyOffline(this.client);
      this.unread = unreadSkills(this.client);
    }
    this.life?.end();
    this.life = this.client = undefined;
    this.heardAt = -Infinity;
    this.unwritten = [];
    this.flicker.forgetUnwritten();
  }

  /** Its taps count as stored again once the disk has come to rest. */
  loseDisk() {
    this.unwritten = [...this.field.referee.taps.values()]
      .filter(({ seat, isWritten }) => seat === this && isWritten)
      .concat(this.unwritten);
    for (const tap of this.unwritten)
      Object.assign(tap, { isWritten: false, wasRefusedByDisk: true });
    this.device.disk.clear();
  }

  /** Signs out, and hands the device to `next`. */
  signOut(next: Seat) {
    const { client } = this;
    if (!client) return;
    this.leave('signedOut', (closing) => closing.catch(this.onFault));
    client['api'].signOut().catch(() => {});
    this.device.seat = next;
  }

  /** Taps, and tells the referee. The screen's own rules may say no, as they do in the app. */
  submit(leagueId: string, changes: NewChange[]) {
    const { world, referee } = this.field;
    const client = this.client!;
    const scaleOf = ({ entity, op, payload }: any) =>
      entity === 'rating' && op === 'upsert'
        ? scaleToName(
            client
              .league(leagueId)!
              .setup(payload.tryoutId)!
              .skills.find(({ id }) => id === payload.skillId)!.history,
          ).id
        : undefined;
    const { queue } = client['store'];
    const earlier = new Set(queue.in('waiting', leagueId));
    try {
      client.submit(leagueId, changes);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }

    // The one look inside the client, for the ids and stamps that it gave these taps.
    const made = queue.in('waiting', leagueId).filter((queued) => !earlier.has(queued));
    if (!changes.every((tapped) => made.some(({ change }) => isQueuedAs(tapped, change))))
      world.fail(`${this.name} did not queue ${JSON.stringify(changes).slice(0, 600)}.`);
    made.forEach(({ change }) => {
      // One tap becomes several where a child has several records.
      const { updatedAt, scaleId, ...payload } = JSON.parse(JSON.stringify(change.payload));
      const tap: TapRecord = {
        entity: change.entity,
        op: change.op,
        payload,
        id: change.id,
        userId: this.user.id,
        scaleId: change.entity === 'skill' ? scaleId : scaleOf(change),
        leagueId,
        seat: this,
        life: this.life!,
        order: referee.taps.size,
        madeAt: world.now,
        stamps: new Set([Date.parse(updatedAt)]),
        refusals: new Set(),
      };
      if (referee.taps.has(tap.id)) world.fail(`${this.name} did not queue its tap last.`);
      referee.taps.set(tap.id, tap);
      this.unwritten.push(tap);
      this.flicker.add(tap);
      world.count(`tap: ${tap.entity}`);
      world.trace(() => `${this.name} taps ${JSON.stringify(change).slice(0, 600)}`);
    });
    const error = Math.abs(client.now() - world.serverNow);
    const setAt = Math.max(this.device.clockSetAt, world.serverClock.setAt);
    if (this.heardAt > setAt && error > CLOCK_TOLERANCE_MS) {
      world.fail(`${this.name} has heard the server's time, yet its clock is ${error} ms off.`);
    }
    world.afterStep.add(this.noteWritten).add(this.checkScreen);
  }

  /** The same person, under a new account. */
  follow({ wipedAt, offDisk }: Seat) {
    Object.assign(this, { wipedAt, offDisk });
  }

  wasShutOutAfter({ leagueId, madeAt }: TapRecord) {
    return (this.field.referee.shutOutAt.get(this.user.id + leagueId) ?? -Infinity) >= madeAt;
  }

  /** Whether the device has had cause to let go of a tap that the server had accepted. */
  mayHaveDropped(tap: TapRecord) {
    const { referee } = this.field;
    const { leagueId, madeAt, payload } = tap;
    const { id, otherId, athleteId, tryoutId, skillId } = payload;
    return (
      this.offDisk.has(tap) ||
      this.device.disk.clearedAt >= madeAt ||
      (this.lastWipeOf(leagueId) >= madeAt && tap.entity !== 'rating') ||
      [id, otherId, athleteId, tryoutId, skillId, leagueId].some((one) =>
        referee.erasedIds.has(one),
      )
    );
  }

  hasLetGoOf(leagueId: string) {
    const wasCleared = this.device.disk.clearedAt > -Infinity;
    const isOffDisk = [...this.offDisk].some((tap) => tap.leagueId === leagueId);
    return wasCleared || this.wipedAt.has(leagueId) || isOffDisk;
  }

  erasuresHeld() {
    const { client } = this;
    return (client?.leagues() ?? [])
      .filter((view) => view.role() === 'owner' && client!.isSavedForOffline(view.id))
      .map(({ id, state }) => ({
        seat: this,
        leagueId: id,
        ids: state.all('tombstone').map((one) => one.id),
      }));
  }

  private lastWipeOf(leagueId: string) {
    const shutOutAt = this.field.referee.shutOutAt.get(this.user.id + leagueId);
    return Math.max(this.wipedAt.get(leagueId) ?? -Infinity, shutOutAt ?? -Infinity);
  }

  private isWholeOnDisk(leagueId: string) {
    const view = this.client?.league(leagueId);
    return (
      !!view?.cursor &&
      this.client!.isSavedForOffline(leagueId) &&
      view.state.all('tryout').every(({ id }) => view.copy.hasMine(id))
    );
  }

  /**
   * Only what a device holds can be given back, and a start holds just what was on the disk. An
   * accepted tap may be missing there only if it made room for the queue, or if the disk failed as
   * the copy had to be wiped. Any other loss fails the day at once, with or without a restore.
   */
  private lookForAccepted(client: Client) {
    const { world, referee } = this.field;
    const { queueRefusedAt, failedAt } = this.device.disk;
    const hadToGo = ({ leagueId, madeAt, foundAt = madeAt }: TapRecord) => {
      const wipedAt = this.lastWipeOf(leagueId);
      return queueRefusedAt >= foundAt || (wipedAt >= foundAt && failedAt >= wipedAt);
    };
    for (const tap of referee.taps.values()) {
      if (tap.seat !== this || !tap.wasAccepted || !tap.isWritten) continue;
      if (holds(client, tap, referee.hasRestored)) tap.foundAt = world.now;
      else if (hadToGo(tap)) this.offDisk.add(tap);
      else if (!referee.hasRestored && tap.refusals.size === 0 && !this.mayHaveDropped(tap))
        world.fail(`${this.name} starts without ${describeTap(tap)}.`);
    }
  }

  /** Whether the screen may show this in place of a tap: another tap's value, or a restored one. */
  private mayDifferFrom(tap: TapRecord, shown: unknown) {
    const { referee } = this.field;
    if (referee.hasRestored && tap.wasAccepted && this.mayHaveDropped(tap)) return true;
    const { state } = this.client!.league(tap.leagueId)!;
    const cells = recordsOf(state, tap.payload.athleteId).map(({ id }) =>
      cellOf({ ...tap, payload: { ...tap.payload, athleteId: id } }),
    );
    const skill = state.get('skill', tap.payload.skillId ?? '');
    const placed =
      skill &&
      this.client!.league(tap.leagueId)!.setup(skill.tryoutId)?.skillsBySlot.get(skill.slot);
    // A pick whose choice has been removed no longer shows.
    const shownFor = (other: TapRecord) => {
      if (other.op !== 'upsert' || placed?.skillKind !== 'choice') return enteredBy(other);
      const picks = [other.payload.values ?? other.payload.value].flat();
      const standing = picks.filter((pick) => placed.choices.some(({ value }) => value === pick));
      return standing.toSorted().join() || undefined;
    };
    const isAnothers = (part: unknown) =>
      [...referee.taps.values()].some((other) => {
        if (!cells.includes(cellOf(other))) return false;
        const isLater =
          other.seat !== this &&
          other.hasArrived &&
          Math.max(...other.stamps) >= Math.min(...tap.stamps);
        const isOfMerged = cellOf(other) !== cellOf(tap);
        const isRescaled = other.scaleId !== undefined && other.scaleId !== tap.scaleId;
        return (isLater || isOfMerged) && (isRescaled || shownFor(other) === part);
      });
    // A coach's notes on several records of one child show together, a line each.
    const parts = tap.entity === 'note' ? String(shown).split('\n') : [shown];
    return parts.every((part) => part === enteredBy(tap) || isAnothers(part));
  }

  /** A start leaves an old tryout's ratings on disk, so they are compared once it has been opened. */
  private reopen(client: Client, life: Life) {
    // The copy still has it closed if the reopening is waiting in the queue.
    const isOld = (tryout?: TryoutRow) => tryout && !isRecent(tryout, client.now());
    const opening = client
      .leagues()
      .filter(({ id }) => this.promised.has(id))
      .flatMap((view) =>
        view
          .tryouts()
          .filter((tryout) => isOld(tryout) || isOld(view['held'].state.get('tryout', tryout.id)))
          .map(({ id }) => view.copy.open(id)),
      );
    if (opening.length === 0) this.run(client, life);
    else void Promise.all(opening).then(() => this.run(client, life));
  }

  private run(client: Client, life: Life) {
    const { world, referee } = this.field;
    if (life.isOver) return;
    this.client = client;
    for (const [leagueId, before] of this.promised) {
      const after = readyOffline(client, leagueId).get(leagueId) ?? new Map<string, unknown>();
      const wasUnread = (name: string) => this.unread.some((id) => name.endsWith(` in ${id}`));
      for (const [name, value] of after)
        if (wasUnread(name) && before.get(name) === undefined) before.set(name, value);
      const wrong = difference(after, before);
      if (wrong) world.fail(`${this.name} was ready to go offline, but after a restart ${wrong}.`);
    }
    this.promised.clear();
    this.lookForAccepted(client);
    client.changed.subscribe(() => world.afterStep.add(this.checkScreen));
    client.notices.subscribe((notice) => {
      if (notice.type !== 'sessionEnded' || life.isOver) return;
      const { token } = this.session!;
      if (referee.users.has(token) && !this.field.expiredTokens.has(token))
        world.fail(`${this.name} was signed out for nothing.`);
      const isDeleted = notice.why === 'accountDeleted';
      if (isDeleted !== (this.user.end === 'deleted') && !this.field.expiredTokens.has(token))
        world.fail(`${this.name} was told wrongly why its session ended.`);
      const checkWiped = () => {
        const { disk } = this.device;
        // What a browser's failing store could not remove goes at the next start.
        const [left] =
          isDeleted && disk.fallback.size === 0 ? disk.keysHolding(this.user.id, '') : [];
        if (left) world.fail(`${left} outlived its account.`);
      };
      this.leave(notice.why, (closing) => closing.then(checkWiped, this.onFault));
    });
    world.afterStep.add(this.checkScreen);
    client.start();
    if (client.offered().length > 0) {
      world.count('offer: taken');
      void client.answerOffer(true);
    }
  }

  private leave(why: Leaving, then: (closing: Promise<void>) => Promise<void>) {
    const { life, field } = this;
    field.world.trace(() => `${this.name} leaves: ${why}`);
    if (why !== 'signInUnknown')
      for (const id of field.referee.oracle.books.keys()) this.wipedAt.set(id, field.world.now);
    const closing = then(this.client!.leave(why));
    this.client = this.session = undefined;
    // The app lives on at the sign-in screen, so whatever the old client still does takes effect.
    void closing.then(() => life!.after(500, () => this.relaunch()));
  }

  private relaunch() {
    const { world } = this.field;
    this.stop();
    world.after(world.random.between(200, 5000), () =>
      this.field.isEvening ? this.launch() : this.device.seat.launch(),
    );
  }

  private environment(life: Life): Environment {
    const { world } = this.field;
    const { device } = this;
    const send = fetchThrough(async (request) => {
      const sentAt = world.now;
      const reply = await device.network.carry(life, request);
      if (reply.status === 200 && /"serverTime":"[^"]+"}$/.test(reply.text.slice(-50))) {
        world.afterStep.add(() => (this.heardAt = this.life === life ? sentAt : this.heardAt));
      }
      return reply;
    });
    const api = httpApi('', send);
    const isMember = (leagueId: string) => hasAccess(this.field.book(leagueId), this.user.id);
    const listenAs = (token: string) => (updates: LiveUpdates) => {
      const stop = this.field.referee.listen(
        token,
        this.user.id,
        device.network.socket(life, updates.onMoved, isMember),
      );
      life.onEnd.add(stop);
      return stop;
    };
    return {
      api: { ...api, as: (token) => ({ ...api.as(token), listen: listenAs(token) }) },
      storage: device.disk.openFor(life),
      now: () => world.now + device.clockError,
      randomBytes: world.random.bytes,
      setTimer: (action, afterMs) => life.after(afterMs, action),
      reportFault: this.onFault,
    };
  }

  /** A coach takes a tap for saved when the disk has gone quiet and no warning shows. */
  private readonly noteWritten = () => {
    if (this.unwritten.length === 0 || !this.client || this.life!.diskCallsUnderWay > 0) return;
    if (this.client.status().writeFailure) {
      for (const tap of this.unwritten) tap.wasRefusedByDisk = true;
    } else {
      for (const tap of this.unwritten.splice(0)) tap.isWritten = true;
    }
  };

  private readonly checkScreen = () => {
    if (!this.client) return;
    this.flicker.check(this.client, this.name);
    if (this.field.referee.hasRestored) return;
    for (const id of this.wipedAt.keys()) if (this.isWholeOnDisk(id)) this.wipedAt.delete(id);
    for (const tap of this.offDisk) if (this.isWholeOnDisk(tap.leagueId)) this.offDisk.delete(tap);
  };

  private readonly onFault = (error: unknown) => {
    const isInjected =
      error instanceof InjectedDiskError ||
      error instanceof NoConnection ||
      (error instanceof Refusal && ['too_large', 'too_many'].includes(error.problem.code));
    if (!isInjected) this.field.world.fail(`${this.name} reported ${(error as Error).stack}`);
  };
}
