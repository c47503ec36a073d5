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
import { useClient } from '@/context/session';
import { countOf } from '@/core/text/phrases';
import { useAnswer } from '@/hooks/useAnswer';
import { useNotSaved } from '@/hooks/useStatus';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { canGoAgain, groupsOf } from '@/sync/steps/notSaved';
import { AsItWasCard } from './AsItWasCard';
import { OfferCard, RepeatedDeleteCard, UncountedCard } from './NoticeCards';
import { NotSavedCard } from './NotSavedCard';
import { useNotSavedActions } from './useNotSavedActions';

export function NotSavedScreen(): ReactElement {
  const navigation = useNavigation();
  const client = useClient();
  const refused = useNotSaved();
  const actions = useNotSavedActions();
  const groups = groupsOf(refused);
  const canGo = groups.filter(canGoAgain);
  const offered = useAnswer(client, () => client.offered());
  const deletes = useAnswer(client, () => client.repeatedDeletes());
  const uncounted = useAnswer(client, () => client.uncounted());
  const asItWas = useAnswer(client, () => client.asItWas());
  const count =
    asItWas.length + refused.length + offered.length + deletes.length + uncounted.length;
  const isEmpty = count === 0;
  // When a card goes, the next moves up under the finger.
  useTouchGuard(count);

  return (
    <Screen
      scroll={isEmpty}
      header={
        <Header
          title="Not saved"
          subtitle={refused.length === 0 ? undefined : countOf(refused.length, 'change')}
          word="Review"
          onBack={navigation.goBack}
        />
      }
      banner={<SyncBanner linksToNotSaved={false} />}
      footer={
        canGo.length > 1 && (
          <Button title="Send all again" onPress={() => actions.sendAgain(canGo.flat())} />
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
          data={groups}
          keyExtractor={([first]) => first!.change.id}
          renderItem={({ item }) => <NotSavedCard group={item} actions={actions} />}
          ListHeaderComponent={
            <>
              {offered.length > 0 && <OfferCard offered={offered} />}
              {asItWas.map((kept) => (
                <AsItWasCard key={kept.cursor} kept={kept} />
              ))}
              {deletes.map((repeated) => (
                <RepeatedDeleteCard key={repeated.id} repeated={repeated} />
              ))}
              {refused.length > 0 && (
                <View style={styles.intro}>
                  <Text variant="small" color="muted">
                    The server refused these changes. They are on this device only, and do not
                    count.
                  </Text>
                  {groups.length > 1 && (
                    <ButtonRow>
                      <Button
                        title="Export all"
                        variant="quiet"
                        onPress={() => actions.share(refused)}
                      />
                      <Button
                        title="Discard all"
                        variant="quiet"
                        onPress={() => actions.discard(refused)}
                      />
                    </ButtonRow>
                  )}
                </View>
              )}
            </>
          }
          ListFooterComponent={uncounted.length > 0 ? <UncountedCard ratings={uncounted} /> : null}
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
