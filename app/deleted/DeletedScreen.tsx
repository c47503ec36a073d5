import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SyncBanner } from '@/components/SyncBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { List } from '@/components/ui/List';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { WithLeague } from '@/components/WithLeague';
import { GUTTER, space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { DeletableRow } from '@/core/league/rows';
import { LIMITS } from '@/core/fields/limits';
import { recentlyDeleted } from '@/core/reading/deleted';
import { useAnswer } from '@/hooks/useAnswer';
import type { OpenLeague } from '@/hooks/useLeague';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { NoConnection } from '@/sync/api/api';
import { failureMessage } from '@/sync/api/failure';
import type { ScreenProps } from '../navigation/routes';
import { DeletedCard } from './DeletedCard';
import { tryoutIdsOf } from './surprises';
import { useRestore } from './useRestore';
import { eraseWarning, nameOf } from './words';

const PROMISE = `What you delete stays here for ${LIMITS.deletedDays} days, with its ratings. Then it is erased.`;

export function DeletedScreen({ route }: ScreenProps<'Deleted'>): ReactElement {
  return (
    <WithLeague ownerOnly leagueId={route.params.leagueId}>
      {(open) => <RecentlyDeleted {...open} />}
    </WithLeague>
  );
}

function RecentlyDeleted({ view, league }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const client = useClient();
  const confirm = useConfirm();
  const toast = useToast();
  const bringBack = useRestore(view);
  const deleted = useAnswer(view, recentlyDeleted);
  // When one goes, the next moves up under the finger.
  useTouchGuard(deleted.length);

  /** Asks after a sync, so that the count is the server's. */
  async function erase(row: DeletableRow): Promise<void> {
    const tryoutIds = view.read(tryoutIdsOf, [row]);
    await Promise.all(tryoutIds.map((id) => view.copy.open(id)));
    await client.syncNow();
    if (client.status().connection === 'offline') throw new NoConnection('unreachable');
    const isWhole =
      view.copy.isUpToDate && tryoutIds.every((id) => view.copy.ratingsOf(id) === 'whole');
    const message = view.read(eraseWarning, row, isWhole);
    const question = { title: 'Erase for good?', message, confirmLabel: 'Erase', danger: true };
    if (!navigation.isFocused() || !(await confirm(question))) return;
    await client.online((api) => api.erase(row.kind, row.id));
    toast(`${nameOf(row)} erased`, 'success');
  }

  const erasing = useMutation({
    mutationFn: erase,
    onError: (error) => toast(failureMessage(error), 'error'),
  });

  async function restore(row: DeletableRow): Promise<void> {
    const question = { title: 'Restore it?', confirmLabel: 'Restore' };
    if (await bringBack(row, question)) toast(`${nameOf(row)} restored`, 'success');
  }

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title="Recently deleted"
          subtitle={league.name}
          word="Restore"
          onBack={() => navigation.goBack()}
        />
      }
      banner={<SyncBanner />}
    >
      <List
        data={deleted}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          deleted.length > 0 ? (
            <Text variant="small" color="muted" style={styles.promise}>
              {PROMISE}
            </Text>
          ) : null
        }
        ListEmptyComponent={<EmptyState icon="trash-2" title="Nothing deleted" message={PROMISE} />}
        renderItem={({ item }) => (
          <DeletedCard
            view={view}
            row={item}
            now={client.now()}
            isErasing={erasing.isPending && erasing.variables.id === item.id}
            onRestore={() => restore(item)}
            onErase={() => erasing.mutate(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingVertical: space.lg },
  promise: { marginBottom: space.sm },
});
