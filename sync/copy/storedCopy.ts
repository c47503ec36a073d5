import { commitOf, START } from '@/core/league/cursor';
import type { SharedRow } from '@/core/league/rows';
import type { IdMaker } from '../ids';
import { SerialQueue } from '../storage/serialQueue';
import { EMPTY_PAGE, fromPage, toPages } from '../storage/pages';
import type { Storage } from '../storage/storage';
import { ROW_PACKING } from './rowPacking';
import { longestChain, partKey, supersededKeys, type Segment } from './segments';

// The copy is rewritten once its later segments weigh half as much as the whole one, which keeps the
// cost of rewriting in step with what was pulled. A segment's key and read count as some weight.
const SEGMENT_WEIGHT = 2_000;
const FREE_WEIGHT = 100_000;

export interface CopyContents {
  rows: SharedRow[];
  cursor: string;
}

/** One league's copy on disk: a whole segment, then one for each pull, now and then rewritten. */
export class StoredCopy {
  /** How far the disk has got. It trails the copy in memory while a write is under way or failing. */
  cursor = START;
  private wholeWeight = 0;
  private addedWeight = 0;
  private unsaved = new Map<string, SharedRow>();
  private needsRewrite = false;
  private needsWipe = false;
  private readonly writes = new SerialQueue();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
  ) {}

  /** Reads the copy from its listed keys. A damaged segment ends it early, and a pull refills it. */
  async load(keys: readonly string[]): Promise<CopyContents> {
    const chain = longestChain(this.prefix, keys);
    const chainKeys = chain.flatMap((segment) => segment.keys);
    const texts = await this.storage.read(chainKeys);
    for (const key of keys) this.ids.stayAbove(key.slice(this.prefix.length));

    let rows: SharedRow[] = [];
    for (const segment of chain) {
      const parts = texts.splice(0, segment.keys.length);
      const pages = parts.map((text) => fromPage(text, ROW_PACKING));
      if (pages.includes(undefined)) {
        await this.storage.remove(segment.keys);
        break;
      }
      rows = rows.concat(...(pages as SharedRow[][]));
      const characters = parts.reduce((sum, text) => sum + text!.length, 0);
      this.noteSegment(segment, characters);
    }
    // Leftovers mean that a kill cut a rewrite short, and they may hold names since deleted.
    this.needsRewrite = chainKeys.length < keys.length;
    return { rows, cursor: this.cursor };
  }

  /** Notes what a pull brought, for the next `save`. */
  add(rows: readonly SharedRow[]): void {
    for (const row of rows) {
      this.unsaved.set(row.id, row);
      // Earlier segments still hold the name of whatever this replaces.
      if (row.kind === 'tombstone' || (row.kind === 'member' && row.role === 'former')) {
        this.needsRewrite = true;
      }
    }
  }

  /**
   * Gives up on what is on disk, so that the next `save` wipes it and writes the whole copy. Segments
   * from before a restore would chain with new ones, and one in flight may lose those before it.
   */
  startAfresh(): void {
    this.cursor = START;
    this.needsWipe = true;
  }

  /** Brings the disk up to the copy in memory, which `current` describes when its turn comes. */
  save(current: { cursor(): string; rows(): SharedRow[] }): Promise<void> {
    return this.writes.run(async () => {
      if (this.needsWipe) await this.removeAll();
      const cursor = current.cursor();
      if (cursor === START || (cursor === this.cursor && !this.needsRewrite)) return;
      const isWhole =
        this.cursor === START ||
        this.needsRewrite ||
        this.addedWeight > FREE_WEIGHT + this.wholeWeight / 2;
      const rows = isWhole ? current.rows() : [...this.unsaved.values()];
      this.unsaved = new Map();
      this.needsRewrite = false;
      try {
        await this.write(rows, isWhole ? 0 : commitOf(this.cursor), cursor);
      } catch (error) {
        this.needsRewrite = true;
        throw error;
      }
    });
  }

  wipe(): Promise<void> {
    return this.writes.run(() => this.removeAll());
  }

  drained(): Promise<void> {
    return this.writes.drained();
  }

  private async removeAll(): Promise<void> {
    this.cursor = START;
    await this.storage.remove(await this.storage.keys(this.prefix));
    this.needsWipe = false;
  }

  private async write(rows: SharedRow[], from: number, cursor: string): Promise<void> {
    const texts =
      rows.length > 0 ? toPages(rows, ROW_PACKING).map(({ text }) => text) : [EMPTY_PAGE];
    const name = { id: this.ids.next(), from, cursor, parts: texts.length };
    const segment = {
      from,
      cursor,
      keys: texts.map((_, part) => partKey(this.prefix, name, part)),
    };
    try {
      for (const [part, key] of segment.keys.entries()) await this.storage.write(key, texts[part]!);
    } catch (error) {
      // Half a copy would only take room from the queue.
      await this.storage.remove(segment.keys);
      throw error;
    }
    const characters = texts.reduce((sum, text) => sum + text.length, 0);
    this.noteSegment(segment, characters);
    if (from > 0) return;
    const superseded = supersededKeys(this.prefix, await this.storage.keys(this.prefix), segment);
    if (superseded.length > 0) await this.storage.remove(superseded);
  }

  private noteSegment({ from, cursor }: Segment, characters: number): void {
    this.cursor = cursor;
    this.addedWeight = from === 0 ? 0 : this.addedWeight + characters + SEGMENT_WEIGHT;
    if (from === 0) this.wholeWeight = characters;
  }
}
