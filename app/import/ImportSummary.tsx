import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobProgress } from '@/components/JobProgress';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, radius, space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { countOf } from '@/core/plural';
import type { Mapping } from '@/core/roster/mapping';
import { planImport, type ImportPlan, type SkippedRow } from '@/core/roster/plan';
import type { RosterTable } from '@/core/roster/table';
import { useJob } from '@/hooks/useJob';
import { useViewValue } from '@/hooks/useLeague';
import { failureMessage } from '@/sync/api/failure';
import type { LeagueView } from '@/sync/view/leagueView';
import { useShowList } from '../navigation/useShowList';
import { addAthletes } from './addAthletes';

const NOT_STORED =
  'This device could not store the import. Keep the app open until it is sent, or import the file again later.';

interface Props {
  view: LeagueView;
  table: RosterTable;
  mapping: Mapping;
  header: ReactElement;
}

/** What the import will do, and the button that does it. */
export function ImportSummary({ view, table, mapping, header }: Props): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const toast = useToast();
  const { progress, run } = useJob();
  // The plan follows the league until the import starts, and must not then count its own rows.
  const [beforeImport, setBeforeImport] = useState<readonly AthleteRow[]>();
  const inLeague = useViewValue(view, (league) => beforeImport ?? league.athletes());
  const plan = planImport(table, mapping, inLeague);

  const importing = useMutation({
    async mutationFn({ athletes, skipped }: ImportPlan) {
      await run(addAthletes(client, view.id, athletes));
      const outcome = `${countOf(athletes.length, 'athlete')} imported, ${skipped.length} skipped`;
      if (await client.written()) toast(outcome, 'success');
      else toast(NOT_STORED, 'error');
      if (navigation.isFocused()) showList('Athletes', { leagueId: view.id });
    },
    onError: () => setBeforeImport(undefined),
  });

  return (
    <Screen
      scroll={false}
      header={header}
      banner={<SyncBanner />}
      footer={
        <>
          <ErrorBox message={importing.error && failureMessage(importing.error)} />
          <JobProgress label="Importing athletes" progress={progress} />
          <Button
            title="Import"
            variant="orange"
            disabled={plan.athletes.length === 0}
            busy={beforeImport !== undefined}
            onPress={() => {
              setBeforeImport(inLeague);
              importing.mutate(plan);
            }}
          />
        </>
      }
    >
      <List
        data={plan.skipped}
        ListHeaderComponent={<Totals plan={plan} />}
        renderItem={({ item }) => <SkippedLine {...item} />}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function Totals({ plan: { athletes, skipped } }: { plan: ImportPlan }): ReactElement {
  const duplicates = skipped.filter(({ kind }) => kind === 'duplicate').length;
  return (
    <View style={styles.totals}>
      <SectionLabel title="Summary" />
      <View style={styles.tiles}>
        <Tile count={athletes.length} thing="valid row" isMain />
        <Tile count={duplicates} thing="duplicate" />
        <Tile count={skipped.length - duplicates} thing="error" />
      </View>
      {skipped.length === 0 ? (
        <Notice tone="success">Every row is ready to import.</Notice>
      ) : (
        <>
          <Notice tone={athletes.length === 0 ? 'warning' : 'info'}>
            {athletes.length === 0
              ? 'There is nobody new to import. Go back to check the columns, or correct the file.'
              : 'You can correct the file and import it again later. Nobody is added twice.'}
          </Notice>
          <SectionLabel title={`${skipped.length} skipped`} />
        </>
      )}
    </View>
  );
}

interface TileProps {
  count: number;
  thing: string;
  isMain?: boolean;
}

function Tile({ count, thing, isMain }: TileProps): ReactElement {
  return (
    <View accessible style={[styles.tile, isMain && styles.mainTile]}>
      <Text variant="poster" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <Text variant="smallStrong">{count === 1 ? thing : `${thing}s`}</Text>
    </View>
  );
}

function SkippedLine({ line, reason, kind }: SkippedRow): ReactElement {
  return (
    <Row
      title={`Line ${line}`}
      subtitle={reason}
      trailing={<Pill text={kind === 'duplicate' ? 'Duplicate' : 'Error'} />}
      style={styles.skipped}
    />
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  totals: { gap: space.md, marginBottom: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: { flexGrow: 1, padding: space.md, borderRadius: radius.md, backgroundColor: colors.field },
  mainTile: { backgroundColor: colors.tint },
  skipped: { marginBottom: space.sm },
});
