import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors } from '@/constants/colors';
import { space, TOUCH_TARGET } from '@/constants/layout';
import { LARGEST_SCALE, typography } from '@/constants/typography';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { webProps } from './web';

export interface FieldProps extends FieldFrameProps, Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  /** Hides what is typed, with an eye to show it. */
  password?: boolean;
  /** Text past this length is kept and shown as an error. `maxLength` would cut it silently. */
  limit?: number;
  /** Shows how much of `limit` is used. */
  counter?: boolean;
  icon?: IconName;
  /** Inside the box, at the right. */
  trailing?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  error: givenError,
  hideError,
  hint,
  style,
  password,
  limit,
  counter,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);
  const messageId = useId();
  const length = input.value?.trim().length ?? 0;
  const error =
    givenError ??
    (limit && length > limit ? `${label} can have at most ${limit} characters.` : undefined);
  const message = error || hint;

  return (
    <FieldFrame
      {...{ label, hideLabel, error, hideError, hint, style, focused, messageId }}
      count={counter ? `${length}/${limit}` : undefined}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={message}
        {...webProps({
          'aria-invalid': !!error,
          'aria-describedby': message && !hideError ? messageId : undefined,
        })}
        {...(password && {
          secureTextEntry: !revealed,
          autoCapitalize: 'none',
          autoCorrect: false,
        })}
        placeholderTextColor={colors.muted}
        cursorColor={colors.orange}
        maxFontSizeMultiplier={LARGEST_SCALE}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, input.multiline && styles.multiline]}
      />
      {password && (
        <IconButton
          icon={revealed ? 'eye-off' : 'eye'}
          label={revealed ? 'Hide characters' : 'Show characters'}
          color="muted"
          onPress={() => setRevealed(!revealed)}
        />
      )}
      {trailing}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 2 * TOUCH_TARGET, textAlignVertical: 'top' },
});
