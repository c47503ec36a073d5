import { LIMITS } from '../fields/limits';
import { scaleErrors, type Scale } from '../skills/scale';
import { isTime } from '../skills/skill';
import type { FormSkill } from './form';
import { asGrades, wordScale } from './grades';
import { trailingTraits, traitsIn, type Traits } from './traits';

/** One line of a form, such as "Contact (20): finds the barrel", taken apart. */
export interface Label extends Traits {
  name: string;
  guidance?: string;
}

const BLANK = /_{2,}|(?:\. ?){3,}|…+|-{3,}/g;
const BOX = /[☐□❑❏◻▢○◯\uf06f\uf071\uf0a8]|\[ ?\]|\( ?\)/g;
const BRACKETS = / ?[([]([^()[\]]*)[)\]]/g;
const BREAK = /(:\s+|\s+[-–—]\s+|—|\s*\t\s*| {2,})/;
/** "Throws (L/R)" is a choice, where "Crossovers (left/right)" is a rating. */
const ASKS_FOR_CHOICE =
  /^(throws|bats|shoots|kicks|hand|foot)$|\b(positions?|handed(ness)?|dominant|preferred|(strong(er)?|throwing|batting) (foot|hand|arm|side)|recommend\w*|(circle|choose|pick) one)\b/i;

export function wordCount(text: string): number {
  return text.split(/\s+/).length;
}

/** The items of "L / R / Both" or "contact, power or bunting", if the text is such a list. */
export function listIn(text: string): string[] | undefined {
  const items = text
    .split(/[/,;|\t\n]| or | {2,}/)
    .map((item) => item.trim())
    .filter(Boolean);
  return items.length > 1 && items.every((item) => wordCount(item) <= 4) ? items : undefined;
}

function wordsIn(text: string, isChoice: boolean): Traits | undefined {
  const words = listIn(text) ?? (/^[A-Z]\w*( [A-Z]\w*)+$/.test(text) ? text.split(' ') : undefined);
  return words && (isChoice || asGrades(words)) ? { words } : undefined;
}

function tidy(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/^ |[ :–—-]+$/g, '');
}

/** Takes "10 pts" and the like off the end of a name. */
function peel(name: string): Label {
  const words = name.replace(/([^\d\s])(\/\d+)$/, '$1 $2').split(' ');
  // No phrase is longer than a row of every step.
  for (
    let count = Math.max(1, words.length - LIMITS.scaleSteps - 2);
    count < words.length;
    count++
  ) {
    const traits = trailingTraits(words.slice(count).join(' '));
    if (traits) return { ...peel(tidy(words.slice(0, count).join(' '))), ...traits };
  }
  return { name };
}

export function readLabel(line: string): Label {
  const traits: Traits = {};
  const take = (found: Traits | undefined): boolean => !!found && !!Object.assign(traits, found);
  const spaced = line.replace(BLANK, '\t').replace(BOX, '\t').trim();
  const isChoice =
    (line.match(BOX)?.length ?? 0) > 1 ||
    ASKS_FOR_CHOICE.test(tidy(spaced.split(BREAK)[0]!.replace(BRACKETS, '')));

  const [start = '', ...rest] = spaced
    .replace(BRACKETS, (all, inner: string) =>
      take(traitsIn(inner) ?? wordsIn(inner, isChoice)) || /^\w+ one$/i.test(inner) ? '' : all,
    )
    .trim()
    .split(BREAK);

  if (rest.length > 4 * LIMITS.scaleSteps) return { name: tidy(line) };
  // `rest` is a break, a part, a break, a part…
  let left = '';
  for (let index = 1; index < rest.length; index += 2) {
    const remainder = rest.slice(index).join('');
    if (take(traitsIn(remainder) ?? wordsIn(remainder, isChoice))) break;
    if (!take(traitsIn(rest[index]!))) left += rest[index - 1]! + rest[index];
  }

  const { name: guidance, ...after } = peel(tidy(left.replace(BREAK, '')));
  // "Passing – Backhand" is all name.
  if (wordCount(guidance) < 3) return { ...peel(tidy(start + left)), ...traits };
  return { ...peel(tidy(start)), ...after, ...traits, guidance };
}

/** A range with more steps than chips can hold is typed, as a measure. */
export function scoringOn(scale: Scale): Partial<FormSkill> {
  const { min, max, lowIsBest } = scale;
  if (max <= min) return {};
  if (Object.keys(scaleErrors(scale)).length === 0) return { scale };
  const [worst, best] = lowIsBest ? [max, min] : [min, max];
  return { kind: 'measure', measure: { worst, best, ...(lowIsBest && { lowIsBest }) } };
}

function scoringOf(traits: Traits): Partial<FormSkill> {
  const { words, unit, attempts, take, points, lowIsBest } = traits;
  if (words) {
    const grades = asGrades(words);
    if (grades) return wordScale(grades);
    return { kind: 'choice', choices: words.map((label, index) => ({ value: index + 1, label })) };
  }
  const scale = traits.scale ?? (points ? { min: 0, max: points, step: 1 } : undefined);
  if (scale) return scoringOn({ ...scale, ...(lowIsBest && { lowIsBest }) });
  if (unit === undefined) return {};
  const measure = {
    ...(unit && { unit }),
    ...((lowIsBest ?? isTime({ unit })) && { lowIsBest: true }),
    ...(attempts && { attempts }),
    ...(take && { take }),
  };
  return { kind: 'measure', measure };
}

export function skillOf(label: Label): FormSkill {
  const { name, guidance, weight = label.share ?? 1 } = label;
  return { name, weight, ...(guidance && { guidance }), ...scoringOf(label) };
}
