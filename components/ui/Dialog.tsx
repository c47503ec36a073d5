import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { radius, space, widths } from '@/constants/layout';
import type { Question } from '@/context/dialogs';
import { Button, ButtonRow } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props extends Question {
  visible?: boolean;
  busy?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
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
        <View style={styles.card}>
          <Body>
            <Text role="heading" variant="title" maxFontSizeMultiplier={1.4}>
              {title}
            </Text>
            {!!message && <Text>{message}</Text>}
            {children}
          </Body>
          <View style={styles.answers}>
            {/* Cancel comes first, so that focus never starts on the action that cannot be undone. */}
            <ButtonRow>
              <Button title={cancelLabel} variant="quiet" onPress={onCancel} />
              <Button
                title={confirmLabel}
                variant={danger ? 'danger' : 'ink'}
                busy={busy}
                disabled={confirmDisabled}
                onPress={onConfirm}
              />
            </ButtonRow>
          </View>
        </View>
      </View>
    </Overlay>
  );
}

/** Scrolls above the buttons. While it has more to show, a line ends it and a keyboard can reach it. */
function Body({ children }: { children: ReactNode }): ReactElement {
  const [room, setRoom] = useState(Infinity);
  const [height, setHeight] = useState(0);
  const overflows = height > room + 1;
  return (
    <>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={overflows ? 0 : undefined}
        onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.height)}
        onContentSizeChange={(_width, contentHeight) => setHeight(contentHeight)}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      <View style={[styles.edge, overflows && styles.cutEdge]} />
    </>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: widths.dialog,
    borderRadius: radius.lg,
    overflow: 'hidden',
    backgroundColor: colors.white,
  },
  body: { flexGrow: 0 },
  content: { padding: space.xl, paddingBottom: space.sm, gap: space.md },
  edge: { height: 1 },
  cutEdge: { backgroundColor: colors.line },
  answers: { paddingHorizontal: space.xl, paddingTop: space.md, paddingBottom: space.xl },
});
