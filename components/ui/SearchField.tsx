import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { IconButton } from './IconButton';

interface Props extends FieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props): ReactElement {
  return (
    <Field
      hideLabel
      icon="search"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        props.value !== '' && (
          <IconButton icon="x" label="Clear" color="muted" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
