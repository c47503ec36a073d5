import { isDeepStrictEqual } from 'node:util';
import type { LeagueView } from '@/sync/view/leagueView';
import { openEveryTryout } from '@/tests/support/openEveryTryout';
import type { Field } from '../field';
import { hasAccess, holdsSkills, type Book } from '../oracle/book';
import { tryoutsOf } from '../oracle/cards';
import { asSeenBy, forbiddenRows } from '../oracle/privacy';
import { expectedResults } from '../oracle/results';
import { expectedSheets } from '../oracle/sheet';
import { cellOf, isRatingOrNote } from '../oracle/tap';
import type { Seat } from '../seat';
import { beforeAndAfterRefill, subjectsOf } from './givenBack';
import { describeTap, type TapRecord } from './referee';
import { difference, exportedSheets, shownResults } from './screen';

const KINDS = [
  'league',
  'member',
  'athlete',
  'tryout',
  'event',
  'skill',
  'evaluation',
  'checkIn',
  'list',
] as const;

function rowsOf({ state }: LeagueView) {
  return new Map(KINDS.flatMap((kind) => state.all(kind)).map((row) => [row.id, row]));
}

const asJson = (row: unknown) => row && JSON.parse(JSON.stringify(row));

/** As JSON has them, where a field that is `undefined` is no field. */
function differenceInRows(actual: Map<string, unknown>, expected: Map<string, unknown>) {
  const ids = [...new Set([...expected.keys(), ...actual.keys()])].filter(
    (id) => !isDeepStrictEqual(actual.get(id), expected.get(id)),
  );
  const those = (rows: Map<string, unknown>) =>
    new Map(ids.map((id) => [id, asJson(rows.get(id))]));
  return difference(those(actual), those(expected));
}

/** The oracle's answers as of now. All from whom nothing is kept share one working-out. */
function expectations() {
  const known = new Map<string, ReturnType<typeof workOut>>();
  function workOut(seen: Book) {
    const tryouts = tryoutsOf(seen);
    return { resultsFor: expectedResults(seen, tryouts), sheets: expectedSheets(seen, tryouts) };
  }
  return (book: Book, userId: string) => {
    const { seen, hidden } = asSeenBy(book, userId);
    const key = book.leagueId + (hidden.length > 0 ? userId : '');
    if (!known.has(key)) known.set(key, workOut(seen));
    return { ...known.get(key)!, hidden };
  };
}

/** Opens every tryout, and gives the ratings of those that closed long ago time to arrive and be stored. */
export async function openTryouts({ world }: Field, seats: Seat[]) {
  for (const { client } of seats) if (client) void openEveryTryout(client);
  const isWhole = ({ state, copy }: LeagueView) =>
    state.all('tryout').every(({ id }) => copy.ratingsOf(id) === 'whole');
  const isDone = ({ client, life }: Seat) =>
    client?.leagues().every(isWhole) && life!.diskCallsUnderWay === 0;
  for (let waits = 0; waits < 40; waits++) {
    await world.runFor(500);
    if (seats.every(isDone)) return;
  }
}

/** What a new device pulls is what the server holds. */
export async function pullAfresh(field: Field) {
  const seats = new Map<string, Seat>();
  for (const { leagueId, ownerId } of field.referee.oracle.books.values()) {
    const { seat } = field.addDevice(field.users.find(({ id }) => id === ownerId)!);
    seats.set(leagueId, seat);
    await seat.launch();
  }
  await field.world.runFor(10_000);
  await openTryouts(field, [...seats.values()]);
  return new Map([...seats].map(([id, { client }]) => [id, client!.league(id) as LeagueView]));
}

/** A device holds exactly its user's leagues, as the oracle has them and as a new device pulls them. */
export function checkCopies(field: Field, seats: Seat[], fresh: Map<string, LeagueView>) {
  const expected = expectations();
  for (const seat of seats) checkCopiesOf(field, seat, fresh, expected);
}

