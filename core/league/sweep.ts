import { splitSheetKey } from './keys';
import type { DeletedRow, SheetRow } from './rows';
import type { LeagueState } from './state';

function withoutSlots(sheet: SheetRow, slots: ReadonlySet<number>): SheetRow {
  const origins = Object.entries(sheet.origins ?? {}).filter(([slot]) => !slots.has(Number(slot)));
  return {
    ...sheet,
    marks: sheet.marks.filter(([slot]) => !slots.has(slot)),
    origins: sheet.origins && Object.fromEntries(origins),
  };
}

/**
 * Readers already ignore the ratings of what is deleted; this erases them. It strips deleted skills
 * from the sheets, and returns the ids of deleted athletes' and tryouts' sheets, to be dropped.
 */
export function sweep(state: LeagueState, deleted: readonly DeletedRow[]): string[] {
  if (deleted.length === 0) return [];
  const deletedIds = new Set(deleted.map((row) => row.id));
  const deletedSlots = new Map<string, Set<number>>();
  for (const { marks } of deleted) {
    if (!marks) continue;
    const slots = deletedSlots.get(marks.tryoutId) ?? new Set();
    deletedSlots.set(marks.tryoutId, slots.add(marks.slot));
  }

  const orphans: string[] = [];
  for (const sheet of state.all('sheet')) {
    const [tryoutId, athleteId] = splitSheetKey(sheet.id);
    const slots = deletedSlots.get(tryoutId);
    if (deletedIds.has(tryoutId) || deletedIds.has(athleteId)) {
      orphans.push(sheet.id);
      state.forget(sheet.id);
    } else if (slots && sheet.marks.some(([slot]) => slots.has(slot))) {
      state.put(withoutSlots(sheet, slots));
    }
  }
  return orphans;
}
