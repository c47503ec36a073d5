import { csvCells, csvFile, LINE_END, timeWriter } from '@/core/export/csv';
import type { Client } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { enteredText, placeOf, skillText } from './describe';

const HEADINGS = ['League', 'Tryout', 'Bib', 'Name', 'Skill', 'Entered', 'Time', 'Reason'];

export function notSavedCsv(client: Client, changes: readonly RefusedChange[]): string {
  const timeOf = timeWriter();
  const lines = changes.map((refused) => {
    const { change, label, problem } = refused;
    const [league, tryout] = placeOf(client, change);
    const what = [label.bib, label.name, skillText(refused), enteredText(refused)];
    const time = timeOf(Date.parse(change.payload.updatedAt));
    return csvCells([league, tryout, ...what, time, problem.message]) + LINE_END;
  });
  return csvFile(HEADINGS, lines);
}
