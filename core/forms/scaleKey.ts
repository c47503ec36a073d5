import { parseDecimal } from '../editing/decimal';
import { LIMITS } from '../fields/limits';
import type { Scale } from '../skills/scale';
import type { RubricBand } from '../skills/skill';
import type { FormSkill } from './form';
import { asGrades, gradeOf, wordScale } from './grades';
import { listIn } from './label';
import { scaleThrough } from './traits';

/** What a form says once for many skills, as in "1 = Poor, 5 = Excellent". */
export type ScaleKey = Pick<FormSkill, 'scale' | 'stepLabels' | 'wordsOnChips' | 'rubric'>;

const STEPS = String.raw`(\d{1,3}(?:[.,][05])?)(?: ?(?:[-–]|to) ?(\d{1,3}(?:[.,]5)?))?(?: ?(?:points?|pts?)\b)?`;
/** "3 = ", "9–10: " or "1-Poor", but not the start of "40-yard dash". */
const BAND_START = new RegExp(
  String.raw`(?:^|[\s,;|(])${STEPS}(?:\s*=\s*(?=\S)|\s*:(?!\d)\s*(?=\S)|\s*(?:[-–—]\s+|\()(?=[^\d\s])|[-–—](?=[A-Z])(?!Y(?:ar)?d|Met|Point|Cone|On)| (?:is|being|as) (?:the )?)`,
  'g',
);
const STEPS_FIRST = new RegExp(
  String.raw`^(?:(?:level|score|rating)(?: of)? )?${STEPS}(?![\d+%]|:\d)[\s=:.)–—-]*(?:\(([^()]*)\)$|([^]*))`,
  'i',
);
const STEPS_LAST = new RegExp(String.raw`^(\D+?)[\s=:(–—-]+${STEPS}\)?$`, 'i');
const STATES_SCALE =
  /^(?:(?:rating|scoring|grading|evaluation) (?:scale|key|guide|system)|scale|key|legend|ratings?)\s*(?:$|[:(–-]|of\b|\d)|^(?:scoring|scores?)(?::| \()\s*\d|^(?:please )?(?:rate|score|grade|circle|mark|evaluate|rank|use) (?!of).*\d|\bscale (?:of|from) \d|\d (?:point )?scale\b|\b[A-F] ?=.*\b[A-F] ?=/i;
const LOW_IS_BEST = /\b(1|low(er|est)?) (is|being|as|=) (the )?(best|better|highest)/i;

export const statesScale = (text: string): boolean => STATES_SCALE.test(text);

function band(from: string, to: string = from, text: string = ''): RubricBand {
  const ends = [from, to].map(parseDecimal);
  return { from: Math.min(...ends), to: Math.max(...ends), text: text.trim() };
}

/** The steps that a line describes with a sign, as "3 = Good", and the text before the first. */
export function bandsIn(text: string): { before: string; bands: RubricBand[] } {
  const found = [...text.matchAll(BAND_START)].slice(0, 2 * LIMITS.scaleSteps);
  // A key writes every step alike, so "3: wins a 1-on-1" is one step.
  const signOf = ([start]: RegExpMatchArray): string => /[=:(]\s*$/.exec(start)?.[0][0] ?? '-';
  const starts = found.filter((start) => signOf(start) === signOf(found[0]!));
  const bands = starts.map((start, index) => {
    const words = text.slice(start.index + start[0].length, starts[index + 1]?.index).trim();
    const end = /\($| (is|being|as) /.test(start[0])
      ? /[).,;].*| (and|&)$/
      : /[\s,;|/).…]*(?: to| and)?$/;
    return band(start[1]!, start[2], starts.length > 1 ? words.replace(end, '') : words);
  });
  return { before: text.slice(0, starts[0]?.index).trim(), bands };
}

/** The steps of a text that is known to name some: "3", "9–10", "1 Poor", "Good (3)". */
export function stepsIn(text: string): RubricBand[] {
  const { bands } = bandsIn(text);
  const [first, last] = [STEPS_FIRST.exec(text), STEPS_LAST.exec(text)];
  if (bands.length > 1) return bands;
  if (first) return [band(first[1]!, first[2], first[3] ?? first[4])];
  return last ? [band(last[2]!, last[3], last[1])] : bands;
}

/** For each text, its steps. Unless most are numbered, they count from 1 at the worst. */
export function numbered(texts: readonly string[]): RubricBand[][] {
  const stated = texts.map(stepsIn);
  if (stated.filter(([first]) => first).length * 2 > texts.length) return stated;
  const isBestFirst = (gradeOf(texts[0] ?? '') ?? NaN) > (gradeOf(texts.at(-1) ?? '') ?? NaN);
  const stepAt = (at: number): number => (isBestFirst ? texts.length - at : at + 1);
  return texts.map((text, at) => [{ from: stepAt(at), to: stepAt(at), text }]);
}

export const inOrder = (bands: readonly RubricBand[]): RubricBand[] =>
  [...bands].sort((a, b) => a.from - b.from || a.to - b.to);

export function scaleOfBands(bands: readonly RubricBand[]): Scale {
  const sorted = inOrder(bands);
  const [low = NaN, high = NaN] = [sorted[0]!, sorted.at(-1)!].map(({ text }) => gradeOf(text));
  const scale = scaleThrough(bands.flatMap(({ from, to }) => [from, to]));
  return { ...scale, ...(low > high && { lowIsBest: true }) };
}

/** Reads the lines of a key, or the headings of a rubric's columns. */
export function keyOf(texts: readonly string[]): ScaleKey {
  const all = texts.join('\n');
  const grades =
    asGrades(all.match(/\b[A-F](?= ?=)/g) ?? []) ??
    (/\d/.test(all) ? undefined : asGrades(listIn(all.replace(/^[^:]*:/, '')) ?? []));
  if (grades) return wordScale(grades);

  const ranges: Scale[] = [];
  const bands = texts.flatMap((text) => {
    const steps = statesScale(text) ? [] : stepsIn(text);
    if (steps[0]) return steps;
    const range = /\b(\d{1,3}) ?(?:[-–]|to|through) ?(\d{1,3})\b(?! ?=|: [^\d])/.exec(text);
    if (range) ranges.push(scaleThrough([Number(range[1]), Number(range[2])]));
    const { bands: inside } = bandsIn(range ? text.replace(range[0], '') : text);
    return inside.length > 1 ? inside : [];
  });
  if (!ranges[0] && !bands[0]) return {};
  const scale = { ...(bands[0] && scaleOfBands(bands)), ...ranges[0]! };
  if (LOW_IS_BEST.test(all)) scale.lowIsBest = true;
  const rubric = inOrder(bands.filter(({ text }) => text && bands.length > 1));
  // Longer texts, and bands of steps, cannot stand under chips.
  if (rubric.some(({ from, to, text }) => from < to || text.length > LIMITS.label))
    return { scale, rubric };
  const words = new Map(rubric.map(({ from, text }) => [from, { value: from, label: text }]));
  return { scale, ...(words.size > 0 && { stepLabels: [...words.values()] }) };
}
