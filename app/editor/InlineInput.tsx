import {
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {
  StyleSheet,
  TextInput,
  type TextInputKeyPressEvent,
  type TextInputProps,
} from 'react-native';
import { webProps } from '@/components/ui/web';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { LARGEST_SCALE, typography } from '@/constants/typography';
import { fitToText } from '@/device/fitToText';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  error?: string;
  onReturn?: () => void;
}

/**
 * A field inside a row, whose place is its label. With `multiline` it wraps a long name and keeps
 * the line breaks of a pasted list, while Return still calls `onReturn`.
 */
export function InlineInput(props: Props): ReactElement {
  const { ref, label, error, onReturn, onBlur, style, ...input } = props;
  const [isFocused, setFocused] = useState(false);
  const field = useRef<TextInput>(null);
  useImperativeHandle(ref, () => field.current!);
  useLayoutEffect(() => fitToText(field.current), [input.value]);

  // react-native-web knows no `submitBehavior`.
  function onKeyPress(event: TextInputKeyPressEvent): void {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || isComposing || !onReturn) return;
    event.preventDefault();
    onReturn();
  }

  return (
    <TextInput
      ref={field}
      onLayout={() => fitToText(field.current)}
      aria-label={label}
      accessibilityHint={error}
      placeholderTextColor={colors.muted}
      cursorColor={colors.orange}
      maxFontSizeMultiplier={LARGEST_SCALE}
      scrollEnabled={!input.multiline}
      {...(onReturn && { returnKeyType: 'next', submitBehavior: 'submit' })}
      onSubmitEditing={onReturn}
      {...webProps({ onKeyPress, rows: 1, 'aria-invalid': !!error })}
      {...input}
      onFocus={() => setFocused(true)}
      onBlur={(event) => {
        setFocused(false);
        onBlur?.(event);
      }}
      style={[styles.input, style, isFocused && styles.focused, !!error && styles.invalid]}
    />
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xs,
    paddingVertical: (TOUCH_TARGET - typography.body.lineHeight) / 2 - BORDER,
    borderWidth: BORDER,
    borderColor: 'transparent',
    borderRadius: radius.md,
    ...typography.body,
    color: colors.ink,
    // The border shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
    // A browser's text area grows with its text only when told to.
    ...webProps({ fieldSizing: 'content' }),
  },
  focused: { borderColor: colors.ink, backgroundColor: colors.white },
  invalid: { borderColor: colors.error },
});
