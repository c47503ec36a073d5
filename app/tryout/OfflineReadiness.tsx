import { useSyncExternalStore, type ReactElement } from 'react';
import { Notice } from '@/components/ui/Notice';
import { isShellCached, watchShell } from '@/device/offlineShell';
import { useClientValue } from '@/hooks/useClientValue';
import type { Client } from '@/sync/client';

function obstacleOf(client: Client, leagueId: string, hasShell: boolean): string | undefined {
  const { isWriteFailing, hasCaughtUp, connection } = client.status();
  if (isWriteFailing) return 'this device cannot store ratings. Free some space.';
  if (!client.isSavedForOffline(leagueId)) return 'the league is not stored on this device yet.';
  if (!hasCaughtUp && connection !== 'offline') return 'checking for changes.';
  if (!hasShell) return 'this browser has not stored the app, so a reload would need signal.';
  return undefined;
}

/** One line on whether this device could score the whole tryout with no signal. */
export function OfflineReadiness(props: { leagueId: string; isDraft: boolean }): ReactElement {
  const hasShell = useSyncExternalStore(watchShell, isShellCached);
  const obstacle = useClientValue((client) => obstacleOf(client, props.leagueId, hasShell));
  if (props.isDraft) {
    return (
      <Notice tone="warning">
        Nobody can score a draft. It must be opened while coaches have signal.
      </Notice>
    );
  }
  return (
    <Notice plain={!obstacle} tone={obstacle ? 'warning' : 'success'}>
      {obstacle ? `Not ready for offline: ${obstacle}` : 'Ready to go offline'}
    </Notice>
  );
}
