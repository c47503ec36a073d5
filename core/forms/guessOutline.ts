import { LIMITS } from '../fields/limits';
import { gradeOf } from './grades';
import { isPaperwork, isProse, isTitle, partAlone } from './kinds';
import { readLabel, traitsOf, wordCount } from './label';
import { isSameLevel, joined, type Line } from './lines';
import { split } from './splits';

// The first guess at a document. Lines that look alike play the same part, and prose describes.

const most = <Item>(items: readonly Item[], test: (item: Item) => unknown): boolean =>
  items.filter(test).length * 2 > items.length;

const pointsOf = ({ text }: Line): number | undefined => traitsOf(readLabel(text).phrases).points;

/** Paper saves space with "Throws: L R  Bats: L R" or "__ Speed __ Agility". */
function fieldsIn(line: Line): Line[] {
  const between = line.style === '_' ? /\s*_{2,}\s*(?=\w)/ : /\n/;
  const broken = line.text.replace(
    /(__|: .*?\b(?:[A-Z]|Both|Right|Left|Switch))[ \t]+(?=[A-Z][a-z]+(?: [a-z]+)?(?:: | ?__))/g,
    '$1\n',
  );
  if (isPaperwork(line.text)) return [line];
  return broken.split(between).map((text, at) => ({ ...line, text, gap: at ? 0 : line.gap }));
}

/** A PDF breaks a line where the page ends, and can put a bullet on a line of its own. */
function unwrapped(lines: readonly Line[]): Line[] {
  const whole: Line[] = [];
  for (const line of lines) {
    const above = whole.at(-1);
    const runsOn = above && !line.marker && line.gap === 0 && above.text.length < LIMITS.guidance;
    const isCutShort = runsOn && above.text.length > 45 && /^[^a-z][^]*[^.:]$/.test(above.text);
    const continues =
      (isCutShort && /^[a-z]/.test(line.text)) ||
      (runsOn && /\([^)]*$/.test(above.text) && /^[^A-Z]/.test(line.text));
    if (above && (continues || (!above.text && !line.marker)))
      whole[whole.length - 1] = joined(above, line);
    else whole.push(line);
  }
  return whole;
}

function runsOf(lines: readonly Line[]): Line[][] {
  const runs: Line[][] = [];
  lines.forEach((line, at) =>
    at > 0 && isSameLevel(lines[at - 1]!, line) ? runs.at(-1)!.push(line) : runs.push([line]),
  );
  return runs;
}

/** Numbered lines are a list unless they count down, start at 0, grade, or explain a heading. */
function areSteps(run: readonly Line[], isFirst: boolean): boolean {
  const [first, second] = run.map(({ marker }) => parseInt(marker));
  if (run[0]!.style === '1=') return true;
  if (!/^1\W?$/.test(run[0]!.style) || second === undefined) return false;
  const explain = !isFirst && !/[.)]/.test(run[0]!.style) && most(run, ({ text }) => isProse(text));
  return (
    first === 0 ||
    first! > second ||
    explain ||
    most(run, ({ text }) => gradeOf(text) !== undefined)
  );
}

/** Takes each line for a skill, unless it or the lines like it say otherwise. */
function sortLines(lines: readonly Line[]): void {
  const runs = runsOf(lines);
  const headOf = ({ text }: Line): string | undefined => /^(.+?):\s.*\.$/.exec(text)?.[1];
  const heads = lines.map(headOf);
  for (const run of runs) {
    const isRubric = areSteps(run, run === runs[0]);
    // Sentences in a list are skills.
    const isList = run.length > 1 && (run[0]!.marker || run[0]!.indent > lines[0]!.indent);
    for (const line of run) {
      const { text } = line;
      const head = headOf(line);
      const isLeadIn = head && !line.marker && heads.indexOf(head) !== heads.lastIndexOf(head);
      const isAside = /^[a-z].*,/.test(text) && !line.marker && line !== lines[0];
      const describes = isList
        ? readLabel(text).name.length > LIMITS.skillName
        : isAside || isProse(text);
      line.part = isRubric
        ? 'step'
        : (partAlone(text) ?? (describes || isLeadIn ? 'description' : 'skill'));
    }
  }
  for (const [at, line] of lines.entries()) {
    if (!line.marker || (line.part !== 'skill' && line.part !== 'description')) continue;
    const near = lines
      .slice(Math.max(0, at - 20), at + 20)
      .filter((other) => isSameLevel(other, line));
    if (
      line.part === 'description' &&
      most(near, ({ part }) => part === 'skill') &&
      line.text.length <= LIMITS.skillName
    )
      line.part = 'skill';
  }
}

/** For each line, the one that it stands under, by indentation and changes of style. */
function nestByLook(names: readonly Line[]): Map<Line, Line | undefined> {
  const parents = new Map<Line, Line | undefined>();
  let open: Line[] = [];
  for (const line of names) {
    const sibling = open.findIndex((other) => isSameLevel(other, line));
    const isHeading = line.style !== '' && !line.marker;
    const isAbove = ({ indent, style }: Line): boolean =>
      indent < line.indent ||
      (indent === line.indent && (!!style || (!isHeading && !!line.marker)));
    open = sibling >= 0 ? open.slice(0, sibling) : open.filter(isAbove);
    parents.set(line, open.at(-1));
    open.push(line);
  }
  return parents;
}

