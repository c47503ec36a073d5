import { Signal } from './signal';
import { readList } from './storage/files';
import { SerialQueue } from './storage/serialQueue';
import type { Storage } from './storage/storage';

/** Small values that one user's device remembers, each under a key of its own. */
export class Preferences {
  readonly changed = new Signal();
  private readonly values = new Map<string, unknown>();
  private readonly unwritten = new Set<string>();
  private readonly writes = new SerialQueue();
  private isClosed = false;

  constructor(
    private readonly storage: Storage,
    private readonly prefix: string,
    private readonly retryLater: () => void,
  ) {}

  async load(): Promise<void> {
    const keys = await this.storage.keys(this.prefix);
    const texts = await this.storage.read(keys);
    keys.forEach((key, index) => {
      const stored = readList(texts[index]);
      if (stored) this.values.set(key.slice(this.prefix.length), stored[0]);
    });
  }

  get<Value>(name: string): Value | undefined {
    return this.values.get(name) as Value | undefined;
  }

  set(name: string, value: unknown): void {
    if (value === this.values.get(name)) return;
    if (value === undefined) this.values.delete(name);
    else this.values.set(name, value);
    this.unwritten.add(name);
    void this.flush();
    this.changed.emit();
  }

  /** Removes every value that has this id in its name. */
  removeAbout(id: string): void {
    for (const name of this.values.keys()) if (name.includes(id)) this.set(name, undefined);
  }

  markAllUnwritten(): void {
    for (const name of this.values.keys()) this.unwritten.add(name);
  }

  flush(): Promise<void> {
    return this.writes.run(async () => {
      if (!this.isClosed) await Promise.all([...this.unwritten].map((name) => this.write(name)));
    });
  }

  async close(): Promise<void> {
    await this.flush();
    this.isClosed = true;
  }

  private async write(name: string): Promise<void> {
    const [key, value] = [this.prefix + name, this.values.get(name)];
    this.unwritten.delete(name);
    try {
      if (value === undefined) await this.storage.remove([key]);
      else await this.storage.write(key, JSON.stringify([value]));
    } catch {
      this.unwritten.add(name);
      this.retryLater();
    }
  }
}
