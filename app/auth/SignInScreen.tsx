import { useNavigation } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Header } from '@/components/ui/Header';
import { LinkButton } from '@/components/ui/LinkButton';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { space } from '@/constants/layout';
import { useSessionKeeper, useSessionState } from '@/context/session';
import { signInFields } from '@/core/account';
import { AuthForm } from './AuthForm';
import { EmailField, PasswordField } from './fields';

export function SignInScreen(): ReactElement {
  const navigation = useNavigation();
  const keeper = useSessionKeeper();
  const state = useSessionState();
  const expiredEmail = state.phase === 'signedOut' ? state.expiredEmail : undefined;
  const password = useRef<TextInput>(null);

  return (
    <AuthForm
      key={expiredEmail}
      header={
        <Header
          size="tall"
          title="Sign in"
          subtitle="Rate every athlete, with or without signal."
          word="Tryout"
          leading={<Logo />}
        />
      }
      schema={signInFields}
      initialValues={{ email: expiredEmail ?? '', password: '' }}
      action="Sign in"
      send={async (fields) => keeper.enter(await keeper.env.api.signIn(fields))}
    >
      {(submit) => (
        <>
          {!!expiredEmail && (
            <Notice tone="warning" icon="clock">
              Your session has expired. Waiting changes are kept, and are sent when you sign in.
            </Notice>
          )}
          <EmailField onSubmitEditing={() => password.current?.focus()} />
          <PasswordField ref={password} onSubmitEditing={submit} />
          <View style={styles.links}>
            <LinkButton
              title="Create account"
              onPress={() => navigation.navigate('CreateAccount')}
            />
            <LinkButton
              title="Forgot password"
              onPress={() => navigation.navigate('ResetPassword')}
            />
          </View>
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