/** The headings among lines at one level: the first line, and those that stand out as it does. */
function headingsAmong(names: readonly Line[]): Line[] {
  const usualGap = Math.min(...names.slice(1).map(({ gap }) => gap));
  let left = 0;
  const clues: ((line: Line) => boolean)[] = [
    (line) => line === names[0] || line.gap > usualGap,
    // "Hitting (30)" above "Contact (20)" and "Bunting (10)".
    (line) => {
      const isHeading = left === 0;
      left = isHeading ? (pointsOf(line) ?? NaN) : left - (pointsOf(line) ?? NaN);
      return isHeading;
    },
    (line) => /\d ?%/.test(line.text) || pointsOf(line) !== undefined,
    ({ text }) => readLabel(text).name === text,
  ];
  const isSound = (headings: Line[]): boolean =>
    headings[0] === names[0] &&
    headings.length > 1 &&
    names.length >= 2 * headings.length + 1 &&
    headings.every(
      (line, at) => (headings[at + 1] ?? undefined) !== names[names.indexOf(line) + 1],
    );
  return clues.map((clue) => names.filter(clue)).find(isSound) ?? [];
}

/** Turns the skills that have others under them into events and groups, and leaves out titles. */
function findHeadings(names: Line[]): void {
  const parents = nestByLook(names);
  const headings = new Set(parents.values());
  const [first, ...rest] = names;
  if (!first) return;
  const roots = names.filter((line) => !parents.get(line));
  const isBare = !first.marker && readLabel(first.text).name === first.text;
  const isOverAll =
    roots.length === 1 &&
    most(
      rest.filter((line) => parents.get(line) === first),
      (line) => headings.has(line),
    );
  const standsAlone =
    isBare &&
    !headings.has(first) &&
    (headings.size > 1 || isTitle(first.text) || (rest[0]?.gap ?? 0) > (rest[1]?.gap ?? 9));
  if (isOverAll || standsAlone) {
    first.part = 'leftOut';
    for (const line of rest) if (line.text === first.text) line.part = 'leftOut';
    return findHeadings(rest.filter(({ part }) => part === 'skill'));
  }
  for (const line of headings.size > 1 ? roots : headingsAmong(names)) line.part = 'event';
  for (const line of headings) if (line && parents.get(line)) line.part = 'group';
}

/** Splits a flat list in which every line holds an event with its skills, or points. */
function splitAlike(lines: Line[]): Line[] {
  const skills = lines.filter(({ part }) => part === 'skill');
  if (lines.some(({ part }) => part === 'event')) return lines;
  const isName = ({ text }: Line): boolean => /^[^a-z]/.test(text) && wordCount(text) <= 3;
  const stated = Number(lines.find(({ part }) => part === 'total')?.text.match(/\d+/));
  const way = (['list', 'eventAndSkill', 'points'] as const).find((tried) => {
    const pieces = skills.map((line) => split(line, tried));
    if (pieces.some(({ length }) => length < 2)) return false;
    if (tried === 'points')
      return pieces.reduce((sum, [, last]) => sum + Number(last!.text), 0) === stated;
    if (tried === 'eventAndSkill')
      return new Set(pieces.map(([head]) => head!.text)).size < skills.length;
    return pieces.flat().every(isName) && skills.every(({ text }) => !readLabel(text).phrases[0]);
  });
  return way ? lines.flatMap((line) => (line.part === 'skill' ? split(line, way) : line)) : lines;
}

/** Prose and steps belong to the line above, unless they open the form or close it. */
function placeAsides(lines: readonly Line[]): void {
  const isName = ({ part }: Line): boolean => part === 'skill' || part === 'event';
  const [first, last] = [lines.findIndex(isName), lines.findLastIndex(isName)];
  const inside = lines.slice(Math.max(first, 0), last);
  const closing = lines.slice(last + 1);
  const usualGap = (part: string): number =>
    Math.max(...inside.map((line) => (line.part === part ? line.gap : -1)));
  const [isFew, proseGap, hasSteps] = [
    inside.filter(isName).length < 3,
    usualGap('description'),
    usualGap('step') >= 0,
  ];
  let isApart = false;
  for (const line of closing) {
    isApart ||=
      line.part === 'description'
        ? line.gap > Math.max(proseGap, isFew ? 0 : -1)
        : line.part === 'step' && line.gap > 0 && !hasSteps;
    if (isApart && line.part === 'description') line.part = 'leftOut';
    if (isApart && line.part === 'step') line.part = 'key';
  }
  lines.forEach((line, at) => {
    const isUnowned = at < first || first < 0 || lines[at - 1]?.part === 'key';
    if (isUnowned && (line.part === 'step' || line.part === 'scoring')) line.part = 'key';
    if (at < first && line.part === 'description') line.part = 'leftOut';
  });
}

export function guessOutline(source: readonly Line[]): Line[] {
  const lines = unwrapped(source).flatMap(fieldsIn);
  sortLines(lines);
  findHeadings(lines.filter(({ part }) => part === 'skill'));
  placeAsides(lines);
  return splitAlike(lines);
}
