import { isDeepStrictEqual } from 'node:util';
import type { NewChange } from '@/core/changes/change';
import { unpackPage, unpackVerdicts } from '@/core/packing/messages';
import type { Page } from '@/core/protocol/wire';
import { unpack } from '@/core/packing/unpack';
import { erase, hasAccess, type Book } from '../oracle/book';
import { Oracle, serverTime } from '../oracle/oracle';
import { forbiddenRows } from '../oracle/privacy';
import { cellOf, isRatingOrNote, type Arrival, type Prediction, type Tap } from '../oracle/tap';
import { LATEST_ARRIVAL_MS } from '../world/network';
import type { Hear, Reply, Request, Server } from '../world/server';
import type { World } from '../world/world';
import { inventedField, standsFor } from './givenBack';

/** A tap, and what has become of it. */
export interface TapRecord extends Tap {
  leagueId: string;
  /** The account and device that it was made on. */
  seat: object;
  /** The run of the app. */
  life: object;
  order: number;
  madeAt: number;
  /** Its own stamp, and any that the server gave it instead. */
  stamps: Set<number>;
  /** The disk came to rest after it, with no warning on screen. */
  isWritten?: boolean;
  /** The banner said, after it, that writes were failing. */
  wasRefusedByDisk?: boolean;
  hasArrived?: boolean;
  wasAccepted?: boolean;
  /** The cursor that its first accepting verdict named. */
  commit?: string;
  /** The last start that found it on its device's disk. */
  foundAt?: number;
  isDiscarded?: boolean;
  /** The server may have had a walk-up's names before its device wiped them. */
  wipedNames?: object;
  /** What was given back in its place has been refused, at least for a while. */
  wasHeldUp?: boolean;
  refusals: Set<string>;
}

export function describeTap({ id, entity, op, payload }: Tap) {
  return `${id} (${op} ${entity} ${JSON.stringify(payload).slice(0, 300)})`;
}

/** The app may add to a tap, as it adds the list to a closing, but must keep all that it said. */
export function isQueuedAs({ entity, op, payload }: NewChange, queued: NewChange) {
  return (
    queued.entity === entity &&
    queued.op === op &&
    isDeepStrictEqual({ ...queued.payload, ...payload }, { ...queued.payload })
  );
}

/** Stands at the server's door: shows the oracle each request, then holds the answer against it. */
export class Referee {
  readonly taps = new Map<string, TapRecord>();
  /** By id, the changes that devices have read out of their copies after a restore. */
  readonly givenBack = new Map<string, TapRecord>();
  hasRestored = false;
  /** Told when a league has been made, or made again. */
  onFounded = (_leagueId: string) => {};
  readonly oracle = new Oracle((winnerId, loserId) => this.checkContest(winnerId, loserId));
  /** By valid token, its user. */
  users = new Map<string, string>();
  /** By user and league, when the server last turned a pull away because it was no longer theirs. */
  readonly shutOutAt = new Map<string, number>();
  /** What has been erased, even if a restore has brought it back since. */
  readonly erasedIds = new Set<string>();
  /** The closing times that verdicts have named. */
  private readonly closedAts = new Set<number>();
  private latestAccepted = 0;
  /** Sockets, where the server has none in simulated time. They hear only that a league moved. */
  private readonly nudged = new Map<Hear, string>();

  constructor(
    private readonly world: World,
    private readonly server: Server,
  ) {}

  /** Opens a socket, and sees that it is sent no page of another's league. Returns how to close it. */
  listen(token: string, userId: string, hear: Hear) {
    const checked: Hear = (leagueId, page) => {
      const isAllowed = () => !page || hasAccess(this.oracle.books.get(leagueId)!, userId);
      this.world.afterStep.add(
        () => isAllowed() || this.world.fail(`${userId} was sent a page of another's league.`),
      );
      if (page) this.checkPage(this.oracle.books.get(leagueId)!, userId, page);
      hear(leagueId, page);
    };
    if (this.server.listen) return this.server.listen(token, checked);
    this.nudged.set(hear, userId);
    return () => void this.nudged.delete(hear);
  }

  timeIn(leagueId: string) {
    return serverTime(this.world.serverNow, this.server.committedAt?.(leagueId));
  }

  /** What is known of a change that has been sent. */
  recordsOf(id: string) {
    return [this.taps.get(id), this.givenBack.get(id)].filter((one) => !!one);
  }

  onMoved(leagueId: string) {
    const book = this.oracle.books.get(leagueId)!;
    for (const [hear, userId] of this.nudged) if (hasAccess(book, userId)) hear(leagueId);
  }

