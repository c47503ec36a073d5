import { createContext, useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/constants/colors';
import { GUTTER, space } from '@/constants/layout';
import { useKeyboardOpen } from '@/hooks/useWindow';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { ColumnContext, columns } from './column';
import { ToastSlot } from './ToastSlot';

/** Not the tab navigator's own context, which would bring its library into a first visit. */
export const AboveTabBar = createContext(false);

interface Props {
  header: ReactNode;
  /** Full width, under the header: a `Banner`, a `TabStrip`, or both. */
  banner?: ReactNode;
  /** Pinned under the body and above the keyboard: the screen's main action. */
  footer?: ReactNode;
  /** False for a body that scrolls by itself, such as a list. It then gets no padding. */
  scroll?: boolean;
  /** Lets the body and footer grow past the readable width, for two columns. */
  wide?: boolean;
  scrollRef?: Ref<ScrollView>;
  onContentSizeChange?: () => void;
  children: ReactNode;
}

export function Screen({
  header,
  banner,
  footer,
  scroll = true,
  wide = false,
  scrollRef,
  onContentSizeChange,
  children,
}: Props): ReactElement {
  useTouchGuard();
  const insets = useSafeAreaInsets();
  const aboveTabBar = useContext(AboveTabBar);
  const keyboardOpen = useKeyboardOpen();
  const column = wide ? columns.wide : columns.readable;
  const safeArea = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar || keyboardOpen ? 0 : insets.bottom,
  };

  return (
    // Padding on Android too: an edge-to-edge window no longer shrinks for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ColumnContext value={column}>
        {header}
        {banner}
      </ColumnContext>
      <View style={[styles.fill, safeArea]}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            onContentSizeChange={onContentSizeChange}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, column]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
        {/* A toast takes its room from the body, so it covers nothing and moves no pinned button. */}
        <ToastSlot layer="screen" />
        {!!footer && <View style={[styles.footer, column]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.white },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: GUTTER, gap: space.lg },
  footer: { paddingHorizontal: GUTTER, paddingVertical: space.md, gap: space.sm },
});
