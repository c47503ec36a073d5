import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { recordsOf } from '@/core/reading/children';
import { fullName } from '@/core/reading/names';
import { separating } from '@/core/roster/merging';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmitWithWarning } from '@/hooks/useClosedRanks';
import { useUndoToast } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import type { LeagueView } from '@/sync/view/leagueView';
import { bibAndFacts } from './facts';

/** Those who were merged into an athlete, each with a way to undo that. */
export function MergedAthletes({
  view,
  athleteId,
}: {
  view: LeagueView;
  athleteId: string;
}): ReactElement | null {
  const submit = useSubmitWithWarning(view.id);
  const offerUndo = useUndoToast(view.id);
  const merged = useAnswer(view, recordsOf, athleteId).filter(({ id }) => id !== athleteId);
  if (merged.length === 0) return null;

  async function separate(athlete: AthleteRow): Promise<void> {
    guardTouches();
    const { changes, undo } = view.read(separating, athleteId, athlete.id);
    if (!(await submit(changes, { title: 'Separate them?', confirmLabel: 'Separate' }))) return;
    offerUndo(`${fullName(athlete)} is separate again, with their own ratings`, undo);
  }

  return (
    <View style={styles.section}>
      <SectionLabel title="Merged into this athlete" />
      {merged.map((athlete) => (
        <Row
          key={athlete.id}
          title={fullName(athlete)}
          subtitle={bibAndFacts(athlete)}
          actions={
            <LinkButton
              title="Separate"
              label={`Separate ${fullName(athlete)}`}
              onPress={() => separate(athlete)}
              style={styles.link}
            />
          }
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  link: { alignSelf: 'center', marginRight: space.md },
});