  readonly serve = async (request: Request): Promise<Reply> => {
    const { method, path, token = '' } = request;
    const userId = this.users.get(token);
    if (userId && path === '/sync') return this.servePush(request, userId);

    const reply = await this.server.answer(request);
    this.world.trace(() => `server: ${method} ${path} ${reply.status} ${reply.text.slice(-90)}`);
    if (reply.status >= 500) this.world.fail(`${method} ${path} answered ${reply.status}.`);
    if (path === '/auth/logout') this.users.delete(token);
    const [, , leagueId = '', part, memberId = ''] = path.split(/[/?]/);
    if (part === 'erase' && reply.status === 204) {
      const home = [...this.oracle.books.values()].find(({ things }) => things.has(leagueId))!;
      if (!home.things.get(leagueId)!.isDeleted)
        this.world.fail(`${path} erased what was not deleted.`);
      this.erase(home, leagueId);
      this.world.count('owner: erase');
      this.onMoved(home.leagueId);
    }
    const book = this.oracle.books.get(leagueId);
    if (!userId || !book) return reply;

    if (part === 'changes') {
      const isToCome =
        userId === book.ownerId &&
        !book.things.has(leagueId) &&
        !(this.hasRestored && reply.status === 404);
      if (!hasAccess(book, userId) && !isToCome)
        this.shutOutAt.set(userId + leagueId, this.world.now);
      if (reply.status !== 200) return reply;
      if (!hasAccess(book, userId))
        this.world.fail(`${userId} pulled a league that is not theirs.`);
      this.checkPage(book, userId, unpackPage(JSON.parse(reply.text)));
    } else if (method === 'DELETE') {
      this.onMoved(leagueId);
      if (part === 'members') book.members.delete(memberId);
      else this.erase(book, leagueId);
    }
    return reply;
  };

  private checkPage(book: Book, userId: string, { cursor, rows }: Page) {
    this.oracle.nameThisMoment(cursor);
    const [leak] = forbiddenRows(book, userId, rows);
    if (leak) this.world.fail(`${userId} was sent the private evaluation ${leak.id}.`);
  }

  private erase(book: Book, id: string) {
    erase(book, id);
    this.noteErased(book);
  }

  private noteErased(book: Book) {
    for (const thing of book.things.values()) if (thing.isErased) this.erasedIds.add(thing.id);
  }

  private async servePush(request: Request, userId: string) {
    const { oracle } = this;
    const { packed, known, givenBackAt } = JSON.parse(request.body!);
    const changes: any[] = unpack(packed);
    const { leagueId } = changes[0];
    const arrivals: Arrival[] = changes.map((change: any) => this.identify(change, userId));
    const book = oracle.books.get(leagueId)!;
    const wasFounded = book.things.has(leagueId);
    const time = this.timeIn(leagueId);
    // The owner gives the league's time back too, which must be one that it had.
    const isFounding = changes.some(({ entity }) => entity === 'league');
    if (givenBackAt && userId === book.ownerId && (wasFounded || isFounding)) {
      if (Date.parse(givenBackAt) > this.latestAccepted + 1)
        this.world.fail(`Nothing was accepted at ${givenBackAt}.`);
      time.arrivedAt = Math.max(time.arrivedAt, Date.parse(givenBackAt));
    }
    const predictions = oracle.hear(leagueId, known[leagueId], arrivals, time);
    if (!wasFounded && book.things.has(leagueId)) this.onFounded(leagueId);
    this.noteErased(book);

    const reply = await this.server.answer(request);
    const { results } = unpackVerdicts(JSON.parse(reply.text), { changes });
    predictions.forEach((prediction, index) => {
      this.checkVerdict(arrivals[index]!.tap as TapRecord, prediction, results[index]);
      if (results[index].commit) oracle.nameThisMoment(results[index].commit);
    });
    if (predictions.some(({ isAccepted }) => isAccepted)) this.onMoved(leagueId);
    return reply;
  }

  /** Finds the tap behind a change, which must say what the tap said, in its maker's name. */
  private identify(change: any, userId: string): Arrival {
    // A device makes these by itself, when its coach discards.
    if (change.entity === 'refusal') {
      const tap = { ...change, userId, stamps: new Set(), refusals: new Set() };
      return { tap, stampedAt: Date.parse(change.payload.updatedAt) };
    }
    const tap = this.taps.get(change.id);
    if (!tap) return this.identifyGivenBack(change, userId);
    const { updatedAt, scaleId, confirmScale, closedAt, ...sent } = change.payload;
    // A removed coach's device wipes the children's names, also from a walk-up that it sends later.
    // It does so to what has been refused by the time that the answer arrives.
    const shutOutAt = this.shutOutAt.get(tap.userId + tap.leagueId) ?? -Infinity;
    const wasWiped = tap.refusals.size > 0 && shutOutAt + LATEST_ARRIVAL_MS >= tap.madeAt;
    if (tap.entity === 'walkUp' && wasWiped && !sent.firstName) {
      const { firstName, lastName, ...nameless } = tap.payload;
      tap.wipedNames ??= JSON.parse(JSON.stringify({ firstName, lastName }));
      tap.payload = nameless;
    }
    // A request from before the wipe may arrive after it.
    if (tap.wipedNames && sent.firstName) tap.payload = { ...tap.payload, ...tap.wipedNames };
    const { confirmScale: chosen = confirmScale, ...tapped } = tap.payload;
    const stampedAt = Date.parse(updatedAt);
    const isSame =
      isDeepStrictEqual([sent, scaleId, confirmScale], [tapped, tap.scaleId, chosen]) &&
      tap.stamps.has(stampedAt) &&
      (!closedAt || this.closedAts.has(closedAt));
    if (tap.wasAccepted && !(isSame && tap.userId === userId))
      return this.identifyGivenBack(change, userId);
    if (!isSame) this.world.fail(`${describeTap(tap)} was sent as ${describeTap(change)}.`);
    if (tap.userId !== userId) this.world.fail(`${describeTap(tap)} was sent as another user.`);
    return { tap, stampedAt, choice: confirmScale, closedAt };
  }

