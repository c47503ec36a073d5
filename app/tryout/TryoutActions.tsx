import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { space } from '@/constants/layout';
import type { TryoutRow, TryoutStatus } from '@/core/league/rows';
import { useSubmit } from '@/hooks/useSubmit';
import type { LeagueView } from '@/sync/copy/leagueView';
import { ClosedSummary, CoachTallies } from './CoachTallies';
import { OfflineReadiness } from './OfflineReadiness';

interface Props {
  view: LeagueView;
  tryout: TryoutRow;
  isOwner: boolean;
}

/** Where the tryout stands, and what can be done with it. */
export function TryoutActions({ view, tryout, isOwner }: Props): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit(view.id);
  const [isClosing, setIsClosing] = useState(false);
  const { id, status } = tryout;

  function setStatus(next: TryoutStatus): void {
    setIsClosing(false);
    submit([{ entity: 'tryout', op: 'upsert', payload: { id, status: next } }]);
  }

  const statusButton = {
    draft: { title: 'Open tryout', variant: 'orange', onPress: () => setStatus('open') },
    open: { title: 'Close tryout', variant: 'quiet', onPress: () => setIsClosing(true) },
    closed: { title: 'Reopen tryout', variant: 'quiet', onPress: () => setStatus('open') },
  } as const;

  return (
    <>
      {status === 'closed' ? (
        <ClosedSummary view={view} tryoutId={id} />
      ) : (
        <OfflineReadiness leagueId={view.id} isDraft={status === 'draft'} />
      )}
      <View style={styles.buttons}>
        {isOwner && <Button {...statusButton[status]} style={styles.button} />}
        <Button
          title="Export CSV"
          variant={status === 'closed' ? 'orange' : 'quiet'}
          onPress={() => navigation.navigate('Export', { leagueId: view.id, tryoutId: id })}
          style={styles.button}
        />
      </View>
      <Dialog
        visible={isClosing}
        title="Close this tryout?"
        message="Nobody can rate after this. Ratings made before now still count when they arrive, and you can reopen it."
        confirmLabel="Close tryout"
        onConfirm={() => setStatus('closed')}
        onCancel={() => setIsClosing(false)}
      >
        <CoachTallies view={view} tryoutId={id} />
      </Dialog>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