function checkCopiesOf(
  field: Field,
  seat: Seat,
  fresh: Map<string, LeagueView>,
  expected: ReturnType<typeof expectations>,
) {
  const { client, user, device, name } = seat;
  const fail = (what: string) => field.world.fail(`${name}: ${what}.`);
  if (!client) return fail('the app did not open');
  const { waiting, writeFailure, hasDamage } = client.status();
  if (waiting > 0) fail(`${waiting} changes are still waiting`);
  if (writeFailure || hasDamage) fail('it still warns about its storage');

  for (const [leagueId, book] of field.referee.oracle.books) {
    const view = client.leagues().find(({ id }) => id === leagueId);
    if (!hasAccess(book, user.id)) {
      // An owner whose league no device could put back keeps what is left of it, to send or export.
      const isTheirs = user.id === book.ownerId && !book.things.has(leagueId);
      const leftover = device.disk
        .keysHolding(user.id, field.surnameIn(leagueId))
        .find((key) => !isTheirs || !/\/(queue|asItWas)\//.test(key));
      if (view || leftover) fail(`${leftover ?? 'the screen'} holds a league that is not theirs`);
    } else if (!view) {
      fail(`league ${leagueId} is missing`);
    } else {
      const { resultsFor, sheets, hidden } = expected(book, user.id);
      const allowed = rowsOf(fresh.get(leagueId)!);
      for (const { id } of forbiddenRows(book, user.id, allowed.values())) allowed.delete(id);
      for (const { text } of hidden.map(({ payload }) => payload)) {
        const [key] = text ? device.disk.keysHolding(user.id, `"${text}"`) : [];
        if (key) fail(`${key} holds another coach's private note`);
      }
      if (hidden.length > 0) field.world.count('privacy: kept from a coach');
      const wrong =
        difference(shownResults(view, user.id), resultsFor(user.id)) ??
        difference(exportedSheets(view), sheets) ??
        differenceInRows(rowsOf(view), allowed);
      if (wrong) fail(wrong);
    }
  }
}

/** An empty server, refilled from these rows, would export the same. */
export function checkRefill({ world }: Field, view: LeagueView | undefined) {
  if (!view?.league()) return;
  const { before, after, refused } = beforeAndAfterRefill(view.state);
  const wrong = refused[0] ? `${JSON.stringify(refused[0])} is refused` : difference(after, before);
  if (wrong) world.fail(`On a refilled server, ${wrong}.`);
}

/** Whether all that a tap set has come back after a restore, as it was or as a later change left it. */
function hasComeBack({ referee }: Field, tap: TapRecord, notSaved: Set<string>) {
  const { accepted } = referee.oracle.books.get(tap.leagueId)!;
  // A check-in is undone once, whichever of its coach's devices says so first.
  const isUndo = tap.op === 'delete' && !!tap.payload.checkInId;
  const since = [...referee.taps.values(), ...referee.givenBack.values()].filter(
    ({ id, op, stamps, isDiscarded, refusals }) =>
      (accepted.has(id) || notSaved.has(id) || isDiscarded || refusals.has('deleted')) &&
      (tap.entity === 'walkUp' ||
        (isUndo && op === 'delete') ||
        Math.max(...stamps) >= Math.min(...tap.stamps)),
  );
  const subjects = new Set(since.flatMap(subjectsOf));
  return since.some(({ id }) => id === tap.id) || subjectsOf(tap).every((one) => subjects.has(one));
}

/** Why a written tap may be neither on the server nor in "Not saved". */
function excuseFor(field: Field, tap: TapRecord, rivals: TapRecord[]) {
  const { oracle } = field.referee;
  const book = oracle.books.get(tap.leagueId)!;
  if (tap.isDiscarded) return 'discarded';

  const mayBeReplaced = tap.refusals.size > 0 || tap.entity === 'note';
  const isReplacedBy = (rival: TapRecord) =>
    rival.seat === tap.seat
      ? rival.order > tap.order && (rival.hasArrived || rival.isWritten)
      : rival.hasArrived && Math.max(...rival.stamps) > Math.min(...tap.stamps);
  if (mayBeReplaced && rivals.some(isReplacedBy)) return 'replaced by a newer tap';

  const seat = tap.seat as Seat;
  if (seat.user.end === 'deleted') return 'wiped with its account';
  if (tap.entity === 'athlete' && seat.wasShutOutAfter(tap)) return 'wiped with its league';
  const { id, athleteId, tryoutId } = tap.payload;
  const subjects = { athlete: [id], walkUp: [id], note: [athleteId, tryoutId, tap.leagueId] };
  const isErased = subjects[tap.entity]?.some((one) => field.referee.erasedIds.has(one));
  if (isErased && tap.refusals.size > 0) return 'erased from Not saved';
  if (!tap.wasAccepted) return undefined;
  if (tap.refusals.has('deleted')) return 'erased by the owner';
  if (book.things.get(tap.leagueId)?.isDeleted) return 'wiped with its league';
  return seat.mayHaveDropped(tap) ? 'wiped from its device before a restore' : undefined;
}

/** Every written tap is on the server, replaced, or in "Not saved" for a reason that the oracle gave. */
export function checkTaps(field: Field) {
  const { world, referee } = field;
  const notSaved = new Set<string>();
  for (const seat of field.seats) {
    for (const { change, label, problem } of seat.client?.notSaved() ?? []) {
      const records = referee.recordsOf(change.id);
      const tap = records[0]!;
      notSaved.add(tap.id);
      const { things } = referee.oracle.books.get(tap.leagueId)!;
      const isErased = things.get(tap.payload.athleteId)?.isErased;
      if (isErased && seat.client!.leagues().some(({ id }) => id === tap.leagueId)) {
        if (label.name || tap.entity === 'note')
          world.fail(`${seat.name} still names an erased child in ${describeTap(tap)}.`);
      }
      const isTheirs = tap.seat === seat || referee.givenBack.has(tap.id) || tap.wasAccepted;
      if (isTheirs && records.some(({ refusals }) => refusals.has(problem.code))) continue;
      world.fail(`${seat.name} lists ${describeTap(tap)} as "${problem.code}".`);
    }
  }

  for (const { seat, leagueId, ids } of field.erasuresHeld) {
    const book = referee.oracle.books.get(leagueId)!;
    // Erasing an event would take a skill that another device has put into it since, and its ratings.
    const isSpared = (id: string) =>
      holdsSkills(book, id) &&
      [...referee.givenBack.values()].some(
        (one) =>
          one.payload.id === id &&
          one.entity === 'erasure' &&
          (notSaved.has(one.id) || one.isDiscarded),
      );
    const back = ids.find(
      (id) => book.things.get(id) && !book.things.get(id)!.isErased && !isSpared(id),
    );
    if (back && !seat.hasLetGoOf(leagueId))
      world.fail(`${seat.name} let the erased ${back} come back.`);
  }

  const taps = [...referee.taps.values()];
  for (const tap of taps) {
    const isOnServer = referee.oracle.books.get(tap.leagueId)!.accepted.has(tap.id);
    const rivals = () =>
      taps.filter((other) => isRatingOrNote(tap) && other !== tap && cellOf(other) === cellOf(tap));
    const ending =
      (isOnServer && 'on the server') ||
      (notSaved.has(tap.id) && 'in Not saved') ||
      (tap.wasAccepted && hasComeBack(field, tap, notSaved) && 'given back') ||
      excuseFor(field, tap, rivals()) ||
      (tap.isWritten ? 'lost' : 'stopped before it was written');
    world.count(`ending: ${ending}`);
    if (ending === 'lost') world.fail(`${(tap.seat as Seat).name} lost ${describeTap(tap)}.`);
  }
}
