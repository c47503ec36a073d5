import type { RubricBand } from '../skills/skill';
import { bandOf, columnOf, type Column } from './columns';
import { asGrades, wordScale } from './grades';
import type { ScaleKey } from './scaleKey';

/** What each cell of a row heads, if the row is a header. */
export function headerColumns(cells: readonly string[]): (Column | undefined)[] | undefined {
  const columns = cells.map(columnOf);
  const loose = cells.findIndex((cell) => /^(name|drill|activity|exercise)$/i.test(cell));
  const hasSteps = cells.filter((cell) => /^\d/.test(cell) && bandOf(cell)).length > 2;
  const [first, second] = [columns.indexOf('skill'), columns.lastIndexOf('skill')];
  // Beside "Skill", "Criteria" describes it.
  if (second > first) {
    if (/^sub/i.test(cells[second]!)) columns[first] = 'event';
    else columns[second] = 'guidance';
  }
  if (loose >= 0 && first >= 0 !== columns.includes('event')) {
    columns[loose] = first >= 0 ? 'event' : 'skill';
  } else if (first < 0 && columns.includes('event')) columns[columns.indexOf('event')] = 'skill';
  else if (first < 0 && cells[0] === '' && (hasSteps || asGrades(cells.slice(1))))
    columns[0] = 'skill';

  const known = cells.filter((cell, index) => columns[index] ?? bandOf(cell));
  const isHeader = known.length > 1 || asGrades(cells.slice(1));
  return columns.includes('skill') && isHeader && !/^\d+[.)]$/.test(cells[0]!)
    ? columns
    : undefined;
}

/** The columns that stand for steps of the scale, and what they say about it. */
export function stepColumns(headings: readonly string[]): {
  bands: (RubricBand | undefined)[];
  key: ScaleKey;
} {
  const grades = asGrades(headings.filter(Boolean));
  const numbered = headings.map(bandOf);
  if (numbered.some(Boolean) || !grades) {
    const bands = numbered.filter((band) => band !== undefined);
    return { bands: numbered, key: bands.length > 1 ? { bands } : {} };
  }
  const key = wordScale(grades);
  const bands = headings.map((text) => {
    const step = key.stepLabels.find(({ label }) => label === text);
    return step && { from: step.value, to: step.value, text };
  });
  return { bands, key };
}