  /** A change that nobody tapped must stand for one that the server accepted before a restore. */
  private identifyGivenBack(change: any, userId: string): Arrival {
    const { id, entity, op, leagueId } = change;
    const { updatedAt, scaleId, closedAt, ...payload } = change.payload;
    const stampedAt = Date.parse(updatedAt);
    const sent = { id, entity, op, payload, scaleId, userId };
    const accepted = [...this.taps.values()].filter((tap) => tap.wasAccepted);
    const known = this.givenBack.get(id);
    const origin = accepted.find((tap) => standsFor(sent, stampedAt, tap));
    // A row does not keep whether one attempt came as a list.
    const same = origin && isRatingOrNote(origin) && isRatingOrNote(sent) ? origin : undefined;
    if (same) sent.payload = same.payload;
    const isTrue =
      entity === 'erasure'
        ? this.erasedIds.has(payload.id)
        : known?.stamps.has(stampedAt) || origin;
    const isClosedThen = !closedAt || this.closedAts.has(closedAt);
    if (!this.hasRestored || !isTrue || !isClosedThen)
      this.world.fail(`Nobody made ${describeTap(change)}.`);
    const invented = inventedField(sent, accepted);
    if (invented) this.world.fail(`Nobody gave that ${invented} to ${describeTap(change)}.`);

    const tap = {
      stamps: same?.stamps ?? new Set([stampedAt]),
      refusals: new Set(),
      ...known,
      ...sent,
      leagueId,
    };
    this.givenBack.set(id, tap as TapRecord);
    this.world.count(`given back: ${entity}`);
    this.world.trace(() => `${userId} gives back ${JSON.stringify(change).slice(0, 600)}`);
    return { tap, stampedAt, choice: payload.confirmScale, closedAt };
  }

  private checkVerdict(tap: TapRecord, prediction: Prediction, verdict: any) {
    const { isAccepted, reasons, filedAt } = prediction;
    const code = verdict.error?.code;
    this.world.trace(
      () => `server: ${tap.id} ${code ?? verdict.commit} ${verdict.updatedAt ?? ''}`,
    );
    if (code ? !reasons.includes(code) : !isAccepted) {
      const expected = isAccepted ? 'accepted' : reasons.join(' or ');
      this.world.fail(
        `Verdict "${code ?? 'accepted'}", not "${expected}", on ${describeTap(tap)}.`,
      );
    }
    if (code === 'unknown_cursor') return;
    if (verdict.closedAt !== prediction.closedAt)
      this.world.fail(
        `${describeTap(tap)} closed at ${verdict.closedAt}, not ${prediction.closedAt}.`,
      );
    if (verdict.closedAt) this.closedAts.add(verdict.closedAt);
    if (code && !tap.refusals.has(code)) this.world.count(`refusal: ${code}`);
    if (code) tap.refusals.add(code);
    if (code && isRatingOrNote(tap) && !this.taps.has(tap.id)) {
      for (const other of this.taps.values())
        other.wasHeldUp ||= other.wasAccepted && cellOf(other) === cellOf(tap);
    }
    if (filedAt !== undefined) tap.stamps.add(filedAt);
    if (!code) this.latestAccepted = Math.max(this.latestAccepted, filedAt ?? 0);
    tap.commit ??= verdict.commit;
    tap.hasArrived = true;
    tap.wasAccepted ||= isAccepted;
  }

  /** Whatever its clock says, a device's later tap must beat its earlier one. */
  private checkContest(winnerId: string, loserId: string) {
    const winner = this.taps.get(winnerId);
    const loser = this.taps.get(loserId);
    if (!winner || !loser || winner.seat !== loser.seat || winner.order >= loser.order) return;
    // A restart leaves no trace of a tap that the disk refused, so only the clock can order them.
    if (winner.wasRefusedByDisk && !winner.isWritten && winner.life !== loser.life) return;
    this.world.fail(`The earlier ${describeTap(winner)} beat the later ${describeTap(loser)}.`);
  }
}
