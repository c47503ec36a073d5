import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobProgress } from '@/components/JobProgress';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { List } from '@/components/ui/List';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { GUTTER, radius, space } from '@/constants/layout';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import type { AthleteRow } from '@/core/league/rows';
import { countOf } from '@/core/text/phrases';
import { childrenOf, recordsOf } from '@/core/reading/children';
import { planImport, type Decision, type ImportPlan } from '@/core/roster/plan';
import type { Roster } from '@/core/roster/readRoster';
import { useAnswer } from '@/hooks/useAnswer';
import { useJob } from '@/hooks/useJob';
import { guardTouches } from '@/hooks/useTouchGuard';
import { failureMessage } from '@/sync/api/failure';
import type { LeagueView } from '@/sync/view/leagueView';
import { useShowList } from '../navigation/useShowList';
import { runImport } from './runImport';
import { summaryItems, SummaryRow, type Decide } from './SummaryRows';

const NOT_STORED =
  'This device could not store the import. Keep the app open until it is sent, or import the file again later.';

interface Props {
  view: LeagueView;
  roster: Roster;
  fileName: string;
  header: ReactElement;
}

/** What the import will do, and the button that does it. */
export function ImportSummary({ view, roster, fileName, header }: Props): ReactElement {
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const toast = useToast();
  const { progress, run } = useJob();
  const [decisions, setDecisions] = useState<ReadonlyMap<number, Decision>>(new Map());
  // The plan follows the league until the import starts, and must not then count its own rows.
  const [beforeImport, setBeforeImport] = useState<readonly AthleteRow[]>();
  const inLeague = useAnswer(view, () => beforeImport ?? view.read(childrenOf));
  const plan = useMemo(
    () =>
      planImport(
        roster,
        inLeague.flatMap((one) => [
          one,
          ...view
            .read(recordsOf, one.id)
            .slice(1)
            .map((other) => ({ ...other, mergedInto: one.id })),
        ]),
        decisions,
      ),
    [view, roster, inLeague, decisions],
  );

  const decide: Decide = (rows, decision) => {
    if (beforeImport) return;
    const next = new Map(decisions);
    for (const { line } of rows) {
      if (decision) next.set(line, decision);
      else next.delete(line);
    }
    guardTouches();
    setDecisions(next);
  };

  const leave = (): void => showList('Athletes', { leagueId: view.id });
  const importing = useMutation({
    async mutationFn(chosen: ImportPlan) {
      await run(runImport(client, view.id, chosen, fileName));
      if (await client.written()) toast(outcomeOf(chosen), 'success');
      else toast(NOT_STORED, 'error');
      if (navigation.isFocused()) leave();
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
          {isEmpty(plan) ? (
            <Button title="Done" onPress={leave} />
          ) : (
            <Button
              title="Import"
              variant="orange"
              busy={beforeImport !== undefined}
              onPress={() => {
                setBeforeImport(inLeague);
                importing.mutate(plan);
              }}
            />
          )}
        </>
      }
    >
      <List
        data={summaryItems(plan)}
        getItemType={({ type }) => type}
        ListHeaderComponent={<Totals plan={plan} decide={decide} />}
        renderItem={({ item }) => <SummaryRow {...{ item, decisions, decide }} />}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const isEmpty = ({ added, changed }: ImportPlan): boolean => added.length + changed.length === 0;

function outcomeOf({ added, changed, leftOut }: ImportPlan): string {
  const changes = changed.length > 0 ? `${changed.length} changed, ` : '';
  return `${countOf(added.length, 'athlete')} imported, ${changes}${leftOut.length} skipped`;
}

function Totals({ plan, decide }: { plan: ImportPlan; decide: Decide }): ReactElement {
  const shared = plan.leftOut.filter(({ kind }) => kind === 'sharedBib');
  return (
    <View style={styles.totals}>
      <View role="group" aria-label="Summary" style={styles.tiles}>
        <Tile count={plan.added.length} word="New" isMain />
        <Tile count={plan.changed.length} word="Changed" isMain />
        <Tile count={plan.unchanged} word="Unchanged" />
        <Tile count={plan.leftOut.length} word="Left out" />
      </View>
      {shared.length > 0 ? (
        <>
          <Notice tone="warning">
            Bibs repeat across age groups, which leaves out {countOf(shared.length, 'athlete')}. A
            bib need only be unique in its own age group.
          </Notice>
          <Button
            title={`Add ${shared.length} with their ${shared.length > 1 ? 'bibs' : 'bib'}`}
            onPress={() => decide(shared, 'withBib')}
          />
        </>
      ) : (
        isEmpty(plan) && <Notice>This file adds nobody and changes nothing.</Notice>
      )}
    </View>
  );
}

interface TileProps {
  count: number;
  word: string;
  isMain?: boolean;
}

function Tile({ count, word, isMain }: TileProps): ReactElement {
  return (
    <View accessible style={[styles.tile, isMain && count > 0 && styles.mainTile]}>
      <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {count}
      </Text>
      <Text variant="caption">{word}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER },
  totals: { gap: space.md, marginBottom: space.sm },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
  mainTile: { backgroundColor: colors.tint },
});
