import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { suggestMapping } from '@/core/roster/mapping';
import { planImport } from '@/core/roster/plan';
import { readRoster } from '@/core/roster/readRoster';
import { readTable } from '@/core/roster/table';
import { checkRosterSize } from '@/core/roster/text';

/** What importing the file into an empty league would give, as JSON. */
function report(file: string): string {
  checkRosterSize(statSync(file).size);
  const table = readTable(readFileSync(file));
  const { added, leftOut } = planImport(readRoster(table, suggestMapping(table)), []);
  return JSON.stringify(
    {
      athletes: added.map(({ athlete }) => athlete),
      skipped: leftOut.map(({ line, row, name, reason }) => ({ line, row, name, reason })),
    },
    (_, value: unknown) => value ?? undefined,
    2,
  );
}

export default function roster(): void {
  const [file, ...others] = process.argv.slice(2);
  if (!file || others.length > 0) throw new Error('Usage: npm run -s roster -- FILE');
  // npm runs scripts in the project's root; INIT_CWD is where it was called.
  console.log(report(resolve(process.env.INIT_CWD ?? '.', file)));
}
