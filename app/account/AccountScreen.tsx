import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PrivacyLink } from '@/components/PrivacyLink';
import { SyncBanner } from '@/components/SyncBanner';
import { initials } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { useClient, useSessionKeeper } from '@/context/session';
import { countOf } from '@/core/text/phrases';
import { useMyName, useStatus } from '@/hooks/useStatus';
import { DeleteAccount } from './DeleteAccount';
import { NameDialog } from './NameDialog';
import { signOutWarning } from './warnings';

export function AccountScreen(): ReactElement {
  const navigation = useNavigation();
  const keeper = useSessionKeeper();
  const client = useClient();
  const confirm = useConfirm();
  const notSaved = useStatus('notSaved');
  const name = useMyName();
  const [isLeaving, setIsLeaving] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  async function signOut(): Promise<void> {
    const message = signOutWarning(client.status(), client.asItWas().length > 0);
    if (message && !(await confirm({ title: 'Sign out?', message, confirmLabel: 'Sign out' }))) {
      return;
    }
    setIsLeaving(true);
    await keeper.signOut();
  }

  return (
    <Screen
      header={<Header title="Account" subtitle="Signed in on this device" word="Coach" />}
      banner={<SyncBanner linksToNotSaved={false} />}
      footer={<Button title="Sign out" icon="log-out" busy={isLeaving} onPress={signOut} />}
    >
      <View style={styles.list}>
        <Row
          title={name}
          subtitle={client.user.email}
          badge={initials(name)}
          actions={
            <IconButton icon="edit-2" label="Edit name" onPress={() => setIsRenaming(true)} />
          }
        />
        {notSaved > 0 && (
          <Row
            title="Not saved"
            subtitle={`${countOf(notSaved, 'change')} to review`}
            icon="alert-circle"
            onPress={() => navigation.navigate('NotSaved')}
          />
        )}
      </View>
      <DeleteAccount />
      <PrivacyLink />
      {isRenaming && <NameDialog name={name} onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm } });
