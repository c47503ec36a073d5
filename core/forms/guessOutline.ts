import { LIMITS } from '../fields/limits';
import { gradeOf } from './grades';
import { isPaperwork, isProse, isTitle, partAlone } from './guessAlone';
import { readLabel, traitsOf } from './label';
import { isDetail, isSameLevel, joined, mostly, runsOf, type Line } from './lines';

// The first guess at a document. Lines that look alike play the same part, and prose describes.

const MOST_TITLES = 8;
const sidesIn = (text: string): string[] =>
  /^(throws|bats):/i.test(text) ? text.split(/\s(?=(?:throws|bats|positions?):)/i) : [text];
const isBare = ({ text }: Line): boolean => readLabel(text).name === text;
const pointsOf = ({ text }: Line): number => traitsOf(readLabel(text).phrases).points ?? NaN;

/** Paper saves space with "__ Speed __ Agility", "Speed __ Power __" or "Throws: L R Bats: L R". */
function fieldsIn(line: Line): Line[] {
  const fields =
    line.style === '_'
      ? line.text.split(/_{2,}\s*(?=\w)/)
      : line.text.replace(/__\s+(?=[A-Z][^_]*__)/g, '__\0').split('\0');
  const texts = isPaperwork(line.text) ? [line.text] : fields.flatMap(sidesIn);
  return texts.map((text, at) => ({ ...line, text: text.trim(), gap: at ? 0 : line.gap }));
}

/** A PDF breaks a line where the page ends, and can put a bullet or "9–10" on a line of its own. */
function continues({ text: above }: Line, { text, marker, gap }: Line): boolean {
  if (marker || above.length > LIMITS.guidance) return false;
  if (!above || (/^(score of |level |\d+[-–])\d+$/i.test(above) && isProse(text))) return true;
  const isCutShort = above.length > 45 && /^[^a-z].*[^.:]$/.test(above);
  const runsOn = /^[a-z]/.test(text) && (isCutShort || /\([^)]*$/.test(above));
  return gap === 0 && (runsOn || /^\([^)]*$/.test(above));
}

/** Numbered lines are a list unless they count down, start at 0, grade, or explain a heading. */
function areSteps(run: readonly Line[], isFirst: boolean): boolean {
  const { style } = run[0]!;
  const [first = NaN, second = NaN] = run.map(({ marker }) => parseInt(marker));
  if (!/^1[^\w=]?$/.test(style) || !run[1]) return style === '1=';
  const explain = !isFirst && !/[.)]/.test(style) && mostly(run, ({ text }) => isProse(text));
  const grade = mostly(run, ({ text }) => gradeOf(text) !== undefined);
  return first === 0 || first > second || explain || grade;
}

/** Takes each line for a skill, unless it or the lines like it say otherwise. */
function sortLines(lines: readonly Line[]): void {
  const leadIns = lines.map(({ text, marker }) => !marker && /^(.+?):\s.*\.$/.exec(text)?.[1]);
  const repeated = leadIns.filter((words, at) => words && leadIns.indexOf(words) < at);
  for (const run of runsOf(lines, isSameLevel)) {
    const isRubric = areSteps(run, run[0] === lines[0]);
    // Sentences that stand in a list are skills.
    const isList = !!run[1] && (!!run[0]!.marker || run[0]!.indent > lines[0]!.indent);
    for (const line of run) {
      const { text, marker } = line;
      const isAside = !marker && (/^[a-z].*,/.test(text) || repeated.includes(text.split(':')[0]));
      const describes = isAside || (isProse(text) && (!isList || text.startsWith('(')));
      line.part = isRubric ? 'step' : (partAlone(text) ?? (describes ? 'description' : 'skill'));
    }
  }
}

/** For each line, the one that it stands under, by indentation and changes of style. */
function nestByLook(names: readonly Line[]): (Line | undefined)[] {
  let open: Line[] = [];
  return names.map((line) => {
    const sibling = open.findIndex((other) => isSameLevel(other, line));
    const isAbove = ({ indent, style }: Line): boolean =>
      indent < line.indent || (indent === line.indent && !!(style || line.marker));
    open = [...(sibling >= 0 ? open.slice(0, sibling) : open.filter(isAbove)), line];
    return open.at(-2);
  });
}

