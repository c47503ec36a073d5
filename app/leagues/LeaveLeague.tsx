import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { LinkButton } from '@/components/ui/LinkButton';
import { useClient } from '@/context/session';
import { Refusal } from '@/core/protocol/errors';
import type { LeagueRow } from '@/core/league/rows';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { unlessDone } from '@/sync/api/failure';
import { useShowList } from '../navigation/useShowList';

export function LeaveLeague({ league }: { league: LeagueRow }): ReactElement {
  const client = useClient();
  const showList = useShowList();
  const [isAsking, setIsAsking] = useState(false);
  const leaving = useMutation({
    mutationFn: () =>
      client.online(async (api) => {
        // The server would refuse them afterwards.
        if (client.status().waiting > 0)
          throw new Refusal(
            'invalid',
            'Your changes are still being sent. Leave once they have gone.',
          );
        await api.leaveLeague(league.id).catch(unlessDone('not_member'));
        showList('Leagues', undefined);
      }),
    onSuccess: () => client.dismissGoneLeague(league.id),
  });
  const failure = useFailureMessage(leaving.error);

  return (
    <>
      <LinkButton
        title="Leave league"
        icon="log-out"
        color="error"
        onPress={() => setIsAsking(true)}
      />
      <Dialog
        visible={isAsking}
        title="Leave league?"
        message={`${league.name} goes from your devices. Your ratings stay and count under your name. To come back, you need an invite code.`}
        confirmLabel="Leave"
        danger
        busy={leaving.isPending}
        onConfirm={() => leaving.mutate()}
        onCancel={() => !leaving.isPending && setIsAsking(false)}
      >
        <ErrorBox message={failure} />
      </Dialog>
    </>
  );
}
