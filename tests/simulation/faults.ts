import type { Device, Field } from './field';
import { hasAccess } from './oracle/book';
import { LINKS, MISHAPS } from './world/network';

const DAY_MS = 24 * 60 * 60 * 1000;
const YEAR_MS = 365 * DAY_MS;

type Fault = (field: Field, device: Device) => unknown;

/** Sets something about a device for a while. */
function spell(set: Fault, unset: (device: Device) => unknown): Fault {
  return (field, device) => {
    set(field, device);
    field.world.after(field.world.random.between(2000, 60_000), () => unset(device));
  };
}

export const setWrongClock: Fault = ({ world }, device) => {
  const reach = world.random.pick([5000, 3_600_000, 8 * YEAR_MS, 8 * YEAR_MS]);
  device.clockError = world.random.between(-reach, reach);
  device.clockSetAt = world.now;
  world.fault('wrong clock', `${device.name} by ${device.clockError} ms`);
};

const kill: Fault = ({ world }, { seat }) => {
  if (seat.life) seat.life.fuse = world.random.between(1, world.random.pick([6, 40]));
};

const regainSignal = ({ network }: Device) => (network.signal = 'good');

export const FAULTS: Fault[] = [
  spell((_, { network }) => (network.signal = 'none'), regainSignal),
  spell((_, { network }) => (network.signal = 'portal'), regainSignal),
  spell(
    (_, { disk }) => (disk.isSlow = true),
    ({ disk }) => (disk.isSlow = false),
  ),
  spell(
    ({ world }, { disk }) => (disk.failureRate = world.random.pick([0.1, 0.4, 1])),
    ({ disk }) => (disk.failureRate = 0),
  ),
  spell(
    ({ world }, { disk }) => (disk.capacity = disk.used * world.random.pick([0.1, 0.7, 1, 1.2])),
    ({ disk }) => (disk.capacity = Infinity),
  ),
  ({ world }, { disk, seat }) => {
    if (disk.platform !== 'web') return;
    world.fault('dead storage', seat.name);
    disk.deadFor = seat.life;
  },
  ({ world, seats }, device) => {
    const { disk, seat } = device;
    // Only what is in memory can be written again, and a signed-out account has nothing there.
    const isShared = seats.some((other) => other.device === device && other !== seat);
    if (disk.platform !== 'web' || !seat.client || isShared) return;
    world.fault('cleared storage', seat.name);
    seat.loseDisk();
  },
  setWrongClock,
  kill,
  kill,
  (field, { seat }) => {
    if (!seat.session) return;
    field.world.fault('expired token', seat.name);
    return field.expire(seat.session.token);
  },
  (field, device) => {
    const { world, users } = field;
    if (!device.seat.client || device.seat.user.isNewcomer) return;
    world.fault('account switch', device.name);
    const earlier = field.seats.filter((seat) => seat.device === device).map(({ user }) => user);
    const user = world.random.pick(
      earlier.length > 1 ? earlier : users.filter(({ isNewcomer }) => !isNewcomer),
    );
    device.seat.signOut(field.seatOf(device, user));
  },
];

/** Each device gets its own mix of mishaps, so that no one fault always hides another. */
export function weakenSignal({ world }: Field, { network }: Device) {
  network.mishaps = world.random.shuffled(MISHAPS).slice(world.random.between(0, 5));
  const link = world.random.pick(['fast link', 'fast link', 'weak link', 'crawling link'] as const);
  world.count(`fault: ${link}`);
  network.link = LINKS[link];
  network.mishapRate = world.random.pick([0, 0.1, 0.3, 0.5]);
}

/** Sets the server's clock wrong for a while. */
export function setServerClockWrong({ world }: Field) {
  const set = (error: number) => (world.serverClock = { error, setAt: world.now });
  set(world.random.pick([60 * DAY_MS, -40 * DAY_MS, 3_600_000, -3_600_000]));
  world.fault('wrong server clock', `by ${world.serverClock.error} ms`);
  world.after(world.random.between(2000, 30_000), () => set(0));
}

/** Notes how things are now. Returns how to put the server back to this, after any number of days. */
export function backUp(field: Field) {
  const { world, referee, server } = field;
  const restores = [server.backUp!(), referee.oracle.backUp()];
  const tokens = new Map(referee.users);
  world.trace(() => 'backup');
  return () => {
    field.erasuresHeld = field.seats.flatMap((seat) => seat.erasuresHeld());
    referee.hasRestored = true;
    for (const restore of restores) restore();
    referee.users = tokens;
  };
}

/** Days or months pass at some moment within `ms`. */
function ageBackup({ world }: Field, ms: number) {
  const days = world.random.pick([0, 0, 8, 100]);
  if (days === 0) return;
  world.after(world.random.between(0, ms), () => {
    world.fault('old backup', `${days} days`);
    world.sleep(days * DAY_MS);
  });
}

/** Backs up now, and restores after `ms`. */
export async function backUpAndRestore(field: Field, ms: number) {
  const { world, referee } = field;
  // The oracle knows a cursor only by name, so it has to hear the ones that the backup ends at.
  for (const book of referee.oracle.books.values()) {
    if (hasAccess(book, book.ownerId))
      await field.as(book.ownerId).pull(book.leagueId, { after: '' });
  }
  const restore = backUp(field);
  const newcomer = world.random.chance(0.5) && (await field.addNewcomer());
  ageBackup(field, ms);
  world.after(ms, () => {
    world.fault('restore from backup', 'server');
    restore();
    if (newcomer) field.endAccount(newcomer, 'lost');
  });
}

/** After `ms`, puts back a backup from before anyone had signed up. */
export function emptyServer(field: Field, ms: number, restore: () => void) {
  ageBackup(field, ms);
  field.world.after(ms, () => {
    field.world.fault('empty server', 'server');
    const { books } = field.referee.oracle;
    restore();
    return field.startAgain(books);
  });
}

/** A volunteer turns up, and after `ms` deletes their account on some other device. */
export async function joinAndDeleteAccount(field: Field, ms: number) {
  const user = await field.addNewcomer();
  field.world.after(ms, async () => {
    await field.as(user.id).deleteAccount();
    field.endAccount(user, 'deleted');
    for (const { members, coaches, leagueId } of field.referee.oracle.books.values()) {
      members.delete(user.id);
      if (coaches.has(user.id)) coaches.get(user.id)!.name = 'Former coach';
      field.referee.onMoved(leagueId);
    }
  });
}

export function stopFaults({ devices, seats }: Field) {
  for (const { disk, network } of devices) {
    Object.assign(disk, { isSlow: false, failureRate: 0, capacity: Infinity });
    Object.assign(network, { signal: 'good', mishapRate: 0, link: LINKS['fast link'] });
  }
  // Only a reload revives a dead store.
  for (const { life, device } of seats)
    if (life) life.fuse = device.disk.deadFor === life ? 1 : Infinity;
}
