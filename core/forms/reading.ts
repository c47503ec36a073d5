import { isSame } from '../editing/isSame';
import { fold } from '../text/fold';
import { assemble, rubricOn, scoringOf, withShare } from './assemble';
import type { Form, FormEvent, FormSkill } from './form';
import { gather, stepText, type Item } from './gather';
import { traitsOf, type Phrase } from './label';
import { wordsOf, type Line, type Part } from './lines';
import { keyOf, numbered, scaleOfBands } from './scaleKey';
import type { Traits } from './traits';

export interface ReadLine extends Line {
  /** The words of its text that are not in the form, whatever its part. */
  leftOut: string[];
  /** The skill that it names. */
  skill?: FormSkill;
}

/** What was pasted, line by line, and the form that it gives. */
export interface Reading {
  lines: ReadLine[];
  form: Form;
  warnings: string[];
  /** Share form wrote it, so nothing is guessed and there is nothing to correct. */
  isExact?: boolean;
}

/** A skill, with the items from its event down to itself, and what holds for it. */
interface Leaf {
  path: Item[];
  traits: Traits;
}

const NOT_A_YEAR = /\b(?!20[1-9]\d\b)\d+/g;
const TOTAL_WORD = /^(\d+|totals?|score|points|pts|marks|possible)$/i;

const isScored = ({ points, scale, words, unit }: Traits): boolean =>
  (points ?? scale ?? words ?? unit) !== undefined;

function pointsOf(leaves: readonly Leaf[]): number {
  const worth = ({ points, scale, weight = 1 }: Traits): number =>
    (points ?? scale?.max ?? 0) * weight;
  return leaves.reduce((sum, { traits }) => sum + worth(traits), 0);
}

const isForEach = ({ phrases }: Item): boolean => phrases.some(({ text }) => /each/i.test(text));

/** A heading with nothing under it is rated whole. Else its skills share its points and scoring. */
function leavesOf(item: Item): Leaf[] {
  if (!item.children[0]) return [{ path: [item], traits: traitsOf(item.phrases) }];
  const { weight, points = 0, share: _, ...scoring } = traitsOf(item.phrases);
  const leaves = item.children.flatMap(leavesOf);
  const open = leaves.filter(({ traits }) => !isScored(traits));
  const each = isForEach(item) ? points : (points - pointsOf(leaves)) / open.length;
  const handed = { ...scoring, ...(each > 0 && Number.isInteger(each) && { points: each }) };
  return leaves.map(({ path, traits }) => ({
    path: [item, ...path],
    traits: { weight, ...(!isScored(traits) && handed), ...traits },
  }));
}

function skillOf({ path, traits }: Leaf): FormSkill {
  const { guidance, key: headings } = path.at(-1)!;
  const steps = path.findLast((item) => item.steps[0])?.steps ?? [];
  const counted = numbered(steps.map(({ text }) => text));
  const bands = steps.flatMap((step, at) => step.bands ?? counted[at]!);
  const { rubric: _, ...key } = keyOf(headings);
  const scale = key.scale ?? (bands[1] && scaleOfBands(bands));
  const scoring = scoringOf(isScored(traits) ? traits : { ...traits, scale });
  const names = path.slice(path[1] ? 1 : 0).map(({ name }) => name);
  return {
    name: names.join(' – '),
    weight: traits.weight ?? traits.share ?? 1,
    ...(guidance && { guidance }),
    ...(isSame(scoring.scale, key.scale) && key),
    ...scoring,
    ...(!scoring.kind && rubricOn(scoring.scale, bands)),
  };
}

function eventOf(item: Item): FormEvent {
  const leaves = leavesOf(item);
  const isOptional = leaves.every(({ traits }) => traits.optional);
  const { share, optional = isOptional } = traitsOf(item.phrases);
  const skills = withShare(leaves.map(skillOf), share);
  return { name: item.name, ...(optional && { optional }), skills };
}

/** A phrase is in the form if it holds for the skill, which would be different without it. */
function shapes({ traits: all }: Leaf, { traits }: Phrase): boolean {
  const effect = (of: Traits): unknown => [scoringOf(of), of.weight ?? of.share];
  const matters = (trait: keyof Traits): boolean =>
    isSame(traits[trait], all[trait]) &&
    !isSame(effect({ ...all, [trait]: undefined }), effect(all));
  return (Object.keys(traits) as (keyof Traits)[]).every(matters);
}

