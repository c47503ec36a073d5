import { httpApi } from '@/sync/api/httpApi';
import { Referee } from './checks/referee';
import { emptyBook, hasAccess, type Book } from './oracle/book';
import { Seat } from './seat';
import { Disk } from './world/disk';
import { Network } from './world/network';
import { fetchThrough, type Server } from './world/server';
import type { World } from './world/world';

const PASSWORD = 'orange cones at noon';

export interface Account {
  id: string;
  name: string;
  email: string;
  /** A sign-in that no fault touches, for setting the scene. */
  token: string;
  /** One who turns up during the day keeps to their own device. */
  isNewcomer?: boolean;
  /** "lost": the server was restored from a backup that lacks it. */
  end?: 'lost' | 'deleted';
}

export interface Device {
  name: string;
  disk: Disk;
  network: Network;
  clockError: number;
  clockSetAt: number;
  /** Whoever holds it now. */
  seat: Seat;
}

/** The people, devices and server of one day. */
export class Field {
  readonly referee: Referee;
  readonly users: Account[] = [];
  readonly devices: Device[] = [];
  seats: Seat[] = [];
  /** A restore may make one of these valid again. */
  readonly expiredTokens = new Set<string>();
  /** The erasures that the owners' devices had stored when the server was restored. */
  erasuresHeld: { seat: Seat; leagueId: string; ids: string[] }[] = [];
  /** The faults have stopped, and every account on every device gets its turn to sync. */
  isEvening = false;
  private readonly api;

  constructor(
    readonly world: World,
    readonly server: Server,
  ) {
    this.referee = new Referee(world, server);
    this.api = httpApi('', fetchThrough(this.referee.serve));
  }

  book(leagueId: string) {
    return this.referee.oracle.books.get(leagueId)!;
  }

  /** Every athlete of a league has this in their name, so that a leftover on a disk can be found. */
  surnameIn(leagueId: string) {
    return `Sample-${leagueId.slice(9, 13) + leagueId.slice(-4)}`;
  }

  /** The server as a user reaches it with no network in between. */
  as(userId: string) {
    return this.api.as(this.users.find(({ id }) => id === userId)!.token);
  }

  async signUp(email = `${this.world.random.between(0, 1e9)}@example.org`) {
    const name = `coach${this.users.length}`;
    const { token, user } = await this.api.signUp({ email, password: PASSWORD, displayName: name });
    this.referee.users.set(token, user.id);
    this.users.push({ id: user.id, name, email, token });
    return this.users.at(-1)!;
  }

  async addNewcomer() {
    const user = await this.welcome();
    await this.addDevice(user).seat.launch();
    return user;
  }

  endAccount(user: Account, end: Account['end']) {
    this.world.fault(`${end} account`, user.name);
    user.end = end;
    this.users.splice(this.users.indexOf(user), 1);
    for (const [token, id] of this.referee.users)
      if (id === user.id) this.referee.users.delete(token);
  }

  /** Takes a seat whose account is gone off the field. Whoever lost theirs signs up again. */
  async retire(seat: Seat) {
    const { user, device } = seat;
    if (!this.seats.includes(seat)) return;
    this.seats = this.seats.filter((other) => other !== seat);
    if (user.end === 'deleted') return;
    device.seat = this.seatOf(device, await this.welcome(user.email));
    device.seat.follow(seat);
    for (const tap of this.referee.taps.values()) {
      if (tap.seat === seat) Object.assign(tap, { seat: device.seat, userId: device.seat.user.id });
    }
    const { shutOutAt } = this.referee;
    for (const [key, at] of [...shutOutAt])
      if (key.startsWith(user.id)) shutOutAt.set(key.replace(user.id, device.seat.user.id), at);
    await device.seat.launch();
  }

  /** Everyone signs up again on an empty server, and joins each league once its owner has put it back. */
  async startAgain(lost: Map<string, Book>) {
    const { referee } = this;
    const newIds = new Map<string, string>();
    for (const account of this.users) {
      const { email, name: displayName } = account;
      const { token, user } = await this.api.signUp({ email, password: PASSWORD, displayName });
      referee.users.set(token, user.id);
      newIds.set(account.id, user.id);
      for (const [key, at] of [...referee.shutOutAt])
        referee.shutOutAt.set(key.replace(account.id, user.id), at);
      Object.assign(account, { id: user.id, token });
    }
    for (const tap of referee.taps.values()) tap.userId = newIds.get(tap.userId)!;
    for (const [id, { ownerId, coaches }] of lost)
      referee.oracle.books.set(id, emptyBook(id, newIds.get(ownerId)!, coaches.get(ownerId)!.name));
    referee.onFounded = (id) => {
      for (const userId of lost.get(id)!.members) {
        const join = () =>
          hasAccess(this.book(id), this.book(id).ownerId) && this.join(id, newIds.get(userId)!);
        this.world.after(this.world.random.between(0, 5000), join);
      }
    };
  }

  private async welcome(email?: string) {
    const user = Object.assign(await this.signUp(email), { isNewcomer: true });
    for (const book of this.referee.oracle.books.values()) {
      if (hasAccess(book, book.ownerId)) await this.join(book.leagueId, user.id);
    }
    return user;
  }

  async signIn({ id, email }: Account) {
    const session = await this.api.signIn({ email, password: PASSWORD });
    this.referee.users.set(session.token, id);
    return session;
  }

  expire(token: string) {
    this.expiredTokens.add(token);
    return this.referee.users.has(token) && this.api.as(token).signOut();
  }

  async join(leagueId: string, userId: string) {
    const book = this.book(leagueId);
    const { code } = await this.as(book.ownerId).createInvite(leagueId);
    const { now } = this.referee.timeIn(leagueId);
    await this.as(userId).join(code);
    book.members.add(userId);
    const { name } = this.users.find(({ id }) => id === userId)!;
    if (!book.coaches.has(userId)) book.coaches.set(userId, { name, firstJoinedAt: now });
    this.referee.onMoved(leagueId);
  }

  addDevice(user: Account) {
    const { world } = this;
    const platform = world.random.pick(['android', 'ios', 'web'] as const);
    const device = {
      name: `${platform}${this.devices.length}`,
      disk: new Disk(world, platform),
      network: new Network(world, this.referee.serve, () => this.referee.hasRestored),
      clockError: 0,
      clockSetAt: -Infinity,
    } as Device;
    // The devices that check the outcome need not wait for a long roster.
    if (this.isEvening) device.network.link = { rate: Infinity, delayMs: 0 };
    device.seat = this.seatOf(device, user);
    this.devices.push(device);
    return device;
  }

  seatOf(device: Device, user: Account) {
    const known = this.seats.find((seat) => seat.device === device && seat.user === user);
    if (known) return known;
    this.seats.push(new Seat(this, device, user));
    return this.seats.at(-1)!;
  }
}
