import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { space } from '@/constants/layout';
import type { AthleteRow } from '@/core/league/rows';
import { withMerged } from '@/core/reading/merges';
import { fullName } from '@/core/reading/names';
import { merging } from '@/core/roster/doubles';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit, useUndoToast } from '@/hooks/useSubmit';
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
  const submit = useSubmit(view.id);
  const offerUndo = useUndoToast(view.id);
  const mergedIds = useAnswer(view, () => view.athlete(athleteId)?.mergedIds);
  const merged = useAnswer(view, withMerged, athleteId).filter(({ id }) => mergedIds?.includes(id));
  if (merged.length === 0) return null;

  function separate(athlete: AthleteRow): void {
    guardTouches();
    if (!submit([merging(athlete.id, null)])) return;
    offerUndo(`${fullName(athlete)} is separate again, with their own ratings`, [
      merging(athlete.id, athleteId),
    ]);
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
