import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import { useRef, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Screen } from '@/components/ui/Screen';
import { validateWith } from '@/hooks/validateWith';
import { failureMessage } from '@/sync/api/failure';

interface Props<Fields> {
  header: ReactNode;
  schema: z.ZodType<Fields>;
  initialValues: Fields;
  /** The title of the button that sends the form. */
  action: string;
  send(fields: Fields): Promise<void>;
  /** The fields. The last one calls `submit` on Return. */
  children(submit: () => void, typed: Fields): ReactNode;
}

/** A signed-out screen: a form that needs the server, and says why it was not accepted. */
export function AuthForm<Fields extends FormikValues>({
  header,
  schema,
  initialValues,
  action,
  send,
  children,
}: Props<Fields>): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const call = useMutation({ mutationFn: send, onError: () => scroll.current?.scrollTo({ y: 0 }) });
  const form = useFormik({
    initialValues,
    validate: validateWith(schema),
    onSubmit: (values) => call.mutate(schema.parse(values)),
  });
  const submit = (): void => {
    if (!call.isPending) void form.submitForm();
  };

  return (
    <FormikProvider value={form}>
      <Screen
        header={header}
        scrollRef={scroll}
        footer={<Button title={action} busy={call.isPending} onPress={submit} />}
      >
        <ErrorBox message={call.error && failureMessage(call.error)} />
        {children(submit, form.values)}
      </Screen>
    </FormikProvider>
  );
}
