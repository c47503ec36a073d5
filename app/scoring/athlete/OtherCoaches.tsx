import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/LinkButton';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radius, space } from '@/constants/layout';
import type { ScorePad } from '../pad/scorePad';
import { usePad } from '../pad/usePad';

/** Shows every mean and the other coaches' notes, for this athlete alone. */
export function OtherCoaches({ pad }: { pad: ScorePad }): ReactElement {
  const isShown = usePad(pad, (now) => now.showsOthers());
  const notes = usePad(pad, (now) => (isShown ? now.currentCard()?.otherNotes : undefined));

  return (
    <>
      <LinkButton
        icon={isShown ? 'eye-off' : 'eye'}
        title={`${isShown ? 'Hide' : 'Show'} others’ scores and notes`}
        onPress={() => pad.remember({ revealedId: isShown ? undefined : pad.athleteId() })}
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
