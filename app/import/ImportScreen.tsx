import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, useTransition, type ReactElement } from 'react';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { WithLeague } from '@/components/WithLeague';
import { Refusal } from '@/core/errors';
import { LIMITS } from '@/core/limits';
import { mappingProblem, suggestMapping, type Mapping } from '@/core/roster/mapping';
import { readTable, type RosterTable } from '@/core/roster/table';
import { checkRosterSize } from '@/core/roster/text';
import { pickCsv } from '@/device/files';
import type { OpenLeague } from '@/hooks/useLeague';
import type { ScreenProps } from '../navigation/routes';
import { ColumnChoices } from './ColumnChoices';
import { ImportSummary } from './ImportSummary';
import { Preview } from './Preview';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  return (
    <WithLeague leagueId={route.params.leagueId} ownerOnly>
      {(open) => <ImportSteps {...open} />}
    </WithLeague>
  );
}

interface Roster {
  fileName: string;
  table: RosterTable;
  mapping: Mapping;
}

const UNREADABLE = 'That file could not be opened. Save a copy on this device, and pick that.';
const FILE_LIMITS = `${LIMITS.rosterRows.toLocaleString('en-US')} rows and ${LIMITS.rosterBytes / 1024 / 1024} MB`;

function ImportSteps({ view, league }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const [roster, setRoster] = useState<Roster>();
  const [showsSummary, setShowsSummary] = useState(false);
  const [isChecking, startChecking] = useTransition();

  const picking = useMutation({
    async mutationFn() {
      const file = await pickCsv();
      if (!file) return;
      checkRosterSize(file.size);
      const table = readTable(await file.readBytes());
      setRoster({ fileName: file.name, table, mapping: suggestMapping(table) });
    },
  });
  const fault = picking.error instanceof Refusal ? picking.error.message : UNREADABLE;

  // Every way back undoes one step: the header's arrow, Android's button, iOS's swipe, a browser's.
  usePreventRemove(roster !== undefined, ({ data: { action } }) => {
    const isFinished = action.type === 'NAVIGATE';
    if (isFinished) navigation.dispatch(action);
    else if (showsSummary) setShowsSummary(false);
    else setRoster(undefined);
  });

  const header = (
    <Header
      title="Import CSV"
      subtitle={roster?.fileName ?? league.name}
      word="Import"
      onBack={navigation.goBack}
    />
  );

  if (!roster) {
    return (
      <Screen
        header={header}
        banner={<SyncBanner />}
        footer={<Button title="Choose file" busy={picking.isPending} onPress={picking.mutate} />}
      >
        <ErrorBox message={picking.error && fault} />
        <EmptyState
          icon="upload"
          title="Choose your roster"
          message={`A spreadsheet saved as CSV UTF-8, with a header row and up to ${FILE_LIMITS}. You will check it before anything is added.`}
        />
      </Screen>
    );
  }

  const { table, mapping } = roster;
  if (showsSummary) return <ImportSummary {...{ view, table, mapping, header }} />;

  const problem = mappingProblem(mapping);
  return (
    <Screen
      header={header}
      banner={<SyncBanner />}
      footer={
        <Button
          title="Continue"
          disabled={problem !== null}
          busy={isChecking}
          onPress={() => startChecking(() => setShowsSummary(true))}
        />
      }
    >
      <ErrorBox message={problem} />
      <ColumnChoices
        table={table}
        mapping={mapping}
        onChange={(changed) => setRoster({ ...roster, mapping: changed })}
      />
      <Preview table={table} mapping={mapping} />
    </Screen>
  );
}
