import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CoachSyncList } from '@/components/CoachSyncList';
import { JobProgress } from '@/components/JobProgress';
import { SyncBanner } from '@/components/SyncBanner';
import { Button } from '@/components/ui/Button';
import { Choice } from '@/components/ui/Choice';
import { ErrorBox } from '@/components/ui/ErrorBox';
import { Header } from '@/components/ui/Header';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { WithTryout, type OpenTryout } from '@/components/WithLeague';
import { space } from '@/constants/layout';
import { useConfirm } from '@/context/dialogs';
import { useClient } from '@/context/session';
import { idsNamedBy } from '@/core/changes/change';
import { exportFileName } from '@/core/export/fileName';
import { resultsCsv, type ExportForm } from '@/core/export/results';
import { rankedByText } from '@/core/results/columns';
import { combinedIn } from '@/core/results/results';
import { countOf, joinFacts } from '@/core/text/phrases';
import { shareFile } from '@/device/files';
import { useAnswer } from '@/hooks/useAnswer';
import { useJob } from '@/hooks/useJob';
import { useNotSaved } from '@/hooks/useStatus';
import { guardTouches } from '@/hooks/useTouchGuard';
import type { ScreenProps } from '../navigation/routes';
import { NoRanks, RatingsAge } from '../results/Freshness';
import { sourcesOf, useLack } from '../results/useResults';
import { SHARE_FAILED } from '@/sync/api/failure';

const FORMS: readonly { form: ExportForm; title: string; description: string }[] = [
  {
    form: 'averages',
    title: 'One row per athlete (averages)',
    description: 'Each skill’s mean and the overall average.',
  },
  {
    form: 'ratings',
    title: 'One row per rating',
    description: 'Every rating, with its coach, its time and that coach’s note.',
  },
  {
    form: 'draft',
    title: 'Draft sheet',
    description: 'Ranked in each age group, with event averages and every note.',
  },
];

const ONLY_MINE = {
  form: 'ratings',
  title: 'One row per rating (only yours)',
  description: 'Each of your ratings, with its time and your note.',
} as const;

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return <WithTryout {...route.params}>{(open) => <Export {...open} />}</WithTryout>;
}

function Export({ view, league, setup }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const { tryout } = setup;
  const myId = useClient().user.id;
  const [asked, setAsked] = useState<ExportForm>('averages');
  const athletes = useAnswer(view, () => view.athletesIn(tryout.id).length);
  const notSaved = useNotSaved().filter(({ change }) =>
    idsNamedBy(change).includes(tryout.id),
  ).length;
  const fileName = exportFileName(league.name, tryout);
  const lack = useLack(view, tryout.id);
  const lackForRanks = useLack(view, ...useAnswer(view, sourcesOf, tryout.id));
  const rankedBy = useAnswer(view, (state) =>
    rankedByText({ setup, combined: combinedIn(state, tryout) }),
  );
  const isOnlyMine = lack === 'arriving' || lack === 'private';
  const chosen = isOnlyMine ? 'ratings' : asked;
  const why = chosen === 'draft' ? lackForRanks : lack;
  const { progress, run } = useJob();
  const confirm = useConfirm();
  const askForTap = (): Promise<boolean> =>
    confirm({ title: 'Your file is ready', message: fileName, confirmLabel: 'Share' });

  const exporting = useMutation({
    async mutationFn() {
      const text = await run(view.read(resultsCsv, setup, chosen, isOnlyMine ? myId : undefined));
      if (navigation.isFocused()) await shareFile(fileName, text, askForTap);
    },
  });

  return (
    <Screen
      header={
        <Header
          title="Export"
          subtitle={joinFacts(tryout.name, countOf(athletes, 'athlete'))}
          word="Results"
          onBack={navigation.goBack}
        />
      }
      banner={<SyncBanner />}
      footer={
        <>
          {why && why !== 'loading' ? <NoRanks lack={why} /> : <RatingsAge view={view} />}
          <ErrorBox message={exporting.error && SHARE_FAILED} />
          <JobProgress label="Writing athletes" progress={progress} />
          <Button
            title="Export CSV"
            icon="share"
            variant="orange"
            disabled={athletes === 0 || (!!why && !isOnlyMine)}
            busy={exporting.isPending}
            onPress={() => {
              // A small file is saved before the second half of a double tap lands.
              guardTouches();
              exporting.mutate();
            }}
          />
        </>
      }
    >
      {athletes === 0 && <Notice>There is nothing to export until the tryout has athletes.</Notice>}
      {notSaved > 0 && (
        <Notice tone="warning">
          The file leaves out {countOf(notSaved, 'change')} of yours that the league has not saved.
          Tap Review above to see why.
        </Notice>
      )}
      {(!!tryout.leftOut?.length || tryout.setAside?.some((one) => one.ratingsUntil)) && (
        <Notice>Some ratings are left out, by the owner’s choice. No file counts them.</Notice>
      )}
      <View role="radiogroup" aria-label="Rows" style={styles.section}>
        {(isOnlyMine ? [ONLY_MINE] : FORMS).map(({ form, ...words }) => (
          <Choice key={form} {...words} checked={form === chosen} onPress={() => setAsked(form)} />
        ))}
      </View>
      {chosen === 'draft' && (
        <Notice plain>Ranked by {rankedBy ?? (tryout.total ? 'total' : 'average')}.</Notice>
      )}
      <Notice plain icon="file-text">
        {fileName}
      </Notice>
      {!isOnlyMine && (
        <View style={styles.section}>
          <SectionLabel title="Whose ratings are in" />
          <Text variant="small" color="muted">
            Yours, even those still waiting, and what each coach has synced.
          </Text>
          <CoachSyncList view={view} />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
