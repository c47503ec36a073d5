import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { FormField } from '@/components/ui/FormField';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Notice } from '@/components/ui/Notice';
import { useSessionKeeper } from '@/context/session';
import { forgotFields, resetFields } from '@/core/accounts/account';
import { AuthForm } from './AuthForm';
import { carriedEmail, EmailField, PasswordField } from './fields';

type Step = 'ask' | 'sent' | 'haveCode';

export function ResetPasswordScreen(): ReactElement {
  const navigation = useNavigation();
  const keeper = useSessionKeeper();
  const [{ email, step }, setRequest] = useState({ email: carriedEmail(), step: 'ask' as Step });
  const password = useRef<TextInput>(null);
  const header = (
    <Header
      size="tall"
      title="Reset password"
      subtitle={step !== 'ask' ? 'Type the code and a new password.' : 'Get a code by email.'}
      word="Reset"
      onBack={() => navigation.goBack()}
    />
  );

  if (step === 'ask') {
    return (
      <AuthForm
        key="ask"
        header={header}
        schema={forgotFields}
        initialValues={{ email }}
        action="Send code"
        send={async (fields) => {
          await keeper.env.api.forgotPassword(fields.email);
          setRequest({ email: fields.email, step: 'sent' });
        }}
      >
        {(submit, typed) => (
          <>
            <EmailField enterKeyHint="send" onSubmitEditing={submit} />
            <LinkButton
              title="I have a code"
              onPress={() => setRequest({ email: typed.email, step: 'haveCode' })}
            />
          </>
        )}
      </AuthForm>
    );
  }

  return (
    <AuthForm
      key="reset"
      header={header}
      schema={resetFields}
      initialValues={{ email, code: '', password: '' }}
      action="Reset password"
      send={async (fields) => keeper.enter(await keeper.env.api.resetPassword(fields))}
    >
      {(submit, typed) => (
        <>
          {step === 'sent' ? (
            <Notice icon="mail">
              If {email} has an account, a code is on its way there. If no mail comes in a few
              minutes, check the address and your spam folder, then ask whoever hosts the app for
              your league.
            </Notice>
          ) : (
            <EmailField />
          )}
          <FormField
            name="code"
            label="Code"
            autoComplete="one-time-code"
            autoCapitalize="characters"
            autoCorrect={false}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => password.current?.focus()}
          />
          <PasswordField isNew label="New password" ref={password} onSubmitEditing={submit} />
          <LinkButton
            title="Ask for another code"
            onPress={() => setRequest({ email: typed.email, step: 'ask' })}
          />
        </>
      )}
    </AuthForm>
  );
}
