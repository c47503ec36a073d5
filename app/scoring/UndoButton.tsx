import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CaptionButton } from '@/components/ui/CaptionButton';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { tick } from '@/device/haptics';
import { useAnswer } from '@/hooks/useAnswer';
import { useSubmit } from '@/hooks/useSubmit';
import { guardTouches } from '@/hooks/useTouchGuard';
import { undo } from './store/ratings';
import type { ScoringStore } from './store/store';

interface Props {
  scoring: ScoringStore;
  /** Whether there is room to say what it would take back. A toast says so afterwards. */
  hasWords: boolean;
}

export function UndoButton({ scoring, hasWords }: Props): ReactElement | null {
  const step = useAnswer(scoring, (now) => now.undoStep);
  const submit = useSubmit(scoring.view.id);
  const toast = useToast();
  if (!step) return null;
  const label = `Undo for ${step.who}, ${step.what}`;

  function takeBack(): void {
    const undone = undo(scoring, submit);
    if (!undone) return;
    tick();
    guardTouches();
    toast(`${undone.who}: ${undone.what}.`);
  }

  if (!hasWords)
    return <CaptionButton icon="rotate-ccw" title="Undo" label={label} onPress={takeBack} />;
  return (
    <Tappable label={label} onPress={takeBack} style={styles.undo}>
      <Icon name="rotate-ccw" size={18} />
      <View style={styles.words}>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          Undo for {step.who}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.5}>
          {step.what}
        </Text>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  undo: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.sm,
  },
  words: { flex: 1 },
});
