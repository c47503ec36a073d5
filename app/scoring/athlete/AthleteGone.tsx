import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useClient } from '@/context/session';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import type { Client } from '@/sync/client';
import type { ScoringStore } from '../store/store';

/** If a closed tryout refused this walk-up: how many ratings it refused with them. */
function refusedWith(client: Client, athleteId?: string): number | undefined {
  const late = client.notSaved().filter(({ problem }) => problem.code === 'tryout_closed');
  const changes = late.map(({ change }) => change);
  if (!changes.some((one) => one.entity === 'walkUp' && one.payload.id === athleteId)) return;
  return changes.filter((one) => one.entity === 'rating' && one.payload.athleteId === athleteId)
    .length;
}

/** Why whoever was up is no longer on the list. */
export function AthleteGone({ scoring }: { scoring: ScoringStore }): ReactElement {
  const athleteId = useAnswer(scoring, (now) => now.choices.athleteId);
  const refused = useAnswer(useClient(), refusedWith, athleteId);
  return refused === undefined ? (
    <EmptyState
      icon="user-x"
      title="Athlete removed"
      message="Go on to the next one, or jump to a bib."
    />
  ) : (
    <EmptyState
      icon="lock"
      title="Added after the closing"
      message={`The tryout had closed before you added this walk-up. They wait in Not saved with ${countOf(refused, 'rating')}, and are sent by themselves if it is reopened.`}
    />
  );
}
