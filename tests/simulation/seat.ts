import type { Session } from '@/core/account';
import type { NewChange } from '@/core/changes/change';
import { Refusal } from '@/core/errors';
import { asyncStorageAdapter } from '@/device/asyncStorageAdapter';
import { commitOf } from '@/core/league/cursor';
import { withMerged } from '@/core/reading/merges';
import { NoConnection, type LiveUpdates } from '@/sync/api/api';
import { httpApi } from '@/sync/api/httpApi';
import { Client } from '@/sync/client';
import type { Environment } from '@/sync/environment';
import type { TapRecord } from './checks/referee';
import { FlickerWatch } from './checks/screen';
import type { Account, Device, Field } from './field';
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
  private live?: LiveUpdates;
  private signedOutAt = -Infinity;
  /** When the last call that this run had an answer to was made. */
  private heardAt = -Infinity;
  private unwritten: TapRecord[] = [];
  private readonly flicker: FlickerWatch;

  constructor(
    private readonly field: Field,
    readonly device: Device,
    readonly user: Account,
  ) {
    this.name = `${user.name}@${device.name}`;
    this.flicker = new FlickerWatch(field.world, (tap) => this.mayDifferFrom(tap));
  }

  /** Starts the app, signing in first if need be. The client opens as time goes on. */
  async launch() {
    const { world } = this.field;
    if (this.life) return;
    const session = (this.session ??= await this.field.signIn(this.user));
    const onFuse = () => {
      world.fault('kill', this.name);
      this.relaunch();
    };
    const life = (this.life = new Life(world, this.name, onFuse, this.noteWritten));
    world.trace(() => `${this.name} launches`);
    Client.open(this.environment(life), session).then(
      (client) => this.run(client, life),
      (error) => {
        this.onFault(error);
        this.relaunch();
      },
    );
  }

  /** Ends the app at once. */
  stop() {
    this.life?.end();
    this.life = this.client = this.live = undefined;
    this.heardAt = -Infinity;
    this.unwritten = [];
    this.flicker.forgetUnwritten();
  }

  /** Signs out, and hands the device to `next`. */
  signOut(next: Seat) {
    const { client } = this;
    if (!client) return;
    this.signedOutAt = this.field.world.now;
    this.leave(client.signOut().catch(this.onFault));
    this.device.seat = next;
  }

  nudge(leagueId: string) {
    const { random } = this.field.world;
    const { signal, mishapRate } = this.device.network;
    if (signal !== 'good' || random.chance(mishapRate)) return;
    this.life?.after(random.between(5, 1500), () => this.live?.onMoved(leagueId));
  }

  /** Taps, and tells the referee. The screen's own rules may say no, as they do in the app. */
  submit(leagueId: string, changes: NewChange[]) {
    const { world, referee } = this.field;
    const client = this.client!;
    const scaleOf = ({ entity, op, payload }: any) =>
      entity === 'rating' && op === 'upsert'
        ? client
            .league(leagueId)!
            .setup(payload.tryoutId)!
            .skills.find(({ id }) => id === payload.skillId)!.scale.id
        : undefined;
    const { queue } = client['store'];
    const earlier = new Set(queue.in('waiting', leagueId));
    const scaleIds = changes.map(scaleOf);
    try {
      client.submit(leagueId, changes);
    } catch (error) {
      if (error instanceof Refusal) return;
      throw error;
    }

    // The one look inside the client, for the ids and stamps that it gave these taps.
    const made = queue.in('waiting', leagueId).filter((queued) => !earlier.has(queued));
    made.forEach(({ change }, index) => {
      // One clear becomes several where athletes have been merged.
      const { athleteId, scaleId } = change.payload as any;
      const tap: TapRecord = {
        ...(changes[index] ?? { ...changes[0]!, payload: { ...changes[0]!.payload, athleteId } }),
        id: change.id,
        userId: this.user.id,
        scaleId: change.entity === 'skill' ? scaleId : scaleIds[index],
        leagueId,
        seat: this,
        life: this.life!,
        order: referee.taps.size,
        madeAt: world.now,
        stamps: new Set([Date.parse(change.payload.updatedAt)]),
        refusals: new Set(),
      };
      if (referee.taps.has(tap.id)) world.fail(`${this.name} did not queue its tap last.`);
      referee.taps.set(tap.id, tap);
      this.unwritten.push(tap);
      this.flicker.add(tap);
      world.count(`tap: ${tap.entity}`);
      world.trace(() => `${this.name} taps ${JSON.stringify(change).slice(0, 600)}`);
    });
    const error = Math.abs(client.now() - world.now);
    if (this.heardAt > this.device.clockSetAt && error > CLOCK_TOLERANCE_MS) {
      world.fail(`${this.name} has heard the server's time, yet its clock is ${error} ms off.`);
    }
    world.afterStep.add(this.noteWritten).add(this.checkScreen);
  }

  wasShutOutAfter({ leagueId, madeAt }: TapRecord) {
    return (this.field.referee.shutOutAt.get(this.user.id + leagueId) ?? -Infinity) >= madeAt;
  }

  /** Whether the device has had cause to let go of a tap that the server had accepted. */
  mayHaveDropped(tap: TapRecord) {
    const wipedAt = Math.max(this.signedOutAt, this.device.disk.lastFullAt);
    return wipedAt >= tap.madeAt || this.wasShutOutAfter(tap);
  }

  private mayDifferFrom(tap: TapRecord) {
    const { referee, hasRestored } = this.field;
    const view = this.client!.league(tap.leagueId)!;
    // Until a restore has healed, the old copy or the loss of a reopening may hide a tap.
    if (referee.oracle.undoneCursors.has(view.cursor)) return true;
    if (hasRestored && view.setup(tap.payload.tryoutId)!.tryout.status !== 'open') return true;
    // With its copy given up to a full disk, a device has only part of the league until it pulls.
    if (view.cursor === '' && tap.wasAccepted && this.device.disk.lastFullAt >= tap.madeAt) {
      return true;
    }
    // The owner's own later reopening shows as Open, but does not undo the closing that hides a tap.
    const reopens = ({ seat, entity, payload, madeAt }: TapRecord) =>
      seat === this &&
      entity === 'tryout' &&
      payload.id === tap.payload.tryoutId &&
      payload.status === 'open' &&
      madeAt >= tap.madeAt;
    // After a restart, that closing can be one in a copy that the disk failed to bring up to the tap.
    const isOnOldCopy =
      tap.life !== this.life && commitOf(view.cursor) < commitOf(tap.commit ?? '');
    const mayBeHidden = hasRestored || !tap.wasAccepted || isOnOldCopy;
    if (mayBeHidden && [...referee.taps.values()].some(reopens)) return true;
    const cells = withMerged(view.state, tap.payload.athleteId).map(({ id }) =>
      cellOf({ ...tap, payload: { ...tap.payload, athleteId: id } }),
    );
    const isRival = (other: TapRecord) =>
      cells.includes(cellOf(other)) && (other.seat !== this || cellOf(other) !== cellOf(tap));
    return (hasRestored && this.mayHaveDropped(tap)) || [...referee.taps.values()].some(isRival);
  }

  private run(client: Client, life: Life) {
    const { world, referee } = this.field;
    if (life.isOver) return;
    this.client = client;
    client.changed.subscribe(() => world.afterStep.add(this.checkScreen));
    client.notices.subscribe(({ type }) => {
      if (type !== 'sessionEnded' || life.isOver) return;
      if (referee.users.has(this.session!.token))
        world.fail(`${this.name} was signed out for nothing.`);
      this.leave(client.close());
    });
    world.afterStep.add(this.checkScreen);
    client.start();
  }

  private leave(closing: Promise<void>) {
    const { life } = this;
    this.field.world.trace(() => `${this.name} leaves`);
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
    const listen = (updates: LiveUpdates) => {
      this.live = updates;
      return () => (this.live = undefined);
    };
    return {
      api: { ...api, as: (token) => ({ ...api.as(token), listen }) },
      storage: asyncStorageAdapter(device.disk.openFor(life)),
      now: () => world.now + device.clockError,
      randomBytes: world.random.bytes,
      setTimer: (action, afterMs) => life.after(afterMs, action),
      reportFault: this.onFault,
    };
  }

  /** A coach takes a tap for saved when the disk has gone quiet and no warning shows. */
  private readonly noteWritten = () => {
    if (this.unwritten.length === 0 || !this.client || this.life!.diskCallsUnderWay > 0) return;
    if (this.client.status().isWriteFailing) {
      for (const tap of this.unwritten) tap.wasRefusedByDisk = true;
    } else {
      for (const tap of this.unwritten.splice(0)) tap.isWritten = true;
    }
  };

  private readonly checkScreen = () => {
    if (this.client) this.flicker.check(this.client, this.name);
  };

  private readonly onFault = (error: unknown) => {
    const isInjected =
      error instanceof InjectedDiskError ||
      error instanceof NoConnection ||
      (error instanceof Refusal && ['too_large', 'too_many'].includes(error.problem.code));
    if (!isInjected) this.field.world.fail(`${this.name} reported ${(error as Error).stack}`);
  };
}
