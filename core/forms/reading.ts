import { isSame } from '../editing/isSame';
import { LIMITS } from '../fields/limits';
import { fold } from '../text/fold';
import { assemble, rubricOn, scoringOf, withShare } from './assemble';
import type { Form, FormSkill } from './form';
import { gather, stepText, type Item } from './gather';
import { readLabel, traitsOf, type Phrase } from './label';
import type { Line } from './lines';
import { keyOf, numbered, scaleOfBands } from './scaleKey';
import type { Traits } from './traits';

export interface ReadLine extends Line {
  /** The words of its text that are not in the form, as they were pasted. */
  leftOut: string[];
  /** None of it is in the form, whatever its part. */
  isLeftOut: boolean;
  /** The skill that it names. */
  skill?: FormSkill;
}

/** What was pasted, line by line, and the form that it gives. */
export interface Reading {
  lines: ReadLine[];
  form: Form;
  warnings: string[];
  /** Share form wrote it, so nothing is guessed and nothing can be corrected. */
  isExact?: boolean;
}

/** A skill, with the items from its event down to itself, and what holds for it. */
interface Leaf {
  path: Item[];
  traits: Traits;
}

export const wordsOf = (text: string): string[] => text.split(/[\s\p{P}\p{S}]+/u).filter(Boolean);

function foldedWords(value: unknown): string[] {
  if (typeof value === 'object') return Object.values(value ?? {}).flatMap(foldedWords);
  return typeof value === 'boolean' ? [] : wordsOf(String(value ?? '')).map(fold);
}

const isScored = ({ points, scale, words, unit }: Traits): boolean =>
  !!(points ?? scale ?? words) || unit !== undefined;

const pointsOf = (leaves: readonly Leaf[]): number =>
  leaves.reduce(
    (sum, { traits }) => sum + (traits.points ?? traits.scale?.max ?? 0) * (traits.weight ?? 1),
    0,
  );

const isForEach = ({ phrases }: Item): boolean => phrases.some(({ text }) => /each/i.test(text));

/** A heading with nothing under it is rated as a whole. Its scoring holds for skills that name none. */
function leavesOf(item: Item): Leaf[] {
  const own = traitsOf(item.phrases);
  if (!item.children[0]) return [{ path: [item], traits: own }];
  const { weight, points = 0, share: _, optional: __, ...scoring } = own;
  const leaves = item.children.flatMap(leavesOf);
  const open = leaves.filter(({ traits }) => !isScored(traits));
  const each = isForEach(item) ? points : (points - pointsOf(leaves)) / open.length;
  const handed = { ...scoring, ...(each > 0 && Number.isInteger(each) && { points: each }) };
  return leaves.map((leaf) => ({
    path: [item, ...leaf.path],
    traits: { weight, ...(open.includes(leaf) && handed), ...leaf.traits },
  }));
}

function skillOf({ path, traits }: Leaf): FormSkill {
  const { guidance, stepHeadings } = path.at(-1)!;
  const steps = path.findLast((item) => item.steps[0])?.steps ?? [];
  const counted = numbered(steps.map(({ text }) => text));
  const bands = steps.flatMap((step, at) => step.bands ?? counted[at]!);
  const { rubric: _, ...key } = keyOf(stepHeadings.map(stepText));
  const scale = key.scale ?? (bands[1] && scaleOfBands(bands));
  const scoring = scoringOf(isScored(traits) ? traits : { ...traits, scale });
  return {
    name: path
      .slice(path.length > 1 ? 1 : 0)
      .map(({ name }) => name)
      .join(' – '),
    weight: traits.weight ?? traits.share ?? 1,
    ...(guidance && { guidance }),
    ...(key.scale && isSame(scoring.scale, key.scale) && key),
    ...scoring,
    ...(!scoring.kind && rubricOn(scoring.scale, bands)),
  };
}

/** A phrase is in the form if it holds for the skill, which would be different without it. */
function shapes(leaf: Leaf, { traits }: Phrase): boolean {
  return (Object.keys(traits) as (keyof Traits)[]).every((trait) => {
    const without = { ...leaf, traits: { ...leaf.traits, [trait]: undefined } };
    return isSame(traits[trait], leaf.traits[trait]) && !isSame(skillOf(without), skillOf(leaf));
  });
}

