import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { tappableStyles, type TappableProps } from './tappableBase';

/** The base of every control: a role, a name, a thumb-sized target and a pressed state. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  disabled,
  quick,
  style,
  ...rest
}: TappableProps): ReactElement {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...rest}
      style={({ pressed }) => [
        tappableStyles.target,
        style,
        pressed && styles.pressed,
        disabled && tappableStyles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
