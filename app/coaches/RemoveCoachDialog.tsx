import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { Choice } from '@/components/ui/Choice';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { showElapsed } from '@/core/text/dates';
import type { MemberRow } from '@/core/league/rows';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import type { LeagueView } from '@/sync/view/leagueView';
import { useInvites } from './Invites';

interface Props {
  view: LeagueView;
  member: MemberRow;
  email: string | undefined;
  onClose: () => void;
}

export function RemoveCoachDialog({ view, member, email, onClose }: Props): ReactElement {
  const client = useClient();
  const toast = useToast();
  const invites = useInvites(view.id);
  const [revokes, setRevokes] = useState(true);
  const queries = useQueryClient();
  // As the dialog opened, if it was known: the choice must stay while the codes go.
  const [codeCount] = useState(invites.data?.length);
  const { userId, displayName } = member;
  const removal = useMutation({
    mutationFn: () =>
      client.online(async (api) => {
        const codes = revokes && codeCount !== 0 ? await api.listInvites(view.id) : [];
        const queryKey = ['invites', view.id];
        for (const [at, { code }] of codes.entries()) {
          // Off the screen first, since no answer may come. A list on its way would bring it back.
          await queries.cancelQueries({ queryKey });
          queries.setQueryData(queryKey, codes.slice(at + 1));
          await api.revokeInvite(view.id, code);
        }
        await api.removeMember(view.id, userId);
      }),
    onSettled: () => void invites.refetch(),
    onSuccess() {
      onClose();
      toast(`${displayName} removed`, 'success');
    },
  });
  const failure = useFailureMessage(removal.error);
  const syncedAt = view.syncedAt[userId];
  const lastSync = syncedAt
    ? `They last synced ${showElapsed(syncedAt, client.now())}.`
    : 'They have not synced yet.';

  return (
    <Dialog
      title="Remove coach?"
      message={`${displayName}${email ? ` (${email})` : ''} loses access to this league. ${lastSync} Their ratings stay and count under their name, but any still waiting on their device are refused.\n\nTo invite them back, generate a new code.`}
      confirmLabel="Remove"
      danger
      busy={removal.isPending}
      onConfirm={() => removal.mutate()}
      onCancel={() => !removal.isPending && onClose()}
    >
      {codeCount !== 0 && (
        <Choice
          kind="checkbox"
          title={`Revoke the invite ${codeCount === 1 ? 'code' : 'codes'} too`}
          description="Otherwise they could join again with a new account."
          checked={revokes}
          onPress={() => setRevokes(!revokes)}
        />
      )}
      <ErrorBox message={failure} />
    </Dialog>
  );
}
