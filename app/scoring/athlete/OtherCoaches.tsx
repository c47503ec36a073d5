import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import { useAnswer } from '@/hooks/useAnswer';
import type { ScoringStore } from '../store/store';

/** Shows every average and the other coaches' notes, for this athlete alone. */
export function OtherCoaches({ scoring }: { scoring: ScoringStore }): ReactElement | null {
  const isShown = useAnswer(scoring, (now) => now.revealedId === now.athlete?.id);
  const notes = useAnswer(scoring, (now) =>
    isShown ? now.athlete && now.paintedCard(now.athlete.id).otherNotes : undefined,
  );
  if (useAnswer(scoring, (now) => now.isPrivate || now.view.members().length < 2)) return null;

  return (
    <>
      <LinkButton
        icon={isShown ? 'eye-off' : 'eye'}
        title={`${isShown ? 'Hide' : 'Show'} others’ scores and notes`}
        onPress={() =>
          scoring.choose({ revealedId: isShown ? undefined : scoring.now.athlete?.id })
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
              No notes from other coaches. The averages are beside each skill.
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
