import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { LinkButton } from '@/components/ui/LinkButton';
import { useClient, useSessionKeeper } from '@/context/session';
import { useToast } from '@/context/toasts';
import { failureMessage } from '@/sync/api/failure';
import { deletionWarning } from './warnings';

export function DeleteAccount(): ReactElement {
  const client = useClient();
  const keeper = useSessionKeeper();
  const toast = useToast();
  // Asked of the server each time: a league made on another device would go too.
  const owned = useMutation({
    mutationFn: async () => {
      const { leagues } = await client.online((api) => api.listLeagues());
      return leagues.filter(({ role }) => role === 'owner').map(({ name }) => name);
    },
  });
  const deletion = useMutation({
    mutationFn: () => keeper.deleteAccount(),
    onSuccess: () => toast('Your account has been deleted.'),
  });

  function cancel(): void {
    if (deletion.isPending) return;
    owned.reset();
    deletion.reset();
  }

  return (
    <>
      <ErrorBox message={owned.error && failureMessage(owned.error)} />
      <LinkButton
        title="Delete account"
        icon="trash-2"
        color="error"
        disabled={owned.isPending}
        onPress={() => owned.mutate()}
      />
      {owned.data && (
        <Dialog
          title="Delete account?"
          message={deletionWarning(owned.data)}
          confirmLabel="Delete account"
          danger
          busy={deletion.isPending}
          onConfirm={() => deletion.mutate()}
          onCancel={cancel}
        >
          <ErrorBox message={deletion.error && failureMessage(deletion.error)} />
        </Dialog>
      )}
    </>
  );
}
