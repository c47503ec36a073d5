import { asyncStorageAdapter, type AsyncStorageLike } from '@/device/asyncStorageAdapter';
import { withFallback } from '@/device/storageFallback';
import { Signal } from '@/sync/signal';
import { memoryFallback } from '@/tests/support/memoryStorage';
import type { Life } from './life';
import type { World } from './world';

const MEGABYTE = 1024 * 1024;
/** Android's own limit. The app's builds raise it, so here it counts among the faults. */
const ANDROID_TOTAL = 6 * MEGABYTE;
const ANDROID_READABLE = 2 * MEGABYTE;
/** On iOS a longer value has a file of its own, apart from the manifest that lists the keys. */
const IOS_INLINE = 1024;

const FULL = {
  android: 'database or disk is full (code 13 SQLITE_FULL)',
  ios: 'Failed to write value. Error Domain=NSCocoaErrorDomain Code=640 "No space left on device"',
  web: 'No space left on device',
};

export class InjectedDiskError extends Error {}

/** A phone's AsyncStorage or a browser's IndexedDB, with its limits. Calls finish in any order. */
export class Disk {
  /** `null` where iOS's manifest still lists a key whose file is gone. */
  readonly values = new Map<string, string | null>();
  /** A browser's `localStorage`. */
  readonly fallback = new Map<string, string>();
  capacity: number;
  used = 0;
  isSlow = false;
  failureRate = 0;
  /** When a write of a queue last found no room. */
  queueRefusedAt = -Infinity;
  /** When a call last failed by chance. */
  failedAt = -Infinity;
  clearedAt = -Infinity;
  /** The run of the app whose every call fails, as in WebKit once its network process has died. */
  deadFor?: Life;
  private readonly lost = new Signal();

  constructor(
    private readonly world: World,
    readonly platform: keyof typeof FULL,
  ) {
    this.capacity = platform === 'android' ? ANDROID_TOTAL : Infinity;
  }

  openFor(life: Life) {
    const storage = asyncStorageAdapter(this.callsOf(life));
    if (this.platform !== 'web') return storage;
    const watchLoss = (onLoss: () => void) => this.lost.subscribe(() => life.isOver || onLoss());
    return withFallback({ ...storage, watchLoss }, () => memoryFallback(this.fallback));
  }

  /** Erases everything under the running app, and aborts the calls under way. */
  clear() {
    this.values.clear();
    this.used = 0;
    this.clearedAt = this.world.now;
    this.lost.emit();
  }

  /** The keys of one user's that hold this text. */
  keysHolding(userId: string, text: string) {
    return [...this.values, ...this.fallback].flatMap(([key, value]) =>
      key.includes(userId) && value && value.includes(text) ? key : [],
    );
  }

  private callsOf(life: Life): AsyncStorageLike {
    return {
      getAllKeys: () => this.call(life, [], () => this.world.random.shuffled(this.values.keys())),
      multiGet: (keys) => this.call(life, [], () => keys.map((key) => [key, this.read(key)])),
      setItem: (key, value) => this.call(life, [() => this.write(life, key, value)], () => {}),
      multiRemove: (keys) => {
        const files = keys.filter(
          (key) => this.platform === 'ios' && (this.values.get(key)?.length ?? 0) > IOS_INLINE,
        );
        const unlist = () => {
          this.world.trace(() => `${life.name} removes ${keys.join(' ')}`);
          keys.forEach((key) => this.set(key, undefined));
        };
        return this.call(
          life,
          [...files.map((key) => () => this.set(key, null)), unlist],
          () => {},
        );
      },
    };
  }

  /** Runs the stages one by one. A kill or a failure can come before, between or after them. */
  private call<Result>(life: Life, stages: (() => void)[], result: () => Result) {
    const { world, clearedAt } = this;
    if (this.isSlow) world.count('fault: slow storage');
    life.diskCallsUnderWay += 1;
    return new Promise<Result>((resolve, reject) => {
      const runStage = (index: number) =>
        life.after(world.random.between(0, this.isSlow ? 1500 : 4), () => {
          try {
            if (this.deadFor === life || this.clearedAt !== clearedAt) {
              throw new InjectedDiskError('Connection to Indexed Database server lost');
            }
            if (world.random.chance(this.failureRate)) {
              this.failedAt = world.now;
              world.fault('failing storage', life.name);
              throw new InjectedDiskError('disk I/O error');
            }
            if (index < stages.length) {
              stages[index]!();
              runStage(index + 1);
              return;
            }
            resolve(result());
          } catch (error) {
            reject(error);
          }
          life.diskCallsUnderWay -= 1;
        });
      runStage(0);
    });
  }

  private read(key: string) {
    const value = this.values.get(key) ?? null;
    if (value === null) this.values.delete(key);
    else if (this.platform === 'android' && Buffer.byteLength(value) > ANDROID_READABLE) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    return value;
  }

  private write(life: Life, key: string, value: string) {
    const growth = Buffer.byteLength(value) - this.sizeOf(key);
    if (growth > 0 && this.used + growth > this.capacity) {
      if (key.includes('/queue/')) this.queueRefusedAt = this.world.now;
      this.world.fault('full storage', life.name);
      throw new InjectedDiskError(FULL[this.platform]);
    }
    this.world.trace(() => `${life.name} writes ${key}`);
    this.set(key, value);
  }

  private set(key: string, value: string | null | undefined) {
    this.used += Buffer.byteLength(value ?? '') - this.sizeOf(key);
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }

  private sizeOf(key: string) {
    return Buffer.byteLength(this.values.get(key) ?? '');
  }
}
