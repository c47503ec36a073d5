import { resultsCsv } from '@/core/export/results';
import type { LeagueView } from '@/sync/view/leagueView';

/** The file that Export gives on this device. */
export function draftSheet(view: LeagueView, tryoutId: string) {
  const job = resultsCsv(view.state, view.setup(tryoutId)!, 'draft');
  for (;;) {
    const step = job.next();
    if (step.done) return step.value;
  }
}
