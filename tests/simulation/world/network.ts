import { packPage } from '@/core/packing/messages';
import { patienceFor } from '@/sync/api/request';
import type { Life } from './life';
import type { Hear, Reply, Request } from './server';
import type { World } from './world';

const TIMEOUT_MS = 15_000;
/** The longest that a request can wander after its sender has given up on it. */
export const LATEST_ARRIVAL_MS = 40_000;

const PORTAL_PAGES = ['<!doctype html><title>Guest Wi-Fi</title>', '{"results":"sign in"}', ''];
const TURNED_AWAY: Reply[] = [
  { status: 413, text: '<h1>413 Request Entity Too Large</h1>' },
  { status: 413, text: '{"error":{"code":"too_large","message":"Too large."}}' },
  { status: 429, text: '{"error":{"code":"too_many","message":"Too many."}}' },
];

export const MISHAPS = [
  'lost request',
  'lost response',
  'duplicate request',
  'late request',
  'cut-off response',
  'server error',
  '413 or 429',
] as const;

export const PAGE_MISHAPS = ['late page', 'doubled page', 'lost page'] as const;

/** Bytes in a millisecond each way, and the delay one way. The last two are 40 and 12 kbit/s. */
export const LINKS = {
  'fast link': { rate: 250, delayMs: 0 },
  'weak link': { rate: 5, delayMs: 500 },
  'crawling link': { rate: 1.5, delayMs: 1000 },
};

const HEADER_BYTES = 400;
/** Answers are compressed on the way, to about this share. */
const COMPRESSED = 0.4;

/** What lies between one device and the server. */
export class Network {
  signal: 'good' | 'none' | 'portal' = 'good';
  mishaps: readonly (typeof MISHAPS)[number][] = [];
  mishapRate = 0;
  link = LINKS['fast link'];
  /** When each direction will have carried all that it has been given. */
  private readonly freeAt = { up: 0, down: 0 };

  constructor(
    private readonly world: World,
    private readonly serve: (request: Request) => Promise<Reply>,
    private readonly hasRestored: () => boolean,
  ) {}

  /** A request that has left goes on to the server even if its sender is killed. */
  carry(life: Life, request: Request) {
    const { world } = this;
    const { random } = world;
    const delay = () => this.cross('up', HEADER_BYTES + (request.bytes ?? 0));

    return new Promise<Reply>((resolve, reject) => {
      const giveUp = () => {
        life.onEnd.delete(giveUp);
        reject(new TypeError('Network request failed'));
      };
      // As in the app, only silence ends a call: an answer that has begun may take as long as it needs.
      let stopWaiting = () => {};
      const reply = (answer: Reply) => {
        stopWaiting();
        life.after(
          this.cross('down', HEADER_BYTES + (answer.text?.length ?? 0) * COMPRESSED),
          () => {
            life.onEnd.delete(giveUp);
            resolve(answer);
          },
        );
      };
      const hearNothing = () => life.after(random.pick([20, 1000, TIMEOUT_MS]), giveUp);
      // The server is stopped for a restore, which ends the requests that are on their way to it.
      const hadRestored = this.hasRestored();
      const arrive = (ms: number, then?: (answer: Reply) => void) =>
        world.after(ms, () => {
          if (this.hasRestored() === hadRestored) return this.serve(request).then(then);
          if (then) life.after(0, giveUp);
        });

      if (life.isOver) return giveUp();
      life.onEnd.add(giveUp);
      stopWaiting = life.after(patienceFor(request.bytes ?? 0), giveUp);
      const fate = this.fate();
      if (fate) world.fault(fate, `${life.name} ${request.path}`);
      switch (fate) {
        case 'no signal':
        case 'lost request':
          return hearNothing();
        case 'portal page':
          return reply({ status: random.pick([200, 401, 403]), text: random.pick(PORTAL_PAGES) });
        case 'lost response':
          arrive(delay());
          return hearNothing();
        case 'duplicate request':
          arrive(random.between(1, LATEST_ARRIVAL_MS));
          return arrive(delay(), reply);
        case 'late request':
          arrive(random.between(1000, LATEST_ARRIVAL_MS));
          return hearNothing();
        case 'cut-off response':
          return arrive(delay(), ({ status, text }) =>
            reply({ status, text: text.slice(0, random.between(0, text.length - 1)) }),
          );
        case 'server error':
          if (random.chance(0.5)) arrive(delay());
          return reply({ status: random.pick([500, 502, 503]), text: 'Bad gateway' });
        case '413 or 429':
          return reply(random.pick(TURNED_AWAY));
        default:
          return arrive(delay(), reply);
      }
    });
  }

  /** What a socket's messages go through. `isMember` tells whether a league is still the user's. */
  socket(life: Life, hear: Hear, isMember: (leagueId: string) => boolean): Hear {
    const { world } = this;
    const { random } = world;
    return (leagueId, page) => {
      if (life.isOver || this.signal !== 'good') return;
      const fate = random.chance(this.mishapRate) ? random.pick(PAGE_MISHAPS) : undefined;
      if (fate && page) world.fault(fate, `${life.name} ${page.cursor}`);
      const arrive = () => {
        if (page && !isMember(leagueId)) world.fault('page after removal', life.name);
        hear(leagueId, page);
      };
      const ms = this.cross('down', page ? JSON.stringify(packPage(page)).length : 50);
      if (fate !== 'lost page' && fate !== 'late page') life.after(ms, arrive);
      if (fate && fate !== 'lost page')
        life.after(random.between(ms, ms + LATEST_ARRIVAL_MS), arrive);
    };
  }

  /** How long until these bytes are across, behind all that is on its way already. */
  private cross(way: 'up' | 'down', bytes: number) {
    const { now, random } = this.world;
    this.freeAt[way] = Math.max(this.freeAt[way], now) + bytes / this.link.rate;
    const jitter = random.between(5, random.chance(this.mishapRate / 2) ? 7000 : 200);
    return Math.ceil(this.freeAt[way] - now + this.link.delayMs + jitter);
  }

  private fate() {
    const { random } = this.world;
    if (this.signal === 'none') return 'no signal';
    if (this.signal === 'portal') return 'portal page';
    return random.chance(this.mishapRate) ? random.pick(this.mishaps) : undefined;
  }
}
