import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { radius, space, widths } from '@/constants/layout';
import type { Question } from '@/context/dialogs';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends Question {
  visible?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Between the message and the buttons: a field, choices, a table. */
  children?: ReactNode;
}

/** A question that needs an answer. For plain yes or no, `useConfirm` is shorter. */
export function Dialog({
  visible = true,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  confirmDisabled,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement | null {
  const insets = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onCancel}>
      <View style={[styles.stage, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.card}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="title">
            {title}
          </Text>
          {!!message && <Text>{message}</Text>}
          {children}
          {/* Cancel comes first, so that focus never starts on the action that cannot be undone. */}
          <View style={styles.buttons}>
            <Button title={cancelLabel} variant="quiet" onPress={onCancel} style={styles.button} />
            <Button
              title={confirmLabel}
              variant={danger ? 'danger' : 'ink'}
              busy={busy}
              disabled={confirmDisabled}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    flexGrow: 0,
    width: '100%',
    maxWidth: widths.dialog,
    borderRadius: radius.lg,
    backgroundColor: colors.white,
  },
  content: { padding: space.xl, gap: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
