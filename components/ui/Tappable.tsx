import type { KeyboardEvent, ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { TOUCH_TARGET } from '@/constants/layout';
import { webProps } from './web';

interface Props extends ViewProps {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  // react-native-web lets Space press buttons only, not checkboxes, radios or tabs.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || disabled || event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...webProps({ onKeyDown })}
      {...rest}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
