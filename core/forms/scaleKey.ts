import { LIMITS } from '../fields/limits';
import type { Scale } from '../skills/scale';
import type { RubricBand } from '../skills/skill';
import type { Form } from './form';
import { asGrades, gradeOf, wordScale } from './grades';
import { listIn } from './label';
import { scaleThrough } from './traits';

/** What a form says once for all of its skills, as in "1 = Poor, 5 = Excellent". */
export interface ScaleKey extends Pick<Form, 'scale' | 'stepLabels' | 'wordsOnChips'> {
  lowIsBest?: boolean;
  bands?: RubricBand[];
}

const STEPS = String.raw`(\d{1,3}(?:\.5)?)(?: ?(?:[-–]|to) ?(\d{1,3}(?:\.5)?))?(?: ?(?:points?|pts?))?`;
/** "3 = ", "9–10: " or "1-Poor", but not the start of "40-yard dash". */
const BAND_START = new RegExp(
  String.raw`(?:^|[\s,;|(])${STEPS}(?:\s*=\s*(?=\S)|\s*:(?!\d)\s*(?=\S)|\s*(?:[-–—]\s+|\()(?=[^\d\s])|[-–—](?=[A-Z])(?!Y(?:ar)?d|Met|Point|Cone|On)| (?:is|being) )`,
  'g',
);
const KEY_HEADING =
  /^(?:(?:rating|scoring|grading|evaluation) (?:scale|key|guide|system)|scale|key|legend|ratings?)\s*(?:$|[:(–-]|of\b|\d)|^(?:scoring|scores?):\s*\d/i;
const INSTRUCTION =
  /^(?:please|instructions?|directions?:|(?:rate|score|grade|circle|mark|evaluate|rank|use) (?:each|every|all|the|an?|from|on|one|players?|athletes?|\d+))\b|\bscale (?:of|from) \d/i;

/** The steps that a line describes, and the text before the first. */
export function bandsIn(text: string): { before: string; bands: RubricBand[] } {
  const found = [...text.matchAll(BAND_START)];
  // A key writes every step alike, so "3: wins a 1-on-1" is one step.
  const signOf = ([start]: RegExpMatchArray): string => start.trim().slice(-1);
  const starts = found.filter((start) => signOf(start) === signOf(found[0]!));
  const bands = starts.map((start, index) => {
    const ends = [Number(start[1]), Number(start[2] ?? start[1])];
    const words = text.slice(start.index + start[0].length, starts[index + 1]?.index).trim();
    return {
      from: Math.min(...ends),
      to: Math.max(...ends),
      text: starts.length > 1 ? words.replace(/[\s,;|/).…]*(?: to| and)?$/, '') : words,
    };
  });
  return { before: text.slice(0, starts[0]?.index).trim(), bands };
}

export function scaleOfBands(bands: readonly RubricBand[]): Scale {
  const sorted = inOrder(bands);
  const [low, high] = [sorted[0]!, sorted.at(-1)!].map(({ text }) => gradeOf(text));
  const lowIsBest = low !== undefined && high !== undefined && low > high;
  const scale = scaleThrough(bands.flatMap(({ from, to }) => [from, to]));
  return { ...scale, ...(lowIsBest && { lowIsBest }) };
}

export function inOrder(bands: readonly RubricBand[]): RubricBand[] {
  return [...bands].sort((a, b) => a.from - b.from || a.to - b.to);
}

/** What a line that introduces or explains the scale says. `undefined` for any other line. */
export function keyIn(text: string): ScaleKey | undefined {
  const letters = asGrades(text.match(/\b[A-F](?= ?=)/g) ?? []);
  if (letters) return wordScale(letters);
  const lowIsBest = /\b(1|low(er|est)?) (is|being|=) (the )?(best|better|highest)/i.test(text);
  if (!lowIsBest && !KEY_HEADING.test(text) && !INSTRUCTION.test(text)) return undefined;

  const grades = asGrades(listIn(text.replace(/^[^:]*:/, '')) ?? []);
  if (grades) return wordScale(grades);
  const range = /\b(\d{1,3}) ?(?:[-–]|to|through) ?(\d{1,3})\b(?! ?=|: [^\d])/.exec(text);
  const { bands } = bandsIn(range ? text.replace(range[0], '') : text);
  return {
    ...(range && { scale: scaleThrough([Number(range[1]), Number(range[2])]) }),
    ...(bands.length > 1 && { bands }),
    ...(lowIsBest && { lowIsBest }),
  };
}

export function isKeyHeading(text: string): boolean {
  return KEY_HEADING.test(text);
}

/** Whether the texts can stand under chips. Longer ones, and bands of steps, make a rubric. */
export function areWords(bands: readonly RubricBand[]): boolean {
  return bands.every(({ from, to, text }) => from === to && text.length <= LIMITS.label);
}