/** The headings among lines at one level: the first line, and those that stand out as it does. */
function headingsAmong(names: readonly Line[], lines: readonly Line[]): Line[] {
  const usualGap = Math.min(...names.slice(1).map(({ gap }) => gap));
  let left = 0;
  const clues: ((line: Line) => boolean)[] = [
    (line) => line === names[0] || line.gap > usualGap,
    // "Hitting (30)" above "Contact (20)" and "Bunting (10)".
    (line) => {
      const isHeading = left === 0;
      left = isHeading ? pointsOf(line) : left - pointsOf(line);
      return isHeading;
    },
    (line) => /\d ?%/.test(line.text) || pointsOf(line) > 0,
    (line) => isBare(line) && lines[lines.indexOf(line) + 1]?.part === 'skill',
  ];
  const isSound = (marks: boolean[]): boolean =>
    marks.lastIndexOf(true) > 0 && marks.every((is, at) => (is ? marks[at + 1] === false : at > 0));
  const marks = clues.map((clue) => names.map(clue)).find(isSound);
  return names.filter((_, at) => marks?.[at]);
}

/** Whether the first line is a title: it stands over every heading, or over no skill. */
function opensWithTitle(names: readonly Line[]): boolean {
  const [first, second, third] = names;
  const parents = nestByLook(names);
  if (!first || !second) return false;
  if (isTitle(first.text) && !first.marker && nestByLook(names.slice(1))[1] === second) return true;
  const under = names.filter((_, at) => parents[at] === first);
  if (under[0])
    return parents.lastIndexOf(undefined) === 0 && mostly(under, (line) => parents.includes(line));
  const isSetApart = isTitle(first.text) || second.gap > (third?.gap ?? Infinity);
  return !first.marker && isBare(first) && (isSetApart || parents.some(Boolean));
}

/** Turns the skills that have others under them into events and groups, and leaves out titles. */
function findHeadings(lines: readonly Line[], titles: number = 0): void {
  const names = lines.filter(({ part }) => part === 'skill');
  if (titles < MOST_TITLES && opensWithTitle(names)) {
    for (const line of names) if (line.text === names[0]!.text) line.part = 'leftOut';
    return findHeadings(lines, titles + 1);
  }
  const parents = nestByLook(names);
  const roots = names.filter((_, at) => !parents[at]);
  for (const line of parents) if (line) line.part = 'group';
  for (const line of parents.some(Boolean) ? roots : headingsAmong(names, lines))
    line.part = 'event';
}

/** Prose and steps belong to the line above, unless they open the form or close it. */
function placeAsides(lines: readonly Line[]): void {
  const isName = ({ part }: Line): boolean => part === 'skill' || part === 'event';
  const [first, last] = [lines.findIndex(isName), lines.findLastIndex(isName)];
  const inside = lines.slice(first, last);
  const [prose, steps] = ['description', 'step'].map((wanted) =>
    Math.max(0, ...inside.map(({ part, gap }) => (part === wanted ? gap : 0))),
  );
  let isApart = true;
  lines.forEach((line, at) => {
    const isUnderSkill = at > last && lines[last]?.part === 'skill';
    const isLoose = isUnderSkill && line.gap > (line.part === 'step' ? steps! : prose!);
    isApart = !isName(line) && (isApart || isLoose || line.part === 'key');
    if (isApart && line.part === 'description') line.part = 'leftOut';
    else if (isApart && isDetail(line)) line.part = 'key';
  });
}

export function guessOutline(source: readonly Line[]): Line[] {
  const whole: Line[] = [];
  for (const line of source)
    whole.push(whole[0] && continues(whole.at(-1)!, line) ? joined(whole.pop()!, line) : line);
  const lines = whole.flatMap(fieldsIn);
  sortLines(lines);
  findHeadings(lines);
  placeAsides(lines);
  return lines;
}
