import type { KeyboardEvent, MouseEvent, ReactElement, TouchEvent } from 'react';
import { View } from 'react-native';
import { endsPlainTap } from './plainTap';
import { tappableStyles, type TappableProps } from './tappableBase';
import { webProps } from './webProps';

/** The page's style sheet gives it the pointer and the pressed state. */
const ENABLED = { tappable: '' };

/** Not a `Pressable`, which redraws for every hover, press, release and change of focus. */
export function Tappable({
  label,
  role = 'button',
  onPress,
  disabled,
  quick,
  style,
  ...rest
}: TappableProps): ReactElement {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress();
  }

  // A button turns these keys into a click by itself.
  function onKeyDown(event: KeyboardEvent): void {
    if (role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }

  function onTouchEnd(event: TouchEvent): void {
    if (!quick || !endsPlainTap(event.nativeEvent)) return;
    // Spares the browser a search for the target, a mouse's events, a move of the focus and the click.
    event.preventDefault();
    onPress();
  }

  return (
    <View
      role={role}
      aria-label={label}
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      {...(!disabled && webProps({ onClick, onKeyDown, onTouchEnd, dataSet: ENABLED }))}
      {...rest}
      style={[tappableStyles.target, style, disabled && tappableStyles.disabled]}
    />
  );
}
