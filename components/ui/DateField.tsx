import type { ReactElement } from 'react';
import { DateInput, type DateInputProps } from './DateInput';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

export function DateField({
  value,
  onChange,
  disabled,
  ...frame
}: FieldFrameProps & DateInputProps): ReactElement {
  return (
    <FieldFrame {...frame}>
      <DateInput label={frame.label} value={value} onChange={onChange} disabled={disabled} />
    </FieldFrame>
  );
}
