import { useState } from 'react';
import { sameItems } from '@/core/utils/lists';
import { compareBibs } from '@/core/scoring/athleteOrder';
import { useClientValue } from '@/hooks/useClientValue';
import type { Client } from '@/sync/client';
import type { LeagueView } from '@/sync/view/leagueView';

/** `client.leagues()` makes a new array each time, which would redraw the list on every tap. */
function steadyReader(): (client: Client) => readonly LeagueView[] {
  let kept: readonly LeagueView[] = [];
  let keptRows: unknown[] = [];
  return (client) => {
    const views = client.leagues();
    const rows = views.map((view) => view.league());
    if (!sameItems(rows, keptRows)) {
      const nameOf = (view: LeagueView): string => view.league()?.name ?? '';
      keptRows = rows;
      kept = views.sort((one, other) => compareBibs(nameOf(one), nameOf(other)));
    }
    return kept;
  };
}

/** My leagues, by name. */
export function useLeagues(): readonly LeagueView[] {
  const [read] = useState(steadyReader);
  return useClientValue(read);
}
