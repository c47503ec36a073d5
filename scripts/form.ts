import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { formProblem } from '@/core/editing/forms';
import type { Form } from '@/core/forms/form';
import { checkFormSize, readFormFile } from '@/core/forms/readForm';
import { DEFAULT_SCALE, scaleValues } from '@/core/skills/scale';

/** The events and skills as JSON. `rubric` counts the steps that have a text. */
export function formSummary({ events, scale: shared = DEFAULT_SCALE }: Form): string {
  const isWeighted = events.some(({ skills }) => skills.some(({ weight }) => weight !== 1));
  const summary = events.map((event) => ({
    ...event,
    skills: event.skills.map(({ name, weight, kind, scale, rubric, measure, choices }) => ({
      name,
      weight: isWeighted ? weight : undefined,
      // Points of more steps than chips can hold are a measure with no unit.
      max: scale?.max ?? (measure?.unit ? undefined : measure?.best),
      rubric:
        rubric &&
        scaleValues(scale ?? shared).filter((step) =>
          rubric.some(({ from, to }) => from <= step && step <= to),
        ).length,
      kind,
      measure,
      choices: choices?.map(({ label }) => label),
    })),
  }));
  return JSON.stringify({ events: summary }, null, 2);
}

export default function form(): void {
  const [file, ...others] = process.argv.slice(2);
  if (!file || others.length > 0) throw new Error('Usage: npm run -s form -- FILE');
  // npm runs scripts in the project's root; INIT_CWD is where it was called.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  checkFormSize(statSync(path).size);
  const { form: read, lines, warnings } = readFormFile(readFileSync(path));
  const problem = formProblem(read);
  if (problem) throw new Error(problem);
  console.log(formSummary(read));
  for (const { line, leftOut } of lines) {
    if (leftOut[0]) console.error(`Line ${line}, left out: ${leftOut.join(' ')}`);
  }
  for (const warning of warnings) console.error(warning);
}
