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
import { useToast } from '@/context/toasts';
import { Refusal } from '@/core/protocol/errors';
import { LIMITS } from '@/core/fields/limits';
import { extrasOf, withHeadings } from '@/core/rules/extraColumns';
import { mappingProblem } from '@/core/roster/mapping';
import { readRoster, type Roster } from '@/core/roster/readRoster';
import { openRoster, withChoice, type MappedTable } from '@/core/roster/remembered';
import { checkRosterSize } from '@/core/roster/text';
import { pickCsv } from '@/device/files';
import type { OpenLeague } from '@/hooks/useLeague';
import { useSubmit } from '@/hooks/useSubmit';
import { useTouchGuard } from '@/hooks/useTouchGuard';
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

interface RosterFile extends MappedTable {
  name: string;
  bytes: Uint8Array;
  /** Whether the user has chosen a header or column that the league does not remember yet. */
  isEdited?: boolean;
  /** The headings of the extra columns that the league does not keep yet. */
  picked?: string[];
}

const UNREADABLE = 'That file could not be opened. Save a copy on this device, and pick that.';
const FILE_LIMITS = `${LIMITS.rosterRows.toLocaleString('en-US')} rows and ${LIMITS.rosterBytes / 1024 / 1024} MB`;

const faultOf = (error: unknown): string => (error instanceof Refusal ? error.message : UNREADABLE);

function ImportSteps({ view, league }: OpenLeague): ReactElement {
  const navigation = useNavigation();
  const submit = useSubmit(league.id);
  const toast = useToast();
  const [file, setFile] = useState<RosterFile>();
  const [roster, setRoster] = useState<Roster>();
  const [isChecking, startChecking] = useTransition();
  useTouchGuard(!!file);

  const picking = useMutation({
    async mutationFn() {
      const picked = await pickCsv();
      if (!picked) return;
      checkRosterSize(picked.size);
      const bytes = await picked.readBytes();
      setFile({ name: picked.name, bytes, ...openRoster(bytes, league.columnChoices) });
    },
  });

  function chooseHeader(from: RosterFile, row: number): void {
    try {
      const opened = openRoster(from.bytes, league.columnChoices, row);
      setFile({ ...from, ...opened, isEdited: true, picked: [] });
    } catch (error) {
      toast(faultOf(error), 'error');
    }
  }

  const extraColumns = withHeadings(league.extraColumns, file?.picked ?? []);

  /** Not before the import, so that one that is abandoned leaves nothing behind. */
  function rememberColumns(from: RosterFile): void {
    const payload = {
      id: league.id,
      columnChoices: from.isEdited ? withChoice(league.columnChoices, from) : undefined,
      extraColumns: from.picked?.length ? extraColumns : undefined,
    };
    if (payload.columnChoices ?? payload.extraColumns)
      submit([{ entity: 'league', op: 'upsert', payload }]);
  }

  // Every way back undoes one step: the header's arrow, Android's button, iOS's swipe, a browser's.
  usePreventRemove(file !== undefined, ({ data: { action } }) => {
    const isFinished = action.type === 'NAVIGATE';
    if (isFinished) navigation.dispatch(action);
    else if (roster) setRoster(undefined);
    else setFile(undefined);
  });

  const header = (
    <Header
      title="Import CSV"
      subtitle={file?.name ?? league.name}
      word="Import"
      onBack={navigation.goBack}
    />
  );

  if (!file) {
    return (
      <Screen
        header={header}
        banner={<SyncBanner />}
        footer={<Button title="Choose file" busy={picking.isPending} onPress={picking.mutate} />}
      >
        <ErrorBox message={picking.error && faultOf(picking.error)} />
        <EmptyState
          icon="upload"
          title="Choose your roster"
          message={`A spreadsheet saved as CSV UTF-8, with a header row and up to ${FILE_LIMITS}. You will check it before anything is added.`}
        />
      </Screen>
    );
  }

  if (roster) {
    return (
      <ImportSummary
        {...{ view, roster, header }}
        fileName={file.name}
        extras={extrasOf(extraColumns)}
        picked={file.picked}
        onImport={() => rememberColumns(file)}
      />
    );
  }

  const { table, mapping, isRemembered, picked = [] } = file;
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
          onPress={() => startChecking(() => setRoster(readRoster(table, mapping, extraColumns)))}
        />
      }
    >
      <ErrorBox message={problem} />
      <ColumnChoices
        {...{ view, table, mapping, isRemembered, extraColumns }}
        onToggle={(heading) => {
          const others = picked.filter((one) => one !== heading);
          setFile({ ...file, picked: picked.includes(heading) ? others : [...picked, heading] });
        }}
        onChange={(changed) => setFile({ ...file, mapping: changed, isEdited: true })}
        onHeaderRow={(row) => chooseHeader(file, row)}
      />
      <Preview {...{ table, mapping, extraColumns }} />
    </Screen>
  );
}
