import { suggestMapping } from '@/core/roster/mapping';
import { planImport } from '@/core/roster/plan';
import { readTable } from '@/core/roster/table';

export const tableOf = (...lines) => readTable(new TextEncoder().encode(lines.join('\n')));

/** Imports with the suggested mapping. */
export const planOf = (table, inLeague = []) => planImport(table, suggestMapping(table), inLeague);
