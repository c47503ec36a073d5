import { Answers, unwrap, type Manner } from './answers';
import { kept } from './kept';

/** A pure function of its subject and keys. It may ask other queries. */
export interface Query<Subject, Keys extends unknown[], Answer> extends Manner<Answer> {
  (subject: Subject, ...keys: Keys): Answer;
}

export interface Watch<Answer> {
  /** The answer as it last was. It holds still while nothing is subscribed. */
  get(): Answer;
  /** The listener is called only when the answer differs, and at once if it already does. */
  subscribe(listener: () => void): () => void;
}

const numbers = new WeakMap<object, number>();
let lastNumber = 0;

/** Names a list of values. Objects and functions go by identity. */
export function keyOf(values: readonly unknown[]): string {
  let key = '';
  for (const value of values) {
    if (typeof value === 'string') key += `${value.length}"${value}`;
    else if (Object(value) !== value) key += `${String(value)},`;
    else {
      if (!numbers.has(value as object)) numbers.set(value as object, ++lastNumber);
      key += `${numbers.get(value as object)}#`;
    }
  }
  return key;
}

/** Answers queries about one subject, whose owner tracks and touches its parts through `answers`. */
export class Queries<Subject> {
  constructor(
    private readonly subject: () => Subject,
    readonly answers = new Answers(),
  ) {}

  /** The very same value, until the answer differs. */
  ask<Keys extends unknown[], Answer>(query: Query<Subject, Keys, Answer>, ...keys: Keys): Answer {
    return unwrap(this.answers.use(this.find(query, keys)));
  }

  watch<Keys extends unknown[], Answer>(
    query: Query<Subject, Keys, Answer>,
    ...keys: Keys
  ): Watch<Answer> {
    let value = this.answers.use(this.find(query, keys));
    return {
      get: () => unwrap(value),
      subscribe: (listener) => {
        const answer = this.find(query, keys);
        const check = (): void => {
          const before = value;
          value = kept(before, this.answers.use(answer));
          if (!Object.is(value, before)) listener();
        };
        const stop = this.answers.watch(answer, check);
        check();
        return stop;
      },
    };
  }

  private find<Keys extends unknown[]>(
    query: Query<Subject, Keys, unknown>,
    keys: Keys,
  ): ReturnType<Answers['find']> {
    const work = (): unknown => query(this.subject(), ...keys);
    return this.answers.find(keyOf([this, query, ...keys]), work, query);
  }
}

// A timer that is set as a frame begins runs once that frame is painted.
const oncePainted = (catchUp: () => void): unknown =>
  requestAnimationFrame(() => setTimeout(catchUp));

/**
 * For whatever is worked out across athletes, or need not hold up a tap. The answer follows a rating
 * once that is painted, and holds still on a hidden screen. Call this once, outside any component.
 */
export function afterPaint<Subject, Keys extends unknown[], Answer>(
  query: (subject: Subject, ...keys: Keys) => Answer,
): Query<Subject, Keys, Answer> {
  const copy = (subject: Subject, ...keys: Keys): Answer => query(subject, ...keys);
  return Object.assign(copy, { schedule: oncePainted });
}
