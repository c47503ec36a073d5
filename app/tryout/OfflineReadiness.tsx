import { useSyncExternalStore, type ReactElement, type ReactNode } from 'react';
import { useClient } from '@/context/session';
import { isStorageLasting } from '@/device/install';
import { isShellCached, watchShell } from '@/device/offlineShell';
import { useAnswer } from '@/hooks/useAnswer';
import { useIsOffline } from '@/hooks/useStatus';
import type { Client } from '@/sync/client';
import { StatusLine } from '@/components/ui/StatusLine';

function obstacleOf(client: Client, leagueId: string, hasShell: boolean): string | undefined {
  const { writeFailure, hasCaughtUp, connection, mismatch } = client.status();
  if (writeFailure === 'full') return 'this device is full. Free some space.';
  if (writeFailure) return 'this device’s storage is not working.';
  if (!client.isSavedForOffline(leagueId)) return 'the league is not stored on this device yet.';
  if (mismatch) return 'the app and the server are of different versions.';
  if (!hasCaughtUp && connection !== 'offline') return 'checking for changes.';
  if (!hasShell) return 'this browser has not stored the app yet, so a reload would need signal.';
  return undefined;
}

interface Props {
  leagueId: string;
  action: ReactNode;
}

/** One line on whether this device could score the whole tryout with no signal, until it is doing so. */
export function OfflineReadiness({ leagueId, action }: Props): ReactElement | null {
  const hasShell = useSyncExternalStore(watchShell, isShellCached);
  const obstacle = useAnswer(useClient(), (client) => obstacleOf(client, leagueId, hasShell));
  const isOffline = useIsOffline();
  if (isOffline && !obstacle) return null;
  const promise = isStorageLasting() ? 'Ready to go offline' : 'Works offline. Keep this tab open.';
  return (
    <StatusLine tone={obstacle ? 'warning' : 'success'} action={!isOffline && action}>
      {obstacle ? `Not ready for offline: ${obstacle}` : promise}
    </StatusLine>
  );
}