function sumWarning(name: string, stated: number | undefined, leaves: readonly Leaf[]): string[] {
  const sum = pointsOf(leaves);
  if (!stated || stated === sum) return [];
  return [
    `${name} says ${stated} points, but the skills ${sum ? `add up to ${sum}` : 'have no points of their own'}.`,
  ];
}

/** Builds the form from the lines' parts, then looks for every pasted word in it. */
export function readingOf(lines: readonly Line[]): Reading {
  const events = gather(lines).map((item) => ({ item, leaves: leavesOf(item) }));
  const leaves = events.flatMap((event) => event.leaves);
  const textsOf = (part: string): string[] =>
    lines.filter((line) => line.part === part).map(stepText);
  const rated = leaves.filter(({ traits }) => !traits.words && traits.unit === undefined);
  const isPointsSheet =
    !!rated[0] &&
    (!!textsOf('total')[0] || rated.every(({ traits }) => traits.points && !traits.min));
  // "Score (1–5)" above a column.
  const printed = lines
    .filter(({ cell, part }) => cell?.isHeading && part === 'scoring')
    .flatMap(({ text }) => readLabel(text).phrases);
  const form = assemble(
    events.map(({ item, leaves: own }) => {
      const { share, optional = own.every(({ traits }) => traits.optional) } = traitsOf(
        item.phrases,
      );
      return {
        name: item.name,
        ...(optional && { optional }),
        skills: withShare(own.map(skillOf), share),
      };
    }),
    { scale: traitsOf(printed).scale, ...keyOf(textsOf('key')) },
    isPointsSheet,
  );

  const { events: built, ...scale } = form;
  const skills = built.flatMap((event) => event.skills);
  const kept = new Map<Line, Set<string>>();
  const named = new Map<Line, FormSkill>();
  const shared = new Set(
    foldedWords([
      scale,
      skills.map(({ rubric, stepLabels, measure }) => [rubric, stepLabels, measure]),
    ]),
  );
  const keptOf = new Map<Item, Set<string>>();
  leaves.forEach((leaf, at) => {
    const skill = skills[at]!;
    named.set(leaf.path.at(-1)!.lines[0]!, skill);
    leaf.path.forEach((item, depth) => {
      // An event's points are checked, and its share and "optional" are its own.
      const isOwn = ({ traits }: Phrase): boolean =>
        (depth === 0 && !!(traits.share ?? traits.optional)) ||
        (!!item.children[0] && !!traits.points);
      const phrases = item.phrases.filter((phrase) => isOwn(phrase) || shapes(leaf, phrase));
      const words = keptOf.get(item) ?? new Set();
      for (const word of foldedWords([
        item.name,
        phrases.map(({ text }) => text),
        item.children[0] ? skill.rubric : [skill, skill.scale ?? scale],
      ]))
        words.add(word);
      keptOf.set(item, words);
    });
  });
  for (const [item, words] of keptOf)
    for (const line of item.lines)
      if (line.part !== 'description' || !item.children[0]) kept.set(line, words);

  const stated = Number(textsOf('total').join(' ').match(/\d+/g)?.at(-1));
  const warnings = [
    ...events.flatMap(({ item, leaves: own }) =>
      isForEach(item) ? [] : sumWarning(`“${item.name}”`, traitsOf(item.phrases).points, own),
    ),
    ...(pointsOf(leaves) > 0 ? sumWarning('The total', stated, leaves) : []),
    ...skills
      .filter(({ name }) => name.length > LIMITS.skillName)
      .map(
        ({ name }) =>
          `“${name.slice(0, 30)}…” is over ${LIMITS.skillName} characters. Split it, or make it a description.`,
      ),
  ];
  return {
    form,
    warnings,
    lines: lines.map((line) => {
      const { part, cell, text } = line;
      const isRead =
        part === 'total' ? !!form.total : cell?.isHeading && part !== 'leftOut' && part !== 'step';
      const words =
        part === 'key' || (cell?.isHeading && part === 'step') ? shared : kept.get(line);
      const leftOut = isRead ? [] : wordsOf(text).filter((word) => !words?.has(fold(word)));
      const isLeftOut =
        !isRead && (!words || (!!leftOut[0] && leftOut.length === wordsOf(text).length));
      return { ...line, leftOut, isLeftOut, skill: named.get(line) };
    }),
  };
}
