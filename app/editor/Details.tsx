import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { space } from '@/constants/layout';
import { detailErrors } from '@/core/editing/problems';
import { LIMITS } from '@/core/fields/limits';
import { useTextScale } from '@/hooks/useWindow';
import { useEditor } from './editor';

/** With less room each, at the user's text size, the fields go one above the other. */
const FIELD_WIDTH = 160;

interface Props {
  name: string;
  date: string;
  isJudged: boolean;
}

export const Details = memo(function Details({ name, date, isJudged }: Props): ReactElement {
  const { edit } = useEditor();
  const errors = isJudged ? detailErrors(name, date) : {};
  const fieldStyle = [styles.field, { flexBasis: FIELD_WIDTH * useTextScale() }];
  return (
    <View style={styles.pair}>
      <Field
        label="Name"
        value={name}
        error={errors.name}
        limit={LIMITS.name}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => edit((draft) => ({ ...draft, name: text }))}
        style={fieldStyle}
      />
      <DateField
        label="Date"
        value={date}
        error={errors.date}
        onChange={(day) => edit((draft) => ({ ...draft, date: day }))}
        style={fieldStyle}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  field: { flexGrow: 1, flexShrink: 1 },
});
