import type { ReactElement } from 'react';
import { useSyncedNow } from '@/components/CoachSyncList';
import { Loading } from '@/components/ui/Loading';
import { Notice } from '@/components/ui/Notice';
import { useClient } from '@/context/session';
import { showElapsed } from '@/core/text/dates';
import { useAnswer } from '@/hooks/useAnswer';
import { useStatus } from '@/hooks/useStatus';
import type { LeagueView } from '@/sync/view/leagueView';
import type { Lack } from './useResults';

const WHY = {
  absent: 'No ranks yet: some ratings are not on this device. They are fetched when it has signal.',
  arriving: 'No ranks yet: the rest of the ratings have to arrive first, which needs signal.',
  private: 'No ranks: scoring is private, so only the owner sees everyone’s ratings.',
};

/** In place of ranks and averages. */
export function NoRanks({ lack }: { lack: Lack }): ReactElement {
  return lack === 'loading' ? <Loading /> : <Notice tone="warning">{WHY[lack]}</Notice>;
}

/** A device that has caught up falls behind for a moment with each piece of news. */
const A_MOMENT_MS = 60_000;

/** Says how old the other coaches' ratings are, unless this device is known to be up to date. */
export function RatingsAge({ view }: { view: LeagueView }): ReactElement | null {
  const myId = useClient().user.id;
  const hasCaughtUp = useStatus('hasCaughtUp');
  const now = useSyncedNow();
  const pulledAt = useAnswer(view, () =>
    view.copy.isUpToDate ? undefined : (view.syncedAt[myId] ?? 0),
  );
  if (pulledAt === undefined || (hasCaughtUp && now - pulledAt < A_MOMENT_MS)) return null;
  const age = now - pulledAt < A_MOMENT_MS ? 'under a minute ago' : showElapsed(pulledAt, now);
  return (
    <Notice plain tone="warning" icon="clock">
      This device is not up to date. Other coaches’ ratings are from {pulledAt ? age : 'earlier'}.
    </Notice>
  );
}
