import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { Button, ButtonRow } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { GUTTER, space } from '@/constants/layout';
import { countOf } from '@/core/plural';
import { useNotSaved } from '@/hooks/useNotSaved';
import { NotSavedCard } from './NotSavedCard';
import { useNotSavedActions } from './useNotSavedActions';

export function NotSavedScreen(): ReactElement {
  const navigation = useNavigation();
  const entries = useNotSaved();
  const actions = useNotSavedActions();
  const isEmpty = entries.length === 0;

  return (
    <Screen
      scroll={isEmpty}
      header={
        <Header
          title="Not saved"
          subtitle={isEmpty ? undefined : countOf(entries.length, 'change')}
          word="Review"
          onBack={navigation.goBack}
        />
      }
      banner={<SyncBanner linksToNotSaved={false} />}
      footer={
        entries.length > 1 && (
          <Button title="Send all again" onPress={() => actions.sendAgain(entries)} />
        )
      }
    >
      {isEmpty ? (
        <EmptyState
          icon="check"
          title="Nothing to review"
          message="If the server ever refuses one of your changes, it is kept here with the reason."
        />
      ) : (
        <List
          data={entries}
          keyExtractor={({ change }) => change.id}
          renderItem={({ item }) => <NotSavedCard entry={item} actions={actions} />}
          ListHeaderComponent={
            <View style={styles.intro}>
              <Text variant="small" color="muted">
                The server refused these changes. They are on this device only, and do not count
                until they are sent again.
              </Text>
              {entries.length > 1 && (
                <ButtonRow>
                  <Button
                    title="Export all"
                    variant="quiet"
                    onPress={() => actions.share(entries)}
                  />
                  <Button
                    title="Discard all"
                    variant="quiet"
                    onPress={() => actions.discard(entries)}
                  />
                </ButtonRow>
              )}
            </View>
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  intro: { gap: space.md, marginBottom: space.lg },
});
