import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useViewValue } from '@/hooks/useLeague';
import type { ScoringStore } from '../store/store';

/** Shows every mean and the other coaches' notes, for this athlete alone. */
export function OtherCoaches({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const isShown = useStore(scoring, (now) => now.choices.revealedId === now.athlete?.id);
  const notes = useStore(scoring, (now) =>
    isShown ? now.athlete && now.figures.card(now.athlete.id).otherNotes : undefined,
  );
  if (useViewValue(scoring.view, (view) => view.members().length < 2)) return null;

  return (
    <>
      <LinkButton
        icon={isShown ? 'eye-off' : 'eye'}
        title={`${isShown ? 'Hide' : 'Show'} others’ scores and notes`}
        onPress={() =>
          scoring.choose({ revealedId: isShown ? undefined : scoring.getState().athlete?.id })
        }
      />
      {notes && (
        <View style={styles.notes}>
          {notes.map(({ coachId, coachName, text }) => (
            <View key={coachId} accessible>
              <Text variant="smallStrong">{coachName}</Text>
              <Text>{text}</Text>
            </View>
          ))}
          {notes.length === 0 && (
            <Text variant="small" color="muted">
              No notes from other coaches. The means are beside each skill.
            </Text>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.field,
  },
});