function wordsIn(value: unknown): string[] {
  if (typeof value === 'object') return Object.values(value ?? {}).flatMap(wordsIn);
  return typeof value === 'boolean' ? [] : wordsOf(String(value ?? '')).map(fold);
}

/** Looks for each word of each line in the finished form, so that none can vanish unseen. */
function accountFor(lines: readonly Line[], leaves: readonly Leaf[], form: Form): ReadLine[] {
  const { events, ...scale } = form;
  const skills = events.flatMap((event) => event.skills);
  const texts = skills.map(({ rubric, stepLabels }) => [rubric, stepLabels]);
  const inKey = new Set(wordsIn([scale, texts]));
  const kept = new Map<Line, Set<string>>();
  const named = new Map(leaves.map(({ path }, at) => [path.at(-1)!.lines[0], skills[at]]));
  leaves.forEach((leaf, at) => {
    for (const item of leaf.path) {
      const [skill, isLeaf] = [skills[at]!, !item.children[0]];
      // A heading's points are checked, and its share and "optional" are its own.
      const isOwn = ({ traits }: Phrase): unknown =>
        item === leaf.path[0] && (traits.share ?? traits.optional ?? traits.points);
      const phrases = item.phrases.filter((phrase) => isOwn(phrase) || shapes(leaf, phrase));
      const words = kept.get(item.lines[0]!) ?? new Set();
      const own = [item.name, phrases.map(({ text }) => text), isLeaf ? skill : skill.rubric];
      for (const word of wordsIn([own, skill.scale ?? scale.scale])) words.add(word);
      const unseen = kept.has(item.lines[0]!) ? [] : item.lines;
      for (const line of unseen) if (isLeaf || line.part !== 'description') kept.set(line, words);
    }
  });
  return lines.map((line) => {
    const { part, marker, text, isHeading } = line;
    const words = part === 'key' || (isHeading && part === 'step') ? inKey : kept.get(line);
    const namesColumn = isHeading && !words && part !== 'leftOut';
    const isRead = (word: string): unknown =>
      part === 'total' ? form.total && TOTAL_WORD.test(word) : namesColumn;
    const leftOut = wordsOf(text).filter((word) => !isRead(word) && !words?.has(fold(word)));
    // "1." and "a)" only number a line. "1.5" or "Station 2" may be more.
    const isNumbering = /^\W*(o|_+|\w+[.)])?\s*$/.test(marker) || (words && /step|key/.test(part));
    if (!isNumbering) leftOut.unshift(...wordsOf(marker));
    return { ...line, leftOut, skill: named.get(line) };
  });
}

function sumWarning(name: string, stated: number | undefined, sum: number): string[] {
  const found = sum > 0 ? `add up to ${sum}` : 'have no points of their own';
  if (!stated || stated === sum) return [];
  return [`${name} says ${stated} points, but the skills ${found}.`];
}

/** The form that the lines give, in the parts that they have. */
export function readingOf(lines: readonly Line[]): Reading {
  const items = gather(lines);
  const leaves = items.flatMap(leavesOf);
  const textsOf = (part: Part): string[] => lines.filter((one) => one.part === part).map(stepText);
  const [key, totals] = [keyOf(textsOf('key')), textsOf('total')];
  const rated = leaves.filter(({ traits }) => !traits.words && traits.unit === undefined);
  const hasPoints = rated.every(({ traits }) => traits.points && !traits.min);
  const form = assemble(items.map(eventOf), key, !!rated[0] && (hasPoints || !!totals[0]));

  // A sheet may total each event, with no total of the whole.
  const stated = totals.flatMap((text) => text.match(NOT_A_YEAR)?.slice(-1).map(Number) ?? []);
  const sum = pointsOf(leaves);
  const isInParts = stated.reduce((all, one) => all + one, 0) === sum;
  const warnings = items.flatMap((item) => {
    const { points } = traitsOf(item.phrases);
    return isForEach(item) ? [] : sumWarning(`“${item.name}”`, points, pointsOf(leavesOf(item)));
  });
  if (sum > 0 && !isInParts) warnings.push(...sumWarning('The total', stated.at(-1), sum));
  return { form, warnings, lines: accountFor(lines, leaves, form) };
}
