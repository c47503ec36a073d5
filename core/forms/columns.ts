import { parseDecimal } from '../editing/decimal';
import { fold } from '../text/fold';
import type { RubricBand } from '../skills/skill';

/** Each column's heading in a shared form, and the other headings that leagues give it. */
const COLUMNS = {
  event: ['Event', /^(skill )?(event|categor(y|ie)|station|section|area|group|domain|heading)s?$/],
  skill: [
    'Skill',
    /^(sub ?)?(skill|criteri(a|on)|item|test|attribute|element|metric|trait|competency|subcategory)s?$/,
  ],
  kind: ['Scored as', /^(type|kind|scoring|format|how scored)$/],
  weight: ['Weight', /^(weight(s|ing)?|wt|multiplier|factor|importance|share)$/],
  guidance: [
    'What to look for',
    /^(descriptions?|guidance|look fors?|details?|definition|notes?|cues|(coaching|key) points)$/,
  ],
  optional: ['Optional event', /^optional$/],
  range: ['Scale', /^((rating|score) )?(scale|range)$/],
  min: ['Min', /^min(imum)?( score| points)?$/],
  max: [
    'Max',
    /^(max(imum)?( score| points| pts)?|(possible |total )?(points|pts)( possible| available)?|out of|possible)$/,
  ],
  step: ['Step', /^increment$/],
  lowIsBest: ['Lowest is best', /^low(er)? is (best|better)$/],
  stepLabels: ['Words', /^labels$/],
  wordsOnChips: ['Words on chips'],
  lowLabel: ['Low label'],
  highLabel: ['High label'],
  total: ['Points sheet'],
  unit: ['Unit', /^units$/],
  attempts: ['Attempts', /^(tries|trials)$/],
  take: ['Attempt that counts'],
  worst: ['Worst'],
  best: ['Best'],
  choices: ['Choices', /^options$/],
  /** Left blank for the coach, or only numbering the rows. */
  unused: ['Score', /^(#|no|ratings?|scores|result|mark|comments?|total)$/],
} satisfies Record<string, [string, RegExp?]>;

export type Column = keyof typeof COLUMNS;

export const ALL_COLUMNS = Object.keys(COLUMNS) as Column[];

/** What a shared form writes under "Scored as" in the row that holds the tryout's own scale. */
export const TRYOUT_SCALE = 'tryout scale';

export function headingOf(column: Column): string {
  return COLUMNS[column][0];
}

export function columnOf(heading: string): Column | undefined {
  if (heading.length > 40) return undefined;
  const words = fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/\(.*\)|[_:.*%-]/g, ' '));
  const name = words.replace(/ name$/, '');
  return ALL_COLUMNS.find((column) => {
    const [own, others]: [string, RegExp?] = COLUMNS[column];
    return name === own.toLowerCase() || others?.test(name);
  });
}

const STEPS = String.raw`(\d{1,3}(?:[.,][05])?)(?: ?(?:[-–]|to) ?(\d{1,3}(?:[.,]5)?))?(?: ?(?:points?|pts?))?`;
const STEPS_FIRST = new RegExp(
  String.raw`^(?:(?:level|score|rating) )?${STEPS}(?:[\s=:.(–—-]+(.*?)\)?)?$`,
  'i',
);
const STEPS_LAST = new RegExp(String.raw`^(\D+?)[\s=:(–—-]+${STEPS}\)?$`, 'i');

/** The steps that a rubric's column describes, and their word: "3", "9–10", "1 - Poor", "Good (3)". */
export function bandOf(heading: string): RubricBand | undefined {
  const line = heading.replace(/\s+/g, ' ');
  const last = STEPS_LAST.exec(line);
  const [from, to = from, text = ''] =
    STEPS_FIRST.exec(line)?.slice(1) ?? (last ? [last[2], last[3], last[1]] : []);
  if (!from || !to) return undefined;
  const ends = [from, to].map(parseDecimal);
  return { from: Math.min(...ends), to: Math.max(...ends), text };
}
