import { memo, type ReactElement } from 'react';
import { DateField } from '@/components/ui/DateField';
import { Field } from '@/components/ui/Field';
import { detailErrors } from '@/core/editing/problems';
import { LIMITS } from '@/core/limits';
import { useEditor } from './editor';
import { FieldPair, pairStyles } from './FieldPair';

interface Props {
  name: string;
  date: string;
  isJudged: boolean;
}

export const Details = memo(function Details({ name, date, isJudged }: Props): ReactElement {
  const { edit } = useEditor();
  const errors = isJudged ? detailErrors(name, date) : {};
  return (
    <FieldPair>
      <Field
        label="Name"
        value={name}
        error={errors.name}
        maxLength={LIMITS.name}
        selectTextOnFocus
        returnKeyType="done"
        onChangeText={(text) => edit((draft) => ({ ...draft, name: text }))}
        style={pairStyles.field}
      />
      <DateField
        label="Date"
        value={date}
        error={errors.date}
        onChange={(day) => edit((draft) => ({ ...draft, date: day }))}
        style={pairStyles.field}
      />
    </FieldPair>
  );
});
