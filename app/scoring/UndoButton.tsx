import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { tick } from '@/device/haptics';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { undo } from './store/ratings';
import type { ScoringStore } from './store/store';

/** Always there and always two lines high, so that the first tap moves nothing. */
export function UndoButton({ scoring }: { scoring: ScoringStore }): ReactElement {
  const step = useAnswer(scoring, (now) => now.undoStep);
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();

  function takeBack(): void {
    const undone = undo(scoring, submit);
    if (!undone) return;
    tick();
    toast(`${undone.who}: ${undone.what}.`);
  }

  return (
    <Tappable
      label={step ? `Undo for ${step.who}, ${step.what}` : 'Undo'}
      disabled={!step}
      onPress={takeBack}
      style={styles.undo}
    >
      <Icon name="rotate-ccw" size={18} />
      <View style={styles.words}>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {step ? `Undo for ${step.who}` : 'Undo'}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {step?.what ?? 'Nothing to take back'}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  undo: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
