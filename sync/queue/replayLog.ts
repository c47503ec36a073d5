import type { IdMaker } from '../ids';
import { fromPage, toPages, type Packing } from '../storage/pages';
import type { Storage } from '../storage/storage';
import type { AcceptedChange } from './queuedChange';
import { QUEUE_PACKING } from './queuePacking';

const LOG_PACKING = QUEUE_PACKING as Packing<AcceptedChange, unknown>;

/** How long an accepted change is kept, in case the server is restored from an older backup. */
export const KEEP_MS = 7 * 24 * 60 * 60 * 1000;

/** Accepted changes that have left the queue. They are read only after a restore. */
export class ReplayLog {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
  ) {}

  async add(leagueId: string, entries: readonly AcceptedChange[]): Promise<void> {
    for (const { items, text } of toPages(entries, LOG_PACKING)) {
      const newest = Math.max(...items.map(({ acceptedAt }) => acceptedAt));
      await this.storage.write(`${this.prefix}${leagueId}/${this.ids.next()}/${newest}`, text);
    }
  }

  async read(leagueId: string): Promise<AcceptedChange[]> {
    const texts = await this.storage.read(await this.storage.keys(this.prefix + leagueId));
    return texts.flatMap((text) => fromPage(text, LOG_PACKING) ?? []);
  }

  async wipe(leagueId: string): Promise<void> {
    await this.storage.remove(await this.storage.keys(this.prefix + leagueId));
  }

  async expire(serverNow: number): Promise<void> {
    const keys = await this.storage.keys(this.prefix);
    const old = keys.filter((key) => Number(key.split('/').pop()) + KEEP_MS < serverNow);
    if (old.length > 0) await this.storage.remove(old);
  }
}
