import { csvCells, csvFile, LINE_END, timeWriter } from '@/core/export/csv';
import type { Client } from '@/sync/client';
import type { RefusedChange } from '@/sync/queue/queuedChange';
import { enteredText, skillText } from './describe';
import { placeOf } from './place';

const HEADINGS = ['League', 'Tryout', 'Bib', 'Name', 'Skill', 'Entered', 'Time', 'Reason'];

export function notSavedCsv(client: Client, entries: readonly RefusedChange[]): string {
  const timeOf = timeWriter();
  const lines = entries.map((entry) => {
    const { change, label, problem } = entry;
    const [league, tryout] = placeOf(client, change);
    const what = [label.bib, label.name, skillText(entry), enteredText(entry)];
    const time = timeOf(Date.parse(change.payload.updatedAt));
    return csvCells([league, tryout, ...what, time, problem.message]) + LINE_END;
  });
  return csvFile(HEADINGS, lines);
}
