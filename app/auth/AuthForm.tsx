import { useMutation } from '@tanstack/react-query';
import { FormikProvider, useFormik, type FormikValues } from 'formik';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import type { z } from 'zod';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { useSessionKeeper } from '@/context/session';
import { validateWith } from '@/hooks/validateWith';
import { NoConnection } from '@/sync/api/api';
import { failureMessage } from '@/sync/api/failure';

const PING_EVERY_MS = 3000;

/** Whether the call got no answer, and the server has been reached since. */
function useIsBackAfter(error: Error | null): boolean {
  const { api } = useSessionKeeper().env;
  const [over, setOver] = useState<Error>();
  useEffect(() => {
    if (!(error instanceof NoConnection) || error === over) return;
    const ping = (): Promise<void> => api.ping().then(() => setOver(error));
    const timer = setInterval(() => ping().catch(() => undefined), PING_EVERY_MS);
    return () => clearInterval(timer);
  }, [api, error, over]);
  return error === over;
}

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
  const isBack = useIsBackAfter(call.error);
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
        {isBack ? (
          <Notice icon="wifi">The connection is back. Try again.</Notice>
        ) : (
          <ErrorBox message={call.error && failureMessage(call.error)} />
        )}
        {children(submit, form.values)}
      </Screen>
    </FormikProvider>
  );
}
