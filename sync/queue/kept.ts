import type { IdMaker } from '../ids';
import { fromPage, toPages, type Packing } from '../storage/pages';
import type { Storage } from '../storage/storage';
import type { AcceptedEntry } from './entry';
import { ENTRY_PACKING } from './entryPacking';

const KEPT_PACKING = ENTRY_PACKING as Packing<AcceptedEntry, unknown>;

/** How long an accepted change is kept, in case the server is restored from an older backup. */
export const KEEP_MS = 7 * 24 * 60 * 60 * 1000;

/** Accepted changes that have left the queue. They are read only after a restore. */
export class Kept {
  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
  ) {}

  async add(leagueId: string, entries: readonly AcceptedEntry[]): Promise<void> {
    for (const { items, text } of toPages(entries, KEPT_PACKING)) {
      const newest = Math.max(...items.map(({ acceptedAt }) => acceptedAt));
      await this.storage.write(`${this.prefix}${leagueId}/${this.ids.next()}/${newest}`, text);
    }
  }

  async read(leagueId: string): Promise<AcceptedEntry[]> {
    const texts = await this.storage.read(await this.storage.keys(this.prefix + leagueId));
    return texts.flatMap((text) => fromPage(text, KEPT_PACKING) ?? []);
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
