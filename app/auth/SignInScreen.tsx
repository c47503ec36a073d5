import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { InstallAdvice } from '@/components/InstallAdvice';
import { PrivacyLink } from '@/components/PrivacyLink';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useSessionKeeper, useSessionState } from '@/context/session';
import { signInFields } from '@/core/accounts/account';
import { AuthForm } from './AuthForm';
import { carryEmail, EmailField, inviteLine, PasswordField } from './fields';
import { WaitingNotice } from './WaitingNotice';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const keeper = useSessionKeeper();
  const state = useSessionState();
  const left = state.phase === 'signedOut' ? state.left : undefined;
  const expiredEmail =
    left && left.why !== 'signedOut' && left.why !== 'accountDeleted' ? left.email : undefined;
  const password = useRef<TextInput>(null);

  function open(screen: 'CreateAccount' | 'ResetPassword', email: string): void {
    carryEmail(email);
    navigation.navigate(screen);
  }

  return (
    <AuthForm
      key={expiredEmail}
      header={
        <Header
          size="tall"
          title="Sign in"
          subtitle={inviteLine() ?? 'Rate every athlete, with or without signal.'}
          word="Tryout"
          leading={<Logo />}
        />
      }
      schema={signInFields}
      initialValues={{ email: expiredEmail ?? '', password: '' }}
      action="Sign in"
      send={async (fields) => keeper.enter(await keeper.env.api.signIn(fields))}
    >
      {(submit, { email }) => (
        <>
          {!!expiredEmail && (
            <Notice tone="warning" icon="clock">
              Your session has expired. Waiting changes are kept, and are sent when you sign in.
            </Notice>
          )}
          {!expiredEmail && <WaitingNotice />}
          {left?.why === 'accountDeleted' && (
            <Notice icon="trash-2">
              Your account has been deleted, and its data is off this device.
            </Notice>
          )}
          <InstallAdvice />
          <EmailField onSubmitEditing={() => password.current?.focus()} />
          <PasswordField ref={password} onSubmitEditing={submit} />
          <View style={styles.links}>
            <LinkButton title="Create account" onPress={() => open('CreateAccount', email)} />
            <LinkButton title="Forgot password" onPress={() => open('ResetPassword', email)} />
          </View>
          <PrivacyLink />
        </>
      )}
    </AuthForm>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    marginTop: -space.sm,
  },
});
