import { openEveryTryout } from '../support/openEveryTryout';
import { checkCopies, checkRefill, checkTaps, openTryouts, pullAfresh } from './checks/ending';
import { checkUndo } from './checks/undo';
import {
  backUp,
  backUpAndRestore,
  emptyServer,
  FAULTS,
  joinAndDeleteAccount,
  setServerClockWrong,
  setWrongClock,
  stopFaults,
  weakenSignal,
} from './faults';
import { Field } from './field';
import { emptyBook, hasAccess } from './oracle/book';
import { Person } from './people';
import { LATEST_ARRIVAL_MS } from './world/network';
import type { Server } from './world/server';
import type { World } from './world/world';

const DAY_MS = 120_000;
const TURNS = 36;
/** Time for the last stray request, then for a retry and the timer's next pull. */
const EVENING_MS = LATEST_ARRIVAL_MS + 45_000;

/** Accounts, devices, and one or two leagues that everyone has joined. */
async function setScene(field: Field) {
  const { world, users, devices } = field;
  const { random } = world;
  const deviceCount = random.between(5, 10);
  for (let count = deviceCount - random.between(1, 2); count > 0; count--) await field.signUp();
  // The spare devices go to people who have one already, the owner as often as not.
  for (let index = 0; index < deviceCount; index++) {
    const device = field.addDevice(users[index] ?? random.pick([users[0]!, random.pick(users)]));
    if (random.chance(0.3)) setWrongClock(field, device);
  }

  for (const { seat } of devices.slice(0, random.pick([1, 1, 2]))) {
    await seat.launch();
    await world.runFor(random.pick([30, 1000]));
    const leagueId = seat.client!.newId();
    field.referee.oracle.books.set(leagueId, emptyBook(leagueId, seat.user.id, seat.user.name));
    new Person(field, seat).foundLeague(leagueId, random.chance(0.004));
    await world.runFor(3000);
    for (const { id } of users) if (id !== seat.user.id) await field.join(leagueId, id);
  }
  for (const { seat } of devices) await seat.launch();
  await world.runFor(random.pick([100, 3000]));
}

/** Someone picks up a device, and taps a few times. */
function takeTurn(field: Field) {
  const { world, devices } = field;
  const { random } = world;
  const { seat } = random.chance(0.2) ? devices[0]! : random.pick(devices);
  const tap = () => {
    if (!seat.client) return;
    const view = random.pick(seat.client.leagues());
    if (random.chance(0.2)) void openEveryTryout(seat.client);
    const person = new Person(field, seat);
    const isOwner = view?.role() === 'owner';
    if (!view || random.chance(0.08)) person.reviewNotSaved();
    else if (isOwner && random.chance(0.015)) person.dismiss(view);
    else if (isOwner && random.chance(0.5)) person.manage(view);
    else if (random.chance(0.2)) person.checkIn(view);
    else person.score(view);
  };
  // Now and then a long run, which fills several of the queue's files.
  const taps = random.chance(0.01) ? 120 : random.between(1, 6);
  const pace = random.pick([20, 150, 2000]);
  for (let count = 0; count < taps; count++) world.after(random.between(0, pace), tap);
}

async function inviteBack(field: Field) {
  for (const book of field.referee.oracle.books.values()) {
    const removed = field.users.find(({ id }) => !book.members.has(id));
    if (removed && hasAccess(book, book.ownerId)) await field.join(book.leagueId, removed.id);
  }
}

async function play(field: Field, empty?: () => void) {
  const { world, devices, server } = field;
  const { random } = world;
  const sometime = (action: () => unknown) => world.after(random.between(0, DAY_MS), action);
  for (const device of devices) weakenSignal(field, device);
  for (let turn = 0; turn < TURNS; turn++) sometime(() => takeTurn(field));
  const faults = random.shuffled(FAULTS).slice(random.between(0, FAULTS.length - 2));
  for (let count = random.between(8, 40); count > 0; count--) {
    sometime(() =>
      random.pick(faults)(field, random.chance(0.2) ? devices[0]! : random.pick(devices)),
    );
  }
  sometime(() => inviteBack(field));
  const half = () => random.between(0, DAY_MS / 2);
  if (server.committedAt && random.chance(0.15))
    world.after(half() * 1.5, () => setServerClockWrong(field));
  if (empty && random.chance(0.1)) {
    emptyServer(field, half() + half(), empty);
  } else if (server.backUp && random.chance(0.25)) {
    world.after(half(), () => backUpAndRestore(field, half()));
  } else if (random.chance(0.2)) {
    world.after(half(), () => joinAndDeleteAccount(field, half()));
  }
  await world.runFor(DAY_MS + 2000);
}

async function settle(field: Field) {
  const { world } = field;
  stopFaults(field);
  // A device's other accounts wait until it has stopped making room on its disk.
  await world.runFor(3000);
  field.isEvening = true;
  for (const seat of field.seats) await seat.launch();
  await world.runFor(EVENING_MS);
  const fresh = await pullAfresh(field);
  await openTryouts(field, field.seats);
  checkCopies(field, field.seats, fresh);
  for (const view of fresh.values()) checkRefill(field, view);
  await world.runFor(0);

  for (const seat of field.seats) {
    seat.stop();
    seat.device.network.signal = 'none';
    await seat.launch();
  }
  await world.runFor(200);
  await openTryouts(field, field.seats);
  checkTaps(field);
  checkCopies(field, field.seats, fresh);
  await world.runFor(0);
}

/** Plays one tryout day. Rejects with the first promise that was broken. */
export async function simulateDay(world: World, server: Server) {
  const field = new Field(world, server);
  try {
    const empty = server.backUp && backUp(field);
    await setScene(field);
    await play(field, empty);
    await settle(field);
    await checkUndo(field);
  } finally {
    for (const seat of field.seats) seat.stop();
  }
}
