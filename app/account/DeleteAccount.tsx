import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { useClient, useSessionKeeper } from '@/context/session';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { useStatus } from '@/hooks/useStatus';
import { guardTouches } from '@/hooks/useTouchGuard';
import { NoConnection } from '@/sync/api/api';
import { deletionWarning } from './warnings';

export function DeleteAccount(): ReactElement {
  const client = useClient();
  const keeper = useSessionKeeper();
  const unsent = useStatus('waiting') + useStatus('notSaved');
  // Asked of the server each time: a league made on another device would go too. Waiting changes go first.
  const owned = useMutation({
    mutationFn: async () => {
      const { leagues } = await client.online((api) => api.listLeagues());
      return leagues.filter(({ role }) => role === 'owner').map(({ name }) => name);
    },
  });
  const deletion = useMutation({ mutationFn: () => keeper.deleteAccount() });
  const listFailure = useFailureMessage(owned.error);
  const failure = useFailureMessage(deletion.error);

  function cancel(): void {
    if (deletion.isPending) return;
    owned.reset();
    deletion.reset();
  }

  return (
    <>
      <ErrorBox message={listFailure} />
      <LinkButton
        title="Delete account"
        icon="trash-2"
        color="error"
        disabled={owned.isPending}
        onPress={() => {
          // The dialog follows the server's answer, so its own guard may come too late.
          guardTouches();
          owned.mutate();
        }}
      />
      {owned.data && (
        <Dialog
          title="Delete account?"
          message={deletionWarning(owned.data, unsent)}
          confirmLabel="Delete account"
          danger
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={cancel}
        >
          <ErrorBox message={failure} />
          {!!failure && deletion.error instanceof NoConnection && (
            <Text variant="small">
              If the deletion got through, the app will say so when the signal returns.
            </Text>
          )}
        </Dialog>
      )}
    </>
  );
}
