import { Signal } from './signal';
import { SerialQueue } from './storage/serialQueue';
import { readList } from './storage/pages';
import type { Storage } from './storage/storage';

/** Small things that one user's device remembers, such as the last tryout. Losing one is harmless. */
export class Preferences {
  readonly changed = new Signal();
  private values = new Map<string, unknown>();
  private readonly writes = new SerialQueue();
  private isSaved = true;
  private isClosed = false;

  constructor(
    private readonly storage: Storage,
    private readonly key: string,
  ) {}

  async load(): Promise<void> {
    const [text] = await this.storage.read([this.key]);
    this.values = new Map(readList<[string, unknown]>(text));
  }

  get<Value>(name: string): Value | undefined {
    return this.values.get(name) as Value | undefined;
  }

  set(name: string, value: unknown): void {
    if (value === undefined) this.values.delete(name);
    else this.values.set(name, value);
    this.changed.emit();
    this.isSaved = false;
    // A failed write is made up for by the next one.
    this.writes.run(() => this.save()).catch(() => {});
  }

  async close(): Promise<void> {
    await this.writes.drained();
    this.isClosed = true;
  }

  private async save(): Promise<void> {
    if (this.isSaved || this.isClosed) return;
    this.isSaved = true;
    await this.storage.write(this.key, JSON.stringify([...this.values]));
  }
}
