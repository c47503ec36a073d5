import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useClient } from '@/context/session';
import type { LeagueRow } from '@/core/league/rows';
import { useAnswer } from '@/hooks/useAnswer';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useIsOffline } from '@/hooks/useStatus';
import { useShowList } from '../navigation/useShowList';

export function LeaveLeague({ league }: { league: LeagueRow }): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <LinkButton
        title="Leave league"
        icon="log-out"
        color="error"
        onPress={() => setIsAsking(true)}
      />
      {isAsking && <LeaveDialog league={league} onClose={() => setIsAsking(false)} />}
    </>
  );
}

function LeaveDialog({ league, onClose }: { league: LeagueRow; onClose(): void }): ReactElement {
  const client = useClient();
  const showList = useShowList();
  const isOffline = useIsOffline();
  // The server would refuse them afterwards.
  const hasWaiting = useAnswer(client, (me, id) => me.hasWaiting(id), league.id);
  const leaving = useMutation({
    mutationFn: () =>
      client.online(async (api) => {
        await api.leaveLeague(league.id);
        showList('Leagues', undefined);
      }),
    onSuccess: () => client.dismissGoneLeague(league.id),
  });
  const failure = useFailureMessage(leaving.error);

  return (
    <Dialog
      title="Leave league?"
      message={`${league.name} goes from your devices. Your ratings stay and count under your name. To come back, you need an invite code.`}
      confirmLabel="Leave"
      danger
      busy={leaving.isPending}
      confirmDisabled={hasWaiting}
      onConfirm={() => leaving.mutate()}
      onCancel={() => !leaving.isPending && onClose()}
    >
      <ErrorBox message={failure} />
      {hasWaiting && (
        <Notice icon="clock">
          {isOffline ? 'No connection.' : 'Your changes are still being sent.'} You can leave once
          this league’s waiting changes have gone.
        </Notice>
      )}
    </Dialog>
  );
}
