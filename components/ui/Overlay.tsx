import { useEffect, useLayoutEffect, type ReactElement, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { colors } from '@/constants/colors';
import { useTouchGuard } from '@/hooks/useTouchGuard';
import { TouchGuard } from './TouchGuard';

interface Props {
  label: string;
  /** Called for Android's back button, Escape, and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** react-native-web leaves a covered modal in reach of screen readers. Returns how to undo. */
function silenceLowerLayers(): () => void {
  const lower = [...document.querySelectorAll('[aria-modal]:not([inert])')].slice(0, -1);
  for (const layer of lower) layer.setAttribute('inert', '');
  return () => lower.forEach((layer) => layer.removeAttribute('inert'));
}

/** A dimmed layer over the whole app, which keeps focus and screen readers inside it. */
export function Overlay({ label, onClose, children }: Props): ReactElement {
  useTouchGuard(label);
  useEffect(() => (Platform.OS === 'web' ? silenceLowerLayers() : undefined), []);
  useLayoutEffect(() => {
    // The keyboard of the screen below would stay up and cover the buttons.
    if (Platform.OS === 'ios') Keyboard.dismiss();
  }, []);

  const layer = (
    <TouchGuard>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={styles.dimmed}
      >
        <View style={styles.fill}>{children}</View>
      </KeyboardAvoidingView>
    </TouchGuard>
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
      style={[StyleSheet.absoluteFill, styles.behind]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { flex: 1, backgroundColor: colors.backdrop },
  behind: { zIndex: -1 },
  fill: { flex: 1 },
});
