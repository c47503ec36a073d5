import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';

interface Props extends Omit<FieldProps, 'value'> {
  /** The path of a text value in the surrounding formik form. */
  name: string;
}

export function FormField({ name, error, onChangeText, onBlur, ...field }: Props): ReactElement {
  const form = useFormikContext();
  const meta = form.getFieldMeta<string | undefined>(name);
  // Passing through an empty field is no mistake until the form is sent.
  const judged = form.submitCount > 0 || (meta.touched && !!meta.value);

  return (
    <Field
      {...field}
      value={meta.value ?? ''}
      error={error ?? (judged ? meta.error : undefined)}
      onChangeText={(text) => {
        void form.setFieldValue(name, text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        void form.setFieldTouched(name, true, false);
        onBlur?.(event);
      }}
    />
  );
}
