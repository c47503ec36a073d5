import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '@/components/ui/Button';
import { LinkButton } from '@/components/ui/LinkButton';
import { space } from '@/constants/layout';
import type { TryoutRow } from '@/core/league/rows';
import type { LeagueView } from '@/sync/view/leagueView';
import { ClosedSummary } from './CoachTallies';
import { OfflineReadiness } from './OfflineReadiness';
import { StatusLine } from './StatusLine';
import type { StatusChanges } from './useStatusChanges';

interface Props {
  view: LeagueView;
  tryout: TryoutRow;
  isOwner: boolean;
  changes: StatusChanges;
  onExport: () => void;
}

/** Where the tryout stands, and its next step. While it is open, that is the list itself. */
export function TryoutActions({ view, tryout, isOwner, changes, onExport }: Props): ReactElement {
  switch (tryout.status) {
    case 'draft':
      return (
        <View style={styles.withButtons}>
          <StatusLine tone="warning">
            Nobody can score a draft. It must be opened while coaches have signal.
          </StatusLine>
          {isOwner && <Button title="Open tryout" variant="orange" onPress={changes.open} />}
        </View>
      );
    case 'open':
      return (
        <OfflineReadiness
          leagueId={view.id}
          action={isOwner && <LinkButton title="Close tryout" onPress={changes.askToClose} />}
        />
      );
    case 'closed':
      return (
        <View style={styles.withButtons}>
          <ClosedSummary view={view} tryoutId={tryout.id} onShowCoaches={changes.showCoaches} />
          <ButtonRow>
            {isOwner && <Button title="Reopen tryout" variant="quiet" onPress={changes.open} />}
            <Button title="Export CSV" variant="orange" onPress={onExport} />
          </ButtonRow>
        </View>
      );
  }
}

const styles = StyleSheet.create({
  withButtons: { gap: space.xs, marginTop: space.xs, marginBottom: space.md },
});
