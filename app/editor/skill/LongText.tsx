import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { space } from '@/constants/layout';
import { InlineInput } from '../InlineInput';
import { RowError } from '../RowError';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  /** That it is too long. */
  error: string | undefined;
  onChangeText: (text: string) => void;
}

/** A field that grows with its text, so that all of it can be read. */
export function LongText(props: Props): ReactElement {
  const { error, value } = props;
  return (
    <View>
      <InlineInput {...props} multiline style={styles.input} />
      <RowError message={error && `${error} This has ${value.trim().length}.`} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingHorizontal: space.md, backgroundColor: colors.field },
});
