import type { ScaleKey } from './scaleKey';

/** Words that forms grade with, from worst to best. */
const GRADES = [
  /^(no$|fail|not yet|poor|weak|low|worst|never|begin|novice|emerging|unsatisf|does not)/i,
  /^(needs|below|fair|developing|approaching|basic|rarely|sometimes)/i,
  /^(average|ok|satisf|adequate|medium|intermediate|meets|competent)/i,
  /^(good|above|proficient|strong|often|usually|very good|great)/i,
  /^(yes$|pass$|high|best|top$|always|advanced|exceeds|excellent|outstanding|elite|exce?[mp]|superior)/i,
];

/** Higher for a better grade, and `undefined` for a word that is not one. */
export function gradeOf(word: string): number | undefined {
  if (/^[A-F]$/.test(word)) return -word.charCodeAt(0);
  const grade = GRADES.findIndex((pattern) => pattern.test(word));
  return grade < 0 ? undefined : grade;
}

/** The words from worst to best, if they are grades. */
export function asGrades(words: readonly string[]): string[] | undefined {
  const grades = words.map(gradeOf);
  if (grades.includes(undefined) || grades[0] === grades.at(-1)) return undefined;
  return grades[0]! < grades.at(-1)! ? [...words] : [...words].reverse();
}

/** A scale with one of `grades` on each chip. Of two, the worse is worth nothing. */
export function wordScale(grades: readonly string[]): Required<Omit<ScaleKey, 'rubric'>> {
  const min = grades.length === 2 ? 0 : 1;
  return {
    scale: { min, max: min + grades.length - 1, step: 1 },
    stepLabels: grades.map((label, index) => ({ value: min + index, label })),
    wordsOnChips: true,
  };
}
