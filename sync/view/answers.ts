import { kept } from './kept';

/** Answers that nothing watches are dropped once this many have been added. */
export const MOST_UNWATCHED = 20_000;
/** An answer that has read this many things reads in bulk, so that tracking it stays cheap. */
const MOST_READS = 300;
/** Working an answer out again costs about as much as this many touches. */
const MOST_TOUCHES = 20;

/** `stale`: something that it read has changed. `doubtful`: an answer that it used may have. */
type Doubt = 'stale' | 'doubtful';

export interface Manner<Value = unknown> {
  /** With this, the answer keeps its old value after a change, until this calls back. */
  schedule?(catchUp: () => void): void;
  /** Updates the answer from those that it used and that now differ, or returns `undefined` if it cannot. */
  patch?(value: Value, changed: unknown[]): Value | undefined;
}

class Failure {
  constructor(readonly error: unknown) {}
}

export function unwrap<Value>(value: unknown): Value {
  if (value instanceof Failure) throw value.error;
  return value as Value;
}

class Answer {
  value: unknown;
  doubt: Doubt | undefined = 'stale';
  readonly reads = new Set<string>();
  /** The answers that it is made from, with the value that each had. */
  readonly uses = new Map<Answer, unknown>();
  /** Those of them that may have changed since. */
  readonly suspects = new Set<Answer>();
  readonly users = new Set<Answer>();

  constructor(
    readonly work: () => unknown,
    readonly manner: Manner,
  ) {}
}

/** Remembers answers with what each has read, and works one out again only after that has changed. */
export class Answers {
  private readonly byKey = new Map<string, Answer>();
  private readonly readers = new Map<string, Set<Answer>>();
  private readonly watchers = new Map<Answer, Set<() => void>>();
  /** The watched answers that may have changed since the last `wake`. */
  private readonly due = new Set<Answer>();
  /** The answers with a schedule, which keep their old value until `catchUp`. */
  private readonly putOff = new Map<Answer, Doubt>();
  private working: Answer | undefined;
  private sweepAt = MOST_UNWATCHED;
  private touchesSinceRead = 0;

  get size(): number {
    return this.byKey.size;
  }

  /** False while nothing that changes could make any answer more out of date than it is. */
  get isReading(): boolean {
    return this.readers.size > 0;
  }

  find(key: string, work: () => unknown, manner: Manner): Answer {
    let answer = this.byKey.get(key);
    if (answer) return answer;
    if (!this.working && this.size >= this.sweepAt) this.sweep();
    answer = new Answer(work, manner);
    this.byKey.set(key, answer);
    return answer;
  }

  /** Its present value, which the answer that is being worked out then depends on. */
  use(answer: Answer): unknown {
    const { working } = this;
    if (answer.doubt) this.within(answer, () => this.refresh(answer));
    answer.doubt = undefined;
    if (working) answer.users.add(working);
    working?.uses.set(answer, answer.value);
    return answer.value;
  }

  /** Notes a read by the answer that is being worked out. `bulk` is touched whenever `name` is. */
  track(name: string, bulk = name): void {
    const { working } = this;
    if (!working) return;
    this.touchesSinceRead = 0;
    const read = working.reads.size < MOST_READS ? name : bulk;
    if (working.reads.has(read)) return;
    working.reads.add(read);
    this.readers.set(read, (this.readers.get(read) ?? new Set<Answer>()).add(working));
  }

  /** Runs `work` without the answer that is being worked out depending on what it reads. */
  untracked<Value>(work: () => Value): Value {
    return this.within(undefined, work);
  }

  /** Says that something has changed. Nothing is worked out until it is asked for, or `wake`. */
  touch(name: string): void {
    // When a tryout's ratings are loaded, it is quicker to give up the few answers than to go on.
    if (++this.touchesSinceRead > MOST_TOUCHES * (this.size + MOST_READS)) this.touchAll();
    else this.questionReaders(name);
  }

  touchAll(): void {
    for (const name of this.readers.keys()) this.questionReaders(name);
  }

  private questionReaders(name: string): void {
    const readers = this.readers.get(name);
    if (!readers) return;
    this.readers.delete(name);
    for (const answer of readers) this.question(answer, 'stale');
  }

  watch(answer: Answer, check: () => void): () => void {
    const checks = this.watchers.get(answer) ?? new Set();
    this.watchers.set(answer, checks.add(check));
    return () => {
      if (checks.delete(check) && checks.size === 0) this.watchers.delete(answer);
    };
  }

  wake(): void {
    for (const answer of this.due) {
      this.due.delete(answer);
      for (const check of [...(this.watchers.get(answer) ?? [])]) check();
    }
  }

  /** Wakes, and this time the answers that were put off follow too. */
  readonly catchUp = (): void => {
    for (const [answer, doubt] of this.putOff) this.mark(answer, doubt);
    this.putOff.clear();
    this.wake();
  };

  private question(answer: Answer, doubt: Doubt): void {
    if (!answer.manner.schedule || answer.doubt) return this.mark(answer, doubt);
    if (this.putOff.size === 0) answer.manner.schedule(this.catchUp);
    if (this.putOff.get(answer) !== 'stale') this.putOff.set(answer, doubt);
  }

  private mark(answer: Answer, doubt: Doubt): void {
    if (answer.doubt !== 'stale') answer.doubt = doubt;
    if (this.watchers.has(answer)) this.due.add(answer);
    // Each is told once, and signs up again when it is refreshed.
    for (const user of answer.users) {
      user.suspects.add(answer);
      this.question(user, 'doubtful');
    }
    answer.users.clear();
  }

  private within<Value>(answer: Answer | undefined, work: () => Value): Value {
    const outer = this.working;
    this.working = answer;
    try {
      return work();
    } finally {
      this.working = outer;
    }
  }

  private refresh(answer: Answer): void {
    if (answer.doubt === 'doubtful' && this.mend(answer)) return;
    this.unlink(answer);
    try {
      answer.value = kept(answer.value, answer.work());
    } catch (error) {
      // Thrown to whoever asks, and never to the edit or the page that caused it.
      answer.value = new Failure(error);
    }
  }

  /** Whether a doubtful answer still stands, or could be patched. */
  private mend(answer: Answer): boolean {
    const { uses, manner } = answer;
    const suspects = [...answer.suspects];
    answer.suspects.clear();
    const differs = (used: Answer): boolean => !Object.is(uses.get(used), this.use(used));
    if (!manner.patch || answer.value instanceof Failure) return !suspects.some(differs);
    const changed = suspects.filter(differs).map(({ value }) => value);
    const patched = this.untracked(() => manner.patch!(answer.value, changed));
    if (patched !== undefined) answer.value = kept(answer.value, patched);
    return patched !== undefined;
  }

  private unlink(answer: Answer): void {
    for (const name of answer.reads) {
      const readers = this.readers.get(name);
      if (readers?.delete(answer) && readers.size === 0) this.readers.delete(name);
    }
    for (const used of answer.uses.keys()) used.users.delete(answer);
    answer.reads.clear();
    answer.uses.clear();
    answer.suspects.clear();
  }

  private sweep(): void {
    const needed = new Set(this.watchers.keys());
    for (const { uses } of needed) for (const used of uses.keys()) needed.add(used);
    for (const [key, answer] of this.byKey) {
      if (needed.has(answer)) continue;
      this.unlink(answer);
      this.byKey.delete(key);
    }
    this.sweepAt = this.size + MOST_UNWATCHED;
  }
}
