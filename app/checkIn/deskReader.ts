import type { Clash } from '@/core/checkIn/clashes';
import { Desk } from '@/core/checkIn/desk';
import { splitEvaluationKey } from '@/core/league/keys';
import type { ListedAthlete } from '@/core/reading/athletes';
import { survivorOf } from '@/core/reading/children';
import { byName } from '@/core/scoring/athleteOrder';
import type { LeagueView } from '@/sync/view/leagueView';

export interface DeskReading {
  /** Mutable: ask it in an event handler. */
  desk: Desk;
  /** By name. A check-in leaves this list alone, so read an athlete's bib from the view. */
  athletes: readonly ListedAthlete[];
  here: number;
  absent: number;
  clashes: readonly Clash[];
}

/** A reader for `useViewValue`. After a check-in it looks at that athlete alone. */
export function deskReader(view: LeagueView, tryoutId: string): () => DeskReading {
  const readingOf = (desk: Desk, athletes: readonly ListedAthlete[]): DeskReading => ({
    desk,
    athletes,
    ...desk.counts,
    clashes: desk.clashes(),
  });

  function readAll(): DeskReading {
    const athletes = [...view.athletesIn(tryoutId)].sort(byName);
    return readingOf(new Desk(view.state, athletes), athletes);
  }

  function readChanged(before: DeskReading, rowIds: readonly string[]): DeskReading {
    const { desk, athletes } = before;
    let hasChanged = false;
    for (const [, athleteId] of rowIds.map(splitEvaluationKey)) {
      const id = survivorOf(view.state, athleteId)?.id ?? athleteId;
      const [was, now] = [desk.athlete(id), view.athleteIn(tryoutId, id)];
      if (was === now) continue;
      if (!was || !now) return readAll();
      desk.update(view.state, now);
      hasChanged = true;
    }
    return hasChanged ? readingOf(desk, athletes) : before;
  }

  let [revision, reading] = [view.revision, readAll()];
  return () => {
    if (view.revision === revision) return reading;
    const rowIds = view.revision === revision + 1 && view.changedEvaluations;
    [revision, reading] = [view.revision, rowIds ? readChanged(reading, rowIds) : readAll()];
    return reading;
  };
}
