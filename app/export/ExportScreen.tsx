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
import { exportFileName } from '@/core/export/fileName';
import { resultsCsv, type ExportForm } from '@/core/export/results';
import { countOf, joinFacts } from '@/core/text/phrases';
import { shareFile } from '@/device/files';
import { useAnswer } from '@/hooks/useAnswer';
import { useJob } from '@/hooks/useJob';
import { useRatings } from '@/hooks/useLeague';
import { useNotSaved } from '@/hooks/useStatus';
import type { ScreenProps } from '../navigation/routes';
import { useBasis } from '../results/useResults';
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

export function ExportScreen({ route }: ScreenProps<'Export'>): ReactElement {
  return <WithTryout {...route.params}>{(open) => <Export {...open} />}</WithTryout>;
}

function Export({ view, league, setup }: OpenTryout): ReactElement {
  const navigation = useNavigation();
  const [chosen, setChosen] = useState<ExportForm>('averages');
  const athletes = useAnswer(view, () => view.athletesIn(setup.tryout.id).length);
  const [basis] = useBasis(setup.tryout.id);
  const notSaved = useNotSaved().filter(({ change }) => change.leagueId === league.id).length;
  const fileName = exportFileName(league.name, setup.tryout);
  const ratings = useRatings(view, setup.tryout.id);
  const isPulled = useAnswer(view, () => view.copy.isUpToDate);
  const hasRatings = ratings === 'whole' || ratings === 'arriving';
  const { progress, run } = useJob();

  const exporting = useMutation({
    async mutationFn() {
      const text = await run(view.read(resultsCsv, setup, chosen, basis));
      if (navigation.isFocused()) await shareFile(fileName, text);
    },
  });

  return (
    <Screen
      header={
        <Header
          title="Export"
          subtitle={joinFacts(setup.tryout.name, countOf(athletes, 'athlete'))}
          word="Results"
          onBack={navigation.goBack}
        />
      }
      banner={<SyncBanner />}
      footer={
        <>
          {ratings === 'absent' && (
            <Notice tone="warning">
              This tryout’s ratings are not on this device yet. They are fetched when it has signal.
            </Notice>
          )}
          {hasRatings && (!isPulled || ratings === 'arriving') && (
            <Notice tone="warning">
              This device is not up to date, so the file may lack other coaches’ latest ratings.
            </Notice>
          )}
          <ErrorBox message={exporting.error && SHARE_FAILED} />
          <JobProgress label="Writing athletes" progress={progress} />
          <Button
            title="Export CSV"
            icon="share"
            variant="orange"
            disabled={athletes === 0 || !hasRatings}
            busy={exporting.isPending}
            onPress={exporting.mutate}
          />
        </>
      }
    >
      {athletes === 0 && <Notice>There is nothing to export until the tryout has athletes.</Notice>}
      {notSaved > 0 && (
        <Notice tone="warning">
          The file leaves out {countOf(notSaved, 'change')} of yours that the league has not saved.
          Tap Review above to send again.
        </Notice>
      )}
      {!!setup.tryout.leftOut?.length && (
        <Notice>Some ratings are left out, by the owner’s choice. No file counts them.</Notice>
      )}
      <View role="radiogroup" aria-label="Rows" style={styles.section}>
        {FORMS.map(({ form, ...words }) => (
          <Choice key={form} {...words} checked={form === chosen} onPress={() => setChosen(form)} />
        ))}
      </View>
      {chosen === 'draft' && basis === 'evened' && (
        <Notice plain>Ranked by evened average, as you chose in Results.</Notice>
      )}
      <Notice plain icon="file-text">
        {fileName}
      </Notice>
      <View style={styles.section}>
        <SectionLabel title="Whose ratings are in" />
        <Text variant="small" color="muted">
          Yours, even those still waiting, and what each coach has synced.
        </Text>
        <CoachSyncList view={view} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
