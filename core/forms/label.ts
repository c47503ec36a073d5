import { LIMITS } from '../fields/limits';
import { asGrades } from './grades';
import { trailingTraits, traitsIn, type Traits } from './traits';

/** Words that say how a skill is scored, such as "10 pts", and what they mean. */
export interface Phrase {
  text: string;
  traits: Traits;
}

/** One line of a form, such as "Contact (20): finds the barrel", taken apart. */
export interface Label {
  name: string;
  guidance?: string;
  phrases: Phrase[];
}

/** Room to write in, or a box to tick. */
const BLANK = /_{2,}|(?:\. ?){3,}|…+|-{3,}/g;
const BOX = /[☐□❑❏◻▢○◯\uf06f\uf071\uf0a8]|\[ ?\]|\( ?\)/g;
const BRACKETS = / ?[([]([^()[\]]*)[)\]]/g;
const BREAK = /(:\s+|\s+[-–—]\s+|[–—]\s|—|\s*\t\s*| {2,})/;
/** "Throws (L/R)" is a choice, where "Crossovers (left/right)" is a rating. */
const ASKS_FOR_CHOICE =
  /^(throws|bats|shoots|kicks|hand|foot|choices|options)$|\b(positions?|handed(ness)?|dominant|preferred|(strong(er)?|throwing|batting) (foot|hand|arm|side)|recommend\w*|(circle|choose|pick) one)\b/i;

export const wordCount = (text: string): number => text.split(/\s+/).length;

export const traitsOf = (phrases: readonly Phrase[]): Traits =>
  Object.assign({}, ...phrases.map(({ traits }) => traits));

/** The items of "L / R / Both" or "contact, power or bunting", if the text is such a list. */
export function listIn(text: string): string[] | undefined {
  const items = text.split(/[/,;|\t\n]| or | {2,}/).flatMap((item) => item.trim() || []);
  return items.length > 1 && items.every((item) => wordCount(item) <= 4) ? items : undefined;
}

/** The meaning of a phrase that stands apart. A list of words must be grades, or a choice. */
export function scoringIn(text: string, isChoice: boolean): Traits | undefined {
  const words = listIn(text) ?? (/^[A-Z]\w*( [A-Z]\w*)+$/.test(text) ? text.split(' ') : undefined);
  return traitsIn(text) ?? (words && (isChoice || asGrades(words)) ? { words } : undefined);
}

const tidy = (text: string): string => text.replace(/\s+/g, ' ').replace(/^ |[ :;*–—-]+$/g, '');

/** Moves "10 pts" and the like from the end of a text to `phrases`. */
function peel(whole: string, phrases: Phrase[]): string {
  const words = tidy(whole)
    .replace(/([^\d\s])(\/\d+)$/, '$1 $2')
    .split(' ');
  // No phrase is longer than a row of every step.
  for (let at = Math.max(1, words.length - LIMITS.scaleSteps - 2); at < words.length; at++) {
    const text = words.slice(at).join(' ');
    const traits = trailingTraits(text);
    if (!traits || phrases.length > LIMITS.scaleSteps) continue;
    phrases.unshift({ text, traits });
    return peel(words.slice(0, at).join(' '), phrases);
  }
  return tidy(whole);
}

export function readLabel(line: string): Label {
  const phrases: Phrase[] = [];
  const asides: string[] = [];
  const spaced = line.replace(BLANK, '\t').replace(BOX, '\t').trim();
  const isChoice =
    (line.match(BOX)?.length ?? 0) > 1 ||
    ASKS_FOR_CHOICE.test(tidy(spaced.split(BREAK)[0]!.replace(BRACKETS, '')));
  function take(text: string): boolean {
    const traits = scoringIn(text, isChoice);
    return !!traits && phrases.push({ text, traits }) > 0;
  }

  const [start = '', ...rest] = spaced
    .replace(BRACKETS, (all, inner: string, at: number) => {
      const endsName = !BREAK.test(spaced.slice(0, at)) && !tidy(spaced.slice(at + all.length));
      const isAside = endsName && wordCount(inner) > 3;
      return take(inner) || /^\w+ one$/i.test(inner) || (isAside && asides.push(inner)) ? '' : all;
    })
    .trim()
    .split(BREAK);
  if (rest.length > 4 * LIMITS.scaleSteps) return { name: tidy(line), phrases: [] };
  // `rest` is a break, a part, a break, a part…
  let left = '';
  for (let index = 1; index < rest.length && !take(rest.slice(index).join('')); index += 2) {
    if (!traitsIn(rest[index]!) || !take(rest[index]!)) left += rest[index - 1]! + rest[index];
  }

  // "Passing – Backhand" is all name.
  const after = tidy(left.replace(BREAK, ''));
  const describes = wordCount(after) > (left.startsWith(':') ? 1 : 2) || after.endsWith('.');
  const name = peel(describes ? start : start + left, phrases);
  const guidance = [...asides, ...(describes ? [peel(after, phrases)] : [])].join('\n');
  return { name, phrases, ...(guidance && { guidance }) };
}
