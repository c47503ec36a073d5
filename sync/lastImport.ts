import type { ImportRecord } from '@/core/roster/importChanges';
import type { Preferences } from './preferences';

/** What this device keeps of its last import into a league, to undo it. */
export interface LastImport extends ImportRecord {
  fileName: string;
  at: number;
}

export const lastImportPreference = (leagueId: string): string => `import/${leagueId}`;

/** Takes erased athletes' details, from before the import and after it, out of the record. */
export function forgetImported(
  preferences: Preferences,
  leagueId: string,
  isErased: (athleteId: string) => boolean,
): void {
  const name = lastImportPreference(leagueId);
  const last = preferences.get<LastImport>(name);
  if (!last) return;
  const addedIds = last.addedIds.filter((id) => !isErased(id));
  const restoredIds = (last.restoredIds ?? []).filter((id) => !isErased(id));
  const changed = last.changed.filter(({ id }) => !isErased(id));
  const isEmpty = addedIds.length + restoredIds.length + changed.length === 0;
  preferences.set(name, isEmpty ? undefined : { ...last, addedIds, restoredIds, changed });
}
