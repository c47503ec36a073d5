import { type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors } from '@/constants/colors';

interface Props {
  label: string;
  /** Called for Android's back button, Escape, and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A dimmed layer over the whole app, which keeps focus and screen readers inside it. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  const layer = (
    <KeyboardAvoidingView behavior="padding" onAccessibilityEscape={onClose} style={styles.dimmed}>
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );

  // iOS presents one `Modal` at a time, so a dialog opened from a sheet would never appear.
  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{layer}</FullWindowOverlay>
    );
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {layer}
    </Modal>
  );
}

/** Closes an overlay on a tap outside it. Keyboards and screen readers have a button for that. */
export function Backdrop({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <Pressable
      aria-hidden
      accessible={false}
      tabIndex={-1}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
});
