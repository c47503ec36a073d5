import type { Job } from '@/core/utils/job';
import { importChanges } from '@/core/roster/importChanges';
import { isEmpty, type ImportPlan } from '@/core/roster/plan';
import type { Client } from '@/sync/client';
import { lastImportPreference, type LastImport } from '@/sync/lastImport';

const SLICE = 500;

/** Queues the plan. Cut off, it can be undone, or run again: what it had done is then unchanged. */
export function* runImport(
  client: Client,
  leagueId: string,
  plan: ImportPlan,
  fileName: string,
  newHeadings?: string[],
): Job<void> {
  const { changes, record } = importChanges(plan, leagueId, () => client.newId());
  const last: LastImport = { ...record, newHeadings, fileName, at: client.now() };
  // A file that changes nothing must not cost the undo of the one before.
  if (!isEmpty(plan)) client.preferences.set(lastImportPreference(leagueId), last);
  const action = client.newId();
  for (let done = 0; done < changes.length; done += SLICE) {
    yield { done, total: changes.length };
    client.submit(leagueId, changes.slice(done, done + SLICE), action);
  }
}
