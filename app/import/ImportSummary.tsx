import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useMemo, useState, type ReactElement } from 'react';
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
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { useToast } from '@/context/toasts';
import { countOf } from '@/core/text/phrases';
import { tryoutsOf } from '@/core/reading/setup';
import type { Extra } from '@/core/fields/athlete';
import { restoring } from '@/core/roster/importChanges';
import { candidatesIn, type Candidate } from '@/core/roster/matching';
import { isEmpty, planImport, type Decisions, type ImportPlan } from '@/core/roster/plan';
import type { Roster } from '@/core/roster/readRoster';
import { importWarnings } from '@/core/roster/warnings';
import { useAnswer } from '@/hooks/useAnswer';
import { closedRanksWarning, loadStoredRatings } from '@/hooks/useClosedRanks';
import { useJob } from '@/hooks/useJob';
import { guardTouches } from '@/hooks/useTouchGuard';
import { failureMessage } from '@/sync/api/failure';
import type { LeagueView } from '@/sync/view/leagueView';
import { useShowList } from '../navigation/useShowList';
import { runImport } from './runImport';
import { actionOn, isDisputed, summaryItems, type Action } from './summaryItems';
import { SummaryRow, type Decide } from './SummaryRows';

const NOT_STORED =
  'This device could not store the import. Keep the app open until it is sent, or import the file again later.';

interface Props {
  view: LeagueView;
  roster: Roster;
  fileName: string;
  extras: readonly Extra[];
  header: ReactElement;
  /** The headings of those extras that are new with this import. */
  picked?: string[];
  onImport(): void;
}

/** What the import will do, and the button that does it. */
export function ImportSummary(props: Props): ReactElement {
  const { view, roster, fileName, extras, picked, header, onImport } = props;
  const navigation = useNavigation();
  const showList = useShowList();
  const client = useClient();
  const toast = useToast();
  const { progress, run } = useJob();
  const confirm = useConfirm();
  const [decisions, setDecisions] = useState<Decisions>(new Map());
  // The plan follows the league until the import starts, and must not then count its own rows.
  const [beforeImport, setBeforeImport] = useState<readonly Candidate[]>();
  const inLeague = useAnswer(view, () => beforeImport ?? view.read(candidatesIn));
  const tryouts = useAnswer(view, tryoutsOf);
  const plan = useMemo(
    () => planImport(roster, inLeague, decisions),
    [roster, inLeague, decisions],
  );
  const warnings = useMemo(() => importWarnings(plan, tryouts), [plan, tryouts]);

  const decide: Decide = ({ keys, decision }) => {
    if (beforeImport) return;
    const next = new Map(decisions);
    for (const key of keys) {
      if (decision) next.set(key, [...(next.get(key) ?? []), decision]);
      else next.delete(key);
    }
    guardTouches();
    setDecisions(next);
  };

  const leave = (): void => showList('Athletes', { leagueId: view.id });
  const importing = useMutation({
    async mutationFn(chosen: ImportPlan) {
      const restores = restoring(chosen);
      if (restores.length > 0) {
        await loadStoredRatings(view);
        const message = closedRanksWarning(view, restores);
        const question = { title: 'Bring them back?', message, confirmLabel: 'Import' };
        if (message && !(await confirm(question))) return setBeforeImport(undefined);
      }
      onImport();
      await run(runImport(client, view.id, chosen, fileName, picked));
      if (!(await client.written())) toast(NOT_STORED, 'error');
      else if (!isEmpty(chosen)) toast(outcomeOf(chosen), 'success');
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
          {/* Done runs it too, so that the rows are remembered. */}
          <Button
            title={isEmpty(plan) ? 'Done' : 'Import'}
            variant={isEmpty(plan) ? undefined : 'orange'}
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
        data={summaryItems(plan, decisions)}
        getItemType={({ type }) => type}
        ListHeaderComponent={<Totals {...{ plan, warnings, decide }} />}
        renderItem={({ item }) => <SummaryRow {...{ item, extras, decisions, decide }} />}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

function outcomeOf({ added, changed, takenOff, leftOut }: ImportPlan): string {
  const changes = changed.length > 0 ? `${changed.length} changed, ` : '';
  const off = takenOff.length > 0 ? `${takenOff.length} off the roster, ` : '';
  return `${countOf(added.length, 'athlete')} imported, ${changes}${off}${leftOut.length} skipped`;
}

interface TotalsProps {
  plan: ImportPlan;
  warnings: string[];
  decide: Decide;
}

function Totals({ plan, warnings, decide }: TotalsProps): ReactElement {
  const { leftOut, missing, takenOff } = plan;
  const shared = leftOut.filter(({ kind }) => kind === 'sharedBib');
  const gone = leftOut.filter(({ kind }) => kind === 'gone');
  const isAllOff = takenOff.length === missing.length;
  const bibs = shared.length > 1 ? 'bibs' : 'bib';
  const offers: (Action & { text: string; isQuiet?: true })[] = [
    {
      text: `Bibs repeat across age groups, which leaves out ${countOf(shared.length, 'athlete')}. A bib need only be unique in its own age group.`,
      ...actionOn(shared, `Add ${shared.length} with their ${bibs}`, 'withBib'),
    },
    {
      text: `This file has ${countOf(gone.length, 'athlete')} whom you deleted or took off the roster. They can come back, with their ratings.`,
      ...actionOn(gone, `Bring back ${gone.length}`, 'bringBack'),
    },
    {
      text: `The roster has ${countOf(missing.length, 'athlete')} whom this file does not. Those whom you take off stay in past results.`,
      title: isAllOff ? 'Keep them on the roster' : `Take ${missing.length} off the roster`,
      keys: missing.map(({ id }) => id),
      decision: isAllOff ? undefined : 'takeOff',
      isQuiet: true,
    },
  ];
  const asked =
    plan.matched.filter(isDisputed).length + leftOut.filter(({ maybe }) => maybe).length;
  return (
    <View style={styles.totals}>
      <View role="group" aria-label="Summary" style={styles.tiles}>
        <Tile count={plan.added.length} word="New" isMain />
        <Tile count={plan.changed.length} word="Changed" isMain />
        <Tile count={plan.unchanged} word="Unchanged" />
        <Tile count={leftOut.length} word="Left out" />
      </View>
      {asked > 0 && (
        <Notice tone="warning">There is a question about {countOf(asked, 'row')} below.</Notice>
      )}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning">
          {warning}
        </Notice>
      ))}
      {isEmpty(plan) && asked + gone.length + shared.length === 0 && (
        <Notice>This file adds nobody and changes nothing.</Notice>
      )}
      {offers
        .filter(({ keys }) => keys.length > 0)
        .map(({ text, isQuiet, ...action }) => (
          <Fragment key={text}>
            <Notice tone={isQuiet ? 'info' : 'warning'}>{text}</Notice>
            <Button
              title={action.title}
              variant={isQuiet ? 'quiet' : undefined}
              onPress={() => decide(action)}
            />
          </Fragment>
        ))}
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
