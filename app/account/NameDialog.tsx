import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { Dialog } from '@/components/ui/Dialog';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { useClient } from '@/context/session';
import { nameFields } from '@/core/accounts/account';
import { useFailureMessage } from '@/hooks/useFailureMessage';
import { validateWith } from '@/hooks/validateWith';
import { NameField } from '../auth/fields';

export function NameDialog({ name, onClose }: { name: string; onClose: () => void }): ReactElement {
  const client = useClient();
  const saving = useMutation({ mutationFn: (typed: string) => client.rename(typed).then(onClose) });
  const failure = useFailureMessage(saving.error);
  const form = useFormik({
    initialValues: { displayName: name },
    validate: validateWith(nameFields),
    onSubmit: ({ displayName }) => saving.mutate(displayName),
  });

  return (
    <Dialog
      title="Your name"
      confirmLabel="Save"
      busy={saving.isPending}
      onConfirm={form.submitForm}
      onCancel={onClose}
    >
      <ErrorBox message={failure} />
      <FormikProvider value={form}>
        <NameField onSubmitEditing={form.submitForm} />
      </FormikProvider>
    </Dialog>
  );
}
