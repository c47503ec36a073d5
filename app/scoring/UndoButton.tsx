import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/layout';
import { useToast } from '@/context/toasts';
import { tick } from '@/device/haptics';
import { useSubmit } from '@/hooks/useSubmit';
import type { ScorePad } from './pad/scorePad';
import { usePadLater } from './pad/usePad';

/** Always there and always two lines high, so that the first tap moves nothing. */
export function UndoButton({ pad }: { pad: ScorePad }): ReactElement {
  const step = usePadLater(pad, ({ marker }) => marker.lastStep());
  const submit = useSubmit(pad.view.id);
  const toast = useToast();

  function undo(): void {
    const undone = pad.marker.undo(submit);
    if (!undone) return;
    tick();
    toast(`${undone.who}: ${undone.what}.`);
  }

  return (
    <Tappable
      label={step ? `Undo for ${step.who}, ${step.what}` : 'Undo'}
      disabled={!step}
      onPress={undo}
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
