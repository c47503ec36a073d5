import type { IdMaker } from '../ids';
import { fromFile, toFiles } from '../storage/files';
import type { Storage } from '../storage/storage';
import { oldestFirst, type QueuedChange } from './queuedChange';

// iOS lists every key in one index that it rewrites on each write, so small files get merged.
const SMALL_FILE = 32;
const MOST_SMALL_FILES = 32;

/**
 * The queue on disk. A file is written once, under a new key, and old files are removed only after
 * their changes stand in a new one. So a kill, or a second tab, can repeat a change but not lose it.
 */
export class QueueFiles {
  /** Whether a file could not be understood. It is left on disk. */
  hasDamage = false;
  private readonly files = new Map<string, QueuedChange[]>();
  private readonly smallFiles = new Set<string>();
  /** By change id, the keys of the files that hold it. */
  private readonly homes = new Map<string, string[]>();
  /** Files whose write failed. Such a write may have landed all the same. */
  private readonly doubtful = new Set<string>();

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly ids: IdMaker,
  ) {}

  /** Every stored change, by change id. Where two files hold one, the later file counts. */
  async read(): Promise<Map<string, QueuedChange>> {
    const keys = (await this.storage.keys(this.prefix)).sort();
    const unread = keys.filter((key) => !this.files.has(key));
    const texts = await this.storage.read(unread);
    // Another tab replaced a file between the two calls.
    if (texts.includes(null)) {
      const stillListed = new Set(await this.storage.keys(this.prefix));
      if (unread.some((key) => !stillListed.has(key))) return this.read();
    }

    const listed = new Set(keys);
    for (const key of this.files.keys()) if (!listed.has(key)) this.forget(key);
    unread.forEach((key, index) => {
      const changes = fromFile<QueuedChange>(texts[index]);
      if (changes) this.remember(key, changes);
      else this.hasDamage = true;
      this.ids.stayAbove(key.slice(this.prefix.length));
    });
    const changes = keys.flatMap((key) => this.files.get(key) ?? []);
    return new Map(changes.map((queued) => [queued.change.id, queued]));
  }

  /** Whether a kill has left an older file that holds this change too. */
  isRepeated(changeId: string): boolean {
    return (this.homes.get(changeId)?.length ?? 0) > 1;
  }

  /** Makes the disk agree with `current` about the given changes. */
  async write(
    changedIds: ReadonlySet<string>,
    current: ReadonlyMap<string, QueuedChange>,
  ): Promise<void> {
    const outdated = new Set(this.smallFiles.size >= MOST_SMALL_FILES ? this.smallFiles : []);
    for (const id of changedIds) this.homes.get(id)?.forEach((key) => outdated.add(key));
    const ids = new Set(changedIds);
    for (const key of outdated) for (const { change } of this.files.get(key)!) ids.add(change.id);

    const changes = [...ids].flatMap((id) => current.get(id) ?? []).sort(oldestFirst);
    for (const { items, text } of toFiles(changes)) {
      const key = this.prefix + this.ids.next();
      this.doubtful.add(key);
      await this.storage.write(key, text);
      this.doubtful.delete(key);
      this.remember(key, items);
    }
    await this.remove([...outdated, ...this.doubtful]);
  }

  /** Frees the files that hold nothing needed, which takes no room to write in. */
  removeSpent(isNeeded: (queued: QueuedChange) => boolean): Promise<void> {
    const spent = [...this.files].filter(([, changes]) => !changes.some(isNeeded));
    return this.remove(spent.map(([key]) => key));
  }

  private async remove(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.storage.remove(keys);
    for (const key of keys) this.forget(key);
  }

  private remember(key: string, changes: QueuedChange[]): void {
    this.files.set(key, changes);
    if (changes.length < SMALL_FILE) this.smallFiles.add(key);
    for (const { change } of changes) {
      this.homes.set(change.id, [...(this.homes.get(change.id) ?? []), key]);
    }
  }

  private forget(key: string): void {
    for (const { change } of this.files.get(key) ?? []) {
      const others = this.homes.get(change.id)?.filter((home) => home !== key) ?? [];
      if (others.length > 0) this.homes.set(change.id, others);
      else this.homes.delete(change.id);
    }
    this.files.delete(key);
    this.smallFiles.delete(key);
    this.doubtful.delete(key);
  }
}
