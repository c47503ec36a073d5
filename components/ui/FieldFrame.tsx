import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/constants/colors';
import { radius, space, TOUCH_TARGET } from '@/constants/layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only, where the field's place explains it. */
  hideLabel?: boolean;
  error?: string;
  /** Marks the box but leaves the words to the caller, where the field is too narrow for them. */
  hideError?: boolean;
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

interface Props extends FieldFrameProps {
  focused?: boolean;
  count?: string;
  /** The id that the input names as its description. */
  messageId?: string;
  children: ReactNode;
}

/** What every field shares: its label, its grey box, and the line below. */
export function FieldFrame({
  label,
  hideLabel,
  error,
  hideError,
  hint,
  style,
  focused,
  count,
  messageId,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.frame, style]}>
      {!hideLabel && (
        <Text variant="smallStrong" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {children}
      </View>
      {!hideError && !!(error || hint || count) && (
        <View style={styles.below}>
          <Text
            id={messageId}
            role={error ? 'alert' : undefined}
            variant={error ? 'smallStrong' : 'small'}
            color={error ? 'error' : 'muted'}
            style={styles.message}
          >
            {error || hint}
          </Text>
          {!!count && (
            <Text variant="small" color="muted">
              {count}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const BORDER = 2;

const styles = StyleSheet.create({
  frame: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET + 2 * BORDER,
    borderRadius: radius.md,
    borderWidth: BORDER,
    borderColor: colors.field,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.ink },
  invalid: { borderColor: colors.error },
  below: { flexDirection: 'row', gap: space.md },
  message: { flex: 1 },
});
