import { fold } from '../text/fold';
import { remembered } from '../utils/remembered';
import { joinName, SUFFIX, type NameParts } from './fullName';

export interface Person extends NameParts {
  birthYear?: number | null;
}

/**
 * The closest first. `name` allows for spaces, a middle name, "Jr.", a nickname and a second surname.
 * `twins` is a letter by which twins' names often differ, and `year` is the name with another year.
 */
const LIKENESSES = ['name', 'letter', 'twins', 'year'] as const;

export interface Near<One> {
  one: One;
  likeness: (typeof LIKENESSES)[number];
}

const NICKNAME = /[(["“].*?[)\]"”]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;
const DIGIT = /\d/;
const SHORT_NAME = 4;
// These three keep the work for one name small, whatever the others are called.
const LONG_NAME_WORDS = 4;
const MOST_WORDS = 5;
const MOST_COMPARED = 20;

const wordsIn = (text: string): string[] =>
  (text.replaceAll("'", '').match(WORD) ?? []).filter((word) => !SUFFIX.test(word));

/** `forms` are the name without some of its words. Near names share one of their `keys`. */
const spellingOf = remembered((person: Person) => {
  const name = fold(joinName(person));
  const [first = name, ...rest] = wordsIn(name.replace(NICKNAME, ' '));
  const whole = first + rest.join('');
  let endings = [''];
  const words = rest.slice(1 - MOST_WORDS);
  for (const word of words) endings = endings.flatMap((one) => [one, one + word]);
  const starts = [first, ...wordsIn(name.match(NICKNAME)?.[0] ?? '').slice(0, 1)];
  const forms = new Set([
    whole,
    ...starts.flatMap((start) => endings.slice(1).map((end) => start + end)),
  ]);
  // A long name has too many letters to drop each. A slip in it leaves a form or its end whole.
  const isLong = rest.length >= LONG_NAME_WORDS - 1;
  const keys = new Set(isLong ? [...forms, words.join('')] : forms);
  for (const form of isLong ? [] : forms) {
    for (let at = 0; at < form.length; at++) {
      if (!DIGIT.test(form[at]!)) keys.add(form.slice(0, at) + form.slice(at + 1));
    }
  }
  return { first, whole, forms: [...forms], keys: [...keys] };
});

/** Whether one letter was added, dropped, replaced or swapped with the next. */
function isLetterApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const [x, y] = [a.slice(at), b.slice(at)];
  const isSwap = x[0] === y[1] && x[1] === y[0] && x.slice(2) === y.slice(2);
  const isApart = isSwap || x.slice(1) === y.slice(1) || x.slice(1) === y || x === y.slice(1);
  return isApart && !DIGIT.test(x.charAt(0) + y.charAt(0));
}

function likenessOf(one: Person, other: Person): Near<Person>['likeness'] | undefined {
  const [a, b] = [spellingOf(one), spellingOf(other)];
  const isOtherYear = !!one.birthYear && !!other.birthYear && one.birthYear !== other.birthYear;
  if (a.forms.includes(b.whole) || b.forms.includes(a.whole)) return isOtherYear ? 'year' : 'name';
  const isApart =
    a.forms.some((form) => isLetterApart(form, b.whole)) ||
    b.forms.some((form) => isLetterApart(form, a.whole));
  if (isOtherYear || !isApart) return undefined;
  const isReplaced = a.first !== b.first && a.first.length === b.first.length;
  const isAtEnd = a.first.slice(1, -1) === b.first.slice(1, -1);
  return isReplaced && (isAtEnd || a.first.length <= SHORT_NAME) ? 'twins' : 'letter';
}

/** Gives a function that finds those among them who may be the same child, the closest first. */
export function nearMatcher<One>(
  among: readonly One[],
  personOf: (one: One) => Person,
): (person: Person) => Near<One>[] {
  const byKey = new Map<string, One[]>();
  for (const one of among) {
    for (const key of spellingOf(personOf(one)).keys) {
      const sharers = byKey.get(key);
      if (!sharers) byKey.set(key, [one]);
      else if (sharers.length < MOST_COMPARED) sharers.push(one);
    }
  }
  return (person) => {
    if (among.length === 0) return [];
    const found = new Set<One>();
    for (const key of spellingOf(person).keys) byKey.get(key)?.forEach((one) => found.add(one));
    return [...found]
      .slice(0, MOST_COMPARED)
      .flatMap((one) => {
        const likeness = personOf(one) !== person && likenessOf(person, personOf(one));
        return likeness ? { one, likeness } : [];
      })
      .sort((a, b) => LIKENESSES.indexOf(a.likeness) - LIKENESSES.indexOf(b.likeness));
  };
}
