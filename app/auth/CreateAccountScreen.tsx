import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { InstallAdvice } from '@/components/InstallAdvice';
import { PrivacyLink } from '@/components/PrivacyLink';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { useSessionKeeper } from '@/context/session';
import { signUpFields } from '@/core/accounts/account';
import { AuthForm } from './AuthForm';
import { carriedEmail, EmailField, inviteLine, NameField, PasswordField } from './fields';
import { WaitingNotice } from './WaitingNotice';

export function CreateAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const keeper = useSessionKeeper();
  const invite = inviteLine();
  const email = useRef<TextInput>(null);
  const password = useRef<TextInput>(null);

  return (
    <AuthForm
      header={
        <Header
          size={invite ? 'compact' : 'tall'}
          title="Create account"
          subtitle={invite ?? 'Run your own league, or join one.'}
          word="Coach"
          onBack={() => navigation.goBack()}
        />
      }
      schema={signUpFields}
      initialValues={{ displayName: '', email: carriedEmail(), password: '' }}
      action="Create account"
      send={async (fields) => keeper.enter(await keeper.env.api.signUp(fields))}
    >
      {(submit) => (
        <>
          <WaitingNotice />
          {!!invite && <InstallAdvice />}
          {!!invite && <LinkButton title="I have an account" onPress={() => navigation.goBack()} />}
          <NameField
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => email.current?.focus()}
          />
          <EmailField ref={email} onSubmitEditing={() => password.current?.focus()} />
          <PasswordField isNew ref={password} onSubmitEditing={submit} />
          <PrivacyLink />
        </>
      )}
    </AuthForm>
  );
}
